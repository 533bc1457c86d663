import { afterEach, beforeEach, expect, test } from 'vitest';
import { scratchDir } from '../../../dev/maps/scratch';
import { filler, fillerPackage } from '../../../dev/packages/filler';
import { STATUS, testServer, type TestServer } from '../support/testServer';

const [v1, v2, v3] = ['1', '2', '3'].map((n) => fillerPackage(`v${n}`, { graph: filler(n, 5000) }));
const penghu = fillerPackage('v1', { graph: filler('penghu', 100) }, { region: 'penghu' });

let server: TestServer;
let log: string[];
beforeEach(async () => {
  log = [];
  server = await testServer({ log: { write: (line) => log.push(line) } });
});
afterEach(() => server.close());

test('a new server is healthy, and has no map and no traffic', async () => {
  expect(await server.json('/health')).toMatchObject({ status: 'ok' });
  expect(await server.json('/manifest')).toEqual({ version: '', regions: [] });
  expect(await server.json('/cameras/status')).toEqual([]);
});

test('the manifest lists each region with its size and an address that gives its bytes', async () => {
  await server.publish(penghu, v1);
  expect(await server.json('/manifest')).toEqual({
    version: 'v1',
    regions: [v1.listing, penghu.listing],
  });
  const answer = await server.get(v1.listing.url);
  expect(Buffer.from(await answer.arrayBuffer()).equals(v1.bytes)).toBe(true);
  expect(answer.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  expect(answer.headers.get('content-type')).toBe('application/octet-stream');
});

test('a download resumes by range, and a range past the end is refused', async () => {
  await server.publish(v1);
  const part = await server.get(v1.listing.url, { range: 'bytes=1000-1999' });
  expect(part.status).toBe(206);
  expect(part.headers.get('content-range')).toBe(`bytes 1000-1999/${v1.bytes.length}`);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(v1.bytes.subarray(1000, 2000));
  expect((await server.get(v1.listing.url, { range: 'bytes=999999-' })).status).toBe(416);
});

test('what has not changed is not sent again', async () => {
  await server.publish(v1);
  await server.put('/cameras/status', JSON.stringify([STATUS]));
  const urls = ['/manifest', '/cameras/status', v1.listing.url];
  const tags = await Promise.all(
    urls.map(async (url) => (await server.get(url)).headers.get('etag'))
  );
  const ask = (url: string, index: number) =>
    server.get(url, { 'if-none-match': tags[index], 'cache-control': 'max-age=0' });
  const statuses = async () => (await Promise.all(urls.map(ask))).map(({ status }) => status);
  expect(await statuses()).toEqual([304, 304, 304]);

  await server.publish(v2);
  await server.put('/cameras/status', '[]');
  expect(await statuses()).toEqual([200, 200, 304]);
});

test('the status is compressed only for a client that accepts it', async () => {
  await server.put('/cameras/status', JSON.stringify([STATUS]));
  for (const [accepted, used] of [
    ['gzip, br', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ]) {
    const answer = await server.get('/cameras/status', { 'accept-encoding': accepted });
    expect(answer.headers.get('content-encoding')).toBe(used);
    expect(await answer.json()).toEqual([STATUS]);
  }
});

test('the version before stays available, even if the present one is published twice', async () => {
  const available = () =>
    Promise.all([v1, v2, v3].map(async ({ listing }) => (await server.get(listing.url)).ok));
  for (const each of [v1, v2, v2]) await server.publish(each);
  expect(await available()).toEqual([true, true, false]);
  await server.publish(v3);
  expect(await available()).toEqual([false, true, true]);
});

test('going back to the version before uploads nothing', async () => {
  for (const each of [v1, v2, v1]) await server.publish(each);
  expect((await server.json('/manifest')).version).toBe('v1');
  expect(log.filter((line) => line.includes('/uploads/'))).toHaveLength(2);
});

test('publishes that race leave one of them whole', async () => {
  await Promise.all([v1, v2, v3].map((each) => server.publish(each)));
  const { version, regions } = await server.json('/manifest');
  const winner = [v1, v2, v3].find(({ mapVersion }) => mapVersion === version)!;
  expect(Buffer.from(await (await server.get(regions[0].url)).arrayBuffer())).toEqual(winner.bytes);
});

test('a restart keeps the map and the traffic', async () => {
  await server.publish(v1);
  await server.put('/cameras/status', JSON.stringify([STATUS]));
  await server.close();
  server = await testServer({ dir: server.dir });
  expect(await server.json('/health')).toEqual({
    status: 'ok',
    mapVersion: 'v1',
    statusRecords: 1,
  });
  expect((await server.get(v1.listing.url)).ok).toBe(true);
});

test('a data folder of release 1.0.0 is served as it was', async () => {
  const sha256 = 'a'.repeat(64);
  const url = `/packages/${sha256}.shunlu`;
  const regions = [
    { region: 'matsu', sizeBytes: 5, url, sha256, headerBytes: 2, headerSha256: sha256 },
  ];
  const [from, to] = [
    { lat: 24.97, lon: 121.43 },
    { lat: 24.99, lon: 121.45 },
  ];
  const status = [STATUS, { ...STATUS, headingDeg: 45, from, to, sectionName: '土城到中和' }];
  const dir = scratchDir({
    'manifest.json': JSON.stringify({ version: '1', regions }),
    'status.json': JSON.stringify(status),
    [url.slice(1)]: 'bytes',
  });
  await server.close();
  server = await testServer({ dir });
  expect(await server.json('/manifest')).toMatchObject({ version: '1', regions });
  expect(await server.json('/cameras/status')).toMatchObject(status);
  expect(await (await server.get(url)).text()).toBe('bytes');
});

test("the log has changes and refusals, and neither a token nor a driver's address", async () => {
  log.length = 0;
  await server.put('/cameras/status', '[]');
  await server.put('/cameras/status', '[]', { authorization: 'Bearer a-guess' });
  await server.get('/cameras/status');
  expect(log.map((line) => JSON.parse(line).statusCode)).toEqual([200, 401]);
  expect(log.join()).not.toMatch(/a-guess|operator-token|127\.0\.0\.1/);
});
