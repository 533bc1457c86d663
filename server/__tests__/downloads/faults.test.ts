import { rmSync } from 'node:fs';
import { CHUNK_BYTES } from '@shunlu/engine/format/header';
import { RESERVE_BYTES } from '@shunlu/engine/updates/download';
import { publishMaps } from '@shunlu/mapmaker/publish/publishMaps';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { disk } from '@/__tests__/support/diskFileSystem';
import { filler, fillerPackage } from '../../../dev/packages/filler';
import { seededRandom } from '../../../dev/random';
import { faultyLink, type FaultyLink, type LinkFaults } from '../support/faultyLink';
import { newPhone } from '../support/phone';
import { mapsDirOf, testServer, type TestServer } from '../support/testServer';

const shared = { tiles: filler('tiles', 50_000), terrain: new Uint8Array() };
const graph = filler('new graph', CHUNK_BYTES + 150_000);
const edition = (version: string, roads = graph) =>
  fillerPackage(version, {
    ...shared,
    graph: roads,
    cameras: filler(`${version} cameras`, 40_000),
    places: filler(`${version} places`, 120_000),
  });
const EDITIONS = [
  edition('old', filler('old graph', 90_000)),
  ...['new', 'newer', 'newest'].map((name) => edition(name)),
];
const [OLD, NEW, NEWER, NEWEST] = EDITIONS.map((each) => mapsDirOf(each));

// An update from OLD to NEW asks for the manifest, the header and four chunks. It makes and writes
// three sections and the index, then removes as many.
const UPDATE = { requests: 6, bytes: graph.length + 160_000, diskChanges: 13 };

interface Fault extends LinkFaults {
  /** What the first try must end in. None means that the download gets over it by itself. */
  failure?: string;
  /** The version that the retry must reach. */
  latest?: string;
}

let server: TestServer;
let link: FaultyLink;
let oldPhone: string;
const publish = (mapsDir: string) => publishMaps({ mapsDir, ...server.access });

/** A quarter of the time in the manifest or the header, which are a small share of the bytes. */
const anyByte = (below: (limit: number) => number) => below(below(4) === 0 ? 1500 : UPDATE.bytes);

/** Each kind of fault, how many seeds it gets, and how a seed sets it up. */
const KINDS: [string, number, (below: (limit: number) => number, seed: number) => Fault][] = [
  [
    'the connection drops for good',
    25,
    (below) => ({ cutAtByte: anyByte(below), staysDown: true, failure: 'unreachable' }),
  ],
  ['the connection drops once', 20, (below) => ({ cutAtByte: anyByte(below) })],
  ['a byte is flipped', 30, (below) => ({ flipAtByte: anyByte(below) })],
  [
    'the app is killed',
    UPDATE.diskChanges * 3,
    (below, seed) => {
      Object.assign(disk, { changesLeft: seed % UPDATE.diskChanges, tornShare: below(9) / 8 });
      return { failure: 'storage' };
    },
  ],
  [
    'the disk is too full to start',
    8,
    (below) => {
      disk.capacityBytes = disk.usedBytes() + RESERVE_BYTES + below(UPDATE.bytes);
      return { failure: 'no-space' };
    },
  ],
  [
    'another app fills the disk',
    20,
    (below) => ({
      async beforeRequest(count) {
        if (count === 2) disk.capacityBytes = disk.usedBytes() + below(UPDATE.bytes);
      },
      failure: 'no-space',
    }),
  ],
  [
    'the server ignores Range',
    18,
    (below) => ({ ignoreRangeFrom: below(UPDATE.requests), failure: 'bad-answer' }),
  ],
  [
    'a Wi-Fi login page answers',
    20,
    (below) => ({ loginPageFrom: below(UPDATE.requests), failure: 'bad-answer' }),
  ],
  [
    'a new version is published',
    20,
    (below) => {
      const at = 1 + below(UPDATE.requests - 1);
      // The second one takes the version being downloaded off the server.
      const twice = below(2) === 0;
      let published: Promise<unknown> | undefined;
      return {
        beforeRequest(count) {
          if (count === at) published = publish(NEWER).then(() => twice && publish(NEWEST));
          return published;
        },
        latest: twice ? 'newest' : 'newer',
      };
    },
  ],
];

beforeAll(async () => {
  server = await testServer();
  link = await faultyLink(server.url);
  await publish(OLD);
  const phone = newPhone(server.url);
  await phone.install();
  oldPhone = phone.root;
  await publish(NEW);
});
afterAll(() => Promise.all([link.close(), server.close()]));

test('there are 200 faults, and they span every step of an update', async () => {
  expect(KINDS.reduce((sum, [, seeds]) => sum + seeds, 0)).toBe(200);
  const phone = newPhone(link.url, oldPhone);
  const traffic = link.set();
  disk.changesLeft = UPDATE.diskChanges;
  expect(await phone.install()).toBeUndefined();
  expect([traffic.requests.length, disk.changesLeft]).toEqual([UPDATE.requests, 0]);
});

describe.each(KINDS)('when %s', (kind, seeds, setUp) => {
  test.each([...Array(seeds).keys()])(
    'a map opens whole and a retry finishes: seed %i',
    async (seed) => {
      const random = seededRandom(kind.length * 1000 + seed);
      const phone = newPhone(link.url, oldPhone);
      const { failure, latest, ...faults } = setUp((limit) => Math.floor(random() * limit), seed);
      const traffic = link.set(faults);

      expect((await phone.install())?.reason).toBe(failure);
      const onTheWire = Object.keys(faults).some((fault) => fault !== 'beforeRequest');
      expect(traffic.struck).toBe(onTheWire);
      phone.restart();
      const survivor = await phone.wholeMap(...EDITIONS);
      if (failure === 'storage') expect(['old', 'new']).toContain(survivor);
      else expect(failure ? ['old'] : ['new', latest]).toContain(survivor ?? 'none');

      link.set();
      expect(await phone.install()).toBeUndefined();
      phone.restart();
      expect(await phone.wholeMap(...EDITIONS)).toBe(latest ?? 'new');
      expect(await phone.storage.folder.list()).toHaveLength(5);

      rmSync(phone.root, { recursive: true });
      if (latest) await publish(NEW);
    }
  );
});
