import {
  METRES_PER_DEGREE_LAT,
  boundsOf,
  metresPerDegreeLon,
  type LatLon,
} from '@shunlu/engine/geo/point';
import { isRamp, lengthOfM } from '@shunlu/engine/graph/arcs';
import type { RoadGraph } from '@shunlu/engine/graph/types';
import type { Setting } from '@shunlu/engine/junctions/types';
import type { OsmFeature } from '../osm/feature';

// Buildings are mapped in few places. Elsewhere the roads tell what kind of place a point is in:
// they are close together in a town, and winding in the hills.

/** About 270 m. */
const CELL_DEGREES = 0.0025;
/** Road segments, or square metres built on, in the nine cells around a point. */
const TOWN = { segments: 75, builtM2: 60_000 };
const CITY = { segments: 220, builtM2: 220_000 };
/** Degrees turned in each 100 m, over all the roads within about a kilometre. */
const HILL_BEND = 42;
/** Looking up a building's corners is the costly part, so only one in this many is measured. */
const BUILDING_SAMPLE = 5;

/** Sums of something by where it is. */
function tally() {
  const cells = new Map<number, number>();
  const keyOf = ({ lat, lon }: LatLon, north = 0, east = 0) =>
    (Math.floor(lat / CELL_DEGREES) + north) * 1e5 + Math.floor(lon / CELL_DEGREES) + east;
  return {
    add(point: LatLon, amount: number) {
      cells.set(keyOf(point), (cells.get(keyOf(point)) ?? 0) + amount);
    },
    /** Over the point's cell and `reach` cells on each side. */
    around(point: LatLon, reach: number): number {
      let sum = 0;
      for (let north = -reach; north <= reach; north++) {
        for (let east = -reach; east <= reach; east++)
          sum += cells.get(keyOf(point, north, east)) ?? 0;
      }
      return sum;
    },
  };
}

export function surveySettings() {
  const built = tally();
  let buildings = 0;

  function collect(feature: OsmFeature): void {
    if (feature.type !== 'way' || !feature.tags.building || buildings++ % BUILDING_SAMPLE > 0)
      return;
    const points = feature.points();
    if (points.length === 0) return;
    const [west, south, east, north] = boundsOf(points);
    const areaM2 =
      (east - west) * metresPerDegreeLon(south) * (north - south) * METRES_PER_DEGREE_LAT;
    // One factory does not make a town.
    built.add(points[0], Math.min(areaM2, 2000) * BUILDING_SAMPLE);
  }

  function finderFor(graph: RoadGraph): (point: LatLon) => Setting {
    const [segments, lengths, bends] = [tally(), tally(), tally()];
    for (let edge = 0; edge < graph.edgeCount; edge++) {
      if (isRamp(graph, edge * 2)) continue;
      const point = graph.nodePoint(graph.arcHead[edge * 2]);
      segments.add(point, 1);
      lengths.add(point, lengthOfM(graph, edge * 2));
      bends.add(point, lengthOfM(graph, edge * 2) * graph.edgeBend[edge]);
    }
    return (point) => {
      // An interchange clears the land around it, so the wider neighbourhood counts as well.
      const near = Math.max(segments.around(point, 1), segments.around(point, 4) / 9);
      const builtM2 = built.around(point, 1);
      if (near >= CITY.segments || builtM2 >= CITY.builtM2) return 'city';
      const isHilly = bends.around(point, 4) > HILL_BEND * lengths.around(point, 4);
      if (near >= TOWN.segments * (isHilly ? 1.5 : 1) || builtM2 >= TOWN.builtM2) return 'town';
      return isHilly ? 'hills' : 'plain';
    };
  }

  return { collect, finderFor };
}
