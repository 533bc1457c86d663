import { packColumns } from '@shunlu/engine/format/columns';
import { UNITS_PER_DEGREE } from '@shunlu/engine/geo/point';
import type { District } from '@shunlu/engine/search/areas';
import { NAME_END, PLACES_LAYOUT, PlaceFlag } from '@shunlu/engine/search/places';
import { MAX_IMPORTANCE } from '@shunlu/engine/search/ranking';
import { packTexts } from '@shunlu/engine/search/storage/texts';
import { PLACE_CATEGORIES } from '@shunlu/engine/search/types';
import { Interned, compareTexts } from '../text/interned';
import type { Attraction, Draft } from './draft';
import { indexNames } from './nameIndex';
import { allNames, chainOf, piecesOf } from './otherNames';

const categoryOrder = ({ category }: Draft) => PLACE_CATEGORIES.indexOf(category);

/** A name that ends this many others is a kind of place rather than a name. */
const PLAIN_ENDING_COUNT = 12;

function plainNames(entries: Draft[]): Set<string> {
  const counts = new Map(entries.map(({ name }) => [name, 0]));
  for (const name of counts.keys()) {
    for (let start = 1; start < name.length; start++) {
      const count = counts.get(name.slice(start));
      if (count !== undefined) counts.set(name.slice(start), count + 1);
    }
  }
  return new Set([...counts].flatMap(([name, count]) => (count >= PLAIN_ENDING_COUNT ? name : [])));
}

function flagsOf(draft: Draft, plain: Set<string>): number {
  const { name, category, attraction, street, nameEn, seat, isWellKnown } = draft;
  const isPlain =
    plain.has(piecesOf(name)[0]) && !isWellKnown && !seat && category !== 'road' && !chainOf(draft);
  return (
    (isPlain ? PlaceFlag.plainName : 0) |
    (attraction ? PlaceFlag.attraction : 0) |
    (street ? PlaceFlag.addressed : 0) |
    (nameEn ? PlaceFlag.english : 0) |
    (seat ? PlaceFlag[seat] : 0)
  );
}

/** A draft with all its names, as the section stores them. */
export interface Entry extends Draft {
  names: string[];
  flags: number;
}

/** By category and then by names, so that a chain's branches are one run, which is indexed once. */
export function toEntries(drafts: Draft[], districts: readonly District[]): Entry[] {
  const plain = plainNames(drafts);
  const named = drafts.map((draft) => {
    const names = allNames(draft, districts[draft.district], plain);
    return { draft, names, order: categoryOrder(draft), text: names.join(NAME_END) };
  });
  type Named = (typeof named)[number];
  const compare = (a: Named, b: Named) => a.order - b.order || compareTexts(a.text, b.text);
  return named.sort(compare).map(({ draft, names }, at) => {
    const run = at > 0 && compare(named[at - 1], named[at]) === 0 ? PlaceFlag.sameNames : 0;
    return Object.assign(draft, { names, flags: flagsOf(draft, plain) | run });
  });
}

export function packPlaces(
  entries: Entry[],
  guide: Attraction[],
  streetBeside: (draft: Draft) => string | undefined
): Uint8Array {
  const namesByEntry = entries.map((entry) => entry.names);
  const names = packTexts(namesByEntry.map((own) => own.join(NAME_END) + NAME_END));
  const streets = new Interned();
  const street = entries.map((draft) => streets.indexOf(draft.street ?? streetBeside(draft) ?? ''));
  const streetTexts = packTexts(streets.texts);
  const slots = new Map(guide.map((attraction, slot) => [attraction, slot]));
  const orders = entries.map(categoryOrder);
  const ends = PLACE_CATEGORIES.map((_, at) => orders.findLastIndex((order) => order <= at) + 1);

  return packColumns(PLACES_LAYOUT, {
    categoryStarts: [0, ...ends],
    lat: entries.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE)),
    lon: entries.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE)),
    district: entries.map(({ district }) => district),
    importance: entries.map(({ importance }) => Math.min(importance, MAX_IMPORTANCE)),
    flags: entries.map(({ flags }) => flags),
    nameStarts: names.starts,
    nameUnits: names.units,
    street,
    streetStarts: streetTexts.starts,
    streetUnits: streetTexts.units,
    seats: entries.flatMap(({ seat }, entry) => (seat ? entry : [])),
    attractions: entries.flatMap(({ attraction }, entry) => (attraction ? entry : [])),
    guideSlots: entries.flatMap(({ attraction }) => (attraction && slots.get(attraction)) ?? []),
    ...indexNames(namesByEntry, (entry) => (entries[entry].flags & PlaceFlag.sameNames) !== 0),
  });
}
