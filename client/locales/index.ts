import type { Language } from '@shunlu/engine/text/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as common from './common';
import * as dashcam from './dashcam';
import * as guidance from './guidance';
import * as junctions from './junctions';
import * as map from './map';
import * as packages from './packages';
import * as places from './places';
import * as search from './search';
import * as settings from './settings';

const FEATURES = { common, dashcam, guidance, junctions, map, packages, places, search, settings };

export type Phrases = { [F in keyof typeof FEATURES]: (typeof FEATURES)[F]['en'] };

function phrasesIn(language: Language) {
  const entries = Object.entries(FEATURES).map(([name, feature]) => [name, feature[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getLocales()[0].languageCode === 'zh' ? 'zh' : 'en',
  resources: { en: phrasesIn('en'), zh: phrasesIn('zh') },
  initAsync: false,
  // Phrases are shown as text, never as markup.
  interpolation: { escapeValue: false },
});

export function appLanguage(): Language {
  return i18n.language as Language;
}
