import { lengthOfM } from '../graph/arcs';
import type { RoadGraph, RoadPosition } from '../graph/types';
import type { Car, DriveView } from '../guidance/types';
import type { AverageZone, Cameras } from './cameras';
import { isSpeeding } from './speeding';

/** Over a shorter time, the position's error would swamp the average. */
const SETTLING_MS = 10_000;
/** A stop in a lay-by or a moment on the wrong match doesn't start the average again. */
const LONGEST_ABSENCE_MS = 600_000;
/** A car that leaves the zone's road this close to its end has driven through. */
const END_M = 100;

/** One drive through an average-speed zone. */
export interface ZoneRun {
  zone: number;
  enteredAt: number;
  /** The distance that was left at that time. */
  enteredM: number;
  seenAt: number;
  remainingM: number;
  /** Absent while the car is off the zone's road. */
  view?: DriveView['averageZone'];
}

function remainingIn(zone: AverageZone, graph: RoadGraph, { arc, offsetM }: RoadPosition) {
  const index = zone.arcs.indexOf(arc);
  if (index === 0 && offsetM < zone.startOffsetM) return 0;
  let remainingM = zone.endOffsetM - offsetM;
  for (let i = index; i < zone.arcs.length - 1; i++) {
    remainingM += lengthOfM(graph, zone.arcs[i]);
  }
  return remainingM;
}

/** Gives nothing once the car has driven out of the zone's end. */
export function followZone(
  before: ZoneRun | undefined,
  cameras: Cameras,
  graph: RoadGraph,
  { onRoad, t, speedMs }: Car,
  toleranceKmh: number
): ZoneRun | undefined {
  const inside = (onRoad ? cameras.zonesOn(onRoad.arc) : [])
    .map((zone) => ({ zone, remainingM: remainingIn(cameras.zones[zone], graph, onRoad!) }))
    .filter(({ remainingM }) => remainingM > 0);
  const here = inside.find(({ zone }) => zone === before?.zone) ?? inside[0];
  const recent = before && Math.abs(t - before.seenAt) < LONGEST_ABSENCE_MS ? before : undefined;
  if (!here) {
    return recent && recent.remainingM > END_M ? { ...recent, view: undefined } : undefined;
  }

  const { zone, remainingM } = here;
  const goesOn =
    recent?.zone === zone &&
    remainingM < recent.enteredM + END_M &&
    (recent.view || remainingM < recent.remainingM + END_M);
  const { enteredAt, enteredM } = goesOn ? recent : { enteredAt: t, enteredM: remainingM };
  const elapsedMs = t - enteredAt;
  const averageMs =
    elapsedMs < SETTLING_MS ? speedMs : (Math.max(0, enteredM - remainingM) / elapsedMs) * 1000;
  const { limitKmh } = cameras.zones[zone];
  const averageKmh = Math.round(averageMs * 3.6);
  const view = {
    limitKmh,
    averageKmh,
    remainingM: Math.round(remainingM),
    overLimit: isSpeeding(averageKmh / 3.6, limitKmh, toleranceKmh),
  };
  return { zone, enteredAt, enteredM, seenAt: t, remainingM, view };
}
