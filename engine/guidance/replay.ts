import { distanceM, type LatLon } from '../geo/point';
import type { RoadPosition } from '../graph/types';
import { accuracyOf } from '../matching/motion';
import { USABLE_ACCURACY_M } from '../matching/trust';
import type { Route, RouteFailure, RouteKind, Router } from '../routing/types';
import { runToEnd } from '../work/job';
import { isFalseStart } from './falseStart';
import { advance, initialGuidance, viewOf } from './guidance';
import type { GuidanceState } from './state';
import type { DriveView, Fix, GuidanceContext, GuidanceEvent, GuidanceInput } from './types';

/** The app has a settled position before it plans. A track's road is a guess for about this far. */
const SETTLING_M = 100;

/** A fix, or only a time, for a second with no signal. */
export type TrackPoint = Fix | { t: number };

export interface ReplayPlan {
  router: Router;
  to: LatLon;
  kind: RouteKind;
  /** The route to start on. Without one, it is planned from the first usable fix. */
  route?: Route;
}

export interface Frame extends DriveView {
  t: number;
  events: GuidanceEvent[];
  route?: Route;
  /** Why the trip could not start. */
  failure?: RouteFailure;
  guidance: GuidanceState;
}

/**
 * Plays the app's part for a recorded track: feeds it to guidance one point at a time, with a tick
 * after each, and answers a reroute before the next point. Without a plan it is free driving.
 */
export function createReplay(context: GuidanceContext, plan?: ReplayPlan) {
  let guidance = initialGuidance;
  let route: Route | undefined;
  let failure: RouteFailure | undefined;
  let start: LatLon | undefined;
  let settled = Boolean(plan?.route);

  return (point: TrackPoint): Frame => {
    const { t } = point;
    const events: GuidanceEvent[] = [];
    const send = (input: GuidanceInput) => {
      const next = advance(guidance, input, context);
      guidance = next.state;
      events.push(...next.events);
    };
    const follow = (found: Route) => send({ type: 'route', t, route: (route = found) });

    if ('lat' in point) send({ type: 'fix', fix: point });
    send({ type: 'tick', t });

    if (plan) {
      const { router, to, kind } = plan;
      const { language } = context.settings;
      const planFrom = (from: LatLon, headingDeg?: number, onRoad?: RoadPosition) =>
        runToEnd(router.route({ from, to, headingDeg, onRoad, atMs: t, language }, kind));
      const { car, position } = guidance.driving;
      const usable = position.motion && accuracyOf(position.motion.fix) <= USABLE_ACCURACY_M;
      settled ||= Boolean(start && car && distanceM(start, car) > SETTLING_M);
      if (!settled && isFalseStart(guidance, context.atlas)) {
        send({ type: 'end', t });
        route = undefined;
      }
      const asked = events.find((event) => event.type === 'reroute');
      if (asked) {
        const found = planFrom(asked.from, asked.headingDeg, asked.onRoad);
        if ('error' in found) send({ type: 'rerouteFailed', t });
        else follow(found);
      } else if (car && usable && !route && !failure) {
        start ??= car;
        // Which way a standing car faces on its road is a guess, so the router chooses.
        const onRoad = car.headingDeg === undefined ? undefined : car.onRoad;
        const found =
          plan.route ?? planFrom({ lat: car.lat, lon: car.lon }, car.headingDeg, onRoad);
        if ('error' in found) failure = found;
        else follow(found);
      }
    }
    return Object.assign(viewOf(guidance), { t, events, route, failure, guidance });
  };
}
