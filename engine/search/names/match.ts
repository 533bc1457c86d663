import { NAME_END, type Places } from '../places';
import { Match } from '../ranking';
import { MAX_TEXT_UNITS } from '../storage/texts';
import { damagedIndex } from '../storage/varints';
import { isDigit, isLetter } from '../text/fold';
import { RARE_READING, SYLLABLE_BITS, SYLLABLE_MASK } from '../text/syllables';
import type { SearchResult } from '../types';
import type { Pattern } from './patterns';

export const NO_MATCH = -Infinity;

const END_UNIT = NAME_END.charCodeAt(0);
/** A part of the name that is shown beats the same part of another name for the place. */
const OTHER_NAME_POINTS = -3;

export type Marks = SearchResult['matched'];

/**
 * The points for the best match of a pattern among an entry's names. `marks` receives where it lies
 * in the first name. This runs for every candidate of every keystroke, so it allocates nothing.
 */
export function matchPattern(places: Places, entry: number, pattern: Pattern, marks?: Marks) {
  const { nameUnits, folds, readings } = places;
  const first = places.nameStarts[entry];
  const last = places.nameStarts[entry + 1];
  if (last - first > MAX_TEXT_UNITS) throw damagedIndex();
  const slots = pattern.length;
  const { unit: openingUnit, syllables: openingSyllables } = pattern[0];
  let best = NO_MATCH;
  let isFirstName = true;
  let before = 0;

  for (let start = first; start + slots < last; start++) {
    const opening = folds[nameUnits[start]];
    if (opening === 0) {
      if (nameUnits[start] === END_UNIT) {
        isFirstName = false;
        before = 0;
      }
      continue;
    }
    before++;
    if (opening !== openingUnit) {
      if (openingSyllables === undefined) continue;
      // Most characters have one reading, which settles it here.
      const reading = readings[nameUnits[start]];
      if (reading <= SYLLABLE_MASK && !openingSyllables[reading]) continue;
    }

    let at = start;
    let filled = 0;
    let points = 0;
    while (filled < slots && at < last) {
      const unit = nameUnits[at++];
      const folded = folds[unit];
      if (folded === 0) {
        if (unit === END_UNIT) break;
        continue;
      }
      const slot = pattern[filled];
      if (folded !== slot.unit) {
        const syllables = slot.syllables;
        if (syllables === undefined) break;
        let left = readings[unit];
        while (left > 0 && !syllables[left & SYLLABLE_MASK]) left >>>= SYLLABLE_BITS;
        if (!(left > 0)) break;
        if (points === 0) points = Match.bySound;
        if (left & RARE_READING) points += Match.rareReading;
      }
      filled++;
    }
    if (filled < slots) continue;

    let after = 0;
    for (let rest = at; rest < last && nameUnits[rest] !== END_UNIT; rest++) {
      if (folds[nameUnits[rest]] !== 0) after++;
    }
    // One initial is no sign that a one-character name is meant.
    if (before === 1 && after === 0 && (slots > 1 || points === 0)) {
      points += Match.whole;
    } else {
      const previous = before === 1 ? 0 : folds[nameUnits[start - 1]];
      const isMidWord =
        (isLetter(previous) && isLetter(opening)) || (isDigit(previous) && isDigit(opening));
      if (isMidWord) points += Match.midWord;
      else points += before === 1 ? Match.start : after === 0 ? Match.end : Match.inside;
      points += (Match.coverage * slots) / (before - 1 + slots + after);
      if (!isFirstName) points += OTHER_NAME_POINTS;
    }
    if (points > best) {
      if (marks && isFirstName && best === NO_MATCH) marks.push([start - first, at - first]);
      best = points;
    }
  }
  return best;
}

/** At least this share of the typed characters must be in the name. */
const LEAST_SHARE = 0.6;
const LOOSE_POINTS = { typedShare: 60, nameShare: 18, inOrder: 8, base: -66 };

/**
 * The points for a name that holds most of a word's characters, though not in one run: a short
 * form such as 北市圖, or a name typed with words that the map's name lacks.
 */
export function matchLoosely(places: Places, entry: number, word: string, marks?: Marks): number {
  const { nameUnits, folds } = places;
  const first = places.nameStarts[entry];
  const last = Math.min(places.nameStarts[entry + 1], first + MAX_TEXT_UNITS);
  let best = NO_MATCH;
  let isFirstName = true;
  let [length, shared, inOrder, used, previous] = [0, 0, 0, 0, -1];
  for (let at = first; at < last; at++) {
    const folded = folds[nameUnits[at]];
    if (folded) {
      length++;
      let typed = 0;
      while (typed < word.length && (word.charCodeAt(typed) !== folded || used & (1 << typed))) {
        typed++;
      }
      if (typed === word.length) continue;
      used |= 1 << typed;
      shared++;
      if (typed > previous) inOrder++;
      previous = typed;
      if (isFirstName) marks?.push([at - first, at - first + 1]);
    } else if (nameUnits[at] === END_UNIT) {
      if (shared >= Math.max(Math.min(word.length, 3), word.length * LEAST_SHARE)) {
        const points =
          LOOSE_POINTS.base +
          (LOOSE_POINTS.typedShare * shared) / word.length +
          (LOOSE_POINTS.nameShare * shared) / length +
          (LOOSE_POINTS.inOrder * inOrder) / shared;
        best = Math.max(best, points);
      }
      length = shared = inOrder = used = 0;
      previous = -1;
      isFirstName = false;
    }
  }
  return best;
}

/** Sorts marks, and joins those that touch. */
export function joinMarks(marks: Marks): Marks {
  if (marks.length < 2) return marks;
  const joined: Marks = [];
  for (const [start, end] of marks.sort((a, b) => a[0] - b[0])) {
    const last = joined.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else joined.push([start, end]);
  }
  return joined;
}
