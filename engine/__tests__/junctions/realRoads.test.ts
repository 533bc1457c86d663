import { beforeAll, describe, expect, it } from 'vitest';
import { realMaps } from '../../../dev/maps/realMaps';
import type { RegionMap } from '../../format/regionMap';
import { junctionsAlong } from '../../junctions/along';
import { sceneOf } from '../../junctions/scene/scene';
import { createRouter } from '../../routing/router';
import type { Route } from '../../routing/types';
import { runToEnd } from '../../work/job';

describe.skipIf(!process.env.SHUNLU_SOURCES)('from Taipei Main Station to 礁溪', () => {
  let map: RegionMap;
  let route: Route;
  beforeAll(async () => {
    ({ map } = await realMaps());
    const trip = { from: { lat: 25.0468, lon: 121.517 }, to: { lat: 24.827, lon: 121.775 } };
    route = runToEnd(
      createRouter([map]).route({ ...trip, atMs: 0, language: 'zh' }, 'recommended')
    ) as Route;
  });

  it('joins 國道5號 by its real sign, with lanes and a picture', () => {
    const stepIndex = route.steps.findIndex(({ roadName }) => roadName === '國道5號');
    const step = route.steps[stepIndex];
    expect(step.instruction).toBe('在南港系統交流道靠右，接國道5號南下，往石碇、宜蘭');
    expect(step.lanes?.at(-1)?.use).toBe('slightRight');
    const junction = junctionsAlong(map, route).find((one) => one.stepIndex === stepIndex)!;
    expect(sceneOf(map, junction).signs.at(-1)).toMatchObject({ title: '石碇 宜蘭', taken: true });
  });

  it('says nothing more until the exit beyond 雪山隧道', () => {
    expect(
      route.steps.findLast(({ roadName }) => roadName === '國道5號')?.distanceM
    ).toBeGreaterThan(25_000);
  });

  it('pictures every gantry that the route is charged for', () => {
    expect(route.tolls).toBeGreaterThan(0);
    expect(junctionsAlong(map, route).filter(({ kind }) => kind === 'toll')).toHaveLength(
      route.tolls
    );
  });
});
