import { describe, expect, it } from 'vitest';
import { drawMap, type Drawing } from '../../../dev/maps/drawMap';
import { seededRandom } from '../../../dev/random';
import { plainDijkstra } from '../../../dev/routing/plainDijkstra';
import { PackageError, memorySource } from '../../format/bytes';
import type { RegionMap } from '../../format/regionMap';
import { isMainLine, lengthOfM } from '../../graph/arcs';
import { conditionsOf } from '../../routing/conditions';
import { TOLL_COST } from '../../routing/costs';
import { estimateTo } from '../../routing/estimate';
import { HIERARCHY_SECTION } from '../../routing/hierarchy';
import { openNetwork } from '../../routing/network';
import { findWay } from '../../routing/search';
import { ROUTE_KINDS } from '../../routing/types';
import type { Slowdown } from '../../traffic/slowdowns';
import { runToEnd } from '../../work/job';
import { FREEWAY, MAIN_ROAD, NOON, RAMP, STREET, ask, requestOn, routerOn } from './support';

const SIDE = 7;
const MARKS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvw'];
const GRID = MARKS.join('').replace(/.{7}/g, '$&\n');
const ROADS: Drawing['ways'][string][] = [
  STREET,
  STREET,
  MAIN_ROAD,
  MAIN_ROAD,
  FREEWAY,
  RAMP,
  { highway: 'trunk' },
  { highway: 'trunk', maxspeed: '90', 'maxspeed:backward': '60' },
  { highway: 'secondary', oneway: '-1' },
  { highway: 'tertiary', toll: 'yes' },
  { highway: 'service', service: 'alley' },
  { ...STREET, access: 'private' },
];

/** A grid with gaps, of every kind of road, with barriers and bans. */
async function randomTown(seed: number) {
  const random = seededRandom(seed);
  const pick = <T>(items: T[]) => items[Math.floor(random() * items.length)];
  const ways: Drawing['ways'] = {};
  MARKS.forEach((mark, i) => {
    for (const next of [(i + 1) % SIDE ? MARKS[i + 1] : undefined, MARKS[i + SIDE]]) {
      if (next && random() < 0.8) ways[mark + next] = pick(ROADS);
    }
  });
  const names = Object.keys(ways);
  const after = (name = '') => pick(names.filter((other) => other[0] === name[1]));
  const relations = names.slice(0, 40).flatMap((from, i) => {
    const second = after(from);
    const members =
      i % 2 ? { from, via: from[1], to: second } : { from, via: second, to: after(second) };
    const tags = { type: 'restriction', restriction: 'no_straight_on' };
    return members.to && random() < 0.4 ? [{ tags, members }] : [];
  });
  const nodes = { [pick(MARKS)]: { barrier: 'bollard' }, [pick(MARKS)]: { barrier: 'gate' } };
  return {
    drawn: await drawMap(GRID, {
      gridM: 400,
      ways,
      nodes,
      relations,
      parts: ['roads', 'hierarchy', 'junctions'],
    }),
    random,
    pick,
  };
}

describe('the search', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])(
    "comes within 1%% of Dijkstra's cost in town %i",
    async (seed) => {
      const { drawn, random, pick } = await randomTown(seed);
      const network = runToEnd(openNetwork(drawn.map));
      const { graph } = network;
      const arcs = [...graph.arcHead.keys()].filter(graph.isDrivable);
      const jam: Slowdown = { level: 'jam', speedKmh: 15 };
      const jammed = arcs.filter((arc) => isMainLine(graph, arc) && random() < 0.4);
      const conditions = conditionsOf(network, new Map(jammed.map((arc) => [arc, jam])));
      const somewhere = (arc = pick(arcs)) => [{ arc, offsetM: random() * lengthOfM(graph, arc) }];

      let routed = 0;
      for (let pair = 0; pair < 150; pair++) {
        const weights = conditions.weights(ROUTE_KINDS[pair % 3]);
        const trip = {
          starts: somewhere(),
          targets: somewhere(),
          atMs: NOON,
          timer: conditions.timer,
        };
        const least = plainDijkstra(network, weights, trip.starts, NOON)(trip.targets);
        const estimate = estimateTo(network, weights, trip.targets);
        const costs = [1, 6, 20, Infinity].map(
          (stalledSteps) =>
            runToEnd(findWay(network, weights, estimate, trip, stalledSteps))?.cost ?? Infinity
        );
        expect(Math.min(...costs)).toBeGreaterThanOrEqual(least);
        if (least === Infinity) continue;
        expect(Math.max(...costs) - least).toBeLessThanOrEqual((least % TOLL_COST) / 100);
        routed++;
      }
      expect(routed).toBeGreaterThan(20);
    }
  );

  it('gives the same answers when jobs are interleaved, or dropped half done', async () => {
    const { drawn, pick } = await randomTown(1);
    const router = routerOn(drawn);
    const trips = Array.from({ length: 12 }, () => pick(MARKS) + pick(['A', 'Y', 'w']));
    const start = (ends: string) => router.route(requestOn(drawn, ends), 'recommended');
    const jobs = new Map(trips.map((ends) => [start(ends), ends]));
    while (jobs.size > 0) {
      const dropped = start(pick(trips));
      for (let slices = pick([1, 2, 3]); slices > 0; slices--) dropped.next();
      const [job, ends] = pick([...jobs]);
      const { done, value } = job.next();
      if (done && jobs.delete(job)) expect(value).toEqual(ask(drawn, ends));
    }
  });

  it('answers or reports damage, whatever is wrong with the hierarchy', async () => {
    const { drawn, random, pick } = await randomTown(2);
    const section = drawn.map.section(HIERARCHY_SECTION);
    for (let round = 0; round < 300; round++) {
      const bytes = section.read(0, section.size).slice();
      for (let i = 0; i < 12; i++) bytes[Math.floor(random() * bytes.length)] = random() * 256;
      const map: RegionMap = {
        ...drawn.map,
        section: (name) =>
          name === HIERARCHY_SECTION ? memorySource(bytes) : drawn.map.section(name),
      };
      try {
        ask({ ...drawn, atlas: [map] }, pick(MARKS) + pick(MARKS), {
          kind: pick([...ROUTE_KINDS]),
        });
      } catch (error) {
        expect(error).toBeInstanceOf(PackageError);
      }
    }
  });
});
