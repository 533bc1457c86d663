import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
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
  street,
} from './support';

const ramp = { highway: 'trunk_link', oneway: 'yes', bridge: 'yes', layer: '1' };

// The viaduct runs 10 m north of the street, from the ramp at B to the one at C.
const row = (marks: Record<string, number>) =>
  Object.entries(marks).reduce((text, [mark, column]) => text.padEnd(column) + mark, '');
const town = await drawMap(
  [
    row({ u: 45, v: 50, x: 250, y: 255 }),
    '',
    row({ E: 54, F: 246 }),
    row({ A: 0, B: 40, C: 260, D: 300 }),
  ].join('\n'),
  {
    gridM: 10,
    ways: {
      ABCD: { ...street('市民大道'), oneway: 'yes' },
      BuvE: ramp,
      EF: {
        ...ramp,
        highway: 'trunk',
        bridge: 'viaduct',
        name: '市民大道高架道路',
        maxspeed: '80',
      },
      FxyC: ramp,
    },
  }
);
const levels = (frames: ReturnType<typeof play>) =>
  changes(frames.flatMap(({ car }) => car?.level ?? []));
const SEEDS = [1, 2, 3, 4, 5];

describe('a viaduct over a street', () => {
  it.each(SEEDS)('keeps a car that took the ramp on the viaduct (seed %i)', (seed) => {
    expect(levels(play(town, noisy(along(town, 'ABEFCD', 50), seed)))).toEqual([0, 1, 0]);
  });

  it.each(SEEDS)('keeps a car that passed the ramp on the street (seed %i)', (seed) => {
    expect(levels(play(town, noisy(along(town, 'ABCD', 50), seed)))).toEqual([0]);
  });

  it('stays on the street while the fixes lie right on the viaduct', () => {
    expect(
      levels(play(town, altered(exact(along(town, 'ABCD', 40)), 60, 200, shifted(0, 10))))
    ).toEqual([0]);
  });

  it('keeps its deck through a dropout, and through a burst of reflections', () => {
    const track = altered(exact(along(town, 'ABEFCD', 50)), 60, 72, dropped);
    const frames = play(town, altered(track, 100, 108, shifted(180, 90)));
    expect([72, 73, 110, 150].map((second) => frames[second].car?.level)).toEqual([1, 1, 1, 1]);
  });

  it.each([25, 35])('keeps its deck while the fixes are thrown %i m aside for 30 s', (metres) => {
    const track = altered(exact(along(town, 'ABEFCD', 50)), 70, 100, shifted(180, metres));
    const frames = play(town, track, routeOf(town, 'ABEFCD'));
    expect(levels(frames)).toEqual([0, 1, 0]);
    expect(eventsOf(frames, 'reroute')).toEqual([]);
  });

  it('does not put a sharp first fix on a viaduct 32 m away for its speed alone', () => {
    const [fix] = altered(exact(along(town, 'BC', 90).slice(40)), 0, 1, shifted(180, 22));
    expect(play(town, [fix])[0].car?.roadName).toBe('市民大道');
  });

  it('heals a wrong first guess once the jam on the viaduct clears', () => {
    const crawl = along(town, 'EF', 10).slice(0, 40);
    const frames = play(
      town,
      altered(exact(joined(crawl, along(town, 'EF', 80).slice(5))), 0, 40, shifted(180, 8))
    );
    expect(frames[20].car?.level).toBe(0);
    expect(levels(frames.slice(50))).toEqual([1]);
  });

  it('keeps to the deck of a route just begun when a jam and a drift point to the street', () => {
    const jam = joined(along(town, 'EF', 50).slice(0, 1), along(town, 'EF', 10).slice(3, 60));
    const track = altered(exact(jam), 0, 60, shifted(180, 8));
    expect(levels(play(town, track, routeOf(town, 'EFCD')))).toEqual([1]);
  });

  it('reroutes from the street when the driver misses the ramp, though never 40 m off', () => {
    const frames = play(town, exact(along(town, 'ABCD', 40)), routeOf(town, 'ABEFCD'));
    const [reroute, ...more] = eventsOf(frames, 'reroute');
    expect(reroute.onRoad?.arc).toBe(town.arc('BC'));
    expect(reroute.onRoad?.offsetM).toBeLessThan(200);
    expect(more).toEqual([]);
    expect(frames.at(-1)?.state).toBe('arrived');
  });

  it('reroutes from the upper deck when the driver takes the ramp unasked', () => {
    const frames = play(town, exact(along(town, 'ABEFCD', 50)), routeOf(town, 'ABCD'));
    const reroutes = eventsOf(frames, 'reroute');
    expect(reroutes.map(({ frame }) => frame.car?.level)).toEqual([1]);
    expect(reroutes[0].frame.route?.path.arcs).toContain(town.arc('EF'));
  });

  it('stays on a guided viaduct through a long jam', () => {
    const jam = along(town, 'EF', 12);
    const track = noisy(joined(along(town, 'ABE', 40), jam, along(town, 'FCD', 40)), 1);
    const frames = play(town, track, routeOf(town, 'ABEFCD'));
    expect(levels(frames)).toEqual([0, 1, 0]);
    expect(eventsOf(frames, 'reroute')).toEqual([]);
  });
});

describe('an exit that runs beside the main line', async () => {
  const exit = await drawMap([row({ A: 0, B: 100, C: 260 }), row({ r: 110, D: 160 })].join('\n'), {
    gridM: 5,
    ways: { ABC: { ...ramp, highway: 'trunk', maxspeed: '80' }, BrD: { ...ramp, maxspeed: '40' } },
  });
  const limits = (frames: ReturnType<typeof play>) =>
    changes(frames.map(({ car }) => car?.limitKmh));

  it('keeps the main line’s limit while the fixes only lean to the ramp', () => {
    const veering = altered(exact(along(exit, 'ABC', 54)), 34, 36, (fix) => ({
      ...fix,
      headingDeg: 96,
    }));
    const frames = play(exit, veering);
    expect(frames.map(({ car }) => car?.onRoad?.arc)).toContain(exit.arc('BD'));
    expect(limits(frames)).toEqual([80]);
  });

  it('gives the ramp’s limit to a car that is guided down it', () => {
    expect(limits(play(exit, exact(along(exit, 'ABD', 45)), routeOf(exit, 'ABD')))).toEqual([
      80, 40,
    ]);
  });
});
