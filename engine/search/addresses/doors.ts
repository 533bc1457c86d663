import type { Atlas } from '../../format/regionMap';
import { distanceM, type LatLon } from '../../geo/point';
import { districtsOf, type Area } from '../areas';
import { MAX_RESULTS, type Hit } from '../ranking';
import { Doubt, candidatesFor, candidatesWithLostCharacters, type Candidate } from './candidates';
import { describeDoor } from './describe';
import { doorsOnStreet, type FoundDoor } from './doorOnStreet';
import type { AddressReading, TypedAddress } from './parse';
import { streetsOf, toPoint, type Streets } from './streets';

/** Above any name's score. */
export const DOOR_SCORE = 1000;
/** A door this close to the named district's stretch is the same road, across the border. */
const SAME_ROAD_M = 1500;
/** With no town typed, a close neighbour on a local street outranks doors beyond the next town. */
const LOCAL_STREET_M = 2000;
const NEXT_TOWN_M = 15_000;
const CLOSE_GAP = 6;
/** A street with a door within this many numbers runs past the one asked for. */
const FITTING_GAP = 20;
/** Among guesses, each number off counts as this much farther away, up to `MOST_GAP_M`. */
const METRES_PER_NUMBER = 20;
const MOST_GAP_M = 10_000;
/** Farther than any two points of the coverage. */
const FAR_M = 1e6;

const metresFrom = (near: LatLon | undefined, point: LatLon) => (near ? distanceM(near, point) : 0);

export const isExact = ({ doubt }: FoundDoor) => doubt < Doubt.otherNumber;

/** Opens the likeliest streets first, and no more than a full list needs. */
function visit(candidates: Candidate[], typed: TypedAddress, near?: LatLon): FoundDoor[] {
  const ordered = candidates.map((candidate) => {
    const { streets, street, doubt } = candidate;
    const metres = metresFrom(near, streets.point(street)) - streets.importance[street];
    return { candidate, order: doubt * FAR_M + metres };
  });
  const found: FoundDoor[] = [];
  let settled = 0;
  for (const { candidate } of ordered.sort((a, b) => a.order - b.order)) {
    const doors = doorsOnStreet(candidate, typed);
    found.push(...doors);
    if (doors.some(({ doubt }) => doubt === candidate.doubt) && ++settled > MAX_RESULTS) break;
  }
  return found;
}

/** Where a district has both 中山路 and 中山路一段, a number that fits the first is meant for it. */
function withoutNeedlessSections(doors: FoundDoor[]): FoundDoor[] {
  const districtOf = ({ streets, street }: FoundDoor) => streets.district(street);
  const fitting = doors.filter(({ streetDoubt, gap }) => !streetDoubt && gap <= FITTING_GAP);
  const settled = new Set(fitting.filter(({ doubt }) => doubt < Doubt.otherLane).map(districtOf));
  return doors.filter(
    (one) => one.streetDoubt !== Doubt.sectionLeftOut || !settled.has(districtOf(one))
  );
}

function countyAround(atlas: Atlas, area: Area): Area {
  const districts = districtsOf(atlas[0]);
  const counties = districts.filter(({ code }) => area.codes.has(code)).map((d) => d.county.zh);
  const around = districts.filter((d) => counties.includes(d.county.zh) && !area.codes.has(d.code));
  return { codes: new Set(around.map(({ code }) => code)), level: 'county', isFormal: true };
}

/** The doors that a typed address may mean, each with how far it departs from what was typed. */
export function findDoors(atlas: Atlas, typed: TypedAddress, near?: LatLon): FoundDoor[] {
  const lookUp = (
    readings: AddressReading[],
    candidates: (streets: Streets, reading: AddressReading) => Candidate[]
  ) =>
    visit(
      atlas.flatMap((map) => readings.flatMap((reading) => candidates(streetsOf(map), reading))),
      typed,
      near
    );

  const found = withoutNeedlessSections(lookUp(typed.readings, candidatesFor));
  if (!found.some(isExact)) found.push(...lookUp(typed.readings, candidatesWithLostCharacters));
  if (found.some(isExact)) return found;

  // People often give the wrong district for a road that runs through several.
  const wider = typed.readings.flatMap(({ area, path }) =>
    area?.level === 'district' && area.isFormal ? [{ area: countyAround(atlas, area), path }] : []
  );
  const elsewhere = lookUp(wider, candidatesFor).filter(isExact);
  for (const other of elsewhere) {
    const isNext = ({ door, gap, doubt }: FoundDoor) =>
      (gap > CLOSE_GAP || doubt >= Doubt.otherLane) &&
      distanceM(toPoint(door), toPoint(other.door)) < SAME_ROAD_M;
    if (other.doubt > 0 || (found.length > 0 && !found.some(isNext))) {
      other.doubt += Doubt.otherDistrict;
    }
  }
  return [...found, ...elsewhere];
}

/** Orders doors by how well they fit what was typed, and then by distance. */
export function doorHits(doors: FoundDoor[], near?: LatLon): Hit[] {
  const least = Math.min(...doors.map(({ doubt }) => doubt));
  const isWithin = (metres: number, { door }: FoundDoor) =>
    near !== undefined && distanceM(near, toPoint(door)) < metres;
  const hasLocal = doors.some((found) => isExact(found) && isWithin(NEXT_TOWN_M, found));

  return doors.flatMap((found) => {
    const { streets, street, door, gap } = found;
    const isClose = found.doubt === Doubt.otherNumber && gap <= CLOSE_GAP;
    const standsIn = !hasLocal && isClose && isWithin(LOCAL_STREET_M, found);
    const doubt = standsIn ? least : found.doubt;
    // A guess is noise beside the door itself.
    if (doubt >= least + Doubt.otherNumber - Doubt.otherVillage && !isExact(found)) return [];
    const where = near ? distanceM(near, toPoint(door)) : -streets.importance[street];
    const order = where + Math.min(gap * METRES_PER_NUMBER, MOST_GAP_M);
    return {
      score: DOOR_SCORE - doubt - order / FAR_M,
      describe() {
        const place = describeDoor(found);
        place.approximate = !isExact(found);
        place.matched = [[0, (isExact(found) ? place.name : streets.name(street)).length]];
        return place;
      },
    };
  });
}
