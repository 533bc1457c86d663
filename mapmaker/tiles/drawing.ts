import { boundsOf, type LatLon } from '@shunlu/engine/geo/point';
import { TILES, type TileLayer, type TileLayers } from '@shunlu/engine/tiles/schema';
import { NumberList } from '../osm/numberList';
import { xOfLon, yOfLat } from './mercator';
import { Outlines } from './outlines';

/** The shapes of one layer, with the zooms at which each is drawn. */
export class Shapes {
  readonly outlines = new Outlines();
  /** Four numbers a shape, in the unit square: left, top, right, bottom. */
  readonly boxes = new NumberList(Float64Array);
  /** One bit for each zoom. */
  readonly zooms = new NumberList(Int32Array);
  /** An index into `looks`, which shapes with the same properties share. */
  readonly look = new NumberList(Int32Array);
  readonly looks: object[] = [];
  private readonly lookByText = new Map<string, number>();

  add(rings: readonly LatLon[][], properties: object, minZoom: number, maxZoom: number): void {
    const text = JSON.stringify(properties);
    if (!this.lookByText.has(text))
      this.lookByText.set(text, this.looks.push(JSON.parse(text)) - 1);
    this.look.push(this.lookByText.get(text)!);
    this.outlines.push(rings);
    this.zooms.push((2 << maxZoom) - (1 << minZoom));
    const [west, south, east, north] = boundsOf(rings[0]);
    for (const edge of [xOfLon(west), yOfLat(north), xOfLon(east), yOfLat(south)]) {
      this.boxes.push(edge);
    }
  }
}

/** All that is drawn of one region, before it is cut into tiles. */
export class Drawing {
  readonly layers = new Map<TileLayer, Shapes>();

  /** A polygon is its outer ring and holes, a line is one ring, and a point is a ring of one. */
  add<L extends TileLayer>(
    layer: L,
    rings: readonly LatLon[][],
    properties: TileLayers[L],
    minZoom: number,
    maxZoom: number = TILES.maxZoom
  ): void {
    if (!this.layers.has(layer)) this.layers.set(layer, new Shapes());
    const fromZoom = Math.min(Math.max(minZoom, TILES.minZoom), maxZoom);
    this.layers.get(layer)!.add(rings, properties, fromZoom, maxZoom);
  }
}
