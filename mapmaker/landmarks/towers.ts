import type { Model } from './site';
import {
  block,
  circle,
  corners,
  moved,
  notched,
  octagon,
  pair,
  rectangle,
  sweptRoof,
  taper,
  times,
} from './slabs';

const taipei101: Model = {
  name: { zh: '台北101', en: 'Taipei 101' },
  lat: 25.033664,
  lon: 121.564822,
  facingDeg: 181,
  groundsM: [63, 63],
  slabs: [
    ...taper(notched(64, 4), notched(49, 4), [0, 113]),
    ...block(notched(46, 4), [113, 122], 'roof'),
    // The coin on each face.
    ...block(rectangle(13, 53), [108, 121], 'trim'),
    ...block(rectangle(53, 13), [108, 121], 'trim'),
    // Eight flaring sections of eight floors, like a stalk of bamboo.
    ...times(8, (section) => {
      const base = 122 + section * 33.6;
      return [
        ...taper(notched(45, 4), notched(56, 4), [base, base + 32]),
        ...block(notched(57, 4), [base + 32, base + 33.6], 'trim'),
      ];
    }),
    ...taper(notched(38, 3), notched(30, 3), [390.8, 406]),
    ...taper(rectangle(17), rectangle(23), [406, 440]),
    ...block(rectangle(24), [440, 442], 'trim'),
    ...taper(rectangle(16), rectangle(7), [442, 458], 'roof'),
    ...taper(octagon(5), octagon(1.6), [458, 508]),
  ],
};

/** Two legs that join under one tower, in the shape of the character 高. */
const skyTower85: Model = {
  name: { zh: '高雄85大樓', en: '85 Sky Tower' },
  lat: 22.611617,
  lon: 120.300158,
  facingDeg: 251,
  groundsM: [143, 68],
  slabs: [
    ...block(rectangle(140, 66), [0, 48]),
    ...block(rectangle(142, 68), [48, 50], 'trim'),
    ...pair(41, 0, [
      ...block(rectangle(40, 48), [50, 186]),
      ...block(rectangle(42, 50), [186, 188], 'trim'),
    ]),
    ...pair(44, 0, taper(rectangle(32, 40), rectangle(10, 14), [188, 202], 'roof')),
    ...times(4, (step) => pair(19 - step * 4, 0, block(rectangle(4, 46), [132 + step * 4, 148]))),
    ...block(notched(54, 4), [148, 318]),
    ...block(notched(56, 4), [318, 320], 'trim'),
    ...block(notched(44, 4), [320, 332]),
    ...taper(rectangle(40), rectangle(9), [332, 348], 'roof'),
    ...taper(octagon(4.5), octagon(1.5), [348, 378]),
  ],
};

const shinKongTower: Model = {
  name: { zh: '新光摩天大樓', en: 'Shin Kong Life Tower' },
  lat: 25.04597,
  lon: 121.515312,
  facingDeg: 0,
  groundsM: [41, 84],
  slabs: [
    ...block(rectangle(41, 80), [0, 58]),
    ...block(rectangle(42, 81), [58, 60], 'trim'),
    ...block(notched(38, 4), [60, 186]),
    ...block(notched(40, 4), [186, 188], 'trim'),
    ...block(notched(31, 4), [188, 204]),
    ...block(notched(33, 4), [204, 206], 'trim'),
    ...block(rectangle(21), [206, 214]),
    ...taper(rectangle(23), rectangle(2), [214, 236], 'roof'),
    ...block(octagon(1.4), [236, 245]),
  ],
};

