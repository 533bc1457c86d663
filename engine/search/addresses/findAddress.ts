import type { Atlas } from '../../format/regionMap';
import type { LatLon } from '../../geo/point';
import { areaNamesOf } from '../areas';
import type { Hit } from '../ranking';
import { findDoorsByStreetName } from './byStreetName';
import { Doubt } from './candidates';
import { doorHits, findDoors } from './doors';
import { parseEnglishAddress } from './english';
import { partialAddressHits } from './nextParts';
import {
  afterLeadingWords,
  betweenKeystrokes,
  parseAddress,
  withoutEstate,
  type TypedAddress,
} from './parse';

const isSure = ({ doubt }: { doubt: number }) => doubt < Doubt.sectionLeftOut;

function hitsFor(atlas: Atlas, typed: TypedAddress, near?: LatLon): Hit[] {
  const isPartial = typed.houses.length === 0 || typed.isUnfinished;
  const parts = isPartial ? atlas.flatMap((map) => partialAddressHits(map, typed, near)) : [];
  if (typed.houses.length === 0) return parts;

  const doors = findDoors(atlas, typed, near);
  if (!doors.some(({ streetDoubt }) => streetDoubt <= Doubt.sectionLeftOut)) {
    const guessed = findDoorsByStreetName(atlas, typed, near);
    doors.push(...(typed.isUnfinished ? guessed.doors.filter(isSure) : guessed.doors));
    if (doors.length === 0 && parts.length === 0) return guessed.hamlets;
  }
  // While the number may still become a section's or a lane's, only a sure door goes above those.
  return [...doorHits(parts.length > 0 ? doors.filter(isSure) : doors, near), ...parts];
}

/** Reads a text as a whole or a partial address. */
export function findAddress(atlas: Atlas, text: string, near?: LatLon) {
  const areaNames = areaNamesOf(atlas[0]);
  const typed = parseEnglishAddress(areaNames, text) ?? parseAddress(areaNames, text);
  let hits = hitsFor(atlas, typed, near);
  const retries =
    hits.length === 0
      ? [...betweenKeystrokes(text), ...withoutEstate(text), ...afterLeadingWords(text)]
      : [];
  // Whatever else is dropped, a door in another county is never the answer.
  const stated = typed.readings.find(({ area }) => area?.isFormal)?.area;
  for (const retry of retries) {
    const again = parseAddress(areaNames, retry);
    for (const reading of again.readings) reading.area ??= stated;
    hits = hitsFor(atlas, again, near);
    if (hits.length > 0) break;
  }
  return { typed, hits };
}
