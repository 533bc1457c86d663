import { download, originFolder, originFreeBytes, writeInto } from '../originFiles.web';
import { lastPieces } from './recorder.web';
import type { ClipFiles, StoredFile } from './types';

async function namesIn(...path: string[]): Promise<string[]> {
  const names = [];
  for await (const name of (await originFolder(...path)).keys()) names.push(name);
  // Chromium lists the scratch copy of a file that is being written.
  return names.filter((name) => !name.endsWith('.crswap'));
}

async function fileAt(path: string[], name: string): Promise<File> {
  return (await (await originFolder(...path)).getFileHandle(name)).getFile();
}

async function filesIn(...path: string[]): Promise<File[]> {
  return Promise.all((await namesIn(...path)).map((name) => fileAt(path, name)));
}

const describe = (name: string, parts: File[]): StoredFile => ({
  name,
  sizeBytes: parts.reduce((sum, { size }) => sum + size, 0),
  modifiedAt: Math.max(0, ...parts.map(({ lastModified }) => lastModified)),
});

const uriOf = async (name: string) => URL.createObjectURL(await fileAt(['clips'], name));

export const clipFiles: ClipFiles = {
  clips: async () => (await filesIn('clips')).map((file) => describe(file.name, [file])),
  takes: async () =>
    Promise.all(
      (await namesIn('takes')).map(async (name) => describe(name, await filesIn('takes', name)))
    ),

  async keep(take, id) {
    await Promise.allSettled([lastPieces.get(take)]);
    lastPieces.delete(take);
    const pieces = (await filesIn('takes', take)).sort((a, b) => Number(a.name) - Number(b.name));
    const name = id + (MediaRecorder.isTypeSupported('video/webm') ? '.webm' : '.mp4');
    await writeInto(await originFolder('clips'), name, new Blob(pieces));
    const kept = describe(name, pieces);
    await (await originFolder('takes')).removeEntry(take, { recursive: true });
    return kept;
  },

  remove: async (name) => (await originFolder('clips')).removeEntry(name),

  async playableSeconds(name) {
    const video = document.createElement('video');
    video.src = await uriOf(name);
    // A browser's recording states no length, until a seek past its end finds it.
    const seconds = await new Promise<number | undefined>((known) => {
      video.onerror = () => known(undefined);
      video.onloadedmetadata = () => (video.currentTime = Number.MAX_SAFE_INTEGER);
      video.onseeked = () => known(Number.isFinite(video.duration) ? video.duration : undefined);
    });
    URL.revokeObjectURL(video.src);
    return seconds;
  },

  uriOf,
  share: async (name) => download(name, await fileAt(['clips'], name)),
  freeBytes: originFreeBytes,
};
