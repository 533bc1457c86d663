import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PackageError, memorySource } from '../../format/bytes';
import { assembleMap } from '../../format/regionMap';
import { splitHouseNumber, writeHouseNumber } from '../../search/addresses/houseNumber';
import { packStreet, readDoors, readLanes } from '../../search/addresses/streetRecord';
import { detailsOf, listAttractions } from '../../search/guide';
import { placeAt } from '../../search/placeAt';
import { search } from '../../search/search';
import { DAAN } from './support';
import { towns } from './towns';

const { atlas } = await towns();

// prettier-ignore
const PIECES = [
  '台北市', '大安', '區', '龍淵里', '鄰', '和平東路', '中山路', '二', '段', '巷', '弄', '號', '之', '樓', '臨',
  '-', ' ', ',', '(', ')', '?', '.', '°', '0', '8', '118', '99999999999', 'No.', 'Rd', 'ㄊ', 'ㄧ', 'an',
  'z', '全家', '加油站', '店', '𩻸', '\ud800', '\n', 'constructor', '__proto__',
];

it('answers any text', () => {
  const pieced = fc.array(fc.constantFrom(...PIECES), { maxLength: 12 }).map((all) => all.join(''));
  fc.assert(
    fc.property(fc.oneof(pieced, pieced, fc.string({ unit: 'binary' })), (query) => {
      const answer = search(atlas, { query, near: DAAN });
      for (const { name, lat, lon, matched } of 'error' in answer ? [] : answer.results) {
        expect(lat + lon).toBeGreaterThan(140);
        expect(matched.every(([start, end]) => start < end && end <= name.length)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 2000 }
  );
});

it('answers from a damaged index, or says that it is damaged', () => {
  const [map] = atlas;
  const sections = fc.constantFrom('addresses', 'places', 'guide', 'photos');
  const flips = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 255 })), { minLength: 4 });
  fc.assert(
    fc.property(sections, flips, (section, changes) => {
      const bytes = map.section(section).read(0, map.section(section).size).slice();
      for (const [at, bits] of changes) bytes[at % bytes.length] ^= bits;
      const damaged = [
        atlas[1],
        assembleMap(map.header, ({ name }) =>
          name === section ? memorySource(bytes) : map.section(name)
        ),
      ];
      try {
        for (const query of [
          '和平東路二段118巷',
          '中山路100號',
          '大安區',
          't',
          '台北',
          '加油站',
          '臨江夜市',
        ]) {
          search(damaged, { query, near: DAAN });
        }
        placeAt(damaged, DAAN);
        for (const { id } of listAttractions(damaged, { limit: 9 })) detailsOf(damaged, id);
      } catch (error) {
        if (!(error instanceof PackageError)) throw error;
      }
    }),
    { seed: 1, numRuns: 250 }
  );
});

it.each(['8號', '8之1號', '8號之1', '臨8之1號', '8之1之3號', '8之2A號', '8號附1', '建8號'])(
  'writes the number %s as it was read',
  (written) => expect(writeHouseNumber(splitHouseNumber(written)!.house)).toBe(written)
);

it('reads back the doors of a lane, and the nearest to any number on both sides', () => {
  const door = fc.record(
    {
      number: fc.integer({ min: 1, max: 40 }),
      sub: fc.nat(300),
      isSubLast: fc.boolean(),
      mark: fc.constantFrom('', '', '臨'),
      village: fc.nat(3),
      neighbourhood: fc.nat(2),
      y: fc.integer({ min: -20, max: 20 }),
      x: fc.integer({ min: -9000, max: 9000 }),
    },
    { noNullPrototype: true }
  );
  fc.assert(
    fc.property(fc.array(door, { minLength: 1 }), fc.nat(45), (doors, asked) => {
      doors.sort((a, b) => a.number - b.number);
      const origin = { y: 0, x: 0 };
      const [lane] = readLanes(packStreet([{ name: '5之1巷3弄', doors }], origin), origin);
      expect([lane.name, readDoors(lane)]).toEqual(['5之1巷3弄', doors]);
      for (const side of [0, 1]) {
        const leastGap = (all: typeof doors) =>
          Math.min(
            ...all
              .filter(({ number }) => number % 2 === side)
              .map(({ number }) => Math.abs(number - asked))
          );
        expect(leastGap(readDoors(lane, asked))).toBe(leastGap(doors));
      }
    }),
    { seed: 1, numRuns: 300 }
  );
});
