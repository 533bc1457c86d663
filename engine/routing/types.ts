import type { CoverageFailure } from '../format/regionMap';
import type { Region } from '../geo/coverage';
import type { Bounds, LatLon } from '../geo/point';
import type { RoadPosition } from '../graph/types';
import type { RouteStep } from '../maneuvers/types';
import type { Language } from '../text/language';
import type { CameraStatus } from '../traffic/cameraStatus';
import type { Job } from '../work/job';

export const ROUTE_KINDS = ['recommended', 'fastest', 'avoidTolls'] as const;
export type RouteKind = (typeof ROUTE_KINDS)[number];

export interface Stretch {
  arcs: number[];
  /** Where it starts on its first arc, and ends on its last. */
  startOffsetM: number;
  endOffsetM: number;
}

/** The roads of a route, which is all that steps and guidance need of it. */
export interface RoutePath extends Stretch {
  /** Metres and seconds from the route's start to where it leaves each arc. */
  arcEndM: number[];
  arcEndS: number[];
}

export interface Congestion {
  level: 'slow' | 'jam';
  /** Metres from the route's start. */
  fromM: number;
  toM: number;
  polyline: string;
}

/** Plain JSON. Its arcs belong to the map that it was planned on. */
export interface Route {
  id: string;
  destPlaceRef: string;
  kind: RouteKind;
  distanceM: number;
  /** Includes live delays. */
  durationS: number;
  /** Gantries passed. */
  tolls: number;
  steps: RouteStep[];
  /** Encoded at precision 6. */
  polyline: string;

  region: Region;
  /** The point asked for, which may lie off the road. */
  destination: LatLon;
  bounds: Bounds;
  path: RoutePath;
  congestion: Congestion[];
  /** Fresh live records cover some of it. If not, having no congestion does not mean clear roads. */
  hasLiveTraffic: boolean;
  /** Other kinds that came out the same, and are shown as this one. */
  alsoKinds: RouteKind[];
  /** Avoid tolls found no way without a tolled road. */
  tollsUnavoidable: boolean;
}

export interface RouteRequest {
  from: LatLon;
  to: LatLon;
  /** Epoch milliseconds, for timed restrictions and the age of live traffic. */
  atMs: number;
  language: Language;
  headingDeg?: number;
  /** The matched road and deck under the car, which overrules snapping `from`. */
  onRoad?: RoadPosition;
  /** The road in the destination's address, on which the route should end if it is close. */
  toRoadName?: string;
  destPlaceRef?: string;
}

export interface RouteFailure {
  error: CoverageFailure | 'no-route';
  /** The region to install, for `region-not-installed`. */
  region?: Region;
  /** With `no-route`: the two ends are on different islands. */
  acrossWater?: boolean;
}

/** What the app and the commands know of routing. */
export interface Router {
  /** Places a feed on the roads, in place of the one before. */
  setTraffic(feed: readonly CameraStatus[]): Job<void>;
  route(request: RouteRequest, kind: RouteKind): Job<Route | RouteFailure>;
  /** Up to three different routes, Recommended first. */
  options(request: RouteRequest): Job<Route[] | RouteFailure>;
  /**
   * Looks at a route under way, `travelledM` along it, after a new feed. Gives the same route (same
   * id) with new times and congestion, or a Recommended one that saves five minutes or more and
   * does not lead back onto any of the routes already `abandoned` for traffic on this trip.
   */
  review(
    route: Route,
    travelledM: number,
    request: RouteRequest,
    abandoned: readonly Route[]
  ): Job<{ route: Route; savedS: number }>;
}
