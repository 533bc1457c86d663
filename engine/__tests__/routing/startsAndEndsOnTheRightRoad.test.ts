import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { distanceM } from '../../geo/point';
import { decodePolyline } from '../../routing/polyline';
import { FREEWAY, MAIN_ROAD, RAMP, STREET, all, ask, plan, way } from './support';

const VIADUCT = { ...MAIN_ROAD, oneway: 'yes', bridge: 'viaduct', layer: '1', name: '市民高架' };

describe('setting off', () => {
  it('takes the carriageway that the car faces, though the other is nearer', async () => {
    const drawn = await drawMap(
      `
      A---------1---------B

      D-------------------C`,
      { gridM: 8, ways: { BADCB: { ...MAIN_ROAD, oneway: 'yes' } } }
    );
    expect(way(drawn, '1B', { headingDeg: 90 })).toBe('CB');
    expect(way(drawn, '1B', { headingDeg: 270 })).toBe('ADCB');
  });

  it('starts on the matched deck, and on the ground when parked', async () => {
    const drawn = await drawMap(
      `
      E-----1-----------------------------F
      A-----------B-----------------------------------C--------G
                  D                                   H`,
      { gridM: 5, ways: { ...all('ABCG BD CH', MAIN_ROAD), EFC: VIADUCT } }
    );
    expect(way(drawn, '1D')).toBe('BD');
    const onRoad = { arc: drawn.arc('EC'), offsetM: 30 };
    expect(way(drawn, '1D', { onRoad })).toMatch(/^FC.*BD$/);
  });

  it('drives only the part of a road between two points on it', async () => {
    const drawn = await drawMap('A--1----2--B', { gridM: 100, ways: { AB: STREET } });
    for (const ends of ['12', '21']) {
      const route = plan(drawn, ends);
      const line = decodePolyline(route.polyline);
      expect(route.distanceM).toBe(500);
      expect(line.map((point, i) => Math.round(distanceM(point, drawn.at(ends[i]))))).toEqual([
        0, 0,
      ]);
    }
    expect(plan(drawn, '11')).toMatchObject({ distanceM: 0, durationS: 0 });
  });

  it('goes round the block to a door just behind on a one-way street', async () => {
    const drawn = await drawMap(
      `
      A-2-1-B
      D-----C`,
      { gridM: 50, ways: all('AB BCDA', { ...STREET, oneway: 'yes' }) }
    );
    expect(way(drawn, '12')).toBe('BCDA');
  });
});

describe('arriving', () => {
  it.each([
    ['freeway', FREEWAY],
    ['viaduct', VIADUCT],
    ['tunnel', { ...MAIN_ROAD, tunnel: 'yes' }],
  ])('never ends on a %s that passes by', async (_, tags) => {
    const drawn = await drawMap(
      `
      A--B--------1--------C--F

         D--------E`,
      { gridM: 60, ways: { ...all('AB BDE CF', STREET), BC: tags } }
    );
    expect(way(drawn, 'A1')).toBe('ABDE');
  });

  it('ends in a rest area whose roads are mapped as ramps, not on the street behind it', async () => {
    const drawn = await drawMap(
      `
      A--B-----------C--F
          p---------q
          | G--1--H |
          s---------r
      D---------E`,
      {
        gridM: 40,
        ways: {
          ABCF: FREEWAY,
          ...all('BG GH HC', RAMP),
          ADE: STREET,
          pqrsp: { highway: 'services' },
        },
      }
    );
    expect(way(drawn, 'A1', { headingDeg: 90 })).toBe('ABG');
  });

  it("ends on the address's own road, though a lane behind the house is nearer", async () => {
    const drawn = await drawMap(
      `
      A--B-----C

               1
         D-----E`,
      {
        gridM: 15,
        ways: {
          ABC: { ...MAIN_ROAD, name: '臺灣大道二段' },
          BDE: { ...STREET, name: '臺灣大道二段5巷' },
        },
      }
    );
    expect(way(drawn, 'A1')).toBe('ABDE');
    expect(way(drawn, 'A1', { toRoadName: '台灣大道二段' })).toBe('ABC');
    expect(way(drawn, 'A1', { toRoadName: '中山路' })).toBe('ABDE');
  });
});

it('sets off forwards when the car runs beside the road, but either way if it faces it', async () => {
  const drawn = await drawMap(
    `
    A---B---C---D

          1`,
    { gridM: 35, ways: { ABCD: STREET } }
  );
  expect(way(drawn, '1A', { headingDeg: 90 })).toBe('CDCBA');
  expect(way(drawn, '1A', { headingDeg: 10 })).toBe('BA');
});

describe('roads that lead nowhere', () => {
  const town = `
    A-------------B--C--F
                  
                D-1-E`;

  it('routes from and to a point beside a cut-off scrap', async () => {
    const drawn = await drawMap(town, { gridM: 50, ways: all('ABCF DE', STREET) });
    expect([way(drawn, 'A1'), way(drawn, '1A')]).toEqual(['AB', 'BA']);
  });

  it('neither starts in a one-way trap nor aims for a road with no way in', async () => {
    const oneWay = (nodes: string) => ({ ABCF: STREET, [nodes]: { ...STREET, oneway: 'yes' } });
    expect(way(await drawMap(town, { gridM: 50, ways: oneWay('CED') }), '1A')).toBe('BA');
    expect(way(await drawMap(town, { gridM: 50, ways: oneWay('DEC') }), 'A1')).toBe('AB');
  });

  it('says that no road connects two islands of one region', async () => {
    const origin = { lat: 23.4, lon: 119.4 };
    const drawn = await drawMap('A--B    C-D', { gridM: 500, origin, ways: all('AB CD', STREET) });
    expect(ask(drawn, 'AD')).toEqual({ error: 'no-route', acrossWater: true });
    expect(way(drawn, 'CD')).toBe('CD');
  });

  it('names each other reason for having no route', async () => {
    const origin = { lat: 23.57, lon: 119.58 };
    const drawn = await drawMap(`AB${' '.repeat(26)}CD`, {
      gridM: 3000,
      origin,
      ways: all('AB CD', STREET),
    });
    const going = (lat: number, lon: number) => ask(drawn, 'CD', { to: { lat, lon } });
    expect(ask(drawn, 'CA')).toEqual({ error: 'no-route', acrossWater: true });
    expect(going(24.48, 118.09)).toEqual({ error: 'outside-coverage' });
    expect(going(24.43, 118.32)).toEqual({ error: 'region-not-installed', region: 'kinmen' });
    expect(going(23.47, 120.96)).toEqual({ error: 'no-route' });
  });
});
