import { Varints, pushSigned, pushVarint } from '../storage/varints';
import type { HouseNumber } from './houseNumber';

// A street's record is its lanes, each a name and then its doors in number order. A door is stored
// as its difference from the last one on the same side, which takes under three bytes on average.

/** Doors are stored in hundred-thousandths of a degree: about a metre. */
export const DOOR_UNITS_PER_DEGREE = 1e5;

export interface Spot {
  y: number;
  x: number;
}

export interface Door extends HouseNumber, Spot {
  /** Its village's place in the section's list, where 0 is unknown. */
  village: number;
  /** Its 鄰, kept only where another door of the lane has the same number. */
  neighbourhood: number;
}

/** A lane that has no doors is placed by one with this number. */
export const NO_NUMBER = 0;

const HAS_SUB = 1;
const SUB_LAST = 2;
const HAS_DETAILS = 4;
/** Both steps are from -8 to 7, and share a byte. */
const SHORT_STEP = 8;
const FLAG_BITS = 4;

const LANE_NAME = /^(?:([1-9]\d{0,5})巷)?(?:([1-9]\d{0,5})弄)?(.*)$/;

function pushText(bytes: number[], text: string): void {
  pushVarint(bytes, text.length);
  for (let at = 0; at < text.length; at++) pushVarint(bytes, text.charCodeAt(at));
}

function nextText(record: Varints): string {
  let text = '';
  for (let left = record.next(); left > 0; left--) text += String.fromCharCode(record.next());
  return text;
}

/** What each lane's first door is measured from. */
export type Origin = Spot & { village: number };

function packDoors(doors: readonly Door[], origin: Origin): number[] {
  const bytes: number[] = [];
  const sides: Door[] = [];
  let lastNumber = 0;
  for (const door of doors) {
    const side = door.number & 1;
    const last = sides[side] ?? sides[side ^ 1] ?? origin;
    const [north, east] = [door.y - last.y, door.x - last.x];
    const isShort = ((north + 8) | (east + 8)) >>> 4 === 0;
    const hasDetails = door.village !== last.village || door.neighbourhood || door.mark;
    const flags =
      (door.sub ? HAS_SUB : 0) |
      (door.isSubLast ? SUB_LAST : 0) |
      (hasDetails ? HAS_DETAILS : 0) |
      (isShort ? SHORT_STEP : 0);
    pushVarint(bytes, ((door.number - lastNumber) << FLAG_BITS) | flags);
    if (door.sub) pushVarint(bytes, door.sub);
    if (hasDetails) {
      const present = (door.neighbourhood ? 1 : 0) | (door.mark ? 2 : 0);
      pushSigned(bytes, ((door.village - last.village) << 2) | present);
      if (door.neighbourhood) pushVarint(bytes, door.neighbourhood);
      if (door.mark) pushText(bytes, door.mark);
    }
    if (isShort) bytes.push(((north + 8) << 4) | (east + 8));
    else for (const step of [north, east]) pushSigned(bytes, step);
    sides[side] = door;
    lastNumber = door.number;
  }
  return bytes;
}

/** The street's own doors are the lane with no name. */
export function packStreet(lanes: { name: string; doors: Door[] }[], { y, x }: Spot): Uint8Array {
  const village = lanes.map(({ doors }) => doors[0].village).find(Boolean) ?? 0;
  const bytes: number[] = [];
  pushVarint(bytes, village);
  for (const { name, doors } of lanes) {
    const [, lane = 0, alley, rest] = LANE_NAME.exec(name) ?? [];
    pushVarint(bytes, (Number(lane) << 2) | (alley ? 1 : 0) | (rest ? 2 : 0));
    if (alley) pushVarint(bytes, Number(alley));
    if (rest) pushText(bytes, rest);
    const packed = packDoors(doors, { y, x, village });
    pushVarint(bytes, packed.length);
    for (const byte of packed) bytes.push(byte);
  }
  return Uint8Array.from(bytes);
}

export interface Lane {
  /** Such as 27巷3弄. */
  name: string;
  origin: Origin;
  packed: Uint8Array;
}

/** A street's lanes in number order, up to the one named `last`. */
export function readLanes(bytes: Uint8Array, { y, x }: Spot, last?: string): Lane[] {
  const record = new Varints(bytes);
  const origin = { y, x, village: record.next() };
  const lanes: Lane[] = [];
  while (!record.done) {
    const head = record.next();
    let name = head >> 2 ? `${head >> 2}巷` : '';
    if (head & 1) name += `${record.next()}弄`;
    if (head & 2) name += nextText(record);
    lanes.push({ name, origin, packed: record.nextBytes() });
    if (name === last) break;
  }
  return lanes;
}

/**
 * A lane's doors in number order. With `around`, only the doors of that number and the next one
 * each way on each side, so that a long road makes few objects.
 */
export function readDoors({ origin, packed }: Lane, around?: number): Door[] {
  const record = new Varints(packed);
  const doors: Door[] = [];
  const sides: Door[] = [];
  let sidesPassed = 0;
  let number = 0;
  const keepIfBelow = (door?: Door) => {
    if (door && around !== undefined && door.number < around) doors.push({ ...door });
  };
  while (sidesPassed !== 3 && !record.done) {
    const head = record.next();
    number += head >>> FLAG_BITS;
    const side = number & 1;
    const isWanted = around === undefined || (number >= around && !(sidesPassed & (1 << side)));
    if (isWanted) keepIfBelow(sides[side]);
    const door = (sides[side] ??= blankDoor(sides[side ^ 1] ?? origin));
    door.number = number;
    door.sub = head & HAS_SUB ? record.next() : 0;
    door.isSubLast = (head & SUB_LAST) !== 0;
    const details = head & HAS_DETAILS ? record.nextSigned() : 0;
    door.village += details >> 2;
    door.neighbourhood = details & 1 ? record.next() : 0;
    door.mark = details & 2 ? nextText(record) : '';
    if (head & SHORT_STEP) {
      const steps = packed[record.at++];
      door.y += (steps >> 4) - 8;
      door.x += (steps & 15) - 8;
    } else {
      door.y += record.nextSigned();
      door.x += record.nextSigned();
    }
    if (isWanted) doors.push({ ...door });
    if (around !== undefined && number > around) sidesPassed |= 1 << side;
  }
  sides.forEach(keepIfBelow);
  return doors;
}

export function blankDoor({ y, x, village }: Origin): Door {
  return { number: NO_NUMBER, sub: 0, isSubLast: false, mark: '', village, neighbourhood: 0, y, x };
}
