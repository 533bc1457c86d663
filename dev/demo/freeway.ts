import { curve, ease, steps, type XY } from './plane';
import { named, type Sketch, type Tags } from './sketch';
import { VIADUCT_FOOT } from './town';

export const FREEWAY_NAME = '國道9號';
export const GANTRY_X = -250;
export const FREEWAY_END: XY = [3900, 500];

export const INTERCHANGES = [
  {
    x: -1000,
    name: '山腳交流道',
    english: 'Shanjiao Interchange',
    exit: '2',
    toward: '山腳;雲頂山',
  },
  {
    x: 3000,
    name: '湯泉交流道',
    english: 'Tangquan Interchange',
    exit: '6',
    toward: '湯泉;月眉湖',
  },
];

const VIADUCT_START_X = -3350;
const RAMP_M = 450;
const RAMP_FOOT_M = 120;

const middleY = (x: number) => 500 * ease(x, -2000, 200);

/** A point of the eastbound (1) or westbound (-1) carriageway. */
export const carriageway = (direction: number, x: number): XY => [x, middleY(x) - direction * 8];

/** Where an interchange's ramps meet the road below: south, then north. */
export const rampFeet = (x: number): XY[] =>
  [-1, 1].map((side) => [x, middleY(x) + side * RAMP_FOOT_M]);

const FREEWAY = {
  highway: 'motorway',
  ref: '9',
  ...named('順路高速公路', 'Shunlu Freeway'),
  lanes: '3',
  maxspeed: '100',
  toll: 'yes',
};
const BRIDGE = { ...FREEWAY, bridge: 'yes', layer: '1' };

/** West to east, each up to its x. */
const STRETCHES: [endX: number, tags: Tags][] = [
  [
    -1600,
    {
      highway: 'trunk',
      ...named('順路高架道路', 'Shunlu Elevated Road'),
      lanes: '2',
      maxspeed: '70',
      bridge: 'viaduct',
      layer: '1',
    },
  ],
  [-1050, FREEWAY],
  [-950, BRIDGE],
  [300, FREEWAY],
  [
    1700,
    {
      ...FREEWAY,
      ...named('雲頂隧道', 'Yunding Tunnel'),
      maxspeed: '90',
      tunnel: 'yes',
      layer: '-1',
    },
  ],
  [2950, FREEWAY],
  [3050, BRIDGE],
  [3800, FREEWAY],
];

/** The viaduct over the boulevard, and the freeway that it becomes. */
export function drawFreeway(sketch: Sketch): void {
  for (const direction of [1, -1]) {
    const at = (x: number) => carriageway(direction, x);
    const eastward = (points: XY[], tags: Tags) =>
      sketch.way(direction > 0 ? points : points.toReversed(), { ...tags, oneway: 'yes' });

    eastward(curve(VIADUCT_FOOT, [-3500, -direction * 22], at(VIADUCT_START_X)), {
      highway: 'trunk_link',
      lanes: '1',
      bridge: 'viaduct',
      layer: '1',
    });
    STRETCHES.forEach(([endX, tags], i) =>
      eastward(steps(STRETCHES[i - 1]?.[0] ?? VIADUCT_START_X, endX, 50).map(at), tags)
    );
    eastward([at(3800), FREEWAY_END], { highway: 'motorway_link' });
    sketch.node(at(GANTRY_X), {
      highway: 'toll_gantry',
      ref: `09F-002.8${direction > 0 ? 'S' : 'N'}`,
    });

    for (const { x, name, english, exit, toward } of INTERCHANGES) {
      const foot = rampFeet(x)[direction > 0 ? 0 : 1];
      const ramp = (side: number) =>
        curve(
          at(x + side * RAMP_M),
          [x + side * 150, at(x + side * 150)[1] - direction * 45],
          foot
        );
      const link = { highway: 'motorway_link', oneway: 'yes', lanes: '1' };
      sketch.way(ramp(-direction), { ...link, destination: toward });
      sketch.way(ramp(direction).toReversed(), link);
      sketch.node(ramp(-direction)[0], {
        highway: 'motorway_junction',
        ref: exit,
        ...named(name, english),
      });
    }
  }
}
