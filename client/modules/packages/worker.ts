import type { Region } from '@shunlu/engine/geo/coverage';
import { downloadRegion } from '@shunlu/engine/updates/download';
import { failureOf } from '@shunlu/engine/updates/failure';
import { removeRegion, switchTo, tidyRegion } from '@shunlu/engine/updates/installed';
import { i18n } from '@/locales';
import { selectSessionId, selectTripUnderWay } from '@/modules/guidance/slice';
import { showToast } from '@/modules/toasts/slice';
import type { AppStore, RootState } from '@/providers/store';
import { watch } from '@/providers/watch';
import type { Services } from '@/services';
import { roadsOpenedSince } from './newRoads';
import { offerOf } from './offers';
import { packagesActions as actions } from './slice';

/** More than this is worth a question on mobile data. New speed cameras or an island are less. */
const LARGE_DOWNLOAD_BYTES = 10_000_000;

/**
 * Carries out a region's task, and starts afresh each time that the task's state changes. One job
 * ends before the next begins, so only one ever touches the region's files.
 */
export function startRegionWorker(store: AppStore, services: Services, region: Region): void {
  const { dispatch, getState } = store;
  const { clock, network, mapServer, mapStorage: storage } = services;
  const task = () => getState().packages.tasks[region];

  /** A route preview may be waiting for a region that it lacks, so only a drive holds that back. */
  const inUse = (state: RootState) =>
    state.packages.installed[region] ? selectTripUnderWay(state) : !!selectSessionId(state);

  /** Runs `change` at a moment with no trip under way, unless the job is stopped first. */
  function betweenTrips<T>(stop: AbortSignal, change: () => T | Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const attempt = () => {
        if (!stop.aborted && inUse(getState())) return;
        unwatch();
        stop.removeEventListener('abort', attempt);
        if (stop.aborted) reject(new Error('stopped'));
        else resolve((async () => change())());
      };
      const unwatch = watch(store, inUse, attempt);
      stop.addEventListener('abort', attempt);
      attempt();
    });
  }

  /** Asking changes the task's state, which stops the download. */
  function askIfCostly(metered: boolean): void {
    const { state, progress, mobileDataAllowed } = task() ?? {};
    if (!metered || mobileDataAllowed || state !== 'downloading' || !progress) return;
    if (progress.totalBytes - progress.doneBytes > LARGE_DOWNLOAD_BYTES) {
      dispatch(actions.downloadHeld({ region, state: 'asking' }));
    }
  }

  async function install(stop: AbortSignal): Promise<void> {
    const edition = await downloadRegion({
      region,
      storage,
      server: mapServer(stop),
      beforeFetch: async () => askIfCostly((await network.current()).metered),
      onProgress: (progress) => dispatch(actions.downloadAdvanced({ region, progress })),
      wait: (ms) =>
        new Promise((resume) => {
          setTimeout(resume, ms);
          stop.addEventListener('abort', () => resume());
        }),
    });
    const before = getState().packages.installed[region];
    dispatch(actions.downloadFinished({ region, offer: offerOf(edition, before) }));

    const to = await betweenTrips(stop, () => switchTo(storage, edition, clock.now()));
    // The files have switched, so the app must follow even if the task is cancelled now. A trip
    // that began in this instant still ends on the map that it began on.
    await betweenTrips(new AbortController().signal, () => {
      const updated = before && before.editionId !== to.editionId;
      const openedRoads = updated ? roadsOpenedSince(before.map, to.map) : [];
      dispatch(actions.mapSwitched({ region, to, openedRoads }));
      if (updated && openedRoads.length === 0) {
        dispatch(showToast(i18n.t('packages.updatedTo', { version: edition.header.mapVersion })));
      }
    });
  }

  async function remove(stop: AbortSignal): Promise<void> {
    await betweenTrips(stop, () => dispatch(actions.mapSwitched({ region })));
    await removeRegion(storage, region);
    if (!stop.aborted) dispatch(actions.taskCancelled(region));
  }

  async function run(stop: AbortSignal): Promise<void> {
    if (stop.aborted) return;
    const state = task()?.state;
    try {
      if (state === 'downloading') await install(stop);
      else if (state === 'removing') await remove(stop);
      // What is left of a damaged map is kept, since its repair then fetches only the rest.
      else if (!state && !getState().packages.damaged[region]) await tidyRegion(storage, region);
    } catch (error) {
      if (state && !stop.aborted) {
        dispatch(actions.downloadFailed({ region, failure: failureOf(error) }));
      }
    }
  }

  // A download that began on Wi-Fi asks when the car drives out of its reach.
  network.watch(({ metered }) => askIfCostly(metered));

  let job = new AbortController();
  let jobs = run(job.signal);
  watch(
    store,
    () => task()?.state,
    () => {
      job.abort();
      const { signal } = (job = new AbortController());
      jobs = jobs.then(() => run(signal));
    }
  );
}
