import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { CameraStatus } from '@shunlu/engine/traffic/cameraStatus';

export interface LiveFeed {
  /** The outcome of the last request. It is `unknown` before the first answer. */
  status: 'unknown' | 'live' | 'unavailable';
  loading: boolean;
  /** Those that were under 10 minutes old when they came. */
  records: readonly CameraStatus[];
  requestedAt?: number;
}

export const NO_RECORDS: readonly CameraStatus[] = [];

const slice = createSlice({
  name: 'feed',
  initialState: { status: 'unknown', loading: false, records: NO_RECORDS } as LiveFeed,
  reducers: {
    feedRequested(state, { payload }: PayloadAction<number>) {
      state.loading = true;
      state.requestedAt = payload;
    },
    feedAnswered({ requestedAt }, { payload }: PayloadAction<readonly CameraStatus[]>): LiveFeed {
      // Frozen here at the top alone, or Immer would walk thousands of records to do it.
      return payload.length > 0
        ? { status: 'live', loading: false, records: freeze(payload), requestedAt }
        : { status: 'unavailable', loading: false, records: NO_RECORDS, requestedAt };
    },
  },
});

export const { feedRequested, feedAnswered } = slice.actions;
export const feedReducer = slice.reducer;
