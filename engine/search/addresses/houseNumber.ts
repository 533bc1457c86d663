/** The part of an address that names the door, without its floor. */
export interface HouseNumber {
  number: number;
  /** The 1 of 8之1號 or 8號之1, or 0. */
  sub: number;
  /** Written 8號之1. */
  isSubLast: boolean;
  /** The rare rest: 臨 in 臨8號, 之3 in 8之1之3號, A in 8A號, 附1 in 8號附1. */
  mark: string;
}

/** A lane takes the number that a house would have there, so its mouth can stand in for a door. */
export const LANE_MOUTH = '巷口';

const PREFIXES = '臨建特';

// 建 and 特 also end names, so they are marks only straight after a street or on their own.
const WRITTEN =
  /^(.*?)(臨|(?:^|[路街段巷弄道里村鄰])[建特])?(\d+)(?:之(\d{1,4}))?((?:之\d{1,4}){0,3}[a-z甲乙丙丁]?(?:附\d{1,3})?)號(?![路街道].*號)(?:之(\d{1,4}))?(附\d{1,3}|臨)?(.*)$/i;

const LARGEST_NUMBER = 99_999;

/** Cuts a tidied address at its first 號 that is not part of a street's name, as in 五號路. */
export function splitHouseNumber(address: string) {
  const parts = WRITTEN.exec(address);
  if (!parts || Number(parts[3]) > LARGEST_NUMBER) return undefined;
  const [, before, prefix = '', number, sub, rest, lastSub, lastMark = '', after] = parts;
  const third = sub && lastSub ? `之${lastSub}` : '';
  const [first, last] = lastMark === '臨' ? [lastMark, ''] : [prefix.slice(-1), lastMark];
  const house: HouseNumber = {
    number: Number(number),
    sub: Number(sub ?? lastSub ?? 0),
    isSubLast: !sub && Number(lastSub) > 0,
    mark: first + rest.toUpperCase() + third + last,
  };
  return { before: before + prefix.slice(0, -1), house, after };
}

export function writeHouseNumber({ number, sub, isSubLast, mark }: HouseNumber): string {
  if (mark === LANE_MOUTH) return number + mark;
  const prefix = mark && PREFIXES.includes(mark[0]) ? mark[0] : '';
  const [, rest, annex] = /^([^附]*)(.*)$/.exec(mark.slice(prefix.length)) ?? [];
  const subs = (sub ? `之${sub}` : '') + rest;
  return prefix + number + (isSubLast ? `號${subs}` : `${subs}號`) + annex;
}
