import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { SHUNLU } from '../../../dev/host/commands';
import { writeOsmPbf } from '../../../dev/maps/osmPbf';
import { scratchDir } from '../../../dev/maps/scratch';
import { buildMaps } from '../../build/buildMaps';
import { formatReport, inspectMaps } from '../../build/report';

const PLACES = {
  taipei: [25.0462, 121.5174],
  keelung: [25.1318, 121.7392],
  magong: [23.565, 119.565],
  huxi: [23.566, 119.567],
  xiamen: [24.48, 118.09],
  jimei: [24.57, 118.1],
};
const id = (place: string) => Object.keys(PLACES).indexOf(place) + 1;

function extract(roads: string[], tags = {}) {
  return writeOsmPbf({
    date: '2026-01-05',
    nodes: Object.entries(PLACES).map(([place, [lat, lon]]) => ({ id: id(place), lat, lon })),
    ways: roads.map((road, i) => ({
      id: i + 1,
      refs: road.split('-').map(id),
      tags: { highway: 'primary', ...tags },
    })),
  });
}

const WHOLE = extract(['taipei-keelung', 'magong-huxi', 'xiamen-jimei']);
const cameras = (count: number) =>
  'CityName,RegionName,Address,DeptNm,BranchNm,Longitude,Latitude,direct,limit\n' +
  [PLACES.taipei, PLACES.keelung]
    .slice(0, count)
    .map(([lat, lon]) => `臺北市,中正區,忠孝西路,,,${lon},${lat},雙向,50\n`)
    .join('');

async function build(files: object, options = {}) {
  const sourcesDir = scratchDir({ 'osm/taiwan.osm.pbf': WHOLE, ...files });
  const all = {
    sourcesDir,
    outDir: scratchDir(),
    only: ['roads', 'hierarchy', 'cameras'],
    ...options,
  };
  return { ...all, ...(await buildMaps(all)) };
}

const contents = (dir: string) =>
  Object.fromEntries(
    readdirSync(dir).map((name) => [name, readFileSync(path.join(dir, name), 'hex')])
  );

it('makes one package for each region with roads, the same bytes every time', async () => {
  const [first, second] = [await build({}), await build({})];
  expect(readdirSync(first.outDir)).toEqual(['penghu.shunlu', 'taiwan.shunlu']);
  expect(first.mapVersion).toMatch(/^2026-01-05-[0-9a-f]{6}$/);
  expect(contents(second.outDir)).toEqual(contents(first.outDir));
});

it('dates a version by its roads, not by a newer camera list', async () => {
  const { mapVersion } = await build({ 'cameras/NPA_TD1.2026-07.csv': cameras(1) });
  expect(mapVersion).toMatch(/^2026-01-05-/);
});

it('remakes the cameras alone into the packages of a whole build', async () => {
  const before = await build({ 'cameras/NPA_TD1.csv': cameras(1) });
  const whole = await build({ 'cameras/NPA_TD1.csv': cameras(2) });
  await buildMaps({ sourcesDir: whole.sourcesDir, outDir: before.outDir, only: ['cameras'] });
  expect(contents(before.outDir)).toEqual(contents(whole.outDir));
  expect(whole.mapVersion).not.toBe(before.mapVersion);
});

it('needs no extract to remake a part that reads none', async () => {
  const { outDir } = await build({});
  const before = contents(outDir);
  await buildMaps({ sourcesDir: scratchDir(), outDir, only: ['hierarchy'] });
  expect(contents(outDir)).toEqual(before);
});

it('refuses to keep parts that were made for other roads', async () => {
  const { outDir } = await build({});
  const files = { 'osm/taiwan.osm.pbf': extract(['keelung-taipei', 'magong-huxi']) };
  await expect(build(files, { outDir, only: ['roads'] })).rejects.toThrow(
    /must also name hierarchy/
  );
});

