import { followZone, type ZoneRun } from '../alerts/averageZone';
import { NO_ALERTS, memoryRangeM, watchCameras, type CameraAlerts } from '../alerts/cameraAlerts';
import { camerasOf } from '../alerts/cameras';
import { deepCameraLimit, isReminderDue, type TunnelRun } from '../alerts/tunnelCameras';
import type { RegionMap } from '../format/regionMap';
import { graphOf } from '../graph/roadGraph';
import { roadAhead, type Course, type RoadPlace } from '../matching/roadAhead';
import { announce } from './speech';
import type { Car, GuidanceEvent, GuidanceSettings } from './types';

/** The speed enforcement around the car. */
export interface Roadside {
  alerts: CameraAlerts;
  zone?: ZoneRun;
  tunnel?: TunnelRun;
}

export const QUIET_ROADSIDE: Roadside = { alerts: NO_ALERTS };

/** Where the car is, and where it is going. */
export interface Approach {
  map: RegionMap;
  car: Car;
  place?: RoadPlace;
  course: Course;
  /** How far off the route's next manoeuvre is; infinite with no route to follow. */
  turnOffM: number;
}

export function watchRoadside(
  before: Roadside,
  { map, car, place, course, turnOffM }: Approach,
  { cameraAlertOn, overLimitToleranceKmh, language }: GuidanceSettings
): { roadside: Roadside; events: GuidanceEvent[] } {
  const { t, headingDeg, speedMs, inTunnel } = car;
  if (!cameraAlertOn || headingDeg === undefined) return { roadside: QUIET_ROADSIDE, events: [] };

  const graph = graphOf(map);
  const cameras = camerasOf(map);
  const rangeM = memoryRangeM(speedMs);
  const nearby = cameras.near(car, rangeM);
  const ahead = place && nearby.length > 0 ? roadAhead(graph, course, place, 2 * rangeM) : [];
  const outlook = { graph, car, headingDeg, ahead, turnOffM };
  const { alerts, events } = watchCameras(
    before.alerts,
    nearby,
    outlook,
    speedMs,
    overLimitToleranceKmh
  );
  const zone = followZone(before.zone, cameras, graph, car, overLimitToleranceKmh);

  const fresh = events.find((event) => event.type === 'camera');
  if (fresh) {
    const opensZone =
      !zone?.view && nearby.some(({ id, type }) => id === fresh.id && type === 'average');
    const type = opensZone ? 'averageZone' : 'camera';
    events.push(announce({ type, limitKmh: fresh.limitKmh }, t, language));
  }
  if (before.zone?.view && !zone) events.push(announce({ type: 'averageZoneEnd' }, t, language));
  if (!place || !inTunnel) return { roadside: { alerts, zone }, events };

  let tunnel = before.tunnel ?? {
    limitKmh: deepCameraLimit(graph, cameras, course, place),
    enteredAt: t,
    toldAt: t,
  };
  const { limitKmh } = tunnel;
  const warns = limitKmh && (!before.tunnel || (!fresh && isReminderDue(tunnel, car)));
  if (warns) events.push(announce({ type: 'tunnelCameras', limitKmh }, t, language));
  if (warns || fresh) tunnel = { ...tunnel, toldAt: t };
  return { roadside: { alerts, zone, tunnel }, events };
}
