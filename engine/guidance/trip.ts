import type { RegionMap } from '../format/regionMap';
import { distanceM } from '../geo/point';
import { graphOf } from '../graph/roadGraph';
import type { RoadGraph } from '../graph/types';
import type { Pose } from '../matching/position';
import type { Route } from '../routing/types';
import type { Language } from '../text/language';
import { firstDeviation, nextDeviation, weighDeviation } from './deviation';
import { longStretchNotice } from './longStretch';
import { OFF_ROUTE_M, travelledAt } from './onRoute';
import { progressAt } from './progress';
import { NOTHING_SAID, promptFor, sayStep } from './prompts';
import { announce } from './speech';
import type { Driving, Session, Trip, TripSession } from './state';
import type { Car, Fix, GuidanceEvent } from './types';

/** Where a last turn lies within this, arrival waits for it as long as it safely can. */
const ARRIVAL_M = 30;
/** A driver who stops or turns in this close to the end has found somewhere to park. */
const PARKED_M = 50;
const TURNED_IN_M = 100;
const TURNING_IN_MS = 5;
/** If the host gives no answer in this long, guidance goes on along the old route. */
const REROUTE_PATIENCE_MS = 15_000;
/** A longer time between two inputs is a gap, and not the receiver's rate. */
const LONGEST_INTERVAL_S = 5;

/** What one input has made of the car. */
export interface Moment {
  t: number;
  /** The route's map, while it is installed. */
  map?: RegionMap;
  driving: Driving;
  earlierPose?: Pose;
  /** The fix that has just come, unless it came out of order. */
  fix?: Fix;
  language: Language;
}

export interface Outcome {
  session: Session;
  events: GuidanceEvent[];
}

/** `replaced` is the trip that this route takes over from. */
export function startTrip(route: Route, { map, driving }: Moment, replaced?: Trip): Trip {
  const { car } = driving;
  const startsAway = Boolean(car && (!car.onRoad || distanceM(car, route.steps[0]) > OFF_ROUTE_M));
  return {
    route,
    progress: progressAt(map, route, 0),
    prompted: NOTHING_SAID,
    deviation: replaced
      ? nextDeviation(replaced.deviation, car, route)
      : firstDeviation(car, startsAway),
    pictured: [],
  };
}

/** Goes on along the old route, and asks again a little later. */
export function giveUpReroute(trip: Trip, car: Car | undefined): TripSession {
  return { state: 'guiding', trip: { ...trip, deviation: nextDeviation(trip.deviation, car) } };
}

function hasArrived({ route, progress }: Trip, { car, signalLost }: Driving, onRoute: boolean) {
  if (!car || signalLost) return false;
  const turnsFirst = progress.stepIndex < route.steps.length - 1;
  const soonM = turnsFirst
    ? Math.min(ARRIVAL_M, Math.max(ARRIVAL_M / 2, 2 * car.speedMs))
    : ARRIVAL_M;
  if (onRoute) return progress.remainingM <= (car.speedMs === 0 && !turnsFirst ? PARKED_M : soonM);
  return (
    progress.remainingM <= TURNED_IN_M &&
    car.speedMs < TURNING_IN_MS &&
    distanceM(car, route.destination) <= PARKED_M
  );
}

function guide(trip: Trip, graph: RoadGraph, car: Car, { earlierPose, language }: Moment) {
  const { route, progress } = trip;
  const sinceS = (car.t - (earlierPose ?? car).t) / 1000;
  const intervalS = Math.min(Math.max(1, sinceS), LONGEST_INTERVAL_S);
  const runUp = { steps: route.steps, progress, car, intervalS, language };
  const { prompted, event } = promptFor(trip.prompted, runUp);
  const events = event ? [event] : [];
  const isNewStep = prompted.stepIndex !== trip.prompted.stepIndex;
  const notice = isNewStep && longStretchNotice(graph, route.path, progress);
  if (notice) events.push(announce(notice, car.t, language));

  let pictured = isNewStep ? [] : trip.pictured;
  const id = progress.junction?.id;
  if (id !== undefined && !pictured.includes(id)) {
    pictured = [...pictured, id];
    events.push({ type: 'junctionPicture', id });
  }
  return { trip: { ...trip, prompted, pictured }, events };
}

function askForRoute(trip: Trip, car: Car, { t, language }: Moment): Outcome {
  const { lat, lon, headingDeg, onRoad } = car;
  return {
    session: { state: 'rerouting', trip, askedAt: t },
    events: [
      { type: 'reroute', from: { lat, lon }, headingDeg, onRoad },
      announce({ type: 'rerouting' }, t, language),
    ],
  };
}

export function followTrip(before: TripSession, moment: Moment): Outcome {
  const { t, map, driving, earlierPose, fix, language } = moment;
  const { position, car } = driving;
  const { pose } = position;
  if (before.state === 'rerouting') {
    const patient = Math.abs(t - before.askedAt) < REROUTE_PATIENCE_MS;
    return { session: patient ? before : giveUpReroute(before.trip, car), events: [] };
  }
  if (!map || !pose || !car) return { session: before, events: [] };

  const graph = graphOf(map);
  const { route, progress } = before.trip;
  const atM = travelledAt(graph, route, pose, {
    travelledM: progress.travelledM,
    pose: earlierPose,
  });
  const travelledM = atM ?? progress.travelledM;
  let trip = before.trip;
  if (travelledM !== progress.travelledM)
    trip = { ...trip, progress: progressAt(map, route, travelledM) };

  if (hasArrived(trip, driving, atM !== undefined)) {
    const farewell = sayStep(route.steps, route.steps.length - 1, t, language);
    return { session: { state: 'arrived' }, events: [farewell, { type: 'arrived' }] };
  }
  if (fix) {
    const { deviation, offRoute } = weighDeviation(
      trip.deviation,
      { graph, route, travelledM },
      position,
      fix
    );
    trip = { ...trip, deviation };
    if (offRoute) return askForRoute(trip, car, moment);
  }

  const guided = atM === undefined ? { trip, events: [] } : guide(trip, graph, car, moment);
  const state = position.simulated ? 'simulatingTunnel' : 'guiding';
  return { session: { state, trip: guided.trip }, events: guided.events };
}
