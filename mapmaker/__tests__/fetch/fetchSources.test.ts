import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { drawSources } from '../../../dev/maps/drawMap';
import { scratchDir } from '../../../dev/maps/scratch';
import { buildMaps } from '../../build/buildMaps';
import { define } from '../../commands/fetch';
import { fetchedDate } from '../../fetch/ledger';
import { PUBLIC_SOURCES, readSourceTable, type Source } from '../../fetch/table';
import { openMaps } from '../../packages/open';
import { runCommand } from '../publish/runCommand';
import { startPublisher, type Publisher } from './publisher';

const rows = (word: string) =>
  Array.from({ length: 60_000 }, (_, row) => `${word},${row}\n`).join('');
const [TABLE, NEXT_TABLE] = [rows('一月'), rows('二月')];
const DROPS = Array(4).fill({ cutAt: 150_000 });

let site: Publisher;
let out: string;
beforeEach(async () => {
  site = await startPublisher();
  site.files['/list'] = TABLE;
  out = scratchDir();
});
afterEach(() => site.close());

const read = (name = 'cameras/list.csv') => readFileSync(path.join(out, name), 'utf8');
const filesIn = (folder: string) => readdirSync(path.join(out, folder)).sort();
const tableFile = (sources: unknown) =>
  path.join(scratchDir({ table: JSON.stringify(sources) }), 'table');

/** Always with a table of its own, so that no test can reach a real publisher. */
function fetchAll(sources: Partial<Source>[] = [{}], ...options: string[]) {
  const table = sources.map(({ url = '/list', ...source }) => ({
    path: 'cameras/list.csv',
    kind: 'file',
    retryGapMs: 0,
    ...source,
    url: site.url + url,
  }));
  return runCommand(define, ['--out', out, '--table', tableFile(table), ...options]);
}

test('what is fetched builds into a map', async () => {
  const { sourcesDir } = drawSources('A-B', { gridM: 100, ways: { AB: { highway: 'primary' } } });
  site.files['/latest'] = readFileSync(path.join(sourcesDir, 'osm/drawn.osm.pbf'));
  await fetchAll([{ path: 'osm/taiwan.osm.pbf', url: '/latest', required: true }]);
  const outDir = scratchDir();
  await buildMaps({ sourcesDir: out, outDir, only: ['roads'] });
  expect(openMaps(outDir)[0].header.counts.roadSegments).toBe(1);
});

test("a source's date is its publisher's, by Taiwan's clock", async () => {
  await fetchAll();
  expect(fetchedDate(out, path.join(out, 'cameras/list.csv'))).toBe('2027-01-04');
});

test('only what has changed is fetched again', async () => {
  await fetchAll();
  site.bytesSent = 0;
  expect((await fetchAll()).out).toContain('0 fetched, 1 unchanged, 0 failed');
  expect(site.bytesSent).toBe(0);

  site.files['/list'] = NEXT_TABLE;
  await fetchAll();
  expect(read() === NEXT_TABLE).toBe(true);
});

test('a busy publisher and a dropped connection are tried again', async () => {
  site.mishaps['/list'] = [{ status: 503 }, { cutAt: 300_000 }, { status: 429 }];
  const { err } = await fetchAll();
  expect(err).toContain('[1/1] cameras/list.csv: HTTP 503; trying again');
  expect(read() === TABLE).toBe(true);
  expect(filesIn('cameras')).toEqual(['list.csv']);
});

test('no byte is lost or doubled, wherever the connection drops', async () => {
  for (let cutAt = 60_000; cutAt < 150_000; cutAt += 4500) {
    out = scratchDir();
    site.mishaps['/list'] = Array(3).fill({ cutAt });
    await fetchAll();
    expect(read() === TABLE, `cut at ${cutAt}`).toBe(true);
  }
});

test('the next run goes on from where a failed one stopped', async () => {
  site.mishaps['/list'] = [...DROPS];
  expect((await fetchAll()).out[0]).toMatch(/^failed +cameras.list.csv .*connection dropped/);
  expect(filesIn('cameras')).not.toContain('list.csv');

  site.bytesSent = 0;
  await fetchAll();
  expect(read() === TABLE).toBe(true);
  expect(site.bytesSent).toBeLessThan(Buffer.byteLength(TABLE));
});

test.each(['honoured', 'ignored', 'unconditional'] as const)(
  'two releases are never joined into one file when ranges are %s',
  async (ranges) => {
    site.ranges = ranges;
    site.mishaps['/list'] = [...DROPS];
    await fetchAll();
    site.files['/list'] = NEXT_TABLE;
    await fetchAll();
    expect(read() === NEXT_TABLE).toBe(true);
  }
);

test.each([
  ['<!DOCTYPE html><title>系統維護中</title>', /web page/],
  ['', /empty/],
  ['{"success":false}', /not a .csv file/],
  ['PK\x03\x04 and then nonsense', /archive is damaged/],
  [zipSync({ 'readme.txt': strToU8('moved') }), /holds no .csv/],
])('an answer that is not the data keeps the earlier copy: %#', async (answer, cause) => {
  await fetchAll();
  site.files['/list'] = answer;
  expect((await fetchAll()).out[0]).toMatch(cause);
  expect(read() === TABLE).toBe(true);
});

