import { memorySource } from '@shunlu/engine/format/bytes';
import { CHUNK_BYTES } from '@shunlu/engine/format/header';
import type { MapFolder } from '@shunlu/engine/updates/types';
import { originFolder, originFreeBytes, writeInto } from '../originFiles.web';

// Outside a worker, the origin's private file system copies a whole file for each write into it.
// So each of our files is a directory there, with one entry for each chunk.

const maps = () => originFolder('maps');

async function storedChunk(name: string, index: number): Promise<Blob> {
  try {
    const chunks = await (await maps()).getDirectoryHandle(name);
    return await (await chunks.getFileHandle(String(index))).getFile();
  } catch (error) {
    if ((error as DOMException).name === 'NotFoundError') return new Blob();
    throw error;
  }
}

export const mapFolder: MapFolder = {
  async list() {
    const names: string[] = [];
    for await (const name of (await maps()).keys()) names.push(name);
    return names;
  },

  readChunk: async (name, index) =>
    new Uint8Array(await (await storedChunk(name, index)).arrayBuffer()),

  writeChunk: async (name, index, bytes) =>
    writeInto(await originFolder('maps', name), String(index), bytes as Uint8Array<ArrayBuffer>),

  // The engine reads synchronously, which a page can do only from memory.
  async open(name) {
    const chunks: Blob[] = [];
    do chunks.push(await storedChunk(name, chunks.length));
    while (chunks[chunks.length - 1].size === CHUNK_BYTES);
    return memorySource(new Uint8Array(await new Blob(chunks).arrayBuffer()));
  },

  remove: async (name) => (await maps()).removeEntry(name, { recursive: true }),

  freeBytes: originFreeBytes,
};
