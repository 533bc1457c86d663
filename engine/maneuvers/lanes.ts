import { bendDeg, classOf, isOneWay, lengthOfM } from '../graph/arcs';
import { RoadClass, type LaneArrow, type Road, type RoadGraph } from '../graph/types';
import type { Move } from './moves';
import type { Lane, RouteStep, Side } from './types';

type LaneGuidance = Pick<RouteStep, 'lanes' | 'moreLanes'>;

/** The arrows that may mean a manoeuvre, the likeliest first. */
const TURN_ARROWS: Record<Side, LaneArrow[]> = {
  left: ['left', 'sharpLeft', 'slightLeft'],
  right: ['right', 'sharpRight', 'slightRight'],
};
const KEEP_ARROWS: Record<Side, LaneArrow[]> = {
  left: ['slightLeft', 'left', 'straight'],
  right: ['slightRight', 'right', 'straight'],
};

/** An arc this short lies inside the junction, past the arrows painted before it. */
const INSIDE_JUNCTION_M = 35;

/** The lanes of a manoeuvre, where tags or the junction's shape make them certain. */
export function lanesFor(graph: RoadGraph, arcs: readonly number[], move: Move, step: RouteStep) {
  if (move.form === 'roundabout' || move.form === 'merge') return undefined;
  return taggedLanes(graph, arcs, move, step) ?? lanesOfFork(graph, arcs, move, step);
}

function taggedLanes(
  graph: RoadGraph,
  arcs: readonly number[],
  { first, last, side, peels, rival }: Move,
  step: RouteStep
): LaneGuidance | undefined {
  const from = arcs[first - 1];
  let tagged = graph.road(from).lanes;
  if (!tagged && first > 1 && lengthOfM(graph, from) < INSIDE_JUNCTION_M) {
    const before = arcs[first - 2];
    if (bendDeg(graph, before, from) < 20) tagged = graph.road(before).lanes;
  }
  if (!tagged) return undefined;
  const isMinor = classOf(graph, arcs[last]) > RoadClass.tertiary;
  if ((isMinor || peels) && runsOn(graph, from, tagged)) return undefined;

  let wanted: LaneArrow[] = side ? (peels ? KEEP_ARROWS : TURN_ARROWS)[side] : ['straight'];
  if (step.maneuver === 'uturn') wanted = ['uturn', side ?? 'left'];
  const forCars = tagged.filter((lane) => lane.forCars);
  const use = wanted.find((arrow) => forCars.some(({ arrows }) => arrows.includes(arrow)));
  if (!use) return undefined;
  let lit = forCars.filter(({ arrows }) => arrows.includes(use));
  // Arrows that are the same for both branches do not tell them apart.
  const isPlain = forCars.every(({ arrows }) => arrows.every((arrow) => arrow === use));
  if (peels && rival !== undefined && isPlain) return undefined;
  if (step.maneuver === 'uturn' && use === 'left') lit = lit.slice(0, 1);
  const lanes = tagged.map((lane): Lane => {
    const arrows = [...lane.arrows];
    return lit.includes(lane) ? { arrows, use } : { arrows };
  });
  return { lanes };
}

/** The same arrows go on past this node, so they are those of a later junction. */
function runsOn(graph: RoadGraph, from: number, tagged: Road['lanes']): boolean {
  const text = JSON.stringify(tagged);
  return graph
    .arcsAfter(from)
    .some(
      (arc) => bendDeg(graph, from, arc) < 20 && JSON.stringify(graph.road(arc).lanes) === text
    );
}

/** Where a carriageway parts, its outermost lane on each side is sure to take that side's branch. */
function lanesOfFork(
  graph: RoadGraph,
  arcs: readonly number[],
  { first, side, peels, rival, form }: Move,
  step: RouteStep
): LaneGuidance | undefined {
  const from = arcs[first - 1];
  const isFast = classOf(graph, from) <= RoadClass.trunk;
  const parts = form === 'exit' || (peels && (isFast || form === 'enter' || step.deck));
  if (!parts || !side || rival === undefined) return undefined;

  const opposite = side === 'left' ? 'right' : 'left';
  const use = KEEP_ARROWS[side][0];
  const count = graph.road(from).laneCount;
  // A two-way road may have only one lane each way.
  if (!count && !isOneWay(graph, from)) return undefined;
  const ours = count && graph.road(arcs[first]).laneCount;
  const theirs = ours && graph.road(rival).laneCount;
  const own = theirs > 0 && ours + theirs === count ? ours : 0;
  // A branch that alone keeps all the lanes is the road going straight on.
  const keepsAll = (lanes: number, rest: number) => lanes === count && rest > 0 && rest < count;
  const other = form === 'fork' && !keepsAll(theirs, ours) ? KEEP_ARROWS[opposite][0] : 'straight';

  const lanes = Array.from({ length: count || 2 }, (_, fromEdge): Lane => {
    if (form === 'fork' && keepsAll(ours, theirs)) {
      const parting: LaneArrow[] = side === 'left' ? ['straight', other] : [other, 'straight'];
      return { arrows: fromEdge === count - 1 ? parting : ['straight'], use: 'straight' };
    }
    if (fromEdge < own) return { arrows: [use], use };
    if (fromEdge > 0) return { arrows: [other] };
    return { arrows: side === 'left' ? [use, other] : [other, use], use };
  });
  if (side === 'right') lanes.reverse();
  const tagged = graph.road(from).lanes;
  if (lanes.some((lane, index) => lane.use && tagged?.[index]?.forCars === false)) return undefined;
  return count ? { lanes } : { lanes, moreLanes: opposite };
}
