import { describe, expect, it } from 'vitest';
import { drawMap, type Drawing } from '../../../dev/maps/drawMap';
import {
  along,
  changes,
  eventsOf,
  exact,
  joined,
  noisy,
  play,
  routeOf,
  standing,
  street,
} from './support';

/** Draws a map with a camera at each mark, from its place, direction and limit. */
function withCameras(ascii: string, drawing: Drawing, cameras: Record<string, string>) {
  return drawMap(ascii, {
    ...drawing,
    files: (at) => {
      const rows = Object.entries(cameras).map(
        ([mark, row]) => `${at(mark).lat},${at(mark).lon},${row}`
      );
      return {
        'cameras/list.csv': ['Latitude,Longitude,Address,direct,limit', ...rows].join('\n'),
      };
    },
  });
}
const tones = (frames: ReturnType<typeof play>) =>
  frames.flatMap(({ events }) =>
    events.map(({ type }) => type).filter((type) => type.startsWith('camera'))
  );

const town = await withCameras(
  `
    A---------------B--1---------------C
                    |
                    |
                    |
                    D`,
  { gridM: 50, ways: { ABC: street('中山路'), BD: { highway: 'residential', name: '民生街' } } },
  { 1: '中山路,西向東,70' }
);

describe('a fixed camera', () => {
  it('sounds at 375 m at 90 km/h, then louder, with the speed in red', () => {
    const frames = play(town, exact(along(town, 'ABC', 90)));
    const [alert] = eventsOf(frames, 'camera');
    expect(tones(frames)).toEqual(['camera', 'cameraOverLimit']);
    expect(alert.distanceM).toBeGreaterThanOrEqual(350);
    expect(alert.distanceM).toBeLessThanOrEqual(375);
    expect(alert.frame.car).toMatchObject({ limitKmh: 70, limitPosted: true, overLimit: true });
  });

  it('sounds at 300 m when slower, counts down, and goes once passed', () => {
    const frames = play(town, exact(along(town, 'ABC', 36)));
    const countdown = frames.flatMap(({ camera }) => camera?.distanceM ?? []);
    expect(countdown[0]).toBeGreaterThanOrEqual(290);
    expect(countdown[0]).toBeLessThanOrEqual(300);
    expect(countdown).toEqual([...countdown].sort((a, b) => b - a));
    expect(countdown.at(-1)).toBeLessThanOrEqual(10);
    expect(frames[97].camera).toBeUndefined();
  });

  it.each([
    [70, 0, false],
    [71, 0, true],
    [80, 10, false],
    [81, 10, true],
  ])(
    'at %i km/h with a tolerance of %i, is over the limit: %s',
    (speedKmh, overLimitToleranceKmh, over) => {
      const frames = play(town, exact(along(town, 'ABC', speedKmh)), undefined, {
        overLimitToleranceKmh,
      });
      expect(tones(frames).includes('cameraOverLimit')).toBe(over);
      expect(frames[40].car?.overLimit).toBe(over);
    }
  );

  it('sounds once and stays on screen through braking and a red light', () => {
    const [fast, slow] = [along(town, 'ABC', 108), along(town, 'ABC', 36)];
    const frames = play(
      town,
      noisy(joined(fast.slice(0, 20), standing(fast[19], 60), slow.slice(57)), 1)
    );
    expect(tones(frames)).toEqual(['camera', 'cameraOverLimit']);
    expect(changes(frames.map(({ camera }) => Boolean(camera)))).toEqual([false, true, false]);
  });

  it('is silent for the opposite direction, and sounds again on the next approach', () => {
    expect(tones(play(town, exact(along(town, 'CBA', 60))))).toEqual([]);
    expect(tones(play(town, exact(along(town, 'ABCBABC', 60))))).toEqual(['camera', 'camera']);
  });

  it('is silent on a road that the route leaves, unless the driver goes straight on', () => {
    const turning = routeOf(town, 'ABD');
    expect(tones(play(town, exact(along(town, 'ABD', 50)), turning))).toEqual([]);
    expect(tones(play(town, exact(along(town, 'ABC', 50)), turning))).toEqual(['camera']);
  });

  it('is silent and hidden with alerts off, though the speed still turns red', () => {
    const frames = play(town, exact(along(town, 'ABC', 90)), undefined, { cameraAlertOn: false });
    expect(frames.filter(({ camera, events }) => camera ?? events[0])).toEqual([]);
    expect(frames[30].car?.overLimit).toBe(true);
  });
});

