import { PackageError } from '@shunlu/engine/format/bytes';
import { REGIONS, type Region } from '@shunlu/engine/geo/coverage';
import { missingChunks } from '@shunlu/engine/updates/chunks';
import { failureOf, isPassing } from '@shunlu/engine/updates/failure';
import type { InstalledMap } from '@shunlu/engine/updates/installed';
import type { AppThunk } from '@/providers/store';
import { fetchOffers } from './offers';
import { packagesActions } from './slice';

const { checkStarted, checkAnswered, checkFailed, damageFound, downloadWanted } = packagesActions;

const WEEK_MS = 7 * 24 * 3_600_000;

/** An error that comes with every fix must not have a sound map read through again and again. */
const INSPECTION_GAP_MS = 10 * 60_000;

/** Downloads, resumes, updates or repairs each of these regions. */
export const installMaps =
  (...regions: Region[]): AppThunk =>
  (dispatch) => {
    for (const region of regions) dispatch(downloadWanted({ region }));
  };

/** Asks the server what it has, and starts to update each installed region that differs. */
export const checkForUpdate =
  (automatic = false): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, mapServer, mapStorage }) => {
    if (getState().packages.checking) return;
    dispatch(checkStarted());
    try {
      const offers = await fetchOffers(mapServer(), mapStorage, getState().packages.installed);
      dispatch(checkAnswered({ offers, at: clock.now() }));
    } catch (error) {
      dispatch(checkFailed({ failure: failureOf(error), automatic, at: clock.now() }));
      return;
    }
    const { installed, offers, tasks } = getState().packages;
    for (const region of REGIONS) {
      const [map, offer, task] = [installed[region], offers[region], tasks[region]];
      const outdated = map && offer && offer.editionId !== map.editionId;
      if (outdated && (!task || task.state === 'failed')) {
        dispatch(downloadWanted({ region, automatic }));
      }
    }
  };

/** Checks once a week, and again after a check that the network spoiled. */
export const checkIfDue =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { checkedAt = 0, checkFailure, installed } = getState().packages;
    // A clock that was wrong at the last check must not put the next one off for years.
    const weekOld = Math.abs(clock.now() - checkedAt) >= WEEK_MS;
    const due = weekOld && REGIONS.some((region) => installed[region]);
    if (due || (checkFailure && isPassing(checkFailure))) void dispatch(checkForUpdate(true));
  };

const inspectedAt = new WeakMap<InstalledMap, number>();

/**
 * For any error that the engine threw. If it is about map data, the installed maps are read against
 * their checksums, and the driver is offered a new download of any that is damaged. Says if it was.
 */
export const reportMapError =
  (error: unknown): AppThunk<boolean> =>
  (dispatch, getState, { clock, mapStorage }) => {
    if (!(error instanceof PackageError)) return false;
    for (const region of REGIONS) {
      const installed = getState().packages.installed[region];
      if (!installed) continue;
      if (Math.abs(clock.now() - (inspectedAt.get(installed) ?? 0)) < INSPECTION_GAP_MS) continue;
      inspectedAt.set(installed, clock.now());
      void missingChunks(mapStorage, installed.map.header)
        .then(
          (missing) => missing.length > 0,
          () => true
        )
        .then((damaged) => {
          const stillInUse = getState().packages.installed[region] === installed;
          if (damaged && stillInUse) dispatch(damageFound(region));
        });
    }
    return true;
  };
