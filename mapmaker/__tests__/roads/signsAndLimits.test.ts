import { RoadFlag } from '@shunlu/engine/graph/types';
import { expect, it } from 'vitest';
import { assumedLimitKmh } from '../../roads/tags/limits';
import { RAMP, STREET, drawRoads, freeway, profile } from './support';

it.each([
  ['1', 25.073, 121.537, 100],
  ['1', 24.37, 120.746, 100],
  ['1', 24.3375, 120.72, 110],
  ['1', 22.6355, 120.3369, 100],
  ['1', 22.6, 120.34, 100],
  ['1', 22.586, 120.329, 60],
  ['3', 24.958, 121.539, 90],
  ['3', 24.9775, 121.4655, 100],
  ['3', 24.924, 121.304, 110],
  ['5', 24.949, 121.702, 80],
  ['5', 24.889, 121.762, 90],
  ['8', 23.08, 120.195, 80],
  ['8', 23.082, 120.231, 100],
  ['6', 24, 120.8, 100],
  ['3甲', 25.01, 121.56, 80],
])('assumes the limit of freeway %s at %d, %d', (ref, lat, lon, limitKmh) => {
  expect(assumedLimitKmh(profile(freeway(ref)), { lat, lon })).toBe(limitKmh);
});

it.each([
  [{ highway: 'trunk', ref: '64' }, 80],
  [{ highway: 'trunk' }, 60],
  [RAMP, 50],
  [{ highway: 'primary', ref: '1' }, 50],
  [{ highway: 'service', service: 'alley' }, 30],
])('assumes the limit of %j', (tags, limitKmh) => {
  expect(assumedLimitKmh(profile(tags), { lat: 25, lon: 121.5 })).toBe(limitKmh);
});

it('changes the limit part of the way along a long freeway', async () => {
  const { road } = await drawRoads('A\nB\nC\nD', {
    gridM: 1000,
    origin: { lat: 24.937, lon: 121.72 },
    ways: { ABCD: freeway('5') },
  });
  expect([road('AB').limitKmh, road('BD').limitKmh]).toEqual([80, 90]);
});

it('tells a posted limit, in each direction, from a guess', async () => {
  const { road, has } = await drawRoads('A-B-C', {
    ways: {
      AB: { ...STREET, maxspeed: '60', 'maxspeed:backward': '40 km/h' },
      BC: { ...STREET, maxspeed: 'TW:urban' },
    },
  });
  expect(['AB', 'BA', 'BC'].map((ends) => road(ends).limitKmh)).toEqual([60, 40, 50]);
  expect([has('AB', RoadFlag.limitPosted), has('BC', RoadFlag.limitPosted)]).toEqual([true, false]);
});

it('tolls freeways 1, 3, 3甲 and 5, tagged or not', () => {
  const isTolled = (tags) => (profile(tags).flags & RoadFlag.tolled) !== 0;
  expect(['1', '2', '3', '3甲', '4', '5', '10'].filter((ref) => isTolled(freeway(ref)))).toEqual([
    '1',
    '3',
    '3甲',
    '5',
  ]);
  expect(isTolled({ highway: 'motorway', name: '中山高速公路' })).toBe(true);
  expect(isTolled({ highway: 'primary', ref: '1' })).toBe(false);
});

it('gives an English voice the English name, or else the pinyin', async () => {
  const { road } = await drawRoads('A-B-C', {
    ways: {
      AB: { ...STREET, name: '市民大道', 'name:en': 'Civic Boulevard', ref: '台5線;106' },
      BC: { ...STREET, name: '中山北路二段27巷' },
    },
  });
  expect(road('AB')).toMatchObject({
    name: { zh: '市民大道', en: 'Civic Boulevard' },
    refs: ['5', '106'],
  });
  expect(road('BC').name).toEqual({
    zh: '中山北路二段27巷',
    en: expect.stringMatching(/^Zhongshan.* Lane 27$/),
  });
});

it('keeps cars out of the bus lane', () => {
  const tags = { oneway: 'yes', 'turn:lanes': '|through;left|right', 'access:lanes': 'no||' };
  expect(profile(tags).signs[0]).toMatchObject({
    laneCount: 3,
    lanes: [
      { arrows: ['straight'], forCars: false },
      { arrows: ['left', 'straight'], forCars: true },
      { arrows: ['right'], forCars: true },
    ],
  });
});

it('shares the lanes of a two-way road between its directions, and invents no arrows', () => {
  const counts = (tags) => profile(tags).signs.map(({ laneCount }) => laneCount);
  expect(counts({ lanes: '4' })).toEqual([2, 2]);
  expect(counts({ lanes: '3', 'lanes:forward': '2' })).toEqual([2, 1]);
  expect(counts({ lanes: '3' })).toEqual([undefined, undefined]);
  expect(counts({ lanes: '3', oneway: '-1' })).toEqual([undefined, 3]);
  expect(profile({ 'turn:lanes:forward': 'left|right' }).signs[1].lanes).toBeUndefined();
});

it('pairs the languages of a signpost', () => {
  const tags = {
    ...RAMP,
    destination: '高雄市區;Downtown Kaohsiung;楠梓;Nanzih;燕巢',
    'destination:ref': '1;3',
  };
  expect(profile(tags).signs[0]).toMatchObject({
    destinations: [
      { zh: '高雄市區', en: 'Downtown Kaohsiung' },
      { zh: '楠梓', en: 'Nanzih' },
      { zh: '燕巢', en: 'Yanchao' },
    ],
    destinationRefs: ['1', '3'],
  });
});
