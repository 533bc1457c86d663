import { FREEWAY_END, INTERCHANGES, rampFeet } from './freeway';
import { RIVER_X } from './island';
import { curve, oval, steps, type XY } from './plane';
import { named, type Sketch, type Tags } from './sketch';
import { TOWN } from './town';

export const ROUNDABOUT: XY = [3000, -300];

/** The roads beyond the town: over the hill, along the coast, and through the hot-spring village. */
export function drawCountryRoads(sketch: Sketch): void {
  const [footX, villageX] = INTERCHANGES.map(({ x }) => x);
  const ring = oval(ROUNDABOUT, 30, 30, 0, 16);
  const [east, north, west, south] = [0, 4, 8, 12].map((side) => ring[side]);
  sketch.way(ring, {
    highway: 'secondary',
    junction: 'roundabout',
    ...named('湯泉圓環', 'Tangquan Circle'),
  });

  const overRiver = (y: number, tags: Tags) => {
    const xs = [TOWN.east, RIVER_X - 110, RIVER_X + 110, footX];
    for (const i of [0, 1, 2])
      sketch.way(
        [
          [xs[i], y],
          [xs[i + 1], y],
        ],
        i === 1 ? { ...tags, bridge: 'yes' } : tags
      );
  };
  overRiver(0, { highway: 'primary', maxspeed: '50', ...named('順路大道', 'Shunlu Boulevard') });

  const hillRoad = {
    highway: 'secondary',
    ref: '199',
    maxspeed: '40',
    ...named('雲頂公路', 'Yunding Highway'),
  };
  overRiver(TOWN.south, hillRoad);
  const bends = steps(0, 1, 1 / 120).map((t): XY => [
    footX + (2600 - footX) * t,
    TOWN.south + 500 * t * t + 170 * Math.sin(t * Math.PI) ** 2 * Math.sin(t * 14 * Math.PI),
  ]);
  sketch.way([...bends, west], hillRoad);

  sketch.way([[footX, TOWN.south], [footX, 0], ...rampFeet(footX), [footX, 1000]], {
    highway: 'tertiary',
    ...named('山腳路', 'Shanjiao Road'),
  });
  sketch.way([north, ...rampFeet(villageX), [villageX, 1100]], {
    highway: 'secondary',
    maxspeed: '50',
    ...named('迎賓路', 'Yingbin Road'),
  });
  sketch.way([east, [3300, -300], [3600, -300], [3900, -300]], {
    highway: 'tertiary',
    maxspeed: '40',
    ...named('溫泉路', 'Wenquan Road'),
  });
  sketch.way(
    [south, ...curve([3000, -700], [3000, -950], [3300, -950]), [3600, -950], [3900, -950]],
    { highway: 'unclassified', ...named('環湖路', 'Huanhu Road') }
  );
  sketch.way(
    [
      [3300, -300],
      [3300, -950],
    ],
    { highway: 'residential', ...named('湯屋街', 'Tangwu Street') }
  );
  sketch.way(
    [
      [3600, -300],
      [3600, -950],
    ],
    { highway: 'residential', ...named('竹林街', 'Zhulin Street') }
  );

  sketch.way(
    [
      ...curve([TOWN.west, TOWN.south], [TOWN.west, -2350], [0, -2450]),
      ...curve([0, -2450], [3900, -2550], [3900, -950]),
      ...curve([3900, -950], [4400, -200], FREEWAY_END),
      ...curve([3900, 700], [3900, 1100], [villageX, 1100]),
    ],
    { highway: 'primary', ref: '39', maxspeed: '60', ...named('濱海公路', 'Coastal Highway') }
  );
  sketch.node([3150, -290], { place: 'town', ...named('湯泉', 'Tangquan') });
  sketch.node([footX + 10, -400], { place: 'village', ...named('山腳', 'Shanjiao') });
}
