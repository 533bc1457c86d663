import type { LatLon } from '../geo/point';
import type { Interchange, LaneArrow } from '../graph/types';
import type { Name } from '../text/language';

export type Maneuver = 'left' | 'right' | 'straight' | 'ramp' | 'uturn' | 'arrive';
export type Side = 'left' | 'right';

export const COMPASS = ['north', 'east', 'south', 'west'] as const;
export type Compass = (typeof COMPASS)[number];

export interface Shield {
  kind: 'freeway' | 'expressway' | 'provincial' | 'county';
  ref: string;
}

export interface Lane {
  arrows: LaneArrow[];
  /** The arrow to light, in a lane that the driver should use. */
  use?: LaneArrow;
}

/**
 * A manoeuvre and the stretch that follows it. The first step sets off (`straight`, with the form
 * `depart`) and the last arrives, so the steps' distances add up to the route's.
 */
export interface RouteStep extends LatLon {
  /** The written sentence, in the language of the request. */
  instruction: string;
  /** The road that the manoeuvre leads onto, as signed; empty where it has no name. */
  roadName: string;
  maneuver: Maneuver;
  /** From this manoeuvre to the next. */
  distanceM: number;
  junctionId?: string;

  /** Metres from the route's start to the manoeuvre. */
  atM: number;
  /** The index, in the route's path, of the first arc after the manoeuvre. */
  arcIndex: number;
  form: 'depart' | 'turn' | 'fork' | 'enter' | 'exit' | 'merge' | 'roundabout' | 'arrive';
  /** None for straight on, the middle of three branches, or a destination on the road itself. */
  side?: Side;
  /** A fork, and a ramp that peels off, are `slight`. A ramp that is turned into is not. */
  sharpness?: 'slight' | 'sharp';
  roundaboutExit?: number;
  /** 上高架, 下匝道, 走平面, 上橋 or 走地下道. */
  deck?: 'up' | 'down' | 'ground' | 'bridge' | 'under';
  /** 靠內側 or 靠外側, where a road parts into express and local carriageways. */
  carriageway?: 'inner' | 'outer';
  /** The way to set off, or the signed direction of the freeway that the manoeuvre leads onto. */
  bound?: Compass;
  /** The road after the manoeuvre is the one before it. */
  staysOnRoad?: boolean;
  /** The manoeuvre only leads toward `roadName`, and another comes before the car is on it. */
  headsFor?: boolean;
  /** `roadName` as each voice says it: 國道一號, Freeway 1. */
  spokenRoad?: Name;
  shield?: Shield;
  interchange?: Interchange;
  toward?: Name[];
  /** Left to right, only where they are certain. */
  lanes?: Lane[];
  /** The lane count is unknown: the road may have more lanes, none to be used, on this side. */
  moreLanes?: Side;
  /**
   * Metres from the route's start to the last side road that could be taken for this manoeuvre.
   * Lanes, and a prompt that gives no distance, are only true after it.
   */
  lanesFromM?: number;
}
