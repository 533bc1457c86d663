import type { LatLon } from '@shunlu/engine/geo/point';
import { lengthOfM } from '@shunlu/engine/graph/arcs';
import type { RoadGraph } from '@shunlu/engine/graph/types';
import type { Setting } from '@shunlu/engine/junctions/types';
import { isRamp } from '@shunlu/engine/maneuvers/arcs';

// Buildings are mapped in few places, but the roads around a point tell what kind of place it is:
// close together in a town, and winding in the hills.

/** About 270 m. */
const CELL_DEGREES = 0.0025;
/** Road segments in the nine cells around a point. */
const TOWN_SEGMENTS = 75;
const CITY_SEGMENTS = 220;
/** Degrees turned in each 100 m, over all the roads within about a kilometre. */
const HILL_BEND = 42;

interface Cell {
  segments: number;
  lengthM: number;
  bendM: number;
}

export function settingFinder(graph: RoadGraph): (point: LatLon) => Setting {
  const keyOf = ({ lat, lon }: LatLon, north = 0, east = 0) =>
    (Math.floor(lat / CELL_DEGREES) + north) * 1e5 + Math.floor(lon / CELL_DEGREES) + east;
  const cells = new Map<number, Cell>();
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (isRamp(graph, edge * 2)) continue;
    const key = keyOf(graph.nodePoint(graph.arcHead[edge * 2]));
    const cell = cells.get(key) ?? { segments: 0, lengthM: 0, bendM: 0 };
    cell.segments++;
    cell.lengthM += lengthOfM(graph, edge * 2);
    cell.bendM += lengthOfM(graph, edge * 2) * graph.edgeBend[edge];
    cells.set(key, cell);
  }

  function total(point: LatLon, reach: number, field: keyof Cell): number {
    let sum = 0;
    for (let north = -reach; north <= reach; north++) {
      for (let east = -reach; east <= reach; east++)
        sum += cells.get(keyOf(point, north, east))?.[field] ?? 0;
    }
    return sum;
  }

  return (point) => {
    // An interchange clears the land around it, so the wider neighbourhood counts as well.
    const segments = Math.max(total(point, 1, 'segments'), total(point, 4, 'segments') / 9);
    if (segments >= CITY_SEGMENTS) return 'city';
    const isHilly = total(point, 4, 'bendM') > HILL_BEND * total(point, 4, 'lengthM');
    if (segments >= TOWN_SEGMENTS * (isHilly ? 1.5 : 1)) return 'town';
    return isHilly ? 'hills' : 'plain';
  };
}
