import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { getOrientationAsync, type Orientation } from 'expo-screen-orientation';
import { Platform, StyleSheet } from 'react-native';
import { VIDEO_BITS_PER_SECOND, type CameraAccess, type Recorder } from './types';

let view: CameraView | null = null;
let ready = false;
let waiting: { begin(): void; cancel(error: Error): void } | undefined;
/** Android films the way up that the screen was when the camera came on. iOS looks at each clip. */
let filmsAt: Promise<Orientation> | undefined;

function attach(mounted: CameraView | null) {
  view = mounted;
  ready = false;
  filmsAt = mounted && Platform.OS === 'android' ? getOrientationAsync() : undefined;
}

async function followRotation() {
  const [before, now] = await Promise.all([filmsAt, getOrientationAsync()]);
  if (before === now) return;
  attach(view);
  // This sets the camera up afresh, and it then reports that it is ready again.
  await view?.resumePreview();
}

function becameReady() {
  ready = true;
  waiting?.begin();
}

function accessOf(...answers: PermissionResponse[]): CameraAccess {
  if (answers.every(({ granted }) => granted)) return 'granted';
  return answers.some(({ status }) => status === 'denied') ? 'denied' : 'undetermined';
}

export const recorder: Recorder = {
  access: async () =>
    accessOf(
      await Camera.getCameraPermissionsAsync(),
      await Camera.getMicrophonePermissionsAsync()
    ),

  requestAccess: async () =>
    accessOf(
      await Camera.requestCameraPermissionsAsync(),
      await Camera.requestMicrophonePermissionsAsync()
    ),

  openSettings,

  Viewfinder: () => (
    <CameraView
      ref={attach}
      mode="video"
      facing="back"
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={becameReady}
      style={StyleSheet.absoluteFill}
    />
  ),

  async record({ seconds, bytes }) {
    if (filmsAt) await followRotation();
    if (!ready) await new Promise<void>((begin, cancel) => (waiting = { begin, cancel }));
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
