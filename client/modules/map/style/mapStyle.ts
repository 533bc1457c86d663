import { TERRAIN, TILES, type TileSection } from '@shunlu/engine/tiles/schema';
import type { SourceSpecification, StyleSpecification } from 'maplibre-gl';
import { flatBuildingLayers, raisedBuildingLayers } from './buildings';
import { groundLayers, railLayers } from './ground';
import { byHour, ink } from './inks';
import { labelLayers } from './labels';
import { OVERLAYS } from './parts';
import { streetLayers, tunnelLayers, viaductLayers } from './roads';
import { arrowheadLayer, routeLayers } from './routes';

/** The section that each source of tiles reads. MapLibre wants shading and 3D ground kept apart. */
export const TILE_SOURCES = {
  tiles: TILES.section,
  relief: TERRAIN.section,
  ground: TERRAIN.section,
} as const;

/** The whole style, for any hour and either view. It names no address outside the app. */
export function mapStyle(addressOf: (section: TileSection) => string): StyleSpecification {
  const heights: SourceSpecification = {
    type: 'raster-dem',
    tiles: [addressOf(TERRAIN.section)],
    encoding: 'terrarium',
    tileSize: TERRAIN.tileSize,
    minzoom: TERRAIN.minZoom,
    maxzoom: TERRAIN.maxZoom,
  };
  const overlays = OVERLAYS.map((name): [string, SourceSpecification] => [
    name,
    {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      // Simplifying would drop the short pieces that the route fades by.
      ...(name === 'route' && { tolerance: 0 }),
    },
  ]);
  return {
    version: 8,
    // Terrain keeps the first frame of a fade, so the ground would stay in daylight.
    transition: { duration: 0 },
    sources: {
      tiles: {
        type: 'vector',
        tiles: [addressOf(TILES.section)],
        minzoom: TILES.minZoom,
        maxzoom: TILES.maxZoom,
      },
      relief: heights,
      ground: heights,
      ...Object.fromEntries(overlays),
    },
    light: { anchor: 'viewport', position: [1.2, 220, 40], intensity: byHour(0.27, 0.34) },
    sky: {
      'sky-color': ink('sky'),
      'horizon-color': ink('horizon'),
      'fog-color': ink('horizon'),
      'sky-horizon-blend': 0.4,
      'horizon-fog-blend': 0.8,
      'fog-ground-blend': 0.4,
      'atmosphere-blend': 0,
    },
    // Flat layers keep together, because with terrain each run of them is draped in its own pass.
    layers: [
      ...groundLayers,
      ...flatBuildingLayers,
      ...tunnelLayers,
      ...streetLayers,
      ...railLayers,
      ...viaductLayers,
      ...raisedBuildingLayers,
      ...routeLayers,
      ...labelLayers,
      arrowheadLayer,
    ],
  };
}
