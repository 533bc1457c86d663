import { classOf, flagsOf, isMainLine, lengthOfM } from '@shunlu/engine/graph/arcs';
import { NodeFlag, RoadClass, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';
import { IN_TOWN } from '@shunlu/engine/routing/costs';
import { findEnclaves } from './enclaves';
import { townFinder } from './towns';

/** What a car meets at one end of an edge. */
export const End = {
  nothing: 0,
  /** An alley or a driveway opens onto the road. */
  sideAlley: 1,
  sideStreet: 2,
  /** Small roads of the same standing cross. */
  equals: 3,
  biggerStreet: 4,
  mainRoad: 5,
  lights: 6,
  /** At a T-junction, a side street or a zebra crossing, where the wait is shorter. */
  briefLights: 7,
  /** A ramp leaves or joins a main line. */
  mainLine: 8,
  /** An alley, track or car park meets a proper road. */
  mouth: 9,
  /** A gate, or the edge of roads that are not for through traffic. */
  barrier: 10,
} as const;
export type End = (typeof End)[keyof typeof End];

const BOTH_WAYS = RoadFlag.forward | RoadFlag.backward;
/** In 256ths of a circle. Arms closer together than this merge or fork, and need no lights. */
const FORK_ANGLE = 28;
/** The width of a median. */
const INSIDE_JUNCTION_M = 25;

function isBackWay(graph: RoadGraph, arc: number): boolean {
  return classOf(graph, arc) >= RoadClass.alley || (flagsOf(graph, arc) & RoadFlag.premises) !== 0;
}

/** A divided road is crossed at two nodes or more, but a car waits there only once. */
function isInsideJunction(graph: RoadGraph, arc: number): boolean {
  return lengthOfM(graph, arc) < INSIDE_JUNCTION_M && graph.arcsFrom(graph.arcHead[arc]).length > 2;
}

/** Most signals are not mapped, but in Taiwan main roads hardly ever cross without them. */
function mainRoadsEnd(graph: RoadGraph, mainArms: number[]): End {
  const oneWays = mainArms.filter((arm) => (flagsOf(graph, arm) & BOTH_WAYS) !== BOTH_WAYS);
  const forks = oneWays.some((a) =>
    oneWays.some((b) => a !== b && ((graph.arcHeading[a] - graph.arcHeading[b]) & 255) < FORK_ANGLE)
  );
  if (mainArms.length === 3 && forks) return End.nothing;
  if (oneWays.some((arm) => flagsOf(graph, arm) & RoadFlag.roundabout)) return End.equals;
  return mainArms.length === 3 ? End.briefLights : End.lights;
}

/** The end at which `arc` leaves a node, among all the node's `arms`. */
function junctionEnd(graph: RoadGraph, arc: number, arms: number[], hasSignal: boolean): End {
  if (arms.length <= 2) return hasSignal ? End.briefLights : End.nothing;
  if (isBackWay(graph, arc)) {
    return arms.every((arm) => isBackWay(graph, arm)) ? End.sideStreet : End.mouth;
  }
  const streets = arms.filter((arm) => !isBackWay(graph, arm));
  const atGrade = streets.some(
    (arm) => !isMainLine(graph, arm) && !(flagsOf(graph, arm) & RoadFlag.ramp)
  );
  if (!atGrade && !hasSignal) {
    const meetsMainLine = !isMainLine(graph, arc) && streets.some((arm) => isMainLine(graph, arm));
    return meetsMainLine ? End.mainLine : End.nothing;
  }

  if (isInsideJunction(graph, arc)) return End.nothing;
  const own = classOf(graph, arc);
  const mainArms = streets.filter((arm) => classOf(graph, arm) <= RoadClass.tertiary);
  if (own > RoadClass.tertiary && mainArms.length >= 2) {
    const big = mainArms.some((arm) => classOf(graph, arm) <= RoadClass.secondary);
    return big ? End.mainRoad : End.biggerStreet;
  }
  if (mainArms.length >= 3)
    return mainRoadsEnd(graph, mainArms) || (hasSignal ? End.briefLights : End.nothing);
  if (hasSignal) return End.briefLights;
  if (streets.length <= 2) return End.sideAlley;
  return own > RoadClass.tertiary ? End.equals : End.sideStreet;
}

/** Each edge's two kinds of end and whether it is in a town, packed as `roadCosts` reads them. */
export function edgeSettings(graph: RoadGraph): Uint16Array {
  const inEnclave = findEnclaves(graph);
  const isInTown = townFinder(graph);
  const settings = new Uint16Array(graph.edgeCount);
  for (let node = 0; node < graph.nodeCount; node++) {
    const arms = Array.from(graph.arcsFrom(node));
    const flags = graph.nodeFlags[node];
    const town = isInTown(node) ? IN_TOWN : 0;
    const throughArms = arms.filter((arm) => !inEnclave[arm >> 1]).length;
    for (const arc of arms) {
      const isBarrier = inEnclave[arc >> 1]
        ? throughArms > 0
        : flags & NodeFlag.gate && throughArms > 1;
      const end = isBarrier
        ? End.barrier
        : junctionEnd(graph, arc, arms, (flags & NodeFlag.signal) !== 0);
      settings[arc >> 1] |= (end << ((arc & 1) * 4)) | town;
    }
  }
  return settings;
}
