import { NodeFlag, RoadFlag } from '@shunlu/engine/graph/types';
import { expect, it } from 'vitest';
import { RAMP, STREET, drawRoads, freeway } from './support';

const ONE_WAY = { highway: 'secondary', oneway: 'yes' };

it('tells a viaduct and its ramp from a bridge that only crosses', async () => {
  const { has, road } = await drawRoads(
    `
              P                   R
    A-------------------B
    C-------------------D


















              Q       T`,
    {
      gridM: 10,
      ways: {
        AB: { highway: 'trunk', bridge: 'yes', layer: '2' },
        BR: { highway: 'trunk_link', oneway: 'yes', bridge: 'yes' },
        CD: { highway: 'primary' },
        PQ: { highway: 'primary', bridge: 'yes' },
        QT: { highway: 'primary', tunnel: 'yes' },
      },
    }
  );
  expect(['AB', 'BR', 'CD', 'PQ'].filter((ends) => has(ends, RoadFlag.viaduct))).toEqual([
    'AB',
    'BR',
  ]);
  expect(['AB', 'CD', 'PQ', 'QT'].map((ends) => road(ends).level)).toEqual([2, 0, 1, -1]);
});

const drawRing = (ring: object) =>
  drawRoads(
    `
       ab     K--L
    W-h  c-E--J--M-Y
      g  d
       fe
       S`,
    {
      gridM: 10,
      ways: {
        hgf: ring,
        fedcbah: ring,
        Wh: STREET,
        fS: STREET,
        cEJ: STREET,
        JMLKJ: ONE_WAY,
        MY: STREET,
        LY: STREET,
      },
    }
  );

it('leaves a ring that is tagged as two-way alone', async () => {
  const { has } = await drawRing({ ...STREET, oneway: 'no' });
  expect([has('hf', RoadFlag.backward), has('hf', RoadFlag.roundabout)]).toEqual([true, false]);
});

it.each([ONE_WAY, STREET])('knows a ring of %j from a block of one-way streets', async (ring) => {
  const { has } = await drawRing(ring);
  expect(has('hf', RoadFlag.backward)).toBe(false);
  expect(['hf', 'fc', 'ch', 'JM'].filter((ends) => has(ends, RoadFlag.roundabout))).toEqual([
    'hf',
    'fc',
    'ch',
  ]);
});

const STOP = `
  A--B-----------C--D
     w             x
        E--F--G
     z             y
           H`;

it('marks a weigh station, but not the ramps of an interchange', async () => {
  const ways = { ABCD: freeway('3'), BEFGC: RAMP };
  expect(
    (await drawRoads(STOP, { ways: { ...ways, FH: { highway: 'service' } } })).has(
      'BF',
      RoadFlag.premises
    )
  ).toBe(true);
  expect(
    (await drawRoads(STOP, { ways: { ...ways, FH: STREET } })).has('BF', RoadFlag.premises)
  ).toBe(false);
});

it.each([
  ['outline', { wxyzw: { highway: 'services' } }, {}],
  ['exit', {}, { B: { highway: 'motorway_junction', name: '清水服務區' } }],
])('marks the way through a rest area by its %s', async (_, outline, nodes) => {
  const ways = { ABCD: freeway('3'), BE: RAMP, EFG: { highway: 'service' }, GC: RAMP, ...outline };
  const { has } = await drawRoads(STOP, { ways, nodes });
  expect([has('EG', RoadFlag.premises), has('BC', RoadFlag.premises)]).toEqual([true, false]);
});

it('counts the lights at two stop lines as one junction', async () => {
  const signal = { highway: 'traffic_signals' };
  const { graph, arc } = await drawRoads('A-----aBb-----C\n       D', {
    gridM: 10,
    ways: { AaBbC: STREET, BD: STREET },
    nodes: { a: signal, b: signal },
  });
  expect(graph.nodeFlags.filter(Boolean)).toHaveLength(1);
  expect(graph.nodeFlags[graph.arcHead[arc('AB')]]).toBe(NodeFlag.signal);
});
