import { distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { classOf, flagsOf, isMainLine, lengthOfM } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';
import type { DistrictTable } from '../addresses/districtTable';
import { REST_AREA } from '../roads/interchanges';
import { cleanName, type Draft } from './draft';
import { extentOf } from './osmPlaces';

const IMPORTANCE = { restArea: 46, interchange: 42, cityExit: 10 };
const LONGEST_RAMP_ARCS = 40;
/** A freeway winds, but over this far it does head north or south. */
const GENERAL_COURSE_M = 12_000;

/** Where an exit's ramps first meet an ordinary road or a rest area's, on which a route can end. */
function footOf(graph: RoadGraph, exit: number): LatLon | undefined {
  const ramps = new Set(
    graph.arcsFrom(exit).filter((arc) => graph.isDrivable(arc) && !isMainLine(graph, arc))
  );
  for (const arc of ramps) {
    const flags = flagsOf(graph, arc);
    if (classOf(graph, arc) > RoadClass.trunk && !(flags & RoadFlag.ramp)) {
      return graph.nodePoint(graph.arcHead[arc ^ 1]);
    }
    const isLot =
      flags & RoadFlag.premises &&
      !(flags & (RoadFlag.bridge | RoadFlag.viaduct | RoadFlag.tunnel));
    if (isLot) return graph.nodePoint(graph.arcHead[arc]);
    for (const next of ramps.size < LONGEST_RAMP_ARCS ? graph.arcsAfter(arc) : []) {
      if (!isMainLine(graph, next)) ramps.add(next);
    }
  }
}

function isNorthbound(graph: RoadGraph, exit: number): boolean {
  let node = exit;
  for (let goneM = 0; goneM < GENERAL_COURSE_M;) {
    const arc = graph.arcsFrom(node).find((on) => graph.isDrivable(on) && isMainLine(graph, on));
    if (arc === undefined) break;
    goneM += lengthOfM(graph, arc) + 1;
    node = graph.arcHead[arc];
  }
  return graph.nodePoint(node).lat > graph.nodePoint(exit).lat;
}

/**
 * One draft for each named exit. Those of one interchange are merged later. A rest area on both sides
 * of the freeway stays two, since the far one is reached only by turning round at an interchange.
 */
export function exitDrafts(graph: RoadGraph, districts: DistrictTable): Draft[] {
  const exits: { node: number; zh: string; en: string; point: LatLon }[] = [];
  for (let node = 0; node < graph.nodeCount; node++) {
    const name = graph.interchangeAt(node)?.name;
    if (name) exits.push({ node, ...name, point: footOf(graph, node) ?? graph.nodePoint(node) });
  }

  return exits.flatMap(({ node, zh, en, point }): Draft[] => {
    const district = districts.at(point);
    if (district === undefined) return [];
    const [name, nameEn] = [cleanName(zh), cleanName(en)];
    const exit = {
      ...point,
      name,
      nameEn,
      otherNames: [nameEn],
      district,
      extentM: extentOf('interchange'),
    };
    if (!REST_AREA.test(name)) {
      const importance = IMPORTANCE[/(交流道|區|站|端)$/.test(name) ? 'interchange' : 'cityExit'];
      return [{ ...exit, category: 'interchange', importance }];
    }
    const isShared = exits.some(
      (other) => other.node !== node && distanceM(other.point, point) < 1
    );
    const [side, sideEn] = isNorthbound(graph, node)
      ? ['北上', 'northbound']
      : ['南下', 'southbound'];
    const sided = isShared
      ? { otherNames: [`${name}南下`, `${name}北上`] }
      : { name: `${name}(${side})`, nameEn: `${nameEn} (${sideEn})` };
    return [{ ...exit, ...sided, category: 'restArea', importance: IMPORTANCE.restArea }];
  });
}

/** Drops the outline of a rest area that has its exits, whose middle is often nearest a back street. */
export function withoutRestAreaOutlines(drafts: Draft[], exits: Draft[]): Draft[] {
  const isRestArea = ({ category }: Draft) => category === 'restArea';
  const signed = exits.filter(isRestArea);
  const hasExit = (draft: Draft) =>
    signed.some(
      (exit) =>
        exit.name.startsWith(draft.name.slice(0, 2)) && distanceM(exit, draft) < exit.extentM
    );
  return drafts.filter((draft) => !(isRestArea(draft) && hasExit(draft)));
}
