import type { Shield } from '@shunlu/engine/maneuvers/types';
import type { Route } from '@shunlu/engine/routing/types';

const MOST_ROADS = 3;
const LEAST_SHARE = 0.1;

/** The numbered roads that make up most of a route, in the order that they are driven. */
export function mainRoads({ steps, distanceM }: Pick<Route, 'steps' | 'distanceM'>): Shield[] {
  const roads = new Map<string, { shield: Shield; fromM: number; lengthM: number }>();
  for (const { shield, atM, distanceM: lengthM } of steps) {
    if (!shield) continue;
    const key = shield.kind + shield.ref;
    const road = roads.get(key) ?? { shield, fromM: atM, lengthM: 0 };
    roads.set(key, { ...road, lengthM: road.lengthM + lengthM });
  }
  return [...roads.values()]
    .filter(({ lengthM }) => lengthM >= distanceM * LEAST_SHARE)
    .sort((a, b) => b.lengthM - a.lengthM)
    .slice(0, MOST_ROADS)
    .sort((a, b) => a.fromM - b.fromM)
    .map(({ shield }) => shield);
}
