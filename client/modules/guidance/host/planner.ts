import { distanceM } from '@shunlu/engine/geo/point';
import type { Route, RouteRequest } from '@shunlu/engine/routing/types';
import type { Job } from '@shunlu/engine/work/job';
import { appLanguage } from '@/locales';
import { selectAtlas } from '@/modules/packages/atlas';
import type { AppStore } from '@/providers/store';
import { watch } from '@/providers/watch';
import type { Services } from '@/services';
import { selectLiveFeed } from '../liveFeed';
import { selectCar, selectJourney, selectStage } from '../slice';
import { NO_RECORDS } from '../state/feed';
import { planFailed, planMade, routeChanged } from '../state/journey';
import { runInSlices } from './runInSlices';

/** A preview is worked out again once the car is this far from where its routes start. */
const PREVIEW_DRIFT_M = 150;

type Origin = Pick<RouteRequest, 'from' | 'headingDeg' | 'onRoad'>;

interface PlannerListeners {
  onRerouteFailed(): void;
  onFasterRoute(savedS: number): void;
  onError(error: unknown): void;
}

/** Keeps the preview's routes and the trip's route current. It runs one job, the newest, at a time. */
export function startPlanner(store: AppStore, services: Services, listeners: PlannerListeners) {
  const journey = () => selectJourney(store.getState());
  const stage = () => selectStage(store.getState());

  let router = services.routerFor(selectAtlas(store.getState()));
  let running: AbortController | undefined;
  /** The feed that the router has on its roads, and the one that the routes on show were made with. */
  let placed = NO_RECORDS;
  let shown = NO_RECORDS;
  let plannedFrom: Origin | undefined;
  let abandoned: Route[] = [];

  function cancel(): void {
    running?.abort();
    running = undefined;
  }

  function run<T>(job: Job<T>, onDone: (result: T) => void, onFailed?: () => void): void {
    cancel();
    const { signal } = (running = new AbortController());
    const finishing =
      <A>(report: (outcome: A) => void) =>
      (outcome: A) => {
        if (signal.aborted) return;
        running = undefined;
        report(outcome);
      };
    runInSlices(job, services.tripHost.nextTurn, signal).then(
      finishing((result) => {
        onDone(result as T);
        catchUpWithFeed();
      }),
      finishing((error) => {
        onFailed?.();
        listeners.onError(error);
      })
    );
  }

  function requestFrom(origin = carOrigin()): RouteRequest | undefined {
    const { destination } = journey();
    if (!origin || !destination) return undefined;
    const { from, headingDeg, onRoad } = origin;
    const { lat, lon, roadName: toRoadName, id: destPlaceRef } = destination;
    const when = { atMs: services.clock.now(), language: appLanguage() };
    return { from, headingDeg, onRoad, to: { lat, lon }, toRoadName, destPlaceRef, ...when };
  }

  function carOrigin(): Origin | undefined {
    const car = selectCar(store.getState());
    return (
      car && {
        from: { lat: car.lat, lon: car.lon },
        headingDeg: car.headingDeg,
        onRoad: car.onRoad,
      }
    );
  }

  function plan(): void {
    const request = requestFrom();
    if (!request) return;
    plannedFrom = request;
    run(
      router.options(request),
      (routes) => {
        shown = placed;
        store.dispatch(
          'error' in routes ? planFailed(routes) : planMade({ routes, live: placed.length > 0 })
        );
      },
      () => store.dispatch(planFailed({ error: 'engine-failed' }))
    );
  }

  function review(): void {
    shown = placed;
    const request = requestFrom();
    const { route, view } = journey();
    if (!request || !route || !view.progress || view.state === 'rerouting') return;
    run(router.review(route, view.progress.travelledM, request, abandoned), (reviewed) => {
      if (reviewed.route.id !== route.id) {
        abandoned.push(route);
        listeners.onFasterRoute(reviewed.savedS);
      }
      store.dispatch(routeChanged(reviewed.route));
    });
  }

  /** Routes never wait for the feed: it is put to use only once nothing else is being worked out. */
  function catchUpWithFeed(): void {
    const { records } = selectLiveFeed(store.getState());
    const redo = { preview: plan, guidance: review, idle: undefined, arrival: undefined }[stage()];
    if (running || !redo || shown === records) return;
    if (placed === records) return redo();
    run(router.setTraffic(records), () => (placed = records));
  }

  watch(store, selectAtlas, (atlas) => {
    cancel();
    router = services.routerFor(atlas);
    placed = shown = NO_RECORDS;
    if (stage() === 'preview') plan();
  });

  watch(store, selectStage, (now) => {
    cancel();
    plannedFrom = undefined;
    abandoned = [];
    if (now === 'preview') plan();
    else catchUpWithFeed();
  });

  watch(store, selectCar, (car) => {
    if (!car || stage() !== 'preview') return;
    if (!plannedFrom || (!running && distanceM(car, plannedFrom.from) > PREVIEW_DRIFT_M)) plan();
  });

  watch(store, (state) => selectLiveFeed(state).records, catchUpWithFeed);

  return {
    reroute(origin: Origin): void {
      const request = requestFrom(origin);
      if (!request) return;
      run(
        router.route(request, journey().kind),
        (route) =>
          'error' in route ? listeners.onRerouteFailed() : store.dispatch(routeChanged(route)),
        listeners.onRerouteFailed
      );
    },
  };
}
