import type { Bounds, LatLon } from '@shunlu/engine/geo/point';
import type { Congestion } from '@shunlu/engine/routing/types';
import type { Language } from '@shunlu/engine/text/language';
import type { TileSection } from '@shunlu/engine/tiles/schema';
import type { en } from '@/locales/map';
import type { SavedPlace } from '@/modules/places/savedPlace';

// All that passes between the app and the web view that draws the map. On a phone it goes as JSON,
// so an absent value is null: undefined would vanish from a change.

export type CameraAim =
  /** Heading up behind the car, zoomed by its speed. With no car on the map, all of the map. */
  | { mode: 'follow' }
  | { mode: 'fit'; bounds: Bounds }
  | { mode: 'point'; point: LatLon; spanM: number }
  /** Wherever the user's fingers left it. */
  | { mode: 'free' };

export interface Edges {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface RouteShape {
  id: string;
  polyline: string;
  distanceM: number;
  congestion: Omit<Congestion, 'polyline'>[];
  stepsAtM: number[];
}

export interface Scene {
  /** The checksums of the installed regions' sections. */
  archives: Record<TileSection, string[]>;
  coverage: Bounds[];
  cameras: (LatLon & { limitKmh: number })[];
  saved: Pick<SavedPlace, 'lat' | 'lon' | 'name' | 'category'>[];
  routes: RouteShape[];
  selectedRouteId: string | null;
  highlights: readonly string[];
  pin: LatLon | null;
  aim: CameraAim;
  padding: Edges;
  creditBottom: number;
  threeD: boolean;
  night: boolean;
  hot: boolean;
  visible: boolean;
  language: Language;
  textScale: number;
  words: typeof en;
}

export interface CarFix extends LatLon {
  headingDeg?: number;
  speedMs: number;
  travelledM?: number;
  stepIndex?: number;
}

/** Where the camera is. `focusX` and `focusY` place its centre on the view, from 0 to 1. */
export interface Pose extends LatLon {
  zoom: number;
  bearing: number;
  pitch: number;
  focusX: number;
  focusY: number;
}

/** What the app tells the view. */
export interface ViewCommands {
  /** Begins with a whole scene. `left` is where the user had moved an earlier view to. */
  open(scene: Scene, car: CarFix | null, left: Pose | null): void;
  change(scene: Partial<Scene>): void;
  moveCar(car: CarFix | null): void;
}

/** What the view asks of the app. */
export interface ViewRequests {
  readArchive(checksum: string, offset: number, length: number): Promise<string>;
  /** A tile could not be read or unpacked, so an installed map may be damaged. */
  onUnreadable(): void;
  /** The view has started, or the system has reloaded it, and it knows nothing. */
  onStarted(): void;
  onMovedByUser(): void;
  onLeftAt(pose: Pose): void;
  onLongPress(point: LatLon): void;
  onRoutePress(routeId: string): void;
}
