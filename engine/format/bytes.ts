/** All that the engine needs from storage: a file on a phone or on Node, memory in a browser. */
export interface ByteSource {
  readonly size: number;
  /** Exactly `length` bytes. The caller may keep them, and never changes them. */
  read(offset: number, length: number): Uint8Array;
}

export type PackageFault = 'not-a-package' | 'cut-off' | 'damaged' | 'newer-format';

export class PackageError extends Error {
  readonly fault: PackageFault;

  constructor(fault: PackageFault, message: string) {
    super(message);
    this.name = 'PackageError';
    this.fault = fault;
  }
}

/** A part of a source, which refuses any read beyond its ends. */
export function windowOf(source: ByteSource, start: number, size: number): ByteSource {
  if (start + size > source.size) throw new PackageError('cut-off', 'the map data is cut off');
  return {
    size,
    read(offset, length) {
      if (!(offset >= 0 && length >= 0 && offset + length <= size)) {
        throw new PackageError('damaged', 'the map data points outside itself');
      }
      return source.read(start + offset, length);
    },
  };
}

export function memorySource(bytes: Uint8Array): ByteSource {
  const read = (offset: number, length: number) => bytes.subarray(offset, offset + length);
  return windowOf({ size: bytes.length, read }, 0, bytes.length);
}

/** Rounds up to the boundary on which any typed array can start. */
export function aligned(offset: number): number {
  return Math.ceil(offset / 8) * 8;
}
