import { fullName, type District } from '@shunlu/engine/search/areas';
import { fold } from '@shunlu/engine/search/text/fold';
import { CHAINS } from './chains';
import type { Draft } from './draft';
import { SHORT_FORMS, SHORT_KINDS, WELL_KNOWN } from './wellKnown';

/** With names of 60 characters at most, this keeps an entry's text well within the format's limit. */
const MAX_NAMES = 24;

const OWNER_AT_START =
  /^(?:.*[財社]團法人|國立|私立|(?:..)?[縣市]立|..[縣市](?:私立|.{1,3}[區鄉鎮市]立?(?=...)))/;

function shortener(forms: Record<string, string>): (name: string) => string {
  const long = new RegExp(Object.keys(forms).join('|'), 'g');
  return (name) => name.replaceAll('台', '臺').replace(long, (form) => forms[form]);
}

const SHORTENERS = [shortener(SHORT_FORMS), shortener(SHORT_KINDS)];

const chains = new Map(
  Object.entries(CHAINS).map(([category, rows]) => [
    category,
    rows.map((row) => ({ names: row.split('|'), keys: row.split('|').map(fold) })),
  ])
);

/** All the names of the chain that a place belongs to. */
export function chainOf({ name, category }: Draft): string[] | undefined {
  const own = fold(name);
  const begins = (key: string) =>
    (own.startsWith(key) && !/^[a-z]{2}/.test(own.slice(key.length - 1))) ||
    (key.length > 5 && own.startsWith(key));
  return chains.get(category)?.find(({ keys }) => keys.some(begins))?.names;
}

/** The names within a name: 翁山英故居(九份茶坊), 最完整老街‧湖口老街, 松浦 Songpu, 國立臺灣文學館. */
export function partsOfName(name: string): string[] {
  const pieces = name
    .split(
      /[()（）﹙﹚‧．˙·・/_]|(?<=\p{Script=Han}) ?[-－—] ?|(?<=\p{Script=Han}) (?=[A-Z][a-z])/u
    )
    .map((piece) => piece.trim());
  return [...pieces, ...pieces.map((piece) => piece.replace(OWNER_AT_START, ''))].filter(
    (piece) => piece.length > 1 && piece !== name
  );
}

/** Every distinct name that finds a place: its own, its English one if it has one, then the rest. */
export function allNames(draft: Draft, { name: town, county }: District): string[] {
  const { name, nameEn, otherNames, category } = draft;
  if (category === 'road') return [name];
  const parts = partsOfName(name);
  // Locals leave out their own town: 鹿港天后宮 is 天后宮.
  const local = [town, county].flatMap(({ zh }) => {
    const stem = zh.slice(0, -1);
    const rest = name.replace('台', '臺').replace(new RegExp(`^${zh}?`), '');
    return stem.length > 1 && rest.length > 2 && /worship|school|market/.test(category) ? rest : [];
  });
  const short = [name, ...parts].flatMap((long) =>
    OWNER_AT_START.test(long) ? [] : SHORTENERS.map((shorten) => shorten(long))
  );
  const names = nameEn ? [name, nameEn] : [name];
  const seen = new Set(['', ...names.map(fold)]);
  for (const other of [...otherNames, ...(chainOf(draft) ?? []), ...short, ...parts, ...local]) {
    if (!seen.has(fold(other))) names.push(other);
    seen.add(fold(other));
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
    if (/road|metro|parking|toilets|shop|restaurant|cafe/.test(draft.category) || draft.seat)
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
    best.draft.otherNames.unshift(...names);
    best.draft.nameEn ??= names.find((name) => /[a-z]{3}/.test(name));
  }
}
