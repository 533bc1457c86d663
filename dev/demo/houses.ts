import { seededRandom } from '../random';
import { ROUNDABOUT } from './countryRoads';
import { rectangle, steps, type XY } from './plane';
import type { Sketch, Tags } from './sketch';
import { GROUNDS, HOUSE_BLOCKS, TOWN, avenueAt, laneAt, streetAt } from './town';

export interface Door {
  at: XY;
  road: string;
  lane: string;
  number: number;
}

const SHOPS: [suffix: string, tags: Tags][] = [
  ['便利商店', { shop: 'convenience' }],
  ['牛肉麵', { amenity: 'restaurant' }],
  ['咖啡', { amenity: 'cafe' }],
  ['藥局', { amenity: 'pharmacy' }],
  ['小吃', { amenity: 'restaurant' }],
  ['停車場', { amenity: 'parking' }],
  ['旅店', { tourism: 'hotel' }],
  ['超市', { shop: 'supermarket' }],
  ['銀行', { amenity: 'bank' }],
  ['加油站', { amenity: 'fuel' }],
];

const LOT_M = 34;

/** Odd numbers stand on the north side of a road. */
const numberAt = (lot: number, north: boolean) => lot * 2 + (north ? 1 : 2);

function townDoors([x, y]: XY): Door[] {
  const lotsBefore = Math.floor((x - TOWN.west) / 200) * 5;
  return steps(0, 4, 1).flatMap((lot) =>
    [-1, 1].flatMap((side): Door[] => {
      const east = x + (lot - 2) * LOT_M;
      return [
        {
          at: [east, y + side * 62],
          road: streetAt(y + side * 100),
          lane: '',
          number: numberAt(lotsBefore + lot, side < 0),
        },
        {
          at: [east, y + side * 23],
          road: avenueAt(x),
          lane: laneAt(y),
          number: numberAt(lot, side > 0),
        },
      ];
    })
  );
}

const villageDoors = steps(0, 22, 1)
  .flatMap((lot) =>
    [-1, 1].map((side): Door => ({
      at: [3090 + lot * LOT_M, ROUNDABOUT[1] + side * 28],
      road: '溫泉路',
      lane: '',
      number: numberAt(lot, side > 0),
    }))
  )
  // Side streets leave the south side, and the park opens onto the north.
  .filter(({ at: [x, y] }) =>
    y < ROUNDABOUT[1] ? Math.abs(Math.abs(x - 3450) - 150) > 24 : Math.abs(x - 3450) > 110
  );

export const DOORS = [...HOUSE_BLOCKS.flatMap(townDoors), ...villageDoors];

/** A building at each door, taller toward the tower, and a shop in some. */
export function drawHouses(sketch: Sketch): void {
  const random = seededRandom(9);
  for (const { at, lane } of DOORS) {
    const central = Math.exp(-Math.hypot(at[0] - GROUNDS.tower[0], at[1] - GROUNDS.tower[1]) / 600);
    const levels = Math.round(2 + random() * (3 + central * (lane ? 6 : 20)));
    sketch.way(rectangle(at, 22 + random() * 9, 22 + random() * 10), {
      building: 'yes',
      'building:levels': String(levels),
    });
  }

  const opened = new Set<string>();
  for (const { at, road, lane, number } of DOORS) {
    const [suffix, tags] = SHOPS[Math.floor(random() * SHOPS.length)];
    const name = road.slice(0, 2) + suffix;
    if (lane || random() > 0.16 || opened.has(name)) continue;
    opened.add(name);
    sketch.node(at, { ...tags, name, 'addr:street': road, 'addr:housenumber': String(number) });
  }
}
