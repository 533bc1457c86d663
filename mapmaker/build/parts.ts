import type { PartFactory } from './part';

/** A package's parts in the order they are made: each may read the sections of those before it. */
export const PARTS = {
  roads: async () => (await import('../roads/part')).roadsPart,
  hierarchy: async () => (await import('../hierarchy/part')).hierarchyPart,
  cameras: async () => (await import('../cameras/part')).camerasPart,
  junctions: async () => (await import('../junctions/part')).junctionsPart,
  addresses: async () => (await import('../addresses/part')).addressesPart,
  places: async () => (await import('../places/part')).placesPart,
  landmarks: async () => (await import('../landmarks/part')).landmarksPart,
  tiles: async () => (await import('../tiles/part')).tilesPart,
  terrain: async () => (await import('../terrain/part')).terrainPart,
} satisfies Record<string, () => Promise<PartFactory>>;

export type PartName = keyof typeof PARTS;

export const PART_NAMES = Object.keys(PARTS) as PartName[];
