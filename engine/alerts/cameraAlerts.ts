import { distanceM } from '../geo/point';
import type { DriveView, GuidanceEvent } from '../guidance/types';
import type { SpeedCamera } from './cameras';
import { sight, type Outlook } from './sighting';
import { isSpeeding } from './speeding';

const LEAST_RANGE_M = 300;
const WARNING_TIME_S = 15;
const CONE_DEG = 30;
/** Once a camera has sounded, braking or a bend must not make its icon flicker. */
const HELD_RANGE_M = 250;
const HELD_CONE_DEG = 80;
/** A camera that the car has come this close to is behind it, even if a hairpin faces it again. */
const PASSED_M = 50;
const NO_CONE = -1;

/** What is remembered of a camera for as long as the car is near it. */
export interface Encounter {
  id: string;
  sounded: boolean;
  soundedOverLimit: boolean;
  passed: boolean;
}

export interface CameraAlerts {
  encounters: readonly Encounter[];
  /** The nearest camera that has sounded and is still ahead. */
  showing?: DriveView['camera'];
}

export const NO_ALERTS: CameraAlerts = { encounters: [] };

function alertRangeM(speedMs: number): number {
  return Math.max(LEAST_RANGE_M, speedMs * WARNING_TIME_S);
}

/** Cameras further off than this are forgotten, and sound again on the next approach. */
export function memoryRangeM(speedMs: number): number {
  return alertRangeM(speedMs) + HELD_RANGE_M;
}

/** `nearby` is every camera within `memoryRangeM`. */
export function watchCameras(
  before: CameraAlerts,
  nearby: readonly SpeedCamera[],
  outlook: Outlook,
  speedMs: number,
  toleranceKmh: number
): { alerts: CameraAlerts; events: GuidanceEvent[] } {
  const events: GuidanceEvent[] = [];
  let showing: CameraAlerts['showing'];

  const encounters = nearby.map((camera): Encounter => {
    const { id, type } = camera;
    const known = before.encounters.find((encounter) => encounter.id === id);
    const { sounded = false, soundedOverLimit = false } = known ?? {};
    const passed = known?.passed || distanceM(outlook.car, camera) < PASSED_M;
    const sighting = sight(
      camera,
      outlook,
      sounded ? memoryRangeM(speedMs) : alertRangeM(speedMs),
      passed ? NO_CONE : sounded ? HELD_CONE_DEG : CONE_DEG
    );
    if (!sighting) return { id, sounded, soundedOverLimit, passed };

    const ahead = { id, distanceM: Math.round(sighting.distanceM), limitKmh: sighting.limitKmh };
    const speeding = isSpeeding(speedMs, sighting.limitKmh, toleranceKmh);
    if (!sounded) events.push({ type: 'camera', ...ahead });
    if (speeding && !soundedOverLimit) events.push({ type: 'cameraOverLimit', id });
    if (!showing || ahead.distanceM < showing.distanceM) showing = { ...ahead, type };
    return { id, sounded: true, soundedOverLimit: soundedOverLimit || speeding, passed };
  });
  return { alerts: { encounters, showing }, events };
}
