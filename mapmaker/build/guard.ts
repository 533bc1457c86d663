import type { Atlas, RegionMap } from '@shunlu/engine/format/regionMap';
import type { LatLon } from '@shunlu/engine/geo/point';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { HIERARCHY_SECTION } from '@shunlu/engine/routing/hierarchy';
import { createRouter } from '@shunlu/engine/routing/router';
import { runToEnd } from '@shunlu/engine/work/job';

const MOST_LOST = 0.05;

/** Roads count by length, which stays the same however they are split. */
const MEASURES: Record<string, (map: RegionMap) => number> = {
  'km of road': (map) =>
    map.has('roadGraph') ? graphOf(map).edgeLengthDm.reduce((sum, dm) => sum + dm, 0) / 1e4 : 0,
  addresses: ({ header }) => header.counts.addresses,
  'speed cameras': ({ header }) => header.counts.speedCameras,
};

/** Their main stations. */
const CITIES: Record<string, LatLon> = {
  Taipei: { lat: 25.0462, lon: 121.5174 },
  Keelung: { lat: 25.1318, lon: 121.7392 },
  Taoyuan: { lat: 24.9896, lon: 121.3136 },
  Hsinchu: { lat: 24.8019, lon: 120.9713 },
  Taichung: { lat: 24.1375, lon: 120.685 },
  Chiayi: { lat: 23.4791, lon: 120.4415 },
  Tainan: { lat: 22.9972, lon: 120.2122 },
  Kaohsiung: { lat: 22.6377, lon: 120.3026 },
  Taitung: { lat: 22.7934, lon: 121.1235 },
  Hualien: { lat: 23.9926, lon: 121.6017 },
  Yilan: { lat: 24.7546, lon: 121.7577 },
};

function tripTest(atlas: Atlas, dataDate: string): (from: string, to: string) => boolean {
  const router = createRouter(atlas.filter((map) => map.has(HIERARCHY_SECTION)));
  const atMs = Date.parse(`${dataDate}T12:00+08:00`);
  return (from, to) => {
    const request = { from: CITIES[from], to: CITIES[to], atMs, language: 'zh' } as const;
    return !('error' in runToEnd(router.route(request, 'fastest')));
  };
}

function lostTrips(built: Atlas, previous: Atlas, dataDate: string): string[] {
  const [routes, routed] = [tripTest(built, dataDate), tripTest(previous, dataDate)];
  const cities = Object.keys(CITIES);
  const lost = cities.flatMap((from) =>
    cities
      .filter((to) => to !== from && routed(from, to) && !routes(from, to))
      .map((to) => `${from} to ${to}`)
  );
  const others = lost.length > 1 ? ` (and ${lost.length - 1} more)` : '';
  return lost.length > 0 ? [`the trip from ${lost[0]} no longer routes${others}`] : [];
}

/** What a build lost that a driver would miss, as phrases. */
export function findLosses(built: Atlas, previous: Atlas, dataDate: string): string[] {
  const regions = previous
    .map(({ header }) => header.region)
    .filter((region) => !built.some(({ header }) => header.region === region))
    .map((region) => `${region} is gone`);
  const amounts = Object.entries(MEASURES).flatMap(([what, measure]) => {
    const [now, before] = [built, previous].map((maps) => maps.reduce((n, m) => n + measure(m), 0));
    if (now >= before * (1 - MOST_LOST)) return [];
    const [from, to] = [before, now].map((n) =>
      n.toLocaleString('en', { maximumFractionDigits: 1 })
    );
    return `${what} fell from ${from} to ${to}`;
  });
  return [...regions, ...amounts, ...lostTrips(built, previous, dataDate)];
}
