import { lastAtMost } from '../geo/line';
import type { RoadGraph } from '../graph/types';
import type { RoutePath } from '../routing/types';
import type { Name } from '../text/language';
import { labelOf, numberLabel } from '../text/roadNames';
import type { Notice } from '../text/spoken';
import type { TripProgress } from './types';

/** A driver is told how long the road goes on when it is at least this far. */
const LONG_STRETCH_M = 5000;
const SAMPLES = 12;
const MOST_SAMPLES = 9;

function usual(names: (Name | undefined)[]): Name | undefined {
  const countOf = ({ zh }: Name) => names.filter((other) => other?.zh === zh).length;
  return names.find((name) => name && countOf(name) >= MOST_SAMPLES);
}

/** A highway takes a new name in each town, so it is called what holds for most of the way. */
export function longStretchNotice(
  graph: RoadGraph,
  { arcs, arcEndM }: RoutePath,
  { travelledM, toStepM }: TripProgress
): Notice | undefined {
  if (toStepM < LONG_STRETCH_M) return undefined;
  const labels = Array.from({ length: SAMPLES }, (_, sample) => {
    const atM = travelledM + (toStepM * (sample + 0.5)) / SAMPLES;
    return labelOf(graph.road(arcs[lastAtMost(arcEndM, atM) + 1]));
  });
  const road =
    usual(labels.map(({ spoken }) => spoken)) ??
    usual(labels.map(({ shield }) => shield && numberLabel(shield).spoken));
  return { type: 'longStretch', road, distanceM: toStepM };
}
