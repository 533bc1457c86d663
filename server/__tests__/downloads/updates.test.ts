import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PackageError } from '@shunlu/engine/format/bytes';
import { CHUNK_BYTES } from '@shunlu/engine/format/header';
import { RESERVE_BYTES } from '@shunlu/engine/updates/download';
import { removeRegion } from '@shunlu/engine/updates/installed';
import { manifestSchema } from '@shunlu/engine/updates/manifest';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { disk } from '@/__tests__/support/diskFileSystem';
import { filler, fillerPackage } from '../../../dev/packages/filler';
import { faultyLink, type FaultyLink } from '../support/faultyLink';
import { newPhone } from '../support/phone';
import { testServer, type TestServer } from '../support/testServer';

const graph = filler('graph', 5 * CHUNK_BYTES);
const v1 = fillerPackage('v1', { graph, cameras: filler('cameras', 60_000) });
const v2 = fillerPackage('v2', { graph, cameras: filler('more cameras', 61_000) });
/** The manifest and the header. */
const OVERHEAD_BYTES = 2000;

let server: TestServer;
let link: FaultyLink;
let phone: ReturnType<typeof newPhone>;
beforeEach(async () => {
  server = await testServer();
  link = await faultyLink(server.url);
  phone = newPhone(link.url);
  await server.publish(v1);
});
afterEach(() => Promise.all([link.close(), server.close()]));

async function fileOf(kind: 'index' | 'graph'): Promise<string> {
  const files = (await phone.storage.folder.list()).map((name) =>
    path.join(phone.root, 'maps', name)
  );
  return files.find((file) =>
    kind === 'index' ? file.endsWith('.index') : readFileSync(file).equals(graph)
  )!;
}

/** Installs, and gives how many bytes that took. */
async function bytesToInstall(): Promise<number> {
  const traffic = link.set();
  expect(await phone.install()).toBeUndefined();
  return traffic.bytes;
}

test('new speed cameras cost only their own bytes', async () => {
  await phone.install();
  await server.publish(v2);
  expect(await bytesToInstall()).toBeLessThan(61_000 + OVERHEAD_BYTES);
  expect(await phone.wholeMap(v2)).toBe('v2');
});

test('a manifest with more fields and regions than this release knows still lists its own', () => {
  const regions = [
    { region: 'dongsha', parts: [] },
    { ...v1.listing, mirror: '/elsewhere' },
  ];
  expect(manifestSchema.parse({ version: 'v1', regions, notes: '' })).toEqual({
    version: 'v1',
    regions: [v1.listing],
  });
});

test('a killed download goes on from where it was', async () => {
  // A folder and two files are made. The cameras and three of the graph's five chunks are written.
  disk.changesLeft = 7;
  await phone.install();
  phone.restart();
  expect(await phone.wholeMap(v1)).toBeUndefined();

  // A link of its own, since the killed app's last requests may still be on the first.
  await link.close();
  link = await faultyLink(server.url);
  phone = newPhone(link.url, phone.root);
  expect(await bytesToInstall()).toBeLessThan(2 * CHUNK_BYTES + OVERHEAD_BYTES);
  expect(await phone.wholeMap(v1)).toBe('v1');
});

test('low space gives the bytes needed before any of the map is fetched', async () => {
  disk.capacityBytes = 3_000_000;
  const traffic = link.set();
  expect(await phone.install()).toEqual({
    reason: 'no-space',
    neededBytes: graph.length + 60_000 + RESERVE_BYTES,
    freeBytes: 3_000_000,
  });
  expect(traffic.bytes).toBeLessThan(OVERHEAD_BYTES);
});

test('a package in a newer format changes nothing', async () => {
  await phone.install();
  const files = await phone.storage.folder.list();
  const { bytes, listing } = fillerPackage('v9', v2.sections, { newerFormat: true });
  await server.close();
  writeFileSync(path.join(server.dir, listing.url), bytes);
  writeFileSync(
    path.join(server.dir, 'manifest.json'),
    JSON.stringify({ version: 'v9', regions: [listing] })
  );
  server = await testServer({ dir: server.dir });

  phone = newPhone(server.url, phone.root);
  expect(await phone.install()).toEqual({ reason: 'newer-format' });
  expect(await phone.storage.folder.list()).toEqual(files);
  expect(await phone.wholeMap(v1)).toBe('v1');
});

test('a repair fetches only the chunk that went bad', async () => {
  await phone.install();
  writeFileSync(await fileOf('graph'), Buffer.from(graph).fill(0, 2_500_000, 2_500_010));
  expect(await bytesToInstall()).toBeLessThan(CHUNK_BYTES + OVERHEAD_BYTES);
  expect(await phone.wholeMap(v1)).toBe('v1');
});

test.each([
  ['a section is lost', 'graph', rmSync],
  ['a section is cut off', 'graph', (file: string) => truncateSync(file, 3_000_000)],
  ['the index is cut off', 'index', (file: string) => truncateSync(file, 100)],
] as const)(
  'if %s, the map says that it is damaged and a download mends it',
  async (_, kind, harm) => {
    await phone.install();
    harm(await fileOf(kind));
    phone.restart();
    await expect(phone.wholeMap(v1)).rejects.toThrow(PackageError);
    await bytesToInstall();
    expect(await phone.wholeMap(v1)).toBe('v1');
  }
);

test('removing a map frees all of its space and closes its files', async () => {
  await phone.install();
  await removeRegion(phone.storage, 'taiwan');
  expect([disk.usedBytes(), disk.handles.size]).toEqual([0, 0]);
  expect(await phone.wholeMap()).toBeUndefined();
});

test('requests name a package and a range, and nothing about the driver', async () => {
  const { requests } = link.set();
  await phone.install();
  expect(new Set(requests.map(({ method, url }) => `${method} ${url}`))).toEqual(
    new Set(['GET /manifest', `GET ${v1.listing.url}`])
  );
  expect(new Set(requests.flatMap(({ headers }) => Object.keys(headers)))).toEqual(
    new Set(['accept', 'accept-encoding', 'connection', 'host', 'range', 'user-agent'])
  );
});

test('with no address set, nothing is asked of anyone', async () => {
  expect(await newPhone('').install()).toEqual({ reason: 'no-server' });
});

test.each(['https://example.com/map', '//example.com/map', '/packages/../manifest', 'map'])(
  'a manifest cannot send the app to %s',
  (url) => {
    const manifest = { version: 'v1', regions: [{ ...v1.listing, url }] };
    expect(manifestSchema.safeParse(manifest).success).toBe(false);
  }
);
