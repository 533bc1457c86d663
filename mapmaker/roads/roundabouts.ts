import { METRES_PER_DEGREE_LAT, metresPerDegreeLon, turnDeg } from '@shunlu/engine/geo/point';
import { endHeadingDeg, lengthOfM, startHeadingDeg } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag } from '@shunlu/engine/graph/types';
import type { Draft } from './draft';

/** The way round the largest, 仁愛圓環, is about this long. */
const MAX_RING_M = 550;
/** A ring's area over a circle's of the same girth. A square of one-way streets has 0.79. */
const MIN_ROUNDNESS = 0.9;
/** A two-way ring with arms further apart than this is a street round a park. */
const MAX_TWO_WAY_ARC_M = 100;
/** With fewer roads off it, a ring is a turning loop. */
const MIN_ARMS = 3;

/** Keeps left along the arcs that may be part of one, and gives the ring if that leads back to the first arc. */
function ringFrom(draft: Draft, first: number, mayCircle: (arc: number) => boolean) {
  const ring = [first];
  let lengthM = 0;
  for (const arc of ring) {
    lengthM += lengthOfM(draft, arc);
    const turn = (next: number) => turnDeg(endHeadingDeg(draft, arc), startHeadingDeg(draft, next));
    const [next] = draft
      .arcsAfter(arc)
      .filter(mayCircle)
      .sort((a, b) => turn(a) - turn(b));
    if (lengthM > MAX_RING_M || next === undefined) break;
    if (next === first) return { ring, lengthM };
    // Each ring is looked at once, from its lowest arc.
    if (next > first && !ring.includes(next)) ring.push(next);
  }
  return undefined;
}

/** In square metres; below zero for a ring that runs clockwise, as no roundabout in Taiwan does. */
function areaWithin(draft: Draft, ring: number[]): number {
  const points = ring.flatMap((arc) => draft.line(arc).points);
  const [{ lat, lon }] = points;
  let twice = 0;
  for (let i = 1; i < points.length; i++) {
    const [a, b] = [points[i - 1], points[i]];
    twice += (a.lon - lon) * (b.lat - lat) - (b.lon - lon) * (a.lat - lat);
  }
  return (twice / 2) * METRES_PER_DEGREE_LAT * metresPerDegreeLon(lat);
}

/** Flags the roundabouts that are mapped only as a ring of roads, and makes them one-way. */
export function flagRoundabouts(draft: Draft): void {
  // A roundabout needs no `oneway` tag, so one that lost its own tag is a two-way ring, still drawn
  // in the direction of travel.
  const mayHaveLostItsTag = (arc: number) =>
    !(arc & 1) &&
    draft.profile(arc).roadClass <= RoadClass.residential &&
    !draft.profile(arc).isTaggedTwoWay &&
    lengthOfM(draft, arc) < MAX_TWO_WAY_ARC_M;
  const mayCircle = (arc: number) =>
    draft.isDrivable(arc) &&
    (draft.isDrivable(arc ^ 1)
      ? mayHaveLostItsTag(arc)
      : draft.profile(arc).roadClass <= RoadClass.alley);
  for (let arc = 0; arc < draft.edgeCount * 2; arc++) {
    const found = mayCircle(arc) && ringFrom(draft, arc, mayCircle);
    if (!found) continue;
    const { ring, lengthM } = found;
    const arms = ring.filter((a) => draft.arcsFrom(draft.arcHead[a]).length > 2);
    const roundness = (4 * Math.PI * areaWithin(draft, ring)) / lengthM ** 2;
    if (arms.length < MIN_ARMS || roundness < MIN_ROUNDNESS) continue;
    for (const a of ring) {
      const against = a & 1 ? RoadFlag.forward : RoadFlag.backward;
      draft.flags[a >> 1] = (draft.flags[a >> 1] & ~against) | RoadFlag.roundabout;
    }
  }
}
