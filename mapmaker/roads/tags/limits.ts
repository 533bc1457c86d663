import type { LatLon } from '@shunlu/engine/geo/point';
import { RoadClass, RoadFlag } from '@shunlu/engine/graph/types';
import type { Tags } from '../../osm/feature';
import type { Direction } from './access';
import { listOf } from './names';
import type { Profile } from './profile';

/** No sign in Taiwan shows less or more. */
const POSTED_KMH = { least: 5, most: 120 };

/** Our guesses where nothing is tagged, not the law's text. */
const ASSUMED_KMH = { freeway: 100, expressway: 80, cityExpressway: 60, road: 50, lane: 30 };

/** Provincial highways with these numbers are expressways. */
const EXPRESSWAY_NUMBERS = { first: 61, last: 88 };

type Stretch = [holds: (point: LatLon) => boolean, limitKmh: number];
const elsewhere = () => true;

/**
 * Freeway main lines, as the police's camera list shows them. The first stretch that holds a point
 * counts. Each kilometre post is given by the parallel or meridian that the freeway crosses only
 * there, and a stretch between two known limits takes the lower.
 */
const FREEWAY_LIMITS = new Map<string, Stretch[]>([
  [
    '1',
    [
      [({ lat }) => lat > 24.341, 100], // to km 157
      [({ lat }) => lat > 22.677, 110], // to km 362
      // The next cameras, with 60, are at km 373, past the city. The Bureau's detectors show
      // traffic at 95 to 99 km/h as far as 五甲, so the usual limit holds up to there.
      [({ lat }) => lat > 22.597, 100], // to km 372
      [elsewhere, 60],
    ],
  ],
  [
    '3',
    [
      [({ lon }) => lon > 121.467, 90], // to km 38
      [({ lon }) => lon > 121.305, 100], // to km 57
      [elsewhere, 110],
    ],
  ],
  [
    '5',
    [
      [({ lat }) => lat > 24.927, 80], // to km 17
      [elsewhere, 90],
    ],
  ],
  ['8', [[({ lon }) => lon < 120.229, 80]]], // to km 4
  ['2甲', [[elsewhere, 80]]],
  ['3甲', [[elsewhere, 80]]],
]);

export function postedLimitKmh(tags: Tags, direction: Direction): number | undefined {
  const text = tags['maxspeed:motorcar'] ?? tags[`maxspeed:${direction}`] ?? tags.maxspeed;
  const values = listOf(text?.normalize('NFKC')).map((item) =>
    Number(item.replace(/km\/?h$/i, ''))
  );
  const least = Math.round(Math.min(...values));
  return least >= POSTED_KMH.least && least <= POSTED_KMH.most ? least : undefined;
}

export function assumedLimitKmh(
  { roadClass, flags, refs }: Pick<Profile, 'roadClass' | 'flags' | 'refs'>,
  at: LatLon
): number {
  if (flags & RoadFlag.premises || roadClass >= RoadClass.alley) return ASSUMED_KMH.lane;
  if (flags & RoadFlag.ramp || roadClass > RoadClass.trunk) return ASSUMED_KMH.road;
  if (roadClass === RoadClass.motorway) {
    return FREEWAY_LIMITS.get(refs[0])?.find(([holds]) => holds(at))?.[1] ?? ASSUMED_KMH.freeway;
  }
  const isNumbered = refs
    .map((ref) => parseInt(ref))
    .some((number) => number >= EXPRESSWAY_NUMBERS.first && number <= EXPRESSWAY_NUMBERS.last);
  return isNumbered ? ASSUMED_KMH.expressway : ASSUMED_KMH.cityExpressway;
}
