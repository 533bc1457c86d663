import { pointAlong } from '@shunlu/engine/geo/line';
import { distanceM } from '@shunlu/engine/geo/point';
import { RoadClass, RoadFlag, type Interchange } from '@shunlu/engine/graph/types';
import { insideTest } from '../osm/polygons';
import type { Premises } from './collector';
import type { Draft } from './draft';

/** From a freeway's exit into the heart of a rest area, or right through a lay-by. */
const STOP_REACH_M = 1500;

/** Flags the service roads within car parks and filling stations, and a rest area's ramps too. */
export function flagMappedPremises(draft: Draft, premises: readonly Premises[]): void {
  for (const { polygon, isRestArea } of premises) {
    const [ring] = polygon;
    const reachM = ring.reduce((most, point) => Math.max(most, distanceM(ring[0], point)), 0);
    const isInside = insideTest(polygon);
    const belongs = (edge: number) =>
      draft.profile(edge * 2).roadClass === RoadClass.service ||
      (isRestArea && draft.has(edge * 2, RoadFlag.ramp));
    for (const { edge } of draft.edgesNear(ring[0], reachM, belongs)) {
      const line = draft.line(edge * 2);
      if (isInside(pointAlong(line, line.lengthM / 2))) draft.flags[edge] |= RoadFlag.premises;
    }
  }
}

/** Flags the short ramps that only lead back to their freeway: weigh stations and crossovers. */
export function flagLayBys(draft: Draft): void {
  const isRamp = (arc: number) => draft.has(arc, RoadFlag.ramp);
  const roadOf = (arc: number) => [draft.profile(arc).refs, draft.isUpperDeck(arc)].join();
  for (let arc = 0; arc < draft.edgeCount * 2; arc++) {
    if (!draft.isFreeway(arc) || !draft.isDrivable(arc) || !draft.profile(arc).refs[0]) continue;
    const isBack = (next: number) => draft.isFreeway(next) && roadOf(next) === roadOf(arc);
    for (const exit of draft.rampsFrom(draft.arcHead[arc])) {
      const ramps = draft.reach([exit], isRamp, STOP_REACH_M);
      const onward = ramps.map(draft.arcsAfter);
      const isWithin = (next: number) =>
        ramps.includes(next) || draft.profile(next).roadClass === RoadClass.service;
      // A ramp that leads nowhere runs off the edge of the extract.
      const isLayBy =
        onward.flat().some(isBack) &&
        onward.every((arcs) => arcs.length > 0 && arcs.every((a) => isWithin(a) || isBack(a)));
      if (isLayBy) for (const ramp of ramps) draft.flags[ramp >> 1] |= RoadFlag.premises;
    }
  }
}

/** Flags the roads behind each exit that is named as a rest area, with or without an outline. */
export function flagNamedRestAreas(draft: Draft, interchanges: Map<number, Interchange>): void {
  const isRamp = (arc: number) => draft.has(arc, RoadFlag.ramp);
  const isWithin = (arc: number) => {
    const { roadClass, name } = draft.profile(arc);
    return isRamp(arc) || (roadClass >= RoadClass.unclassified && !name);
  };
  const isPublic = (arc: number) => !isWithin(arc) && !draft.isFreeway(arc);
  // Some share their exit with an interchange, whose ramps are for everyone.
  const isShared = (arc: number) =>
    isRamp(arc) &&
    draft
      .reach([arc], isRamp, STOP_REACH_M)
      .concat(arc ^ 1)
      .some((ramp) => draft.arcsFrom(draft.arcHead[ramp]).some(isPublic));

  for (const [node, { name }] of interchanges) {
    if (!/(服務區|休息站)$/.test(name?.zh ?? '')) continue;
    for (const arc of draft.reach(draft.rampsFrom(node), isWithin, STOP_REACH_M)) {
      if (!isShared(arc)) draft.flags[arc >> 1] |= RoadFlag.premises;
    }
  }
}
