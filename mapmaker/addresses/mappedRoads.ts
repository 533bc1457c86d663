import { pointAlong } from '@shunlu/engine/geo/line';
import { between, distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { RoadClass, RoadFlag, type Road, type RoadGraph } from '@shunlu/engine/graph/types';
import { toSpot } from '@shunlu/engine/search/addresses/streets';
import { nearestToMean } from '../places/centre';
import type { DistrictTable } from './districtTable';
import type { Register } from './register';

// The map's own roads join the register, so that a road with no known doors can still be found.

/** Less than this of a road in a district is only its overlap with the simplified border. */
const SCRAP_M = 150;
const OFF_THE_GROUND = RoadFlag.tunnel | RoadFlag.bridge;
/** What mappers write on a driveway or a lane of traffic: a floor, an exit, a sign's wording. */
const MERE_LABEL =
  /\dF$|^.樓|出口$|^(停車場)?出?入口$|得來速|drive.?thr|禁止|專用$|私人土地|(等待|排班|[接送]客|[上下]車)[區處]$/i;

function namesOf({ name, refs, roadClass, flags }: Road): string[] {
  if (flags & RoadFlag.ramp) return [];
  const numbered = refs.filter((ref) => /^\d{1,2}[甲乙丙丁戊己庚]?$/.test(ref));
  const routes = numbered.map((ref) => {
    if (roadClass === RoadClass.motorway) return `國道${ref}${/\d$/.test(ref) ? '號' : ''}`;
    return roadClass <= RoadClass.primary ? `台${ref}線` : '';
  });
  return [...(name?.zh.split(/[;/]/) ?? []), ...routes].filter(
    (one) => one && !MERE_LABEL.test(one)
  );
}

interface Stretch extends LatLon {
  edge: number;
}

/** Where a lane meets the road whose name begins its own. */
function mouthOf(graph: RoadGraph, name: string, stretches: Stretch[]): LatLon | undefined {
  const parent = name.replace(/\d+[巷弄]$/, '');
  if (parent === name) return undefined;
  for (const arc of stretches.flatMap(({ edge }) => [edge * 2, edge * 2 + 1])) {
    const node = graph.arcHead[arc];
    const leaving = graph.nodeArcs.subarray(graph.firstArc[node], graph.firstArc[node + 1]);
    if (leaving.some((next) => graph.road(next).name?.zh === parent)) return graph.nodePoint(node);
  }
}

function middleOf(graph: RoadGraph, stretches: Stretch[]): LatLon {
  const grounded = stretches.filter(
    ({ edge }) => !(graph.typeFlags[graph.edgeType[edge]] & OFF_THE_GROUND)
  );
  const line = graph.line(nearestToMean(grounded.length > 0 ? grounded : stretches).edge * 2);
  return pointAlong(line, line.lengthM / 2);
}

export function registerMappedRoads(
  graph: RoadGraph,
  register: Register,
  districts: DistrictTable
) {
  const roads = new Map<string, Map<number, Stretch[]>>();
  for (let edge = 0; edge < graph.edgeCount; edge++) {
    const names = namesOf(graph.road(edge * 2));
    if (names.length === 0) continue;
    const [from, to] = [0, 1].map((end) => graph.nodePoint(graph.arcHead[edge * 2 + end]));
    const { lat, lon } = between(from, to, 0.5);
    const district = districts.at({ lat, lon });
    if (district === undefined) continue;
    for (const name of names) {
      const shares = roads.get(name) ?? new Map<number, Stretch[]>();
      const stretches = shares.get(district) ?? [];
      roads.set(name, shares.set(district, stretches));
      stretches.push({ edge, lat, lon });
    }
  }

  const lengthOf = (stretches: Stretch[]) =>
    stretches.reduce((sum, { edge }) => sum + graph.edgeLengthDm[edge] / 10, 0);
  for (const [name, shares] of roads) {
    for (const [district, stretches] of shares) {
      const lengthM = lengthOf(stretches);
      const continuesIn = (others: Stretch[]) =>
        others.some((other) => distanceM(other, stretches[0]) < SCRAP_M * 2) &&
        lengthOf(others) > lengthM;
      if (lengthM < SCRAP_M && [...shares.values()].some(continuesIn)) continue;
      const located = register.locate(district, name);
      if (!located) continue;
      located.street.lengthM += lengthM;
      const { way } = located;
      if (!way.name || way.lastRow < 0) way.spot = toSpot(middleOf(graph, stretches));
      const mouth = mouthOf(graph, name, stretches);
      if (mouth) way.mouth = toSpot(mouth);
    }
  }
}
