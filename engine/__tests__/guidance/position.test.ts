import { describe, expect, it } from 'vitest';
import { chanceFrom } from '../../../dev/drives/chance';
import { drawMap } from '../../../dev/maps/drawMap';
import { between, distanceM, movedBy } from '../../geo/point';
import { advance, viewOf } from '../../guidance/guidance';
import type { Fix } from '../../guidance/types';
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
  silence,
  standing,
  street,
} from './support';

const town = await drawMap(
  `
                e-----------------------------f
    A---------B---------------------------------C---------D





                        1                   2

                                                G`,
  {
    gridM: 20,
    ways: {
      ABCD: street('中山路'),
      Bef: { highway: 'residential', name: '側車道' },
      CG: street('民生路'),
    },
  }
);
const truths = along(town, 'ABCG', 36);
const roadNames = (frames: ReturnType<typeof play>) =>
  changes(frames.flatMap(({ car }) => car?.roadName ?? []));
const worstErrorM = (frames: ReturnType<typeof play>) =>
  Math.max(...frames.map(({ car }, i) => distanceM(car!, truths[i])));

describe('the car on the map', () => {
  it.each([1, 2, 3, 4, 5])('does not jump to the frontage road (seed %i)', (seed) => {
    expect(roadNames(play(town, noisy(truths, seed)))).toEqual(['中山路', '民生路']);
  });

  it('is not thrown by outliers, near or far', () => {
    const track = altered(
      altered(exact(truths), 30, 33, shifted(0, 70)),
      50,
      52,
      shifted(180, 3000)
    );
    expect(worstErrorM(play(town, track))).toBeLessThan(5);
  });

  it('neither drifts nor spins while parked', () => {
    const frames = play(town, noisy(joined(truths.slice(0, 10), standing(truths[9], 300)), 1));
    const poses = frames
      .slice(12)
      .map(({ car }) => [car?.lat, car?.lon, car?.headingDeg, car?.speedMs].join());
    expect(changes(poses)).toHaveLength(1);
  });

  it('has no heading before it has moved', () => {
    expect(play(town, exact(standing(truths[5], 5))).at(-1)?.car).toMatchObject({
      roadName: '中山路',
      headingDeg: undefined,
    });
  });

  it('follows a crawl too slow to count as moving', () => {
    const crawl = along(town, 'AB', 2);
    expect(distanceM(play(town, exact(crawl)).at(-1)!.car!, crawl.at(-1)!)).toBeLessThan(25);
  });

  it('leaves the roads with the driver, and comes back to them', () => {
    const drive = across(town, 'AB12CD', 20);
    const frames = play(town, exact(drive));
    const inField = drive.findIndex((truth) => distanceM(truth, town.at('2')) < 30);
    expect(frames[inField].car).toMatchObject({
      lat: drive[inField].lat,
      roadName: '',
      overLimit: false,
    });
    expect(frames[inField].car?.limitKmh).toBeUndefined();
    expect(frames.at(-1)?.car?.roadName).toBe('中山路');
  });

  it('is shown outside every map', () => {
    const [{ car }] = play(town, [{ t: 0, lat: 35.68, lon: 139.77, speedMs: 10, headingDeg: 45 }]);
    expect(car).toMatchObject({ lat: 35.68, headingDeg: 45, region: undefined });
  });

  it('believes a leap once three fixes agree on it', () => {
    const frames = play(town, exact(joined(truths.slice(0, 10), truths.slice(92))));
    expect([10, 11, 12].map((second) => frames[second].car?.roadName)).toEqual([
      '中山路',
      '中山路',
      '民生路',
    ]);
  });

  it('moves from a rough first fix to the first good one', () => {
    const rough = (fix: Fix) => ({ ...fix, ...movedBy(fix, 180, 400), accuracyM: 900 });
    const frames = play(town, altered(exact(standing(truths[5], 3)), 0, 2, rough));
    expect(frames[1].car?.onRoad).toBeUndefined();
    expect(frames[2].car?.roadName).toBe('中山路');
  });

  it('lets go of the roads of a map that is removed', () => {
    const { guidance, t } = play(town, exact(truths))[10];
    const { state } = advance(
      guidance,
      { type: 'tick', t: t + 1000 },
      { atlas: [], settings: SETTINGS }
    );
    expect(viewOf(state).car?.roadName).toBe('');
  });
});

