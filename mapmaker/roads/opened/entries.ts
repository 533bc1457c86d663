import { nearestOnLine, pointAlong } from '@shunlu/engine/geo/line';
import { turnDeg } from '@shunlu/engine/geo/point';
import { RoadFlag, type NewRoad, type Road, type RoadGraph } from '@shunlu/engine/graph/types';
import { encodePolyline } from '@shunlu/engine/routing/polyline';
import { writtenRoad } from '@shunlu/engine/text/written';
import type { Stretch } from './stretches';

/** Stretches this close are one entry: of one name, or both unnamed. */
const ONE_ENTRY_M = { named: 300, unnamed: 30 };
/** Anything shorter is a junction that was redrawn. */
const SHORTEST_M = { named: 50, unnamed: 100 };
/** The two carriageways of a divided road lie within this of each other. */
const DIVIDED_M = 60;

interface Named extends Stretch {
  name: string;
}

const nameOf = (road: Road) => road.name?.zh ?? writtenRoad(road);
const middleOf = ({ line }: Stretch) => pointAlong(line, line.lengthM / 2);

function gather(graph: RoadGraph, stretches: readonly Named[]): Named[][] {
  const onEdge = new Map<number, Named[]>();
  for (const s of stretches) onEdge.set(s.edge, [...(onEdge.get(s.edge) ?? []), s]);
  const loose = new Set(stretches);
  const groups: Named[][] = [];
  for (const first of loose) {
    loose.delete(first);
    const group = [first];
    const { name } = first;
    const reachM = name ? ONE_ENTRY_M.named : ONE_ENTRY_M.unnamed;
    for (const { line } of group) {
      const near = [0, line.lengthM]
        .flatMap((atM) => graph.edgesNear(pointAlong(line, atM), reachM, (e) => onEdge.has(e)))
        .flatMap(({ edge }) => onEdge.get(edge) ?? []);
      group.push(...near.filter((other) => other.name === name && loose.delete(other)));
    }
    groups.push(group);
  }
  return groups;
}

/** A divided road counts once. */
function lengthOf(graph: RoadGraph, group: readonly Stretch[]): number {
  const oneWays = group.filter(({ edge }) => !graph.isDrivable(edge * 2 + 1));
  const hasOpposite = (stretch: Stretch) =>
    oneWays.includes(stretch) &&
    oneWays.some((other) => {
      const middle = middleOf(stretch);
      const { distanceM, headingDeg } = nearestOnLine(other.line, middle);
      return distanceM < DIVIDED_M && Math.abs(turnDeg(headingDeg, middle.headingDeg)) > 135;
    });
  return group.reduce((sum, s) => sum + s.line.lengthM / (hasOpposite(s) ? 2 : 1), 0);
}

/** An unnamed road is listed only if it leads through, and is called after the roads it joins. */
function throughRoadName(graph: RoadGraph, group: readonly Stretch[]): string | undefined {
  const own = new Set(group.map(({ edge }) => edge));
  const nodes = new Set(
    [...own].flatMap((edge) => [...graph.arcHead.slice(edge * 2, edge * 2 + 2)])
  );
  const joins = [...nodes]
    .map((node) => [...graph.arcsFrom(node)].filter((arc) => !own.has(arc >> 1)))
    .filter((arcs) => arcs.length > 0);
  if (joins.length < 2 || lengthOf(graph, group) < SHORTEST_M.unnamed) return undefined;
  const near = graph.edgesNear(middleOf(group[0]), ONE_ENTRY_M.named).map(({ edge }) => edge * 2);
  const namesOf = (arcs: number[]) =>
    [...new Set(arcs.map((arc) => nameOf(graph.road(arc))))].filter(Boolean);
  const byClass = (a: number, b: number) => graph.road(a).roadClass - graph.road(b).roadClass;
  const joined = namesOf(joins.flat().sort(byClass)).slice(0, 2).join('－');
  const isRamp = group.every(({ road }) => road.flags & RoadFlag.ramp);
  return (joined || (namesOf(near)[0] ?? '')) + (isRamp ? '匝道' : '聯絡道');
}

/** Gathers stretches into the roads that a driver would want to hear of. */
export function describeNewRoads(graph: RoadGraph, stretches: Stretch[], openedOn: string) {
  const all = stretches.map((stretch) => ({ ...stretch, name: nameOf(stretch.road) }));
  const unnamed = all.filter(({ name }) => !name);
  const through = gather(graph, unnamed).flatMap((group) => {
    const name = throughRoadName(graph, group);
    return name ? group.map((stretch) => ({ ...stretch, name })) : [];
  });
  const listed = [...all.filter(({ name }) => name), ...through];

  return gather(graph, listed).flatMap((group): NewRoad[] => {
    const lengthM = lengthOf(graph, group);
    const [longest] = group.sort((a, b) => b.line.lengthM - a.line.lengthM);
    if (lengthM < SHORTEST_M.named) return [];
    const isMostly = (flag: number) =>
      lengthOf(
        graph,
        group.filter(({ road }) => road.flags & flag)
      ) >
      lengthM / 2;
    const { lat, lon } = middleOf(longest);
    return [
      {
        name: longest.name,
        lengthM: Math.round(lengthM),
        lat: +lat.toFixed(6),
        lon: +lon.toFixed(6),
        openedOn,
        kind: isMostly(RoadFlag.tunnel) ? 'tunnel' : isMostly(RoadFlag.bridge) ? 'bridge' : 'road',
        polylines: group.map(({ line }) => encodePolyline(line.points)),
      },
    ];
  });
}
