import { distanceM } from '@shunlu/engine/geo/point';
import type { GuidanceEvent } from '@shunlu/engine/guidance/types';
import { spokenNotice, type Notice } from '@shunlu/engine/text/spoken';
import { appLanguage, i18n } from '@/locales';
import { selectAudioUser } from '@/modules/dashcam/slice';
import { reportMapError } from '@/modules/packages/actions';
import { showToast } from '@/modules/toasts/slice';
import type { AppStore } from '@/providers/store';
import { watch } from '@/providers/watch';
import type { Services } from '@/services';
import { createEngineLoop } from './host/engineLoop';
import { startPlanner } from './host/planner';
import { selectPaused, startPositioning } from './host/positioning';
import { createSoundQueue } from './host/soundQueue';
import { keepTripAlive } from './host/survival';
import { refreshLiveFeed, selectLiveFeed } from './liveFeed';
import { selectCar, selectGuiding, selectRoute, selectStage } from './slice';
import { tripArrived, tripEnded } from './state/journey';
import { phoneChanged } from './state/phone';

const FEED_PERIOD_MS = 2 * 60_000;
const NOTICE_LIFE_MS = 20_000;
/** A driver this far past the destination needs the Map's gauges back, not the arrival's summary. */
const DRIVEN_ON_M = 300;

/** Runs the drive, with or without a screen: fixes go into the engine, state and sound come out. */
export async function startGuidance(store: AppStore, services: Services): Promise<void> {
  const { dispatch, getState } = store;
  const { clock, sound, tripHost } = services;

  const queue = createSoundQueue(sound, clock, () => ({
    language: appLanguage(),
    volume: getState().settings.volume,
    sharedWith: selectAudioUser(getState()),
  }));

  const feed = createEngineLoop(store, {
    onEvent,
    onBreakdown(error) {
      if (selectGuiding(getState())) {
        dispatch(tripEnded());
        dispatch(showToast(i18n.t('guidance.stopped')));
      }
      report(error);
    },
  });

  const planner = startPlanner(store, services, {
    onRerouteFailed: () => feed({ type: 'rerouteFailed', t: clock.now() }),
    onFasterRoute(savedS) {
      queue.hush();
      announce({ type: 'fasterRoute', savedS });
      dispatch(showToast(i18n.t('guidance.fasterRoute', { minutes: Math.round(savedS / 60) })));
    },
    onError: report,
  });

  function report(error: unknown): void {
    if (!dispatch(reportMapError(error))) console.warn(error);
  }

  function announce(notice: Notice): void {
    if (!getState().settings.voiceOn) return;
    const text = spokenNotice(notice, appLanguage());
    queue.say({ text, priority: 'notice', expiresAt: clock.now() + NOTICE_LIFE_MS });
  }

  function onEvent(event: GuidanceEvent): void {
    if (event.type === 'voice') queue.say(event);
    else if (event.type === 'camera') queue.alert('camera');
    else if (event.type === 'cameraOverLimit') queue.alert('overLimit');
    else if (event.type === 'arrived') dispatch(tripArrived(clock.now()));
    else if (event.type === 'reroute') {
      queue.hush();
      dispatch(showToast(i18n.t('guidance.rerouting')));
      planner.reroute(event);
    }
  }

  function onTick(): void {
    queue.tick();
    const stage = selectStage(getState());
    const sinceMs = Math.abs(clock.now() - (selectLiveFeed(getState()).requestedAt ?? 0));
    if ((stage === 'preview' || stage === 'guidance') && sinceMs >= FEED_PERIOD_MS) {
      void dispatch(refreshLiveFeed());
    }
    const [car, end] = [selectCar(getState()), selectRoute(getState())?.steps.at(-1)];
    if (stage === 'arrival' && car && end && distanceM(car, end) > DRIVEN_ON_M)
      dispatch(tripEnded());
  }

  watch(store, selectStage, (stage, before) => {
    if (stage === 'idle') {
      if (before === 'guidance') queue.hush();
      feed({ type: 'end', t: clock.now() });
    } else if (stage === 'preview') {
      feed({ type: 'preview', t: clock.now() });
      void dispatch(refreshLiveFeed());
      // A speech engine that cannot list its voices is as good as one that has none.
      const found = sound.hasVoice(appLanguage()).catch(() => false);
      void found.then((hasVoice) => dispatch(phoneChanged({ voiceMissing: !hasVoice })));
    }
  });
  watch(store, selectRoute, (route) => route && feed({ type: 'route', t: clock.now(), route }));
  watch(store, (state) => state.settings.voiceOn, queue.hush);

  keepTripAlive(store, services);
  watch(store, selectPaused, (paused) => {
    queue.hush();
    if (paused) announce({ type: 'paused' });
  });

  dispatch(phoneChanged({ missingHardware: await tripHost.missingHardware() }));
  await startPositioning(store, services, feed, onTick);
}
