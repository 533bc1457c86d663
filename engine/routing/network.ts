import { perMap, type RegionMap } from '../format/regionMap';
import { openGraph } from '../graph/roadGraph';
import type { RoadGraph } from '../graph/types';
import type { Job } from '../work/job';
import { loadHierarchy, type Hierarchy } from './hierarchy';
import { trafficRules, type TrafficRules } from './rules';
import { turnReader, type TurnAt } from './turns';

/** All that routing reads of one region. */
export interface Network {
  map: RegionMap;
  graph: RoadGraph;
  hierarchy: Hierarchy;
  rules: TrafficRules;
  turnAt: TurnAt;
}

const slotOf = perMap((): { network?: Network } => ({}));

/** The first call for a map reads tens of megabytes, a few at a time. */
export function* openNetwork(map: RegionMap): Job<Network> {
  const slot = slotOf(map);
  if (slot.network) return slot.network;
  const graph = yield* openGraph(map);
  yield;
  const hierarchy = yield* loadHierarchy(map, graph);
  yield;
  const turnAt = turnReader(graph);
  // Another job may have finished first, between two slices.
  return (slot.network ??= { map, graph, hierarchy, rules: trafficRules(graph, turnAt), turnAt });
}
