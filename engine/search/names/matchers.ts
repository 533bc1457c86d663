import type { Places } from '../places';
import { Match } from '../ranking';
import type { PlaceCategory } from '../types';
import { ASCII_END, hashGram, outlineBit } from './grams';
import { NO_MATCH, matchLoosely, matchPattern, type Marks } from './match';
import { gramsOf, isFewLetters, type Pattern } from './patterns';
import { runsBetween, runsHolding } from './postings';

/** One way of matching typed text against entries. */
export interface Matcher {
  /** The first entry of every run that may match. The list lasts until the next one is asked for. */
  candidates(places: Places): Int32Array;
  points(places: Places, entry: number, marks?: Marks): number;
  /** The `outlineBit`s of the names that it can match whole. */
  wholeOutlines: number;
  /** The most that it gives for anything but a whole name. */
  mostPoints: number;
  /** The text is so short that it spells many whole names by sound. */
  isVague: boolean;
}

/** A name that has all the words holds all the grams of one of these sets. */
function gramSetsOf(words: Pattern[][]): number[][] {
  if (words.length === 1) return words[0].map(gramsOf);
  const longest = words.reduce((best, next) => (next[0].length > best[0].length ? next : best));
  // A lone letter is indexed only where a word starts, so it rules nothing out.
  const others = words.filter((word) => word !== longest && word.length === 1);
  const sure = others.flatMap(([only]) =>
    only.length > 1 || !only[0].letter ? gramsOf(only) : []
  );
  return longest.map((pattern) => gramsOf(pattern).concat(sure));
}

/** Every word is in one of the entry's names, in any order. A word has one or more patterns. */
export function allWords(words: Pattern[][]): Matcher {
  let longest = 0;
  let wholeOutlines = 0;
  for (const patterns of words) {
    for (const pattern of patterns) {
      longest = Math.max(longest, pattern.length);
      wholeOutlines |= outlineBit(pattern.length, pattern[0].letter || pattern[0].unit);
    }
  }
  const gramSets = gramSetsOf(words);
  return {
    wholeOutlines,
    mostPoints: Match.start + (Match.coverage * longest) / (longest + 1),
    isVague: words.length === 1 && isFewLetters(words[0][0]),
    candidates: (places) => runsHolding(places, gramSets),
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
    wholeOutlines: 0,
    mostPoints: Match.start,
    isVague: false,
    candidates(places) {
      const grams = units
        .filter((unit) => unit >= ASCII_END)
        .map((unit) => hashGram(unit))
        .sort((a, b) => places.postingBytes(a) - places.postingBytes(b));
      // A name must hold all of three characters, and three of four.
      const needed = Math.max(1, Math.min(word.length - 2, RAREST_CHARACTERS));
      return runsHolding(
        places,
        grams.slice(0, needed).map((gram) => [gram])
      );
    },
    points: (places, entry, marks) => matchLoosely(places, entry, word, marks),
  };
}

/** Every place of a kind. `word` is only for marking the names that hold it. */
export function ofKind(categories: readonly PlaceCategory[], word: Pattern): Matcher {
  return {
    wholeOutlines: 0,
    mostPoints: Match.kind,
    isVague: false,
    candidates: (places) => runsBetween(places, categories.map(places.ofCategory)),
    points(places, entry, marks) {
      if (marks) matchPattern(places, entry, word, marks);
      return Match.kind;
    },
  };
}
