import { hash } from 'node:crypto';
import { appendFileSync, closeSync, existsSync, openSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { AxiosResponse } from 'axios';
import { taiwanDate } from '../build/dates';
import { hiddenBeside, putInPlace } from './content';
import { STALL_MS, http } from './http';
import type { Receipt } from './ledger';

export interface FileRequest {
  url: string;
  file: string;
  /** What is known of the copy in place, if there is one. */
  held?: Receipt;
  onBytes?(done: number, total?: number): void;
}

function receiptOf(url: string, { headers }: AxiosResponse): Receipt {
  const lastModified: string | undefined = headers['last-modified'];
  const date = taiwanDate(Date.parse(lastModified ?? '') || Date.now());
  return { date, url, etag: headers.etag, lastModified };
}

/** The half-done download of a file, and the mark by which its publisher knows that version. */
function partialOf({ url, file }: FileRequest) {
  const bytesFile = hiddenBeside(file, 'part');
  const markFile = hiddenBeside(file, 'mark');
  const prefix = hash('sha256', url);
  const written =
    existsSync(markFile) && existsSync(bytesFile) ? readFileSync(markFile, 'utf8') : '';
  const mark = written.startsWith(prefix) ? written.slice(prefix.length) : '';
  return {
    file: bytesFile,
    mark,
    size: mark ? statSync(bytesFile).size : 0,
    /** A weak tag doesn't promise the same bytes, so it can't be resumed from. */
    async begin({ etag, lastModified = '' }: Receipt) {
      await writeFile(bytesFile, '');
      await writeFile(markFile, prefix + (etag && !etag.startsWith('W/') ? etag : lastModified));
    },
    discard: () => Promise.all([bytesFile, markFile].map((each) => rm(each, { force: true }))),
  };
}

async function append(body: Readable, file: string, onPiece: (bytes: number) => void) {
  const stall = setTimeout(
    () => body.destroy(new Error('the publisher stopped sending')),
    STALL_MS
  );
  const descriptor = openSync(file, 'a');
  try {
    for await (const piece of body) {
      stall.refresh();
      // A write stream's last piece could land after the next try had measured the file.
      appendFileSync(descriptor, piece);
      onPiece(piece.length);
    }
  } finally {
    clearTimeout(stall);
    closeSync(descriptor);
  }
}

/**
 * One try at bringing a file up to date, going on from where an earlier try or run stopped. The copy
 * in place is replaced only by a whole new one. Gives nothing if the publisher's has not changed.
 */
export async function downloadFile(request: FileRequest): Promise<Receipt | undefined> {
  const { url, file, held, onBytes } = request;
  const partial = partialOf(request);
  const current = held?.url === url && existsSync(file) ? held : undefined;
  const stop = new AbortController();
  try {
    const answer = await http.get<Readable>(url, {
      responseType: 'stream',
      signal: stop.signal,
      validateStatus: (status) => [200, 206, 304, 416].includes(status),
      headers: {
        // A range counts the bytes as they are sent, so they must not be compressed on the way.
        'Accept-Encoding': 'identity',
        ...(partial.size > 0
          ? { Range: `bytes=${partial.size}-`, 'If-Range': partial.mark }
          : { 'If-None-Match': current?.etag, 'If-Modified-Since': current?.lastModified }),
      },
    });
    if (answer.status === 304) return undefined;

    const receipt = receiptOf(url, answer);
    if (answer.status === 200) {
      await mkdir(path.dirname(file), { recursive: true });
      await partial.begin(receipt);
    } else if (
      !String(answer.headers['content-range']).startsWith(`bytes ${partial.size}-`) ||
      ![receipt.etag, receipt.lastModified].includes(partial.mark)
    ) {
      await partial.discard();
      throw new Error('the publisher could not resume');
    }

    let done = answer.status === 200 ? 0 : partial.size;
    const total = done + Number(answer.headers['content-length']) || undefined;
    await append(answer.data, partial.file, (bytes) => onBytes?.((done += bytes), total));
    await putInPlace(partial.file, file).finally(partial.discard);
    return receipt;
  } finally {
    // Frees the connection of an answer that was not read to its end.
    stop.abort();
  }
}
