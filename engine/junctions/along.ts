import { perMap, type RegionMap } from '../format/regionMap';
import { isMainLine } from '../graph/arcs';
import { graphOf } from '../graph/roadGraph';
import type { Route } from '../routing/types';
import { gantryViewpoint, junctionId, passageOf, viewpointId } from './approach';
import { branchesOf } from './fork';
import { imagesOf } from './images';
import { junctionsOf } from './section';
import type { RouteJunction } from './types';

const gantriesOf = perMap((map) => new Map(graphOf(map).gantries.map((one) => [one.arc, one])));

/** The pictures of a route, in order: its manoeuvres, and the main-line forks and gantries passed. */
export function junctionsAlong(
  map: RegionMap,
  route: Pick<Route, 'path' | 'steps'>
): RouteJunction[] {
  const graph = graphOf(map);
  const { arcs, arcEndM, startOffsetM } = route.path;
  const found: RouteJunction[] = [];
  route.steps.forEach(({ junctionId: id, atM, roadName, shield, bound, toward }, stepIndex) => {
    const passage = id && passageOf(map, route, stepIndex);
    const leadsTo = { roadName, shield, bound, toward };
    if (passage) found.push({ id, atM, stepIndex, leadsTo, ...passage });
  });

  const manoeuvres = new Set(route.steps.slice(0, -1).map((step) => step.arcIndex));
  arcs.forEach((inArc, i) => {
    const gantry = gantriesOf(map).get(inArc);
    if (gantry) {
      const id = viewpointId(gantryViewpoint(graph, gantry));
      const atM = (i > 0 ? arcEndM[i - 1] : -startOffsetM) + gantry.offsetM;
      const isPassed = atM >= 0 && atM <= arcEndM[arcs.length - 1];
      if (isPassed) found.push({ id, kind: 'toll', atM, inArc, outArc: inArc });
    }
    if (!isMainLine(graph, inArc) || manoeuvres.has(i + 1)) return;
    const outArc = arcs[i + 1];
    const isFork = junctionsOf(map).approachOf(inArc)?.kind === 'ramp';
    if (isFork && branchesOf(graph, inArc).includes(outArc)) {
      found.push({ id: junctionId(graph, inArc), kind: 'ramp', atM: arcEndM[i], inArc, outArc });
    }
  });

  for (const junction of found) {
    const imageKey = imagesOf(map).keyOf(junction);
    if (imageKey) junction.imageKey = imageKey;
  }
  return found.sort((a, b) => a.atM - b.atM);
}
