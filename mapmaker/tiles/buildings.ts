import { boundsOf, type LatLon } from '@shunlu/engine/geo/point';
import { FOOTPRINT_MODEL, type Landmark } from '@shunlu/engine/landmarks/landmarks';
import { TILES } from '@shunlu/engine/tiles/schema';
import Flatbush from 'flatbush';
import { extrusionOf, isPart, landmarkId } from '../landmarks/buildingTags';
import { MODELS } from '../landmarks/models';
import { groundsOf, placeSlabs } from '../landmarks/site';
import type { OsmRelation, OsmWay, Polygon } from '../osm/feature';
import { NumberList } from '../osm/numberList';
import { insideTest } from '../osm/polygons';
import type { Drawing } from './drawing';
import { Outlines, measureRing } from './outlines';

/** Parts stand in for their building once they cover this much of its outline. */
const PARTS_COVER_SHARE = 0.7;
/** A tilted view takes its distance from lower zooms, and that is where a skyline is seen. */
const SKYLINE_ZOOM = 11;
const LESSER_LANDMARK_ZOOM = 13;

/** One region's buildings and their parts, kept until the landmarks among them are known. */
export class Buildings {
  private readonly outlines = new Outlines();
  /** A way's id, or a relation's made negative. */
  private readonly ids = new NumberList(Float64Array);
  private readonly heights = new NumberList(Int32Array);
  private readonly bases = new NumberList(Int32Array);
  private readonly parts = new Set<number>();

  add({ type, id, tags }: OsmWay | OsmRelation, polygon: Polygon): void {
    const { height, base = 0 } = extrusionOf(tags);
    if (isPart(tags)) this.parts.add(this.outlines.length);
    this.outlines.push(polygon);
    this.ids.push(type === 'way' ? id : -id);
    this.heights.push(height);
    this.bases.push(base);
  }

  draw(drawing: Drawing, landmarks: readonly Landmark[]): void {
    const within = this.finder();
    const replaced = new Set<number>();
    for (const { modelKey } of landmarks) {
      if (modelKey === FOOTPRINT_MODEL) continue;
      for (const index of within(groundsOf(MODELS[modelKey]))) replaced.add(index);
      for (const { polygon, ...slab } of placeSlabs(MODELS[modelKey])) {
        drawing.add('landmark', polygon, slab, SKYLINE_ZOOM);
      }
    }

    const landmarkById = new Map(landmarks.map((landmark) => [landmark.id, landmark]));
    const landmarkAt = new Map<number, Landmark>();
    this.ids.view().forEach((id, index) => {
      if (this.parts.has(index)) return;
      const parts = within(this.outlines.at(index), (other) => this.parts.has(other));
      const landmark = landmarkById.get(landmarkId(id > 0 ? 'way' : 'relation', Math.abs(id)));
      if (landmark) for (const piece of [index, ...parts]) landmarkAt.set(piece, landmark);
      const coveredM2 = parts.reduce((sum, part) => sum + this.areaM2(part), 0);
      if (coveredM2 > 0 && coveredM2 >= PARTS_COVER_SHARE * this.areaM2(index)) replaced.add(index);
    });

    this.heights.view().forEach((height, index) => {
      if (replaced.has(index)) return;
      const polygon = this.outlines.at(index);
      const extrusion = { height, base: this.bases.values[index] || undefined };
      const landmark = landmarkAt.get(index);
      if (!landmark) drawing.add('building', polygon, extrusion, TILES.maxZoom);
      else if (landmark.prominent) {
        drawing.add('landmark', polygon, { ...extrusion, tone: 'wall' }, SKYLINE_ZOOM);
      } else {
        drawing.add('landmark', polygon, { ...extrusion, tone: 'lesser' }, LESSER_LANDMARK_ZOOM);
      }
    });
  }

  private areaM2(index: number): number {
    return measureRing(this.outlines.at(index)[0]).areaM2;
  }

  private centre(index: number): LatLon {
    return measureRing(this.outlines.at(index)[0]).centre;
  }

  /** Makes a search for the outlines whose centres lie in a polygon. */
  private finder(): (polygon: Polygon, wanted?: (index: number) => boolean) => number[] {
    if (this.outlines.length === 0) return () => [];
    const centres = new Flatbush(this.outlines.length);
    for (let index = 0; index < this.outlines.length; index++) {
      const { lat, lon } = this.centre(index);
      centres.add(lon, lat);
    }
    centres.finish();
    return ([ring], wanted) => {
      const near = centres.search(...boundsOf(ring), wanted);
      if (near.length === 0) return near;
      const inside = insideTest([ring]);
      return near.filter((index) => inside(this.centre(index)));
    };
  }
}
