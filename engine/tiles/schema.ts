import type { RoadClass } from '../graph/types';
import type { Shield } from '../maneuvers/types';
import type { PlaceCategory } from '../search/types';

// What the builder writes into the two PMTiles sections, and the map's style reads.

export const TILES = { section: 'tiles', minZoom: 4, maxZoom: 14 } as const;

/** Lossless WebP in the Terrarium encoding. Zoom 11 has a height for every 70 m. */
export const TERRAIN = { section: 'terrain', minZoom: 5, maxZoom: 11, tileSize: 256 } as const;

export type TileSection = typeof TILES.section | typeof TERRAIN.section;

/** Roads are drawn deck by deck: underground, the ground, then up to three levels above it. */
export const DECKS = [-1, 0, 1, 2, 3] as const;

export const COVERS = ['works', 'campus', 'hospital', 'wood', 'park', 'sand'] as const;
export type Cover = (typeof COVERS)[number];

/** A modelled landmark has walls, roofs and trim. `lesser` is all of a less prominent one. */
export const LANDMARK_TONES = ['wall', 'roof', 'trim', 'lesser'] as const;
export type LandmarkTone = (typeof LANDMARK_TONES)[number];

export type LabelKind = 'city' | 'town' | 'village' | 'peak' | 'water' | 'interchange';

type Plain = Record<string, never>;

/** A point that the builder has thinned: it shows from `zoom`, which may lie beyond the tiles'. */
type Thinned = { zoom: number };

type Named = { name: string; en?: string };

/** Metres above the ground. */
export type Extrusion = { height: number; base?: number };

/** Each layer of a vector tile, with its features' properties. */
export interface TileLayers {
  land: Plain;
  cover: { kind: Cover };
  water: Plain;
  river: { name?: string; minor?: true };
  border: Plain;
  runway: { minor?: true };
  rail: Plain;
  /** A one-way road runs in its direction of travel. `lanes` is there only where it is tagged. */
  road: {
    class: RoadClass;
    deck: number;
    ramp?: true;
    oneway?: true;
    lanes?: number;
    name?: string;
  };
  building: Extrusion;
  landmark: Extrusion & { tone: LandmarkTone };
  shield: Thinned & Pick<Shield, 'kind' | 'ref'>;
  label: Thinned & Named & { kind: LabelKind };
  place: Thinned & Named & { category: PlaceCategory | 'landmark'; height?: number };
}

export type TileLayer = keyof TileLayers;
