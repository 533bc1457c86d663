import type { OsmNode, OsmRelation, OsmWay, Tags } from './feature';

/** OpenStreetMap's objects as a file holds them. One with no tags has no `tags`. */
export interface Elements {
  node: Pick<OsmNode, 'type' | 'id' | 'lat' | 'lon'> & { tags?: Tags };
  way: Pick<OsmWay, 'type' | 'id' | 'refs'> & { tags?: Tags };
  relation: Pick<OsmRelation, 'type' | 'id' | 'members'> & { tags?: Tags };
}

export const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;
export type ElementType = keyof Elements;
export type Element = Elements[ElementType];

/** An extract, or a file of edits. */
export interface OsmSource {
  each<T extends ElementType>(type: T, take: (element: Elements[T]) => void): void;
  /** Objects that are gone, whatever the sources below this one say. */
  deleted?: Record<ElementType, number[]>;
}
