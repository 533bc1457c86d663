import type { Language } from '../text/language';
import { spokenNotice, type Notice } from '../text/spoken';
import type { GuidanceEvent } from './types';

/** The pace of a phone's voice at its usual rate, a little on the slow side. */
const CHARACTERS_PER_SECOND: Record<Language, number> = { zh: 4, en: 14 };
/** A notice that has waited this long behind other prompts is old news. */
const NOTICE_LIFE_MS = 8000;

export function speakingTimeS(text: string, language: Language): number {
  return text.length / CHARACTERS_PER_SECOND[language];
}

export function announce(notice: Notice, t: number, language: Language): GuidanceEvent {
  const text = spokenNotice(notice, language);
  return { type: 'voice', text, priority: 'notice', expiresAt: t + NOTICE_LIFE_MS };
}
