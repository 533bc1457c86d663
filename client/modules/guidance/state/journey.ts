import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DriveView } from '@shunlu/engine/guidance/types';
import type { Route, RouteFailure, RouteKind } from '@shunlu/engine/routing/types';
import type { Place } from '@shunlu/engine/search/types';

export interface Plan {
  routes: Route[];
  /** Whether it was made after the live feed had come. */
  live: boolean;
}

export type PlanFailure = RouteFailure | { error: 'engine-failed' };

/** One guided trip. Its state is the view's, and its route is the journey's. */
export interface Session {
  id: string;
  startedAt: number;
  /** Along the routes that the present one replaced. */
  earlierM: number;
  arrivedAt?: number;
}

interface JourneyState {
  view: DriveView;
  /** From the preview until the driver leaves the trip. */
  destination?: Place;
  /** The preview's outcome. Neither is there while it is being worked out. */
  plan?: Plan;
  failure?: PlanFailure;
  /** The driver's choice, which holds through new plans and reroutes. */
  kind: RouteKind;
  /** The trip starts as soon as it is planned, with no press of Start. */
  resuming?: boolean;
  /** From Start on. */
  session?: Session;
  route?: Route;
}

const idle = (view: DriveView): JourneyState => ({ view, kind: 'recommended' });

const slice = createSlice({
  name: 'journey',
  initialState: idle({ state: 'idle', signalLost: false }),
  reducers: {
    viewChanged(state, { payload }: PayloadAction<DriveView>) {
      state.view = payload;
    },
    previewOpened: (
      { view },
      { payload }: PayloadAction<{ destination: Place; kind: RouteKind; resuming?: boolean }>
    ) => ({
      view,
      ...payload,
    }),
    planMade(state, { payload }: PayloadAction<Plan>) {
      state.plan = payload;
      state.failure = undefined;
    },
    planFailed(state, { payload }: PayloadAction<PlanFailure>) {
      state.plan = undefined;
      state.failure = payload;
    },
    kindChosen(state, { payload }: PayloadAction<RouteKind>) {
      state.kind = payload;
    },
    tripStarted(
      state,
      { payload }: PayloadAction<{ id: string; startedAt: number; route: Route }>
    ) {
      state.session = { id: payload.id, startedAt: payload.startedAt, earlierM: 0 };
      state.route = payload.route;
      state.plan = undefined;
    },
    /** A new route, or the same one with new times. */
    routeChanged(state, { payload }: PayloadAction<Route>) {
      if (!state.session) return;
      if (payload.id !== state.route?.id)
        state.session.earlierM += state.view.progress?.travelledM ?? 0;
      state.route = payload;
    },
    tripArrived({ session }, { payload }: PayloadAction<number>) {
      if (session) session.arrivedAt = payload;
    },
    /** Leaves a preview, a trip or an arrival. */
    tripEnded: ({ view }) => idle(view),
  },
});

export const { viewChanged, previewOpened, planMade, planFailed, kindChosen } = slice.actions;
export const { tripStarted, routeChanged, tripArrived, tripEnded } = slice.actions;
export const journeyReducer = slice.reducer;
