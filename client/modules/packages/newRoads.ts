import { createSelector } from '@reduxjs/toolkit';
import { PackageError } from '@shunlu/engine/format/bytes';
import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { newRoadsOf } from '@shunlu/engine/graph/newRoads';
import type { NewRoad } from '@shunlu/engine/graph/types';
import type { IconName } from '@/components/ui/Icon';
import { selectAtlas } from './atlas';

export const ROAD_ICONS: Record<NewRoad['kind'], IconName> = {
  road: 'road-variant',
  bridge: 'bridge',
  tunnel: 'tunnel-outline',
};

export const roadKey = ({ openedOn, name, lat, lon }: NewRoad) => [openedOn, name, lat, lon].join();

/** A damaged list must not break the screen, or the update, that would repair it. */
function readableRoads(map: RegionMap): NewRoad[] {
  try {
    return newRoadsOf(map);
  } catch (error) {
    if (error instanceof PackageError) return [];
    throw error;
  }
}

/** The roads that an update brings, those of any updates that were skipped included. */
export function roadsOpenedSince(before: RegionMap, after: RegionMap): NewRoad[] {
  const known = new Set(readableRoads(before).map(roadKey));
  return readableRoads(after).filter((road) => !known.has(roadKey(road)));
}

/** Newest first, and the longest first among those of one day. */
export const selectNewRoads = createSelector(selectAtlas, (atlas) =>
  atlas
    .flatMap(readableRoads)
    .sort((a, b) => Date.parse(b.openedOn) - Date.parse(a.openedOn) || b.lengthM - a.lengthM)
);
