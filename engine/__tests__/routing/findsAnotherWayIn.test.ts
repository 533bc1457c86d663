import { describe, expect, it, vi } from 'vitest';
import { drawMap, type Drawing, type DrawnMap } from '../../../dev/maps/drawMap';
import { conditionsOf } from '../../routing/conditions';
import { estimateTo } from '../../routing/estimate';
import { openNetwork } from '../../routing/network';
import { findWay } from '../../routing/search';
import { snapEnd, snapStart } from '../../routing/snap';
import { runToEnd } from '../../work/job';
import { NOON, RAMP, STREET, all, requestOn } from './support';

const ONE_WAY = { ...STREET, oneway: 'yes' };
const TOWN = {
  ...all('ABCDEFG HIJKLMN OPQRSTU VWXYZab cdefghi jklmnop', STREET),
  ...all('AHOVcj BIPWdk CJQXel DKRYfm ELSZgn FMTaho GNUbip', STREET),
};
const SOUTH_OF_TOWN = `
      OPQRSTU
      VWXYZab
      cdefghi
      jklmnop`;
const BAN = { type: 'restriction', restriction: 'no_straight_on' };
const BANNED_TURN = { relations: [{ tags: BAN, members: { from: 'qr', via: 'r', to: 'rsu' } }] };
/** In keeping with the size of the town. */
const STALLED_STEPS = 8;

/** A town with two ways to `s`: a free one by `q`, and a tolled one by `t`. */
function townWith({ ways, relations }: Partial<Drawing>) {
  return drawMap(
    `
             u s
    ABCDEFG q       r
    HIJKLMN         t
    OPQRSTU
    VWXYZab
    cdefghi
    jklmnop`,
    {
      gridM: 100,
      ways: {
        ...TOWN,
        ...all('Gq qr rsu', ONE_WAY),
        Ntr: { ...ONE_WAY, toll: 'yes' },
        ...ways,
      },
      relations,
      parts: ['roads', 'hierarchy'],
    }
  );
}

function avoidTolls(drawn: DrawnMap, stalledSteps: number) {
  const network = runToEnd(openNetwork(drawn.map));
  const conditions = conditionsOf(network, new Map());
  const weights = conditions.weights('avoidTolls');
  const [starts, targets] = [snapStart, snapEnd].map(
    (snap) =>
      runToEnd(snap(network, requestOn(drawn, 'Fs'), { reachM: 50, shunned: new Set() }))!.positions
  );
  const follow = vi.fn(network.rules.follow);
  const way = runToEnd(
    findWay(
      { ...network, rules: { ...network.rules, follow } },
      weights,
      estimateTo(network, weights, targets),
      { starts, targets, atMs: NOON, timer: conditions.timer },
      stalledSteps
    )
  );
  return { way, turnsTried: follow.mock.calls.length };
}

describe('a destination whose obvious way in is barred', () => {
  it.each<[string, Partial<Drawing>]>([
    ['a banned turn', BANNED_TURN],
    [
      'a ban via a way',
      { relations: [{ tags: BAN, members: { from: 'Gq', via: 'qr', to: 'rsu' } }] },
    ],
    ['a turn too sharp to make', { ways: { qr: RAMP } }],
    [
      'a timed closure',
      { ways: { qr: { ...ONE_WAY, 'motor_vehicle:conditional': 'no @ (10:00-14:00)' } } },
    ],
    [
      'a ban that leaves only a private road',
      { ...BANNED_TURN, ways: { Ntr: { ...ONE_WAY, access: 'private' } } },
    ],
  ])('is reached without a search of the whole town, after %s', async (_, drawing) => {
    const drawn = await townWith(drawing);
    const thorough = avoidTolls(drawn, Infinity);
    const { way, turnsTried } = avoidTolls(drawn, STALLED_STEPS);
    expect(way).toBeDefined();
    expect(way).toEqual(thorough.way);
    expect(turnsTried).toBeLessThan(thorough.turnsTried / 5);
  });

  it('is given up as soon, if there is no other', async () => {
    const drawn = await townWith({ ...BANNED_TURN, ways: { Ntr: { ...STREET, oneway: '-1' } } });
    const { way, turnsTried } = avoidTolls(drawn, STALLED_STEPS);
    expect(way).toBeUndefined();
    expect(turnsTried).toBeLessThan(avoidTolls(drawn, Infinity).turnsTried / 5);
  });
});

describe('a highway that is closed far from both ends of the trip', () => {
  it('is gone round without a search of the whole town', async () => {
    // The last road has too many pieces for the estimate to be mended from the destination.
    const drawn = await drawMap(
      `
      ABCDEFG q r 0123456789uvwxyz s
      HIJKLMN   t${SOUTH_OF_TOWN}`,
      {
        gridM: 100,
        ways: {
          ...TOWN,
          ...Object.fromEntries(
            [...'r0123456789uvwxyz'].map((from, at) => [
              from + '0123456789uvwxyzs'[at],
              { ...ONE_WAY, name: `${at}橋` },
            ])
          ),
          Gq: ONE_WAY,
          qr: { ...ONE_WAY, highway: 'primary', 'motor_vehicle:conditional': 'no @ (10:00-14:00)' },
          Ntr: { ...ONE_WAY, toll: 'yes' },
        },
        parts: ['roads', 'hierarchy'],
      }
    );
    const thorough = avoidTolls(drawn, Infinity);
    const { way, turnsTried } = avoidTolls(drawn, STALLED_STEPS);
    expect(way.arcs).toContain(drawn.arc('Nr'));
    expect(way).toEqual(thorough.way);
    expect(turnsTried).toBeLessThan(thorough.turnsTried / 5);
  });
});

describe('a destination far up a forest track', () => {
  it.each([30, 60])(
    'is reached without a search of the whole town, by two of %i km',
    async (km) => {
      const gap = '-'.repeat(km * 10);
      const drawn = await drawMap(
        `
      ABCDEFG${gap}q${gap}s
      HIJKLMN${gap}r${SOUTH_OF_TOWN}`,
        {
          gridM: 100,
          origin: { lat: 23.7, lon: 120.25 },
          ways: { ...TOWN, ...all('Gqs qr', { highway: 'track' }) },
          parts: ['roads', 'hierarchy'],
        }
      );
      const { way, turnsTried } = avoidTolls(drawn, Infinity);
      expect(way).toBeDefined();
      expect(turnsTried).toBeLessThan(100);
    }
  );
});
