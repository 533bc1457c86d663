import { beforeAll, describe, expect, it } from 'vitest';
import { realMaps } from '../../../dev/maps/realMaps';
import { seededRandom } from '../../../dev/random';
import type { RegionMap } from '../../format/regionMap';
import { graphOf } from '../../graph/roadGraph';
import { junctionsAlong } from '../../junctions/along';
import { sceneOf } from '../../junctions/scene/scene';
import { junctionsOf } from '../../junctions/section';
import { stepsFor } from '../../maneuvers/steps';
import { createRouter } from '../../routing/router';
import type { Route } from '../../routing/types';
import { runToEnd } from '../../work/job';
import { pathOver } from '../steps/drive';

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

it.skipIf(!process.env.SHUNLU_SOURCES)(
  'gives ordered steps, and pictures that agree with them, on any wander',
  async () => {
    const { map } = await realMaps();
    const graph = graphOf(map);
    const random = seededRandom(1);
    const pick = <T>(list: T[]) => list[Math.floor(random() * list.length)];
    const starts = junctionsOf(map).approaches();
    const contradictions: string[] = [];
    for (let walk = 0; walk < 300; walk++) {
      const arcs = [pick(starts).arc];
      while (arcs.length <= walk % 30)
        arcs.push(pick(graph.arcsAfter(arcs.at(-1)!)) ?? arcs.at(-1)! ^ 1);
      const path = pathOver(graph, arcs);
      const steps = stepsFor(map, path, graph.nodePoint(0), 'zh');
      expect(
        steps.filter(({ distanceM, instruction }) => !(distanceM >= 0 && instruction))
      ).toEqual([]);
      expect(steps.reduce((sum, { distanceM }) => sum + distanceM, 0)).toBe(
        Math.round(path.arcEndM.at(-1)!)
      );

      for (const junction of junctionsAlong(map, { path, steps })) {
        const { arrowDeg = 0 } = sceneOf(map, junction).signs.find(({ taken }) => taken)!;
        const side = junction.stepIndex && steps[junction.stepIndex].side;
        if (arrowDeg !== 0 && side === (arrowDeg < 0 ? 'right' : 'left'))
          contradictions.push(`${junction.kind} ${junction.id}`);
      }
    }
    expect(contradictions).toEqual([]);
  }
);
