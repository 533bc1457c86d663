import { describe, expect, it } from 'vitest';
import { drawMap, type Drawing } from '../../../dev/maps/drawMap';
import { MAIN_ROAD, STREET, all, plan, way, waysOfEveryKind } from './support';

type Tags = Record<string, string>;

/** A short way BC, and a long way round it. */
const withShortWay = (tags: Tags, nodes?: Drawing['nodes']) =>
  drawMap(
    `
    A--B-1-x--C--D
       |      |
       |      |
       |      |
       E------F`,
    { gridM: 100, ways: { ...all('AB CD BEFC', STREET), BxC: { ...MAIN_ROAD, ...tags } }, nodes }
  );

const taiwanTime = (text: string) => ({ atMs: Date.parse(`2026-03-${text}:00+08:00`) });

describe('one-way roads', () => {
  it.each([
    ['yes', 'ABCD', 'DCFEBA'],
    ['-1', 'ABEFCD', 'DCBA'],
  ])('follows oneway=%s', async (oneway, there, back) => {
    const drawn = await withShortWay({ oneway });
    expect([way(drawn, 'AD'), way(drawn, 'DA')]).toEqual([there, back]);
  });

  it('goes anticlockwise round a roundabout, even to turn left', async () => {
    const drawn = await drawMap(
      `
           F
           D
      A---B E
           C`,
      {
        gridM: 20,
        ways: { ...all('AB DF', MAIN_ROAD), BCEDB: { ...MAIN_ROAD, junction: 'roundabout' } },
      }
    );
    expect(way(drawn, 'AF')).toBe('ABCEDF');
  });

  it('uses a tidal lane only in the direction of the hour', async () => {
    const drawn = await withShortWay({ oneway: 'yes', 'oneway:conditional': '-1 @ (07:00-09:00)' });
    const both = (time: string) => ['AD', 'DA'].map((ends) => way(drawn, ends, taiwanTime(time)));
    expect(both('18T08:00')).toEqual(['ABEFCD', 'DCBA']);
    expect(both('18T10:00')).toEqual(['ABCD', 'DCFEBA']);
  });
});

describe('roads that are not for every car', () => {
  it.each<Tags>([
    { motor_vehicle: 'yes', motorcar: 'no' },
    { access: 'designated', motorcycle: 'yes' },
    { name: '台北橋機車專用道' },
    { access: 'no' },
    { highway: 'construction', construction: 'primary' },
  ])('keeps off %o', async (tags) => {
    expect(waysOfEveryKind(await withShortWay(tags), 'AD')).toEqual(['ABEFCD']);
  });

  it('uses a new road as soon as it is open', async () => {
    expect(way(await withShortWay({ opening_date: '2026-01-01' }), 'AD')).toBe('ABCD');
  });

  it.each(['private', 'permit', 'destination'])(
    'uses access=%s only at the ends',
    async (access) => {
      const drawn = await withShortWay({ access });
      expect(waysOfEveryKind(drawn, 'AD')).toEqual(['ABEFCD']);
      expect(plan(drawn, 'A1').distanceM).toBeCloseTo(500, -1);
      expect(way(drawn, '1D')).toBe('CD');
      expect(plan(drawn, '1D').durationS).toBeLessThan(120);
    }
  );

  it.each(['bollard', 'gate'])('goes round a %s', async (barrier) => {
    const drawn = await withShortWay(STREET, { x: { barrier, access: 'private' } });
    expect(waysOfEveryKind(drawn, 'AD')).toEqual(['ABEFCD']);
    expect(way(drawn, '1D')).toBe('BEFCD');
  });

  it('keeps off a private road on the smaller of two islands', async () => {
    const drawn = await drawMap(
      `
      A-B--C-D      p-q-r-s-t-u
        |  |
        E--F`,
      {
        gridM: 100,
        ways: { ...all('AB CD BEFC pq qr rs st tu', STREET), BC: { ...STREET, access: 'private' } },
      }
    );
    expect(waysOfEveryKind(drawn, 'AD')).toEqual(['ABEFCD']);
  });

  it.each([{ 'access:conditional': 'no @ (17:00-07:00)' }, { opening_hours: '07:00-17:00' }])(
    'passes a gate with %j only by day',
    async (hours) => {
      const drawn = await withShortWay({}, { x: { barrier: 'gate', ...hours } });
      expect(plan(drawn, 'AD', taiwanTime('18T12:00')).distanceM).toBeCloseTo(1300, -1);
      const night = taiwanTime('18T19:00');
      expect([way(drawn, 'AD', night), way(drawn, 'DA', night)]).toEqual(['ABEFCD', 'DCFEBA']);
      expect(way(drawn, '1D', { ...night, headingDeg: 90 })).toBe('BEFCD');
    }
  );

  it('turns back at a bollard that it is driving towards', async () => {
    const drawn = await withShortWay(STREET, { x: { barrier: 'bollard' } });
    expect(plan(drawn, '1A', { headingDeg: 90 }).distanceM).toBeCloseTo(900, -1);
  });

  it('takes the short way inside a private estate, past its untagged side roads', async () => {
    const drawn = await drawMap(
      `
           G H
      A-B--C-D--E
        |       |
        |       |
        F-------I`,
      {
        gridM: 50,
        ways: {
          ...all('AB BFI CG DH', STREET),
          ...all('BCDE IE', { ...STREET, access: 'private' }),
        },
      }
    );
    expect(way(drawn, 'AE')).toBe('ABCDE');
  });

  it('stops at the mouth of a street that is shut for the night market', async () => {
    const drawn = await withShortWay({ 'motor_vehicle:conditional': 'no @ (17:00-24:00)' });
    expect(way(drawn, 'AD', taiwanTime('18T19:00'))).toBe('ABEFCD');
    expect(plan(drawn, 'A1', taiwanTime('18T19:00')).distanceM).toBeCloseTo(300, -1);
    expect(plan(drawn, 'A1', taiwanTime('18T12:00')).distanceM).toBeCloseTo(500, -1);
  });
});

