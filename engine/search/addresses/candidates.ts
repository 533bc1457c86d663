import type { Area } from '../areas';
import type { Range, SortedTexts } from '../storage/texts';
import { isVillage } from './describe';
import type { AddressReading } from './parse';
import { LOST_CHARACTER } from './spelling';
import type { Streets } from './streets';

/** What it costs a result to depart from the typed address. The cheapest is listed first. */
export const Doubt = {
  none: 0,
  otherMark: 1,
  otherNeighbourhood: 2,
  lostCharacter: 2,
  /** 忠孝東路100號, for a road that has sections. */
  sectionLeftOut: 3,
  /** The county's file has the village, but not the hamlet typed after it. */
  unknownHamlet: 4,
  otherVillage: 5,
  /** From here up, the result is not the door that was asked for. */
  otherNumber: 20,
  otherLane: 30,
  otherDistrict: 35,
  otherStreet: 40,
} as const;

/** A street that a typed address may be on. */
export interface Candidate {
  streets: Streets;
  street: number;
  /** What was typed after the street's name: its lane and alley. */
  lane: string;
  doubt: number;
  reading: AddressReading;
}

const NUMBERED_LANE = /^\d[^路街段]*[巷弄衖]/;
const FROM_LANE = /(\d+(之\d+)?[巷弄衖].*)?$/;
const SECTIONS = 9;
const LOST_UNIT = LOST_CHARACTER.charCodeAt(0);

/** Cuts a path before its first numbered lane or alley. */
export function splitLane(path: string): [stem: string, lane: string] {
  const at = path.search(FROM_LANE);
  return [path.slice(0, at), path.slice(at)];
}

export function streetsIn(streets: Streets, [first, end]: Range, area?: Area): number[] {
  const found: number[] = [];
  for (let street = first; street < end; street++) {
    if (!area || area.codes.has(streets.district(street).code)) found.push(street);
  }
  return found;
}

/** The streets whose names begin the path, and the sections of a road typed without one. */
export function candidatesFor(streets: Streets, reading: AddressReading): Candidate[] {
  const { keys } = streets;
  const { area, path } = reading;
  const found: Candidate[] = [];
  const add = (range: Range, lane: string, doubt: number) => {
    for (const street of streetsIn(streets, range, area)) {
      found.push({ streets, street, lane, doubt, reading });
    }
  };

  let range = keys.all;
  for (let length = 1; length <= path.length && range[0] < range[1]; length++) {
    range = keys.narrow(range, length - 1, path.charCodeAt(length - 1));
    const [stem, rest] = [path.slice(0, length), path.slice(length)];
    const named = keys.narrow(range, length, 0);
    if (!rest || NUMBERED_LANE.test(rest)) {
      add(named, rest, Doubt.none);
      for (let section = 1; section <= SECTIONS && named[1] < range[1]; section++) {
        add(keys.equalTo(`${stem}${section}段`), rest, Doubt.sectionLeftOut);
      }
    } else if (isVillage(stem) && !/[路街道]/.test(rest.slice(1))) {
      add(named, splitLane(rest)[1], Doubt.unknownHamlet);
    } else if (area && /[路街道段]$/.test(stem)) {
      add(named, rest.replace(/^\d+段/, ''), Doubt.otherStreet);
    }
  }
  return found;
}

const unitsOf = (first: number) => (first >= 0xd800 && first < 0xdc00 ? 2 : 1);

/** Lays a key over the start of a path. `lost` is -1 where they differ in a known character. */
function overlay(keys: SortedTexts, street: number, path: string): { lost: number; lane: string } {
  let lost = 0;
  let at = 0;
  for (let depth = 0; keys.unitOf(street, depth);) {
    const stored = keys.unitOf(street, depth);
    const typed = path.charCodeAt(at);
    const isLost = stored !== typed;
    if (isLost && !(typed && (stored === LOST_UNIT || typed === LOST_UNIT)))
      return { lost: -1, lane: '' };
    lost += isLost ? 1 : 0;
    depth += isLost ? unitsOf(stored) : 1;
    at += isLost ? unitsOf(typed) : 1;
  }
  return { lost, lane: path.slice(at) };
}

/** The streets that begin the path if a lost character, in either one, stands for any other. */
export function candidatesWithLostCharacters(streets: Streets, reading: AddressReading) {
  const { keys } = streets;
  const { area, path } = reading;
  const found: Candidate[] = [];
  const ranges =
    path[0] === LOST_CHARACTER
      ? [keys.all]
      : [keys.startingWith(path.slice(0, 1)), keys.startingWith(LOST_CHARACTER)];
  for (const range of path ? ranges : []) {
    for (const street of streetsIn(streets, range, area)) {
      const { lost, lane } = overlay(keys, street, path);
      if (
        lost > 0 &&
        lost * 2 <= path.length - lane.length &&
        (!lane || NUMBERED_LANE.test(lane))
      ) {
        found.push({ streets, street, lane, doubt: Doubt.lostCharacter, reading });
      }
    }
  }
  return found;
}
