import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { z } from 'zod';
import { sourceFiles } from '../sources/folder';
import { readJsonFile } from '../sources/json';
import { writeWhole } from './content';
import { LastingFailure, http } from './http';
import { fetchMany, type Errand, type Result } from './many';

const MAX_PHOTO_BYTES = 30_000_000;
const EXTENSIONS: Partial<Record<string, string>> = { jpeg: '.jpg', png: '.png', webp: '.webp' };

const listSchema = z.object({ Attractions: z.array(z.unknown()) });
const creditsSchema = z.record(z.string(), z.string());

/** The id names a file, so it holds nothing that a path would read. */
const recordSchema = z.object({
  AttractionID: z.string().regex(/^[\w-]{1,200}$/),
  Images: z.array(z.unknown()),
});
const imageSchema = z.object({
  URL: z.url({ protocol: /^https?$/ }),
  Description: z.string().catch(''),
});

/** A record's first photo, credited to whom it names, or else to the site that shows it. */
function photoOf(record: unknown) {
  const attraction = recordSchema.safeParse(record).data;
  const [image] =
    attraction?.Images.flatMap((each) => imageSchema.safeParse(each).data ?? []) ?? [];
  if (!attraction || !image) return [];
  const namesAuthor = /提供|攝影|©/.test(image.Description) && image.Description.length <= 40;
  const credit = namesAuthor ? image.Description : new URL(image.URL).hostname;
  return { id: attraction.AttractionID, url: image.URL, credit };
}

/** Gives each attraction that has no photo yet the one that its record links to. */
export async function fetchPhotos(errand: Errand): Promise<Result> {
  const lists = sourceFiles(errand.outDir, 'attractions', /\.json$/i);
  if (lists.length === 0) throw new Error('there is no list of attractions to take links from');
  const dir = path.join(errand.outDir, 'photos');
  await mkdir(dir, { recursive: true });

  const creditsFile = path.join(dir, 'credits.json');
  const credits = existsSync(creditsFile)
    ? readJsonFile(creditsFile, creditsSchema, 'a credit for each photo')
    : {};
  const held = new Set(
    sourceFiles(errand.outDir, 'photos', /./).map((file) => path.parse(file).name)
  );
  const wanted = lists
    .flatMap((file) =>
      readJsonFile(file, listSchema, 'a list of attractions').Attractions.flatMap(photoOf)
    )
    .filter(({ id }) => !held.has(id));

  const inTurn = pLimit(1);
  return fetchMany(
    wanted,
    async ({ id, url, credit }) => {
      const { data } = await http.get<Buffer>(url, {
        responseType: 'arraybuffer',
        maxContentLength: MAX_PHOTO_BYTES,
      });
      const picture =
        data.length > 0
          ? await sharp(data)
              .metadata()
              .catch(() => undefined)
          : undefined;
      const extension = picture && EXTENSIONS[picture.format];
      if (!extension) throw new LastingFailure('not a JPEG, PNG or WebP picture');
      // The credit goes first, so that no photo is ever without one.
      await inTurn(async () => {
        credits[id] = credit;
        await writeWhole(creditsFile, JSON.stringify(credits, null, 2));
        await writeWhole(path.join(dir, id + extension), data);
      });
      return true;
    },
    errand
  );
}
