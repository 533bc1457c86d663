import type { RegionMap } from '../format/regionMap';
import { lastAtMost } from '../geo/line';
import { junctionsAlong } from '../junctions/along';
import type { RouteJunction } from '../junctions/types';
import type { RouteStep } from '../maneuvers/types';
import type { Route } from '../routing/types';
import type { TripProgress } from './types';

const PICTURE_M = 800;
/** A car that waits at the stop line must not be shown the manoeuvre after. */
const PAST_M = 5;
/** A manoeuvre that follows within this has no 300 m prompt, so it is given with the one before. */
const CLOSE_M = 280;
const THEN_HINT_M = 2000;
const STREET_LANES_M = 500;
/** Changing lanes for an exit or a fork takes longer. */
const RAMP_LANES_M = 1000;

const junctionsByPath = new WeakMap<Route['path'], RouteJunction[]>();

function junctionsOf(map: RegionMap, route: Route): RouteJunction[] {
  const known = junctionsByPath.get(route.path) ?? junctionsAlong(map, route);
  junctionsByPath.set(route.path, known);
  return known;
}

export function isLaneChoice({ form, deck, carriageway }: RouteStep): boolean {
  return form === 'fork' || form === 'enter' || form === 'exit' || Boolean(deck ?? carriageway);
}

/** The step after this one, if it follows closely. */
export function thenIndex(steps: readonly RouteStep[], index: number): number | undefined {
  const next = steps[index + 1];
  return next && next.atM - steps[index].atM <= CLOSE_M ? index + 1 : undefined;
}

function nextStepIndex(steps: readonly RouteStep[], travelledM: number): number {
  const isPast = (index: number) =>
    travelledM > steps[index].atM + Math.min(PAST_M, steps[index].distanceM / 4);
  let index = 1;
  while (index < steps.length - 1 && isPast(index)) index++;
  return index;
}

function remainingS({ path: { arcEndM, arcEndS } }: Route, travelledM: number): number {
  const last = arcEndM.length - 1;
  const index = Math.min(last, lastAtMost(arcEndM, travelledM) + 1);
  const [fromM, fromS] = index > 0 ? [arcEndM[index - 1], arcEndS[index - 1]] : [0, 0];
  const share = Math.min(1, (travelledM - fromM) / (arcEndM[index] - fromM || 1));
  return Math.round(arcEndS[last] - fromS - (arcEndS[index] - fromS) * share);
}

/** The nearest fork or manoeuvre, and a gantry only when there is neither. */
function pictureAt(junctions: RouteJunction[], route: Route, stepIndex: number, atM: number) {
  const due = junctions.filter(
    (junction) =>
      junction.atM - atM <= PICTURE_M &&
      (junction.stepIndex === undefined
        ? junction.atM > atM && junction.atM < route.steps[stepIndex].atM
        : junction.stepIndex === stepIndex)
  );
  return due.find(({ kind }) => kind !== 'toll') ?? due[0];
}

export function progressAt(
  map: RegionMap | undefined,
  route: Route,
  travelledM: number
): TripProgress {
  const stepIndex = nextStepIndex(route.steps, travelledM);
  const step = route.steps[stepIndex];
  const toStepM = Math.max(0, step.atM - travelledM);
  const lanesDue =
    toStepM <= (isLaneChoice(step) ? RAMP_LANES_M : STREET_LANES_M) &&
    travelledM >= (step.lanesFromM ?? 0);
  return {
    travelledM,
    remainingM: route.distanceM - travelledM,
    remainingS: remainingS(route, travelledM),
    stepIndex,
    toStepM,
    thenStepIndex: toStepM <= THEN_HINT_M ? thenIndex(route.steps, stepIndex) : undefined,
    lanes: lanesDue ? step.lanes : undefined,
    junction: map && pictureAt(junctionsOf(map, route), route, stepIndex, travelledM),
  };
}
