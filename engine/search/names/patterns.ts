import type { Places } from '../places';
import { isLetter } from '../text/fold';
import { SYLLABLES, SYLLABLE_MASK, soundOf } from '../text/syllables';
import { ASCII_END, hashGram } from './grams';

/** What one character of a name must be. */
export interface Slot {
  /** This folded character, or -1 for none. */
  unit: number;
  /** Or any character that can be read as one of these syllables. */
  syllables: Uint8Array | undefined;
  /** The letter or digit that the index files such a character under, or 0. */
  letter: number;
}

export type Pattern = Slot[];

/** `renai` is both ren-ai and re-nai. More readings than this come only from nonsense. */
const MAX_SPELLINGS = 4;

/** One slot for each character, where a letter or a Zhuyin symbol may also be an initial. */
function byCharacter(word: string): Pattern {
  return word.split('').map((character) => {
    const unit = character.charCodeAt(0);
    const sound = isSpelling(unit) ? soundOf(character) : undefined;
    return {
      unit,
      syllables: sound?.starting,
      letter: sound?.letter ?? (unit < ASCII_END ? unit : 0),
    };
  });
}

function isSpelling(unit: number): boolean {
  return isLetter(unit) || (unit >= 0x3105 && unit <= 0x3129);
}

/** Two or three letters or Zhuyin symbols, which are the initials of many whole names. */
export function isFewLetters(pattern: Pattern): boolean {
  return pattern.length > 1 && pattern.length <= 3 && pattern.every(({ unit }) => isSpelling(unit));
}

/** The ways to cut pinyin or Zhuyin into the fewest syllables. The last may be half typed. */
function bySyllable(word: string, start = 0, known: Pattern[][] = []): Pattern[] {
  if (start === word.length) return [[]];
  let ways: Pattern[] = [];
  const goOn = (slot: Slot, end: number) => {
    for (const rest of (known[end] ??= bySyllable(word, end, known))) {
      const fewest = ways.length > 0 ? ways[0].length : Infinity;
      if (rest.length + 1 < fewest) ways = [];
      if (rest.length < fewest && ways.length < MAX_SPELLINGS) ways.push([slot].concat(rest));
    }
  };
  if (!isSpelling(word.charCodeAt(start))) goOn(byCharacter(word[start])[0], start + 1);
  for (let end = start + 1; end <= word.length; end++) {
    const sound = soundOf(word.slice(start, end));
    if (!sound) break;
    const syllables = end === word.length ? sound.starting : sound.finished;
    if (syllables) goOn({ unit: -1, syllables, letter: sound.letter }, end);
  }
  return ways;
}

/** All that a folded word may stand for. */
export function patternsOf(word: string): Pattern[] {
  const spelled = /[a-z]{2}|[ㄅ-ㄩ]{2}/.test(word) ? bySyllable(word) : [];
  return [byCharacter(word), ...spelled.filter((pattern) => pattern.length < word.length)];
}

/** The word with any character swapped for one that sounds the same, as keyboards do. */
export function soundAlikePattern(places: Places, word: string): Pattern {
  return byCharacter(word).map((slot) => {
    const syllable = SYLLABLES[(places.readings[slot.unit] & SYLLABLE_MASK) - 1];
    const sound = syllable && soundOf(syllable.pinyin);
    return sound ? { unit: slot.unit, syllables: sound.finished, letter: sound.letter } : slot;
  });
}

/** The grams that every name that matches must hold. */
export function gramsOf(pattern: Pattern): number[] {
  const grams: number[] = [];
  for (let at = 0, { length } = pattern; at < length; at++) {
    const { unit, letter } = pattern[at];
    const second = at + 1 < length ? pattern[at + 1] : undefined;
    const third = at + 2 < length ? pattern[at + 2].letter : 0;
    if (!letter) grams.push(hashGram(unit, second && !second.letter ? second.unit : 0));
    else if (second?.letter) grams.push(hashGram(letter, second.letter, third));
    else if (length === 1) grams.push(hashGram(letter));
  }
  return grams;
}
