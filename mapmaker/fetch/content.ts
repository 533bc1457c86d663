import { open, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { LastingFailure } from './http';

/** Several times the largest county's address file. */
const MAX_UNZIPPED_BYTES = 1_000_000_000;

const WEB_PAGE = /<(!doctype )?html/i;

/** How each kind of file starts, read as Latin-1. A table is anything but JSON or XML. */
const MARKS: Partial<Record<string, RegExp>> = {
  '.csv': /^(?!\W*[<{])/,
  '.pbf': /^[^]{4,8}OSMHeader/,
  '.png': /^.PNG/,
  '.tif': /^(II|MM)/,
  '.xml': /^\W*</,
  '.json': /^\W*[[{]/,
};

/** A name that the build passes over, in the folder where the file will be. */
export function hiddenBeside(file: string, suffix: string): string {
  return path.join(path.dirname(file), `.${path.basename(file)}.${suffix}`);
}

export async function writeWhole(file: string, content: string | Uint8Array): Promise<void> {
  await writeFile(hiddenBeside(file, 'next'), content);
  await rename(hiddenBeside(file, 'next'), file);
}

async function startOf(file: string): Promise<string> {
  const handle = await open(file);
  const { buffer, bytesRead } = await handle.read(Buffer.alloc(256)).finally(() => handle.close());
  return buffer.toString('latin1', 0, bytesRead);
}

/** Entries are chosen by their kind. Their names, which the publisher wrote, never become paths. */
function largestEntry(archive: Uint8Array, extension: string): Uint8Array | undefined {
  try {
    const entries = unzipSync(archive, {
      filter: ({ name, originalSize }) =>
        name.toLowerCase().endsWith(extension) && originalSize <= MAX_UNZIPPED_BYTES,
    });
    return Object.values(entries).sort((a, b) => b.length - a.length)[0];
  } catch (cause) {
    throw new LastingFailure('the archive is damaged', { cause });
  }
}

async function extract(archive: Uint8Array, file: string): Promise<void> {
  const extension = path.extname(file);
  const content = largestEntry(archive, extension);
  if (!content) throw new LastingFailure(`the archive holds no ${extension} file`);
  await writeWhole(file, content);
}

/** Puts a finished download in its place, out of its zip if it has one. An error page never gets there. */
export async function putInPlace(download: string, file: string): Promise<void> {
  const start = await startOf(download);
  const extension = path.extname(file);
  if (start.startsWith('PK\x03\x04')) return extract(await readFile(download), file);
  if (start === '') throw new LastingFailure('the answer is empty');
  if (WEB_PAGE.test(start)) throw new LastingFailure('the answer is a web page, not data');
  if (MARKS[extension]?.test(start) === false) {
    throw new LastingFailure(`the answer is not a ${extension} file`);
  }
  await rename(download, file);
}
