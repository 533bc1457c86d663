import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { newRoadsOf } from '@shunlu/engine/graph/newRoads';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import type { NewRoad, RoadGraph } from '@shunlu/engine/graph/types';
import { describeNewRoads } from './entries';
import { findNewStretches, type Stretch } from './stretches';

/** An entry with no road this close to its point has been closed again. */
const STILL_OPEN_M = 15;
/** About 2 km. Further beyond the earlier map, roads are new to the extract and not to the land. */
const BOUNDS_MARGIN_DEG = 0.02;

/** The roads opened since the previous build, then its own entries of the last 12 months. */
export function listNewRoads(graph: RoadGraph, previous: RegionMap, dataDate: string): NewRoad[] {
  const [west, south, east, north] = previous.header.bounds;
  const wasMapped = ({ line }: Stretch) =>
    line.points.some(
      ({ lat, lon }) =>
        Math.max(west - lon, lon - east, south - lat, lat - north) < BOUNDS_MARGIN_DEG
    );
  const stretches = findNewStretches(graph, graphOf(previous)).filter(wasMapped);

  const yearAgo = dataDate.replace(/^\d+/, (year) => String(Number(year) - 1));
  const kept = newRoadsOf(previous).filter(
    (entry) => entry.openedOn >= yearAgo && graph.edgesNear(entry, STILL_OPEN_M).length > 0
  );
  return [...describeNewRoads(graph, stretches, dataDate), ...kept].sort(
    (a, b) => b.openedOn.localeCompare(a.openedOn) || b.lengthM - a.lengthM
  );
}
