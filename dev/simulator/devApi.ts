import { previewRoute } from '@/modules/guidance/actions';
import type { AppStore } from '@/providers/store';
import type { Setup, Simulator } from './simulator';
import type { LogEntry } from './world';

/** The panel's controls, for tests and the browser's console. */
export function devApi(simulator: Simulator, store: AppStore) {
  const { controls, set, setPosition, setClock, leaveRoute, run, runUntil, now, car, view, log } =
    simulator;
  const logged = (wanted: LogEntry['kind']) => () =>
    log().flatMap(({ kind, text }) => (kind === wanted ? text : []));
  return {
    ...{ controls, set, setPosition, setClock, leaveRoute, run, runUntil, now, car, view, log },
    spoken: logged('voice'),
    tones: logged('tone'),
    notices: logged('notice'),
    previewRoute: (...to: Parameters<typeof previewRoute>) => store.dispatch(previewRoute(...to)),
    store,
  };
}

declare global {
  interface Window {
    /** Set by the host that serves the page. */
    shunluServerUrl: string;
    /** Set before the page loads, to start the simulator otherwise than by default. */
    shunluDevSetup?: Setup;
    shunluDev: ReturnType<typeof devApi>;
  }
}
