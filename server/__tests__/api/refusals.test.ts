import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import { request, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { filler, fillerPackage } from '../../../dev/packages/filler';
import { seededRandom } from '../../../dev/random';
import { STATUS, testServer, type TestServer } from '../support/testServer';

const sections = { graph: filler('next', 4000) };
const present = fillerPackage('v1', { graph: filler('present', 4000) });
const next = fillerPackage('v2', sections);
const uploadUrl = (bytes: Buffer) => `/uploads/${hash('sha256', bytes)}`;

let server: TestServer;
let before: unknown;
const everything = async () => [
  server.files(),
  await server.json('/manifest'),
  await server.json('/cameras/status'),
];
const uploads = () => readdirSync(path.join(server.dir, 'uploads'));

/** Unlike `fetch`, this sends the path as it is written and the body as it comes. */
function open(method: string, url: string) {
  const headers = {
    authorization: `Bearer ${server.access.token}`,
    'content-type': 'application/octet-stream',
  };
  const call = request(server.url, { method, path: url, headers }).on('error', () => {});
  return { call, answer: async () => (await once(call, 'response'))[0] as IncomingMessage };
}

beforeAll(async () => {
  server = await testServer({ maxPackageMB: 1 });
  await server.publish(present);
  await server.put('/cameras/status', JSON.stringify([STATUS]));
  before = await everything();
});
afterEach(async () => expect(await everything()).toEqual(before));
afterAll(() => server.close());

const CHANGES: [string, string | Buffer][] = [
  ['/cameras/status', '[]'],
  ['/manifest', JSON.stringify({ packages: [present.listing.sha256] })],
  [uploadUrl(next.bytes), next.bytes],
];

test.each(['', 'Bearer ', 'Bearer wrong', 'Bearer undefined', 'Basic c2h1bmx1'])(
  'the wrong token "%s" changes nothing',
  async (authorization) => {
    for (const [url, body] of CHANGES) {
      expect((await server.put(url, body, { authorization })).status).toBe(401);
    }
  }
);

test.each([undefined, ''])('with the token %j, publishing is off', async (token) => {
  const closed = await testServer({ token });
  const files = closed.files();
  for (const [url, body] of CHANGES) {
    for (const authorization of ['', `Bearer ${token}`, `Bearer ${closed.access.token}`]) {
      expect((await closed.put(url, body, { authorization })).status).toBe(403);
    }
  }
  expect(closed.files()).toEqual(files);
  await closed.close();
});

test.each([
  '../../secret.txt',
  '%2e%2e/%2e%2e/secret.txt',
  '..%2f..%2fsecret.txt',
  '..%5c..%5csecret.txt',
  '../status.json',
  '%00',
  '',
])('the path "%s" reaches nothing outside the packages', async (outside) => {
  for (const [method, folder] of [
    ['GET', 'packages'],
    ['PUT', 'packages'],
    ['PUT', 'uploads'],
  ]) {
    const { call, answer } = open(method, `/${folder}/${outside}`);
    call.end(method === 'PUT' ? next.bytes : undefined);
    const refusal = await answer();
    expect([400, 403, 404]).toContain(refusal.statusCode);
    expect(await text(refusal)).not.toMatch(/not for drivers|N1-045/);
  }
});

test('a package over the limit is refused, whether or not it gives its length', async () => {
  const large = fillerPackage('v2', { graph: filler('large', 1_100_000) });
  await expect(server.publish(large)).rejects.toThrow(/taiwan.shunlu: .* at most 1 MB/);

  const { call, answer } = open('PUT', uploadUrl(large.bytes));
  call.write(large.bytes);
  expect((await answer()).statusCode).toBe(413);
  call.destroy();
});

test('a status body over the limit is refused before it is read', async () => {
  const { call, answer } = open('PUT', '/cameras/status');
  call.setHeader('content-type', 'application/json').setHeader('content-length', 17e6).write('[');
  expect((await answer()).statusCode).toBe(413);
  call.destroy();
  expect((await server.put('/cameras/status', JSON.stringify(Array(50_001).fill(0)))).status).toBe(
    413
  );
});

test.each([
  ['[{"cameraId":', /JSON/],
  ['', /empty/],
  ['{}', /a list/],
  ['[null]', /body.0/],
  [JSON.stringify([STATUS, { ...STATUS, level: 'closed' }]), /body.1.level/],
  [JSON.stringify([{ ...STATUS, lat: 124.98 }]), /body.0.lat/],
  [JSON.stringify([{ ...STATUS, updatedAt: 'today' }]), /body.0.updatedAt/],
])('a malformed status is refused with its cause: %#', async (body, cause) => {
  const answer = await server.put('/cameras/status', body);
  expect([answer.status, (await answer.json()).message]).toEqual([
    400,
    expect.stringMatching(cause),
  ]);
});

test.each([
  ['is empty', Buffer.alloc(0), /not a Shunlu map package/],
  ['is another kind of file', Buffer.from('%PDF-1.7 and so on and on'), /not a Shunlu map package/],
  ['is cut off', next.bytes.subarray(0, -1), /bytes instead of/],
  ['has bytes after its end', Buffer.concat([next.bytes, Buffer.alloc(1)]), /bytes instead of/],
  ['has a damaged section', Buffer.from(next.bytes).fill(0, 3000, 3010), /graph section/],
  ['is in a newer format', fillerPackage('v2', sections, { newerFormat: true }).bytes, /newer/],
])('a package that %s is refused', async (_, bytes, cause) => {
  const answer = await server.put(uploadUrl(bytes), bytes);
  expect([answer.status, (await answer.json()).message]).toEqual([
    400,
    expect.stringMatching(cause),
  ]);
});

test('a package cut at any byte, or changed on its way, is refused', async () => {
  const random = seededRandom(7);
  for (let round = 0; round < 30; round++) {
    const cut = next.bytes.subarray(0, Math.floor(random() ** 3 * next.bytes.length));
    expect((await server.put(uploadUrl(cut), cut)).status).toBe(400);
  }
  expect((await server.put(uploadUrl(next.bytes), present.bytes)).status).toBe(400);
});

test.each([
  [[], 400],
  [['../manifest.json'], 400],
  [[present.listing.sha256, present.listing.sha256], 400],
  [[next.listing.sha256], 409],
])('the manifest does not switch to %j', async (packages, status) => {
  expect((await server.put('/manifest', JSON.stringify({ packages }))).status).toBe(status);
});

test('a publish killed in mid-upload leaves nothing behind', async () => {
  const { call } = open('PUT', uploadUrl(next.bytes));
  call.write(next.bytes.subarray(0, 2000));
  await expect.poll(uploads).toHaveLength(1);
  call.destroy();
  await expect.poll(uploads).toHaveLength(0);
});

test('an upload reaches no driver until the switch, which refuses mixed versions', async () => {
  const other = await testServer();
  await other.publish(present);
  const penghu = fillerPackage('v3', sections, { region: 'penghu' });
  await expect(other.publish(next, penghu)).rejects.toThrow('different versions');
  expect((await other.json('/manifest')).regions).toEqual([present.listing]);
  expect((await other.get(next.listing.url)).status).toBe(404);
  await other.close();
});

test('a server whose manifest is damaged does not start, and names the file', async () => {
  const other = await testServer();
  await other.close();
  writeFileSync(path.join(other.dir, 'manifest.json'), '{"version":');
  await expect(testServer({ dir: other.dir })).rejects.toThrow(/manifest.json: /);
});
