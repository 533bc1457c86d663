import { describe, expect, it } from 'vitest';
import { drawMap, type DrawnMap } from '../../../dev/maps/drawMap';
import { boundsOf } from '../../geo/point';
import { withTrueFastest } from '../../routing/options';
import { decodePolyline, encodePolyline } from '../../routing/polyline';
import { runToEnd } from '../../work/job';
import {
  FREEWAY,
  MAIN_ROAD,
  RAMP,
  STREET,
  all,
  found,
  lettersAlong,
  plan,
  requestOn,
  routerOn,
  way,
} from './support';

const tollRoad = await drawMap(
  `
       C--x---1--K--y-----D
  A-B            L           E-F
    G------------M-----------H`,
  {
    gridM: 400,
    ways: {
      ...all('AB EF BGMHE', MAIN_ROAD),
      ...all('BC DE', RAMP),
      CxKyD: FREEWAY,
      KLM: { highway: 'service', access: 'private' },
    },
    nodes: {
      x: { highway: 'toll_gantry', ref: '01F-018.2S' },
      y: { highway: 'toll_gantry', ref: '01F-024.8S' },
    },
  }
);

function options(drawn: DrawnMap, ends: string) {
  return found(runToEnd(routerOn(drawn).options(requestOn(drawn, ends)))).map((route) => ({
    ...route,
    way: lettersAlong(drawn, route),
  }));
}

describe('the options for a trip', () => {
  it('shows kinds that come out the same once, and counts the gantries', () => {
    expect(options(tollRoad, 'AF')).toMatchObject([
      { kind: 'recommended', alsoKinds: ['fastest'], way: 'ABCKDEF', tolls: 2 },
      { kind: 'avoidTolls', alsoKinds: [], way: 'ABGMHEF', tolls: 0, tollsUnavoidable: false },
    ]);
  });

  it('never offers a Fastest that another option beats', () => {
    const [recommended, free] = options(tollRoad, 'AF');
    const offered = (freeS: number) =>
      withTrueFastest([
        { ...recommended, alsoKinds: [], durationS: 700 },
        { ...recommended, kind: 'fastest', alsoKinds: [], durationS: 620 },
        { ...free, durationS: freeS },
      ]).map(({ kind, alsoKinds }) => [kind, ...alsoKinds].join('+'));
    expect(offered(600)).toEqual(['recommended', 'avoidTolls+fastest']);
    expect(offered(620)).toEqual(['recommended', 'fastest', 'avoidTolls']);
  });

  it('recommends the main road where side streets are only a little quicker', async () => {
    const drawn = await drawMap(
      `
      A-B-------C-D





        E-------F`,
      { gridM: 200, ways: { ABEFCD: MAIN_ROAD, BC: STREET } }
    );
    const [recommended, fastest] = options(drawn, 'AD');
    expect(recommended).toMatchObject({ way: 'ABEFCD', alsoKinds: ['avoidTolls'] });
    expect(fastest).toMatchObject({ way: 'ABCD', kind: 'fastest' });
    expect(fastest.durationS).toBeLessThan(recommended.durationS);
    expect(fastest.id).not.toBe(recommended.id);
  });

  it('shows no second card for a long trip that differs by a few streets and seconds', async () => {
    const gap = '-'.repeat(90);
    const drawn = await drawMap(
      `
      A-B-------C${gap}D





        E-------F`,
      { gridM: 200, origin: { lat: 23.7, lon: 120.25 }, ways: { ABEFCD: MAIN_ROAD, BC: STREET } }
    );
    expect(way(drawn, 'AD', { kind: 'fastest' })).toBe('ABCD');
    expect(options(drawn, 'AD')).toMatchObject([{ alsoKinds: ['fastest', 'avoidTolls'] }]);
  });

  it('still gives a route when tolls cannot be avoided, and says so', () => {
    const route = plan(tollRoad, '1F', { kind: 'avoidTolls' });
    expect(route).toMatchObject({ tolls: 1, tollsUnavoidable: true });
    expect(options(tollRoad, '1F')).toMatchObject([
      { alsoKinds: ['fastest', 'avoidTolls'], tollsUnavoidable: true },
    ]);
  });

  it('does not slip off the freeway by a private road to save a toll', () => {
    expect(way(tollRoad, '1H', { kind: 'avoidTolls' })).toBe('KDEH');
  });

  it('gives a route whose parts agree', () => {
    const route = plan(tollRoad, 'AF', { destPlaceRef: 'home' });
    const points = decodePolyline(route.polyline);
    expect(route.id).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
    expect(route.destPlaceRef).toBe('home');
    expect(route.polyline).toBe(encodePolyline(points));
    expect(route.bounds).toEqual(boundsOf(points));
    expect(route.steps.reduce((sum, step) => sum + step.distanceM, 0)).toBe(route.distanceM);
    expect(Math.round(route.path.arcEndS.at(-1)!)).toBe(route.durationS);
    expect(JSON.parse(JSON.stringify(route))).toEqual(route);
  });
});
