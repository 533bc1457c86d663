import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { Component } from 'react';
import { Platform } from 'react-native';
import { mayAsk, permissionOf } from '../guidance/support/fakePhone';
import { Paths } from '../support/diskFileSystem';
import { CLOSED_MARK } from '../support/fakeVideo';

// expo-camera, with the refusals of its Swift and Kotlin source.

export const freshCamera = () => ({
  permission: 'undetermined',
  answer: 'granted',
  mounts: 0,
  view: undefined,
  /** How long a take needs to open its file. A stop in that time does nothing. */
  openingMs: 0,
  screen: 'portrait',
  /** Which way up each take was filmed. */
  filmed: [],
});

export const camera = freshCamera();

const permission = async () => permissionOf(camera.permission);

async function request() {
  if (mayAsk(camera.permission)) camera.permission = camera.answer;
  return permission();
}

export const Camera = {
  getCameraPermissionsAsync: permission,
  getMicrophonePermissionsAsync: permission,
  requestCameraPermissionsAsync: request,
  requestMicrophonePermissionsAsync: request,
};

let takes = 0;

export class CameraView extends Component {
  componentDidMount() {
    camera.mounts++;
    camera.view = this;
    void this.resumePreview();
  }

  async resumePreview() {
    this.ready = false;
    this.boundAt = camera.screen;
    setTimeout(() => {
      this.ready = true;
      this.props.onCameraReady?.();
    }, 300);
  }

  componentWillUnmount() {
    camera.view = undefined;
    this.stopRecording();
  }

  async recordAsync({ maxDuration }) {
    if (!this.ready || this.props.mode !== 'video') throw new Error('Camera is not ready yet');
    if (this.props.mute) throw new Error('this clip would have no sound');
    if (this.finish) return new Promise(() => {});
    if (camera.openingMs) await new Promise((opened) => setTimeout(opened, camera.openingMs));
    camera.filmed.push(Platform.OS === 'android' ? this.boundAt : camera.screen);
    const uri = path.join(Paths.cache.uri, 'Camera', `${++takes}.mov`);
    mkdirSync(path.dirname(uri), { recursive: true });
    let seconds = 0;
    const frames = setInterval(() => {
      appendFileSync(uri, Buffer.alloc(5000));
      if (++seconds === maxDuration) this.stopRecording();
    }, 1000);
    await new Promise((finish) => (this.finish = finish));
    this.finish = undefined;
    clearInterval(frames);
    appendFileSync(uri, CLOSED_MARK + seconds);
    return { uri };
  }

  stopRecording() {
    this.finish?.();
  }

  render = () => null;
}
