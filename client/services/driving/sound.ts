import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioMode,
} from 'expo-audio';
import { Platform } from 'react-native';
import { shunluDevice } from '@/modules/native/shunluDevice';
import { hasVoice, speak } from './speech';
import { TONE_FILES } from './tones';
import type { SoundService } from './types';

const SILENCE: number = require('../../assets/sounds/silence.wav');

const DUCKING: Partial<AudioMode> = {
  interruptionMode: 'duckOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};

/**
 * A player lasts for one sound. On Android each holds a media session, which would take the
 * steering wheel's Play button from the driver's music.
 */
function openPlayer(file: number) {
  // Left to itself, a player ends iOS's audio session as it stops, under a prompt or a recording.
  const player = createAudioPlayer(file, { keepAudioSessionActive: true });
  function close() {
    player.pause();
    player.remove();
    player.release();
  }
  return { player, close };
}

/** iOS ducks for as long as the app's one audio session is active. */
const duckOnIos: SoundService['duckOthers'] = async (ducked, sharedWith) => {
  if (sharedWith === 'clipPlayer') return;
  // Ending the session, or any of expo-audio's modes, would cut or spoil the dashcam's sound.
  if (sharedWith === 'camera') return shunluDevice.mixWhileRecording(ducked);
  // The camera and the clip player leave their own mode behind.
  if (ducked) await setAudioModeAsync(DUCKING);
  await setIsAudioActiveAsync(ducked);
};

let modeSet: Promise<void> | undefined;
let silence: ReturnType<typeof openPlayer> | undefined;

/** Android ducks while a player has the audio focus. Speech takes none, so silence plays under it. */
const duckOnAndroid: SoundService['duckOthers'] = async (ducked) => {
  silence?.close();
  silence = undefined;
  if (ducked) {
    // Only once, since each setting would throw a call onto the loudspeaker.
    await (modeSet ??= setAudioModeAsync(DUCKING));
    silence = openPlayer(SILENCE);
    silence.player.loop = true;
    silence.player.play();
  } else {
    // The one call that gives up the focus whether or not a player ever got going.
    await setIsAudioActiveAsync(false);
    await setIsAudioActiveAsync(true);
  }
};

export const sound: SoundService = {
  hasVoice,
  speak,

  duckOthers: (...how) => (Platform.OS === 'ios' ? duckOnIos : duckOnAndroid)(...how),

  async playTone(tone, volume, stop) {
    const { player, close } = openPlayer(TONE_FILES[tone]);
    await new Promise<void>((ended) => {
      stop.addEventListener('abort', () => ended());
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (didJustFinish || error) ended();
      });
      player.volume = volume;
      player.play();
    }).finally(close);
  },
};
