import { CHUNK_BYTES, type PackageHeader, type SectionEntry } from '../format/header';
import type { Region } from '../geo/coverage';
import type { MapStorage } from './types';

export interface Chunk {
  file: string;
  index: number;
  /** From the start of the package's body. */
  offset: number;
  size: number;
  sha256: string;
}

/** Named by its checksum, so two editions share a section that is the same in both. */
export function sectionFile(region: Region, { sha256 }: SectionEntry): string {
  return `${region}.${sha256}.section`;
}

function chunksOf({ region, sections }: PackageHeader): Chunk[] {
  const byFile = new Map(sections.map((section) => [sectionFile(region, section), section]));
  return [...byFile].flatMap(([file, { offset, size, chunks }]) =>
    chunks.map((sha256, index) => ({
      file,
      index,
      offset: offset + index * CHUNK_BYTES,
      size: Math.min(CHUNK_BYTES, size - index * CHUNK_BYTES),
      sha256,
    }))
  );
}

/**
 * The chunks of a package that the folder lacks or holds wrongly. The files are the only record of
 * progress, so a first download, an update, a resume and a repair are all the same job.
 */
export async function missingChunks(
  { folder, sha256 }: MapStorage,
  header: PackageHeader
): Promise<Chunk[]> {
  const files = new Set(await folder.list());
  const missing: Chunk[] = [];
  for (const chunk of chunksOf(header)) {
    const held = files.has(chunk.file) && (await folder.readChunk(chunk.file, chunk.index));
    const whole = held && held.length >= chunk.size;
    if (!whole || (await sha256(held.subarray(0, chunk.size))) !== chunk.sha256) {
      missing.push(chunk);
    }
  }
  return missing;
}