test('an optional failure stops nothing, and a required one fails the command at the end', async () => {
  const gone = { path: 'osm/taiwan.osm.pbf', url: '/gone' };
  expect(await fetchAll([gone, {}])).toMatchObject({
    out: expect.arrayContaining(['1 fetched, 0 unchanged, 1 failed']),
    error: undefined,
  });
  expect(await fetchAll([{ ...gone, required: true }, {}])).toMatchObject({
    out: expect.arrayContaining(['0 fetched, 1 unchanged, 1 failed']),
    error: `osm/taiwan.osm.pbf: ${site.url}/gone: HTTP 404`,
  });
  expect(site.requests.filter(({ url }) => url === '/gone')).toHaveLength(2);
});

test('a host that is down is tried for one source, not for each', async () => {
  await site.close();
  const { out, err } = await fetchAll([{}, { path: 'cameras/other.csv' }]);
  site = await startPublisher();
  expect(out[1]).toMatch(/^failed +cameras.other.csv .* can't be reached$/);
  expect(err.filter((line) => line.endsWith('trying again'))).toHaveLength(3);
});

test("a dataset gives its latest table, out of a zip whose entry names don't matter", async () => {
  const release = (resourceDescription: string, resourceFormat: string, url: string) => ({
    resourceDescription,
    resourceFormat,
    resourceDownloadUrl: site.url + url,
  });
  const distribution = [
    release('114年9月門牌', 'CSV', '/list'),
    release('115年1月門牌', 'JSON', '/list'),
    release('114年12月門牌', 'CSV', '/december'),
    release('2025-03 門牌', 'CSV', '/list'),
  ];
  site.files['/dataset/1'] = JSON.stringify({ result: { distribution } });
  site.files['/december'] = zipSync({
    'schema.csv': strToU8('a'),
    '../../門牌.CSV': strToU8('十二月'),
  });
  const report = await fetchAll([{ kind: 'dataset', url: '/dataset/1' }]);
  expect(read()).toBe('十二月');
  expect(report.out[0]).toContain('took "114年12月門牌" of 3 files');
});

test('terrain tiles are laid out by zoom, and none at sea is no failure', async () => {
  const tiles = { path: 'terrain/terrain-rgb', kind: 'tiles', url: '/{z}/{x}/{y}.png' } as const;
  for (const tile of ['7/106/55', '11/1706/874', '11/1718/896']) {
    site.files[`/${tile}.png`] = Buffer.from('\x89PNG', 'latin1');
  }
  expect((await fetchAll([tiles])).out[0]).toMatch(/^fetched .* 3 files$/);
  expect(filesIn('terrain/terrain-rgb/11')).toEqual(['1706', '1718']);
});

test('photos come only when asked for, each with its credit, and only once', async () => {
  const picture = sharp({ create: { width: 4, height: 4, channels: 3, background: 'green' } });
  const record = (AttractionID: string, url: string, Description: string | null = null) => ({
    AttractionID,
    Images: [{ URL: url.replace(/^\//, `${site.url}/`), Description }],
  });
  const Attractions = [
    record('A_1', '/one', '照片提供｜宜蘭縣政府'),
    record('A_2', '/two.jpg'),
    record('A_3', '/list'),
    record('../A_4', '/one'),
    record('A_5', 'file:///one'),
    { AttractionID: 'A_6', Images: null },
  ];
  site.files['/one'] = await picture.jpeg().toBuffer();
  site.files['/two.jpg'] = await picture.png().toBuffer();
  site.files['/sights'] = `\uFEFF${JSON.stringify({ Attractions })}`;
  const sights = [{ path: 'attractions/AttractionList.json', url: '/sights' }];

  await fetchAll(sights);
  expect(filesIn('.')).not.toContain('photos');
  expect((await fetchAll(sights, '--photos')).out[1]).toMatch(/2 fetched and 1 failed.*not a JPEG/);
  expect(filesIn('photos')).toEqual(['A_1.jpg', 'A_2.png', 'credits.json']);
  expect(JSON.parse(read('photos/credits.json'))).toEqual({
    A_1: '照片提供｜宜蘭縣政府',
    A_2: '127.0.0.1',
  });

  await fetchAll(sights, '--photos');
  expect(site.requests.filter(({ url }) => url === '/one')).toHaveLength(1);
});

test('the public table is sound, and a path outside the folder is refused', () => {
  expect(readSourceTable(tableFile(PUBLIC_SOURCES))).toEqual(PUBLIC_SOURCES);
  expect(new Set(PUBLIC_SOURCES.map((source) => source.path)).size).toBe(PUBLIC_SOURCES.length);
  const outside = [{ ...PUBLIC_SOURCES[0], path: 'osm/../../taiwan.osm.pbf' }];
  expect(() => readSourceTable(tableFile(outside))).toThrow('expected a path');
});
