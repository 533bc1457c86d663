import { accuracyOf, cleanFix } from '../matching/motion';
import {
  COAST_MS,
  NOWHERE,
  keptTo,
  mapOf,
  takeCourse,
  takeFix,
  takeTick,
  type Position,
} from '../matching/position';
import { isOnCourse, type Course } from '../matching/roadAhead';
import { USABLE_ACCURACY_M } from '../matching/trust';
import type { Route } from '../routing/types';
import { describeCar } from './car';
import { progressAt } from './progress';
import { sayStep } from './prompts';
import { QUIET_ROADSIDE, watchRoadside } from './roadside';
import { announce } from './speech';
import type { Driving, GuidanceState, Session } from './state';
import { followTrip, giveUpReroute, startTrip, type Moment, type Outcome } from './trip';
import type { DriveView, GuidanceContext, GuidanceEvent, GuidanceInput } from './types';

const NO_COURSE: Course = [];

export const initialGuidance: GuidanceState = {
  state: 'idle',
  driving: { position: NOWHERE, roadside: QUIET_ROADSIDE, signalLost: false },
};

const isTurnPrompt = (event: GuidanceEvent) => event.type === 'voice' && event.priority === 'turn';

function routeOf(session: Session): Route | undefined {
  return 'trip' in session ? session.trip.route : undefined;
}

function drive(before: Driving, position: Position, t: number, context: GuidanceContext): Driving {
  const fix = position.motion?.fix;
  const heardAt = fix && accuracyOf(fix) <= USABLE_ACCURACY_M ? fix.t : (before.heardAt ?? t);
  const stillLost = before.signalLost && heardAt === before.heardAt;
  const signalLost = !position.simulated && (stillLost || t - heardAt > COAST_MS);
  const map = mapOf(position, context.atlas);
  const car = describeCar(position, map, signalLost, context.settings.overLimitToleranceKmh);
  const roadside = position.mapKey === before.position.mapKey ? before.roadside : QUIET_ROADSIDE;
  return { position, car, roadside, heardAt, signalLost };
}

function takeRoute(before: Session, route: Route, moment: Moment): Outcome {
  if (!('trip' in before)) {
    const trip = startTrip(route, moment);
    return {
      session: { state: 'guiding', trip },
      events: [sayStep(route.steps, 0, moment.t, moment.language)],
    };
  }
  if (before.state === 'rerouting' || route.id !== before.trip.route.id) {
    const trip = startTrip(route, moment, before.trip);
    return { session: { state: 'guiding', trip }, events: [] };
  }
  const progress = progressAt(moment.map, route, before.trip.progress.travelledM);
  return {
    session: { state: before.state, trip: { ...before.trip, route, progress } },
    events: [],
  };
}

/** The change of state that the host asks for. */
function obey(before: Session, input: GuidanceInput, moment: Moment): Outcome {
  const onTrip = 'trip' in before;
  let session = before;
  if (input.type === 'route') return takeRoute(before, input.route, moment);
  if (input.type === 'preview') session = { state: 'previewing' };
  else if (input.type === 'end') {
    session = { state: onTrip || before.state === 'arrived' ? 'ended' : 'idle' };
  } else if (input.type === 'rerouteFailed' && before.state === 'rerouting') {
    session = giveUpReroute(before.trip, moment.driving.car);
    return { session, events: [announce({ type: 'rerouteFailed' }, input.t, moment.language)] };
  }
  return { session, events: [] };
}

function signalEvents(before: Driving, { t, driving, language }: Moment, onTrip: boolean) {
  const events: GuidanceEvent[] = [];
  if (driving.signalLost === before.signalLost) return events;
  if (driving.signalLost) events.push({ type: 'signalLost' });
  const type = driving.signalLost ? 'signalLost' : 'signalBack';
  return onTrip ? [...events, announce({ type }, t, language)] : events;
}

function lookAhead(driving: Driving, session: Session, { atlas, settings }: GuidanceContext) {
  const { car, position } = driving;
  const map = mapOf(position, atlas);
  if (!map || !car) return { roadside: QUIET_ROADSIDE, events: [] };
  const place = position.pose?.place;
  const course = routeOf(session)?.path.arcs ?? NO_COURSE;
  const guided = 'trip' in session && place && isOnCourse(course, place);
  const turnOffM = guided ? session.trip.progress.toStepM : Infinity;
  return watchRoadside(driving.roadside, { map, car, place, course, turnOffM }, settings);
}

/** The whole of guidance: one input in, the next state and what to tell the driver out. */
export function advance(
  before: GuidanceState,
  input: GuidanceInput,
  context: GuidanceContext
): { state: GuidanceState; events: GuidanceEvent[] } {
  const { atlas, settings } = context;
  const fix = input.type === 'fix' ? cleanFix(input.fix) : undefined;
  const t = input.type === 'fix' ? fix?.t : input.t;
  if (t === undefined) return { state: before, events: [] };

  const route = input.type === 'route' ? input.route : routeOf(before);
  const course = route?.path.arcs ?? NO_COURSE;
  const earlier = keptTo(before.driving.position, atlas);
  let position = earlier;
  if (fix) position = takeFix(earlier, fix, atlas, course);
  else if (input.type === 'tick') position = takeTick(earlier, t, atlas, course);
  else if (input.type === 'route')
    position = takeCourse(earlier, atlas, course, routeOf(before)?.path.arcs);
  if (fix && position === earlier) return { state: before, events: [] };
  // A tick at the very time of the last fix has no news.
  if (input.type === 'tick' && earlier === before.driving.position && t === earlier.motion?.fix.t) {
    return { state: { ...before, driving: { ...before.driving, position } }, events: [] };
  }

  const driving = drive(before.driving, position, t, context);
  const map = atlas.find(({ header }) => header.region === route?.region);
  const moment = { t, map, driving, earlierPose: earlier.pose, fix, language: settings.language };
  const asked = obey(before, input, moment);
  const { session, events: tripEvents } =
    'trip' in asked.session ? followTrip(asked.session, moment) : { ...asked, events: [] };
  const { roadside, events: alerts } = lookAhead(driving, session, context);

  const events = [
    // A turn right at the start leaves no time to say how to set off.
    ...(input.type === 'route' && tripEvents.some(isTurnPrompt) ? [] : asked.events),
    ...tripEvents,
    ...alerts,
    ...signalEvents(before.driving, moment, 'trip' in session),
  ];
  return {
    state: Object.assign({}, session, { driving: { ...driving, roadside } }),
    events: settings.voiceOn ? events : events.filter(({ type }) => type !== 'voice'),
  };
}

export function viewOf(guidance: GuidanceState): DriveView {
  const { car, signalLost, roadside } = guidance.driving;
  return {
    state: guidance.state,
    car,
    signalLost,
    progress: 'trip' in guidance ? guidance.trip.progress : undefined,
    camera: roadside.alerts.showing,
    averageZone: roadside.zone?.view,
  };
}
