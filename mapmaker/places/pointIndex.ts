import { distanceM, metresPerDegreeLon, type LatLon } from '@shunlu/engine/geo/point';
import Flatbush from 'flatbush';

/** Returns a function that lists the points within reach of another, in their first order. */
export function indexPoints<T extends LatLon>(points: readonly T[]) {
  if (points.length === 0) return (): T[] => [];
  const index = new Flatbush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();
  return (centre: LatLon, radiusM: number): T[] => {
    const { lat, lon } = centre;
    const reach = radiusM / metresPerDegreeLon(lat);
    return index
      .search(lon - reach, lat - reach, lon + reach, lat + reach)
      .sort((a, b) => a - b)
      .map((at) => points[at])
      .filter((point) => distanceM(centre, point) <= radiusM);
  };
}
