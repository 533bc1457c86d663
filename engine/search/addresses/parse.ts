import { leadingAreas, type Area, type AreaNames } from '../areas';
import { splitHouseNumber, type HouseNumber } from './houseNumber';
import { addressKey } from './spelling';

/** One way to read what stands before the house number. */
export interface AddressReading {
  area?: Area;
  /** Folded, and without 里 or 村, since villages change from one to the other. */
  village?: string;
  /** The street with its lane and alley. */
  path: string;
}

export interface TypedAddress {
  /** 大安路 starts like 大安區, so only the map can tell which reading is right. */
  readings: AddressReading[];
  neighbourhood?: number;
  /** The house number; more than one where 8號之13樓 hides where the floor begins. */
  houses: HouseNumber[];
  /** The number has no 號 yet, and may turn out to be a section's or a lane's. */
  isUnfinished: boolean;
}

const COUNTRY_AND_POSTCODE =
  /^(?:[地住]址)?(?:\d{3}(?:[之 ]?\d{2,3})? ?(?![\d號巷弄之街]|路(?!竹)))?(?:台灣省?(?!大道)|福建省)?(?:\d{3,6}(?![\d號巷弄之街]|路(?!竹)))?/;
const NEIGHBOURHOOD = /第?(\d{1,3})鄰/;
const FLOOR_AT_END = / ?(?:\d+[樓f]|[一二三四五六七八九十]+樓|b\d)(?:之?\d+)?$/;
const NUMBER_AT_END = /(\d)之?$/;
/** The rest of a list of doors, as in 8、10號. */
const LISTED_NUMBERS = /(\d)(?: \d+)+號/;
const LONGEST_VILLAGE = 5;
const MAX_LEADING_WORDS = 4;
const ESTATE = /[^縣市區鄉鎮里村鄰]{0,8}(?:[學技業體醫械]園區|工業區|加工出口區)(?=.+[路街道])/;
const HAS_DOOR = /[路街道里村].*[號号]/;

/** With no space after 8號之1, the digits of a floor run on from those of the sub-number. */
function withoutFloorDigits(house: HouseNumber, after: string): HouseNumber[] {
  if (!house.isSubLast || !/^[樓f]/.test(after)) return [house];
  const subs = [10, 100].map((floor) => Math.floor(house.sub / floor)).filter(Boolean);
  return subs.length > 0 ? subs.map((sub) => ({ ...house, sub })) : [house];
}

export function withVillages(area: Area | undefined, path: string): AddressReading[] {
  const readings: AddressReading[] = [{ area, path }];
  for (let end = 1; end <= LONGEST_VILLAGE && end < path.length; end++) {
    if (path[end] !== '里' && path[end] !== '村') continue;
    const [village, rest] = [path.slice(0, end), path.slice(end + 1)];
    readings.push({ area, village, path: rest });
    readings.push({ area, path: village + (path[end] === '里' ? '村' : '里') + rest });
  }
  return readings;
}

/** Where the address may begin in pasted text that has a name or a label before it. */
export function afterLeadingWords(text: string): string[] {
  if (!HAS_DOOR.test(text)) return [];
  return [...text.matchAll(/[\s,，:：;；。]+|.(?=..[縣市].{1,3}[區鄉鎮市])/g)]
    .map(({ 0: skipped, index }) => text.slice(index + skipped.length))
    .filter((rest) => HAS_DOOR.test(rest))
    .slice(0, MAX_LEADING_WORDS);
}

/** A business card names the science park or industrial estate, which is no part of the address. */
export function withoutEstate(text: string): string[] {
  return ESTATE.test(text) ? [text.replace(ESTATE, '')] : [];
}

/** An address caught between keystrokes, as 信義路五 and 信義路五段7ㄏ are, made whole. */
export function betweenKeystrokes(text: string): string[] {
  const whole = text
    .replace(/(\d\D*?)(?:[ㄅ-ㄩˊˇˋ˙]+|[a-z]{1,5})$/, '$1')
    .replace(/[路街道][一二三四五六七八九]$/, '$&段');
  return whole !== text && /[路街道里村]/.test(whole) ? [whole] : [];
}

export function parseAddress(areaNames: AreaNames, text: string): TypedAddress {
  const key = addressKey(text).replace(COUNTRY_AND_POSTCODE, '');
  const neighbourhood = Number(NEIGHBOURHOOD.exec(key)?.[1]) || undefined;
  const typed = key.replace(NEIGHBOURHOOD, '').replace(LISTED_NUMBERS, '$1號');
  const finished = splitHouseNumber(typed);
  const split =
    finished ?? splitHouseNumber(typed.replace(FLOOR_AT_END, '').replace(NUMBER_AT_END, '$1號'));

  const before = split?.before ?? typed;
  const areas = leadingAreas(areaNames, before);
  // Some write the area last: 中山路100號 板橋.
  const areaAfter = split && leadingAreas(areaNames, split.after).at(-1)?.area;
  // 桃園市永安里 is not one long village's name, which would leave the address with no county.
  const isVillageOnly = ({ village }: AddressReading) =>
    !village || !leadingAreas(areaNames, village).some(({ area, rest }) => area.isFormal && rest);
  return {
    readings: [
      ...withVillages(areaAfter, before),
      ...areas.flatMap(({ area, rest }) => withVillages(area, rest)),
    ].filter(isVillageOnly),
    neighbourhood,
    houses: split ? withoutFloorDigits(split.house, split.after) : [],
    isUnfinished: Boolean(split && !finished),
  };
}
