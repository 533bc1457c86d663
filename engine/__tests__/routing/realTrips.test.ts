import { beforeAll, describe, expect, it } from 'vitest';
import { realMaps, type RealMaps } from '../../../dev/maps/realMaps';
import { seededRandom } from '../../../dev/random';
import type { LatLon } from '../../geo/point';
import { graphOf } from '../../graph/roadGraph';
import { ROUTE_KINDS, type RouteKind } from '../../routing/types';
import type { CameraStatus } from '../../traffic/cameraStatus';
import { runToEnd } from '../../work/job';
import { NOON, found, routerOn, status } from './support';

const TAIPEI_STATION = { lat: 25.0468, lon: 121.5172 };
const JIAOXI = { lat: 24.8271, lon: 121.7748 };
const IN_XUESHAN_TUNNEL = { lat: 24.9, lon: 121.752 };
const XINDIAN = { lat: 24.958, lon: 121.5378 };

describe.skipIf(!process.env.SHUNLU_SOURCES)('real trips', () => {
  let maps: RealMaps;
  beforeAll(async () => {
    maps = await realMaps();
  });

  function drive(from: LatLon, to: LatLon, kind: RouteKind, traffic: CameraStatus[] = []) {
    const job = routerOn(maps, traffic).route({ from, to, atMs: NOON, language: 'zh' }, kind);
    const route = found(runToEnd(job));
    const roads = route.path.arcs.map(graphOf(maps.map).road);
    return {
      ...route,
      roads,
      names: roads.map(({ name }) => name?.zh).join(),
      minutes: route.durationS / 60,
    };
  }

  it('goes from Taipei to 礁溪 through 雪山隧道 in under an hour', () => {
    const { names, minutes, tolls } = drive(TAIPEI_STATION, JIAOXI, 'recommended');
    expect(names).toContain('雪山隧道');
    expect(minutes).toBeGreaterThan(40);
    expect(minutes).toBeLessThan(60);
    expect(tolls).toBeGreaterThanOrEqual(3);
  });

  it("avoids the tolls over 北宜公路, at a mountain road's pace", () => {
    const { names, minutes, tolls } = drive(XINDIAN, JIAOXI, 'avoidTolls');
    expect(names).toContain('北宜路');
    expect(minutes).toBeGreaterThan(80);
    expect(minutes).toBeLessThan(110);
    expect(tolls).toBe(0);
  });

  it('stays on Freeway 5 when the whole tunnel is jammed', () => {
    const jam = status(IN_XUESHAN_TUNNEL, 'jam', { roadName: '國道5號', headingDeg: 140 });
    const { names, minutes, congestion } = drive(TAIPEI_STATION, JIAOXI, 'recommended', [jam]);
    expect(names).toContain('雪山隧道');
    expect(congestion[0].toM - congestion[0].fromM).toBeGreaterThan(12_900);
    expect(minutes).toBeGreaterThan(70);
    expect(drive(JIAOXI, TAIPEI_STATION, 'recommended', [jam]).congestion).toEqual([]);
  });

  it('joins any two points in Taipei by an unbroken run of arcs that no restriction forbids', () => {
    const graph = graphOf(maps.map);
    const banned = graph.restrictions
      .filter(({ schedule }) => !schedule)
      .map(({ arcs }) => `,${arcs},`);
    const random = seededRandom(4);
    const inTaipei = () => ({ lat: 25.01 + random() * 0.08, lon: 121.49 + random() * 0.1 });
    for (let trip = 0; trip < 150; trip++) {
      const { arcs } = drive(inTaipei(), inTaipei(), ROUTE_KINDS[trip % 3]).path;
      const driven = `,${arcs},`;
      expect(arcs.every(graph.isDrivable)).toBe(true);
      expect(arcs.slice(1).map((arc) => graph.arcHead[arc ^ 1])).toEqual(
        arcs.slice(0, -1).map((arc) => graph.arcHead[arc])
      );
      expect(banned.filter((run) => driven.includes(run))).toEqual([]);
    }
  });
});
