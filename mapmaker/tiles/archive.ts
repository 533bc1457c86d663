import { hash } from 'node:crypto';
import { packJson } from '@shunlu/engine/format/json';
import type { Bounds } from '@shunlu/engine/geo/point';
import { gzipSync } from 'fflate';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';

// Writes PMTiles version 3, which the pmtiles library only reads.

export interface Tile {
  zoom: number;
  x: number;
  y: number;
  bytes: Uint8Array;
}

interface ArchiveFacts {
  tileType: TileType;
  minZoom: number;
  maxZoom: number;
  bounds: Bounds;
}

const HEADER_BYTES = 127;
/** A leaf directory this long is about 3 KB: one small read across the app's bridge. */
const LEAF_ENTRIES = 1024;

/** fflate gives the same bytes on every machine, which the system's zlib doesn't promise. */
const gzip = (bytes: Uint8Array) => gzipSync(bytes, { level: 9, mtime: 0 });

function packDirectory(entries: readonly Entry[]): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarint(entries.length);
  entries.forEach(({ tileId }, i) => writer.writeVarint(tileId - (entries[i - 1]?.tileId ?? 0)));
  for (const { runLength } of entries) writer.writeVarint(runLength);
  for (const { length } of entries) writer.writeVarint(length);
  entries.forEach(({ offset }, i) => {
    const follows = i > 0 && offset === entries[i - 1].offset + entries[i - 1].length;
    writer.writeVarint(follows ? 0 : offset + 1);
  });
  return gzip(writer.finish());
}

/** Lays tiles out along the Hilbert curve. Equal tiles, such as those of bare land, are kept once. */
function layOut(tiles: Iterable<Tile>, compress: boolean) {
  const packed = new Map<string, Uint8Array>();
  const ordered = Array.from(tiles, ({ zoom, x, y, bytes }) => {
    const digest = hash('sha256', bytes);
    if (!packed.has(digest)) packed.set(digest, compress ? gzip(bytes) : bytes);
    return { tileId: zxyToTileId(zoom, x, y), content: packed.get(digest)! };
  }).sort((a, b) => a.tileId - b.tileId);

  const offsets = new Map<Uint8Array, number>();
  let size = 0;
  const entries = ordered.map(({ tileId, content }): Entry => {
    if (!offsets.has(content)) {
      offsets.set(content, size);
      size += content.length;
    }
    return { tileId, offset: offsets.get(content)!, length: content.length, runLength: 1 };
  });
  return { entries, contents: [...offsets.keys()] };
}

function packDirectories(entries: readonly Entry[]) {
  const root: Entry[] = [];
  const leaves: Uint8Array[] = [];
  for (let first = 0, offset = 0; first < entries.length; first += LEAF_ENTRIES) {
    const leaf = packDirectory(entries.slice(first, first + LEAF_ENTRIES));
    root.push({ tileId: entries[first].tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return { root: packDirectory(root), leaves };
}

export function packArchive(tiles: Iterable<Tile>, facts: ArchiveFacts): Uint8Array {
  const { tileType, minZoom, maxZoom, bounds } = facts;
  const compress = tileType === TileType.Mvt;
  const { entries, contents } = layOut(tiles, compress);
  const { root, leaves } = packDirectories(entries);
  const parts = [[root], [gzip(packJson({}))], leaves, contents];

  const header = Buffer.alloc(HEADER_BYTES);
  let at = header.write('PMTiles\x03');
  const count = (value: number) => (at = header.writeBigUInt64LE(BigInt(value), at));
  const byte = (value: number) => (at = header.writeUInt8(value, at));
  const degrees = (value: number) => (at = header.writeInt32LE(Math.round(value * 1e7), at));

  let offset = HEADER_BYTES;
  for (const pieces of parts) {
    const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
    [offset, length].forEach(count);
    offset += length;
  }
  [entries.length, entries.length, contents.length].forEach(count);
  const clustered = 1;
  const tileCompression = compress ? Compression.Gzip : Compression.None;
  [clustered, Compression.Gzip, tileCompression, tileType, minZoom, maxZoom].forEach(byte);
  bounds.forEach(degrees);
  byte(minZoom);
  [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2].forEach(degrees);
  return Buffer.concat([header, ...parts.flat()]);
}
