import type { LatLon } from '../geo/point';
import type { Interchange, LaneArrow } from '../graph/types';
import type { Name } from '../text/language';

export type Maneuver = 'left' | 'right' | 'straight' | 'ramp' | 'uturn' | 'arrive';
export type Side = 'left' | 'right';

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
  side?: Side;
  sharpness?: 'slight' | 'sharp';
  roundaboutExit?: number;
  /** 上高架, 下匝道 or 走平面. */
  deck?: 'up' | 'down' | 'ground';
  /** `roadName` as each voice says it: 國道一號, Freeway 1. */
  spokenRoad?: Name;
  shield?: Shield;
  interchange?: Interchange;
  toward?: Name[];
  /** Left to right, only where they are certain. */
  lanes?: Lane[];
}
