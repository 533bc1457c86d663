import type { RoadGraph } from '../graph/types';
import { approachViewpoint, gantryViewpoint, viewpointId, type Viewpoint } from './approach';
import { branchesOf } from './fork';
import { armsOf } from './intersection';
import type { Approach, RouteJunction } from './types';

/** A junction as it is seen from one approach. */
export interface Junction extends Viewpoint {
  id: string;
  kind: RouteJunction['kind'];
  /** Left to right, where they are tagged: `left`, `straight;right`. */
  laneArrows: string[];
  inArc: number;
  /** Each has a picture of its own, since the arrow differs. Its image's key is `id_name`. */
  ways: { name: string; outArcs: number[] }[];
}

/** Every junction and gantry of a map that has a picture. */
export function* allJunctions(
  graph: RoadGraph,
  approaches: readonly Approach[]
): Generator<Junction> {
  const seenFrom = ({ lat, lon, headingDeg }: Viewpoint, inArc: number) => ({
    id: viewpointId({ lat, lon, headingDeg }),
    lat,
    lon,
    headingDeg,
    laneArrows: graph.road(inArc).lanes?.map(({ arrows }) => arrows.join(';')) ?? [],
    inArc,
  });
  for (const { arc, kind } of approaches) {
    const seen = seenFrom(approachViewpoint(graph, arc), arc);
    const ways = kind === 'ramp' ? forkWays(graph, arc) : intersectionWays(graph, arc);
    yield { ...seen, kind, ways: numbered(ways) };
  }
  for (const gantry of graph.gantries) {
    const seen = seenFrom(gantryViewpoint(graph, gantry), gantry.arc);
    yield { ...seen, kind: 'toll', ways: [{ name: 'toll', outArcs: [gantry.arc] }] };
  }
}

function forkWays(graph: RoadGraph, arc: number): Junction['ways'] {
  return branchesOf(graph, arc).map((branch, index, { length }) => ({
    name: index === 0 ? 'left' : index === length - 1 ? 'right' : 'middle',
    outArcs: [branch],
  }));
}

function intersectionWays(graph: RoadGraph, arc: number): Junction['ways'] {
  const nameOf = (angle: number) =>
    angle === -180 ? 'uturn' : angle < -30 ? 'left' : angle > 30 ? 'right' : 'straight';
  return armsOf(graph, arc)
    .map(({ angleDeg, arcs }) => ({
      name: nameOf(angleDeg),
      outArcs: arcs.filter(graph.isDrivable),
    }))
    .filter(({ outArcs }) => outArcs.length > 0);
}

/** Two ways to the left are `left` and `left2`. */
function numbered(ways: Junction['ways']): Junction['ways'] {
  return ways.map((way, index) => {
    const namesakes = ways.slice(0, index).filter(({ name }) => name === way.name).length;
    return namesakes > 0 ? { ...way, name: way.name + (namesakes + 1) } : way;
  });
}
