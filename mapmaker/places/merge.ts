import { distanceM } from '@shunlu/engine/geo/point';
import { fold } from '@shunlu/engine/search/text/fold';
import { asGuideCategory } from './attractions';
import type { Draft } from './draft';
import { bareName, chainOf, partsOfName } from './otherNames';
import { indexPoints } from './pointIndex';

/** A longer name for the same thing, such as 松山奉天宮 for 奉天宮, must be about on top of it. */
const LOOSE_TWIN_M = 200;
const TWIN_M = 600;
/** The list's point for a lake, a trail or an airport can be far from the map's. */
const FARTHEST_TWIN_M = 3000;

/** A sight that the map has too is likelier to be a known one. */
const MAPPED_POINTS = 4;

/** These go by the name of whatever they stand beside. */
const NAMESAKES = /^(town|road|metro|parking|toilets|interchange)$/;

/** To a driver these are what they are first, and sights second. */
const FIRST_OF_ALL = /^(station|airport|restArea|university|hospital|mall|hotel)$/;

/** The list has 十分瀑布公園 where the map has 十分瀑布. */
const GROUNDS_AT_END = /(公園|(國家)?風景(特定)?區|園區|遊憩區|[渡度]假區|商圈|(民俗)?文物館)$/;

function absorb(kept: Draft, twin: Draft): void {
  kept.otherNames.push(twin.name, ...twin.otherNames);
  kept.nameEn ??= twin.nameEn;
  kept.street ??= twin.street;
  kept.isWellKnown ??= twin.isWellKnown;
  kept.importance = Math.max(kept.importance, twin.importance);
  const longest = kept.attraction?.description.length ?? -1;
  if (twin.attraction && twin.attraction.description.length > longest)
    kept.attraction = twin.attraction;
}

function mayBeOne(a: Draft, b: Draft): boolean {
  if (a.category === b.category) return true;
  const categories = [a.category, b.category];
  if (categories.includes('town') || categories.includes('road')) return false;
  if (categories.includes('metro') && categories.includes('station')) return true;
  return categories.includes('building') || !categories.some((one) => NAMESAKES.test(one));
}

/** 澎湖機場 and 澎湖航空站 are one place, but each terminal is its own. */
const isAirport = ({ category, name }: Draft) => category === 'airport' && !name.endsWith('航廈');

function keyOf(draft: Draft): string {
  if (isAirport(draft)) return draft.category;
  if (/^(road|town|interchange)$/.test(draft.category)) return fold(draft.name);
  return chainOf(draft)?.[0] ?? bareName(draft.name.replace(/車站$/, '站'));
}

/** Of two names for a place, the one with more Chinese in it says more, and is the one on its sign. */
const fullness = ({ name }: Draft) => name.replace(/[ -~]/g, '').length;

/** One entry for a place that is mapped as a node, a building and its grounds. */
export function mergeDuplicates(drafts: Draft[]): Draft[] {
  const byName = new Map<string, Draft[]>();
  for (const draft of drafts) {
    const key = keyOf(draft);
    if (!byName.get(key)?.push(draft)) byName.set(key, [draft]);
  }
  const absorbed = new Set<Draft>();
  for (const namesakes of byName.values()) {
    if (namesakes.length === 1) continue;
    namesakes.sort((a, b) => b.importance - a.importance || fullness(b) - fullness(a));
    const around = indexPoints(namesakes);
    const kept = new Set<Draft>();
    for (const draft of namesakes) {
      if (absorbed.has(draft)) continue;
      kept.add(draft);
      // A large lake comes in pieces, each of which reaches only the next.
      const pieces = [draft];
      for (const piece of pieces) {
        for (const twin of around(piece, piece.extentM)) {
          if (kept.has(twin) || absorbed.has(twin) || !mayBeOne(draft, twin)) continue;
          absorb(draft, twin);
          absorbed.add(twin);
          if (twin.category === 'nature') pieces.push(twin);
        }
      }
    }
  }
  return drafts.filter((draft) => !absorbed.has(draft));
}

const folded = new WeakMap<Draft, string[]>();

function foldedNames(place: Draft): string[] {
  const { name, otherNames } = place;
  const names = folded.get(place) ?? [name, bareName(name), ...otherNames].map(fold);
  folded.set(place, names);
  return names;
}

function isTwin(attraction: Draft, keys: string[], place: Draft): boolean {
  const metres = distanceM(attraction, place);
  if (metres > Math.max(TWIN_M, place.extentM)) return false;
  if (isAirport(place) && /(機場|航空站)$/.test(attraction.name)) return true;
  const isSight = asGuideCategory(place.category) !== undefined || place.category === 'building';
  const isLonger = (name: string) => keys[0].endsWith(name) || name.endsWith(keys[0]);
  const isAlike = (name: string) =>
    keys.includes(name) || (metres < LOOSE_TWIN_M && isLonger(name));
  return foldedNames(place).some(
    (name) => name === keys[0] || (isSight && name.length > 2 && isAlike(name))
  );
}

/** Folds each attraction's twins on the map into it. */
export function mergeAttractions(attractions: Draft[], places: Draft[]): Draft[] {
  const candidates = places.filter(({ category }) => !NAMESAKES.test(category));
  const smallAround = indexPoints(candidates.filter(({ extentM }) => extentM <= TWIN_M));
  const largeAround = indexPoints(candidates.filter(({ extentM }) => extentM > TWIN_M));
  const absorbed = new Set<Draft>();
  for (const attraction of attractions) {
    const { name } = attraction;
    const keys = [name, bareName(name), name.replace(GROUNDS_AT_END, ''), ...partsOfName(name)].map(
      fold
    );
    const twins = [...smallAround(attraction, TWIN_M), ...largeAround(attraction, FARTHEST_TWIN_M)]
      .filter((place) => !absorbed.has(place) && isTwin(attraction, keys, place))
      .sort((a, b) => b.importance - a.importance);
    for (const twin of twins) {
      absorb(attraction, twin);
      absorbed.add(twin);
    }
    const [best] = twins;
    if (!best) continue;
    if (!attraction.isWellKnown) attraction.importance += MAPPED_POINTS;
    if (FIRST_OF_ALL.test(best.category)) {
      attraction.otherNames.push(attraction.name);
      Object.assign(attraction, { name: best.name, category: best.category });
    }
    if (attraction.category === 'attraction') {
      attraction.category = asGuideCategory(best.category) ?? 'attraction';
    }
    // The map places a building better, but its point for a lake or a peak is not where cars go.
    if (best.category !== 'nature') {
      Object.assign(attraction, { lat: best.lat, lon: best.lon, district: best.district });
    }
  }
  return [...attractions, ...places.filter((place) => !absorbed.has(place))];
}
