import type { LatLon } from '@shunlu/engine/geo/point';
import type { Cover } from '@shunlu/engine/tiles/schema';
import type { OsmRelation, OsmWay, Tags } from '../osm/feature';
import type { Drawing } from './drawing';
import { zoomToShow } from './mercator';
import { measureRing } from './outlines';

/** The drawing of the region that holds a point, if any does. */
export type DrawingAt = (point: LatLon) => Drawing | undefined;

// prettier-ignore
const SURFACE_TAGS: Record<Cover | 'water', Record<string, string[]>> = {
  water: { natural: ['water'], waterway: ['riverbank', 'dock'],
    landuse: ['reservoir', 'basin', 'aquaculture', 'salt_pond'] },
  park: { leisure: ['park', 'garden', 'golf_course', 'pitch', 'playground'], tourism: ['zoo'],
    landuse: ['grass', 'recreation_ground', 'village_green', 'cemetery'] },
  wood: { natural: ['wood', 'scrub', 'grassland', 'wetland'], landuse: ['forest', 'meadow'] },
  sand: { natural: ['beach', 'sand', 'shingle'] },
  campus: { amenity: ['school', 'college', 'university'] },
  hospital: { amenity: ['hospital'] },
  works: { landuse: ['industrial', 'railway', 'port'], aeroway: ['aerodrome', 'apron'] },
};

const SURFACES = Object.entries(SURFACE_TAGS).flatMap(([surface, tags]) =>
  Object.entries(tags).map(([key, values]) => ({
    surface: surface as Cover | 'water',
    key,
    values,
  }))
);

/** An area is drawn once a square of its size would be this many points wide. */
const LEAST_POINTS = { water: 2, pond: 4, cover: 4 };
const RAILWAYS = ['rail', 'light_rail', 'subway', 'narrow_gauge', 'monorail', 'tram'];

export function surfaceOf(tags: Tags): Cover | 'water' | undefined {
  if (tags.building) return undefined;
  return SURFACES.find(({ key, values }) => values.includes(tags[key] ?? ''))?.surface;
}

export function drawSurface(drawingAt: DrawingAt, feature: OsmWay | OsmRelation): void {
  const kind = surfaceOf(feature.tags);
  if (!kind) return;
  for (const polygon of feature.polygons()) {
    const { areaM2, centre } = measureRing(polygon[0]);
    const zoomFor = (points: number) => zoomToShow(Math.sqrt(areaM2), points, centre.lat);
    if (kind === 'water') {
      // A river is mapped in many small pieces, and would break up if they were thinned as ponds.
      const flows = feature.tags.water === 'river' || feature.tags.waterway === 'riverbank';
      drawingAt(centre)?.add('water', polygon, {}, zoomFor(LEAST_POINTS[flows ? 'water' : 'pond']));
    } else {
      drawingAt(centre)?.add('cover', polygon, { kind }, zoomFor(LEAST_POINTS.cover));
    }
  }
}

/** Rivers, railways and runways, where they are above ground. */
export function drawCourse(drawingAt: DrawingAt, way: OsmWay): void {
  const { waterway, railway, aeroway, service, name, tunnel = 'no', area } = way.tags;
  if (!(waterway || railway || aeroway) || tunnel !== 'no' || area === 'yes') return;
  const points = way.points();
  const drawing = points.length > 1 ? drawingAt(points[0]) : undefined;
  if (!drawing) return;

  if (waterway === 'river') {
    drawing.add('river', [points], { name }, 8);
  } else if (waterway === 'canal' || waterway === 'stream') {
    drawing.add('river', [points], { name, minor: true }, 13);
  } else if (RAILWAYS.includes(railway ?? '')) {
    drawing.add('rail', [points], {}, service ? 14 : railway === 'rail' ? 9 : 11);
  } else if (aeroway === 'runway') {
    drawing.add('runway', [points], {}, 10);
  } else if (aeroway === 'taxiway') {
    drawing.add('runway', [points], { minor: true }, 12);
  }
}
