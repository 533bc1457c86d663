import { buildMaps } from '@shunlu/mapmaker/build/buildMaps';
import { openMaps } from '@shunlu/mapmaker/packages/open';
import { beforeAll, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { writeOsmPbf } from '../../../dev/maps/osmPbf';
import { scratchDir } from '../../../dev/maps/scratch';
import { seededRandom } from '../../../dev/random';
import { PackageError, memorySource } from '../../format/bytes';
import { measureLine, nearestOnLine } from '../../geo/line';
import { movedBy } from '../../geo/point';
import { endHeadingDeg, lengthOfM, startHeadingDeg } from '../../graph/arcs';
import { graphOf } from '../../graph/roadGraph';

const random = seededRandom(3);
const somewhere = () => ({ lat: 24.1 + random() * 0.1, lon: 120.7 + random() * 0.1 });
const tags = { highway: 'tertiary', name: '中山路12巷' };

/** Wandering roads: many short ones, one of 2,000 points, and one with straights of 9 km. */
const WALKS = [...Array(300).fill([8, 60]), [2000, 3], [3, 9000]].map(([length, stepM]) => {
  let point = somewhere();
  return Array.from({ length }, () => (point = movedBy(point, random() * 180, stepM)));
});

let map;
beforeAll(async () => {
  const nodes = WALKS.flat().map((point, id) => ({ id, ...point }));
  let next = 0;
  const ways = WALKS.map((walk, id) => ({ id, refs: walk.map(() => next++), tags }));
  const sourcesDir = scratchDir({ 'osm/a.osm.pbf': writeOsmPbf({ nodes, ways }) });
  const outDir = scratchDir();
  await buildMaps({ sourcesDir, outDir, only: ['roads'] });
  [map] = openMaps(outDir);
});

it('keeps every road whole and joined, however long or finely drawn', () => {
  const graph = graphOf(map);
  const drawnM = WALKS.reduce((sum, walk) => sum + measureLine(walk).lengthM, 0);
  expect(graph.edgeLengthDm.reduce((sum, dm) => sum + dm) / 10 / drawnM).toBeCloseTo(1, 3);
  expect(graph.edgeCount).toBeGreaterThan(WALKS.length);
  expect(graph.nodeCount).toBe(graph.edgeCount + WALKS.length);
});

it('gives the same shape as a line, as numbers and in reverse', () => {
  const graph = graphOf(map);
  for (const arc of graph.arcHead.keys()) {
    const { points, lengthM } = graph.line(arc);
    const units = [];
    graph.appendShape(arc, units);
    expect(units).toEqual(
      points.slice(1).flatMap(({ lat, lon }) => [lat, lon].map((d) => Math.round(d * 1e6)))
    );
    expect(points[0]).toEqual(graph.line(arc ^ 1).points.at(-1));
    expect(lengthOfM(graph, arc)).toBeCloseTo(lengthM, 0);
  }
});

it('finds the same roads near a point as a search of them all', () => {
  const graph = graphOf(map);
  for (let i = 0; i < 100; i++) {
    const [point, radiusM] = [somewhere(), random() * 800];
    const expected = [...graph.edgeLengthDm.keys()]
      .map((edge) => ({ edge, ...nearestOnLine(graph.line(edge * 2), point) }))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM);
    expect(graph.edgesNear(point, radiusM)).toEqual(expected);
  }
});

it('cuts a loop in two, and knows the heading at each end of an arc', async () => {
  const drawn = await drawMap('A-B-C\n\n  E-D', {
    gridM: 50,
    ways: { ABCDEB: tags },
    parts: ['roads'],
  });
  const graph = graphOf(drawn.map);
  const round = graph.arcsAfter(drawn.arc('AB'));
  expect(graph.edgeCount).toBe(3);
  expect(
    round.map((arc) => [startHeadingDeg(graph, arc), endHeadingDeg(graph, arc)]).sort()
  ).toEqual([
    [180, 90],
    [90, 180],
  ]);
});

it('answers or raises a PackageError, whichever bytes are damaged', () => {
  for (let trial = 0; trial < 200; trial++) {
    const victim = ['roadGraph', 'roadShapes', 'roadFacts', 'roadRules'][trial % 4];
    const bytes = map.section(victim).read(0, map.section(victim).size);
    for (let i = 0; i < 20; i++) bytes[Math.floor(random() ** 2 * bytes.length)] = random() * 256;
    try {
      const graph = graphOf({
        ...map,
        section: (name) => (name === victim ? memorySource(bytes) : map.section(name)),
      });
      for (const { edge } of graph.edgesNear(somewhere(), 5000)) {
        for (const arc of [edge * 2, ...graph.arcsAfter(edge * 2)]) graph.road(arc);
      }
    } catch (error) {
      expect(error).toBeInstanceOf(PackageError);
    }
  }
});
