import { boundsOf, distanceM, type LatLon } from '@shunlu/engine/geo/point';
import polylabel from 'polylabel';
import type { OsmFeature, Polygon } from '../osm/feature';

/** The diagonal of the box around an area. */
export function spanM([outer]: Polygon): number {
  const [west, south, east, north] = boundsOf(outer);
  return distanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

export function largestPolygon(feature: OsmFeature): Polygon | undefined {
  if (feature.type === 'node') return undefined;
  return feature.polygons().toSorted((a, b) => spanM(b) - spanM(a))[0];
}

/** A node itself, a point well inside an area, or the middle of a line. */
export function centreOf(feature: OsmFeature): LatLon | undefined {
  if (feature.type === 'node') return { lat: feature.lat, lon: feature.lon };
  const polygon = largestPolygon(feature);
  if (!polygon) {
    const points = feature.type === 'way' ? feature.points() : [];
    return points[points.length >> 1];
  }
  const rings = polygon.map((ring) => ring.map(({ lat, lon }): [number, number] => [lon, lat]));
  // To about a twentieth of its size, in degrees.
  const [lon, lat] = polylabel(rings, (spanM(polygon) + 1) / 2e6);
  return { lat, lon };
}

export function nearestToMean<T extends LatLon>(points: readonly T[]): T {
  const mean = { lat: 0, lon: 0 };
  for (const { lat, lon } of points) {
    mean.lat += lat / points.length;
    mean.lon += lon / points.length;
  }
  return points.reduce((best, point) =>
    distanceM(mean, point) < distanceM(mean, best) ? point : best
  );
}
