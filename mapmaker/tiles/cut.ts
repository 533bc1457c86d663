import { GeoJSONVT, type GeoJSONVTFeature } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Bounds } from '@shunlu/engine/geo/point';
import { TILES, type TileLayer } from '@shunlu/engine/tiles/schema';
import type { Feature, Geometry, Position } from 'geojson';
import type { Tile } from './archive';
import type { Drawing, Shapes } from './drawing';
import { TILE_POINTS, latOfY, lonOfX, xOfLon, yOfLat } from './mercator';

/** Tiles are cut in blocks of 8 by 8, so that memory follows the densest block, not the country. */
const BLOCK_DEPTH = 3;
const BLOCK_TILES = 2 ** BLOCK_DEPTH;
/** The share of a tile by which shapes run over its edge, so that wide lines meet without seams. */
const MARGIN = 1 / 64;

const point = ([[coordinates]]: Position[][]): Geometry => ({ type: 'Point', coordinates });
const line = ([coordinates]: Position[][]): Geometry => ({ type: 'LineString', coordinates });
const area = (coordinates: Position[][]): Geometry => ({ type: 'Polygon', coordinates });

// prettier-ignore
const GEOMETRIES: Record<TileLayer, typeof area> = {
  land: area, cover: area, water: area, building: area, landmark: area,
  river: line, border: line, runway: line, rail: line, road: line,
  shield: point, label: point, place: point,
};

/** The last zoom is magnified up to 64 times, so it keeps 27 cm, and models keep 7 cm. */
function precisionOf(layer: TileLayer, zoom: number) {
  if (layer === 'landmark') return { extent: 32_768, tolerance: 0 };
  if (zoom === TILES.maxZoom) return { extent: 8192, tolerance: 1 };
  return { extent: 4 * TILE_POINTS, tolerance: 1.5 };
}

/** The shapes that touch each block, by `row * blocks across + column`. */
function sortIntoBlocks(shapes: Shapes, zoom: number): Map<number, number[]> {
  const across = 2 ** (zoom - BLOCK_DEPTH);
  const margin = MARGIN / BLOCK_TILES;
  const boxes = shapes.boxes.values;
  const blocks = new Map<number, number[]>();
  for (let shape = 0; shape < shapes.zooms.length; shape++) {
    if (!(shapes.zooms.values[shape] & (1 << zoom))) continue;
    const right = boxes[shape * 4 + 2] * across + margin;
    const bottom = boxes[shape * 4 + 3] * across + margin;
    for (let row = Math.floor(boxes[shape * 4 + 1] * across - margin); row <= bottom; row++) {
      for (let column = Math.floor(boxes[shape * 4] * across - margin); column <= right; column++) {
        const block = blocks.get(row * across + column);
        if (block) block.push(shape);
        else blocks.set(row * across + column, [shape]);
      }
    }
  }
  return blocks;
}

/** Shapes with the same properties become one feature, which is smaller and quicker to style. */
function mergeAlike(features: GeoJSONVTFeature[]): GeoJSONVTFeature[] {
  const merged = new Map<unknown, GeoJSONVTFeature>();
  for (const feature of features) {
    const parts: unknown[] | undefined = merged.get(feature.tags)?.geometry;
    if (parts) parts.push(...feature.geometry);
    else merged.set(feature.tags, feature);
  }
  return [...merged.values()];
}

/** One layer's bytes for each tile of a block, row by row. */
function cutBlock(
  layer: TileLayer,
  shapes: Shapes,
  members: number[],
  zoom: number,
  block: number
) {
  const across = 2 ** (zoom - BLOCK_DEPTH);
  const [left, top] = [block % across, Math.floor(block / across)];
  const inBlock = (lat: number, lon: number) => [
    xOfLon(lon) * across - left,
    yOfLat(lat) * across - top,
  ];
  // A tile's width all round, so that two blocks simplify their shared edge much alike.
  const [before, after] = [-1 / BLOCK_TILES, 1 + 1 / BLOCK_TILES];
  const bounds: Bounds = [
    lonOfX((left + before) / across),
    latOfY((top + after) / across),
    lonOfX((left + after) / across),
    latOfY((top + before) / across),
  ];
  const features = members.map((shape): Feature => ({
    type: 'Feature',
    geometry: GEOMETRIES[layer](shapes.outlines.read(shape, inBlock, bounds)),
    properties: shapes.looks[shapes.look.values[shape]],
  }));
  const { extent, tolerance } = precisionOf(layer, zoom);
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    {
      coordinates: 'unitSquare',
      wrap: false,
      extent,
      tolerance,
      buffer: GEOMETRIES[layer] === point ? 0 : extent * MARGIN,
      // The library doesn't simplify at its own last zoom.
      maxZoom: BLOCK_DEPTH + 1,
      indexMaxZoom: BLOCK_DEPTH,
      indexMaxPoints: 0,
    }
  );
  return Array.from({ length: BLOCK_TILES ** 2 }, (_, at) => {
    const tile = index.getTile(BLOCK_DEPTH, at % BLOCK_TILES, Math.floor(at / BLOCK_TILES));
    if (!tile?.features.length) return undefined;
    const layers = { [layer]: { features: mergeAlike(tile.features) } };
    return fromGeojsonVt(layers, { version: 2, extent });
  });
}

/** Every vector tile that has something in it. */
export function* cutTiles(drawing: Drawing): Generator<Tile> {
  for (let zoom: number = TILES.minZoom; zoom <= TILES.maxZoom; zoom++) {
    const across = 2 ** (zoom - BLOCK_DEPTH);
    const layers = [...drawing.layers].map(([layer, shapes]) => {
      return { layer, shapes, blocks: sortIntoBlocks(shapes, zoom) };
    });
    for (const block of new Set(layers.flatMap(({ blocks }) => [...blocks.keys()]))) {
      const cut = layers
        .filter(({ blocks }) => blocks.has(block))
        .map(({ layer, shapes, blocks }) =>
          cutBlock(layer, shapes, blocks.get(block)!, zoom, block)
        );
      for (let at = 0; at < BLOCK_TILES ** 2; at++) {
        // Protocol buffers join by concatenation.
        const bytes = Buffer.concat(cut.flatMap((tiles) => tiles[at] ?? []));
        const x = (block % across) * BLOCK_TILES + (at % BLOCK_TILES);
        const y = Math.floor(block / across) * BLOCK_TILES + Math.floor(at / BLOCK_TILES);
        if (bytes.length > 0) yield { zoom, x, y, bytes };
      }
    }
  }
}
