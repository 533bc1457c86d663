import type { Route, RouteFailure, Router } from '@shunlu/engine/routing/types';
import type { Job } from '@shunlu/engine/work/job';

function* afterAPause<T>(result: T): Job<T> {
  yield;
  return result;
}

/** A router that gives the same routes, or the same failure, wherever it is asked to go. */
export function fixedRouter(answer: Route[] | RouteFailure): Router {
  return {
    setTraffic: () => afterAPause(undefined),
    options: () => afterAPause(answer),
    route: (_request, kind) =>
      afterAPause(
        'error' in answer ? answer : (answer.find((route) => route.kind === kind) ?? answer[0])
      ),
    review: (route) => afterAPause({ route, savedS: 0 }),
  };
}
