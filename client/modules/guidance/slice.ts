import { combineReducers, createSelector } from '@reduxjs/toolkit';
import type { RouteStep } from '@shunlu/engine/maneuvers/types';
import type { Route } from '@shunlu/engine/routing/types';
import type { RootState } from '@/providers/store';
import { feedReducer } from './state/feed';
import { journeyReducer } from './state/journey';
import { isGranted, phoneReducer } from './state/phone';
import { rememberedReducer } from './state/remembered';

export const tripReducer = combineReducers({
  feed: feedReducer,
  journey: journeyReducer,
  phone: phoneReducer,
  remembered: rememberedReducer,
});

export const selectJourney = (state: RootState) => state.trip.journey;
export const selectPhone = (state: RootState) => state.trip.phone;
export const selectRemembered = (state: RootState) => state.trip.remembered;

/** These three change on every fix. A component selects only the plain values that it shows. */
export const selectView = (state: RootState) => selectJourney(state).view;
export const selectCar = (state: RootState) => selectView(state).car;
export const selectProgress = (state: RootState) => selectView(state).progress;

export const selectDestination = (state: RootState) => selectJourney(state).destination;
export const selectRoute = (state: RootState) => selectJourney(state).route;
export const selectSessionId = (state: RootState) => selectJourney(state).session?.id;
export const selectAccess = (state: RootState) => selectPhone(state).access;
export const selectLocationGranted = (state: RootState) => isGranted(selectAccess(state));

/** What the Map screen shows. */
export type Stage = 'idle' | 'preview' | 'guidance' | 'arrival';

export function selectStage(state: RootState): Stage {
  const { destination, session } = selectJourney(state);
  if (session) return session.arrivedAt === undefined ? 'guidance' : 'arrival';
  return destination ? 'preview' : 'idle';
}

/** From route preview to the end of a trip: the installed maps must not change. */
export const selectTripUnderWay = (state: RootState) => selectStage(state) !== 'idle';
export const selectGuiding = (state: RootState) => selectStage(state) === 'guidance';

/** The previewed route that stands for the kind that the driver chose. */
export function selectChosenRoute(state: RootState): Route | undefined {
  const { plan, kind } = selectJourney(state);
  const stands = (route: Route) => route.kind === kind || route.alsoKinds.includes(kind);
  return plan?.routes.find(stands) ?? plan?.routes[0];
}

export const selectRoutesOnMap = createSelector(
  [selectRoute, (state: RootState) => selectJourney(state).plan],
  (route, plan) => (route ? [route] : (plan?.routes ?? []))
);

export const selectCanGuide = (state: RootState) =>
  selectLocationGranted(state) && !selectPhone(state).missingHardware;

export const selectVoiceNoticeDue = (state: RootState) =>
  state.settings.voiceOn &&
  !!selectPhone(state).voiceMissing &&
  !selectRemembered(state).voiceExplained;

export const selectBackgroundAllowed = (state: RootState) =>
  state.settings.backgroundNav && selectAccess(state) === 'always';

/** Off the route, its turns and pictures are no longer true. */
function selectProgressOnRoute(state: RootState) {
  return selectView(state).state === 'rerouting' ? undefined : selectProgress(state);
}

const stepAt = (state: RootState, index = -1): RouteStep | undefined =>
  selectRoute(state)?.steps[index];

export const selectNextStep = (state: RootState) =>
  stepAt(state, selectProgressOnRoute(state)?.stepIndex);
export const selectThenStep = (state: RootState) =>
  stepAt(state, selectProgressOnRoute(state)?.thenStepIndex);
export const selectJunction = (state: RootState) => selectProgressOnRoute(state)?.junction;