describe('which cameras concern the driver', () => {
  it('is silent for another deck', async () => {
    const viaduct = {
      highway: 'trunk',
      name: '市民大道高架道路',
      bridge: 'viaduct',
      layer: '1',
      oneway: 'yes',
    };
    const decks = await withCameras(
      `
        A=========================1=================2=======B
        C---------------------------------------------------D`,
      { gridM: 20, ways: { AB: viaduct, CD: { ...street('鄭州路'), oneway: 'yes' } } },
      { 1: '市民大道高架,西向東,80', 2: '鄭州路,西向東,50' }
    );
    const limits = (marks: string) =>
      eventsOf(play(decks, exact(along(decks, marks, 50))), 'camera').map(
        ({ limitKmh }) => limitKmh
      );
    expect([limits('AB'), limits('CD')]).toEqual([[80], [50]]);
  });

  it('sounds round a bend, once, and not for the other way on the next leg of a hairpin', async () => {
    const hairpins = await withCameras(
      `
        A-------------------b
                            |
                  d----1----c
                  |
                  e------2-----------F`,
      { gridM: 30, ways: { AbcdeF: street('北宜路') } },
      { 1: '北宜路,東向西,40', 2: '北宜路,東向西,50' }
    );
    const alerts = eventsOf(play(hairpins, exact(along(hairpins, 'AF', 36))), 'camera');
    expect(alerts.map(({ limitKmh }) => limitKmh)).toEqual([40]);
    expect(alerts[0].frame.car?.headingDeg).toBeCloseTo(90, 0);
  });

  it('sounds for one with no road of its own only within 30° of the heading', async () => {
    const fields = await withCameras(
      `
                  1

        A-----------------------------B



                              2`,
      { gridM: 50, ways: { AB: street('中山路') } },
      { 1: '新闢道路,雙向,60', 2: '另一條新路,雙向,70' }
    );
    expect(
      eventsOf(play(fields, exact(along(fields, 'AB', 50))), 'camera').map(
        ({ limitKmh }) => limitKmh
      )
    ).toEqual([60]);
  });
});

describe('an average-speed zone', async () => {
  const pass = await drawMap('A-----1-------------------2-----B', {
    gridM: 100,
    ways: { AB: street('北宜路') },
    files: (at) => ({
      'cameras/zones.csv': `location,limit,start latitude,start longitude,end latitude,end longitude\n北宜路,60公里,${at('1').lat},${at('1').lon},${at('2').lat},${at('2').lon}`,
    }),
  });
  // A kilometre of the zone at 90 km/h, and the other at 36.
  const frames = play(
    pass,
    exact(joined(along(pass, 'AB', 90).slice(0, 64), along(pass, 'AB', 36).slice(160)))
  );

  it('shows the running average and the distance left', () => {
    expect(frames[20].averageZone).toBeUndefined();
    expect(frames[60].averageZone).toMatchObject({ limitKmh: 60, averageKmh: 90, overLimit: true });
    expect(frames[60].averageZone?.remainingM).toBeCloseTo(1100, -1);
    expect(frames[160].averageZone).toMatchObject({ averageKmh: 52, overLimit: false });
    expect(frames[170].averageZone).toBeUndefined();
  });

  it('is announced before its start, and at its end', () => {
    expect(eventsOf(frames, 'camera').map(({ frame }) => frame.camera?.type)).toEqual([
      'average',
      'average',
    ]);
    expect(eventsOf(frames, 'voice').map(({ text }) => text.includes('區間'))).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('does not apply the other way', () => {
    expect(
      play(pass, exact(along(pass, 'BA', 90))).filter(
        ({ averageZone, events }) => averageZone ?? events[0]
      )
    ).toEqual([]);
  });
});
