import { bendDeg, classOf, isMainLine, isRamp, lengthOfM } from '@shunlu/engine/graph/arcs';
import { RoadClass, type RoadGraph } from '@shunlu/engine/graph/types';
import { PLACES_PER_COURSE } from '@shunlu/engine/junctions/section';
import type { Course } from '@shunlu/engine/junctions/types';
import { isPublic, isSameRoad } from '@shunlu/engine/maneuvers/arcs';
import type { Compass, Shield } from '@shunlu/engine/maneuvers/types';
import type { Name } from '@shunlu/engine/text/language';
import { labelOf, shortInterchange } from '@shunlu/engine/text/roadNames';
import type { District, Districts } from '../sources/districts';

// Few signs are mapped, so a road's sign is worked out as a road authority would: by following the
// road and naming the places that it reaches.

const HIGHWAY_REACH_M = 70_000;
const ROAD_REACH_M = 12_000;
/** A road that only clips a district's corner does not lead to it. */
const STAY_M = 1200;

/** Expressways and freeways with odd numbers run north and south, and these do too. */
const NORTH_SOUTH_BRANCHES = ['62甲'];
/** 台74線 rings Taichung, so neither of its directions has one heading. */
const RING_ROADS = ['74'];

/** As signs have it: 宜蘭 for 宜蘭縣, 台中 for 臺中市. */
function signed({ zh, en }: Name): Name {
  return {
    zh: zh.replace(/[縣市區鄉鎮]$/, '').replaceAll('臺', '台'),
    en: en.replace(/ (County|City|District|Township)$/, ''),
  };
}

/** 東區 and 中西區 mean nothing on a sign, so they go by their city's name. */
function townOf({ name, county }: District): Name {
  return signed(/^[東西南北中]+區$/.test(name.zh) ? county : name);
}

const countyOf = ({ county }: District) => signed(county);

export function courseFinder(graph: RoadGraph, districts: Districts): (arc: number) => Course {
  // Many interchanges are named after a hamlet or an office, which no sign points to from afar.
  const towns = new Map(
    districts.all
      .flatMap((district) => [townOf(district), countyOf(district)])
      .map((name) => [name.zh, name])
  );
  const nextArcs = new Map<number, number | undefined>();
  const nodeDistricts = new Map<number, District | undefined>();

  function districtAt(node: number) {
    if (!nodeDistricts.has(node)) nodeDistricts.set(node, districts.at(graph.nodePoint(node)));
    return nodeDistricts.get(node);
  }

  function nextOnRoad(arc: number) {
    if (!nextArcs.has(arc)) {
      const angle = (way: number) => bendDeg(graph, arc, way);
      const ways = graph
        .arcsAfter(arc)
        .filter((way) => !isRamp(graph, way) && isMainLine(graph, way) === isMainLine(graph, arc))
        .sort((a, b) => angle(a) - angle(b));
      nextArcs.set(
        arc,
        ways.find((way) => angle(way) < 110 && isSameRoad(graph, arc, way)) ??
          ways.find((way) => angle(way) < 35 && classOf(graph, way) <= RoadClass.tertiary)
      );
    }
    return nextArcs.get(arc);
  }

  function follow(start: number, reachM: number): number[] {
    const arcs = new Set<number>();
    let goneM = 0;
    for (let arc: number | undefined = start; arc !== undefined; arc = nextOnRoad(arc)) {
      if (goneM >= reachM || arcs.has(arc)) break;
      arcs.add(arc);
      goneM += lengthOfM(graph, arc);
    }
    return [...arcs];
  }

  /** The places that the road stays in, in order, but for the one where it starts. */
  function placesAlong(arcs: number[], nameOf: (district: District) => Name): Name[] {
    const home = districtAt(graph.arcHead[arcs[0] ^ 1]);
    const stays = new Map<string, { name: Name; stayM: number }>();
    for (const arc of arcs) {
      const district = districtAt(graph.arcHead[arc]);
      if (!district || district === home) continue;
      const name = nameOf(district);
      stays.set(name.zh, { name, stayM: (stays.get(name.zh)?.stayM ?? 0) + lengthOfM(graph, arc) });
    }
    if (home) stays.delete(nameOf(home).zh);
    return [...stays.values()].filter(({ stayM }) => stayM >= STAY_M).map(({ name }) => name);
  }

  function boundOf({ ref }: Shield, arcs: number[]): Compass | undefined {
    const own = arcs.filter((arc) => labelOf(graph.road(arc)).shield?.ref === ref);
    const from = graph.nodePoint(graph.arcHead[own[0] ^ 1]);
    const to = graph.nodePoint(graph.arcHead[own[own.length - 1]]);
    if (RING_ROADS.includes(ref)) return undefined;
    const isNumberedNorthSouth = Number(ref) % 2 === 1 || NORTH_SOUTH_BRANCHES.includes(ref);
    const runsDueEastWest = Math.abs(to.lon - from.lon) > 8 * Math.abs(to.lat - from.lat);
    if (isNumberedNorthSouth && !runsDueEastWest) return to.lat > from.lat ? 'north' : 'south';
    return to.lon > from.lon ? 'east' : 'west';
  }

  /** The next interchange or town, then the next county or else the road's end. */
  function highwayCourse(arc: number): Course {
    const arcs = follow(arc, HIGHWAY_REACH_M);
    const here = graph.interchangeAt(graph.arcHead[arc ^ 1])?.name?.zh;
    const exitsOf = (stretch: number[]) =>
      stretch
        .flatMap((next) => graph.interchangeAt(graph.arcHead[next])?.name ?? [])
        .filter(({ zh }) => zh !== here && /(?<!系統)交流道$/.test(zh))
        .flatMap(
          (name) =>
            towns.get(
              shortInterchange(name)
                .zh.replace(/[一二三]$/, '')
                .replace('臺', '台')
            ) ?? []
        );
    const [near] = [...exitsOf(follow(arc, 2 * ROAD_REACH_M)), ...placesAlong(arcs, townOf)];
    const last = exitsOf(arcs).at(-1) ?? placesAlong(arcs, townOf).at(-1);
    // 新北 lies on every side of Taipei, so no sign points to it.
    const passed = [
      '新北',
      near?.zh,
      ...placesAlong(follow(arc, ROAD_REACH_M), countyOf).map(({ zh }) => zh),
    ];
    const county = placesAlong(arcs, countyOf).find(({ zh }) => !passed.includes(zh));
    const places = [near, county ?? last].filter((name) => name !== undefined);
    const { shield } = labelOf(graph.road(arc));
    const isSigned = shield?.kind === 'freeway' || shield?.kind === 'expressway';
    return {
      bound: isSigned ? boundOf(shield, arcs) : undefined,
      places: [...new Map(places.map((name) => [name.zh, name])).values()].slice(
        0,
        PLACES_PER_COURSE
      ),
    };
  }

  return (arc) => {
    if (isMainLine(graph, arc)) return highwayCourse(arc);
    // City streets are signed by name. Only a numbered road points to the next town.
    const { shield, written } = labelOf(graph.road(arc));
    if (shield) return { places: placesAlong(follow(arc, ROAD_REACH_M), townOf).slice(0, 1) };
    // An exit onto a road with no name is signed with the town that it is in.
    const start = graph.arcHead[arc ^ 1];
    const isExit =
      !written &&
      isPublic(graph, arc) &&
      graph.arcsFrom(start).some((way) => classOf(graph, way) <= RoadClass.trunk);
    const district = isExit && districtAt(start);
    return { places: district ? [townOf(district)] : [] };
  };
}
