import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { latestTableOf } from './dataset';
import { downloadFile } from './download';
import { reasonOf, withRetries } from './http';
import { readLedger, writeLedger } from './ledger';
import type { Errand, Result } from './many';
import { fetchPhotos } from './photos';
import type { Source } from './table';
import { fetchTiles } from './tiles';

const RETRY_GAP_MS = 2000;
const PROGRESS_GAP_MS = 2000;

export interface FetchOptions {
  outDir: string;
  sources: Source[];
  photos?: boolean;
  log?(line: string): void;
}

export interface Outcome extends Result {
  path: string;
  required?: boolean;
}

const megabytes = (bytes: number) => `${(Math.ceil(bytes / 1e5) / 10).toFixed(1)} MB`;

async function fetchFile(source: Source, errand: Errand) {
  const { outDir, progress } = errand;
  const file = path.join(outDir, source.path);
  const held = readLedger(outDir)[source.path];
  const from = <T>(url: string, work: (url: string) => Promise<T>) =>
    withRetries(url, () => work(url), errand).catch((cause) => {
      throw new Error(`${url}: ${reasonOf(cause)}`, { cause });
    });
  const onBytes = (done: number, total?: number) =>
    progress(megabytes(done) + (total ? ` of ${megabytes(total)}` : ''));

  const link = source.kind === 'dataset' ? await from(source.url, latestTableOf) : undefined;
  const receipt = await from((link ?? source).url, (url) =>
    downloadFile({ url, file, held, onBytes })
  );
  if (!receipt) return { state: 'unchanged', detail: held?.date } as const;

  writeLedger(outDir, { ...readLedger(outDir), [source.path]: receipt });
  const facts = [receipt.date, megabytes((await stat(file)).size), link?.note];
  return { state: 'fetched', detail: facts.filter(Boolean).join(', ') } as const;
}

/** Brings a sources folder up to date. A source that fails keeps its earlier copy and stops no other. */
export async function fetchSources({
  outDir,
  sources,
  photos,
  log,
}: FetchOptions): Promise<Outcome[]> {
  await mkdir(outDir, { recursive: true });
  const outcomes: Outcome[] = [];
  const silentHosts = new Set<string>();

  async function attend(
    { path: name, required, retryGapMs = RETRY_GAP_MS }: Omit<Source, 'kind' | 'url'>,
    work: (errand: Errand) => Promise<Result>
  ): Promise<void> {
    const place = `[${outcomes.length + 1}/${sources.length + (photos ? 1 : 0)}] ${name}`;
    let toldAt = Date.now();
    function progress(message: string) {
      if (Date.now() - toldAt < PROGRESS_GAP_MS) return;
      toldAt = Date.now();
      log?.(`${place}: ${message}`);
    }
    log?.(place);
    const onRetry = (reason: string) => log?.(`${place}: ${reason}; trying again`);
    const result = await work({ outDir, retryGapMs, silentHosts, progress, onRetry }).catch(
      (error): Result => ({ state: 'failed', detail: reasonOf(error) })
    );
    outcomes.push({ path: name, required, ...result });
  }

  for (const source of sources) {
    await attend(source, (errand) =>
      source.kind === 'tiles' ? fetchTiles(source, errand) : fetchFile(source, errand)
    );
  }
  if (photos) await attend({ path: 'photos' }, fetchPhotos);
  return outcomes;
}
