import type { Compass, RouteStep } from '../maneuvers/types';
import type { Name } from '../text/language';

/** What stands beside the road. */
export const SETTINGS = ['plain', 'hills', 'town', 'city'] as const;
export type Setting = (typeof SETTINGS)[number];

/** One way into a junction that has a picture. */
export interface Approach {
  arc: number;
  kind: 'ramp' | 'intersection';
  setting: Setting;
}

/** What a sign would say of a road's direction. */
export interface Course {
  bound?: Compass;
  /** Nearest first. */
  places: Name[];
}

/** A junction or gantry on a route that has a picture. Plain JSON. */
export interface RouteJunction {
  id: string;
  kind: 'ramp' | 'intersection' | 'toll';
  /** Metres from the route's start. */
  atM: number;
  /** The step whose manoeuvre it shows. A main-line fork or gantry being passed has none. */
  stepIndex?: number;
  /** Where that step leads, so that the route's sign says what the banner and the voice do. */
  leadsTo?: Pick<RouteStep, 'roadName' | 'shield' | 'bound' | 'toward'>;
  /** The arcs by which the route comes and goes. */
  inArc: number;
  outArc: number;
  /** Names the operator's own image, where there is one. */
  imageKey?: string;
}
