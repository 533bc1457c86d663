import { pointAlong } from '../geo/line';
import { bearingDeg, turnDeg } from '../geo/point';
import {
  bendDeg,
  classOf,
  isMainLine,
  isRamp,
  lengthOfM,
  startHeadingDeg,
  turnBetween,
} from '../graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '../graph/types';
import { isSameRoad, pastJunction } from './arcs';
import type { Side } from './types';

// Whether a driver needs telling at one node. Each way on has a reluctance, in degrees: its angle,
// plus a share for being a lesser road and a share for being another road. Nothing is said when the
// route's way is clearly the one that a driver would take anyway.

/** How minor each `RoadClass` looks. */
const STANDING = [0, 10, 20, 30, 45, 70, 75, 100, 110, 120];
const RAMP_STANDING = 35;
const PRIVATE_STANDING = 125;
const OTHER_ROAD_DEG = 30;
const CLEAR_LEAD_DEG = 30;

/** From this angle on, a way is a turn and not a branch. */
export const TURN_DEG = 45;
/** From this angle on, a turn at a junction is said even though the road itself makes it. */
const CORNER_DEG = 70;
const TEE_DEG = 55;
/** Branches that part by less than this are a fork. */
const FORK_SPREAD_DEG = 40;
const STRAIGHT_DEG = 15;
/** Degrees in each 100 m, from which a road is a chain of bends. */
const WINDING = 45;

/** In 256ths of a circle: about 15 and 75 degrees. */
const PLAIN_UNITS = 10;
const SQUARE_UNITS = 54;
const NOT_PLAIN = RoadFlag.ramp | RoadFlag.roundabout | RoadFlag.premises | RoadFlag.endsOnly;

export interface Choice {
  form: 'turn' | 'fork';
  side?: Side;
  /** The other way that the driver is most likely to take. */
  rival?: number;
}

/** How minor a road looks, as degrees of reluctance. */
export function standingOf(graph: RoadGraph, arc: number): number {
  const type = graph.edgeType[arc >> 1];
  const flags = graph.typeFlags[type];
  if (flags & (RoadFlag.premises | RoadFlag.endsOnly)) return PRIVATE_STANDING;
  return STANDING[graph.typeClass[type]] + (flags & RoadFlag.ramp ? RAMP_STANDING : 0);
}

function reluctance(graph: RoadGraph, from: number, to: number): number {
  const demotion = standingOf(graph, to) - standingOf(graph, from);
  // A bigger road draws a driver far less than a smaller one puts them off.
  return bendDeg(graph, from, to) + (demotion > 0 ? demotion : demotion / 4);
}

export function sideOfTurn(turn: number): Side {
  return turn < 0 ? 'left' : 'right';
}

/** Positive if `arc` leaves their common node to the right of `other`. */
export function compareBranches(graph: RoadGraph, arc: number, other: number): number {
  const apart = turnDeg(startHeadingDeg(graph, other), startHeadingDeg(graph, arc));
  if (Math.abs(apart) > 5) return apart;
  // Stored headings are too coarse for a ramp that peels off by a degree or two.
  const reachM = Math.min(60, lengthOfM(graph, arc), lengthOfM(graph, other));
  const bearing = (branch: number) => {
    const line = graph.line(branch);
    return bearingDeg(line.points[0], pointAlong(line, reachM));
  };
  return turnDeg(bearing(other), bearing(arc));
}

/** The way `to` among its rivals, the likeliest of them first. */
export function choiceAmong(graph: RoadGraph, from: number, to: number, rivals: number[]): Choice {
  const turn = turnBetween(graph, from, to);
  const angle = Math.abs(turn);
  const branches = rivals.filter((rival) => {
    const other = turnBetween(graph, from, rival);
    if (Math.max(angle, Math.abs(other)) > TURN_DEG + STRAIGHT_DEG) return false;
    const isWye = angle < TURN_DEG && Math.min(angle, Math.abs(other)) > STRAIGHT_DEG;
    return isWye || Math.abs(other - turn) < FORK_SPREAD_DEG;
  });
  if (branches.length === 0) {
    return { form: 'turn', side: angle > 25 ? sideOfTurn(turn) : undefined, rival: rivals[0] };
  }
  const toLeft = branches.filter((rival) => compareBranches(graph, to, rival) > 0).length;
  const side = toLeft === 0 ? 'left' : toLeft === branches.length ? 'right' : undefined;
  return { form: 'fork', side, rival: branches[0] };
}

/**
 * At most nodes: the same kind of road runs straight on, past side roads that are square to it
 * or far lesser. Nothing is said there, and finding so costs next to nothing.
 */
