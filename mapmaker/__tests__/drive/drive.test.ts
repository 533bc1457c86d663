import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { createReplay } from '@shunlu/engine/guidance/replay';
import { createRouter } from '@shunlu/engine/routing/router';
import { cruise } from '../../../dev/drives/driver';
import { senseExactly } from '../../../dev/drives/receiver';
import { drawMap } from '../../../dev/maps/drawMap';
import { scratchDir } from '../../../dev/maps/scratch';
import { commentOn } from '../../tracks/commentary';
import { readTrack } from '../../tracks/gpx';
import { answerDrive, driveRequestSchema, settingsSchema } from '../../tracks/request';

const road = (name: string) => ({ highway: 'secondary', name });
const { atlas, map, at, arc } = await drawMap(
  `
    A-------P-B-----C
              |     |
              |     |
              E-----D
              |
              F`,
  {
    gridM: 60,
    ways: { APBCDE: road('中山路'), BEF: road('民生路') },
    nodes: { P: { highway: 'speed_camera', maxspeed: '40' } },
  }
);
const router = createRouter(atlas);
const truths = cruise(graphOf(map), { arcs: [arc('AB'), ...detour(), arc('EF')] }, 45);
const fixes = truths.map(senseExactly);
const ask = (request: object) => answerDrive(atlas, router, driveRequestSchema.parse(request));

/** The long way from B to E. */
function detour(): number[] {
  const graph = graphOf(map);
  return graph.arcsAfter(arc('AB')).filter((next) => graph.road(next).name?.zh === '中山路');
}

describe('drive --batch', () => {
  it('gives one tick for each fix, through a reroute to arrival', () => {
    const { ticks = [] } = ask({ fixes, to: at('F') });
    expect(ticks.map(({ t }) => t)).toEqual(fixes.map(({ t }) => t));
    expect(ticks[0]).toMatchObject({
      state: 'guiding',
      roadName: '中山路',
      level: 0,
      limitKmh: 40,
      overLimit: true,
    });
    expect(ticks.filter(({ state }) => state === 'rerouting')).toHaveLength(1);
    const events = ticks.flatMap((tick) => tick.events.map(({ type }) => type));
    expect(events.filter((type) => !['voice', 'junctionPicture'].includes(type))).toEqual([
      'camera',
      'cameraOverLimit',
      'reroute',
      'arrived',
    ]);
  });

  it('computes each tick without seeing later fixes', () => {
    expect(ask({ fixes: fixes.slice(0, 60), to: at('F') }).ticks).toEqual(
      ask({ fixes, to: at('F') }).ticks?.slice(0, 60)
    );
  });

  it('takes null for a field that is left out', () => {
    expect(ask({ fixes, to: null, kind: null, settings: null })).toEqual(ask({ fixes }));
    expect(ask({ fixes, settings: { voiceOn: null, language: null } })).toEqual(ask({ fixes }));
  });

  it("drives freely with no destination, under the app's settings", () => {
    const { ticks = [] } = ask({
      fixes,
      settings: { overLimitToleranceKmh: 10, voiceOn: false, volume: 1 },
    });
    expect(new Set(ticks.map(({ state, overLimit }) => `${state} ${overLimit}`))).toEqual(
      new Set(['idle false'])
    );
    expect(ticks.flatMap(({ events }) => events)).toMatchObject([{ type: 'camera', limitKmh: 40 }]);
  });

  it('waits for the first fix before it plans', () => {
    const { ticks } = ask({
      fixes: [{ t: fixes[0].t - 1000 }, { ...fixes[0], headingDeg: null }],
      to: at('F'),
    });
    expect(ticks).toMatchObject([{ state: 'idle', lat: null }, { state: 'guiding' }]);
  });

  it('names what keeps a trip from starting', () => {
    expect(ask({ fixes, to: { lat: 24.48, lon: 118.09 } })).toEqual({ error: 'outside-coverage' });
    expect(ask({ fixes: [{ t: 0, lat: 23.57, lon: 119.58 }], to: at('F') })).toEqual({
      error: 'region-not-installed',
    });
  });

  it.each([
    {},
    { fixes: [{ lat: 25, lon: 121 }] },
    { fixes: [{ t: 0, lat: 25 }] },
    { fixes: [{ t: 0, lat: 91, lon: 0 }] },
    { fixes: [], kind: 'scenic' },
  ])('refuses %j', (request) => expect(driveRequestSchema.safeParse(request).success).toBe(false));
});

describe('drive with a GPX file', () => {
  const file = (text: string) => path.join(scratchDir({ 'trip.gpx': text }), 'trip.gpx');
  const gpx = (points: string) => file(`<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`);

  it('tells the drive in words, from positions and times alone', () => {
    const track = gpx(
      truths
        .map(
          ({ lat, lon, t }) =>
            `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(t).toISOString()}</time></trkpt>`
        )
        .join('')
    );
    const play = createReplay(
      { atlas, settings: settingsSchema.parse({}) },
      { router, to: at('F'), kind: 'fastest' }
    );
    const text = [...commentOn([...readTrack(track)].map(play))].join('\n');
    expect(text).toMatch(/road +中山路, 40 km\/h\n.*camera +over the limit.*reroute.*arrived/s);
    expect(text).toContain('cameras: 1, reroutes: 1.');
  });

  it('reads extensions, and takes missing seconds as no signal', () => {
    const track = gpx(`
      <trkpt lat="25" lon="121.5"><time>1970-01-01T08:00:00+08:00</time><hdop>2</hdop></trkpt>
      <trkpt lat="25" lon="121.6"><time>1970-01-01T00:00:03</time>
        <extensions><x:Point><x:speed>12.5</x:speed><x:course>90</x:course></x:Point></extensions></trkpt>`);
    expect([...readTrack(track)]).toEqual([
      { t: 0, lat: 25, lon: 121.5, accuracyM: 10 },
      { t: 1000 },
      { t: 2000 },
      { t: 3000, lat: 25, lon: 121.6, speedMs: 12.5, headingDeg: 90 },
    ]);
  });

  it.each([
    ['no such file', () => 'trip.gpx'],
    ['not an XML file', () => file('lat,lon')],
    ['has no <gpx>', () => file('<kml/>')],
    ['cut off', () => file('<gpx><trk>')],
    ['has no track points', () => gpx('')],
    ['track point 1 has no valid time', () => gpx('<trkpt lat="25" lon="121"/>')],
  ])('names the file when it says "%s"', (cause, make) => {
    expect(() => [...readTrack(make())]).toThrow(new RegExp(`trip\\.gpx: .*${cause}`));
  });
});
