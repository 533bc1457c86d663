import { turnDeg } from '@shunlu/engine/geo/point';
import { endHeadingDeg, startHeadingDeg } from '@shunlu/engine/graph/arcs';
import { NodeFlag, type Closure, type Restriction } from '@shunlu/engine/graph/types';
import type { RestrictionRelation, RoadCollector } from './collector';
import type { Draft } from './draft';
import { barrierHours, isTimedBarrier } from './tags/access';
import { turnRulesOf } from './tags/turnRules';
import { ALWAYS, NEVER, outside, toSchedule, type Week } from './tags/week';

const NAMED_TURNS: [RegExp, degrees: number][] = [
  [/left/, -90],
  [/right/, 90],
  [/straight/, 0],
  [/u_turn/, 180],
];

/** A turn further than this from what its sign names is another turn. */
const SAME_TURN_DEG = 45;

const wayOf = (draft: Draft, arc: number) => draft.edges[arc >> 1].way.id;
const exitsAfter = (draft: Draft, arc: number) =>
  [...draft.arcsFrom(draft.arcHead[arc])].filter(draft.isDrivable);

/** The drivable arcs of each way that a restriction names. */
function indexArcs(draft: Draft, relations: readonly RestrictionRelation[]) {
  const arcsOfWay = new Map<number, number[]>();
  for (const { members } of relations) {
    for (const { type, ref } of members) if (type === 'way') arcsOfWay.set(ref, []);
  }
  draft.edges.forEach(({ way }, edge) =>
    arcsOfWay.get(way.id)?.push(...[edge * 2, edge * 2 + 1].filter(draft.isDrivable))
  );
  return (way: number) => arcsOfWay.get(way) ?? [];
}

/** The runs from an arc that go on along the via ways and nothing else, or stop there. */
function runsVia(draft: Draft, from: number, viaWays: readonly number[]): number[][] {
  const runs = [[from]];
  const reached = new Set([from]);
  for (const run of runs) {
    for (const next of draft.arcsAfter(run[run.length - 1])) {
      if (reached.has(next) || !viaWays.includes(wayOf(draft, next))) continue;
      reached.add(next);
      runs.push([...run, next]);
    }
  }
  return runs;
}

/** How far a path's turn is from the one that its sign names, in degrees. */
function misfit(draft: Draft, value: string, path: number[]): number {
  const turn = turnDeg(
    endHeadingDeg(draft, path[0]),
    startHeadingDeg(draft, path[path.length - 1])
  );
  return Math.abs(turnDeg(NAMED_TURNS.find(([name]) => name.test(value))?.[1] ?? turn, turn));
}

interface Members {
  /** The drivable arcs of each way. */
  froms: number[][];
  tos: number[][];
  viaWays: number[];
  viaNodes: number[];
}

/** The path that a rule means from each of its `from` ways to each of its `to` ways. */
function findPaths(draft: Draft, value: string, { froms, tos, viaWays, viaNodes }: Members) {
  const isAtVia = (arc: number) => viaNodes.includes(draft.nodeIds[draft.arcHead[arc]]);
  const usesAllVias = (path: number[]) =>
    viaWays.length > 0
      ? viaWays.every((way) => path.slice(1, -1).some((arc) => wayOf(draft, arc) === way))
      : viaNodes.length === 0 || isAtVia(path[0]);
  // Some put all the bans of a large crossing into one relation. Only the sign pairs its members.
  const isOneOfMany = (path: number[]) =>
    misfit(draft, value, path) < SAME_TURN_DEG && (path.length > 2 || isAtVia(path[0]));
  const fits = froms.length > 1 && tos.length > 1 ? isOneOfMany : usesAllVias;

  return froms.flatMap((from) => {
    const paths = from
      .flatMap((arc) => runsVia(draft, arc, viaWays))
      .flatMap((run) => exitsAfter(draft, run[run.length - 1]).map((arc) => [...run, arc]))
      .filter(fits)
      // Where ways run on through the junction, the sign tells which of their turns is meant.
      .sort((a, b) => a.length - b.length || misfit(draft, value, a) - misfit(draft, value, b));
    return tos.flatMap((to) =>
      paths.filter((path) => to.includes(path[path.length - 1])).slice(0, 1)
    );
  });
}

function addWeek(weeks: Map<string, Week>, arcs: number[], when: Week): void {
  weeks.set(arcs.join(), (weeks.get(arcs.join()) ?? NEVER) | when);
}

/** Each way through a barrier that keeps hours, and when it is shut. */
function barrierBans(draft: Draft, nodes: RoadCollector['nodes'], dataDate: string) {
  const banned = new Map<string, Week>();
  draft.nodeIds.forEach((id, node) => {
    const tags = nodes.get(id)?.tags;
    if (!tags || !isTimedBarrier(tags)) return;
    const shut = outside(barrierHours(tags, dataDate));
    for (const from of [...draft.arcsFrom(node)].map((arc) => arc ^ 1).filter(draft.isDrivable)) {
      for (const to of draft.arcsAfter(from)) addWeek(banned, [from, to], shut);
    }
  });
  return banned;
}

/** Lists the runs of arcs that a car may not drive, and flags their first junctions. */
export function placeRestrictions(
  draft: Draft,
  { restrictions: relations, nodes }: RoadCollector,
  dataDate: string,
  reject: (reason: string) => void
): Restriction[] {
  const arcsOf = indexArcs(draft, relations);
  const banned = barrierBans(draft, nodes, dataDate);
  const required = new Map<string, Week>();
  const strayed = new Map<string, Week>();

  for (const { id, tags, members } of relations) {
    const refs = (role: string, type = 'way') =>
      members.filter((m) => m.role === role && m.type === type).map(({ ref }) => ref);
    const [viaWays, viaNodes] = [refs('via'), refs('via', 'node')];
    const [froms, tos] = [refs('from'), refs('to')].map((ways) =>
      ways.map(arcsOf).filter((arcs) => arcs.length > 0)
    );
    const rules = turnRulesOf(tags, dataDate);
    // The rest are in another region, or on ways that no car drives.
    if ([rules, froms, tos, ...viaWays.map(arcsOf)].some(({ length }) => length === 0)) continue;

    for (const { value, when } of rules) {
      const paths = findPaths(draft, value, { froms, tos, viaWays, viaNodes });
      if (paths.length === 0) reject(`turn restriction ${id}: no car can make that turn`);
      for (const path of paths) {
        if (value.startsWith('no_')) {
          addWeek(banned, path, when);
          continue;
        }
        for (let i = 1; i < path.length; i++) {
          for (const arc of exitsAfter(draft, path[i - 1])) {
            addWeek(arc === path[i] ? required : strayed, [...path.slice(0, i), arc], when);
          }
        }
      }
    }
  }

  // "Only straight on" beside "only right" allows both, rather than neither.
  for (const [key, when] of strayed) {
    banned.set(key, (banned.get(key) ?? NEVER) | (when & outside(required.get(key) ?? NEVER)));
  }
  return [...banned]
    .filter(([, when]) => when !== NEVER)
    .map(([key, when]) => {
      const arcs = key.split(',').map(Number);
      draft.nodeFlags[draft.arcHead[arcs[0]]] |= NodeFlag.restricted;
      return { arcs, schedule: when === ALWAYS ? undefined : toSchedule(when) };
    });
}

export function listClosures(draft: Draft): Closure[] {
  const closures: Closure[] = [];
  for (let arc = 0; arc < draft.edgeCount * 2; arc++) {
    const schedule = draft.profile(arc).closed[arc & 1];
    if (schedule) closures.push({ arc, schedule });
  }
  return closures;
}
