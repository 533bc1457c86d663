import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import {
  FREEWAY,
  MAIN_ROAD,
  RAMP,
  STREET,
  all,
  plan,
  status,
  way,
  waysOfEveryKind,
} from './support';

describe('back ways', () => {
  it.each<Record<string, string>>([
    { highway: 'service', service: 'alley' },
    { highway: 'living_street' },
    { highway: 'residential', width: '2' },
    { highway: 'track' },
    { highway: 'service', service: 'parking_aisle' },
  ])('reaches a door on %o, but does not cut through it', async (tags) => {
    const drawn = await drawMap(
      `
      A--B--------E
         1        |
      D--C--------F`,
      { gridM: 60, ways: { ABEFCD: MAIN_ROAD, BC: tags } }
    );
    expect(waysOfEveryKind(drawn, 'AD')).toEqual(['ABEFCD']);
    expect(plan(drawn, 'A1').distanceM).toBeCloseTo(240, -1);
  });

  it.each([
    ['a rest area', { highway: 'service', oneway: 'yes' }],
    ['an exit and the next entrance', RAMP],
  ])('does not jump a queue by way of %s', async (_, tags) => {
    const drawn = await drawMap(
      `
      A------B----1----C------D
                E---F`,
      { gridM: 80, ways: { ABCD: FREEWAY, ...all('BE FC', RAMP), EF: tags } }
    );
    const traffic = [status(drawn.at('1'), 'jam', { avgSpeedKmh: 5 })];
    expect(way(drawn, 'AD', { traffic })).toBe('ABCD');
    expect(way(drawn, 'AD', { traffic, kind: 'fastest' })).toBe('ABCD');
  });
});

describe('U-turns', () => {
  const road = `
              E     G
    A--1--B---C-----D----I
              F     H`;
  const ways = { ...all('AB BC CD DI', MAIN_ROAD), ...all('CE CF GDH', STREET) };

  it('turns round at a junction, not mid-road', async () => {
    const drawn = await drawMap(road, {
      gridM: 40,
      ways: { ...ways, AB: { ...MAIN_ROAD, name: '中山路' } },
    });
    expect(waysOfEveryKind(drawn, '1A', { headingDeg: 90 })).toEqual(['BCBA']);
  });

  it('does not turn round where turning left is banned', async () => {
    const tags = { type: 'restriction', restriction: 'no_left_turn' };
    const relations = [{ tags, members: { from: 'BC', via: 'C', to: 'CE' } }];
    const drawn = await drawMap(road, { gridM: 40, ways, relations });
    expect(way(drawn, '1A', { headingDeg: 90 })).toBe('BCDCBA');
  });

  it("does not double back at a ramp's merge", async () => {
    const drawn = await drawMap(
      `
                         E
      A---------B--------C----G
          D              F`,
      {
        gridM: 30,
        ways: { ABCG: MAIN_ROAD, ECF: STREET, DB: { highway: 'primary_link', oneway: 'yes' } },
      }
    );
    expect(waysOfEveryKind(drawn, 'DA')).toEqual(['DBCBA']);
  });
});

describe('the time of a trip', () => {
  const street = `
       E  G
    A--B--C--D
       F  H`;
  const secondsWith = async (more: object, nodes = {}) =>
    plan(await drawMap(street, { gridM: 100, ways: { ABCD: MAIN_ROAD, ...more }, nodes }), 'AD')
      .durationS;

  it('counts traffic lights, mapped or to be expected', async () => {
    const clearS = await secondsWith(all('EBF GCH', STREET));
    const lights = all('B C', { highway: 'traffic_signals' });
    expect(await secondsWith(all('EBF GCH', STREET), lights)).toBeGreaterThan(clearS + 10);
    expect(await secondsWith(all('EBF GCH', MAIN_ROAD))).toBeGreaterThan(clearS + 20);
  });

  it('makes a winding road slower than a straight one', async () => {
    const drawn = await drawMap(
      `
      A C E G I K

       B D F H J

      X---------Y`,
      { gridM: 50, ways: all('ABCDEFGHIJK XY', MAIN_ROAD) }
    );
    const kmh = (ends: string) => (plan(drawn, ends).distanceM / plan(drawn, ends).durationS) * 3.6;
    expect(kmh('XY')).toBeGreaterThanOrEqual(50);
    expect(kmh('AK')).toBeLessThan(35);
  });
});
