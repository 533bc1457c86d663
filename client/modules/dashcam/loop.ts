import uuid from 'react-native-uuid';
import { i18n } from '@/locales';
import { selectSessionId } from '@/modules/guidance/slice';
import { showToast } from '@/modules/toasts/slice';
import type { AppStore, RootState } from '@/providers/store';
import { watch } from '@/providers/watch';
import type { Services } from '@/services';
import { stopRecording } from './actions';
import { fileTake, reconcile, trimToCap } from './filing';
import { clipStarted, statusChanged } from './slice';
import { MAX_BYTES_PER_MINUTE, hasRoom } from './storage';
import { watchTake } from './watchTake';

/** A take that ends by itself sooner than this was cut by a call or another app. */
const LEAST_TAKE_S = 3;
/** How long a camera gets to close its file, and to rest before the next try. */
const GRACE_MS = 4000;

const pause = (ms: number) => new Promise<undefined>((over) => setTimeout(over, ms));

const shouldRecord = ({ dashcam }: RootState) =>
  dashcam.wanted && dashcam.foreground && !dashcam.playerHasAudio;

/** Records clip after clip while the driver wants it and the app is in view. */
export class RecordingLoop {
  private running = false;
  /** The size of the latest take, as last seen. */
  private takeBytes = 0;
  /** Filing and deleting, one after another, and never in the way of the next clip. */
  private chores = Promise.resolve();

  constructor(
    private readonly store: AppStore,
    private readonly services: Services
  ) {}

  follow(): void {
    this.later(reconcile());
    watch(this.store, shouldRecord, () => void this.run());
  }

  private later(chore: ReturnType<typeof reconcile>): void {
    this.chores = this.chores
      .then(this.services.tripHost.nextTurn)
      .then(() => this.store.dispatch(chore))
      .catch(() => void this.store.dispatch(showToast(i18n.t('dashcam.filingFailed'))));
  }

  private async run(): Promise<void> {
    if (this.running) return;
    this.running = true;
    const { dispatch, getState } = this.store;
    while (shouldRecord(getState())) {
      await this.chores;
      dispatch(statusChanged({ camera: 'starting' }));
      while (shouldRecord(getState()) && (await this.recordClip()));
      dispatch(statusChanged({ camera: 'off', interrupted: getState().dashcam.wanted }));

      // Switching the camera off closes a take that it never handed over.
      if (shouldRecord(getState())) await pause(GRACE_MS);
      this.later(reconcile());
      this.later(trimToCap());
      await this.chores;
    }
    this.running = false;
  }

  /** Gives whether the next clip can follow at once. */
  private async recordClip(): Promise<boolean> {
    const { dispatch, getState } = this.store;
    const { dashcam, settings } = getState();
    const bytes = settings.loopMinutes * MAX_BYTES_PER_MINUTE;
    const unfiled = dashcam.unfiled.map(({ locked }) => ({ locked, sizeBytes: this.takeBytes }));
    if (!hasRoom([...dashcam.clips, ...unfiled], bytes, settings.storageCapMB)) {
      dispatch(stopRecording('allLocked'));
      return false;
    }

    const limits = { seconds: settings.loopMinutes * 60, bytes };
    const recording = this.services.recorder.record(limits);
    const began = performance.now();
    const id = uuid.v4();
    const startedAt = new Date(this.services.clock.now()).toISOString();
    dispatch(clipStarted({ id, startedAt, locked: false, sessionId: selectSessionId(getState()) }));
    this.later(trimToCap());

    const take = await this.supervise(recording);
    const seconds = Math.min(limits.seconds, (performance.now() - began) / 1000);
    if (take) this.later(fileTake(take, id, seconds));
    return !!take && seconds >= LEAST_TAKE_S && getState().dashcam.camera === 'recording';
  }

  /** Gives the take, or nothing if the camera fails or will not let go of it. */
  private async supervise(recording: Promise<string>): Promise<string | undefined> {
    const { store, services } = this;
    const stops: (() => void)[] = [];
    const abandoned = new Promise<undefined>((abandon) => {
      function end() {
        services.recorder.stop();
        abandon(pause(GRACE_MS));
      }
      stops.push(
        watch(store, shouldRecord, end),
        watchTake(services.clipFiles, {
          onGrowth: (bytes) => {
            this.takeBytes = bytes;
            // A camera that was still opening its file has missed the stop.
            if (!shouldRecord(store.getState())) return services.recorder.stop();
            if (store.getState().dashcam.camera !== 'recording')
              store.dispatch(statusChanged({ camera: 'recording', interrupted: false }));
          },
          onStall() {
            store.dispatch(statusChanged({ camera: 'starting' }));
            end();
          },
          onDiskFull: () => store.dispatch(stopRecording('diskFull')),
        })
      );
    });
    const take = await Promise.race([recording.catch(() => undefined), abandoned]);
    for (const stop of stops) stop();
    return take;
  }
}
