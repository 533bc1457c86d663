import type { LatLon } from '@shunlu/engine/geo/point';

export type Tags = Readonly<Record<string, string | undefined>>;

/** An outer ring, then its holes. Each ring ends on its first point. */
export type Polygon = LatLon[][];

export interface OsmNode extends LatLon {
  type: 'node';
  id: number;
  tags: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  tags: Tags;
  refs: readonly number[];
  /** Looks up its nodes, leaving out any that the extract lacks. */
  points(): LatLon[];
  /** The position of each of `refs`, with a gap for any that the extract lacks. */
  positions(): (LatLon | undefined)[];
  /** Its one polygon if it is closed, and otherwise none. */
  polygons(): Polygon[];
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  tags: Tags;
  members: readonly { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  /** The areas that its member ways enclose. */
  polygons(): Polygon[];
}

/** A tagged OpenStreetMap object, with the operator's edits applied. */
export type OsmFeature = OsmNode | OsmWay | OsmRelation;
