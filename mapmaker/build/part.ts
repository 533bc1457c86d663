import type { Counts, SourceCredit } from '@shunlu/engine/format/header';
import type { RegionMap } from '@shunlu/engine/format/regionMap';
import type { Region } from '@shunlu/engine/geo/coverage';
import type { Bounds } from '@shunlu/engine/geo/point';
import type { OsmFeature } from '../osm/feature';

export interface BuildLog {
  progress(message: string): void;
  /** A row or object that was left out, for the build's report. */
  reject(file: string, line: number | undefined, reason: string): void;
  /** A source that was used, for the report and the packages' headers. */
  credit(source: SourceCredit): void;
}

export interface BuildContext {
  sourcesDir: string;
  /** The day that the map speaks for, as YYYY-MM-DD. Taken from the sources, not the clock. */
  dataDate: string;
  log: BuildLog;
}

export interface RegionBuild {
  region: Region;
  /** The sections that earlier parts made, open to the engine's own readers. */
  map: RegionMap;
  previous?: RegionMap;
}

export interface PartOutput {
  sections: Record<string, Uint8Array>;
  counts?: Partial<Counts>;
  /** The roads set the package's bounds. */
  bounds?: Bounds;
}

/** The maker of one or more sections of a package. */
export interface PackagePart {
  /** Sees each tagged object once (nodes, ways, then relations), and keeps what it needs. */
  collect?(feature: OsmFeature): void;
  /** Called for each region that has roads, after the parts before it in the build's list. */
  make(build: RegionBuild): PartOutput | Promise<PartOutput>;
}

/** Starts a part for one build. It reads its own folder of the sources, which may be absent. */
export type PartFactory = (context: BuildContext) => PackagePart | Promise<PackagePart>;