it.each([
  [{ 'osm/taiwan.osm.pbf': extract(['magong-huxi']) }, /km of road fell from 24.5 to 0.2/],
  [{ 'osm/taiwan.osm.pbf': extract(['taipei-keelung']) }, /penghu is gone/],
  [{ 'cameras/NPA_TD1.csv': cameras(1) }, /speed cameras fell from 2 to 1/],
  [
    { 'osm/taiwan.osm.pbf': extract(['taipei-keelung', 'magong-huxi'], { oneway: 'yes' }) },
    /from Keelung to Taipei no longer routes/,
  ],
])('fails, unless forced, when much was lost since the build before', async (change, loss) => {
  const files = { 'cameras/NPA_TD1.csv': cameras(2) };
  const { outDir: previous } = await build(files);
  const outDir = scratchDir();
  await expect(build({ ...files, ...change }, { previous, outDir })).rejects.toThrow(loss);
  expect(readdirSync(outDir)).toEqual([]);
  await build({ ...files, ...change }, { previous, outDir, force: true });
  expect(readdirSync(outDir)).not.toEqual([]);
});

it.each([
  ['is cut off', WHOLE.subarray(0, -10), /taiwan.osm.pbf: the file is cut off$/],
  ['is empty', '', /taiwan.osm.pbf: not an OpenStreetMap PBF file$/],
  ['is a web page', '<html>Not found</html>', /taiwan.osm.pbf: not an OpenStreetMap PBF file$/],
  ['is of somewhere else', extract(['xiamen-jimei']), /taiwan.osm.pbf: no roads in Taiwan/],
])('names an extract that %s, and leaves the earlier build whole', async (_, content, message) => {
  const { outDir } = await build({});
  const before = contents(outDir);
  await expect(build({ 'osm/taiwan.osm.pbf': content }, { outDir })).rejects.toThrow(message);
  expect(contents(outDir)).toEqual(before);
});

it('replaces no package if one of them cannot be written', async () => {
  const { outDir } = await build({});
  const before = contents(outDir);
  const obstacle = path.join(outDir, 'penghu.shunlu.partial');
  mkdirSync(obstacle);
  await expect(build({}, { outDir, mapVersion: '2' })).rejects.toThrow(outDir);
  rmSync(obstacle, { recursive: true });
  expect(contents(outDir)).toEqual(before);
});

it('says what is wrong with its options before any work', async () => {
  await expect(build({}, { sourcesDir: '/no/such' })).rejects.toThrow(/such: not a folder/);
  await expect(build({}, { sourcesDir: scratchDir() })).rejects.toThrow(/osm: no .osm.pbf file/);
  await expect(build({}, { previous: scratchDir() })).rejects.toThrow(
    /not a folder of map packages/
  );
  await expect(build({}, { mapVersion: '../1' })).rejects.toThrow(/map version/);
  await expect(build({}, { only: ['terrain'] })).rejects.toThrow(/not a folder of map packages/);
  const outDir = path.join(scratchDir({ file: '' }), 'file/maps');
  await expect(build({ 'osm/taiwan.osm.pbf': '' }, { outDir })).rejects.toThrow(/ENOTDIR/);
});

it('reports counts, sources and rejected rows', async () => {
  const { outDir, rejected } = await build({
    'freeway/gantries.csv': '編號,緯度,經度\n甲,25,121.5\n乙,25,121.5',
  });
  const report = formatReport(await inspectMaps(outDir), rejected, 1);
  expect(report).toMatch(/Road segments +\d+ +1 +\d+/);
  expect(report).toMatch(/osm +2026-01-05 +© OpenStreetMap contributors/);
  expect(report).toMatch(/gantries.csv\n +line 2: "甲" is not a gantry's number\n +and 1 more/);
});

it('finds one flipped byte in a package', async () => {
  const { outDir } = await build({});
  const file = path.join(outDir, 'taiwan.shunlu');
  const bytes = readFileSync(file);
  bytes[bytes.length - 1] ^= 1;
  writeFileSync(file, bytes);
  await expect(inspectMaps(outDir)).rejects.toThrow(/taiwan.shunlu: the \w+ section is damaged/);
});

it('runs as `shunlu build` and `shunlu info`', () => {
  const shunlu = (...words: string[]) =>
    spawnSync(process.execPath, [...SHUNLU, ...words], { encoding: 'utf8' });
  const [sources, out] = [scratchDir({ 'osm/a.osm.pbf': WHOLE }), scratchDir()];
  expect(
    shunlu('build', sources, '--out', out, '--only', 'roads', '--map-version', '7').status
  ).toBe(0);
  expect(JSON.parse(shunlu('info', out, '--json').stdout)).toMatchObject({
    version: '7',
    regions: [
      { region: 'taiwan' },
      {
        region: 'penghu',
        sizeBytes: expect.any(Number),
        counts: { roadSegments: 1, pois: 0 },
        newRoads: [],
      },
    ],
  });
});
