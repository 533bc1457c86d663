import { createHash, hash, subtle } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { PackageError, memorySource } from '@shunlu/engine/format/bytes';
import {
  CHUNK_BYTES,
  PREFIX_BYTES,
  readPrefix,
  type SectionEntry,
} from '@shunlu/engine/format/header';
import { readEdition, type Edition } from '@shunlu/engine/updates/edition';

async function bytesAt(handle: FileHandle, position: number, length: number) {
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

async function withPackage<T>(
  file: string,
  work: (edition: Edition, handle: FileHandle) => Promise<T>
): Promise<T> {
  const handle = await open(file);
  try {
    const { bodyOffset } = readPrefix(memorySource(await bytesAt(handle, 0, PREFIX_BYTES)));
    const head = await bytesAt(handle, 0, bodyOffset);
    return await work(readEdition(hash('sha256', head), head), handle);
  } finally {
    await handle.close();
  }
}

async function isIntact(handle: FileHandle, start: number, section: SectionEntry) {
  const whole = createHash('sha256');
  for (const [index, expected] of section.chunks.entries()) {
    const offset = index * CHUNK_BYTES;
    const bytes = await bytesAt(
      handle,
      start + offset,
      Math.min(CHUNK_BYTES, section.size - offset)
    );
    // Another thread sums the chunk while this one sums the section.
    const checksum = subtle.digest('SHA-256', bytes);
    whole.update(bytes);
    if (Buffer.from(await checksum).toString('hex') !== expected) return false;
  }
  return whole.digest('hex') === section.sha256;
}

export function editionOfFile(file: string): Promise<Edition> {
  return withPackage(file, async (edition) => edition);
}

/** Throws a `PackageError` unless a phone would accept every chunk of the file. */
export function verifyPackage(file: string): Promise<void> {
  return withPackage(file, async ({ head, header, sizeBytes }, handle) => {
    const { size } = await handle.stat();
    if (size !== sizeBytes) {
      throw new PackageError('cut-off', `the package has ${size} bytes instead of ${sizeBytes}`);
    }
    for (const section of header.sections) {
      if (!(await isIntact(handle, head.length + section.offset, section))) {
        throw new PackageError('damaged', `the ${section.name} section is damaged`);
      }
    }
  });
}
