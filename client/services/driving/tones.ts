import type { AlertTone } from './types';

export const TONE_FILES: Record<AlertTone, number> = {
  camera: require('../../assets/sounds/camera.wav'),
  overLimit: require('../../assets/sounds/over-limit.wav'),
};
