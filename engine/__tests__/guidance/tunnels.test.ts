import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { distanceM } from '../../geo/point';
import type { Fix } from '../../guidance/types';
import {
  along,
  altered,
  changes,
  dropped,
  eventsOf,
  exact,
  joined,
  noisy,
  play,
  routeOf,
  shifted,
  silence,
  standing,
  street,
} from './support';

const road = { highway: 'primary', name: '北宜路', oneway: 'yes', maxspeed: '80' };
const tunnel = { ...road, tunnel: 'yes', layer: '-1' };

// Three tunnels: 100 m of daylight after the first, too short for a fix, and 500 m after the second.
const hills = await drawMap(
  `
    A-----B=========1====CD=====E----F=========G-H--I
                                                 |
                                                 J`,
  {
    gridM: 100,
    ways: {
      AB: road,
      BC: tunnel,
      CD: road,
      DE: tunnel,
      EF: road,
      FG: tunnel,
      GHI: road,
      HJ: street('礁溪路'),
    },
    files: (at) => ({
      'cameras/list.csv': `Address,Latitude,Longitude,direct,limit\n北宜路隧道,${at('1').lat},${at('1').lon},往東,80`,
    }),
  }
);
const mountain = await drawMap('A-B=====1=C-D', {
  gridM: 400,
  ways: { AB: road, BC: tunnel, CD: road },
  files: (at) => ({
    'cameras/list.csv': `Address,Latitude,Longitude,direct,limit\n北宜路隧道,${at('1').lat},${at('1').lon},往東,70`,
  }),
});
const route = routeOf(hills, 'ABCDEFGHJ');
const truths = along(hills, 'ABCDEFGHJ', 72).map((truth) => ({
  ...truth,
  inTunnel: truth.inTunnel || truth.arc === hills.arc('CD'),
}));
const [ENTRY_S, EXIT_S] = [
  truths.findIndex((truth) => truth.inTunnel),
  truths.findIndex(({ arc }) => arc === hills.arc('EF')),
];
const states = (frames: ReturnType<typeof play>) => changes(frames.map(({ state }) => state));
const THROUGH = [
  'guiding',
  'simulatingTunnel',
  'guiding',
  'simulatingTunnel',
  'guiding',
  'arrived',
];

