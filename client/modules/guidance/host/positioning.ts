import { i18n } from '@/locales';
import type { AppStore, RootState } from '@/providers/store';
import type { Services } from '@/services';
import {
  selectBackgroundAllowed,
  selectGuiding,
  selectLocationGranted,
  selectPhone,
} from '../slice';
import { phoneChanged } from '../state/phone';
import type { FeedEngine } from './engineLoop';
import { whileTrue } from './whileTrue';

/** How long the satellites get to answer, before silence counts as a lost signal or permission. */
const PATIENCE_TICKS = 5;

function selectRunning(state: RootState): boolean {
  const { foreground, backgroundRunning = false } = selectPhone(state);
  return foreground || backgroundRunning;
}

export const selectPaused = (state: RootState) => selectGuiding(state) && !selectRunning(state);

/** Brings fixes and ticks to the engine while the app is on screen, or may guide from behind. */
export async function startPositioning(
  store: AppStore,
  { clock, location, tripHost }: Services,
  feed: FeedEngine,
  onTick: () => void
): Promise<void> {
  const checkAccess = async () => store.dispatch(phoneChanged({ access: await location.access() }));
  let ticksSinceFix = 0;
  let justWoken = true;
  let unopened = true;

  tripHost.watchForeground((foreground) => {
    unopened &&= !foreground;
    store.dispatch(phoneChanged({ foreground, unopened }));
    if (foreground) void checkAccess();
  });

  whileTrue(store, selectRunning, () => {
    ticksSinceFix = 0;
    justWoken = true;
    return tripHost.onTick(() => {
      // Location can be switched off from the notification shade, with no word to the app.
      if (++ticksSinceFix % PATIENCE_TICKS === 0) {
        justWoken = false;
        void checkAccess();
      }
      if (!justWoken) feed({ type: 'tick', t: clock.now() });
      onTick();
    });
  });

  whileTrue(
    store,
    (state) => selectRunning(state) && selectLocationGranted(state),
    () =>
      location.watch((fix) => {
        ticksSinceFix = 0;
        justWoken = false;
        feed({ type: 'fix', fix });
      })
  );

  // The task outlives an app that was killed on the road.
  await location.stopBackground();
  whileTrue(
    store,
    (state) => selectGuiding(state) && selectBackgroundAllowed(state) && selectRunning(state),
    async () => {
      await location.startBackground({
        title: i18n.t('guidance.background.runningTitle'),
        body: i18n.t('guidance.background.battery'),
      });
      store.dispatch(phoneChanged({ backgroundRunning: true }));
      return () => {
        store.dispatch(phoneChanged({ backgroundRunning: false }));
        return location.stopBackground();
      };
    }
  );
}
