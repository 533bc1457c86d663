import { distanceM, type LatLon } from '../../geo/point';
import { PlaceFlag } from '../places';
import { Match, distancePoints, importancePoints } from '../ranking';
import { fold } from '../text/fold';
import type { PlaceCategory } from '../types';
import type { Ranked, Shortlist } from './shortlist';

// Importance counts twice for a whole name, which is too much for a name that many places share.
// Only the other results show that it is one.

// prettier-ignore
const BUSINESSES: readonly PlaceCategory[] = [
  'convenience', 'supermarket', 'mall', 'shop', 'restaurant', 'cafe', 'fuel', 'pharmacy', 'bank',
];
/** This many businesses of one name in a list are a chain. */
const CHAIN_BRANCHES = 10;
/** A place this important may own a plain name, as Taipei's zoo does 動物園. */
const WELL_KNOWN_IMPORTANCE = 45;

export const importanceOf = ({ places, entry }: Ranked) => places.importance[entry];
const categoryOf = ({ places, entry }: Ranked) => places.category(entry);
const namesOf = ({ places, entry }: Ranked) => places.names(entry).map(fold);
export const isBusiness = (one: Ranked) => BUSINESSES.includes(categoryOf(one));

/** A 7-Eleven that is mapped as a department store is worth no longer a drive than the others. */
function levelBranches(list: Shortlist, branches: Ranked[], near: LatLon): void {
  if (branches.length < CHAIN_BRANCHES) return;
  const usual = branches.map(importanceOf).sort((a, b) => a - b)[branches.length >> 1];
  for (const branch of branches.filter((one) => importanceOf(one) > usual)) {
    const metres = distanceM(near, branch.places.point(branch.entry));
    const worth = (importance: number) =>
      importancePoints(importance, true) + distancePoints(importance, metres);
    list.demote(branch, worth(importanceOf(branch)) - worth(usual));
  }
}

/** 新竹縣立體育館 is 體育館 for short, but no more so than the hall of that name next door. */
function levelPlainNames(list: Shortlist, named: Ranked[]): void {
  if (named.length === 0) return;
  const plainNames = list.ranked
    .filter(({ places, entry }) => places.flags[entry] & PlaceFlag.plainName)
    .map((one) => namesOf(one)[0]);
  for (const one of plainNames.length > 0 ? named : []) {
    if (importanceOf(one) >= WELL_KNOWN_IMPORTANCE || categoryOf(one) === 'road') continue;
    if (!namesOf(one).some((name) => plainNames.includes(name))) continue;
    list.demote(one, importancePoints(importanceOf(one), false) - Match.plainName);
  }
}

/** Keeps a far place from passing near ones of the same common name. */
export function levelNamesakes(list: Shortlist, near: LatLon): void {
  const named = list.ranked.filter((one) => one.isWhole && one.matcher.mostPoints !== Match.kind);
  const others = named.filter((one) => !isBusiness(one));
  levelBranches(list, named.filter(isBusiness), near);
  levelPlainNames(list, others);
}
