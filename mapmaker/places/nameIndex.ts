import { packBlobs } from '@shunlu/engine/format/strings';
import { ASCII_END, hashGram, outlineBit } from '@shunlu/engine/search/names/grams';
import { packSteps } from '@shunlu/engine/search/storage/varints';
import { fold, foldUnit, isHan } from '@shunlu/engine/search/text/fold';
import {
  MAX_READINGS,
  RARE_READING,
  SYLLABLES,
  SYLLABLE_BITS,
  soundOf,
} from '@shunlu/engine/search/text/syllables';
import { readingsOf } from '../text/readings';

const SYLLABLE_NUMBERS = new Map(SYLLABLES.map(({ pinyin }, at) => [pinyin, at + 1]));

interface Character {
  unit: number;
  folded: number;
  readings: number;
  /** The letters that it is filed under: itself, or the first of each reading. */
  letters: number[];
}

function describeCharacter(unit: number): Character {
  const folded = foldUnit(unit);
  const character = String.fromCharCode(unit);
  const readings = (isHan(folded) ? readingsOf(character) : [])
    .filter(({ pinyin }) => SYLLABLE_NUMBERS.has(pinyin))
    .slice(0, MAX_READINGS);
  const numbers = readings.map(
    ({ pinyin, isRare }) => (SYLLABLE_NUMBERS.get(pinyin) ?? 0) | (isRare ? RARE_READING : 0)
  );
  // Shop names use Zhuyin symbols too: 阿嬤ㄟ店.
  const own = folded < ASCII_END ? folded : soundOf(character)?.letter;
  return {
    unit,
    folded,
    readings: numbers.reduceRight((packed, number) => (packed << SYLLABLE_BITS) | number, 0),
    letters: own ? [own] : [...new Set(readings.map(({ pinyin }) => pinyin.charCodeAt(0)))],
  };
}

/** The columns of the `places` section that find entries by any part of their names. */
export function indexNames(namesByEntry: string[][], continuesRun: (entry: number) => boolean) {
  // A power of two. One for every entry or two keeps both the table and its shared buckets small.
  const bucketCount = 2 ** Math.max(8, Math.floor(Math.log2(namesByEntry.length + 1)));
  const buckets = Array.from({ length: bucketCount }, (): number[] => []);
  const characters: Character[] = [];
  const outlines = new Uint32Array(namesByEntry.length);

  namesByEntry.forEach((names, entry) => {
    if (continuesRun(entry)) return;
    const file = (first: number, second?: number, third?: number) => {
      const bucket = buckets[hashGram(first, second, third) & (bucketCount - 1)];
      if (bucket[bucket.length - 1] !== entry) bucket.push(entry);
    };
    for (const name of names) {
      let [last, beforeLast]: (Character | undefined)[] = [];
      let startsWord = true;
      for (let at = 0; at < name.length; at++) {
        const unit = name.charCodeAt(at);
        const character = (characters[unit] ??= describeCharacter(unit));
        const { folded, letters } = character;
        if (!folded) {
          startsWord = true;
          continue;
        }
        for (const first of last ? [] : [folded, ...letters]) {
          outlines[entry] |= outlineBit(fold(name).length, first);
        }
        if (folded >= ASCII_END) file(folded);
        if (folded >= ASCII_END && last && last.folded >= ASCII_END) file(last.folded, folded);
        for (const letter of letters) {
          if (startsWord) file(letter);
          for (const second of last?.letters ?? []) {
            file(second, letter);
            for (const first of beforeLast?.letters ?? []) file(first, second, letter);
          }
        }
        [last, beforeLast, startsWord] = [character, last, false];
      }
    }
  });

  const used = characters.filter(({ folded }) => folded);
  const postings = packBlobs(buckets.map(packSteps));
  return {
    outlines,
    characters: used.map(({ unit }) => unit),
    characterFolds: used.map(({ folded }) => folded),
    characterReadings: used.map(({ readings }) => readings),
    postingStarts: postings.starts,
    postings: postings.bytes,
  };
}
