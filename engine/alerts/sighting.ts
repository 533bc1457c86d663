import { nearestOnLine, pointAlong } from '../geo/line';
import { bearingDeg, distanceM, turnDeg, type LatLon } from '../geo/point';
import { classOf, isMainLine, levelOf } from '../graph/arcs';
import { RoadClass, type RoadGraph } from '../graph/types';
import type { Stretch } from '../matching/roadAhead';
import type { SpeedCamera } from './cameras';

/** A camera this close to the road ahead stands beside it, whichever road it was tied to. */
const ROADSIDE_M = 35;
/** Traffic whose heading differs by more than this is going another way. */
const SAME_WAY_DEG = 40;
/** A compass word in a camera list is far rougher than a road's own heading. */
const SAME_COMPASS_WAY_DEG = 90;

/** What the driver has in front of the car. */
export interface Outlook {
  graph: RoadGraph;
  car: LatLon;
  headingDeg: number;
  /** The route, or else the road straight on. Empty off the roads. */
  ahead: readonly Stretch[];
  /** How far off the route's next manoeuvre is, where it leaves this road. */
  turnOffM: number;
}

export interface Sighting {
  distanceM: number;
  limitKmh: number;
}

/** A main line is walled off from the ramps and streets beside it, as a viaduct is from those below. */
function shareDeck(graph: RoadGraph, a: number, b: number): boolean {
  const isFreeway = (arc: number) => classOf(graph, arc) === RoadClass.motorway;
  return (
    levelOf(graph, a) === levelOf(graph, b) &&
    isMainLine(graph, a) === isMainLine(graph, b) &&
    isFreeway(a) === isFreeway(b)
  );
}

/** The camera's limit for a car on this heading and deck, unless it is known not to watch it. */
function limitFor(graph: RoadGraph, camera: SpeedCamera, headingDeg: number, arc?: number) {
  if (camera.watches.length === 0) {
    const offDeg = Math.abs(turnDeg(headingDeg, camera.headingDeg ?? headingDeg));
    return offDeg <= SAME_COMPASS_WAY_DEG ? camera.limitKmh : undefined;
  }
  // Off the roads nothing tells that the car is on a cross street, so it is in doubt.
  const mostDeg = arc === undefined ? SAME_COMPASS_WAY_DEG : SAME_WAY_DEG;
  return camera.watches.find((watch) => {
    const watched = pointAlong(graph.line(watch.arc), watch.offsetM);
    return (
      Math.abs(turnDeg(headingDeg, watched.headingDeg)) <= mostDeg &&
      (arc === undefined || shareDeck(graph, arc, watch.arc))
    );
  })?.limitKmh;
}

export function onRoadAhead(
  { watches }: SpeedCamera,
  ahead: readonly Stretch[]
): Sighting | undefined {
  for (const { arc, startM } of ahead) {
    for (const watch of watches) {
      if (watch.arc === arc && startM + watch.offsetM >= 0) {
        return { distanceM: startM + watch.offsetM, limitKmh: watch.limitKmh };
      }
    }
  }
  return undefined;
}

/** Where the next `rangeM` of road come closest to a camera, if they pass beside it. */
function closestPass(camera: SpeedCamera, { graph, ahead }: Outlook, rangeM: number) {
  let closest: { arc: number; alongM: number; headingDeg: number } | undefined;
  let leastM = ROADSIDE_M;
  for (const { arc, startM } of ahead) {
    if (startM > rangeM + ROADSIDE_M) break;
    const { distanceM: asideM, offsetM, headingDeg } = nearestOnLine(graph.line(arc), camera);
    if (asideM > leastM) continue;
    leastM = asideM;
    closest = { arc, alongM: startM + offsetM, headingDeg };
  }
  return closest;
}

/**
 * Whether a camera concerns the driver. One on or beside the next `rangeM` of road does, round any
 * bend. So does any other within `coneDeg` of the heading, unless the route turns off before it.
 * Neither does if it is known to watch the other direction or another deck.
 */
export function sight(
  camera: SpeedCamera,
  outlook: Outlook,
  rangeM: number,
  coneDeg: number
): Sighting | undefined {
  const { graph, car, headingDeg, ahead } = outlook;
  const onRoad = onRoadAhead(camera, ahead);
  if (onRoad && onRoad.distanceM <= rangeM) return onRoad;

  const directM = distanceM(car, camera);
  const pass = onRoad ? undefined : closestPass(camera, outlook, 2 * rangeM);
  if (pass) {
    const limitKmh = limitFor(graph, camera, pass.headingDeg, pass.arc);
    if (limitKmh === undefined || pass.alongM <= 0) return undefined;
    if (pass.alongM <= rangeM) return { distanceM: pass.alongM, limitKmh };
  }

  const inCone = Math.abs(turnDeg(headingDeg, bearingDeg(car, camera))) <= coneDeg;
  if (!inCone || directM > Math.min(rangeM, outlook.turnOffM)) return undefined;
  const limitKmh = limitFor(graph, camera, headingDeg, ahead[0]?.arc);
  return limitKmh === undefined ? undefined : (onRoad ?? { distanceM: directM, limitKmh });
}
