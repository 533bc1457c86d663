import { isTunnel } from '../graph/arcs';
import type { RoadGraph } from '../graph/types';
import type { Car } from '../guidance/types';
import { roadAhead, type Course, type RoadPlace, type Stretch } from '../matching/roadAhead';
import type { Cameras } from './cameras';
import { onRoadAhead } from './sighting';

// Underground the position runs on at the last known speed, so a car that changes speed hears each
// alert early or late. What it can be told truly is the limit, at the portal and now and then after.

/** This far underground, a car that has sped up by a fifth reaches a camera before its alert. */
const DEEP_M = 1500;
/** 雪山隧道 is 12.9 km long. */
const LONGEST_TUNNEL_M = 14_000;
const REMINDER_MS = 90_000;
/** Twice the time that the longest tunnel takes. A car that is still inside is not speeding. */
const LAST_REMINDER_MS = 1_080_000;

/** One drive through a tunnel. */
export interface TunnelRun {
  /** Only where it has cameras deep inside. */
  limitKmh?: number;
  enteredAt: number;
  /** When the driver last heard of a camera. */
  toldAt: number;
}

export function isReminderDue({ enteredAt, toldAt }: TunnelRun, { t, simulated }: Car): boolean {
  return simulated && t - toldAt >= REMINDER_MS && t - enteredAt <= LAST_REMINDER_MS;
}

/** The lowest limit of the cameras deep in the tunnel that the car is in, if it has any. */
export function deepCameraLimit(
  graph: RoadGraph,
  cameras: Cameras,
  course: Course,
  place: RoadPlace
): number | undefined {
  const isOpenAir = ({ arc }: Stretch) => !isTunnel(graph, arc);
  if (roadAhead(graph, course, place, DEEP_M).some(isOpenAir)) return undefined;

  const ahead = roadAhead(graph, course, place, LONGEST_TUNNEL_M);
  const exitM = ahead.find(isOpenAir)?.startM ?? LONGEST_TUNNEL_M;
  const limits = cameras
    .near(graph.line(place.arc).points[0], place.offsetM + exitM)
    .flatMap((camera) => onRoadAhead(camera, ahead) ?? [])
    .filter(({ distanceM }) => distanceM > DEEP_M && distanceM <= exitM)
    .map(({ limitKmh }) => limitKmh);
  return limits.length > 0 ? Math.min(...limits) : undefined;
}
