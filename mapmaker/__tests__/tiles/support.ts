import { VectorTile } from '@mapbox/vector-tile';
import { memorySource, type ByteSource } from '@shunlu/engine/format/bytes';
import type { RegionMap } from '@shunlu/engine/format/regionMap';
import type { LatLon } from '@shunlu/engine/geo/point';
import { TILES, type TileLayer } from '@shunlu/engine/tiles/schema';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';
import { xOfLon, yOfLat } from '../../tiles/mercator';

/** Inland on Kinmen, near the top left of a tile, so that a drawing up to 1.8 km wide lies in that one. */
export const ORIGIN = { lat: 24.4465, lon: 118.3455 };

/** Opens an archive with the library that the app reads it with. */
export function openArchive(bytes: ByteSource | Uint8Array) {
  const source = bytes instanceof Uint8Array ? memorySource(bytes) : bytes;
  return new PMTiles({
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(source.read(offset, Math.min(length, source.size - offset))).buffer,
    }),
  });
}

/** One layer of the tile that holds a point, as GeoJSON. */
export async function drawn(map: RegionMap, layer: TileLayer, point: LatLon, zoom = 14) {
  const [x, y] = [xOfLon(point.lon), yOfLat(point.lat)].map((unit) => Math.floor(unit * 2 ** zoom));
  const tile = await openArchive(map.section(TILES.section)).getZxy(zoom, x, y);
  const found = tile && new VectorTile(new PbfReader(tile.data)).layers[layer];
  return Array.from({ length: found?.length ?? 0 }, (_, i) =>
    found.feature(i).toGeoJSON(x, y, zoom)
  );
}

export const propertiesOf = async (...where: Parameters<typeof drawn>) =>
  (await drawn(...where)).map(({ properties }) => ({ ...properties }));

/** The properties of a layer's polygons that cover a point. */
export async function covering(map: RegionMap, layer: TileLayer, point: LatLon, zoom = 14) {
  return (await drawn(map, layer, point, zoom))
    .filter((feature) => booleanPointInPolygon([point.lon, point.lat], feature))
    .map(({ properties }) => ({ ...properties }));
}
