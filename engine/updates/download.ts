import type { Region } from '../geo/coverage';
import { missingChunks, type Chunk } from './chunks';
import { changedBytes, type Edition } from './edition';
import { UpdateError, failureOf, isPassing } from './failure';
import { readIndex, tidyRegion } from './installed';
import { fetchEdition, fetchManifest, fetchVerified } from './published';
import type { MapServer, MapStorage } from './types';

/** Left free after a download, so that the phone can still save places and settings. */
export const RESERVE_BYTES = 20_000_000;

/** Enough to keep a mobile link busy between one answer and the next request. */
const REQUESTS_AT_ONCE = 3;

/** The pauses between tries that get nowhere: about an underpass, or a change of cell. */
const RETRY_WAITS_MS = [500, 2000, 5000];

export interface Progress {
  doneBytes: number;
  totalBytes: number;
}

export interface Download {
  region: Region;
  server: MapServer;
  storage: MapStorage;
  onProgress(progress: Progress): void;
  /** The last moment to stop: the size has been reported, and no chunk has been asked for. */
  beforeFetch(): Promise<void>;
  wait(ms: number): Promise<void>;
}

async function requireSpace({ folder }: MapStorage, bytes: number): Promise<void> {
  const neededBytes = bytes + RESERVE_BYTES;
  const freeBytes = await folder.freeBytes();
  if (freeBytes < neededBytes)
    throw new UpdateError({ reason: 'no-space', neededBytes, freeBytes });
}

/** Fetches a few chunks ahead and saves them in order, so that a file never has a hole. */
async function transfer(
  chunks: Chunk[],
  fetch: (chunk: Chunk) => Promise<Uint8Array>,
  save: (chunk: Chunk, bytes: Uint8Array) => Promise<void>
): Promise<void> {
  const answers: Promise<Uint8Array>[] = [];
  let asked = 0;
  for (const chunk of chunks) {
    while (asked < chunks.length && answers.length < REQUESTS_AT_ONCE) {
      const answer = fetch(chunks[asked++]);
      // Its failure is thrown when its turn comes, unless an earlier one has ended the transfer.
      answer.catch(() => {});
      answers.push(answer);
    }
    await save(chunk, await answers[0]);
    void answers.shift();
  }
}

async function tryDownload(download: Download, onSaved: () => void): Promise<Edition> {
  const { region, server, storage } = download;
  const listing = (await fetchManifest(server)).regions.find((each) => each.region === region);
  if (!listing) throw new UpdateError({ reason: 'not-published' });
  const edition = await fetchEdition(server, storage, listing);

  await tidyRegion(storage, region, edition);
  const chunks = await missingChunks(storage, edition.header);
  const installed = (await readIndex(storage, region))?.edition.header;
  let leftBytes = chunks.reduce((sum, { size }) => sum + size, 0);
  const totalBytes = Math.max(leftBytes, changedBytes(edition.header, installed));
  const report = () => download.onProgress({ doneBytes: totalBytes - leftBytes, totalBytes });
  report();
  if (leftBytes === 0) return edition;

  await requireSpace(storage, leftBytes);
  await download.beforeFetch();
  await transfer(
    chunks,
    (chunk) =>
      fetchVerified(server, storage, listing.url, {
        ...chunk,
        offset: edition.head.length + chunk.offset,
      }),
    async ({ file, index, size }, bytes) => {
      await storage.folder.writeChunk(file, index, bytes).catch(async (error) => {
        await requireSpace(storage, leftBytes);
        throw error;
      });
      leftBytes -= size;
      onSaved();
      report();
    }
  );
  return edition;
}

/**
 * Brings the published edition of a region onto the device, verified and ready for `switchTo`. The
 * installed map is untouched, whatever happens. Each try starts from the manifest, so a download
 * whose edition was withdrawn moves on to the new one and keeps the sections that they share.
 */
export async function downloadRegion(download: Download): Promise<Edition> {
  let fruitlessTries = 0;
  for (;;) {
    try {
      return await tryDownload(download, () => (fruitlessTries = 0));
    } catch (error) {
      if (!isPassing(failureOf(error)) || fruitlessTries === RETRY_WAITS_MS.length) throw error;
      await download.wait(RETRY_WAITS_MS[fruitlessTries++]);
    }
  }
}
