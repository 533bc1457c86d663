/** A junction or gantry on a route that has a picture. Plain JSON. */
export interface RouteJunction {
  id: string;
  kind: 'ramp' | 'intersection' | 'toll';
  /** Metres from the route's start. */
  atM: number;
  /** The step whose manoeuvre it shows. A main-line fork or gantry being passed has none. */
  stepIndex?: number;
  /** The arcs by which the route comes and goes. */
  inArc: number;
  outArc: number;
  /** Names the operator's own image, where there is one. */
  imageKey?: string;
}
