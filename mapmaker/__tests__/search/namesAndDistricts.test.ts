import { expect, it } from 'vitest';
import { scratchDir } from '../../../dev/maps/scratch';
import { loadDistricts } from '../../sources/districts';
import { fromGrid, toGrid } from '../../sources/projection';
import { romanize } from '../../text/readings';

it.each([
  ['中山北路二段27巷3弄', 'Zhongshan North Road Section 2 Lane 27 Alley 3'],
  ['重慶南路', 'Chongqing South Road'],
  ['長安街', "Chang'an Street"],
  ['廈門街', 'Xiamen Street'],
  ['曾文水庫', 'Zengwen Shuiku'],
  ['中山二路', 'Zhongshan 2nd Road'],
  ['三重交流道', 'Sanchong Interchange'],
  ['濱江街出口', 'Binjiang Street Exit'],
  ['都會公園', 'Duhui Gongyuan'],
])('says %s in English as %s', (name, english) => expect(romanize(name)).toBe(english));

it('finds the district of a point, on land or just off it', () => {
  const { at, all, land } = loadDistricts(scratchDir());
  expect(all).toHaveLength(368);
  expect(at({ lat: 24.825, lon: 121.772 })).toMatchObject({
    name: { zh: '礁溪鄉' },
    county: { zh: '宜蘭縣' },
  });
  expect(at({ lat: 23.97, lon: 121.64 })?.name.zh).toBe('花蓮市');
  expect(at({ lat: 24, lon: 123 })).toBeUndefined();
  expect(land().length).toBeLessThan(all.length);
});

it('reads a code that has lost its leading zero', () => {
  const { byCode } = loadDistricts(scratchDir());
  expect(['09020010', '0902001', '902001'].map((code) => byCode(code)?.name.zh)).toEqual(
    Array(3).fill('金城鎮')
  );
});

it('names a boundary file that is not one', () => {
  const sources = scratchDir({ 'boundaries/towns.json': '{"type":"FeatureCollection"}' });
  expect(() => loadDistricts(sources)).toThrow(/towns\.json: not a TopoJSON file/);
});

it('puts each grid’s false easting on its own meridian', () => {
  expect(fromGrid(3826, 250_000, 2_700_000).lon).toBeCloseTo(121, 9);
  expect(toGrid(3825, { lat: 23.5, lon: 119 }).x).toBeCloseTo(250_000, 3);
});
