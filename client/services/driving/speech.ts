import type { Language } from '@shunlu/engine/text/language';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { shunluDevice } from '@/modules/native/shunluDevice';
import type { SoundService } from './types';
import { voicesFor } from './voices';

const chosen = new Map<Language, Speech.Voice | undefined>();

async function chooseVoice(language: Language): Promise<Speech.Voice | undefined> {
  const [all, online] = await Promise.all([
    Speech.getAvailableVoicesAsync(),
    shunluDevice.onlineVoices(),
  ]);
  // The others fail with no signal, and would send the road's name away.
  const local = all.filter(({ identifier }) => !online.includes(identifier));
  chosen.set(language, voicesFor(language, local, (voice) => voice.language)[0]);
  return chosen.get(language);
}

export const hasVoice: SoundService['hasVoice'] = async (language) =>
  (await chooseVoice(language)) !== undefined;

export const speak: SoundService['speak'] = (text, language, volume, stop) =>
  new Promise((ended, failed) => {
    // First, so that an engine which never starts up cannot hold back the camera tones.
    stop.addEventListener('abort', () => Speech.stop().then(ended, failed));

    function say(voice?: Speech.Voice) {
      if (!voice || stop.aborted) return ended();
      // iOS gives a locale the voice that the user chose. Android misreads one with a region.
      const speaker =
        Platform.OS === 'ios'
          ? { language: voice.language }
          : { language, voice: voice.identifier };
      Speech.speak(text, { ...speaker, volume, onDone: ended, onStopped: ended, onError: failed });
    }
    Promise.resolve(chosen.get(language) ?? chooseVoice(language)).then(say, failed);
  });
