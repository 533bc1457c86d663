import type { Places } from '../places';
import { isLetter } from '../text/fold';
import { SYLLABLES, SYLLABLE_MASK, soundOf } from '../text/syllables';
import { ASCII_END, bucketOf } from './grams';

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

const LONGEST_SYLLABLE = 6;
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
function bySyllable(word: string): Pattern[] {
  const from: Pattern[][] = [];
  from[word.length] = [[]];
  for (let start = word.length - 1; start >= 0; start--) {
    let ways: Pattern[] = [];
    if (!isSpelling(word.charCodeAt(start))) {
      ways = from[start + 1].map((rest) => [...byCharacter(word[start]), ...rest]);
    }
    for (let end = start + 1; end <= Math.min(word.length, start + LONGEST_SYLLABLE); end++) {
      const sound = soundOf(word.slice(start, end));
      if (!sound) break;
      const syllables = end === word.length ? sound.starting : sound.finished;
      const slot = { unit: -1, syllables, letter: sound.letter };
      if (syllables) ways.push(...from[end].map((rest) => [slot, ...rest]));
    }
    const fewest = Math.min(...ways.map((way) => way.length));
    from[start] = ways.filter((way) => way.length === fewest).slice(0, MAX_SPELLINGS);
  }
  return from[0];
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

/** Of the buckets that must list every entry that matches, the one with the fewest. */
export function rarestBucket(places: Places, pattern: Pattern): number {
  let rarest = -1;
  const consider = (first: number, second?: number, third?: number) => {
    const bucket = bucketOf(places.bucketCount, first, second, third);
    if (rarest < 0 || places.postingBytes(bucket) < places.postingBytes(rarest)) rarest = bucket;
  };
  pattern.forEach(({ unit, letter }, at) => {
    const [second, third] = [pattern[at + 1], pattern[at + 2]];
    if (!letter) consider(unit, second && !second.letter ? second.unit : 0);
    else if (second?.letter) consider(letter, second.letter, third?.letter);
    else if (pattern.length === 1) consider(letter);
  });
  return rarest;
}
