import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REGIONS, type Region } from '@shunlu/engine/geo/coverage';
import type { NewRoad } from '@shunlu/engine/graph/types';
import type { Progress } from '@shunlu/engine/updates/download';
import { isPassing, updateFailureSchema, type UpdateFailure } from '@shunlu/engine/updates/failure';
import type { InstalledMap } from '@shunlu/engine/updates/installed';
import { z } from 'zod';
import { persisted } from '@/providers/persisted';

/** What is to happen to a region. Screens only change it; `worker.ts` carries it out. */
const taskSchema = z.object({
  /** `asking` waits for an answer about mobile data, and `awaitingWifi` has had a no. */
  state: z.enum(['downloading', 'paused', 'asking', 'awaitingWifi', 'failed', 'removing']),
  /** Started by the weekly check, so nobody may be looking when it fails. */
  automatic: z.boolean().optional(),
  mobileDataAllowed: z.boolean().optional(),
  progress: z.object({ doneBytes: z.number(), totalBytes: z.number() }).optional(),
  failure: updateFailureSchema.optional(),
});

/** What the server had for a region at the last check. */
const offerSchema = z.object({
  editionId: z.string(),
  version: z.string(),
  dataDate: z.string().optional(),
  sizeBytes: z.number(),
  /** The part that differs from the map installed at the time. */
  changedBytes: z.number(),
});

const storedSchema = z.object({
  tasks: z.partialRecord(z.enum(REGIONS), taskSchema).default({}),
  offers: z.partialRecord(z.enum(REGIONS), offerSchema).default({}),
  /** The last check that the server answered, in epoch milliseconds. */
  checkedAt: z.number().optional(),
});

export type Task = z.infer<typeof taskSchema>;
export type Offer = z.infer<typeof offerSchema>;
export type ByRegion<T> = Partial<Record<Region, T>>;

// Which maps are installed is not stored here: the files say, and are read at each start.
interface PackagesState extends z.infer<typeof storedSchema> {
  installed: ByRegion<InstalledMap>;
  damaged: ByRegion<'found' | 'told'>;
  checking: boolean;
  checkFailure?: UpdateFailure;
  /** These two wait to be announced. */
  openedRoads: NewRoad[];
  unseenFailure?: UpdateFailure;
}

const initialState: PackagesState = {
  ...storedSchema.parse({}),
  installed: {},
  damaged: {},
  checking: false,
  openedRoads: [],
};

type FailedCheck = { failure: UpdateFailure; automatic: boolean; at: number };
type ForRegion<T = unknown> = PayloadAction<{ region: Region } & T>;

const slice = createSlice({
  name: 'packages',
  initialState,
  reducers: {
    checkStarted(state) {
      state.checking = true;
    },
    checkAnswered(state, { payload }: PayloadAction<{ offers: ByRegion<Offer>; at: number }>) {
      state.checking = false;
      state.checkFailure = undefined;
      state.offers = payload.offers;
      state.checkedAt = payload.at;
    },
    checkFailed(state, { payload }: PayloadAction<FailedCheck>) {
      state.checking = false;
      state.checkFailure = payload.failure;
      if (payload.failure.reason !== 'newer-format') return;
      state.checkedAt = payload.at;
      if (payload.automatic) state.unseenFailure = payload.failure;
    },

    downloadWanted({ tasks, damaged }, { payload }: ForRegion<{ automatic?: boolean }>) {
      const { region, automatic } = payload;
      tasks[region] = { ...tasks[region], state: 'downloading', failure: undefined, automatic };
      damaged[region] &&= 'told';
    },
    downloadAdvanced({ tasks }, { payload }: ForRegion<{ progress: Progress }>) {
      const task = tasks[payload.region];
      if (task) task.progress = payload.progress;
    },
    downloadHeld({ tasks }, { payload }: ForRegion<{ state: 'paused' | 'asking' }>) {
      const task = tasks[payload.region];
      if (task) task.state = payload.state;
    },
    downloadFailed(state, { payload: { region, failure } }: ForRegion<{ failure: UpdateFailure }>) {
      const task = state.tasks[region];
      if (task?.automatic && !isPassing(failure)) state.unseenFailure = failure;
      state.tasks[region] = { ...task, state: 'failed', failure };
    },
    downloadFinished({ offers }, { payload }: ForRegion<{ offer: Offer }>) {
      offers[payload.region] = payload.offer;
    },
    mobileDataAnswered({ tasks }, { payload: allowed }: PayloadAction<boolean>) {
      for (const task of Object.values(tasks).filter(({ state }) => state === 'asking')) {
        task.state = allowed ? 'downloading' : 'awaitingWifi';
        task.mobileDataAllowed = allowed;
      }
    },
    /** Takes up the downloads that only the network was holding back. */
    networkAvailable({ tasks }, { payload }: PayloadAction<{ metered: boolean }>) {
      for (const task of Object.values(tasks)) {
        const needsWifi = task.state === 'asking' || task.state === 'awaitingWifi';
        if (needsWifi ? !payload.metered : task.failure && isPassing(task.failure)) {
          task.state = 'downloading';
          task.failure = undefined;
        }
      }
    },
    removalWanted({ tasks }, { payload: region }: PayloadAction<Region>) {
      tasks[region] = { state: 'removing' };
    },
    taskCancelled({ tasks }, { payload: region }: PayloadAction<Region>) {
      delete tasks[region];
    },

    mapOpened({ installed }, { payload }: PayloadAction<InstalledMap>) {
      installed[payload.map.header.region] = payload;
    },
    /** With no map, the region is gone. */
    mapSwitched(state, { payload }: ForRegion<{ to?: InstalledMap; openedRoads?: NewRoad[] }>) {
      state.installed[payload.region] = payload.to;
      state.openedRoads.push(...(payload.openedRoads ?? []));
      delete state.damaged[payload.region];
      if (payload.to) delete state.tasks[payload.region];
    },
    damageFound({ damaged }, { payload: region }: PayloadAction<Region>) {
      damaged[region] ??= 'found';
    },

    damageSeen({ damaged }) {
      for (const region of REGIONS) damaged[region] &&= 'told';
    },
    failureSeen(state) {
      state.unseenFailure = undefined;
    },
    openedRoadsSeen(state) {
      state.openedRoads = [];
    },
  },
});

export const packagesActions = slice.actions;
export const packagesReducer = persisted('packages', storedSchema, slice.reducer);
