import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { getOrientationAsync, type Orientation } from 'expo-screen-orientation';
import { Platform, StyleSheet } from 'react-native';
import { shunluDevice } from '@/modules/native/shunluDevice';
import { isRefused } from '../permission';
import { VIDEO_BITS_PER_SECOND, type CameraAccess, type Recorder } from './types';

let view: CameraView | null = null;
let ready = false;
let asked = false;
let waiting: { begin(): void; cancel(error: Error): void } | undefined;
/** Android films the way up that the screen was when the camera came on. iOS looks at each clip. */
let filmsAt: Promise<Orientation> | undefined;

function attach(mounted: CameraView | null) {
  view = mounted;
  ready = false;
  filmsAt = mounted && Platform.OS === 'android' ? getOrientationAsync() : undefined;
}

async function followRotation() {
  if (!filmsAt) return;
  const [before, now] = await Promise.all([filmsAt, getOrientationAsync()]);
  if (before === now) return;
  attach(view);
  // This sets the camera up afresh, and it then reports that it is ready again.
  await view?.resumePreview();
}

async function becameReady() {
  const started = view;
  // Before the first take, so that its sound keeps one route. A call refuses this, and that is all.
  await shunluDevice.mixWhileRecording(false).catch(() => {});
  if (!view || view !== started) return;
  ready = true;
  waiting?.begin();
}

function accessOf(...answers: PermissionResponse[]): CameraAccess {
  if (answers.every(({ granted }) => granted)) return 'granted';
  return answers.some((answer) => isRefused(answer, asked)) ? 'denied' : 'undetermined';
}

export const recorder: Recorder = {
  access: async () =>
    accessOf(
      await Camera.getCameraPermissionsAsync(),
      await Camera.getMicrophonePermissionsAsync()
    ),

  async requestAccess() {
    const camera = await Camera.requestCameraPermissionsAsync();
    const microphone = await Camera.requestMicrophonePermissionsAsync();
    asked = true;
    return accessOf(camera, microphone);
  },

  openSettings,

  Viewfinder({ recording }) {
    // On iOS the microphone comes on with the camera and stops the driver's music, so a mere
    // preview goes without it. Recording starts a new camera, which alone reports when it is ready.
    const mute = Platform.OS === 'ios' && !recording;
    return (
      <CameraView
        key={String(mute)}
        ref={attach}
        mode="video"
        facing="back"
        mute={mute}
        videoQuality="1080p"
        videoBitrate={VIDEO_BITS_PER_SECOND}
        onCameraReady={mute ? undefined : becameReady}
        style={StyleSheet.absoluteFill}
      />
    );
  },

  async record({ seconds, bytes }) {
    await new Promise<void>((begin, cancel) => {
      waiting = { begin, cancel };
      followRotation().then(() => ready && begin(), cancel);
    });
    // iOS applies the bit rate only when a codec is named. H.264 plays for the police and insurers.
    const video = await view?.recordAsync({
      maxDuration: seconds,
      maxFileSize: bytes,
      codec: 'avc1',
    });
    if (!video) throw new Error('the camera is off');
    return new File(video.uri).name;
  },

  stop() {
    waiting?.cancel(new Error('stopped before the camera was on'));
    if (ready) view?.stopRecording();
  },
};
