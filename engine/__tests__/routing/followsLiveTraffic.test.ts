import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { movedBy } from '../../geo/point';
import { conditionsOf } from '../../routing/conditions';
import { openNetwork } from '../../routing/network';
import type { Route } from '../../routing/types';
import type { CameraStatus } from '../../traffic/cameraStatus';
import { runToEnd } from '../../work/job';
import {
  FREEWAY,
  MAIN_ROAD,
  NOON,
  RAMP,
  all,
  found,
  lettersAlong,
  plan,
  requestOn,
  routerOn,
  status,
  way,
} from './support';

// Eastbound C to H, with an interchange at E and F, and westbound Q to R. A main road runs beside.
const drawn = await drawMap(
  `
       R------------------3--------------------------Q
       C----1---D--------E-4-F-------2-----G---------H
  A-B                                                   I-J
    K----------------------L----------------------------M`,
  {
    gridM: 350,
    ways: {
      ...all('CD DEFG GH QR', FREEWAY),
      ...all('BC EL LF HI IQ RB', RAMP),
      ...all('AB IJ BKLMI', MAIN_ROAD),
    },
  }
);
const { at } = drawn;
const BY_FREEWAY = 'ABCDEFGHIJ';
const minutesAgo = (minutes: number) => ({
  updatedAt: new Date(NOON - minutes * 60_000).toISOString(),
});

function review(route: Route, traffic: CameraStatus[], travelledM = 0, abandoned: Route[] = []) {
  return runToEnd(
    routerOn(drawn, traffic).review(route, travelledM, requestOn(drawn, 'AJ'), abandoned)
  );
}

/** The freeway route, held to whatever the traffic. */
const through = (...traffic: CameraStatus[]) =>
  review(plan(drawn, 'AJ', { kind: 'fastest' }), traffic).route;
const stretches = (...traffic: CameraStatus[]) =>
  through(...traffic).congestion.map(
    (stretch) => `${stretch.level} ${lettersAlong(drawn, stretch)}`
  );

describe('a status record', () => {
  it('covers its carriageway from one interchange to the next', () => {
    expect(stretches(status(at('1'), 'jam'), status(at('2'), 'slow'))).toEqual([
      'jam CDE',
      'slow FGH',
    ]);
    expect(stretches(status(at('4'), 'jam'))).toEqual(['jam EFGH']);
  });

  it('leaves the other carriageway alone', () => {
    const traffic = [status(at('3'), 'slow')];
    expect(stretches(...traffic)).toEqual([]);
    expect(plan(drawn, 'JA', { traffic }).congestion).toHaveLength(1);
  });

  it('follows its own direction and ends where it gives them', () => {
    expect(stretches(status(at('1'), 'jam', { headingDeg: 270 }))).toEqual([]);
    expect(stretches(status(at('4'), 'jam', { from: at('D'), to: at('G') }))).toEqual(['jam DEFG']);
  });

  it('is not moved onto another road when the map lacks its own', () => {
    const beside = (mark: string) => movedBy(at(mark), 180, 300);
    expect(stretches(status(beside('1'), 'jam', { from: beside('C'), to: beside('D') }))).toEqual(
      []
    );
    expect(stretches(status(beside('1'), 'jam'))).toEqual(['jam CDE']);
  });

  it('yields to a worse record on the same stretch', () => {
    expect(stretches(status(at('1'), 'jam'), status(at('D'), 'slow'))).toEqual(['jam CDE']);
  });

  it('is ignored when free, far from any freeway, or abroad', () => {
    const elsewhere = [movedBy(at('1'), 180, 3000), { lat: 35, lon: 139 }];
    expect(
      stretches(status(at('1'), 'free'), ...elsewhere.map((point) => status(point, 'jam')))
    ).toEqual([]);
  });

  it('stops counting once it is ten minutes old, even if no new feed comes', () => {
    const router = routerOn(drawn, [status(at('1'), 'jam', minutesAgo(9))]);
    const wayAt = (atMs: number) =>
      lettersAlong(
        drawn,
        found(runToEnd(router.route(requestOn(drawn, 'AJ', { atMs }), 'recommended')))
      );
    expect(wayAt(NOON + 60_000)).not.toBe(BY_FREEWAY);
    expect(wayAt(NOON + 60_001)).toBe(BY_FREEWAY);
  });
});

