import { distanceM, type LatLon } from '@shunlu/engine/geo/point';
import { RoadClass, RoadFlag, type RoadGraph } from '@shunlu/engine/graph/types';
import { EVERYDAY_NAMES, type District } from '@shunlu/engine/search/areas';
import { fold } from '@shunlu/engine/search/text/fold';
import type { Name } from '@shunlu/engine/text/language';
import { nearestToMean } from './centre';
import type { Draft } from './draft';

const IMPORTANCE = { county: 88, district: 70 };
const NOT_A_STREET =
  RoadFlag.ramp | RoadFlag.tunnel | RoadFlag.bridge | RoadFlag.endsOnly | RoadFlag.premises;
const SEARCH_RADII_M = [200, 1000, 5000];
/** The squares in which places are counted to find the busiest part of a district: about 1 km. */
const CELL_DEGREES = 0.01;
/** A town's node with less than this share of that bustle around it marks only the middle of its area. */
const LEAST_BUSTLE = 0.15;
const CENTRE_M = 700;

/** The nearest point of an ordinary public street. */
function onStreet(graph: RoadGraph, point: LatLon): LatLon | undefined {
  const isStreet = (edge: number) => {
    const type = graph.edgeType[edge];
    const roadClass = graph.typeClass[type];
    const isOrdinary = roadClass >= RoadClass.primary && roadClass <= RoadClass.residential;
    return isOrdinary && !(graph.typeFlags[type] & NOT_A_STREET);
  };
  for (const radiusM of SEARCH_RADII_M) {
    const [hit] = graph.edgesNear(point, radiusM, isStreet);
    if (hit) return { lat: hit.lat, lon: hit.lon };
  }
}

/** The town's node on the map if that is in its built-up part, or else its office or its busiest spot. */
function centreOf({ zh }: Name, places: Draft[]): Draft {
  const cells = new Map<string, Draft[]>();
  const built = places.filter(({ category }) => category !== 'town' && category !== 'nature');
  for (const place of built) {
    const cell = [place.lat, place.lon].map((degrees) => Math.round(degrees / CELL_DEGREES)).join();
    if (!cells.get(cell)?.push(place)) cells.set(cell, [place]);
  }
  const busiest = [...cells.values()].sort((a, b) => b.length - a.length)[0] ?? [];
  const isCentral = (point: Draft) =>
    built.filter((place) => distanceM(point, place) < CENTRE_M).length >=
    busiest.length * LEAST_BUSTLE;
  const [key, office] = [fold(zh), new RegExp(`${fold(zh)}(公所|政府)$`)];
  return (
    places.find(
      (place) => place.category === 'town' && fold(place.name) === key && isCentral(place)
    ) ??
    places.find(
      (place) =>
        place.category === 'government' && office.test(fold(place.name)) && isCentral(place)
    ) ??
    nearestToMean(busiest.length > 0 ? busiest : places)
  );
}

/** Replaces the map's nodes for counties and districts with one entry each, on a central street. */
export function withSeats(drafts: Draft[], districts: readonly District[], graph: RoadGraph) {
  const areas = new Map<string, { name: Name; seat: 'county' | 'district'; places: Draft[] }>();
  for (const draft of drafts) {
    const { county, name } = districts[draft.district];
    for (const [id, own, seat] of [
      [county.zh, county, 'county'],
      [county.zh + name.zh, name, 'district'],
    ] as const) {
      if (!areas.get(id)?.places.push(draft)) areas.set(id, { name: own, seat, places: [draft] });
    }
  }

  const replaced = new Set<Draft>();
  const seats = [...areas.values()].flatMap(({ name, seat, places }): Draft[] => {
    const centre = centreOf(name, places);
    const point = onStreet(graph, centre);
    if (!point) return [];
    const short = name.zh.length > 2 ? [name.zh.slice(0, -1), name.en.replace(/ \w+$/, '')] : [];
    const keys = [name.zh, ...short].map(fold);
    for (const place of places.filter(({ category }) => category === 'town')) {
      const key = fold(place.name);
      const isHere = distanceM(place, point) < SEARCH_RADII_M[1] * 2;
      if (key === keys[0] || (isHere && keys.includes(key))) replaced.add(place);
    }
    const names = {
      name: name.zh,
      nameEn: name.en,
      otherNames: [...short, ...(EVERYDAY_NAMES[name.zh] ?? [])],
    };
    const { district } = centre;
    return [
      {
        ...point,
        ...names,
        category: 'town',
        importance: IMPORTANCE[seat],
        district,
        extentM: 0,
        seat,
      },
    ];
  });
  return [...seats, ...drafts.filter((draft) => !replaced.has(draft))];
}
