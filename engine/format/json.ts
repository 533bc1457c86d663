import { strFromU8, strToU8 } from 'fflate';
import type { ZodType } from 'zod';
import { PackageError, type ByteSource } from './bytes';

// Small parts of a package that are read whole, such as its header, are JSON.

export function packJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}

export function readJson<T>(schema: ZodType<T>, source: ByteSource): T {
  const bytes = source.read(0, source.size);
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw new PackageError('damaged', 'the map data is damaged');
  }
}
