import { pointAlong } from '@shunlu/engine/geo/line';
import type { LatLon } from '@shunlu/engine/geo/point';
import { lengthOfM } from '@shunlu/engine/graph/arcs';
import type { RoadGraph } from '@shunlu/engine/graph/types';
import { followRoad } from './follow';
import { readPlace } from './place';

const POST = /([南北])向(\d+(?:\.\d+)?)公里/;
/** Over a longer way than this, the map's length and the posts' drift apart. */
const FURTHEST_GANTRY_M = 10_000;

/**
 * Where a text such as 國道一號南向68公里 is, measured along the carriageway from the nearest toll
 * gantry, whose id gives its own freeway, kilometre and direction: `01F0664S`.
 */
export function findKilometrePost(graph: RoadGraph, place: string): LatLon | undefined {
  const { freeway, deck, onRamp } = readPlace(place);
  const [, bound, kilometres] = POST.exec(place.normalize('NFKC')) ?? [];
  if (!freeway || !bound || onRamp) return undefined;

  const southbound = bound === '南';
  const prefix = freeway.padStart(2, '0') + (deck === 'above' ? 'H' : 'F');
  const [gantry] = graph.gantries
    .filter(({ id }) => id.startsWith(prefix) && id.endsWith(southbound ? 'S' : 'N'))
    .map((found) => {
      const southM = Number(kilometres) * 1000 - Number(found.id.slice(3, 7)) * 100;
      return { ...found, aheadM: southbound ? southM : -southM };
    })
    .filter(({ aheadM }) => Math.abs(aheadM) <= FURTHEST_GANTRY_M)
    .sort((a, b) => Math.abs(a.aheadM) - Math.abs(b.aheadM));
  if (!gantry) return undefined;

  const way = gantry.aheadM < 0 ? 'back' : 'on';
  const onward = followRoad(graph, gantry.arc, way, FURTHEST_GANTRY_M);
  let { arc } = gantry;
  let offsetM = gantry.offsetM + gantry.aheadM;
  while (offsetM < 0 || offsetM > lengthOfM(graph, arc)) {
    const next = onward.next().value;
    if (!next) return undefined;
    offsetM += way === 'on' ? -lengthOfM(graph, arc) : lengthOfM(graph, next.arc);
    arc = next.arc;
  }
  const { lat, lon } = pointAlong(graph.line(arc), offsetM);
  return { lat, lon };
}
