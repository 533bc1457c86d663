import { regionAt } from '../geo/coverage';
import type { LatLon } from '../geo/point';
import { PackageError, windowOf, type ByteSource } from './bytes';
import { readHeader, type PackageHeader, type SectionEntry } from './header';

/** One region's map data, by section. */
export interface RegionMap {
  readonly header: PackageHeader;
  has(name: string): boolean;
  section(name: string): ByteSource;
}

/** The installed regions. */
export type Atlas = readonly RegionMap[];

export type CoverageFailure = 'outside-coverage' | 'region-not-installed';

/** Opens a map whose sections are kept apart, as they are on a phone. */
export function assembleMap(
  header: PackageHeader,
  sourceOf: (entry: SectionEntry) => ByteSource
): RegionMap {
  const sources = new Map(
    header.sections.map((entry) => [entry.name, windowOf(sourceOf(entry), 0, entry.size)])
  );
  return {
    header,
    has: (name) => sources.has(name),
    section(name) {
      const source = sources.get(name);
      if (!source) throw new PackageError('damaged', `the map has no ${name} section`);
      return source;
    },
  };
}

/** Opens a whole package file. */
export function openPackage(file: ByteSource): RegionMap {
  const { header, bodyOffset } = readHeader(file);
  return assembleMap(header, ({ offset, size }) => windowOf(file, bodyOffset + offset, size));
}

/** Makes a reader that opens on first use, once for each map, and is freed with it. */
export function perMap<T>(open: (map: RegionMap) => T): (map: RegionMap) => T {
  const opened = new WeakMap<RegionMap, T>();
  return (map) => {
    if (!opened.has(map)) opened.set(map, open(map));
    return opened.get(map) as T;
  };
}

export function mapAt(atlas: Atlas, point: LatLon): RegionMap | CoverageFailure {
  const region = regionAt(point);
  if (!region) return 'outside-coverage';
  return atlas.find((map) => map.header.region === region) ?? 'region-not-installed';
}
