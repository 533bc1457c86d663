import { originFolder, writeInto } from '../originFiles.web';
import { VIDEO_BITS_PER_SECOND, type CameraAccess, type Recorder } from './types';

const PIECE_MS = 1000;
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

const openCamera = () =>
  navigator.mediaDevices.getUserMedia({
    audio: true,
    video: { facingMode: 'environment', aspectRatio: 16 / 9 },
  });
const closeCamera = (opened: MediaStream) => opened.getTracks().forEach((track) => track.stop());

let stream: MediaStream | undefined;
let waiting: { begin(stream: MediaStream): void; cancel(error: unknown): void } | undefined;
let media: MediaRecorder | undefined;
/** Some browsers grant for one visit, and go on reporting that they would ask. */
let answered: CameraAccess = 'undetermined';

function attach(video: HTMLVideoElement) {
  let opened: MediaStream | undefined;
  let mounted = true;
  openCamera().then(
    (camera) => {
      if (!mounted) return closeCamera(camera);
      video.srcObject = stream = opened = camera;
      waiting?.begin(camera);
    },
    (error) => waiting?.cancel(error)
  );
  return () => {
    mounted = false;
    stream = undefined;
    if (opened) closeCamera(opened);
  };
}

export const recorder: Recorder = {
  async access() {
    const answers = await Promise.all(
      (['camera', 'microphone'] as const).map((name) => navigator.permissions.query({ name }))
    );
    if (answers.every(({ state }) => state === 'granted')) return 'granted';
    return answers.some(({ state }) => state === 'denied') ? 'denied' : answered;
  },

  async requestAccess() {
    try {
      closeCamera(await openCamera());
      return (answered = 'granted');
    } catch {
      return (answered = 'denied');
    }
  },

  // A page can't open the browser's settings, but asking again brings up its camera control.
  openSettings: async () => void (await recorder.requestAccess()),

  Viewfinder: () => <video ref={attach} autoPlay muted playsInline aria-hidden style={FILL} />,

  // A take is a folder of one-second pieces, so that closing the page loses only the last.
  async record({ seconds, bytes }) {
    const camera =
      stream ?? (await new Promise<MediaStream>((begin, cancel) => (waiting = { begin, cancel })));
    const taking = (media = new MediaRecorder(camera, {
      videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    }));
    const take = String(Date.now());
    let writing = Promise.resolve();
    let size = 0;
    taking.ondataavailable = ({ data }) => {
      const offset = String(size);
      writing = writing.then(async () =>
        writeInto(await originFolder('takes', take), offset, data)
      );
      size += data.size;
      if (size >= bytes) taking.stop();
    };
    taking.start(PIECE_MS);
    const limit = setTimeout(() => taking.stop(), seconds * 1000);
    await new Promise((stopped) => (taking.onstop = stopped));
    clearTimeout(limit);
    lastPieces.set(take, writing);
    return take;
  },

  stop() {
    waiting?.cancel(new Error('stopped before the camera was on'));
    media?.stop();
  },
};

/** The next take doesn't wait for a take's last piece to be written. Filing it does. */
export const lastPieces = new Map<string, Promise<void>>();
