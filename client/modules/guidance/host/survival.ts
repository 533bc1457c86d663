import { i18n } from '@/locales';
import type { AppStore, RootState } from '@/providers/store';
import { watch } from '@/providers/watch';
import type { Services } from '@/services';
import { startTrip } from '../actions';
import {
  selectChosenRoute,
  selectGuiding,
  selectJourney,
  selectPhone,
  selectRemembered,
} from '../slice';
import { remembered } from '../state/remembered';
import { selectPaused } from './positioning';
import { whileTrue } from './whileTrue';

/** Longer than any drive in Taiwan. A trip older than this was given up, not cut off. */
const RESUME_WITHIN_MS = 12 * 3_600_000;

/** A driver whose app was killed in a pocket must be told too, or would wait for the next prompt. */
const selectUnguided = (state: RootState) =>
  selectPaused(state) || !!(selectPhone(state).unopened && selectRemembered(state).unfinished);

/** Keeps the screen on, says when guidance pauses, and notes the trip in case the app is killed. */
export function keepTripAlive(store: AppStore, { clock, tripHost }: Services): void {
  const cutOff = selectRemembered(store.getState()).unfinished;
  if (cutOff && clock.now() - cutOff.startedAt > RESUME_WITHIN_MS) {
    store.dispatch(remembered({ unfinished: null }));
  }

  watch(store, selectGuiding, (guiding) => {
    const { destination, kind } = selectJourney(store.getState());
    const unfinished =
      guiding && destination ? { destination, kind, startedAt: clock.now() } : null;
    store.dispatch(remembered({ unfinished }));
  });

  watch(store, selectChosenRoute, (route) => {
    if (route && selectJourney(store.getState()).resuming) store.dispatch(startTrip());
  });

  whileTrue(store, selectGuiding, async () => {
    await tripHost.keepAwake(true);
    return () => tripHost.keepAwake(false);
  });

  // A notification outlives the app that showed it.
  void tripHost.clearNotice();
  whileTrue(store, selectUnguided, async () => {
    await tripHost.showNotice({
      title: i18n.t('guidance.background.pausedTitle'),
      body: i18n.t('guidance.background.pausedBody'),
    });
    return tripHost.clearNotice;
  });
}
