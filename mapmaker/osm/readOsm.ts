import type { LatLon } from '@shunlu/engine/geo/point';
import type { ElementType, Elements, OsmSource } from './element';
import type { OsmFeature, OsmNode, OsmRelation, OsmWay, Tags } from './feature';
import { IdIndex } from './idIndex';
import { NumberList } from './numberList';
import { isClosed, joinRings, nestRings } from './polygons';

/** OpenStreetMap's own precision. */
const OSM_UNITS_PER_DEGREE = 1e7;
const AREA_RELATIONS = ['multipolygon', 'boundary'];

type Locate = (id: number) => LatLon | undefined;

/** Visits each object once, as the first source that has it gives it. Returns their visit order. */
function eachOnce<T extends ElementType>(
  sources: readonly OsmSource[],
  type: T,
  take: (element: Elements[T]) => void
): (id: number) => number {
  const layers: { ids: IdIndex; first: number }[] = [];
  const deleted = new Set<number>();
  let count = 0;
  const orderOf = (id: number) => {
    for (const { ids, first } of layers) {
      const index = ids.indexOf(id);
      if (index >= 0) return first + index;
    }
    return -1;
  };
  for (const source of sources) {
    const layer = { ids: new IdIndex(), first: count };
    source.each(type, (element) => {
      if (deleted.has(element.id) || orderOf(element.id) >= 0) return;
      layer.ids.add(element.id);
      count++;
      take(element);
    });
    layer.ids.seal();
    layers.push(layer);
    source.deleted?.[type].forEach((id) => deleted.add(id));
  }
  return orderOf;
}

function readNodes(sources: readonly OsmSource[], collect: (node: OsmNode) => void): Locate {
  const lats = new NumberList(Int32Array);
  const lons = new NumberList(Int32Array);
  const orderOf = eachOnce(sources, 'node', (node) => {
    lats.push(Math.round(node.lat * OSM_UNITS_PER_DEGREE));
    lons.push(Math.round(node.lon * OSM_UNITS_PER_DEGREE));
    if (node.tags) collect(node as OsmNode);
  });
  return (id) => {
    const index = orderOf(id);
    if (index < 0) return undefined;
    return {
      lat: lats.values[index] / OSM_UNITS_PER_DEGREE,
      lon: lons.values[index] / OSM_UNITS_PER_DEGREE,
    };
  };
}

function pointsOf(refs: readonly number[], locate: Locate): LatLon[] {
  return refs.map(locate).filter((point) => point !== undefined);
}

/** A ring whose first node the extract lacks is closed again on the first that it has. */
function ringOf(refs: readonly number[], locate: Locate): LatLon[][] {
  const points = pointsOf(refs.slice(0, -1), locate);
  return points.length < 3 ? [] : [[...points, points[0]]];
}

function wayFeature({ id, refs }: Elements['way'], tags: Tags, locate: Locate): OsmWay {
  return {
    type: 'way',
    id,
    tags,
    refs,
    positions: () => refs.map(locate),
    points: () => pointsOf(refs, locate),
    polygons: () => (isClosed(refs) ? ringOf(refs, locate).map((ring) => [ring]) : []),
  };
}

/**
 * Gives `collect` each tagged object of the sources once: nodes, ways, then relations. Where
 * several hold the same object, the first one counts.
 */
export function readOsm(sources: readonly OsmSource[], collect: (feature: OsmFeature) => void) {
  const locate = readNodes(sources, collect);

  // Relations are read ahead of the ways, so that only the ways that bound an area need keeping.
  const relations: OsmRelation[] = [];
  const memberRefs = new Map<number, readonly number[]>();
  eachOnce(sources, 'relation', ({ id, tags, members }) => {
    if (!tags) return;
    const isArea = AREA_RELATIONS.includes(tags.type ?? '');
    const ways = isArea ? members.filter(({ type }) => type === 'way') : [];
    for (const { ref } of ways) memberRefs.set(ref, []);
    const rings = (inner: boolean) =>
      joinRings(
        ways
          .filter(({ role }) => (role === 'inner') === inner)
          .map(({ ref }) => memberRefs.get(ref) ?? [])
      ).flatMap((refs) => ringOf(refs, locate));
    const polygons = () => nestRings(rings(false), rings(true));
    relations.push({ type: 'relation', id, tags, members, polygons });
  });

  eachOnce(sources, 'way', (way) => {
    if (memberRefs.has(way.id)) memberRefs.set(way.id, way.refs);
    if (way.tags) collect(wayFeature(way, way.tags, locate));
  });
  for (const relation of relations) collect(relation);
}
