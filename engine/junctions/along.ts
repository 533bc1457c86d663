import type { RegionMap } from '../format/regionMap';
import { graphOf } from '../graph/roadGraph';
import { isHighway } from '../maneuvers/arcs';
import type { Route } from '../routing/types';
import { approachBefore, gantryViewpoint, junctionId, viewpointId } from './approach';
import { junctionsOf } from './section';
import type { RouteJunction } from './types';

/** The pictures of a route, in order: its manoeuvres, and the main-line forks and gantries passed. */
export function junctionsAlong(map: RegionMap, route: Pick<Route, 'path' | 'steps'>) {
  const graph = graphOf(map);
  const { path, steps } = route;
  const { arcs, arcEndM } = path;
  const found: RouteJunction[] = [];
  steps.forEach(({ junctionId: id, arcIndex, atM }, stepIndex) => {
    const approach = id && approachBefore(map, path, arcIndex, 0);
    if (!approach) return;
    found.push({
      id,
      kind: approach.kind,
      atM,
      stepIndex,
      inArc: approach.arc,
      outArc: arcs[arcIndex],
    });
  });
  arcs.forEach((arc, i) => {
    if (!isHighway(graph, arc)) return;
    for (const gantry of graph.gantries.filter((gantry) => gantry.arc === arc)) {
      const atM = (i > 0 ? arcEndM[i - 1] : -path.startOffsetM) + gantry.offsetM;
      const id = viewpointId(gantryViewpoint(graph, gantry));
      if (atM >= 0 && atM <= arcEndM[i])
        found.push({ id, kind: 'toll', atM, inArc: arc, outArc: arc });
    }
    if (i + 1 === arcs.length || junctionsOf(map).approachOf(arc)?.kind !== 'ramp') return;
    if (found.some(({ atM }) => atM === arcEndM[i])) return;
    found.push({
      id: junctionId(graph, arc),
      kind: 'ramp',
      atM: arcEndM[i],
      inArc: arc,
      outArc: arcs[i + 1],
    });
  });
  return found.sort((a, b) => a.atM - b.atM);
}
