import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DRIVE_START } from '../../../dev/drives/driver';
import { drawMap } from '../../../dev/maps/drawMap';
import { movedBy } from '../../geo/point';
import { advance, initialGuidance, viewOf } from '../../guidance/guidance';
import type { GuidanceInput } from '../../guidance/types';
import { SETTINGS, along, exact, play, routeOf, street } from './support';

const town = await drawMap(
  `
    A---B===C---D
    |           |
    F-----------E`,
  {
    gridM: 100,
    ways: {
      AB: street('中山路'),
      BC: { ...street('中山路'), tunnel: 'yes' },
      CD: street('中山路'),
      DE: street('民生路'),
      EF: street('民權路'),
      FA: street('民族路'),
    },
    nodes: { D: { highway: 'speed_camera', maxspeed: '50' } },
  }
);
const context = { atlas: town.atlas, settings: SETTINGS };
const route = routeOf(town, 'ABCDEF');
const t = DRIVE_START;

function frozen<T>(value: T): T {
  if (typeof value === 'object' && value !== null && !Object.isFrozen(value)) {
    Object.values(Object.freeze(value)).forEach(frozen);
  }
  return value;
}

describe('a session', () => {
  it.each<[string, GuidanceInput[]]>([
    ['previewing', [{ type: 'preview', t }]],
    [
      'idle',
      [
        { type: 'preview', t },
        { type: 'end', t },
      ],
    ],
    [
      'guiding',
      [
        { type: 'preview', t },
        { type: 'route', t, route },
      ],
    ],
    [
      'ended',
      [
        { type: 'route', t, route },
        { type: 'end', t },
      ],
    ],
    ['idle', [{ type: 'rerouteFailed', t }]],
  ])('comes to %s', (expected, inputs) => {
    const last = inputs.reduce(
      (state, input) => advance(state, input, context).state,
      initialGuidance
    );
    expect(last.state).toBe(expected);
  });

  it('takes new times for its route without saying anything again', () => {
    const before = play(town, exact(along(town, 'ABCDEF', 36)), route)[21];
    const slower = structuredClone(route);
    slower.path.arcEndS = route.path.arcEndS.map((seconds) => seconds * 2);
    const { state, events } = advance(
      before.guidance,
      { type: 'route', t: before.t, route: slower },
      context
    );
    expect(events).toEqual([]);
    expect(viewOf(state).progress?.remainingS).toBeCloseTo(before.progress!.remainingS * 2, -1);
  });

  it('survives any inputs in any order, and never changes a state that it was given', () => {
    const truths = along(town, 'ABCDEFA', 50);
    const reading = (most: number) =>
      fc.oneof(
        { weight: 4, arbitrary: fc.nat(most) },
        fc.constantFrom(undefined, NaN, -1, Infinity, 1e300)
      );
    const step = fc.record({
      kind: fc.constantFrom(
        ...Array<string>(12).fill('fix'),
        'tick',
        'tick',
        'route',
        'preview',
        'end',
        'rerouteFailed'
      ),
      laterMs: fc.constantFrom(1000, 1000, 1000, 1000, 0, 100, -500, 8000, 1e6, -1e7, 1e10),
      further: fc.constantFrom(1, 1, 1, 0, 8, 60),
      offM: fc.constantFrom(0, 0, 5, 30, 70, 3000, 1e6, NaN),
      speedMs: reading(40),
      headingDeg: reading(360),
      accuracyM: reading(60),
    });
    const property = fc.property(fc.array(step, { minLength: 60, maxLength: 60 }), (steps) => {
      let [state, now, index] = [initialGuidance, t, 0];
      for (const { kind, laterMs, further, offM, ...readings } of steps) {
        now += laterMs;
        const truth = truths[(index += further) % truths.length];
        const fix = {
          t: now,
          ...movedBy(truth, index * 50, offM),
          ...readings,
          ...(offM === 0 && { headingDeg: truth.headingDeg }),
        };
        state = advance(
          frozen(state),
          { type: kind, t: now, fix, route } as GuidanceInput,
          context
        ).state;
        // JSON writes NaN and Infinity as null.
        expect(JSON.stringify([state.driving, viewOf(state)])).not.toContain('null');
      }
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
