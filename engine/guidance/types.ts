import type { Atlas } from '../format/regionMap';
import type { Region } from '../geo/coverage';
import type { LatLon } from '../geo/point';
import type { RoadPosition } from '../graph/types';
import type { RouteJunction } from '../junctions/types';
import type { Lane } from '../maneuvers/types';
import type { Route } from '../routing/types';
import type { Language } from '../text/language';

export type SessionState =
  'idle' | 'previewing' | 'guiding' | 'rerouting' | 'simulatingTunnel' | 'arrived' | 'ended';

export interface Fix extends LatLon {
  /** Epoch milliseconds. */
  t: number;
  speedMs?: number;
  headingDeg?: number;
  accuracyM?: number;
}

export interface GuidanceSettings {
  language: Language;
  voiceOn: boolean;
  cameraAlertOn: boolean;
  overLimitToleranceKmh: number;
}

export interface GuidanceContext {
  atlas: Atlas;
  settings: GuidanceSettings;
}

export type GuidanceInput =
  | { type: 'fix'; fix: Fix }
  /** About once a second, with or without fixes, and by the same clock as theirs. */
  | { type: 'tick'; t: number }
  | { type: 'preview'; t: number }
  /** Starts guidance, answers a reroute, or (with the same id) brings new times for the route. */
  | { type: 'route'; t: number; route: Route }
  | { type: 'rerouteFailed'; t: number }
  /** Leaves a preview, a trip or an arrival. Free driving goes on. */
  | { type: 'end'; t: number };

export type GuidanceEvent =
  /** A prompt not yet begun by `expiresAt` is no longer true. `turn` outranks the others. */
  | { type: 'voice'; text: string; priority: 'turn' | 'ahead' | 'notice'; expiresAt: number }
  | { type: 'camera'; id: string; distanceM: number; limitKmh: number }
  | { type: 'cameraOverLimit'; id: string }
  /** The host drops waiting prompts, plans from here, and answers `route` or `rerouteFailed`. */
  | { type: 'reroute'; from: LatLon; headingDeg?: number; onRoad?: RoadPosition }
  | { type: 'junctionPicture'; id: string }
  | { type: 'signalLost' }
  | { type: 'arrived' };

/** The car as it is shown to the driver. */
export interface Car extends LatLon {
  t: number;
  /** Unknown until the car has moved. */
  headingDeg?: number;
  speedMs: number;
  region?: Region;
  onRoad?: RoadPosition;
  roadName: string;
  level: number;
  inTunnel: boolean;
  /** The position is being driven through a tunnel with no fixes, with or without a route. */
  simulated: boolean;
  limitKmh?: number;
  limitPosted: boolean;
  overLimit: boolean;
}

export interface TripProgress {
  travelledM: number;
  remainingM: number;
  remainingS: number;
  /** The next manoeuvre, as an index into the route's steps. */
  stepIndex: number;
  toStepM: number;
  /** The manoeuvre after it, when it follows closely. */
  thenStepIndex?: number;
  /** The next manoeuvre's lanes, once no earlier junction could be taken for it. */
  lanes?: Lane[];
  /** The picture to show now. */
  junction?: RouteJunction;
}

/** All that a screen shows of guidance. Plain JSON. */
export interface DriveView {
  state: SessionState;
  car?: Car;
  signalLost: boolean;
  progress?: TripProgress;
  camera?: { id: string; distanceM: number; limitKmh: number; type: 'fixed' | 'average' };
  averageZone?: { limitKmh: number; averageKmh: number; remainingM: number; overLimit: boolean };
}
