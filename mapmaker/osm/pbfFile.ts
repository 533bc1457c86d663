import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { dateIn, taiwanDate } from '../build/dates';
import type { Element, ElementType, Elements, OsmSource } from './element';

// The library decodes each block. Its stream reader is not used: that can't go back to a block, and
// it crashes the process on a damaged file.

/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
/** Six times all of Taiwan, and the most that Node reads at once. */
const MAX_FILE_BYTES = 2 ** 31 - 1;

const READABLE_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const TYPE_OF_GROUP_FIELD: Record<number, ElementType> = {
  1: 'node',
  2: 'node',
  3: 'way',
  4: 'relation',
};

export interface PbfFile extends OsmSource {
  file: string;
  /** As YYYY-MM-DD, where its header or else its name tells it. */
  date?: string;
}

/** Reads every occurrence of one field of a message. */
function fields<T>(message: Uint8Array, field: number, read: (pbf: PbfReader) => T): T[] {
  return new PbfReader(message).readFields<T[]>((tag, found, pbf) => {
    if (tag === field) found.push(read(pbf));
  }, []);
}

const bytesOf = (message: Uint8Array, field: number) =>
  fields(message, field, (pbf) => pbf.readBytes());

function splitBlobs(file: string): Uint8Array[] {
  const stats = statSync(file);
  if (stats.size > MAX_FILE_BYTES) throw new Error(`${file}: over 2 GB; cut it down to Taiwan`);
  const bytes = stats.isFile() ? readFileSync(file) : Buffer.alloc(0);
  if (!bytes.subarray(0, 32).includes('OSMHeader')) {
    throw new Error(`${file}: not an OpenStreetMap PBF file`);
  }
  const blobs: Uint8Array[] = [];
  let offset = 0;
  const next = (length: number) => {
    if (offset + length > bytes.length) throw new Error(`${file}: the file is cut off`);
    return bytes.subarray(offset, (offset += length));
  };
  while (offset < bytes.length) {
    const headerBytes = next(4).readUInt32BE();
    if (headerBytes > MAX_HEADER_BYTES) throw new Error(`${file}: the file is damaged`);
    const header = next(headerBytes);
    const [size = 0] = decoding(file, () => fields(header, 3, (pbf) => pbf.readVarint()));
    blobs.push(next(size));
  }
  return blobs;
}

function unpack(blob: Uint8Array): Buffer {
  const [deflated] = bytesOf(blob, 3);
  if (deflated) return inflateSync(deflated, { maxOutputLength: MAX_BLOCK_BYTES });
  const [raw] = bytesOf(blob, 1);
  if (!raw) throw new Error('a block is neither plain nor zlib');
  return Buffer.from(raw);
}

function decoding<T>(file: string, decode: () => T): T {
  try {
    return decode();
  } catch (cause) {
    throw new Error(`${file}: the file is damaged (${(cause as Error).message})`, { cause });
  }
}

/** Opens an extract, in whatever order it holds its objects. A cut-off one is refused at once. */
export function openPbf(file: string): PbfFile {
  const [first, ...blobs] = splitBlobs(file);
  const { features, timestampS } = decoding(file, () => {
    const header = unpack(first);
    return {
      features: fields(header, 4, (pbf) => pbf.readString()),
      timestampS: fields(header, 32, (pbf) => pbf.readVarint())[0],
    };
  });
  const unknown = features.find((feature) => !READABLE_FEATURES.includes(feature));
  if (unknown) throw new Error(`${file}: not a plain extract: it uses ${unknown}`);

  const typesInBlock: ElementType[][] = [];
  function decodeBlock(index: number, type: ElementType): Element[] {
    if (typesInBlock[index]?.includes(type) === false) return [];
    const block = unpack(blobs[index]);
    // A group holds one type of object, which its first field tells.
    typesInBlock[index] ??= bytesOf(block, 2).map((group) => TYPE_OF_GROUP_FIELD[group[0] >> 3]);
    return typesInBlock[index].includes(type) ? (parse(block, {}) as Element[]) : [];
  }

  return {
    file,
    date: timestampS ? taiwanDate(timestampS * 1000) : dateIn(path.basename(file)),
    each(type, take) {
      for (let index = 0; index < blobs.length; index++) {
        for (const element of decoding(file, () => decodeBlock(index, type))) {
          if (element.type === type) take(element as Elements[typeof type]);
        }
      }
    },
  };
}
