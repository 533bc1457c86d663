import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { distanceM } from '../../geo/point';
import { advance } from '../../guidance/guidance';
import type { GuidanceState } from '../../guidance/state';
import type { Fix, GuidanceInput } from '../../guidance/types';
import {
  SETTINGS,
  across,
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
  standing,
  street,
} from './support';

const town = await drawMap(
  `
    A-----------B-------C--H
    |           |       |
    |  1  2     |       |
    |           |       |
    |  4  3     |       |
    |           |       |
    |           |       |
    F-----------E-------D
                |       |
                |       I
                |
                G5`,
  {
    gridM: 50,
    ways: {
      ABCH: street('忠孝路'),
      BEG: street('復興路'),
      CDI: street('敦化路'),
      FED: street('仁愛路'),
      AF: street('建國路'),
    },
  }
);
const route = routeOf(town, 'ABEG');
const onRoute = exact(along(town, 'ABEG', 36));
const rerouteSeconds = (track: typeof onRoute) =>
  eventsOf(play(town, track, route), 'reroute').map(({ second }) => second);

describe('more than 40 m off the route for 5 s', () => {
  it.each([42, 60, 300])('reroutes at the fifth second when %i m off', (metres) => {
    expect(rerouteSeconds(altered(onRoute, 10, 16, shifted(0, metres)))).toEqual([15]);
  });

  it('does not reroute for less time, or less distance', () => {
    expect(rerouteSeconds(altered(onRoute, 10, 15, shifted(0, 60)))).toEqual([]);
    expect(rerouteSeconds(altered(onRoute, 10, 50, shifted(0, 38)))).toEqual([]);
  });

  it('reroutes 5 s after a slow slide sideways passes 40 m', () => {
    const sliding = (fix: Fix) => shifted(0, (3 * (fix.t - onRoute[10].t)) / 1000)(fix);
    expect(rerouteSeconds(altered(onRoute, 10, 35, sliding))).toEqual([29]);
  });

  it('does not reroute on wild fixes at both ends of a dropout', () => {
    expect(
      rerouteSeconds(altered(altered(onRoute, 10, 20, shifted(0, 80)), 11, 18, dropped))
    ).toEqual([]);
  });

  it('reroutes a jittery receiver that has slid to 45 m', () => {
    const sliding = (fix: Fix) => {
      const second = (fix.t - onRoute[0].t) / 1000;
      return shifted(90, second % 2 ? 3 : -3)(shifted(0, Math.min(45, second * 1.5))(fix));
    };
    expect(rerouteSeconds(altered(onRoute, 0, 50, sliding))).toEqual([32]);
  });

  it.each([2, 5])('reroutes with a fix only every %i s', (everyS) => {
    const track = altered(onRoute, 10, 30, shifted(0, 60)).filter((_, s) => s % everyS === 0);
    expect(rerouteSeconds(track)).toEqual([Math.ceil(15 / everyS)]);
  });

  it('reroutes on rough fixes, but not on those of cell towers', () => {
    const off = (accuracyM: number) =>
      rerouteSeconds(altered(onRoute, 10, 30, (fix) => ({ ...shifted(0, 70)(fix), accuracyM })));
    expect([off(90), off(500)]).toEqual([[15], []]);
  });

  it.each([42, 45, 60])('reroutes only once while the fixes stay %i m aside', (metres) => {
    expect(rerouteSeconds(altered(onRoute, 10, 58, shifted(0, metres)))).toEqual([15]);
  });

  it('holds from the first second of a new route', () => {
    const missed = exact(along(town, 'ABCDEG', 18));
    const [first] = rerouteSeconds(missed);
    const twice = altered(missed, first + 2, first + 8, shifted(0, 60));
    expect(rerouteSeconds(twice.slice(0, first + 9))).toEqual([first, first + 7]);
  });
});

describe('a missed turn', () => {
  const frames = play(town, exact(along(town, 'ABCDEG', 36)), route);
  const [reroute, ...more] = eventsOf(frames, 'reroute');

  it('gets one new route, from the road and heading of the car', () => {
    expect(reroute.onRoad?.arc).toBe(town.arc('BC'));
    expect(reroute.onRoad?.offsetM).toBeLessThanOrEqual(101);
    expect(reroute.headingDeg).toBeCloseTo(90, 0);
    expect(more).toEqual([]);
    expect(frames.at(-1)?.state).toBe('arrived');
  });

  it('does not leave a slow car standing at the corner', () => {
    const truths = along(town, 'ABC', 18);
    const shown = play(town, exact(truths), route);
    expect(Math.max(...shown.map(({ car }, s) => distanceM(car!, truths[s])))).toBeLessThan(21);
  });

  it('says nothing more of the old route', () => {
    const said = eventsOf(frames, 'voice').filter(({ second }) => second > 60 && second < 100);
    expect(said[0]).toMatchObject({ second: reroute.second, priority: 'notice' });
    expect(said.slice(1).map(({ text }) => text.includes('敦化路'))).toEqual([true, true]);
  });

  it('reroutes as soon again when the new route turns off at once, and is missed', async () => {
    const close = await drawMap(
      `
        A-------------------B----C-----------------H
                            |    |
                            |    |
                            E----D
                            |
                            |
                            |
                            G`,
      { gridM: 20, ways: { ABCH: street('忠孝路'), BEG: street('復興路'), CDE: street('敦化路') } }
    );
    const missed = play(close, exact(along(close, 'ABCH', 39)), routeOf(close, 'ABEG'));
    expect(eventsOf(missed, 'reroute').map(({ second }) => second)).toEqual([46, 55]);
  });

  it('reroutes again for a second wrong turn', () => {
    expect(rerouteSeconds(exact(along(town, 'ABCDEF', 36)).slice(0, 190))).toHaveLength(2);
  });
});

