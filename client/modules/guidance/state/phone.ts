import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Hardware, LocationAccess } from '@/services/driving/types';

interface PhoneState {
  foreground: boolean;
  /** The system started the app by itself, for the task of a trip that a kill had cut off. */
  unopened?: boolean;
  /** Unknown until the system has answered. */
  access?: LocationAccess;
  missingHardware?: Hardware;
  voiceMissing?: boolean;
  /** The system has taken on the task that brings fixes with the app out of sight. */
  backgroundRunning?: boolean;
}

const slice = createSlice({
  name: 'phone',
  initialState: { foreground: true } as PhoneState,
  reducers: {
    phoneChanged(state, { payload }: PayloadAction<Partial<PhoneState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { phoneChanged } = slice.actions;
export const phoneReducer = slice.reducer;

export function isGranted(access?: LocationAccess): access is 'whileInUse' | 'always' {
  return access === 'whileInUse' || access === 'always';
}
