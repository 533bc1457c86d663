import { hash } from 'node:crypto';
import { aligned } from '@shunlu/engine/format/bytes';
import {
  CHUNK_BYTES,
  packHeader,
  type PackageHeader,
  type SectionEntry,
} from '@shunlu/engine/format/header';

/** A package's bytes, in pieces to be written one after another. */
export function packPackage(
  header: Omit<PackageHeader, 'sections'>,
  sections: Record<string, Uint8Array>
): Uint8Array[] {
  const entries: SectionEntry[] = [];
  const body: Uint8Array[] = [];
  let end = 0;
  for (const name of Object.keys(sections).sort()) {
    const bytes = sections[name];
    const offset = aligned(end);
    const chunks = Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
      hash('sha256', bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES))
    );
    entries.push({ name, offset, size: bytes.length, sha256: hash('sha256', bytes), chunks });
    body.push(new Uint8Array(offset - end), bytes);
    end = offset + bytes.length;
  }
  return [packHeader({ ...header, sections: entries }), ...body];
}
