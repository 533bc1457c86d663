import { statusFeedSchema } from '@shunlu/engine/traffic/cameraStatus';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { replayFeed } from '../../../dev/host/feedReplay';
import { scratchDir } from '../../../dev/maps/scratch';
import { testServer, type TestServer } from '../../../server/__tests__/support/testServer';
import { define } from '../../commands/traffic';
import { FREEWAY_BUREAU, liveFeed } from '../../traffic/feeds';
import { levelOf, parseReadings } from '../../traffic/records';
import { relayOf } from '../../traffic/relay';
import { startPublisher } from '../fetch/publisher';
import { runCommand } from '../publish/runCommand';

const tags = (fields: Record<string, unknown>) =>
  Object.entries(fields)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');

const list = (kind: string, fields: Record<string, unknown>, AuthorityCode = 'NFB') =>
  tags({
    [`${kind}List`]: tags({
      UpdateTime: '2026-03-17T16:00:00+08:00',
      AuthorityCode,
      [`${kind}s`]: tags({ [kind]: tags({ SectionID: '0365', ...fields }) }),
    }),
  });

const READING = {
  TravelSpeed: 24,
  CongestionLevel: 4,
  DataCollectTime: '2026-03-17T15:58:00+08:00',
};
const live = (fields = {}, authority?: string) =>
  list('LiveTraffic', { ...READING, ...fields }, authority);
const FILES = {
  'LiveTraffic.xml': live(),
  'Section.xml': list('Section', {
    RoadName: '國道5號',
    RoadSection: tags({ Start: '南港系統', End: '石碇' }),
  }),
  'SectionShape.xml': list('SectionShape', {
    Geometry: 'LINESTRING(121.62 25.04,121.62 25.03,121.62 25.00)',
  }),
};

test('under 30 km/h is a jam, and under 60 is slow', () => {
  expect([29.9, 30, 59.9, 60].map(levelOf)).toEqual(['jam', 'slow', 'slow', 'free']);
});

test.each([
  [0, 0],
  [-99, -99],
  [-99, 5],
  [0, 1],
  [0, ''],
  ['', 5],
  ['N/A', 5],
  [12, 0],
  [250, 1],
])('speed %j at grade %j is no data, never a jam', (TravelSpeed, CongestionLevel) => {
  expect(parseReadings(live({ TravelSpeed, CongestionLevel }), 'feed')).toEqual([]);
});

test('a standstill that the bureau grades as one is kept', () => {
  expect(parseReadings(live({ TravelSpeed: 0, CongestionLevel: 5 }), 'feed')).toMatchObject([
    { speedKmh: 0 },
  ]);
});

test.each([
  ['2026-03-17 15:58:00', ['2026-03-17T07:58:00Z']],
  ['', ['2026-03-17T08:00:00Z']],
  ['yesterday', []],
])('the time "%s" is never replaced by the present one', (DataCollectTime, times) => {
  expect(
    parseReadings(live({ DataCollectTime }), 'feed').map(({ updatedAt }) => updatedAt)
  ).toEqual(times);
});

test('a garbled feed gives sound readings or an error that names it', () => {
  const text = live();
  const edit = fc.tuple(fc.nat(text.length), fc.nat(12), fc.string({ maxLength: 6 }));
  const property = fc.property(edit, ([at, cut, added]) => {
    try {
      const readings = parseReadings(text.slice(0, at) + added + text.slice(at + cut), 'feed');
      return readings.every(
        ({ speedKmh, updatedAt }) => speedKmh <= 200 && !isNaN(Date.parse(updatedAt))
      );
    } catch (error) {
      return (error as Error).message.startsWith('feed: ');
    }
  });
  fc.assert(property, { seed: 7, numRuns: 1500 });
});

describe('with a server', () => {
  let server: TestServer;
  beforeEach(async () => void (server = await testServer()));
  afterEach(() => server.close());
  const status = async () => statusFeedSchema.parse(await server.json('/cameras/status'));
  const sendOnce = (dir: string) =>
    runCommand(define, ['--server', server.url, '--from', dir, '--once'], server.access.token);

  test("a record has its section's direction, extent and time", async () => {
    expect((await sendOnce(scratchDir(FILES))).out).toEqual([
      'Sections sent: 1, with 1 jammed, 0 slow. Phones will ignore 1 as out of date',
    ]);
    expect(await status()).toEqual([
      {
        cameraId: 'NFB-0365',
        roadName: '國道5號',
        sectionName: '南港系統到石碇',
        lat: 25.02,
        lon: 121.62,
        headingDeg: 180,
        from: { lat: 25.04, lon: 121.62 },
        to: { lat: 25, lon: 121.62 },
        avgSpeedKmh: 24,
        level: 'jam',
        updatedAt: '2026-03-17T07:58:00Z',
      },
    ]);
  });

  test('a missing or cut-off file is named, and the server keeps what it had', async () => {
    await sendOnce(scratchDir(FILES));
    const errorOf = async (files = {}) => (await sendOnce(scratchDir(files))).error;
    expect(await errorOf()).toMatch(/LiveTraffic.xml: no such file/);
    expect(await errorOf({ 'LiveTraffic.xml': live() })).toMatch(/Section.xml: no such file/);
    expect(await errorOf({ ...FILES, 'LiveTraffic.xml': live().slice(0, 200) })).toMatch(
      /LiveTraffic.xml: .*cut off/
    );
    expect(await status()).toHaveLength(1);
  });

  test('a wrong token ends the relay instead of failing every minute', async () => {
    const words = ['--server', server.url, '--from', scratchDir(FILES)];
    expect((await runCommand(define, words, 'wrong')).error).toMatch('wrong operator token');
  });

  test("one bureau's outage keeps its last records and doesn't hold the other's back", async () => {
    const site = await startPublisher();
    const feeds = ['NFB', 'THB'].map((bureau) => {
      const files = { ...FILES, 'LiveTraffic.xml': live({}, bureau) };
      for (const [name, text] of Object.entries(files)) site.files[`/${bureau}/${name}`] = text;
      return liveFeed({ ...FREEWAY_BUREAU, base: `${site.url}/${bureau}/` });
    });
    const relay = relayOf(feeds, server.access);
    await relay();

    site.mishaps['/NFB/LiveTraffic.xml'] = [{ status: 503 }];
    site.files['/THB/LiveTraffic.xml'] = live({ TravelSpeed: 88 }, 'THB');
    site.requests.length = 0;
    expect((await relay()).failures).toHaveLength(1);
    expect(await status()).toMatchObject([
      { cameraId: 'NFB-0365', level: 'jam' },
      { cameraId: 'THB-0365', level: 'free' },
    ]);
    expect(site.requests).toHaveLength(2);
    await site.close();
  });

  describe.skipIf(!process.env.SHUNLU_SOURCES)("on the Freeway Bureau's own files", () => {
    const sourcesDir = process.env.SHUNLU_SOURCES!;

    test('the 166 sections with no data are left out of the 618', async () => {
      expect((await sendOnce(sourcesDir)).out).toEqual([
        'Sections sent: 452, with 0 jammed, 13 slow. Phones will ignore 452 as out of date',
      ]);
    });

    test('the replay for development gives them the present time', async () => {
      const startedAt = Date.now();
      (await replayFeed({ sourcesDir, ...server.access }))();
      const fresh = (await status()).filter(({ updatedAt }) => Date.parse(updatedAt) >= startedAt);
      expect(fresh).toHaveLength(452);
    });
  });
});