export function runsStraightOn(graph: RoadGraph, from: number, to: number): boolean {
  const { edgeType, typeClass, typeFlags, arcHeading, firstArc, nodeArcs } = graph;
  const type = edgeType[from >> 1];
  const next = edgeType[to >> 1];
  if (typeClass[type] !== typeClass[next] || (typeFlags[type] | typeFlags[next]) & NOT_PLAIN)
    return false;
  const back = arcHeading[from ^ 1];
  const own = ((arcHeading[to] - back) & 255) - 128;
  if (own > PLAIN_UNITS || own < -PLAIN_UNITS) return false;
  const node = graph.arcHead[from];
  for (let i = firstArc[node], end = firstArc[node + 1]; i < end; i++) {
    const arc = nodeArcs[i];
    if (arc === to || arc === (from ^ 1)) continue;
    const other = edgeType[arc >> 1];
    const turn = ((arcHeading[arc] - back) & 255) - 128;
    const isFarLesser = STANDING[typeClass[other]] - STANDING[typeClass[type]] >= 80;
    if (typeFlags[other] & RoadFlag.roundabout) return false;
    if (turn < SQUARE_UNITS && turn > -SQUARE_UNITS && !isFarLesser) return false;
  }
  return true;
}

/** What has to be said where `arcs[index]` starts, if anything. */
export function choiceAt(
  graph: RoadGraph,
  arcs: readonly number[],
  index: number
): Choice | undefined {
  const from = arcs[index - 1];
  const to = arcs[index];
  const node = graph.arcHead[from];
  if (graph.firstArc[node + 1] - graph.firstArc[node] < 3) return undefined;
  const angleTo = (arc: number) => bendDeg(graph, from, arc);

  // At speed a fork is always said. Only an exit that the route passes by is not.
  const isFast = (arc: number) => classOf(graph, arc) <= RoadClass.trunk;
  const passesExits = isMainLine(graph, from) && isMainLine(graph, to);
  const others = graph
    .arcsAfter(from)
    .filter((arc) => arc !== to && !(passesExits && isRamp(graph, arc)));
  const most = reluctance(graph, from, to) + CLEAR_LEAD_DEG + OTHER_ROAD_DEG;
  const close = others.filter((arc) => reluctance(graph, from, arc) < most);
  if (isFast(from) && isFast(to)) {
    const branches = others.filter((arc) => isFast(arc) && angleTo(arc) < TURN_DEG);
    if (branches.length > 0) return choiceAmong(graph, from, to, branches);
    // At whatever angle it is drawn, a ramp runs into a freeway with no turn.
    if (classOf(graph, to) === RoadClass.motorway && close.length === 0) return undefined;
  }

  let angle = angleTo(to);
  // A turn across a divided road may be drawn as two or three gentle ones.
  if (angle > STRAIGHT_DEG * 2)
    angle = Math.max(angle, angleTo(arcs[pastJunction(graph, arcs, index)]));
  if (close.length === 0 && angle < TURN_DEG) return undefined;
  // In back streets nobody follows the road round a corner when there is a way straight on.
  const goesStraight = angle <= STRAIGHT_DEG && classOf(graph, from) > RoadClass.tertiary;
  const tempting = goesStraight ? close.filter((arc) => angleTo(arc) < TEE_DEG) : close;
  return choiceByName(graph, from, to, angle, tempting);
}

/** Settles, by the roads' names, what their angles and classes left open. */
function choiceByName(
  graph: RoadGraph,
  from: number,
  to: number,
  angle: number,
  close: number[]
): Choice | undefined {
  const stays = isSameRoad(graph, from, to);
  const bend = Math.min(graph.edgeBend[from >> 1], graph.edgeBend[to >> 1]);
  const winds = stays && classOf(graph, to) <= RoadClass.unclassified && bend >= WINDING;
  // On a mountain road the bend is expected, and it is the straight side road that surprises.
  const ours = reluctance(graph, from, to) + (stays ? 0 : OTHER_ROAD_DEG) - (winds ? angle / 2 : 0);
  const lead = (arc: number) =>
    reluctance(graph, from, arc) + (isSameRoad(graph, from, arc) ? 0 : OTHER_ROAD_DEG) - ours;
  const rivals = close
    .filter((arc) => lead(arc) < CLEAR_LEAD_DEG)
    .sort((a, b) => lead(a) - lead(b));
  if (rivals.length > 0) return choiceAmong(graph, from, to, rivals);
  if (angle < TURN_DEG) return undefined;

  // A road that bends at a side street needs no words. One that ends at a crossing road does.
  const turn = turnBetween(graph, from, to);
  const most = Math.max(winds ? 0 : STANDING[RoadClass.residential], standingOf(graph, from) + 15);
  const isCorner = graph.arcsFrom(graph.arcHead[from]).some((arc) => {
    if (arc === to || arc === (from ^ 1) || standingOf(graph, arc) > most) return false;
    const other = turnBetween(graph, from, arc);
    const crosses = Math.abs(other) < 120 && Math.abs(other - turn) > 135;
    return !stays || angle >= CORNER_DEG || (crosses && angle >= TEE_DEG);
  });
  return isCorner ? { form: 'turn', side: sideOfTurn(turn) } : undefined;
}