describe('waiting for the new route', () => {
  const send = (state: GuidanceState, input: GuidanceInput) =>
    advance(state, input, { atlas: town.atlas, settings: SETTINGS });
  const fixes = exact(along(town, 'ABCD', 36)) as Fix[];
  const feed = (state: GuidanceState, from: number, to: number) =>
    fixes.slice(from, to).map((fix) => (state = send(state, { type: 'fix', fix }).state));
  const asking = feed(play(town, fixes.slice(0, 60), route)[59].guidance, 60, 72).at(-1)!;

  it('is the rerouting state, which a route ends', () => {
    expect(asking.state).toBe('rerouting');
    expect(
      send(asking, { type: 'route', t: fixes[71].t, route: routeOf(town, 'BCDEG') }).state.state
    ).toBe('guiding');
  });

  it('says so when there is none, and waits twice as long to ask again', () => {
    const { state, events } = send(asking, { type: 'rerouteFailed', t: fixes[71].t });
    expect(events).toMatchObject([{ type: 'voice' }]);
    expect(feed(state, 72, 90).findIndex((next) => next.state === 'rerouting')).toBe(10);
  });

  it('asks again when no answer comes', () => {
    expect(changes(feed(asking, 72, 98).map(({ state }) => state))).toEqual([
      'rerouting',
      'guiding',
      'rerouting',
    ]);
  });
});

describe('other ways to leave a route', () => {
  it('reroutes a car that turns round and drives it backwards', () => {
    const track = exact(
      joined(along(town, 'AB', 36).slice(0, 30), along(town, 'BAFEG', 36).slice(31))
    );
    const frames = play(town, track, route);
    const reroutes = eventsOf(frames, 'reroute');
    expect(reroutes.map(({ onRoad }) => onRoad?.arc)).toEqual([town.arc('BA')]);
    expect(reroutes[0].second).toBeLessThanOrEqual(37);
    expect(frames.at(-1)?.state).toBe('arrived');
  });

  it('does not reroute while the car finds its way out of a car park', () => {
    expect(rerouteSeconds(noisy(across(town, '1234123412341', 15), 1))).toEqual([]);
  });

  it('reroutes only once when the car pulls into one and circles', () => {
    expect(rerouteSeconds(noisy(across(town, 'A1234123412341', 15), 1))).toHaveLength(1);
  });
});

describe('arriving', () => {
  it('happens once, and free driving goes on', () => {
    const frames = play(
      town,
      exact(joined(along(town, 'ABEG', 36), across(town, 'G5', 10), standing(town.at('5'), 20))),
      route
    );
    expect(eventsOf(frames, 'arrived')).toHaveLength(1);
    expect(eventsOf(frames, 'reroute')).toEqual([]);
    expect(frames.at(-1)).toMatchObject({ state: 'arrived', progress: undefined });
  });

  it('does not happen on first passing the destination of a round trip', () => {
    const frames = play(town, exact(along(town, 'ABEFA', 36)), routeOf(town, 'ABEFA'));
    expect(eventsOf(frames, 'arrived')[0].second).toBeGreaterThan(frames.length - 6);
  });
});

describe('a route that crosses itself', () => {
  it.each([1, 2, 3])('skips no step (seed %i)', (seed) => {
    const loop = routeOf(town, 'FEDCBEG');
    const frames = play(town, noisy(along(town, 'FEDCBEG', 30), seed), loop);
    expect(changes(frames.flatMap(({ progress }) => progress?.stepIndex ?? []))).toEqual([
      1, 2, 3, 4,
    ]);
  });

  it('tells the two passes of one road apart', () => {
    const frames = play(town, exact(along(town, 'ABEDCBEG', 30)), routeOf(town, 'ABEDCBEG'));
    const travelled = frames.flatMap(({ progress }) => progress?.travelledM ?? []);
    expect(
      travelled.every((metres, i) => i === 0 || Math.abs(metres - travelled[i - 1] - 8) < 8)
    ).toBe(true);
    expect(frames.at(-1)?.state).toBe('arrived');
  });
});
