import { pointAlong } from '@shunlu/engine/geo/line';
import { distanceM } from '@shunlu/engine/geo/point';
import { RoadClass, RoadFlag, type Interchange } from '@shunlu/engine/graph/types';
import { insideTest } from '../osm/polygons';
import type { Premises } from './collector';
import type { Draft } from './draft';

/** From a freeway, through its largest rest area and back. */
const REST_AREA_REACH_M = 3000;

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

/** Flags the roads behind each exit that is named as a rest area, whether or not it has an outline. */
export function flagNamedRestAreas(draft: Draft, interchanges: Map<number, Interchange>): void {
  const isRamp = (arc: number) => draft.has(arc, RoadFlag.ramp);
  const isWithin = (arc: number) =>
    isRamp(arc) || draft.profile(arc).roadClass === RoadClass.service;
  const isPublic = (arc: number) => !isWithin(arc) && !draft.isFreeway(arc);
  // Some share their exit with an interchange, whose ramps are for everyone.
  const leadsOut = (arc: number) =>
    isRamp(arc) &&
    draft.reach([arc], isRamp, REST_AREA_REACH_M).some((a) => draft.arcsAfter(a).some(isPublic));
  const leadsIn = (node: number) => draft.arcsFrom(node).some(isPublic);

  for (const [node, { name }] of interchanges) {
    if (!/(服務區|休息站)$/.test(name?.zh ?? '')) continue;
    for (const arc of draft.reach(draft.rampsFrom(node), isWithin, REST_AREA_REACH_M)) {
      const isEntry = isRamp(arc) && leadsIn(draft.arcHead[arc ^ 1]);
      if (!leadsOut(arc) && !isEntry) draft.flags[arc >> 1] |= RoadFlag.premises;
    }
  }
}
