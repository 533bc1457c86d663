import type { LatLon } from '@shunlu/engine/geo/point';
import type { Route } from '@shunlu/engine/routing/types';
import type { StyleProp, ViewStyle } from 'react-native';
import type { CameraAim, Edges } from './bridge';
import type { CarFrame } from './scene';

export type { CameraAim, CarFrame, Edges };

/** Calls the listener now and on each change, so that a fix reaches the map without a render. */
export type CarFeed = (listener: (frame: CarFrame) => void) => () => void;

export interface MapCanvasProps {
  aim: CameraAim;
  /** Tilted, with terrain, sky and buildings. */
  threeD?: boolean;
  /** The edges that controls cover, in points. The aim, the compass and the credit stay clear. */
  padding?: Edges;
  /** How far above the view's bottom edge the credit stands; by default, the padding there. */
  creditBottom?: number;
  carFeed?: CarFeed;
  routes?: readonly Route[];
  selectedRouteId?: string;
  pin?: LatLon;
  /** Lines to pick out, such as a new road, encoded at precision 6. */
  highlights?: readonly string[];
  /** The user moved the map, so the owner should set the aim to `free`. */
  onMovedByUser?(): void;
  onLongPress?(point: LatLon): void;
  onRoutePress?(routeId: string): void;
  style?: StyleProp<ViewStyle>;
}
