import { z } from 'zod';
import { readJson } from '../format/json';
import { perMap } from '../format/regionMap';
import { REGIONS } from '../geo/coverage';
import { damagedIndex } from './storage/varints';
import { fold, isLetter } from './text/fold';

const nameSchema = z.object({ zh: z.string(), en: z.string() });

/** Every package lists all of Taiwan's districts, so it can tell which region an address needs. */
const districtsSchema = z.array(
  z.object({ code: z.int(), county: nameSchema, name: nameSchema, region: z.enum(REGIONS) })
);

export type District = z.infer<typeof districtsSchema>[number];

export const districtsOf = perMap((map) => readJson(districtsSchema, map.section('districts')));

export function districtAt(districts: District[], index: number): District {
  if (!(index < districts.length)) throw damagedIndex();
  return districts[index];
}

export function fullName({ county, name }: District): string {
  return county.zh + name.zh;
}

/** The districts that a typed county or district may mean: 中正區 is in two cities. */
export interface Area {
  codes: ReadonlySet<number>;
  level: 'county' | 'district';
  /** Typed with its ending, as in 大同區, and so not the start of a name like 大同電器. */
  isFormal: boolean;
}

// prettier-ignore
const OTHER_NAMES: Record<string, string[]> = {
  臺北市: ['北市'], 新北市: ['臺北縣', '北縣'], 桃園市: ['桃園縣', '桃市', '桃縣'], 基隆市: ['基市'],
  臺中市: ['臺中縣', '中市', '中縣'], 臺南市: ['臺南縣', '南市', '南縣'], 高雄市: ['高雄縣', '高市', '高縣'],
  新竹市: ['竹市'], 新竹縣: ['竹縣'], 嘉義市: ['嘉市'], 嘉義縣: ['嘉縣'],
  那瑪夏區: ['三民鄉'], 中西區: ['中區', '西區'],
};

export const EVERYDAY_NAMES: Record<string, string[]> = {
  連江縣: ['馬祖', 'Matsu'],
  琉球鄉: ['小琉球'],
};

/** A district that was promoted, as 板橋市 was to 板橋區, still gets mail under the old ending. */
const DISTRICT_ENDINGS = ['區', '市', '鎮', '鄉'];
const ENGLISH_ENDING = / (City|County|District|Township)$/;
const LONGEST_NAME = 24;

/** Areas by their folded names. The mere start of a name is a key too, with no areas. */
export type AreaNames = ReadonlyMap<string, readonly Area[]>;

export const areaNamesOf = perMap((map): AreaNames => {
  const names = new Map<string, (Area & { codes: Set<number> })[]>();
  const keys = new Map<string, string>();
  function add(name: string, code: number, level: Area['level'], isFormal: boolean) {
    const key = keys.get(name) ?? fold(name);
    keys.set(name, key);
    const areas = names.get(key) ?? [];
    names.set(key, areas);
    const known = areas.find((area) => area.level === level);
    if (known) known.codes.add(code);
    else areas.push({ codes: new Set([code]), level, isFormal });
  }
  for (const { code, county, name } of districtsOf(map)) {
    for (const [{ zh, en }, level] of [
      [county, 'county'],
      [name, 'district'],
    ] as const) {
      const stem = zh.slice(0, -1);
      const endings = level === 'district' && stem.length > 1 ? DISTRICT_ENDINGS : [zh.slice(-1)];
      for (const ending of endings) add(stem + ending, code, level, true);
      for (const other of [en, ...(OTHER_NAMES[zh] ?? [])]) add(other, code, level, true);
      if (stem.length < 2) continue;
      for (const short of [stem, en.replace(ENGLISH_ENDING, ''), ...(EVERYDAY_NAMES[zh] ?? [])]) {
        add(short, code, level, false);
      }
    }
  }
  for (const key of keys.values()) {
    for (let end = key.length - 1; end > 0 && !names.has(key.slice(0, end)); end--) {
      names.set(key.slice(0, end), []);
    }
  }
  return names;
});

function narrowed(outer: Area | undefined, inner: Area): Area | undefined {
  if (!outer) return inner;
  const codes = new Set([...inner.codes].filter((code) => outer.codes.has(code)));
  const level = outer.level === 'district' ? outer.level : inner.level;
  if (codes.size > 0) return { codes, level, isFormal: inner.isFormal };
  // People say 台北板橋 and 新竹市竹北市, where the district is the part to trust.
  const isMisplaced = outer.level !== level && (inner.isFormal || !outer.isFormal);
  return isMisplaced ? inner : undefined;
}

export interface AreaSplit {
  area: Area;
  rest: string;
}

/** A postcode may stand between the county and the district. */
const GAP = /^ ?(\d{3,6} ?(?=\D))?/;

function splitsWord(words: string, at: number): boolean {
  return isLetter(words.charCodeAt(at - 1)) && isLetter(words.charCodeAt(at));
}

/** Each way to read a county and a district off the start of folded words. */
export function leadingAreas(
  names: AreaNames,
  words: string,
  outer?: Area,
  depth = 0
): AreaSplit[] {
  const splits: AreaSplit[] = [];
  let name = '';
  // A pasted address may give its county and district twice.
  for (let end = 1; depth < 4 && end <= Math.min(words.length, LONGEST_NAME); end++) {
    if (words[end - 1] === ' ') continue;
    name += words[end - 1];
    const named = names.get(name);
    if (!named) break;
    if (named.length === 0 || splitsWord(words, end)) continue;
    const areas = named.flatMap((area) => narrowed(outer, area) ?? []);
    // The second name of 桃園縣桃園市 is the district.
    if (outer) areas.sort((a, b) => a.codes.size - b.codes.size).splice(1);
    for (const area of areas) {
      const rest = words.slice(end);
      splits.push({ area, rest: rest.trimStart() });
      splits.push(...leadingAreas(names, rest.replace(GAP, ''), area, depth + 1));
    }
  }
  return splits;
}

/** Each way to read an area off the end of folded words, as in 全家 礁溪. */
export function trailingAreas(names: AreaNames, words: string): AreaSplit[] {
  const splits: AreaSplit[] = [];
  for (let start = Math.max(1, words.length - LONGEST_NAME); start < words.length - 1; start++) {
    if (words[start] === ' ' || splitsWord(words, start)) continue;
    for (const { area, rest } of leadingAreas(names, words.slice(start))) {
      if (!rest) splits.push({ area, rest: words.slice(0, start).trimEnd() });
    }
  }
  return splits;
}
