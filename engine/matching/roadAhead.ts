import { bendDeg, isTunnel, lengthOfM } from '../graph/arcs';
import type { RoadGraph, RoadPosition } from '../graph/types';
import { turningCost } from './habits';

/** The arcs of the route being followed; none in free driving. */
export type Course = readonly number[];

export interface RoadPlace extends RoadPosition {
  /** Where in the course the car is, or last was. */
  courseIndex: number;
}

/** An arc that the car is expected to drive. */
export interface Stretch {
  arc: number;
  courseIndex: number;
  /** From the car to the arc's ends. The first stretch starts behind it. */
  startM: number;
  endM: number;
}

/** Beyond this bend, a junction has no way that counts as straight on. */
const STRAIGHT_ON_DEG = 50;
/** Daylight shorter than this gives a receiver no time for a fix, so the tunnels count as one. */
const TUNNEL_GAP_M = 150;

const indexes = new WeakMap<Course, Map<number, number>>();

function lastIndexes(course: Course): Map<number, number> {
  let index = indexes.get(course);
  if (!index) {
    index = new Map(course.map((arc, at) => [arc, at]));
    indexes.set(course, index);
  }
  return index;
}

/** An arc's next place in the course from `from` on, or else its last one, or else `from`. */
export function courseIndexOf(course: Course, arc: number, from: number): number {
  const last = lastIndexes(course).get(arc) ?? from;
  return last > from ? course.indexOf(arc, from) : last;
}

export function isOnCourse(course: Course, place: { arc: number; courseIndex: number }): boolean {
  return course[place.courseIndex] === place.arc;
}

/** The arc that a car with no route most likely takes next, unless it must choose a side. */
export function straightOn(graph: RoadGraph, arc: number): number | undefined {
  const choices = graph.arcsAfter(arc);
  if (choices.length === 1) return choices[0];
  return choices
    .filter((next) => bendDeg(graph, arc, next) <= STRAIGHT_ON_DEG)
    .sort(
      (a, b) =>
        turningCost(graph, arc, a) - turningCost(graph, arc, b) ||
        bendDeg(graph, arc, a) - bendDeg(graph, arc, b)
    )[0];
}

function firstStretch(graph: RoadGraph, { arc, offsetM, courseIndex }: RoadPlace): Stretch {
  return { arc, courseIndex, startM: -offsetM, endM: graph.line(arc).lengthM - offsetM };
}

function stretchAfter(graph: RoadGraph, course: Course, before: Stretch): Stretch | undefined {
  const guided = isOnCourse(course, before);
  const arc = guided ? course[before.courseIndex + 1] : straightOn(graph, before.arc);
  if (arc === undefined) return undefined;
  return {
    arc,
    courseIndex: courseIndexOf(course, arc, before.courseIndex),
    startM: before.endM,
    endM: before.endM + lengthOfM(graph, arc),
  };
}

/** The next `lengthM` of the course, or off it of the road straight on, as far as either goes. */
export function roadAhead(graph: RoadGraph, course: Course, from: RoadPlace, lengthM: number) {
  const stretches = [firstStretch(graph, from)];
  const seen = new Set<number>();
  for (let last = stretches[0]; last.endM < lengthM;) {
    if (!isOnCourse(course, last)) seen.add(last.arc);
    const next = stretchAfter(graph, course, last);
    if (!next || seen.has(next.arc)) break;
    stretches.push((last = next));
  }
  return stretches;
}

/**
 * Where a car gets to in `drivenM` with no fixes. In the open it stops after `openAirM`. Once in a
 * tunnel it goes on, but never past the exit.
 */
export function reckon(
  graph: RoadGraph,
  course: Course,
  from: RoadPlace,
  drivenM: number,
  openAirM: number
): RoadPlace {
  const ahead = roadAhead(graph, course, from, drivenM + TUNNEL_GAP_M);
  let exitM: number | undefined;
  for (const { arc, startM, endM } of ahead) {
    if (startM > (exitM === undefined ? openAirM : exitM + TUNNEL_GAP_M)) break;
    if (isTunnel(graph, arc)) exitM = endM;
  }
  const reachedM = Math.min(drivenM, exitM ?? openAirM, ahead[ahead.length - 1].endM);
  const { arc, courseIndex, startM } = ahead.find(({ endM }) => endM >= reachedM)!;
  return { arc, courseIndex, offsetM: reachedM - startM };
}
