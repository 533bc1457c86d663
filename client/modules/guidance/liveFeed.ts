import {
  MAX_STATUS_RECORDS,
  isFresh,
  statusFeedSchema,
  type CameraStatus,
} from '@shunlu/engine/traffic/cameraStatus';
import type { Job } from '@shunlu/engine/work/job';
import type { AppThunk, RootState } from '@/providers/store';
import { runInSlices } from './host/runInSlices';
import { NO_RECORDS, feedAnswered, feedRequested } from './state/feed';

const RECORDS_PER_PAUSE = 100;

function* freshRecords(answer: unknown, nowMs: number): Job<CameraStatus[]> {
  if (!Array.isArray(answer) || answer.length > MAX_STATUS_RECORDS) return [];
  const fresh: CameraStatus[] = [];
  for (let i = 0; i < answer.length; i += RECORDS_PER_PAUSE) {
    const records = statusFeedSchema.parse(answer.slice(i, i + RECORDS_PER_PAUSE));
    fresh.push(...records.filter((record) => isFresh(record, nowMs)));
    yield;
  }
  return fresh;
}

export const selectLiveFeed = (state: RootState) => state.trip.feed;

/** Never rejects: a feed that is slow, down, stale or malformed is `unavailable`. */
export const refreshLiveFeed =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, traffic, tripHost }) => {
    if (selectLiveFeed(getState()).loading) return;
    dispatch(feedRequested(clock.now()));
    const records = await traffic
      .cameraStatus()
      .then((answer) => runInSlices(freshRecords(answer, clock.now()), tripHost.nextTurn))
      .catch(() => undefined);
    dispatch(feedAnswered(records ?? NO_RECORDS));
  };
