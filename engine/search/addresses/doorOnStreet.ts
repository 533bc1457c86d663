import { Doubt, type Candidate } from './candidates';
import type { Located } from './describe';
import { LANE_MOUTH, type HouseNumber } from './houseNumber';
import type { TypedAddress } from './parse';
import { LOST_CHARACTER, addressKey } from './spelling';
import { NO_NUMBER, blankDoor, readDoors, type Door, type Lane } from './streetRecord';
import { toSpot } from './streets';

export interface FoundDoor extends Located {
  doubt: number;
  /** The share of that which is doubt about the street. */
  streetDoubt: number;
  /** How many numbers it is from the one asked for. */
  gap: number;
}

/** The two sides of a road are numbered apart, and often drift by this many numbers. */
const OTHER_SIDE_GAP = 10.5;
const UNKNOWN_GAP = 1e6;

function gapBetween(door: Door, { number, sub }: Pick<HouseNumber, 'number' | 'sub'>): number {
  if (door.number === NO_NUMBER) return UNKNOWN_GAP;
  const step = door.number - number;
  // Within a number, the sub-number settles it; across numbers, a plain door stands in best.
  const subGap = Math.abs(step === 0 ? door.sub - sub : door.sub) / 1e4;
  return Math.abs(step) + (step & 1 ? OTHER_SIDE_GAP : 0) + subGap;
}

function isSameVillage(stored: string, typed: string): boolean {
  return [...typed].every(
    (character, at) => character === stored[at] || [character, stored[at]].includes(LOST_CHARACTER)
  );
}

function laneNamed(lanes: Lane[], key: string): Lane | undefined {
  return (
    lanes.find(({ name }) => name === key) ??
    lanes.find(({ name }) => /[^\d之巷弄衖]/.test(name) && addressKey(name) === key)
  );
}

/** The typed door on one street, any twins of it, or else its nearest neighbour. */
export function doorsOnStreet(candidate: Candidate, typed: TypedAddress): FoundDoor[] {
  const { streets, street, reading } = candidate;
  const lanes = streets.lanes(street, candidate.lane);

  function placeDoubt({ village, neighbourhood }: Door): number {
    const isElsewhere =
      reading.village &&
      village &&
      !isSameVillage(addressKey(streets.village(village)), reading.village);
    if (isElsewhere) return Doubt.otherVillage;
    const isOther = typed.neighbourhood && neighbourhood && neighbourhood !== typed.neighbourhood;
    return isOther ? Doubt.otherNeighbourhood : Doubt.none;
  }

  function found(lane: string, door: Door, doubt: number, gap: number): FoundDoor {
    const streetDoubt = candidate.doubt;
    return { streets, street, lane, door, doubt: streetDoubt + doubt, streetDoubt, gap };
  }

  function nearest(lane: Lane, doors: Door[], house: HouseNumber, doubt: number): FoundDoor[] {
    return doors
      .map((door) => found(lane.name, door, doubt, gapBetween(door, house)))
      .sort((a, b) => a.gap - b.gap)
      .slice(0, 1);
  }

  const lane = laneNamed(lanes, candidate.lane);
  if (lane) {
    const doors = readDoors(lane, typed.houses[0].number);
    for (const house of typed.houses) {
      const same = doors
        .filter((door) => gapBetween(door, house) === 0 && door.mark !== LANE_MOUTH)
        .sort((a, b) => +(b.isSubLast === house.isSubLast) - +(a.isSubLast === house.isSubLast));
      if (same.length === 0) continue;
      return same.map((door) => {
        const markDoubt = door.mark === house.mark ? Doubt.none : Doubt.otherMark;
        return found(lane.name, door, markDoubt + placeDoubt(door), 0);
      });
    }
    return nearest(lane, doors, typed.houses[0], Doubt.otherNumber);
  }

  // A missing lane or alley is numbered by the doors beside its mouth.
  for (let key = candidate.lane, last; (last = /(\d+)(之\d+)?\D+$/.exec(key));) {
    key = key.slice(0, last.index);
    const parent = laneNamed(lanes, key);
    const mouth = { ...typed.houses[0], number: Number(last[1]), sub: 0 };
    if (parent) return nearest(parent, readDoors(parent, mouth.number), mouth, Doubt.otherLane);
  }
  const middle = blankDoor({ ...toSpot(streets.point(street)), village: 0 });
  return [found('', middle, candidate.lane ? Doubt.otherLane : Doubt.otherNumber, UNKNOWN_GAP)];
}