describe('fixes as phones give them', () => {
  it.each([undefined, -1, NaN])('works out a speed and heading given as %s', (missing) => {
    const bare = (fix: Fix) => ({
      ...fix,
      speedMs: missing,
      headingDeg: missing,
      accuracyM: missing,
    });
    const frames = play(town, altered(exact(truths), 0, Infinity, bare));
    expect(frames[40].car?.speedMs).toBeCloseTo(10, 0);
    expect(frames[40].car?.headingDeg).toBeCloseTo(90, 0);
    expect(roadNames(frames)).toEqual(['中山路', '民生路']);
  });

  it.each([1, 2, 3])('keeps up on scattered positions alone (seed %i)', (seed) => {
    const { scatter } = chanceFrom(seed);
    const track = truths.map(({ t, ...at }) => ({
      t,
      ...movedBy(movedBy(at, 0, scatter(8)), 90, scatter(8)),
    }));
    const frames = play(town, track, routeOf(town, 'ABCG'));
    expect(frames.filter(({ car }, i) => distanceM(car!, truths[i]) > 35).length).toBeLessThan(4);
  });

  it('keeps up when the speed is stuck at zero', () => {
    const frames = play(
      town,
      altered(exact(truths), 0, Infinity, (fix) => ({ ...fix, speedMs: 0 }))
    );
    expect(distanceM(frames[30].car!, truths[30])).toBeLessThan(15);
    expect(frames[30].car?.speedMs).toBeCloseTo(10, 0);
  });

  it('keeps to the road when the heading is stuck at zero', () => {
    const track = altered(exact(truths), 5, Infinity, (fix) => ({ ...fix, headingDeg: 0 }));
    expect(roadNames(play(town, track))).toEqual(['中山路', '民生路']);
  });

  it('ignores late and repeated fixes', () => {
    const track = exact(truths);
    const muddled = track.flatMap((fix, i) => [fix, fix, track[Math.max(0, i - 3)]]);
    const cars = (frames: ReturnType<typeof play>) => frames.map(({ car }) => car);
    expect(cars(play(town, muddled).filter((_, i) => i % 3 === 2))).toEqual(
      cars(play(town, track))
    );
  });

  it('glides on and says the same at ten fixes a second', () => {
    const fast = (exact(truths) as Fix[]).slice(0, -1).flatMap((fix, i) =>
      Array.from({ length: 10 }, (_, tenth) => ({
        ...fix,
        ...between(fix, truths[i + 1], tenth / 10),
        t: fix.t + tenth * 100,
      }))
    );
    const [frames, usual] = [fast, exact(truths)].map((track) =>
      play(town, track, routeOf(town, 'ABCG'))
    );
    const said = (all: typeof frames) => eventsOf(all, 'voice').map(({ text }) => text);
    expect(said(frames)).toEqual(said(usual));
    expect(
      Math.max(...frames.slice(0, 800).map(({ car }, i) => distanceM(car!, fast[i])))
    ).toBeLessThan(1);
  });

  it('is not moved by ticks that come between fixes', () => {
    const context = { atlas: town.atlas, settings: SETTINGS };
    const fix = exact(truths)[11] as Fix;
    const { state } = advance(
      play(town, exact(truths))[10].guidance,
      { type: 'fix', fix },
      context
    );
    const ticked = advance(state, { type: 'tick', t: fix.t + 1200 }, context).state;
    expect(viewOf(ticked)).toEqual(viewOf(state));
  });

  it('goes on after the clock is set back', () => {
    const frames = play(
      town,
      altered(exact(truths), 30, Infinity, (fix) => ({ ...fix, t: fix.t - 3_600_000 })),
      routeOf(town, 'ABCG')
    );
    expect(frames.at(-1)?.state).toBe('arrived');
    expect(eventsOf(frames, 'reroute')).toEqual([]);
  });
});

describe('a lost signal', () => {
  it('is ridden out for a few seconds, round the turn of the route', () => {
    const frames = play(town, altered(exact(truths), 82, 92, dropped), routeOf(town, 'ABCG'));
    expect(worstErrorM(frames)).toBeLessThan(5);
    expect(eventsOf(frames, 'signalLost')).toEqual([]);
  });

  it('is told once after 15 s, stops the car, and clears at the next fix', () => {
    const frames = play(town, altered(exact(truths), 11, 70, dropped), routeOf(town, 'ABCG'));
    expect(eventsOf(frames, 'signalLost').map(({ second }) => second)).toEqual([26]);
    expect(distanceM(frames[69].car!, truths[25])).toBeLessThan(2);
    expect(frames[69]).toMatchObject({ state: 'guiding', signalLost: true });
    expect(frames[70].signalLost).toBe(false);
    expect(frames[70].progress?.travelledM).toBeCloseTo(700, -1);
  });

  it('is told when the only fixes come from cell towers', () => {
    const track = altered(exact(truths), 0, 20, (fix) => ({ ...fix, accuracyM: 2000 }));
    expect(play(town, track).slice(19, 21)).toMatchObject([
      { signalLost: true },
      { signalLost: false },
    ]);
  });

  it('is told when no fix ever comes', () => {
    expect(play(town, silence(20)).at(-1)).toMatchObject({ signalLost: true, car: undefined });
  });
});
