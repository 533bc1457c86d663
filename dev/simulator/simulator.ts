import { mapAt, type RegionMap } from '@shunlu/engine/format/regionMap';
import { movedBy } from '@shunlu/engine/geo/point';
import type { DriveView, Fix } from '@shunlu/engine/guidance/types';
import { selectRoute, selectView } from '@/modules/guidance/slice';
import { selectAtlas } from '@/modules/packages/atlas';
import type { AppStore } from '@/providers/store';
import { DEMO_LABEL, DEMO_START } from '../demo/start';
import { createCar, type Pose } from './car';
import { createChannel, createWorld, type Controls } from './world';

/** On 忠孝西路 before the station's south doors. */
const TAIPEI_MAIN_STATION: Pose = { lat: 25.04635, lon: 121.5168, headingDeg: 100 };

const SECOND_MS = 1000;
const ACCURACY_M = 5;
/** The engine takes a jump in place or time for a wild fix, until this many in a row agree. */
const FIXES_TO_BELIEVE = 3;

export interface Setup extends Partial<Controls> {
  position?: Pose;
  /** Epoch milliseconds, or an ISO time. */
  clock?: number | string;
}

/** A car, a clock and a sky, which move on together a whole second at a time. */
export function createSimulator(
  storeOf: () => AppStore,
  { position, clock, ...initial }: Setup = {}
) {
  const world = createWorld(initial);
  const fixes = createChannel<Fix>();
  const ticks = createChannel();
  /** What the app is working on, which `run` lets finish before the next second. */
  const work = new Set<Promise<unknown>>();

  let time = new Date(clock ?? Date.now()).getTime();
  /** Simulated time that has come due since the last whole second. */
  let dueMs = 0;
  let running = false;
  let placed = position !== undefined;
  let car = createCar(position ?? TAIPEI_MAIN_STATION);
  let map: RegionMap | undefined;

  const atlas = () => selectAtlas(storeOf().getState());
  const view = () => selectView(storeOf().getState());
  const start = (): Pose =>
    atlas().some(({ header }) => header.label === DEMO_LABEL) ? DEMO_START : TAIPEI_MAIN_STATION;

  function moveCar(): Fix | undefined {
    // Where the car starts depends on the map, so there is no signal until one is installed.
    if (!placed && atlas().length === 0) return undefined;
    if (!placed) car = createCar(start());
    placed = true;

    const found = mapAt(atlas(), car.state());
    const under = typeof found === 'string' ? undefined : found;
    // The car's road is a number that only its own map knows.
    if (map && under !== map) car = createCar(car.state());
    map = under;

    const { driving, speedKmh, signal, sideOffsetM } = world.controls();
    const route = selectRoute(storeOf().getState());
    const moving = driving === 'roam' || (driving === 'route' && route);
    if (map) car.drive({ map, route, speedKmh: moving ? speedKmh : 0 });
    if (signal === 'off' || (signal === 'auto' && map && car.isUnderground(map))) return undefined;

    const state = car.state();
    const point = movedBy(state, (state.headingDeg ?? 0) + 90, sideOffsetM);
    return { ...state, ...point, t: time, accuracyM: ACCURACY_M };
  }

  function step(): void {
    time += SECOND_MS;
    const fix = moveCar();
    if (fix) fixes.send(fix);
    ticks.send();
  }

  function convince(): void {
    for (let i = 0; i < FIXES_TO_BELIEVE; i++) step();
  }

  async function runUntil(reached: (now: DriveView) => unknown, maxSeconds = 4 * 3600) {
    running = true;
    try {
      for (let seconds = 0; seconds < maxSeconds && !reached(view()); seconds++) {
        step();
        do await Promise.allSettled([...work, breathe()]);
        while (work.size > 0);
      }
      return view();
    } finally {
      running = false;
    }
  }

  return {
    ...world,
    fixes,
    ticks,
    view,
    atlas,
    start,
    car: () => car.state(),
    now: () => time + Math.min(Math.floor(dueMs), SECOND_MS - 1),
    /** Whether sounds can be heard out at their own pace. */
    isRealTime: () => !running && world.controls().timeScale === 1,

    setPosition(pose: Pose): void {
      car = createCar(pose, selectRoute(storeOf().getState()));
      placed = true;
      map = undefined;
      convince();
    },

    setClock(to: number | string): void {
      time = new Date(to).getTime() - FIXES_TO_BELIEVE * SECOND_MS;
      convince();
    },

    leaveRoute: () => car.stray(),

    /** Lets real time pass, at the controls' time scale. */
    elapse(realMs: number): void {
      if (running) return;
      for (dueMs += realMs * world.controls().timeScale; dueMs >= SECOND_MS;) {
        const stillDueMs = dueMs - SECOND_MS;
        dueMs = 0;
        step();
        dueMs = stillDueMs;
      }
    },

    /** As fast as the app can take it: every second goes through it. Gives the view at the end. */
    run: (seconds: number) => runUntil(() => false, seconds),
    runUntil,

    waitFor<T>(task: Promise<T>): Promise<T> {
      // A task's follow-up is only started once it has settled, so it is held a little longer.
      const held = task.then(breathe, breathe).finally(() => work.delete(held));
      work.add(held);
      return task;
    },
  };
}

/** Long enough for a chain of settled promises to run out, as when the sound queue empties. */
async function breathe(): Promise<void> {
  for (let i = 0; i < 50; i++) await undefined;
}

export type Simulator = ReturnType<typeof createSimulator>;