/** Wings around two courtyards, in the shape of the character 日, with a tower over the door. */
const presidentialOffice: Model = {
  name: { zh: '總統府', en: 'Presidential Office' },
  lat: 25.039999,
  lon: 121.511962,
  facingDeg: 95.5,
  groundsM: [135, 100],
  slabs: [
    ...[-28, 30].flatMap((y) =>
      moved(0, y, [
        ...block(rectangle(124, 16), [0, 20]),
        ...[5, 12, 19].flatMap((at) => block(rectangle(125, 17), [at, at + 1.2], 'trim')),
        ...taper(rectangle(124, 16), rectangle(112, 2), [20.2, 24.5], 'roof'),
      ])
    ),
    ...[-55, 0, 55].flatMap((x) =>
      moved(x, 1, [
        ...block(rectangle(15, 44), [0, 20]),
        ...[5, 12, 19].flatMap((at) => block(rectangle(16, 44), [at, at + 1.2], 'trim')),
        ...taper(rectangle(15, 58), rectangle(2, 58), [20.2, 24.5], 'roof'),
      ])
    ),
    ...corners(59, 32, [
      ...block(rectangle(15), [0, 24]),
      ...block(rectangle(16.5), [24, 25.2], 'trim'),
      ...taper(rectangle(15), rectangle(4), [25.2, 30], 'roof'),
    ]),
    ...pair(13, -37, [
      ...block(octagon(8), [0, 27]),
      ...taper(octagon(9), octagon(2), [27, 32], 'trim', 0.6),
    ]),
    ...moved(0, -42, block(rectangle(13, 12), [0, 9], 'trim')),
    ...moved(0, -29, [
      ...block(rectangle(22, 20), [0, 27]),
      ...block(rectangle(11), [27, 50]),
      ...[27, 34, 41, 49].flatMap((at) => block(rectangle(12.4), [at, at + 1.3], 'trim')),
      ...block(octagon(9.5), [50, 56]),
      ...block(octagon(11), [56, 57], 'trim'),
      ...taper(octagon(9), octagon(1), [57, 60], 'roof'),
    ]),
  ],
};

const dragonTigerPagodas: Model = {
  name: { zh: '龍虎塔', en: 'Dragon and Tiger Pagodas' },
  lat: 22.680495,
  lon: 120.292468,
  facingDeg: 288,
  groundsM: [40, 18],
  slabs: pair(11, 0, [
    ...block(octagon(16), [0, 1], 'trim'),
    ...times(7, (storey) => {
      const [base, width] = [1 + storey * 4, 9.5 - storey * 0.7];
      return [
        ...block(octagon(width), [base, base + 2.8], 'trim'),
        ...taper(octagon(width + 4), octagon(width - 0.7), [base + 2.8, base + 4]),
      ];
    }),
    ...sweptRoof(octagon(6), octagon(0.8), [29, 32]),
    ...block(octagon(0.6), [32, 35], 'roof'),
  ]),
};

const eluanbiLighthouse: Model = {
  name: { zh: '鵝鑾鼻燈塔', en: 'Eluanbi Lighthouse' },
  lat: 21.902245,
  lon: 120.852624,
  facingDeg: 180,
  groundsM: [9, 9],
  slabs: [
    ...block(circle(7.4), [0, 4], 'trim'),
    ...block(circle(9.4), [4, 5]),
    ...taper(circle(6.4), circle(5.4), [5, 14], 'trim'),
    ...block(circle(8), [14, 15]),
    ...block(circle(4.4), [15, 16.4], 'trim'),
    ...block(circle(4), [16.4, 18.6], 'roof'),
    ...taper(circle(4.8), circle(1), [18.6, 20.4], 'wall', 0.6),
    ...block(circle(0.5), [20.4, 21.4]),
  ],
};

/** A great stupa on a terrace, with a tapering shrine at each corner. */
const buddhaMuseum: Model = {
  name: { zh: '佛陀紀念館', en: 'Fo Guang Shan Buddha Museum' },
  lat: 22.757371,
  lon: 120.440278,
  facingDeg: 111,
  groundsM: [104, 101],
  slabs: [
    ...block(rectangle(90), [0, 15]),
    ...block(rectangle(92), [15, 16], 'trim'),
    ...corners(42, 42, [
      ...block(rectangle(18), [0, 18]),
      ...taper(rectangle(15), rectangle(6), [18, 34], 'roof'),
      ...taper(circle(5), circle(0.8), [34, 40], 'trim'),
    ]),
    ...block(circle(46), [16, 22]),
    ...block(circle(48), [22, 23], 'trim'),
    ...taper(circle(42), circle(12), [23, 36], 'wall', 0.5),
    ...block(rectangle(11), [36, 40], 'trim'),
    ...taper(circle(10), circle(1), [40, 50], 'roof'),
  ],
};

export const TOWERS = {
  taipei101,
  skyTower85,
  shinKongTower,
  presidentialOffice,
  dragonTigerPagodas,
  eluanbiLighthouse,
  buddhaMuseum,
};
