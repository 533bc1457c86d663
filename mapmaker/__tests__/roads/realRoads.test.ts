import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { classOf, flagsOf, isMainLine } from '@shunlu/engine/graph/arcs';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { RoadClass, RoadFlag } from '@shunlu/engine/graph/types';
import { describe, expect, it } from 'vitest';
import { realMaps } from '../../../dev/maps/realMaps';
import { scratchDir } from '../../../dev/maps/scratch';
import { buildMaps } from '../../build/buildMaps';
import { openMaps } from '../../packages/open';

describe.skipIf(!process.env.SHUNLU_SOURCES)('on the real map', () => {
  const open = async () => graphOf((await realMaps()).map);

  it('has 雪山隧道 as a tolled tunnel at 90 km/h', async () => {
    const graph = await open();
    const [{ edge }] = graph.edgesNear({ lat: 24.88923, lon: 121.761765 }, 100, (e) =>
      isMainLine(graph, e * 2)
    );
    expect(graph.road(edge * 2)).toMatchObject({
      name: { zh: '雪山隧道' },
      refs: ['5'],
      limitKmh: 90,
      level: -1,
    });
    expect(flagsOf(graph, edge * 2)).toBe(RoadFlag.forward | RoadFlag.tunnel | RoadFlag.tolled);
  });

  it('has the gantries of the elevated freeway on it, and not on the one below', async () => {
    const graph = await open();
    expect(graph.gantries.length).toBeGreaterThan(60);
    for (const { id, arc } of graph.gantries) {
      expect(/高架道路/.test(graph.road(arc).name?.zh ?? ''), id).toBe(id.startsWith('01H'));
    }
  });

  it('names 95% of freeway exits', async () => {
    const graph = await open();
    const isExit = (arc: number) =>
      (flagsOf(graph, arc) & (RoadFlag.ramp | RoadFlag.premises)) === RoadFlag.ramp;
    const exits = [...graph.arcHead.keys()]
      .filter(
        (arc) =>
          classOf(graph, arc) === RoadClass.motorway &&
          isMainLine(graph, arc) &&
          graph.isDrivable(arc)
      )
      .filter((arc) => graph.arcsAfter(arc).length > 1 && graph.arcsAfter(arc).some(isExit));
    const named = exits.filter((arc) => graph.interchangeAt(graph.arcHead[arc])?.name);
    expect(named.length / exits.length).toBeGreaterThanOrEqual(0.95);
  });
});

describe.skipIf(!process.env.SHUNLU_SAMPLES)("with Taipei's true tags", () => {
  it('reads timed bans, bans via ways, tidal lanes, bus lanes and viaducts', async () => {
    const folder = path.join(process.env.SHUNLU_SAMPLES, 'genuine');
    const name = readdirSync(folder).find((file) => file.startsWith('taipei'));
    const sourcesDir = scratchDir({ [`osm/${name}`]: readFileSync(path.join(folder, name)) });
    const outDir = scratchDir();
    await buildMaps({ sourcesDir, outDir, only: ['roads'] });
    const graph = graphOf(openMaps(outDir)[0]);
    const roads = [...graph.arcHead.keys()].filter(graph.isDrivable).map(graph.road);

    expect(graph.restrictions.filter(({ schedule }) => schedule).length).toBeGreaterThan(20);
    expect(graph.restrictions.filter(({ arcs }) => arcs.length > 2).length).toBeGreaterThanOrEqual(
      10
    );
    expect(graph.closures.length).toBeGreaterThan(20);
    expect(roads.some(({ lanes }) => lanes?.[0].forCars === false)).toBe(true);
    expect(roads.filter((road) => /機車專用|公車專用/.test(road.name?.zh))).toEqual([]);
    const deck = roads.filter(
      (road) => road.name?.zh === '建國快速道路' && road.flags & RoadFlag.bridge
    );
    expect(
      deck.filter(({ flags }) => flags & RoadFlag.viaduct).length / deck.length
    ).toBeGreaterThan(0.9);
  });
});
