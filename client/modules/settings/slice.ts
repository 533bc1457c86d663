import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from '@/providers/persisted';

export const TOLERANCE_KMH = { min: 0, max: 10, step: 1 };
export const STORAGE_CAP_MB = { min: 500, max: 8000, step: 500 };
export const LOOP_MINUTES = [1, 3, 5] as const;
export const DAY_NIGHT_MODES = ['auto', 'day', 'night'] as const;
export const MAP_VIEWS = ['2d', '3d', 'split'] as const;

const settingsSchema = z.object({
  voiceOn: z.boolean().default(true),
  volume: z.number().min(0).max(1).default(1),
  cameraAlertOn: z.boolean().default(true),
  overLimitToleranceKmh: z.int().min(TOLERANCE_KMH.min).max(TOLERANCE_KMH.max).default(0),
  dayNight: z.enum(DAY_NIGHT_MODES).default('auto'),
  backgroundNav: z.boolean().default(false),
  loopMinutes: z.literal(LOOP_MINUTES).default(3),
  storageCapMB: z.int().min(STORAGE_CAP_MB.min).max(STORAGE_CAP_MB.max).default(4000),
  mapView: z.enum(MAP_VIEWS).default('2d'),
  firstRunDone: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

const slice = createSlice({
  name: 'settings',
  initialState: settingsSchema.parse({}),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = slice.actions;
export const settingsReducer = persisted('settings', settingsSchema, slice.reducer);
