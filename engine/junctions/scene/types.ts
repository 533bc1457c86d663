import type { LaneArrow } from '../../graph/types';
import type { Shield } from '../../maneuvers/types';
import type { Setting } from '../types';

// What a picture shows, apart from how it is drawn. Plain JSON.

/** A road's curve is its heading at this spacing. */
export const CURVE_STEP_M = 20;

export interface Sign {
  shield?: Shield;
  /** 北, 東, 南 or 西. */
  bound?: string;
  title: string;
  caption: string;
  /** Clockwise from straight up. A gantry's sign has no arrow. */
  arrowDeg?: number;
  taken: boolean;
}

export interface Branch {
  lanes: number;
  /** It is the road itself, not a ramp or a side road off it. */
  main: boolean;
  taken: boolean;
  /** Degrees to the right of the approach, every `CURVE_STEP_M`. */
  curve: number[];
  /** Whether it climbs above the approach or drops below it. */
  rise: -1 | 0 | 1;
  tunnelAtM?: number;
}

interface SceneBase {
  /** Places the trees and buildings, so that a junction always looks the same. */
  seed: number;
  setting: Setting;
  /** Left to right. */
  signs: Sign[];
}

/** A carriageway that parts into branches or, at a gantry, runs on as one. */
export interface CarriagewayScene extends SceneBase {
  kind: 'ramp' | 'toll';
  lanes: number;
  /** It has barriers and shoulders, not kerbs. */
  highway: boolean;
  deck: 'ground' | 'elevated' | 'tunnel';
  /** What lies to its left. */
  oncoming: 'none' | 'beside' | 'divided';
  branches: Branch[];
}

export interface Street {
  angleDeg: number;
  /** Lanes towards the intersection and away from it. */
  lanesIn: number;
  lanesOut: number;
  divided: boolean;
  taken: boolean;
  /** Degrees to the right of `angleDeg`, every `CURVE_STEP_M`. */
  curve: number[];
}

export interface IntersectionScene extends SceneBase {
  kind: 'intersection';
  /** Clockwise, starting with the approach at -180. */
  streets: Street[];
  /** The arrows painted on the approach, where they are tagged. A bus lane has none. */
  laneArrows?: LaneArrow[][];
  /** Signals and zebra crossings: mapped, or sure to be there in a town or at a crossroads. */
  signals: boolean;
  /** The angle at which a viaduct passes overhead. */
  viaductDeg?: number;
}

export type Scene = CarriagewayScene | IntersectionScene;
