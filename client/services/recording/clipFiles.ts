import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';
import { ensureLargeFolder } from '../largeFolder';
import type { ClipFiles, StoredFile } from './types';

const PROBE_TIMEOUT_MS = 5000;

const clipFolder = () => new Directory(Paths.document, 'clips');
/** Where expo-camera writes, on both systems. */
const takeFolder = () => new Directory(Paths.cache, 'Camera');
const clipFile = (name: string) => new File(clipFolder(), name);

const describe = ({ name, size, lastModified }: File): StoredFile => ({
  name,
  sizeBytes: size,
  modifiedAt: lastModified ?? 0,
});

function filesIn(folder: Directory): StoredFile[] {
  if (!folder.exists) return [];
  return folder.list().flatMap((entry) => (entry instanceof File ? describe(entry) : []));
}

export const clipFiles: ClipFiles = {
  clips: async () => filesIn(clipFolder()),
  takes: async () => filesIn(takeFolder()),

  async keep(take, id) {
    ensureLargeFolder(clipFolder());
    const file = new File(takeFolder(), take);
    const kept = clipFile(id + file.extension);
    await file.move(kept);
    return describe(kept);
  },

  remove: async (name) => clipFile(name).delete(),

  async playableSeconds(name) {
    const player = createVideoPlayer(clipFile(name).uri);
    await new Promise<void>((settled) => {
      player.addListener('statusChange', ({ status }) => {
        if (status === 'readyToPlay' || status === 'error') settled();
      });
      setTimeout(settled, PROBE_TIMEOUT_MS);
    });
    const seconds = player.status === 'readyToPlay' ? player.duration : undefined;
    player.release();
    return seconds;
  },

  uriOf: async (name) => clipFile(name).uri,
  share: (name) => shareAsync(clipFile(name).uri),
  // iOS gives null where it can't tell.
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
};
