import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { openMaps } from '@shunlu/mapmaker/packages/open';
import { mapsFrom } from '../host/maps';

export interface RealMaps {
  atlas: RegionMap[];
  /** The main island's. */
  map: RegionMap;
  dir: string;
}

async function open(): Promise<RealMaps> {
  const sourcesDir = process.env.SHUNLU_SOURCES;
  const dir = process.env.SHUNLU_MAPS || (sourcesDir && (await mapsFrom(sourcesDir)));
  if (!dir) throw new Error('set SHUNLU_SOURCES or SHUNLU_MAPS to test on real data');
  const atlas = openMaps(dir);
  return { atlas, map: atlas[0], dir };
}

let opened: Promise<RealMaps> | undefined;

/** The packages in SHUNLU_MAPS, or else those of SHUNLU_SOURCES, built once and cached. */
export function realMaps(): Promise<RealMaps> {
  return (opened ??= open());
}
