import { steps, type XY } from './plane';
import { named, type Sketch, type Tags } from './sketch';

const BLOCK_M = 200;
export const TOWN = { west: -4000, east: -2000, south: -800, north: 800 };

/** Where the viaduct's ramps leave the boulevard. */
export const VIADUCT_FOOT: XY = [-3560, 0];

type Street = [name: string, english: string, highway: string];

/** West to east. */
const AVENUES: Street[] = [
  ['海濱路', 'Haibin Road', 'secondary'],
  ['港邊街', 'Gangbian Street', 'residential'],
  ['民生路', 'Minsheng Road', 'tertiary'],
  ['文化街', 'Wenhua Street', 'residential'],
  ['光明街', 'Guangming Street', 'residential'],
  ['中山路', 'Zhongshan Road', 'secondary'],
  ['市場街', 'Shichang Street', 'residential'],
  ['復興路', 'Fuxing Road', 'tertiary'],
  ['學府街', 'Xuefu Street', 'residential'],
  ['永安街', 'Yongan Street', 'residential'],
  ['溪畔路', 'Xipan Road', 'secondary'],
];

/** South to north. */
export const STREETS: Street[] = [
  ['南園路', 'Nanyuan Road', 'secondary'],
  ['榕樹街', 'Rongshu Street', 'residential'],
  ['和平路', 'Heping Road', 'tertiary'],
  ['廟前街', 'Miaoqian Street', 'residential'],
  ['順路大道', 'Shunlu Boulevard', 'primary'],
  ['書香街', 'Shuxiang Street', 'residential'],
  ['三民路', 'Sanmin Road', 'tertiary'],
  ['長安街', 'Changan Street', 'residential'],
  ['站前路', 'Zhanqian Road', 'secondary'],
];

/** Blocks with no lane or houses, by their middles. */
export const GROUNDS = {
  park: [-3100, -300],
  tower: [-2900, 100],
  temple: [-3500, -300],
  school: [-2300, 500],
  museum: [-3300, 300],
  hospital: [-2500, -500],
} satisfies Record<string, XY>;

export const HOUSE_BLOCKS = steps(TOWN.west + 100, TOWN.east - 100, BLOCK_M)
  .flatMap((x) => steps(TOWN.south + 100, TOWN.north - 100, BLOCK_M).map((y): XY => [x, y]))
  .filter(([x, y]) => !Object.values(GROUNDS).some((middle) => middle[0] === x && middle[1] === y));

export const avenueAt = (x: number) => AVENUES[Math.floor((x - TOWN.west) / BLOCK_M)][0];
export const streetAt = (y: number) => STREETS[Math.round((y - TOWN.south) / BLOCK_M)][0];

/** A lane takes the number of the door at which it leaves its avenue. */
export const laneAt = (y: number) => `${(y - TOWN.south) / 10}巷`;

function tagsOf([name, english, highway]: Street): Tags {
  const tags = { highway, ...named(name, english) };
  if (highway === 'residential') return tags;
  if (highway === 'tertiary') return { ...tags, maxspeed: '40', lanes: '2' };
  const arrows =
    highway === 'primary' ? 'left|through|through;right' : 'left;through|through;right';
  const lanes = String(arrows.split('|').length * 2);
  return {
    ...tags,
    maxspeed: '50',
    lanes,
    'turn:lanes:forward': arrows,
    'turn:lanes:backward': arrows,
  };
}

export function drawStreets(sketch: Sketch): void {
  const xs = steps(TOWN.west, TOWN.east, BLOCK_M);
  const ys = steps(TOWN.south, TOWN.north, BLOCK_M);
  AVENUES.forEach((avenue, i) => {
    sketch.way(
      steps(TOWN.south, TOWN.north, BLOCK_M / 2).map((y) => [xs[i], y]),
      tagsOf(avenue)
    );
    STREETS.forEach((street, j) => {
      if (avenue[2] !== 'residential' && street[2] !== 'residential')
        sketch.node([xs[i], ys[j]], { highway: 'traffic_signals' });
    });
  });
  STREETS.forEach((street, j) => {
    const stops = ys[j] === 0 ? [...xs, VIADUCT_FOOT[0]].sort((a, b) => a - b) : xs;
    sketch.way(
      stops.map((x) => [x, ys[j]]),
      tagsOf(street)
    );
  });
  for (const [x, y] of HOUSE_BLOCKS) {
    sketch.way(
      [
        [x - 100, y],
        [x + 100, y],
      ],
      { highway: 'service', service: 'alley', name: avenueAt(x) + laneAt(y) }
    );
  }
  sketch.way(
    steps(-4300, -1900, 100).map((x) => [x, 920]),
    { railway: 'rail', ...named('海灣線', 'Haiwan Line') }
  );
  sketch.node([-3000, 20], { place: 'city', ...named('海灣市', 'Haiwan') });
}
