import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LayoutRectangle } from 'react-native';
import { z } from 'zod';
import { persisted } from '@/providers/persisted';
import type { RootState } from '@/providers/store';
import type { AudioUser } from '@/services/driving/types';
import type { CameraAccess } from '@/services/recording/types';
import { clipSchema, clipStartSchema, type ClipStart, type DashcamClip } from './clip';

/** A clip that ended longer than this before the present one holds nothing of an incident in it. */
const NEIGHBOUR_MS = 60_000;

const storedSchema = z.object({
  /** Oldest first. */
  clips: z.array(clipSchema),
  /** Being recorded or filed. Stored, so that a kill loses neither their time nor their lock. */
  unfiled: z.array(clipStartSchema),
  heatAccepted: z.boolean(),
});

export type StopReason = 'allLocked' | 'heat' | 'diskFull';

interface Status {
  /** From Start to Stop, through any interruption. */
  wanted: boolean;
  /** `recording` only while the file is seen to grow. */
  camera: 'off' | 'starting' | 'recording';
  /** A call, the player or the background broke the recording off, and it has not come back yet. */
  interrupted: boolean;
  askingAboutHeat: boolean;
  stoppedBy?: StopReason;
  capable: boolean;
  access: CameraAccess;
  hot: boolean;
  lowPower: boolean;
  foreground: boolean;
  /** On iOS a video player takes the app's one audio session, and the microphone goes off. */
  playerHasAudio: boolean;
  heatAccepted: boolean;
  /** Where in the window the Dashcam tab wants the preview. */
  previewAt?: LayoutRectangle;
}

const initialState: z.infer<typeof storedSchema> & Status = {
  clips: [],
  unfiled: [],
  heatAccepted: false,
  wanted: false,
  camera: 'off',
  interrupted: false,
  askingAboutHeat: false,
  capable: true,
  access: 'undetermined',
  hot: false,
  lowPower: false,
  foreground: true,
  playerHasAudio: false,
};

const slice = createSlice({
  name: 'dashcam',
  initialState,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<Partial<Status>>) {
      Object.assign(state, payload);
    },
    clipStarted(state, { payload }: PayloadAction<ClipStart>) {
      state.unfiled.push(payload);
    },
    /** What the list already knows of the clip, above all its lock, stands. */
    clipFiled(state, { payload }: PayloadAction<DashcamClip>) {
      const known = [...state.unfiled, ...state.clips].find(({ id }) => id === payload.id);
      const clip = { ...payload, ...clipStartSchema.parse(known ?? payload) };
      state.unfiled = state.unfiled.filter(({ id }) => id !== clip.id);
      const index = state.clips.findIndex(({ id }) => id === clip.id);
      // In the order of filing, which a change of the phone's clock cannot upset.
      state.clips[index < 0 ? state.clips.length : index] = clip;
    },
    clipsGone(state, { payload }: PayloadAction<string[]>) {
      const gone = new Set(payload);
      state.clips = state.clips.filter(({ id }) => !gone.has(id));
      state.unfiled = state.unfiled.filter(({ id }) => !gone.has(id));
    },
    lockToggled({ clips }, { payload }: PayloadAction<string>) {
      const clip = clips.find(({ id }) => id === payload);
      if (clip) clip.locked = !clip.locked;
    },
    /** Locks the clip being recorded and the one before it. */
    incidentMarked({ clips, unfiled }) {
      for (const clip of unfiled) clip.locked = true;
      const before = clips.at(-1);
      if (unfiled.length !== 1 || !before) return;
      const endedAt = Date.parse(before.startedAt) + before.durationS * 1000;
      if (Date.parse(unfiled[0].startedAt) - endedAt < NEIGHBOUR_MS) before.locked = true;
    },
  },
});

export const { statusChanged, clipStarted, clipFiled, clipsGone, lockToggled, incidentMarked } =
  slice.actions;
export const dashcamReducer = persisted('dashcam', storedSchema, slice.reducer);

/** The camera and microphone are in use for a clip. */
export const selectRecording = (state: RootState) => state.dashcam.camera !== 'off';

export function selectAudioUser(state: RootState): AudioUser | undefined {
  if (state.dashcam.playerHasAudio) return 'clipPlayer';
  return selectRecording(state) ? 'camera' : undefined;
}

/** For a clip, or for the preview alone. */
export function selectCameraOn(state: RootState): boolean {
  const { previewAt, access, hot, foreground, interrupted } = state.dashcam;
  const previewing = !!previewAt && access === 'granted' && !hot && foreground && !interrupted;
  return previewing || selectRecording(state);
}