describe('a chain of tunnels', () => {
  const frames = play(hills, exact(truths), route);

  it('drives the car on at its last speed, and stops simulating at each first fix', () => {
    expect(states(frames)).toEqual(THROUGH);
    expect(frames[EXIT_S].state).toBe('guiding');
    expect(Math.max(...frames.map(({ car }, i) => distanceM(car!, truths[i])))).toBeLessThan(5);
    expect(eventsOf(frames, 'signalLost')).toEqual([]);
  });

  it('goes on with prompts and camera alerts underground', () => {
    const prompts = eventsOf(frames, 'voice').filter(({ text }) => /後.*礁溪路/.test(text));
    expect(prompts.map(({ frame }) => frame.state)).toEqual([
      'simulatingTunnel',
      'simulatingTunnel',
    ]);
    expect(eventsOf(frames, 'camera').map(({ frame }) => frame.state)).toEqual([
      'simulatingTunnel',
    ]);
  });

  const warnings = (drawn: typeof hills, marks: string, speedKmh: number) =>
    eventsOf(play(drawn, exact(along(drawn, marks, speedKmh))), 'voice').filter(({ text }) =>
      text.includes('隧道內')
    );

  it('warns at the portal of a camera so deep that a faster car would beat its alert', () => {
    const [warning, ...more] = warnings(mountain, 'ABCD', 90);
    expect(warning.text).toBe('隧道內有測速照相，速限七十公里。');
    expect(distanceM(warning.frame.car!, mountain.at('B'))).toBeLessThan(50);
    expect([...more, ...warnings(hills, 'ABCDEFGHJ', 72)]).toEqual([]);
  });

  it('repeats that warning after each 90 s with no word of a camera', () => {
    const [portal, ...later] = warnings(mountain, 'ABCD', 36);
    // The camera itself is announced 210 s in.
    expect(later.map(({ second }) => Math.round((second - portal.second) / 10))).toEqual([
      9, 18, 30,
    ]);
  });

  it.each([1, 2, 3, 4])('arrives with no reroute on a real receiver (seed %i)', (seed) => {
    const rough = play(hills, noisy(truths, seed), route);
    expect(states(rough)).toEqual(THROUGH);
    expect(eventsOf(rough, 'reroute')).toEqual([]);
  });

  it('never passes the exit, however long the car takes', () => {
    const slow = play(
      hills,
      joined(exact(truths.slice(0, EXIT_S)), silence(300), exact(truths.slice(EXIT_S))),
      route
    );
    expect(slow[EXIT_S + 299]).toMatchObject({
      state: 'simulatingTunnel',
      car: { inTunnel: true },
    });
    expect(distanceM(slow[EXIT_S + 299].car!, hills.at('E'))).toBeLessThan(1);
    expect(states(slow)).toEqual(THROUGH);
  });

  it('catches up with a car that went faster than it came in', () => {
    const fast = play(
      hills,
      joined(exact(truths.slice(0, EXIT_S - 30)), exact(truths.slice(EXIT_S))),
      route
    );
    expect(distanceM(fast[EXIT_S - 30].car!, truths[EXIT_S])).toBeLessThan(2);
  });

  it('gives the true distance to a car that comes out past the 1 km prompt', () => {
    const leap = truths.findIndex(({ atM }) => atM > route.steps[1].atM - 700);
    const heard = exact(
      truths.map((truth, s) => ({ ...truth, inTunnel: s < leap && s >= ENTRY_S }))
    );
    const track = joined(heard.slice(0, leap - 40), heard.slice(leap));
    const said = eventsOf(play(hills, track, route), 'voice').filter(({ text }) =>
      /礁溪/.test(text)
    );
    expect(said[0].text).toBe('七百公尺後，右轉進入礁溪路。');
  });

  it('starts simulating when the signal dies before the portal', () => {
    const early = play(hills, altered(exact(truths), ENTRY_S - 8, EXIT_S, dropped), route);
    expect(early[ENTRY_S + 1].state).toBe('simulatingTunnel');
    expect(distanceM(early[100].car!, truths[100])).toBeLessThan(2);
  });

  it.each<[string, (fix: Fix) => Fix]>([
    ['far from the road', shifted(0, 400)],
    ['inaccurate', (fix) => ({ ...fix, accuracyM: 80 })],
  ])('is not ended by a first fix that is %s', (_, spoil) => {
    const wild = play(hills, altered(exact(truths), EXIT_S, EXIT_S + 2, spoil), route);
    expect([1, 2].map((s) => wild[EXIT_S + s].state)).toEqual(['simulatingTunnel', 'guiding']);
    expect(eventsOf(wild, 'reroute')).toEqual([]);
  });

  it('is not ended by a fix on a part of the route that the car cannot have reached', () => {
    const track = exact(truths);
    track[ENTRY_S + 10] = { ...track[EXIT_S + 5], t: track[ENTRY_S + 10].t };
    expect(play(hills, track, route)[ENTRY_S + 10].state).toBe('simulatingTunnel');
  });

  it.each([5, 60, 1500])(
    'is not frozen by a phone that repeats the portal, to %i m',
    (accuracyM) => {
      const track = exact(truths).map((point, s, all) =>
        s >= ENTRY_S && s < EXIT_S ? { ...all[ENTRY_S - 1], t: point.t, accuracyM } : point
      );
      expect(distanceM(play(hills, track, route)[100].car!, truths[100])).toBeLessThan(2);
    }
  );

  it('simulates on entering, and again after more than 3 s, where fixes come underground', () => {
    const track = altered(
      exact(truths.map((truth) => ({ ...truth, inTunnel: false }))),
      51,
      60,
      dropped
    );
    const seen = play(hills, track, route);
    const entered = seen.findIndex(({ car }) => car?.inTunnel);
    expect([entered, entered + 1, 53, 54, 60].map((second) => seen[second].state)).toEqual([
      'simulatingTunnel',
      'guiding',
      'guiding',
      'simulatingTunnel',
      'guiding',
    ]);
  });

  it('does not put a car that is parked on the hill into the tunnel', () => {
    expect(play(hills, exact(standing(hills.at('1'), 5)))[4].car?.inTunnel).toBe(false);
  });

  it('works with no route', () => {
    const free = play(hills, exact(truths));
    expect(free[100]).toMatchObject({ state: 'idle', car: { simulated: true, inTunnel: true } });
    expect(distanceM(free[100].car!, truths[100])).toBeLessThan(2);
    expect(eventsOf(free, 'camera')).toHaveLength(1);
  });
});
