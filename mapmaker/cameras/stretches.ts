import type { AverageZone, Watch } from '@shunlu/engine/alerts/cameras';
import { classOf, hasFlag, isMainLine, mappedLimitKmh } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';
import { arcsMeeting, followRoad, isSameRoad } from './follow';

/** A country road may meet no big junction for hours, and its limit changes at every village. */
const LONGEST_STRETCH_M = 5000;
const FREEWAY_CAMERA_GAP_M = 50_000;

function endsAtBigJunction(graph: RoadGraph, arc: number): boolean {
  const smallestBig = Math.min(
    Math.max(classOf(graph, arc), RoadClass.secondary),
    RoadClass.tertiary
  );
  return arcsMeeting(graph, arc).some(
    (other) => classOf(graph, other) <= smallestBig && !isSameRoad(graph, arc, other)
  );
}

/**
 * The limit that cameras give each arc. A camera's holds along its road to the next big junction
 * each way, and on a freeway up to the next camera that agrees. The nearest camera wins.
 */
export function stretchLimits(graph: RoadGraph, watches: Watch[], zones: AverageZone[]) {
  const claims = new Map<number, { limitKmh: number; awayM: number }>();
  const claim = (arc: number, limitKmh: number, awayM: number) => {
    if (awayM < (claims.get(arc)?.awayM ?? Infinity)) claims.set(arc, { limitKmh, awayM });
  };
  const limitAtCamera = new Map(watches.map(({ arc, limitKmh }) => [arc, limitKmh]));

  for (const { arc: start, limitKmh } of watches) {
    // The other side of the road has the same limit, unless a camera of its own says otherwise.
    const claimBothWays = (arc: number, awayM: number) => {
      claim(arc, limitKmh, awayM);
      if (graph.isDrivable(arc ^ 1)) claim(arc ^ 1, limitKmh, awayM + 0.5);
    };
    const isSignedOtherwise = (arc: number) =>
      hasFlag(graph, arc, RoadFlag.limitPosted) &&
      ![limitKmh, mappedLimitKmh(graph, start)].includes(mappedLimitKmh(graph, arc));

    claimBothWays(start, -1);
    for (const way of ['on', 'back'] as const) {
      for (const { arc, awayM } of followRoad(graph, start, way, LONGEST_STRETCH_M)) {
        if (endsAtBigJunction(graph, way === 'on' ? arc ^ 1 : arc) || isSignedOtherwise(arc)) break;
        claimBothWays(arc, awayM);
      }
    }

    if (classOf(graph, start) !== RoadClass.motorway || !isMainLine(graph, start)) continue;
    const onward = [...followRoad(graph, start, 'on', FREEWAY_CAMERA_GAP_M)];
    const next = onward.findIndex(({ arc }) => limitAtCamera.has(arc));
    if (next < 0 || limitAtCamera.get(onward[next].arc) !== limitKmh) continue;
    for (const { arc, awayM } of onward.slice(0, next)) {
      if (!isSignedOtherwise(arc)) claim(arc, limitKmh, awayM);
    }
  }
  for (const { arcs, limitKmh } of zones) for (const arc of arcs) claim(arc, limitKmh, -0.75);

  return [...claims].sort(([a], [b]) => a - b).map(([arc, { limitKmh }]) => ({ arc, limitKmh }));
}
