import type { RegionMap } from '../../format/regionMap';
import { distanceM, type LatLon } from '../../geo/point';
import type { Area } from '../areas';
import { placesOf } from '../places';
import { MAX_RESULTS, Match, distancePoints, importancePoints, type Hit } from '../ranking';
import { Doubt, candidatesFor, streetsIn, type Candidate } from './candidates';
import { categoryOfStreet, describeDoor, describeStreet } from './describe';
import type { AddressReading, TypedAddress } from './parse';
import { NO_NUMBER, readDoors } from './streetRecord';
import { streetsOf, type Streets } from './streets';

// An address with no house number yet: what it names so far, and then the parts that may follow.

/** Lanes are offered once a name means no more streets than this: a road and its next district. */
const FEW_STREETS = 2;
/** Next parts follow what they belong to, and come before names that only contain it. */
const NEXT_PART_POINTS = -12;
const POINTS_PER_DOUBT = 2;

function streetScore(streets: Streets, street: number, match: number, near?: LatLon): number {
  const importance = streets.importance[street];
  const metres = near ? distanceM(near, streets.point(street)) : 0;
  const points = importancePoints(importance, match >= Match.whole);
  return match + points + distancePoints(importance, metres);
}

function marked(describe: Hit['describe'], score: number, length: number): Hit {
  return {
    score,
    describe() {
      const place = describe();
      place.matched = length > 0 ? [[0, Math.min(length, place.name.length)]] : [];
      return place;
    },
  };
}

function best(hits: Hit[]): Hit[] {
  return hits.sort((a, b) => b.score - a.score).slice(0, MAX_RESULTS);
}

/** The lanes or alleys that branch straight off a lane and begin with `digits`, then its doors. */
function branches({ streets, street, lane }: Candidate, digits: string, score: number): Hit[] {
  const lanes = streets.lanes(street);
  const parts: Hit['describe'][] = lanes
    .filter(({ name }) => name.startsWith(lane + digits))
    .filter(({ name }) => /^[^巷弄衖]+.$/.test(name.slice(lane.length)))
    .map((branch) => () => describeStreet(streets, street, branch.name, readDoors(branch, 0)[0]));
  const own = lanes.find(({ name }) => name === lane);
  if (own && !digits && parts.length < MAX_RESULTS) {
    for (const door of readDoors(own).slice(0, MAX_RESULTS)) {
      const isDoor = door.number !== NO_NUMBER && !door.mark;
      if (isDoor) parts.push(() => describeDoor({ streets, street, lane, door }));
    }
  }
  const typedLength = streets.name(street).length + lane.length + digits.length;
  return parts.slice(0, MAX_RESULTS).map((part, at) => marked(part, score - at / 2, typedLength));
}

function namedStreets(streets: Streets, reading: AddressReading, near?: LatLon): Hit[] {
  const scored = candidatesFor(streets, reading)
    .filter(({ doubt }) => doubt <= Doubt.sectionLeftOut)
    .map((candidate) => {
      const score = streetScore(streets, candidate.street, Match.whole, near);
      return { candidate, score: score - candidate.doubt * POINTS_PER_DOUBT };
    })
    .sort((a, b) => b.score - a.score);
  if (scored.length === 0) return [];
  // A shop may give its station as its street, and the station has its own entry.
  if (categoryOfStreet(streets.name(scored[0].candidate.street)) === 'building') return [];

  const hits: Hit[] = [];
  const named: typeof scored = [];
  for (const { candidate, score } of scored) {
    if (named.length === MAX_RESULTS) break;
    const { street, lane } = candidate;
    // A lane may have doors only in its alleys.
    const own = (lane ? streets.lanes(street, lane) : []).find(({ name }) => name.startsWith(lane));
    if (lane && !own) continue;
    named.push({ candidate, score });
    const describe = () => describeStreet(streets, street, lane, own && readDoors(own, 0)[0]);
    hits.push(marked(describe, score, reading.path.length));
  }
  for (const { candidate, score } of named.length <= FEW_STREETS ? named : []) {
    if (!candidate.doubt) hits.push(...branches(candidate, '', score + NEXT_PART_POINTS));
  }
  return hits;
}

function streetsBeginning(streets: Streets, { area, path }: AddressReading, near?: LatLon): Hit[] {
  return best(
    streetsIn(streets, streets.keys.startingWith(path), area).map((street) => {
      const score = streetScore(streets, street, Match.start + Match.coverage, near);
      return marked(() => describeStreet(streets, street), score, path.length);
    })
  );
}

/** The area itself, then a county's districts or a district's main roads. */
function partsOfArea(map: RegionMap, area: Area, near?: LatLon): Hit[] {
  const places = placesOf(map);
  const streets = streetsOf(map);
  const seats = places.seatsOf(area);
  if (seats.length === 0) return [];
  const towns = area.level === 'county' ? places.seatsOf({ ...area, level: 'district' }) : [];
  const roads = area.codes.size === 1 ? streets.mainStreets([...area.codes][0]) : [];
  const scoreOf = (entry: number) => {
    const metres = near ? distanceM(near, places.point(entry)) : 0;
    const importance = places.importance[entry];
    return Match.whole + importancePoints(importance, true) + distancePoints(importance, metres);
  };
  const parts = [
    ...towns.sort((a, b) => scoreOf(b) - scoreOf(a)).map((entry) => () => places.describe(entry)),
    ...roads.map((street) => () => describeStreet(streets, street)),
  ];
  const first = scoreOf(seats[0]) + NEXT_PART_POINTS;
  return [
    ...seats.map((entry) => marked(() => places.describe(entry), scoreOf(entry), Infinity)),
    // Spread out, so that the town hall and the station still find room among them.
    ...parts.map((part, at) => marked(part, first - at * 4, 0)),
  ];
}

/** Sections and lanes that the digits typed last may be the start of. */
function numberedParts(streets: Streets, reading: AddressReading, digits: string, near?: LatLon) {
  const section = { ...reading, path: `${reading.path}${digits}段` };
  const candidates = candidatesFor(streets, reading).filter(({ doubt }) => !doubt);
  return [
    ...namedStreets(streets, section, near),
    ...(candidates.length <= FEW_STREETS ? candidates : []).flatMap((candidate) =>
      branches(candidate, digits, streetScore(streets, candidate.street, Match.whole, near))
    ),
  ];
}

export function partialAddressHits(map: RegionMap, typed: TypedAddress, near?: LatLon): Hit[] {
  const streets = streetsOf(map);
  return typed.readings.flatMap((reading) => {
    const { area, village, path } = reading;
    if (typed.houses.length > 0) {
      const [{ number, sub }] = typed.houses;
      return path && !sub ? numberedParts(streets, reading, String(number), near) : [];
    }
    if (!path) return area?.isFormal && !village ? partsOfArea(map, area, near) : [];
    const begun = area?.isFormal ? streetsBeginning(streets, reading, near) : [];
    return [...namedStreets(streets, reading, near), ...begun];
  });
}
