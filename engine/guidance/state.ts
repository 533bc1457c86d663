import type { Position } from '../matching/position';
import type { Route } from '../routing/types';
import type { Deviation } from './deviation';
import type { Prompted } from './prompts';
import type { Roadside } from './roadside';
import type { Car, TripProgress } from './types';

/** What goes on with or without a route. */
export interface Driving {
  position: Position;
  car?: Car;
  roadside: Roadside;
  /** The time of the last fix that could tell roads apart, or else of the first input. */
  heardAt?: number;
  signalLost: boolean;
}

export interface Trip {
  route: Route;
  progress: TripProgress;
  prompted: Prompted;
  deviation: Deviation;
  /** The pictures shown on the way to the next manoeuvre, by id. */
  pictured: readonly string[];
}

export type TripSession =
  | { state: 'guiding' | 'simulatingTunnel'; trip: Trip }
  | { state: 'rerouting'; trip: Trip; askedAt: number };

export type Session = { state: 'idle' | 'previewing' | 'arrived' | 'ended' } | TripSession;

/** Plain JSON, and never changed: `advance` gives a new one. */
export type GuidanceState = Session & { driving: Driving };
