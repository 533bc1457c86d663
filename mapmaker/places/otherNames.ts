import { NUMERALS } from '@shunlu/engine/search/addresses/spelling';
import { fullName, type District } from '@shunlu/engine/search/areas';
import { fold } from '@shunlu/engine/search/text/fold';
import { CHAINS } from './chains';
import type { Draft } from './draft';
import { ROAD_NICKNAMES, SHORT_FORMS, SHORT_KINDS, WELL_KNOWN } from './wellKnown';

/** With names of 60 characters at most, this keeps an entry's text well within the format's limit. */
const MAX_NAMES = 24;

const OWNER_AT_START =
  /^(?:.*[財社]團法人|國立|私立|(?:..)?[縣市]立|..[縣市](?:私立|.{1,3}[區鄉鎮市]立?(?=...)))/;

const OWNER_OR_COUNTY =
  /^(?:捷運(?=.+站$)|(?:[國私]立|(?:臺[北中南東]|新[北竹]|基隆|桃園|苗栗|彰化|南投|雲林|嘉義|高雄|屏東|宜蘭|花蓮|澎湖|金門|馬祖)[縣市]?立?)(?=...))/;

const CAMPUS_AT_END = /(?<=大學|醫院).{0,4}(校區|校本部|院區|總院)$/;

const GOES_BY_TOWN = /worship|school|market|heritage/;

function shortener(forms: Record<string, string>): (name: string) => string {
  const long = new RegExp(Object.keys(forms).join('|'), 'g');
  return (name) => name.replaceAll('台', '臺').replace(long, (form) => forms[form]);
}

const shortenKinds = shortener(SHORT_KINDS);
const SHORTENERS = [shortener(SHORT_FORMS), shortenKinds];

const chains = new Map(
  Object.entries(CHAINS).map(([category, rows]) => [
    category,
    rows.map((row) => ({ names: row.split('|'), keys: row.split('|').map(fold) })),
  ])
);

/** All the names of the chain that a place belongs to. */
export function chainOf({ name, category }: Draft): string[] | undefined {
  const own = fold(name);
  // OK begins OK超商, but not Okinawa.
  const begins = (key: string) =>
    own.startsWith(key) && (key.length > 5 || !/^[a-z]{2}/.test(own.slice(key.length - 1)));
  // A branch may put its town first: 台中大遠百.
  const fits = (key: string) =>
    begins(key) || (/^\p{Script=Han}{3}/u.test(key) && own.includes(key));
  return chains.get(category)?.find(({ keys }) => keys.some(fits))?.names;
}

/** The same for a place's formal and everyday names: 臺北市立兒童新樂園 and 台北兒童新樂園. */
export function bareName(name: string): string {
  return fold(shortenKinds(name).replace(OWNER_OR_COUNTY, '').replace(/總院$/, ''));
}

export function piecesOf(name: string): string[] {
  return name
    .split(
      /[()（）﹙﹚‧．˙·・/_]|(?<=\p{Script=Han}) ?[-－—] ?|(?<=\p{Script=Han}) (?=[A-Z][a-z])/u
    )
    .map((piece) => piece.trim());
}

/** The names within a name: 翁山英故居(九份茶坊), 最完整老街‧湖口老街, 松浦 Songpu, 國立臺灣文學館. */
export function partsOfName(name: string): string[] {
  const pieces = piecesOf(name).filter((piece, at) => at === 0 || piece.length > 2);
  return [...pieces, ...pieces.map((piece) => piece.replace(OWNER_AT_START, ''))].filter(
    (piece) => piece.length > 1 && piece !== name
  );
}

/** Every distinct name that finds a place: its own, its English one if it has one, then the rest. */
export function allNames(
  draft: Draft,
  { name: town, county }: District,
  plainNames: Set<string>
): string[] {
  const { name, nameEn, otherNames, category } = draft;
  if (category === 'road') {
    const short = name
      .replace(/(?<=..)[一二三四五六七八九]段$/, '')
      .replace(/^國道(\d+)號$/, '國$1');
    const spoken = (written: string) =>
      written.replace(/(?<=^國道?|^台)\d(?!\d)/, (digit) => NUMERALS[Number(digit)]);
    const nicknames = ROAD_NICKNAMES.get(name)?.split('|') ?? [];
    return [...new Set([name, short, spoken(name), spoken(short), ...nicknames])];
  }
  // A shop's brackets hold its branch, but a sight's hold another name for it.
  const [first] = piecesOf(name);
  const parts = partsOfName(draft.attraction ? name : first).concat(
    first,
    first.replace(CAMPUS_AT_END, '')
  );
  // Locals leave out their own town: 竹山紫南宮 is 紫南宮.
  const local = (GOES_BY_TOWN.test(category) ? [town, county] : [])
    .map(({ zh }) => first.replace('台', '臺').replace(new RegExp(`^${zh}?立?`), ''))
    .filter((rest) => rest.length > 2 && rest.length < first.length - 1 && !plainNames.has(rest));
  const short = parts.flatMap((long) =>
    SHORTENERS.map((shorten) => shorten(long.replace(OWNER_AT_START, '')))
  );
  const names = nameEn ? [name, nameEn] : [name];
  const seen = new Set(['', ...names.map(fold)]);
  for (const other of new Set([
    ...otherNames,
    ...(chainOf(draft) ?? []),
    ...short,
    ...parts,
    ...local,
  ])) {
    const key = fold(other);
    if (!seen.has(key)) names.push(other);
    seen.add(key);
  }
  return names.slice(0, MAX_NAMES);
}

/** Raises the places that everyone knows, and gives them their everyday names. */
export function markWellKnown(drafts: Draft[], districts: readonly District[]): void {
  const rows = WELL_KNOWN.map(([area, importance, listed]) => {
    const names = listed.split('|');
    return { area, importance, names, found: [] as { draft: Draft; order: number }[] };
  });
  const byName = new Map(
    rows.flatMap((row) => row.names.map((name, order) => [fold(name), { row, order }] as const))
  );
  for (const draft of drafts) {
    if (
      /road|metro|busStation|parking|toilets|shop|restaurant|cafe/.test(draft.category) ||
      draft.seat
    )
      continue;
    for (const [at, name] of [
      draft.name,
      ...partsOfName(draft.name),
      ...draft.otherNames,
    ].entries()) {
      const known = byName.get(fold(name));
      if (!known || !fullName(districts[draft.district]).includes(known.row.area)) continue;
      known.row.found.push({ draft, order: known.order * 2 + Math.min(at, 1) });
    }
  }
  for (const { found, importance, names } of rows) {
    const [best] = found.sort(
      (a, b) => a.order - b.order || b.draft.importance - a.draft.importance
    );
    if (!best) continue;
    best.draft.importance = importance;
    best.draft.isWellKnown = true;
    best.draft.otherNames.unshift(...names);
    best.draft.nameEn ??= names.find((name) => /[a-z]{3}/.test(name));
  }
}
