import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { boundsOf, type Bounds, type LatLon } from './point';

export const REGIONS = ['taiwan', 'penghu', 'kinmen', 'matsu'] as const;
export type Region = (typeof REGIONS)[number];

type Ring = [lon: number, lat: number][];

const box = (west: number, south: number, east: number, north: number): Ring => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

// Drawn through the sea, so that harbours and bridges are inside and the mainland's shore is not.
// prettier-ignore
const OUTLINES: Record<Region, Ring[]> = {
  taiwan: [
    [[120.6, 21.8], [121.75, 21.85], [121.7, 23.5], [122.15, 24.9], [122.15, 25.7], [121.4, 25.35],
     [120.9, 25.05], [120.35, 24.3], [119.95, 23.7], [119.92, 23.0], [120.25, 22.3], [120.6, 21.8]],
  ],
  penghu: [box(119.28, 23.15, 119.76, 23.82)],
  kinmen: [
    [[118.14, 24.37], [118.3, 24.36], [118.52, 24.39], [118.49, 24.5], [118.42, 24.538],
     [118.38, 24.532], [118.35, 24.505], [118.28, 24.495], [118.21, 24.455], [118.185, 24.41],
     [118.15, 24.395], [118.14, 24.37]],
    box(119.43, 24.96, 119.49, 25.01),
  ],
  matsu: [
    [[119.89, 26.12], [120.03, 26.12], [120.05, 26.28], [119.96, 26.29], [119.89, 26.19],
     [119.89, 26.12]],
    box(119.9, 25.93, 120.01, 26.0),
    box(120.2, 26.32, 120.53, 26.4),
  ],
};

/** The covered region that holds a point, if any does. */
export function regionAt({ lat, lon }: LatLon): Region | undefined {
  return REGIONS.find((region) =>
    OUTLINES[region].some((ring) =>
      booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: [ring] })
    )
  );
}

export function regionBounds(region: Region): Bounds {
  return boundsOf(OUTLINES[region].flat().map(([lon, lat]) => ({ lat, lon })));
}
