import { z } from 'zod';
import { PackageError, aligned, windowOf, type ByteSource } from './bytes';
import { packJson, readJson } from './json';

// A section of columns starts with a u32 length and that much JSON: the name, type and size of each
// column. Their values follow, each on an 8-byte boundary, little-endian. A reader finds its columns
// by name, so a later map can bring more of them to an app that is already out.

const tableSchema = z.array(z.tuple([z.string(), z.string(), z.int().nonnegative()]));
type Table = z.infer<typeof tableSchema>;
const TABLE_START = 4;

interface Arrays {
  u8: Uint8Array;
  i8: Int8Array;
  u16: Uint16Array;
  i16: Int16Array;
  u32: Uint32Array;
  i32: Int32Array;
  f32: Float32Array;
  f64: Float64Array;
}

interface ArrayType<T> {
  BYTES_PER_ELEMENT: number;
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): T;
}

const ARRAY_TYPES: { [K in keyof Arrays]: ArrayType<Arrays[K]> } = {
  u8: Uint8Array,
  i8: Int8Array,
  u16: Uint16Array,
  i16: Int16Array,
  u32: Uint32Array,
  i32: Int32Array,
  f32: Float32Array,
  f64: Float64Array,
};

export type Layout = Readonly<Record<string, keyof Arrays>>;
export type ColumnValues<L extends Layout> = { [K in keyof L]: ArrayLike<number> };

export interface Column<T> {
  readonly length: number;
  /** Reads values from `start` up to `end` as a view, with no parsing; by default all of them. */
  read(start?: number, end?: number): T;
}

export type Columns<L extends Layout> = { [K in keyof L]: Column<Arrays[L[K]]> };

function placeColumns(table: Table, tableBytes: number) {
  let size = TABLE_START + tableBytes;
  const places = table.map(([name, type, bytes]) => {
    const offset = aligned(size);
    size = offset + bytes;
    return { name, type, offset, bytes };
  });
  return { places, size };
}

export function packColumns<L extends Layout>(layout: L, values: ColumnValues<L>): Uint8Array {
  const table: Table = Object.entries(layout).map(([name, type]) => {
    return [name, type, values[name].length * ARRAY_TYPES[type].BYTES_PER_ELEMENT];
  });
  const json = packJson(table);
  const { places, size } = placeColumns(table, json.length);
  const buffer = new ArrayBuffer(size);
  new Uint32Array(buffer, 0, 1).set([json.length]);
  new Uint8Array(buffer).set(json, TABLE_START);
  for (const { name, offset } of places) {
    const given = values[name];
    const stored = new ARRAY_TYPES[layout[name]](buffer, offset, given.length);
    stored.set(given);
    // A typed array wraps a value that is too large, which would be a silently wrong map.
    const wrapped = layout[name] === 'f32' ? -1 : stored.findIndex((kept, i) => kept !== given[i]);
    if (wrapped >= 0) throw new RangeError(`${given[wrapped]} does not fit the column ${name}`);
  }
  return new Uint8Array(buffer);
}

function columnAt<T>(source: ByteSource, type: ArrayType<T>, offset: number, length: number) {
  const width = type.BYTES_PER_ELEMENT;
  const window = windowOf(source, offset, length * width);
  return {
    length,
    read(start = 0, end = length): T {
      const read = window.read(start * width, (end - start) * width);
      const bytes = read.byteOffset % width === 0 ? read : new Uint8Array(read);
      return new type(bytes.buffer, bytes.byteOffset, end - start);
    },
  };
}

/** Every column that a section holds, whether or not this release knows it. */
function listColumns(source: ByteSource) {
  const [tableBytes] = columnAt(source, ARRAY_TYPES.u32, 0, 1).read();
  const table = readJson(tableSchema, windowOf(source, TABLE_START, tableBytes));
  const { places, size } = placeColumns(table, tableBytes);
  if (size !== source.size) throw new PackageError('damaged', 'a map section has the wrong size');
  return places;
}

export function openColumns<L extends Layout>(layout: L, source: ByteSource): Columns<L> {
  const places = listColumns(source);
  const columns = Object.entries(layout).map(([name, type]) => {
    const array: ArrayType<Arrays[keyof Arrays]> = ARRAY_TYPES[type];
    const place = places.find((other) => other.name === name && other.type === type);
    if (!place || place.bytes % array.BYTES_PER_ELEMENT !== 0) {
      throw new PackageError('damaged', `a map section has no ${name} column`);
    }
    return [name, columnAt(source, array, place.offset, place.bytes / array.BYTES_PER_ELEMENT)];
  });
  return Object.fromEntries(columns) as Columns<L>;
}
