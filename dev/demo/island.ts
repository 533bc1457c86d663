import { ease, oval, steps, toLatLon, type XY } from './plane';
import { named, type Sketch } from './sketch';

const RADIUS_X = 5400;
const RADIUS_Y = 2900;
const SIDES = 144;
const COAST = oval([0, 0], RADIUS_X, RADIUS_Y, 0.045, SIDES);

export const COUNTY = { code: '10099', name: '順路縣' };
const WEST = { code: '10099010', name: '海灣市', english: 'Haiwan City' };
const EAST = { code: '10099020', name: '湯泉鄉', english: 'Tangquan Township' };

export const districtAt = ([x]: XY) => (x < 0 ? WEST : EAST);

/** The two districts, which meet along the island's middle, as TopoJSON. */
export function boundaries() {
  const [north, south] = [SIDES / 4, (SIDES * 3) / 4];
  const arcs = [
    COAST.slice(north, south + 1),
    [COAST[south], COAST[north]],
    [...COAST.slice(south), ...COAST.slice(1, north + 1)],
  ];
  const district = ({ code, name, english }: typeof WEST, ring: number[]) => ({
    type: 'Polygon',
    arcs: [ring],
    properties: { TOWNCODE: code, TOWNNAME: name, TOWNENG: english, COUNTYNAME: COUNTY.name },
  });
  return {
    type: 'Topology',
    arcs: arcs.map((arc) => arc.map(toLatLon).map(({ lat, lon }) => [lon, lat])),
    objects: {
      towns: {
        type: 'GeometryCollection',
        geometries: [district(WEST, [0, 1]), district(EAST, [2, ~1])],
      },
    },
  };
}

const HILLS: [centre: XY, heightM: number, spreadM: number][] = [
  [[1000, 700], 520, 520],
  [[800, 1700], 400, 560],
  [[1150, -500], 330, 520],
  [[1000, -1700], 260, 450],
  [[-2600, 1750], 170, 380],
];

/** Metres above the sea. */
export function heightAt([x, y]: XY): number {
  const inland = 1 - ease(Math.hypot(x / RADIUS_X, y / RADIUS_Y), 0.7, 0.92);
  const spurs = 1 + 0.13 * Math.sin(x / 150 + 2 * Math.sin(y / 260)) * Math.cos(y / 170);
  const hills = HILLS.map(
    ([[east, north], height, spread]) =>
      height * Math.exp(-((Math.hypot(x - east, y - north) / spread) ** 2))
  );
  return inland * spurs * hills.reduce((sum, height) => sum + height);
}

export const RIVER_X = -1700;

export function drawNature(sketch: Sketch): void {
  sketch.way(oval([950, 50], 1050, 2350, 0.07), {
    natural: 'wood',
    ...named('雲頂山森林', 'Yunding Forest'),
  });
  sketch.way(oval([-2600, 1650], 650, 420, 0.08), { natural: 'wood' });
  sketch.way(oval([3300, -1250], 420, 190, 0.08), {
    natural: 'water',
    ...named('月眉湖', 'Yuemei Lake'),
  });
  sketch.node(HILLS[0][0], { natural: 'peak', ele: '520', ...named('雲頂山', 'Mount Yunding') });

  const bank =
    (side: number) =>
    (y: number): XY => [RIVER_X + 60 * Math.sin(y / 255) + side * (12 + (1500 - y) / 90), y];
  const course = steps(1500, -2750, 50);
  const banks = [...course.map(bank(-1)), ...course.toReversed().map(bank(1))];
  sketch.way([...banks, banks[0]], {
    natural: 'water',
    water: 'river',
    ...named('清水溪', 'Qingshui River'),
  });
}
