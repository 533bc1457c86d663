import uuid from 'react-native-uuid';
import type { AppThunk } from '@/providers/store';
import type { StoredFile } from '@/services/recording/types';
import type { DashcamClip } from './clip';
import { clipFiled, clipsGone } from './slice';
import { overflow } from './storage';

/** A smaller take is a file's header with no picture, from a camera that failed to start. */
const LEAST_CLIP_BYTES = 4096;

type Chore = AppThunk<Promise<void>>;

const idOf = ({ name }: StoredFile) => name.replace(/\.\w+$/, '');
const oldestFirst = (files: StoredFile[]) => files.sort((a, b) => a.modifiedAt - b.modifiedAt);

/** A file that the list knows nothing of is locked, since it may have been. */
function clipOf(file: StoredFile, seconds: number | undefined): DashcamClip {
  const durationS = Math.round(seconds ?? 0);
  return {
    id: idOf(file),
    startedAt: new Date(file.modifiedAt - durationS * 1000).toISOString(),
    locked: true,
    fileUri: file.name,
    durationS,
    sizeBytes: file.sizeBytes,
    damaged: seconds === undefined,
  };
}

/** They leave the list first, so that none can be locked while its file is going. */
export const deleteClips =
  (clips: DashcamClip[]): Chore =>
  async (dispatch, _, { clipFiles }) => {
    if (clips.length === 0) return;
    dispatch(clipsGone(clips.map(({ id }) => id)));
    await Promise.allSettled(clips.map(({ fileUri }) => clipFiles.remove(fileUri)));
  };

/** The last clip of a drive stays even over the cap: it is the likeliest to matter. */
export const trimToCap = (): Chore => (dispatch, getState) => {
  const {
    dashcam: { clips, unfiled },
    settings,
  } = getState();
  const last = unfiled.length === 0 && clips.at(-1);
  const over = overflow(clips, settings.storageCapMB);
  return dispatch(deleteClips(over.filter((clip) => clip !== last)));
};

/** Without `seconds`, the file is tried in a player to learn its length. */
export const fileTake =
  (take: string, id: string, seconds?: number): Chore =>
  async (dispatch, _, { clipFiles }) => {
    const file = await clipFiles.keep(take, id);
    if (file.sizeBytes < LEAST_CLIP_BYTES) return dispatch(deleteClips([clipOf(file, 0)]));
    dispatch(clipFiled(clipOf(file, seconds ?? (await clipFiles.playableSeconds(file.name)))));
  };

/** Brings the list and the folders back into agreement. The camera must not be recording. */
export const reconcile =
  (): Chore =>
  async (dispatch, getState, { clipFiles }) => {
    const listed = new Map(getState().dashcam.clips.map((clip) => [clip.fileUri, clip]));
    for (const file of oldestFirst(await clipFiles.clips())) {
      const asListed = listed.get(file.name)?.sizeBytes === file.sizeBytes;
      listed.delete(file.name);
      if (!asListed) dispatch(clipFiled(clipOf(file, await clipFiles.playableSeconds(file.name))));
    }
    // Takes were made in the order of the clips that wait for them.
    for (const take of oldestFirst(await clipFiles.takes())) {
      await dispatch(fileTake(take.name, getState().dashcam.unfiled[0]?.id ?? uuid.v4()));
    }
    const missing = [...listed.values(), ...getState().dashcam.unfiled];
    if (missing.length > 0) dispatch(clipsGone(missing.map(({ id }) => id)));
  };
