import type { Model } from './site';
import {
  block,
  circle,
  colonnade,
  corners,
  moved,
  octagon,
  pair,
  palaceRoof,
  rectangle,
  sweptRoof,
  taper,
  times,
  type Slab,
} from './slabs';

/** A pillared hall on a terrace, under two tiers of roof. `ridge` is a share of its width. */
function palace(width: number, depth: number, eavesM: number, topM: number, ridge: number): Slab[] {
  const inset = (by: number) => rectangle(width - by, depth - by);
  const upperEavesM = eavesM + (topM - eavesM) * 0.36;
  return [
    ...block(inset(0), [0, 4], 'trim'),
    ...block(inset(20), [4, upperEavesM], 'trim'),
    ...colonnade(width - 11, depth - 11, 7.5, block(rectangle(2), [4, eavesM])),
    ...block(inset(8), [eavesM - 2, eavesM]),
    ...sweptRoof(inset(0), inset(20), [eavesM, upperEavesM - 3]),
    ...palaceRoof(width - 10, depth - 10, width * ridge, [upperEavesM, topM]),
  ];
}

/** A flight of steps that climbs toward the back, up to `y`. */
const stairs = (width: number, y: number, runM: number, topM: number) =>
  times(8, (step) => {
    const tread = block(rectangle(width, runM / 8), [0, (topM * (step + 1)) / 8], 'trim');
    return moved(0, y - (runM * (7.5 - step)) / 8, tread);
  });

const chiangKaiShekHall: Model = {
  name: { zh: '中正紀念堂', en: 'Chiang Kai-shek Memorial Hall' },
  lat: 25.034648,
  lon: 121.521841,
  facingDeg: 298.5,
  groundsM: [125, 125],
  slabs: [
    ...block(rectangle(122), [0, 4.5]),
    ...block(rectangle(100), [4.5, 9.5]),
    ...block(rectangle(78), [9.5, 14.5]),
    ...stairs(28, -39, 40, 14.5),
    ...taper(rectangle(49), rectangle(44), [14.5, 40], 'trim'),
    ...corners(20, 20, taper(rectangle(16), rectangle(10), [14.5, 38.5], 'trim')),
    // The arched door.
    ...moved(0, -23.5, [
      ...block(rectangle(11, 3), [14.5, 27], 'roof'),
      ...taper(rectangle(11, 3), rectangle(4, 3), [27, 32], 'roof', 0.6),
    ]),
    ...block(octagon(38), [40, 44]),
    ...sweptRoof(octagon(52), octagon(33), [44, 48.5]),
    ...block(octagon(32), [48.5, 52.5], 'trim'),
    ...sweptRoof(octagon(46), octagon(3), [52.5, 66]),
    ...taper(circle(4.5), circle(1.5), [66, 70], 'trim', 0.5),
  ],
};

const nationalTheater: Model = {
  name: { zh: '國家戲劇院', en: 'National Theater' },
  lat: 25.035321,
  lon: 121.518146,
  facingDeg: 28.5,
  groundsM: [108, 92],
  slabs: [...palace(104, 76, 17, 37, 0.45), ...stairs(40, -38, 10, 4)],
};

const nationalConcertHall: Model = {
  name: { zh: '國家音樂廳', en: 'National Concert Hall' },
  lat: 25.037026,
  lon: 121.519201,
  facingDeg: 208.5,
  groundsM: [104, 101],
  slabs: [...palace(102, 76, 17, 37, 0.68), ...stairs(40, -38, 10, 4)],
};

/** Five arches under a row of roofs that rises toward the middle. */
const libertySquareArch: Model = {
  name: { zh: '自由廣場', en: 'Liberty Square' },
  lat: 25.036643,
  lon: 121.51778,
  facingDeg: 298,
  groundsM: [76, 12],
  slabs: [
    ...[7.5, 21.5, 34.5].flatMap((x) => pair(x, 0, block(rectangle(4, 6), [0, 15], 'trim'))),
    ...[-28, -14.5, 0, 14.5, 28].flatMap((x) => {
      const eavesM = 24 - Math.abs(x) / 4;
      return moved(x, 0, [
        ...pair(4.4, 0, block(rectangle(2.4, 4), [eavesM - 10, eavesM - 7.5], 'trim')),
        ...block(rectangle(13.5, 4), [eavesM - 7.5, eavesM - 1.5], 'trim'),
        ...block(rectangle(13.5, 5), [eavesM - 1.5, eavesM]),
        ...palaceRoof(17, 10, 11, [eavesM, eavesM + 5]),
      ]);
    }),
  ],
};

