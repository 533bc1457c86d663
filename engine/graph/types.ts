import type { Line, Projection } from '../geo/line';
import type { LatLon } from '../geo/point';
import type { Name } from '../text/language';

// A node is a junction or a road's end. An edge is the road between two nodes. An arc is an edge
// driven one way: `edge * 2` along its shape, `edge * 2 + 1` against it, so `arc ^ 1` turns round.

export const RoadClass = {
  motorway: 0,
  trunk: 1,
  primary: 2,
  secondary: 3,
  tertiary: 4,
  unclassified: 5,
  residential: 6,
  /** 巷, 弄 and living streets. */
  alley: 7,
  service: 8,
  track: 9,
} as const;
export type RoadClass = (typeof RoadClass)[keyof typeof RoadClass];

export const RoadFlag = {
  /** Cars may drive along the shape, at some time of day. `1 << (arc & 1)` picks an arc's flag. */
  forward: 1,
  backward: 2,
  ramp: 4,
  tunnel: 8,
  bridge: 16,
  roundabout: 32,
  tolled: 64,
  /** Private, permit or destination-only: for the ends of a trip alone. */
  endsOnly: 128,
  /** In a car park, rest area or filling station, or a driveway. */
  premises: 256,
  unpaved: 512,
  /** The limit is posted, not assumed. */
  limitPosted: 1024,
  /** An elevated road that runs over other roads, as opposed to a bridge that only crosses. */
  viaduct: 2048,
  /** Too narrow for a car to pass in comfort. */
  narrow: 4096,
} as const;

export const NodeFlag = {
  signal: 1,
  /** A bollard, block or the like, that no car passes. */
  blocked: 2,
  /** A gate that opens only for those who have business behind it. */
  gate: 4,
  /** The first arc of a restriction ends here. */
  restricted: 8,
} as const;

export const LANE_ARROWS = [
  'uturn',
  'sharpLeft',
  'left',
  'slightLeft',
  'straight',
  'slightRight',
  'right',
  'sharpRight',
] as const;
export type LaneArrow = (typeof LANE_ARROWS)[number];

/** What is true of an arc, in its direction of travel. */
export interface Road {
  name?: Name;
  /** Route numbers as tagged: `1`, `3甲`, `高52-1`. */
  refs: string[];
  roadClass: RoadClass;
  flags: number;
  /** 0 on the ground, 1 and up on any bridge or viaduct, below 0 underground. */
  level: number;
  limitKmh: number;
  /** Lanes in this direction; 0 where unknown. */
  laneCount: number;
  /** Left to right, only where tagged. */
  lanes?: { arrows: LaneArrow[]; forCars: boolean }[];
  /** The places and route numbers signposted at this arc's start. */
  destinations: Name[];
  destinationRefs: string[];
}

/** Hours of the week by Taiwan's clock. `days` has bit 0 for Monday; minutes count from midnight. */
export type Schedule = { days: number; fromMinute: number; toMinute: number }[];

/**
 * A run of arcs that a car may not drive in sequence: two for a turn at a node, more for one via
 * ways. The builder turns `only_` rules into these. With a schedule, it binds only then.
 */
export interface Restriction {
  arcs: number[];
  schedule?: Schedule;
}

/** An arc that is shut at certain hours: timed access, or a tidal lane's other direction. */
export interface Closure {
  arc: number;
  schedule: Schedule;
}

export interface RoadPosition {
  arc: number;
  /** From the arc's start, along its line. */
  offsetM: number;
}

export interface Gantry extends RoadPosition, LatLon {
  /** Such as `01F0182S`. */
  id: string;
  /** The interchanges before and after it, and a car's fare, where the Freeway Bureau lists it. */
  from?: string;
  to?: string;
  fareTwd?: number;
}

export interface Interchange {
  /** Such as 堤頂交流道. */
  name?: Name;
  exitNumber?: string;
}

/** The nearest point of an edge. Its offset and heading are those of the edge's forward arc. */
export interface EdgeHit extends Projection {
  edge: number;
}

/** What joins what, and where it lies. */
export interface RoadNetwork {
  readonly nodeCount: number;
  readonly edgeCount: number;

  /** `nodeArcs[firstArc[n]]` up to `firstArc[n + 1]` leave node n, whether drivable or not. */
  readonly firstArc: Uint32Array;
  readonly nodeArcs: Uint32Array;
  /** The node where an arc ends. It starts at `arcHead[arc ^ 1]`. */
  readonly arcHead: Uint32Array;
  /** The heading in which an arc sets off, in 256ths of a circle. */
  readonly arcHeading: Uint8Array;
  /** Edges are cut to fit: none is longer than 6.5 km, and none is a loop. */
  readonly edgeLengthDm: Uint16Array;
  /** How winding an edge is: degrees turned in each 100 m, up to 255. */
  readonly edgeBend: Uint8Array;

  /** The arcs that leave a node, whether drivable or not. */
  arcsFrom(node: number): Uint32Array;
  nodePoint(node: number): LatLon;
  /** The arc's shape in its direction of travel. Cached and shared: never change it. */
  line(arc: number): Line;
  /** Pushes the arc's points after its first as lat, lon in millionths: for long routes. */
  appendShape(arc: number, out: number[]): void;
  /** Nearest first. Leaving edges out with `wanted` is much quicker than filtering afterwards. */
  edgesNear(point: LatLon, radiusM: number, wanted?: (edge: number) => boolean): EdgeHit[];
}

/** The network with what kind of road each edge is, and the rules for driving it. */
export interface RoadGraph extends RoadNetwork {
  readonly nodeFlags: Uint8Array;
  /** Edges of the same class, flags, level and limit share a row of the `type` arrays. */
  readonly edgeType: Uint16Array;
  readonly typeClass: Uint8Array;
  readonly typeFlags: Uint16Array;
  readonly typeLevel: Int8Array;
  /** At `type * 2 + (arc & 1)`. */
  readonly typeLimitKmh: Uint8Array;

  readonly restrictions: readonly Restriction[];
  readonly closures: readonly Closure[];
  readonly gantries: readonly Gantry[];

  isDrivable(arc: number): boolean;
  /** The drivable arcs that leave an arc's end, but for the way back. Restrictions not applied. */
  arcsAfter(arc: number): number[];
  /** Cached and shared: never change it. */
  road(arc: number): Road;
  /** The interchange whose exit leaves at this node. */
  interchangeAt(node: number): Interchange | undefined;
}

export interface NewRoad extends LatLon {
  name: string;
  lengthM: number;
  /** The date of the first map that had it, as YYYY-MM-DD. */
  openedOn: string;
  kind: 'road' | 'bridge' | 'tunnel';
  /** Its pieces, encoded at precision 6. */
  polylines: string[];
}
