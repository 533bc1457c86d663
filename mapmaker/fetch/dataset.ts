import { z } from 'zod';
import { LastingFailure, http } from './http';

const entrySchema = z.object({
  result: z.object({
    distribution: z.array(
      z.object({
        resourceDownloadUrl: z.string().trim().catch(''),
        resourceFormat: z.string().catch(''),
        resourceDescription: z.string().catch(''),
      })
    ),
  }),
});

/** Orders releases by the date in their description: 114年3月, 11403, 1140301 or 2025-03. */
function monthOf(description: string): number {
  const [, year = 0, month = 0] = /(20\d\d|1\d\d)\D{0,2}(1[0-2]|0?\d)?/.exec(description) ?? [];
  const REPUBLIC_EPOCH = 1911;
  return (Number(year) % REPUBLIC_EPOCH) * 12 + Number(month);
}

/** The latest table that an entry of data.gov.tw links to; of equals, the first listed. */
export async function latestTableOf(entryUrl: string): Promise<{ url: string; note?: string }> {
  const entry = entrySchema.safeParse((await http.get(entryUrl)).data).data;
  if (!entry) throw new LastingFailure('the catalogue has no such dataset');
  const tables = entry.result.distribution
    .filter(({ resourceDownloadUrl: url }) => /^https?:\/\//.test(url))
    .filter((each) => /csv/i.test(each.resourceFormat || each.resourceDownloadUrl))
    .sort((a, b) => monthOf(b.resourceDescription) - monthOf(a.resourceDescription));
  if (tables.length === 0) throw new LastingFailure('the dataset offers no CSV file');
  const [{ resourceDownloadUrl: url, resourceDescription: name }] = tables;
  return { url, note: tables.length > 1 ? `took "${name}" of ${tables.length} files` : undefined };
}
