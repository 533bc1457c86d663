import { memorySource } from '../format/bytes';
import { readHeader, type PackageHeader } from '../format/header';

/** One build of one region, known by its header. */
export interface Edition {
  /** The checksum of `head`. Unlike the version's name, it changes whenever any byte does. */
  id: string;
  /** The package's bytes before its body. */
  head: Uint8Array;
  header: PackageHeader;
  sizeBytes: number;
}

export function readEdition(id: string, head: Uint8Array): Edition {
  const { header } = readHeader(memorySource(head));
  const bodyBytes = Math.max(0, ...header.sections.map(({ offset, size }) => offset + size));
  return { id, head, header, sizeBytes: head.length + bodyBytes };
}

/** What an update has to fetch: the sections that the installed map doesn't have. */
export function changedBytes(next: PackageHeader, installed?: PackageHeader): number {
  const sizes = new Map(next.sections.map(({ sha256, size }) => [sha256, size]));
  for (const { sha256 } of installed?.sections ?? []) sizes.delete(sha256);
  return [...sizes.values()].reduce((sum, size) => sum + size, 0);
}

/** The date of a map's roads, if their source tells it. A newer camera list doesn't make a map newer. */
export function dataDateOf({ sources }: Pick<PackageHeader, 'sources'>): string | undefined {
  return sources.find(({ kind }) => kind === 'osm')?.date;
}
