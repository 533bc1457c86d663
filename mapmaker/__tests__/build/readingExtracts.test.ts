import path from 'node:path';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { writeOsmPbf, type OsmData } from '../../../dev/maps/osmPbf';
import { scratchDir } from '../../../dev/maps/scratch';
import { buildMaps } from '../../build/buildMaps';
import { openPbf } from '../../osm/pbfFile';
import { readOsm } from '../../osm/readOsm';
import { openMaps } from '../../packages/open';

function read(...files: (OsmData | Uint8Array)[]) {
  const features = [];
  const sources = files.map((file) => {
    const dir = scratchDir({ 'a.osm.pbf': file instanceof Uint8Array ? file : writeOsmPbf(file) });
    return openPbf(path.join(dir, 'a.osm.pbf'));
  });
  readOsm(sources, (feature) => features.push(feature));
  return features;
}

const node = (id: number, north: number, east: number) => ({
  id,
  lat: 25 + north / 1000,
  lon: 121.5 + east / 1000,
});
const tags = { highway: 'primary' };

it('finds nodes whose ids are out of order and beyond 32 bits', () => {
  const nodes = [node(2 ** 35, 1, 0), node(7, 2, 0), node(2 ** 32 + 7, 3, 0)];
  const [way] = read({ nodes, ways: [{ id: 2 ** 33, refs: [7, 2 ** 32 + 7, 2 ** 35], tags }] });
  expect(way.points().map(({ lat }) => lat)).toEqual([25.002, 25.003, 25.001]);
});

it('gives an object that two extracts share once, and joins ways across them', () => {
  const features = read(
    {
      nodes: [node(1, 0, 0), node(2, 1, 0)],
      ways: [{ id: 1, refs: [1, 2, 3], tags: { name: 'first' } }],
    },
    {
      nodes: [node(2, 9, 9), { ...node(3, 2, 0), tags: { name: 'node' } }],
      ways: [{ id: 1, refs: [2, 3], tags }],
    }
  );
  expect(features.map((feature) => feature.tags.name)).toEqual(['node', 'first']);
  expect(features[1].points().map(({ lat }) => lat)).toEqual([25, 25.001, 25.002]);
});

it('joins the ways of a multipolygon into rings, with each hole in its own', () => {
  const corners = [
    [0, 0],
    [0, 9],
    [9, 9],
    [9, 0],
    [2, 2],
    [2, 4],
    [4, 4],
    [20, 0],
    [20, 5],
    [25, 5],
  ];
  const ways = [
    [1, 2, 3],
    [1, 4, 3],
    [5, 6, 7, 5],
    [8, 9, 10, 8],
  ].map((refs, i) => ({ id: i + 1, refs }));
  const members = ways.map(({ id }) => ({
    type: 'way' as const,
    ref: id,
    role: id === 3 ? 'inner' : 'outer',
  }));
  const [lake] = read({
    nodes: corners.map(([north, east], i) => node(i + 1, north, east)),
    ways,
    relations: [{ id: 1, tags: { type: 'multipolygon' }, members }],
  });
  expect(lake.polygons().map((rings) => rings.map((ring) => ring.length))).toEqual([[4], [5, 4]]);
});

it('draws no road across the gap where an extract lacks a node', async () => {
  const extract = writeOsmPbf({
    nodes: [node(1, 0, 0), node(2, 1, 0), node(4, 3, 0), node(5, 4, 0)],
    ways: [{ id: 1, refs: [1, 2, 3, 4, 5], tags }],
  });
  const outDir = scratchDir();
  await buildMaps({
    sourcesDir: scratchDir({ 'osm/a.osm.pbf': extract }),
    outDir,
    only: ['roads'],
  });
  expect(graphOf(openMaps(outDir)[0])).toMatchObject({ edgeCount: 2, nodeCount: 4 });
});

it('reads a damaged extract or refuses it by name', () => {
  const whole = writeOsmPbf({
    nodes: [node(1, 0, 0), node(2, 1, 0)],
    ways: [{ id: 1, refs: [1, 2], tags }],
  });
  fc.assert(
    fc.property(fc.nat(whole.length - 1), fc.nat(255), fc.boolean(), (at, byte, isCut) => {
      try {
        read(isCut ? whole.subarray(0, at) : whole.with(at, byte));
      } catch (error) {
        expect(error.message).toMatch(/^\S+a.osm.pbf: [^\n]+$/);
      }
    }),
    { seed: 1, numRuns: 300 }
  );
});
