import { newRoadsOf } from '@shunlu/engine/graph/newRoads';
import { decodePolyline } from '@shunlu/engine/routing/polyline';
import { expect, it } from 'vitest';
import { buildMaps } from '../../build/buildMaps';
import { openMaps } from '../../packages/open';
import { STREET, drawRoads } from './support';

const TOWN = `
  A----B----C----D


                 X

  E----F----G----H`;
const named = (name: string, more = {}) => ({ highway: 'secondary', name, ...more });
const OLD = { ABCD: named('北路'), EFGH: named('南路'), AE: named('西路') };

async function opened(ways: object, before = {}, options = {}) {
  const { dir: previous } = await drawRoads(TOWN, {
    ways: { ...OLD, ...before },
    date: '2025-12-01',
  });
  return newRoadsOf((await drawRoads(TOWN, { ways, previous, ...options })).map);
}

it('lists a new bridge with its date, length and line', async () => {
  const [road, ...others] = await opened({ ...OLD, CG: named('新橋', { bridge: 'yes' }) });
  expect(others).toEqual([]);
  expect(road).toMatchObject({
    name: '新橋',
    lengthM: 250,
    openedOn: '2026-01-05',
    kind: 'bridge',
  });
  expect(decodePolyline(road.polylines[0])).toHaveLength(2);
});

it('lists a road whose construction has ended', async () => {
  const before = { CG: named('新路', { highway: 'construction' }) };
  expect(await opened({ ...OLD, CG: named('新路') }, before)).toMatchObject([{ name: '新路' }]);
});

it('passes over roads that were split, renumbered, renamed, retagged or slightly moved', async () => {
  const ways = {
    EA: named('改名路'),
    EF: named('南路', { bridge: 'yes' }),
    FGH: named('南路'),
    AB: named('北路'),
    BCD: named('北路'),
  };
  expect(await opened(ways, {}, { origin: { lat: 25.05008, lon: 121.52008 } })).toEqual([]);
});

it('lists a viaduct that was built right over an old road', async () => {
  const BC = { highway: 'trunk', name: '北路高架道路', bridge: 'viaduct' };
  expect(await opened({ ...OLD, BC })).toMatchObject([{ name: '北路高架道路', lengthM: 250 }]);
});

it('lists an unnamed road only if it leads through', async () => {
  const ways = { ...OLD, BF: STREET, DX: STREET, CG: { highway: 'service' } };
  expect(await opened(ways)).toMatchObject([
    { name: expect.stringMatching(/^[南北]路－[南北]路聯絡道$/) },
  ]);
});

it('counts the two carriageways of a divided road once', async () => {
  const side = named('新路', { oneway: 'yes' });
  expect(await opened({ ...OLD, CG: side, GC: side })).toMatchObject([{ lengthM: 250 }]);
});

it('keeps entries for twelve months, newest first, while their roads stay open', async () => {
  const both = { ...OLD, BF: named('一路'), DX: named('二路') };
  const builds = [
    ['2025-01-01', OLD, []],
    ['2025-02-01', { ...OLD, BF: both.BF }, ['一路']],
    ['2025-09-01', both, ['二路', '一路']],
    ['2026-02-01', both, ['二路', '一路']],
    ['2026-02-02', both, ['二路']],
    ['2026-03-01', { ...OLD, BF: both.BF }, []],
  ] as const;
  let previous: string | undefined;
  for (const [date, ways, names] of builds) {
    const { map, dir } = await drawRoads(TOWN, { ways, date, previous, force: true });
    expect(newRoadsOf(map).map(({ name }) => name)).toEqual(names);
    previous = dir;
  }
});

it('does not forget the list when a folder is built into again without --previous', async () => {
  const { dir: previous } = await drawRoads(TOWN, { ways: OLD });
  const ways = { ...OLD, CG: named('新路') };
  const { dir: outDir, sourcesDir } = await drawRoads(TOWN, { ways, previous });
  const again = { sourcesDir, outDir };
  await expect(buildMaps(again)).rejects.toThrow(/newly opened roads would be lost/);
  await buildMaps({ ...again, previous: outDir, only: ['roads'] });
  expect(openMaps(outDir).flatMap(newRoadsOf)).toMatchObject([{ name: '新路' }]);
});
