import { lengthBit, type Places } from '../places';
import { Match } from '../ranking';
import type { PlaceCategory } from '../types';
import { ASCII_END, bucketOf } from './grams';
import { NO_MATCH, matchLoosely, matchPattern, type Marks } from './match';
import { isFewLetters, rarestBucket, type Pattern } from './patterns';
import { bytesOf, entriesBetween, entriesIn } from './postings';

/** One way of matching typed text against entries. */
export interface Matcher {
  /** Every entry that may match. The list lasts until the next one is asked for. */
  candidates(places: Places): Int32Array;
  points(places: Places, entry: number, marks?: Marks): number;
  /** The `lengthBit`s of the names that it can match whole. */
  wholeLengths: number;
  /** The most that it gives for anything but a whole name. */
  mostPoints: number;
  /** The text is so short that it spells many whole names by sound. */
  isVague: boolean;
}

/** Every word is in one of the entry's names, in any order. A word has one or more patterns. */
export function allWords(words: Pattern[][]): Matcher {
  let [longest, wholeLengths] = [0, 0];
  for (const patterns of words) {
    for (const { length } of patterns) {
      longest = Math.max(longest, length);
      wholeLengths |= lengthBit(length);
    }
  }
  return {
    wholeLengths,
    mostPoints: Match.start + (Match.coverage * longest) / (longest + 1),
    isVague: words.length === 1 && isFewLetters(words[0][0]),
    candidates(places) {
      const rarest = words
        .map((patterns) => patterns.map((pattern) => rarestBucket(places, pattern)))
        .reduce((least, next) => (bytesOf(places, next) < bytesOf(places, least) ? next : least));
      return entriesIn(places, rarest);
    },
    points(places, entry, marks) {
      let sum = 0;
      for (let word = 0; word < words.length && sum > NO_MATCH; word++) {
        const patterns = words[word];
        let best = NO_MATCH;
        for (let at = 0; at < patterns.length; at++) {
          const points = matchPattern(places, entry, patterns[at], marks);
          if (points > best) best = points;
        }
        sum += best;
      }
      return sum / words.length;
    },
  };
}

/** Loose matching keeps one bit for each typed character. */
const LONGEST_LOOSE_WORD = 30;
/** A name that holds most of a word almost surely holds one of its three rarest characters. */
const RAREST_CHARACTERS = 3;

export function mostCharacters(typed: string): Matcher {
  const word = typed.slice(0, LONGEST_LOOSE_WORD);
  const units = word.split('').map((character) => character.charCodeAt(0));
  return {
    wholeLengths: 0,
    mostPoints: Match.start,
    isVague: false,
    candidates(places) {
      const buckets = units
        .filter((unit) => unit >= ASCII_END)
        .map((unit) => bucketOf(places.bucketCount, unit))
        .sort((a, b) => places.postingBytes(a) - places.postingBytes(b));
      // A name must hold all of three characters, and three of four.
      const needed = Math.max(1, Math.min(word.length - 2, RAREST_CHARACTERS));
      return entriesIn(places, buckets.slice(0, needed));
    },
    points: (places, entry, marks) => matchLoosely(places, entry, word, marks),
  };
}

/** Every place of a kind. `word` is only for marking the names that hold it. */
export function ofKind(categories: readonly PlaceCategory[], word: Pattern): Matcher {
  return {
    wholeLengths: 0,
    mostPoints: Match.kind,
    isVague: false,
    candidates: (places) => entriesBetween(categories.map(places.ofCategory)),
    points(places, entry, marks) {
      if (marks) matchPattern(places, entry, word, marks);
      return Match.kind;
    },
  };
}
