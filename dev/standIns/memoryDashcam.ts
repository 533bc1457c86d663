import type { ClipFiles, Recorder, StoredFile } from '@/services/recording/types';

const BYTES_PER_SECOND = 640_000;

interface MemoryFile extends StoredFile {
  /** Known once the camera has closed the file. */
  seconds?: number;
}

/** A camera and its two folders that hold only sizes, so that hours of recording cost nothing. */
export function memoryDashcam() {
  const clips = new Map<string, MemoryFile>();
  const takes = new Map<string, MemoryFile>();
  const phone = { freeBytes: Infinity, frozen: false, inCall: false };
  let serial = 0;
  let rolling: { take: MemoryFile; since: number; finish(): void } | undefined;

  function writeSoFar() {
    if (!rolling || phone.frozen) return;
    rolling.take.modifiedAt = Date.now();
    rolling.take.sizeBytes = ((Date.now() - rolling.since) * BYTES_PER_SECOND) / 1000;
  }

  const recorder: Recorder = {
    access: async () => 'granted',
    requestAccess: async () => 'granted',
    openSettings: async () => {},
    Viewfinder: () => null,
    record: ({ seconds }) =>
      new Promise((closed, failed) => {
        if (phone.inCall) return failed(new Error('the microphone is in use'));
        const take: MemoryFile = { name: `${++serial}.mp4`, sizeBytes: 0, modifiedAt: Date.now() };
        const since = Date.now();
        const limit = setTimeout(recorder.stop, seconds * 1000);
        takes.set(take.name, take);
        rolling = {
          take,
          since,
          finish() {
            clearTimeout(limit);
            rolling = undefined;
            if (phone.frozen) return;
            take.seconds = (Date.now() - since) / 1000;
            closed(take.name);
          },
        };
      }),
    stop() {
      writeSoFar();
      rolling?.finish();
    },
  };

  const clipFiles: ClipFiles = {
    clips: async () => [...clips.values()],
    async takes() {
      writeSoFar();
      return [...takes.values()];
    },
    async keep(take, id) {
      const file = { ...takes.get(take)!, name: `${id}.mp4` };
      if (!takes.delete(take) || clips.has(file.name)) throw new Error('the take cannot be moved');
      clips.set(file.name, file);
      return file;
    },
    remove: async (name) => void clips.delete(name),
    playableSeconds: async (name) => clips.get(name)?.seconds,
    uriOf: async (name) => name,
    share: async () => {},
    freeBytes: async () => phone.freeBytes,
  };

  /** The take under way stays as it was left, never closed. */
  function kill() {
    writeSoFar();
    rolling = undefined;
  }

  return { recorder, clipFiles, clips, takes, phone, kill };
}
