import { startRecording } from '@/modules/dashcam/actions';
import { statusChanged } from '@/modules/dashcam/slice';
import { startDashcam } from '@/modules/dashcam/start';
import { settingsChanged } from '@/modules/settings/slice';
import { memoryDashcam } from '../../../dev/standIns/memoryDashcam';
import { NOON, openStore } from '../support/harness';

export const fakeTime = () =>
  jest.useFakeTimers({ now: NOON, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const settle = () => new Promise((settled) => setImmediate(settled));

/** Time passes in strides short enough that the camera is seen to write. */
export async function pass(seconds, stride = 1) {
  await settle();
  for (let left = seconds; left > 0; left -= stride) {
    jest.advanceTimersByTime(Math.min(left, stride) * 1000);
    await settle();
  }
}

/** The dashcam's real logic and store, over a camera and folders in memory. */
export async function openRig(settings = {}) {
  const rig = {
    ...memoryDashcam(),
    /** The app is killed as it makes this many more changes to its folders. */
    changesLeft: Infinity,
    dashcam: () => rig.store.getState().dashcam,
    toast: () => rig.store.getState().toast.text,
    dispatch: (action) => rig.store.dispatch(action),
    start: () => rig.dispatch(startRecording()),

    async restart() {
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      rig.kill();
      rig.changesLeft = Infinity;
      const mortal =
        (change) =>
        async (...names) => {
          const result = rig.changesLeft-- > 0 && (await change(...names));
          return rig.changesLeft-- > 0 ? result : new Promise(() => {});
        };
      const { store, services } = await openStore({
        clock: { now: () => Date.now() },
        recorder: rig.recorder,
        clipFiles: {
          ...rig.clipFiles,
          keep: mortal(rig.clipFiles.keep),
          remove: mortal(rig.clipFiles.remove),
        },
        deviceHealth: {
          canRecord: async () => true,
          watchHeat: (set) => (rig.setHot = set),
          watchLowPower() {},
        },
        tripHost: { nextTurn: async () => {}, watchForeground: (set) => (rig.setForeground = set) },
      });
      rig.store = store;
      await startDashcam(store, services);
      store.dispatch(statusChanged({ heatAccepted: true }));
      await pass(0);
    },
  };
  await rig.restart();
  rig.dispatch(settingsChanged({ storageCapMB: 500, ...settings }));
  await pass(1);
  return rig;
}
