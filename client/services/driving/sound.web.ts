import type { Language } from '@shunlu/engine/text/language';
import { Asset } from 'expo-asset';
import { TONE_FILES } from './tones';
import type { SoundService } from './types';
import { voicesFor } from './voices';

// Both load in the background, so they are asked for now, while the network is still there.
speechSynthesis.getVoices();
const audioOf = (file: number) => new Audio(Asset.fromModule(file).uri);
const TONES = { camera: audioOf(TONE_FILES.camera), overLimit: audioOf(TONE_FILES.overLimit) };

function voiceOf(language: Language): SpeechSynthesisVoice | undefined {
  // A browser's other voices would send the road's name to its maker.
  const local = speechSynthesis.getVoices().filter((voice) => voice.localService);
  return voicesFor(language, local, (voice) => voice.lang)[0];
}

export const sound: SoundService = {
  hasVoice: async (language) => voiceOf(language) !== undefined,

  // A page has no say over other audio.
  duckOthers: async () => {},

  speak: (text, language, volume, stop) =>
    new Promise((ended) => {
      const voice = voiceOf(language);
      if (!voice) return ended();
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
        voice,
        volume,
        lang: voice.lang,
      });
      utterance.onend = utterance.onerror = () => ended();
      stop.addEventListener('abort', () => ended(speechSynthesis.cancel()));
      speechSynthesis.speak(utterance);
    }),

  playTone: (tone, volume, stop) =>
    new Promise((ended, failed) => {
      const audio = Object.assign(TONES[tone], { volume, currentTime: 0 });
      audio.onended = () => ended();
      stop.addEventListener('abort', () => ended(audio.pause()));
      audio.play().catch(failed);
    }),
};