const grandHotel: Model = {
  name: { zh: '圓山大飯店', en: 'Grand Hotel' },
  lat: 25.07862,
  lon: 121.52629,
  facingDeg: 202,
  groundsM: [110, 60],
  slabs: [
    ...palace(114, 60, 56, 87, 0.68),
    // A balcony on every floor.
    ...times(10, (floor) => block(rectangle(102, 48), [10 + floor * 4.4, 11.8 + floor * 4.4])),
    ...moved(0, -35, [
      ...colonnade(26, 10, 6.5, block(rectangle(1.6), [0, 12])),
      ...palaceRoof(34, 18, 22, [12, 20]),
    ]),
  ],
};

/** One broad roof around a skylight. */
const taipeiMainStation: Model = {
  name: { zh: '臺北車站', en: 'Taipei Main Station' },
  lat: 25.047719,
  lon: 121.517112,
  facingDeg: 190.5,
  groundsM: [158, 128],
  slabs: [
    ...block(rectangle(140, 110), [0, 27], 'trim'),
    ...sweptRoof(rectangle(158, 128), rectangle(141, 111), [7, 10]),
    ...colonnade(141, 111, 10, block(rectangle(2.6), [0, 25])),
    ...taper(rectangle(144, 114), rectangle(152, 122), [24, 28]),
    ...sweptRoof(rectangle(156, 126), rectangle(72, 42), [28, 45]),
    ...block(rectangle(72, 42), [45, 47]),
    ...times(6, (i) => moved(i * 10.6 - 26.5, 0, block(rectangle(8.6, 33), [47, 48], 'trim'))),
  ],
};

/** A low square roof whose front lifts over the entrance. */
const sunYatSenHall: Model = {
  name: { zh: '國父紀念館', en: 'Sun Yat-sen Memorial Hall' },
  lat: 25.04004,
  lon: 121.560293,
  facingDeg: 181,
  groundsM: [98, 107],
  slabs: [
    ...block(rectangle(100), [0, 2], 'trim'),
    ...block(rectangle(80), [2, 15]),
    ...colonnade(90, 90, 7, block(rectangle(1.8), [2, 15], 'trim')),
    ...sweptRoof(rectangle(102), rectangle(52), [15, 28]),
    ...block(rectangle(54), [28, 30]),
    ...times(4, (i) => {
      return corners(
        47 + i * 1.5,
        47 + i * 1.5,
        block(rectangle(7 - i * 1.5), [15 + i, 16 + i], 'roof')
      );
    }),
    ...[6, 17].flatMap((x) => pair(x, -53, block(rectangle(2.2), [0, 23], 'trim'))),
    ...times(10, (i) => {
      const lift = 21 + 4 * (i / 9) ** 2;
      return moved(0, -32 - i * 2.8, block(rectangle(36 + i, 2.8), [lift - 1.5, lift + 1]));
    }),
  ],
};

const pavilion = (width: number, depth: number, eavesM: number) => [
  ...block(rectangle(width - 5, depth - 5), [0, eavesM - 2], 'trim'),
  ...block(rectangle(width - 4, depth - 4), [eavesM - 2, eavesM]),
  ...palaceRoof(width, depth, Math.max(width - depth * 0.7, 2), [eavesM, eavesM + depth / 3]),
];

const palaceMuseum: Model = {
  name: { zh: '國立故宮博物院', en: 'National Palace Museum' },
  lat: 25.102247,
  lon: 121.548552,
  facingDeg: 155,
  groundsM: [137, 80],
  slabs: [
    ...block(rectangle(132, 72), [0, 5]),
    ...stairs(26, -36, 12, 5),
    ...block(rectangle(104, 42), [5, 18], 'trim'),
    ...sweptRoof(rectangle(110, 48), rectangle(96, 34), [18, 22]),
    ...block(rectangle(94, 32), [22, 22.5], 'trim'),
    ...pavilion(42, 28, 30),
    ...moved(0, -24, pavilion(32, 18, 17)),
    ...pair(52, -20, pavilion(26, 26, 21)),
    ...pair(52, 20, pavilion(26, 26, 21)),
  ],
};

export const HALLS = {
  chiangKaiShekHall,
  grandHotel,
  taipeiMainStation,
  sunYatSenHall,
  palaceMuseum,
  nationalTheater,
  nationalConcertHall,
  libertySquareArch,
};