describe('turn restrictions', () => {
  const restricted = (tags: Tags, members: Record<string, string | string[]>, gridM = 50) =>
    drawMap(
      `
         J  G--H--I
         |  |  |  |
      A--B--C--D--E--F`,
      {
        gridM,
        ways: all('AB BC CD DE EF BJ CG DH EI GH HI', MAIN_ROAD),
        relations: [{ tags: { type: 'restriction', ...tags }, members }],
      }
    );
  const LEFT_AT_C = { from: 'BC', via: 'C', to: 'CG' };

  it('obeys no_left_turn, and only from that road', async () => {
    const drawn = await restricted({ restriction: 'no_left_turn' }, LEFT_AT_C);
    expect(waysOfEveryKind(drawn, 'AG')).toEqual(['ABCDHG']);
    expect(way(drawn, 'GA')).toBe('GCBA');
  });

  it('obeys only_straight_on', async () => {
    const drawn = await restricted(
      { restriction: 'only_straight_on' },
      { from: 'BC', via: 'C', to: 'CD' }
    );
    expect(way(drawn, 'AG')).toBe('ABCDHG');
  });

  it.each([
    ['moped;bus', 'ABCDHG'],
    ['motorcar', 'ABCG'],
  ])('reads except=%s', async (except, expected) => {
    const drawn = await restricted({ restriction: 'no_left_turn', except }, LEFT_AT_C);
    expect(way(drawn, 'AG')).toBe(expected);
  });

  it('obeys a ban via several ways, and lets those who join half way through', async () => {
    const drawn = await restricted(
      { restriction: 'no_straight_on' },
      { from: 'AB', via: ['BC', 'CD'], to: 'DE' }
    );
    expect(way(drawn, 'AF')).toMatch(/^ABC[DG]HIEF$/);
    expect(way(drawn, 'JF')).toBe('JBCDEF');
    expect(way(drawn, 'AD')).toBe('ABCD');
  });

  const RUSH_HOUR = { 'restriction:conditional': 'no_left_turn @ (Mo-Fr 07:00-09:00)' };

  it.each([
    ['18T08:00', 'ABCDHG'],
    ['18T16:00', 'ABCG'],
    ['18T00:00', 'ABCG'],
    ['21T08:00', 'ABCG'],
  ])("applies a weekday rush-hour ban by Taiwan's clock on March %s", async (time, expected) => {
    expect(way(await restricted(RUSH_HOUR, LEFT_AT_C), 'AG', taiwanTime(time))).toBe(expected);
  });

  it('judges a timed ban by when the car gets there', async () => {
    const drawn = await restricted(RUSH_HOUR, LEFT_AT_C, 1000);
    expect(way(drawn, 'AG', taiwanTime('18T06:57'))).not.toBe('ABCG');
    expect(way(drawn, 'AG', taiwanTime('18T08:57'))).toBe('ABCG');
  });
});
