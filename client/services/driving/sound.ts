import type { Language } from '@shunlu/engine/text/language';
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { TONE_FILES } from './tones';
import type { SoundService } from './types';
import { voicesFor } from './voices';

const FILES = { ...TONE_FILES, silence: require('../../assets/sounds/silence.wav') as number };

const players = new Map<string, AudioPlayer>();
const voices = new Map<Language, Speech.Voice>();
let modeSet = false;

function playerOf(name: keyof typeof FILES): AudioPlayer {
  // Left to itself, a player ends iOS's audio session as it stops, under a prompt or a recording.
  const player =
    players.get(name) ?? createAudioPlayer(FILES[name], { keepAudioSessionActive: true });
  players.set(name, player);
  return player;
}

async function findVoice(language: Language): Promise<Speech.Voice | undefined> {
  const all = await Speech.getAvailableVoicesAsync();
  // Android's network voices fail offline, and would send the road's name away.
  const local = all.filter(({ identifier }) => !identifier.endsWith('-network'));
  const [voice] = voicesFor(language, local, (each) => each.language);
  if (voice) voices.set(language, voice);
  return voice;
}

export const sound: SoundService = {
  hasVoice: async (language) => (await findVoice(language)) !== undefined,

  // Speech takes no audio focus of its own, so silence is played under it.
  async duckOthers(ducked, recording) {
    // iOS has one audio session for the app. Changing or ending it would cut the dashcam's sound.
    const ownsSession = !(recording && Platform.OS === 'ios');
    const silence = playerOf('silence');
    if (!ducked) {
      silence.pause();
      if (ownsSession && Platform.OS === 'ios') await setIsAudioActiveAsync(false);
      return;
    }
    // On iOS the camera and the clip player leave their own mode behind. On Android nothing does,
    // and each setting would throw a call onto the loudspeaker.
    if (Platform.OS === 'ios' ? ownsSession : !modeSet) {
      await setAudioModeAsync({
        interruptionMode: 'duckOthers',
        playsInSilentMode: true,
        shouldPlayInBackground: true,
      });
      modeSet = true;
    }
    silence.loop = true;
    silence.play();
  },

  async speak(text, language, volume, stop) {
    const voice = voices.get(language) ?? (await findVoice(language));
    if (!voice || stop.aborted) return;
    await new Promise<void>((ended, failed) => {
      stop.addEventListener('abort', () => Speech.stop().then(ended, failed));
      // iOS gives a locale the voice that the user chose. Android misreads one with a region.
      const speaker =
        Platform.OS === 'ios'
          ? { language: voice.language }
          : { language, voice: voice.identifier };
      Speech.speak(text, { ...speaker, volume, onDone: ended, onStopped: ended, onError: failed });
    });
  },

  async playTone(tone, volume, stop) {
    const player = playerOf(tone);
    player.volume = volume;
    await player.seekTo(0);
    if (stop.aborted) return;
    player.play();
    await new Promise<void>((ended) => {
      const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (didJustFinish) end();
      });
      function end() {
        subscription.remove();
        // Android's player would start again by itself at the next seek.
        player.pause();
        ended();
      }
      stop.addEventListener('abort', end);
    });
  },
};
