import { packColumns } from '@shunlu/engine/format/columns';
import { UNITS_PER_DEGREE } from '@shunlu/engine/geo/point';
import type { District } from '@shunlu/engine/search/areas';
import { NAME_END, PLACES_LAYOUT, PlaceFlag } from '@shunlu/engine/search/places';
import { packTexts } from '@shunlu/engine/search/storage/texts';
import { PLACE_CATEGORIES } from '@shunlu/engine/search/types';
import { Interned, compareTexts } from '../text/interned';
import type { Draft } from './draft';
import { indexNames } from './nameIndex';
import { allNames, chainOf, piecesOf } from './otherNames';

const categoryOrder = ({ category }: Draft) => PLACE_CATEGORIES.indexOf(category);

/** By category, then by name, which puts like names together and makes the index's steps short. */
export function inEntryOrder(drafts: Draft[]): Draft[] {
  return drafts
    .map((draft) => ({ draft, order: categoryOrder(draft) }))
    .sort((a, b) => a.order - b.order || compareTexts(a.draft.name, b.draft.name))
    .map(({ draft }) => draft);
}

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

export function packPlaces(
  entries: Draft[],
  districts: readonly District[],
  streetBeside: (draft: Draft) => string | undefined
): Uint8Array {
  const plain = plainNames(entries);
  const namesByEntry = entries.map((draft) => allNames(draft, districts[draft.district], plain));
  const names = packTexts(namesByEntry.map((own) => own.join(NAME_END) + NAME_END));
  const streets = new Interned();
  const street = entries.map((draft) => streets.indexOf(draft.street ?? streetBeside(draft) ?? ''));
  const streetTexts = packTexts(streets.texts);
  const orders = entries.map(categoryOrder);
  const ends = PLACE_CATEGORIES.map((_, at) => orders.findLastIndex((order) => order <= at) + 1);

  return packColumns(PLACES_LAYOUT, {
    categoryStarts: [0, ...ends],
    lat: entries.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE)),
    lon: entries.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE)),
    district: entries.map(({ district }) => district),
    importance: entries.map(({ importance }) => Math.min(importance, 100)),
    flags: entries.map((draft) => flagsOf(draft, plain)),
    nameStarts: names.starts,
    nameUnits: names.units,
    street,
    streetStarts: streetTexts.starts,
    streetUnits: streetTexts.units,
    seats: entries.flatMap(({ seat }, entry) => (seat ? entry : [])),
    ...indexNames(namesByEntry),
  });
}
