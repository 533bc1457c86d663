import { memorySource } from '@shunlu/engine/format/bytes';
import { CHUNK_BYTES } from '@shunlu/engine/format/header';
import type { MapFolder } from '@shunlu/engine/updates/types';

// Outside a worker, the origin's private file system copies a whole file for each write into it.
// So each of our files is a directory there, with one entry for each chunk.

async function maps(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('maps', { create: true });
}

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

  async writeChunk(name, index, bytes) {
    const chunks = await (await maps()).getDirectoryHandle(name, { create: true });
    const chunk = await chunks.getFileHandle(String(index), { create: true });
    const writer = await chunk.createWritable();
    await writer.write(bytes as Uint8Array<ArrayBuffer>);
    await writer.close();
  },

  // The engine reads synchronously, which a page can do only from memory.
  async open(name) {
    const chunks: Blob[] = [];
    do chunks.push(await storedChunk(name, chunks.length));
    while (chunks[chunks.length - 1].size === CHUNK_BYTES);
    return memorySource(new Uint8Array(await new Blob(chunks).arrayBuffer()));
  },

  remove: async (name) => (await maps()).removeEntry(name, { recursive: true }),

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
