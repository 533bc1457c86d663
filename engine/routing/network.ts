import { perMap, type RegionMap } from '../format/regionMap';
import { graphOf, openGraph } from '../graph/roadGraph';
import type { RoadGraph } from '../graph/types';
import type { Job } from '../work/job';
import { hierarchyOf, type Hierarchy } from './hierarchy';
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

const networkOf = perMap((map): Network => {
  const graph = graphOf(map);
  const turnAt = turnReader(graph);
  return { map, graph, hierarchy: hierarchyOf(map), rules: trafficRules(graph, turnAt), turnAt };
});

/** The first call for a map reads tens of megabytes, so it takes them in turns. */
export function* openNetwork(map: RegionMap): Job<Network> {
  yield* openGraph(map);
  yield;
  hierarchyOf(map);
  yield;
  return networkOf(map);
}
