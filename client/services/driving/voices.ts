import type { Language } from '@shunlu/engine/text/language';

/** Best first. Cantonese (zh-HK, yue) would read the prompts in another language. */
const LOCALES: Record<Language, RegExp[]> = {
  zh: [/^(zh|cmn)\b.*TW/i, /^(zh|cmn)\b(?!.*(HK|MO))/i],
  en: [/^en-US/i, /^en\b/i],
};

/** The voices of the best locale that is installed for a language. */
export function voicesFor<V>(language: Language, voices: V[], localeOf: (voice: V) => string): V[] {
  const speaking = (locale: RegExp) =>
    voices.filter((voice) => locale.test(localeOf(voice).replaceAll('_', '-')));
  return LOCALES[language].map(speaking).find((found) => found.length > 0) ?? [];
}
