import { strFromU8, strToU8 } from 'fflate';
import type { Column } from './columns';

// Values of differing lengths take two columns: all their bytes, and where each one starts.

export interface PackedBlobs {
  starts: Uint32Array;
  bytes: Uint8Array;
}

export function packBlobs(blobs: readonly Uint8Array[]): PackedBlobs {
  const starts = new Uint32Array(blobs.length + 1);
  blobs.forEach((blob, index) => (starts[index + 1] = starts[index] + blob.length));
  const bytes = new Uint8Array(starts[blobs.length]);
  blobs.forEach((blob, index) => bytes.set(blob, starts[index]));
  return { starts, bytes };
}

export function packStrings(texts: readonly string[]): PackedBlobs {
  return packBlobs(texts.map((text) => strToU8(text)));
}

export function blobAt(starts: Column<Uint32Array>, bytes: Column<Uint8Array>, index: number) {
  const range = starts.read(index, index + 2);
  return bytes.read(range[0], range[1]);
}

export function stringAt(starts: Column<Uint32Array>, bytes: Column<Uint8Array>, index: number) {
  return strFromU8(blobAt(starts, bytes, index));
}
