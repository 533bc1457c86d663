import { PackageError, aligned, windowOf, type ByteSource } from './bytes';

// A section is a list of columns: one u32 length for each, then each one's values on an 8-byte
// boundary, little-endian. A layout names them once, in order, for both writer and reader.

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

function placeColumns(layout: Layout, lengths: ArrayLike<number>) {
  let size = lengths.length * 4;
  const places = Object.entries(layout).map(([name, kind], index) => {
    const type: ArrayType<Arrays[keyof Arrays]> = ARRAY_TYPES[kind];
    const offset = aligned(size);
    size = offset + lengths[index] * type.BYTES_PER_ELEMENT;
    return { name, type, offset, length: lengths[index] };
  });
  return { places, size };
}

export function packColumns<L extends Layout>(layout: L, values: ColumnValues<L>): Uint8Array {
  const lengths = Object.keys(layout).map((name) => values[name].length);
  const { places, size } = placeColumns(layout, lengths);
  const buffer = new ArrayBuffer(size);
  new Uint32Array(buffer, 0, lengths.length).set(lengths);
  for (const { name, type, offset, length } of places) {
    const given = values[name];
    const stored = new type(buffer, offset, length);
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

export function openColumns<L extends Layout>(layout: L, source: ByteSource): Columns<L> {
  const lengths = columnAt(source, ARRAY_TYPES.u32, 0, Object.keys(layout).length).read();
  const { places, size } = placeColumns(layout, lengths);
  if (size !== source.size) throw new PackageError('damaged', 'a map section has the wrong size');
  return Object.fromEntries(
    places.map(({ name, type, offset, length }) => [name, columnAt(source, type, offset, length)])
  ) as Columns<L>;
}