describe('routes in traffic', () => {
  it('makes a jam cost Recommended three times as much, and slow traffic one and a half', () => {
    const network = runToEnd(openNetwork(drawn.map));
    const arc = drawn.arc('DE');
    const cost = (...levels: ('slow' | 'jam')[]) =>
      conditionsOf(network, new Map(levels.map((level) => [arc, { level, speedKmh: 25 }])))
        .weights('recommended')
        .whole(arc);
    expect(cost('jam') / cost()).toBeCloseTo(3);
    expect(cost('slow') / cost()).toBeCloseTo(1.5);
  });

  it('has live traffic only where a fresh record, even a free one, covers a road of it', () => {
    const isLive = (...traffic: CameraStatus[]) => plan(drawn, 'AJ', { traffic }).hasLiveTraffic;
    expect(isLive(status(at('1'), 'free'))).toBe(true);
    expect(isLive(status(at('1'), 'slow'))).toBe(true);
    expect(isLive()).toBe(false);
    expect(isLive(status(at('3'), 'free'))).toBe(false);
    expect(isLive(status(at('1'), 'free', minutesAgo(11)))).toBe(false);
    expect(through(status(at('2'), 'free')).hasLiveTraffic).toBe(true);
  });

  it('goes round a jam, and stays in slow traffic', () => {
    expect(way(drawn, 'AJ', { traffic: [status(at('1'), 'jam')] })).toBe('ABKLFGHIJ');
    expect(way(drawn, 'AJ', { traffic: [status(at('1'), 'slow')] })).toBe(BY_FREEWAY);
  });

  it('times a stretch at its reported speed, and standing traffic at a creep', () => {
    const clearS = through().durationS;
    const delayS = (avgSpeedKmh: number) =>
      through(status(at('1'), 'jam', { avgSpeedKmh })).durationS - clearS;
    const stretchKm = 6.3;
    expect(delayS(20)).toBeCloseTo((stretchKm / 20 - stretchKm / 92) * 3600, -1);
    expect(delayS(0)).toBeCloseTo((stretchKm / 10 - stretchKm / 92) * 3600, -1);
  });
});

describe('a trip under way', () => {
  const planned = plan(drawn, 'AJ');
  const jamAhead = [status(at('2'), 'jam')];

  it('changes a Recommended route to save five minutes, from where the car is', () => {
    const { route, savedS } = review(planned, jamAhead, 3000);
    expect(lettersAlong(drawn, route)).toBe('DELMIJ');
    expect(route.id).not.toBe(planned.id);
    expect(savedS).toBeGreaterThanOrEqual(300);
  });

  it('keeps the route for a smaller saving, with its new time', () => {
    const detour = plan(drawn, 'AJ', { traffic: jamAhead });
    const { route, savedS } = review(detour, [status(at('1'), 'slow')]);
    expect(savedS).toBe(0);
    expect(route).toMatchObject({ id: detour.id, polyline: detour.polyline });
    expect(route.durationS).toBeGreaterThan(detour.durationS + 120);
  });

  it('does not spring an exit on the driver at the last moment', () => {
    const exitM = planned.path.arcEndM[planned.path.arcs.indexOf(drawn.arc('DE'))];
    expect(review(planned, jamAhead, exitM - 100).route.id).toBe(planned.id);
    expect(review(planned, jamAhead, exitM - 600).route.id).not.toBe(planned.id);
  });

  it('never changes a route of another kind', () => {
    expect(lettersAlong(drawn, through(...jamAhead))).toBe(BY_FREEWAY);
  });

  it('never flips back to a route that it gave up', () => {
    const givenUp = review(planned, jamAhead).route;
    expect(review(planned, jamAhead, 3000, [givenUp])).toMatchObject({
      route: { id: planned.id },
      savedS: 0,
    });
  });
});
