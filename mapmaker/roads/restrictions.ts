import { turnDeg } from '@shunlu/engine/geo/point';
import { endHeadingDeg, startHeadingDeg } from '@shunlu/engine/graph/arcs';
import { NodeFlag, type Closure, type Restriction } from '@shunlu/engine/graph/types';
import type { RestrictionRelation } from './collector';
import type { Draft } from './draft';
import { turnRulesOf } from './tags/turnRules';
import { ALWAYS, NEVER, outside, toSchedule, type Week } from './tags/week';

const NAMED_TURNS: [RegExp, degrees: number][] = [
  [/left/, -90],
  [/right/, 90],
  [/straight/, 0],
  [/u_turn/, 180],
];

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

/** The runs from an arc that pass along every one of the via ways and over nothing else. */
function runsVia(draft: Draft, from: number, viaWays: readonly number[]): number[][] {
  const wayOf = (arc: number) => draft.edges[arc >> 1].way.id;
  const runs = [[from]];
  const reached = new Set([from]);
  for (const run of runs) {
    for (const next of draft.arcsAfter(run[run.length - 1])) {
      if (reached.has(next) || !viaWays.includes(wayOf(next))) continue;
      reached.add(next);
      runs.push([...run, next]);
    }
  }
  return runs.filter((run) => viaWays.every((way) => run.slice(1).map(wayOf).includes(way)));
}

/** Where ways run on through the junction, only the sign tells which of their turns is meant. */
function meantBy(draft: Draft, value: string, paths: number[][]): number[][] {
  const named = NAMED_TURNS.find(([pattern]) => pattern.test(value))?.[1];
  if (named === undefined) return paths;
  const misfit = (path: number[]) =>
    Math.abs(
      turnDeg(named, startHeadingDeg(draft, path[path.length - 1]) - endHeadingDeg(draft, path[0]))
    );
  return paths.toSorted((a, b) => a.length - b.length || misfit(a) - misfit(b)).slice(0, 1);
}

function addWeek(weeks: Map<string, Week>, arcs: number[], when: Week): void {
  weeks.set(arcs.join(), (weeks.get(arcs.join()) ?? NEVER) | when);
}

/** Turns relations into runs of arcs that a car may not drive, and flags their first junctions. */
export function placeRestrictions(
  draft: Draft,
  relations: readonly RestrictionRelation[],
  dataDate: string,
  reject: (reason: string) => void
): Restriction[] {
  const arcsOf = indexArcs(draft, relations);
  const exits = (arc: number) => [...draft.arcsFrom(draft.arcHead[arc])].filter(draft.isDrivable);
  const banned = new Map<string, Week>();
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

    const endsAtVia = (arc: number) =>
      viaWays.length > 0 ||
      viaNodes.length === 0 ||
      viaNodes.includes(draft.nodeIds[draft.arcHead[arc]]);
    const pathsBetween = (from: number[], to: number[]) =>
      from
        .filter(endsAtVia)
        .flatMap((arc) => runsVia(draft, arc, viaWays))
        .flatMap((run) =>
          exits(run[run.length - 1]).flatMap((arc) => (to.includes(arc) ? [[...run, arc]] : []))
        );
    const choices = froms.flatMap((from) => tos.map((to) => pathsBetween(from, to)));
    if (choices.flat().length === 0) {
      reject(`turn restriction ${id}: a car can't drive its ways in that order`);
    }

    for (const { value, when } of rules) {
      for (const path of choices.flatMap((paths) => meantBy(draft, value, paths))) {
        if (value.startsWith('no_')) {
          addWeek(banned, path, when);
          continue;
        }
        for (let i = 1; i < path.length; i++) {
          for (const arc of exits(path[i - 1])) {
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
