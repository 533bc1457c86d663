import { camerasOf } from '@shunlu/engine/alerts/cameras';
import type { Atlas } from '@shunlu/engine/format/regionMap';
import type { Car } from '@shunlu/engine/guidance/types';
import type { Route } from '@shunlu/engine/routing/types';
import { TERRAIN, TILES, type TileSection } from '@shunlu/engine/tiles/schema';
import { strFromU8 } from 'fflate';
import type { CarFix, RouteShape, Scene } from './bridge';

export interface CarFrame {
  car?: Car;
  /** While guiding: how far along the selected route, and the index of its next step. */
  travelledM?: number;
  stepIndex?: number;
}

/** The part of a scene that follows from the installed maps. */
export function atlasScene(atlas: Atlas): Pick<Scene, 'archives' | 'coverage' | 'cameras'> {
  const checksums = (section: TileSection) =>
    atlas.flatMap(
      ({ header }) => header.sections.find(({ name }) => name === section)?.sha256 ?? []
    );
  return {
    archives: { tiles: checksums(TILES.section), terrain: checksums(TERRAIN.section) },
    coverage: atlas.map(({ header }) => header.bounds),
    cameras: atlas
      .flatMap((map) => camerasOf(map).all)
      .map(({ lat, lon, limitKmh }) => ({ lat, lon, limitKmh })),
  };
}

export function shapeOf({ id, polyline, distanceM, congestion, steps }: Route): RouteShape {
  return {
    id,
    polyline,
    distanceM,
    congestion: congestion.map(({ level, fromM, toM }) => ({ level, fromM, toM })),
    stepsAtM: steps.map(({ atM }) => atM),
  };
}

export function fixOf({ car, travelledM, stepIndex }: CarFrame): CarFix | null {
  if (!car) return null;
  const { lat, lon, headingDeg, speedMs } = car;
  return { lat, lon, headingDeg, speedMs, travelledM, stepIndex };
}

/** Bytes of the section with this checksum, as base64. A read may ask for more than is left. */
export function readArchive(atlas: Atlas, checksum: string, offset: number, length: number) {
  for (const map of atlas) {
    const entry = map.header.sections.find(({ sha256 }) => sha256 === checksum);
    if (!entry) continue;
    const bytes = map.section(entry.name).read(offset, Math.min(length, entry.size - offset));
    // Both calls run natively in Hermes, where a loop over a tile's bytes would stall the app.
    return btoa(strFromU8(bytes, true));
  }
  throw new Error('that map is no longer installed');
}
