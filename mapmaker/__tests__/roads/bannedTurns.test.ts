import { NodeFlag } from '@shunlu/engine/graph/types';
import { expect, it } from 'vitest';
import { STREET, drawRoads } from './support';

const TOWN = `
    N   P
  A-B-C-D-E
    S Q`;
const ARCS = ['AB', 'BC', 'CD', 'DE', 'BN', 'BS', 'CQ', 'DP'].flatMap(([a, b]) => [a + b, b + a]);

async function bans(ways: string, ...rules: [string, ...(string | string[])[]][]) {
  const town = await drawRoads(TOWN, {
    ways: Object.fromEntries(ways.split(' ').map((name) => [name, STREET])),
    relations: rules.map(([restriction, from, via, to]) => ({
      tags: { type: 'restriction', restriction },
      members: { from, via, to },
    })),
  });
  const nameOf = (arc: number) => ARCS.find((ends) => town.arc(ends) === arc);
  const banned = town.graph.restrictions.map(({ arcs }) => arcs.map(nameOf).join(' ')).sort();
  return { ...town, banned };
}

const SPLIT = 'AB BC CD DE BN BS CQ DP';

it('bans one turn at a junction, and flags that junction', async () => {
  const { banned, graph, arc } = await bans(SPLIT, ['no_left_turn', 'AB', 'B', 'BN']);
  expect(banned).toEqual(['AB BN']);
  expect(graph.nodeFlags[graph.arcHead[arc('AB')]]).toBe(NodeFlag.restricted);
});

it('bans every other turn where only one is allowed', async () => {
  const { banned } = await bans(SPLIT, ['only_straight_on', 'AB', 'B', 'BC']);
  expect(banned).toEqual(['AB BA', 'AB BN', 'AB BS']);
});

it('allows both of two "only" turns', async () => {
  const { banned } = await bans(
    SPLIT,
    ['only_straight_on', 'AB', 'B', 'BC'],
    ['only_right_turn', 'AB', 'B', 'BS']
  );
  expect(banned).toEqual(['AB BA', 'AB BN']);
});

it('follows a ban over several ways, in whatever order they are listed', async () => {
  const { banned } = await bans(SPLIT, ['no_u_turn', 'BN', ['CD', 'BC'], 'DP']);
  expect(banned).toEqual(['NB BC CD DP']);
});

it('holds a car to an "only" route all along its via way', async () => {
  const { banned } = await bans('AB BCD DE BN BS CQ DP', ['only_left_turn', 'AB', ['BCD'], 'DP']);
  expect(banned).toEqual(expect.arrayContaining(['AB BN', 'AB BC CQ', 'AB BC CD DE']));
  expect(banned.filter((run) => 'AB BC CD DP'.startsWith(run))).toEqual([]);
});

it('tells the turn by its sign where the ways run through the junction', async () => {
  const { banned } = await bans('AB BCDE NBS CQ DP', ['no_right_turn', 'AB', 'B', 'NBS']);
  expect(banned).toEqual(['AB BS']);
});

it('bans turning round on one way only at the end that is named', async () => {
  expect((await bans(SPLIT, ['no_u_turn', 'BC', 'C', 'BC'])).banned).toEqual(['BC CB']);
});

it('pairs up the bans of a whole crossing that share one relation', async () => {
  const { banned } = await bans(SPLIT, ['no_left_turn', ['AB', 'DE'], ['B', 'CD'], ['BN', 'CQ']]);
  expect(banned).toEqual(['AB BN', 'ED DC CQ']);
});

it('reports a rule whose ways do not meet', async () => {
  const { banned, result } = await bans(SPLIT, ['only_left_turn', 'AB', 'B', 'DP']);
  expect(banned).toEqual([]);
  expect(result.rejected[0].rows[0].reason).toMatch(/turn restriction 1/);
});
