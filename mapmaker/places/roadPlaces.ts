import type { RegionMap } from '@shunlu/engine/format/regionMap';
import { RoadClass, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';
import { categoryOfStreet } from '@shunlu/engine/search/addresses/describe';
import { streetsOf } from '@shunlu/engine/search/addresses/streets';
import { districtsOf } from '@shunlu/engine/search/areas';
import { cleanName, type Draft } from './draft';
import { extentOf } from './osmPlaces';

/** A place farther than this from any named road is given only its district. */
const FRONTAGE_M = 60;

/** The streets of the `addresses` section: roads, and the villages and hamlets that have doors. */
export function streetDrafts(map: RegionMap): Draft[] {
  const streets = streetsOf(map);
  const districts = districtsOf(map);
  const drafts = Array.from({ length: streets.count }, (_, street): Draft => {
    const name = streets.name(street);
    const category = categoryOfStreet(name);
    return {
      ...streets.point(street),
      name,
      otherNames: [],
      category,
      importance: streets.importance[street],
      district: districts.indexOf(streets.district(street)),
      extentM: category === 'road' ? 0 : extentOf(category),
    };
  });
  // A shop may give its station or floor as its street, and the station has its own entry.
  return drafts.filter(({ category }) => category !== 'building');
}

/** The named street beside a place, which tells one 7-Eleven of a district from the next. */
export function streetBeside(graph: RoadGraph, draft: Draft): string | undefined {
  if (/^(road|town|interchange|restArea)$/.test(draft.category)) return undefined;
  const isStreet = (edge: number) => {
    const type = graph.edgeType[edge];
    const passesBy = RoadFlag.ramp | RoadFlag.tunnel | RoadFlag.bridge;
    return graph.typeClass[type] > RoadClass.trunk && !(graph.typeFlags[type] & passesBy);
  };
  for (const { edge } of graph.edgesNear(draft, FRONTAGE_M, isStreet)) {
    const name = graph.road(edge * 2).name?.zh;
    if (name) return cleanName(name.replace(/\d+[巷弄].*|;.*/, ''));
  }
}
