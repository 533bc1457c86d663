import type { RegionMap } from '../../format/regionMap';
import { classOf, isMainLine, isRamp } from '../../graph/arcs';
import { graphOf } from '../../graph/roadGraph';
import type { Gantry, RoadGraph } from '../../graph/types';
import { straightOn } from '../../maneuvers/arcs';
import { MAIN_LINE_NAME_REACH_M, interchangeOf } from '../../maneuvers/describe';
import { PHRASES } from '../../text/phrases';
import { labelOf, shortInterchange, withoutRemark, type RoadLabel } from '../../text/roadNames';
import { roadsOff, roadsReached } from '../fork';
import { junctionsOf } from '../section';
import type { RouteJunction } from '../types';
import type { Sign } from './types';

// Signs are in Chinese whatever the app's language, as the ones over the road are.

export type SignText = Omit<Sign, 'arrowDeg' | 'taken'>;

/** A nameless road is signed as the first named one that it runs into within this distance. */
const NAME_REACH_M = 600;
const MOST_PLACES = 2;

function labelAhead(graph: RoadGraph, arc: number): RoadLabel {
  const reachM = isMainLine(graph, arc) ? MAIN_LINE_NAME_REACH_M : NAME_REACH_M;
  const labels = straightOn(graph, arc, reachM).map((next) => labelOf(graph.road(next)));
  const named = labels.filter(({ written }) => written);
  return named.find(({ written }) => !written.endsWith('橋')) ?? named[0] ?? labels[0];
}

/** The roads that a way leads onto, as one label and one direction. */
function leadOf(map: RegionMap, way: number, roads = roadsReached(graphOf(map), way)) {
  const graph = graphOf(map);
  const reached = [...roads].sort((a, b) => classOf(graph, a) - classOf(graph, b));
  const [best = way] = reached;
  const label = labelAhead(graph, best);
  const courses = reached
    .filter((arc) => classOf(graph, arc) === classOf(graph, best))
    .flatMap((arc) => junctionsOf(map).courseOf(arc) ?? []);
  const bounds = new Set(courses.map(({ bound }) => bound));
  const [bound] = bounds;
  const tagged = graph.road(way).destinations;
  // A ramp to both directions of a road names one place for each.
  const derived = courses.flatMap(({ places }) => (courses.length > 1 ? places.slice(-1) : places));
  return {
    label,
    onHighway: isMainLine(graph, best),
    bound: bound && bounds.size === 1 ? PHRASES.zh.compass[bound] : undefined,
    places: (tagged.length > 0 ? tagged : derived).map((name) => withoutRemark(name.zh)),
    tagged: tagged.length > 0,
  };
}

type Lead = ReturnType<typeof leadOf>;
type LeadsTo = RouteJunction['leadsTo'];

/** A ramp may lead to many roads. The route's sign names the one that its step does. */
function asTold(lead: Lead, leadsTo: LeadsTo): Lead {
  if (!leadsTo) return lead;
  const { roadName, shield, bound, toward } = leadsTo;
  const isSameRoad = lead.label.written === roadName;
  const ownPlaces = isSameRoad || lead.tagged ? lead.places : [];
  return {
    ...lead,
    label: { written: roadName, shield },
    onHighway: Boolean(bound) || (lead.onHighway && isSameRoad),
    bound: bound && PHRASES.zh.compass[bound],
    places: toward?.map(({ zh }) => withoutRemark(zh)) ?? ownPlaces,
  };
}

/** A place that the voice gives for the route's way must not stand over another. */
function withoutPlacesOf(lead: Lead, leadsTo: LeadsTo): Lead {
  const isTold = (place: string) => leadsTo?.toward?.some(({ zh }) => zh === place);
  return lead.tagged ? lead : { ...lead, places: lead.places.filter((place) => !isTold(place)) };
}

const listed = (places: string[]) => [...new Set(places)].slice(0, MOST_PLACES).join(' ');
/** A shield says 國道1號 already. */
const besideShield = ({ written, shield }: RoadLabel) =>
  shield && written.includes(shield.ref) ? '' : written;

/** The signs over the branches of a fork. */
export function forkSigns(
  map: RegionMap,
  { inArc: approach, outArc, leadsTo }: Pick<RouteJunction, 'inArc' | 'outArc' | 'leadsTo'>,
  branches: number[]
): SignText[] {
  const graph = graphOf(map);
  const leads = branches.map((branch) => {
    const lead = leadOf(map, branch, roadsOff(graph, approach, branch));
    return branch === outArc ? asTold(lead, leadsTo) : withoutPlacesOf(lead, leadsTo);
  });
  const exitNames = branches.map((branch) => exitOf(graph, approach, branch).interchange);
  return leads.map((lead, index) => {
    // A place that another main line leads to as well does not help to choose. Nor does one that a
    // slip road to the right serves, though a car could still turn that way at the lights.
    const elsewhere = leads.flatMap((other, at) =>
      at !== index && (other.onHighway || (at > index && !lead.onHighway)) ? other.places : []
    );
    elsewhere.push(...exitNames.filter((_, at) => at !== index));
    const own = lead.places.filter((place) => lead.tagged || !elsewhere.includes(place));
    const places = own.length === 0 && lead.onHighway ? lead.places : own;
    return branchSign(graph, approach, branches[index], { ...lead, places });
  });
}

function exitOf(graph: RoadGraph, approach: number, branch: number) {
  const exit = isMainLine(graph, approach) && isRamp(graph, branch) && interchangeOf(graph, branch);
  const { name, exitNumber = '' } = exit || {};
  return { interchange: name ? shortInterchange(name).zh : '', exitNumber };
}

function branchSign(graph: RoadGraph, approach: number, branch: number, lead: Lead): SignText {
  const { label, onHighway, bound, places, tagged } = lead;
  const { interchange, exitNumber } = exitOf(graph, approach, branch);

  // A local interchange is named after the place that it serves.
  const title = listed(
    interchange && !(onHighway && label.written) && !tagged ? [interchange, ...places] : places
  );
  const isLocal = !onHighway && !isMainLine(graph, approach) && !isRamp(graph, approach);
  const isCityExpressway = onHighway && !label.shield && !interchange;
  if ((isLocal || isCityExpressway) && !tagged) return roadSign(lead);
  const road = title && !label.written.startsWith(title) ? besideShield(label) : '';
  const caption = title.includes(interchange)
    ? [exitNumber && `出口 ${exitNumber}`, road].filter(Boolean).join('・')
    : `${exitNumber} ${interchange}`.trim();
  return { shield: label.shield, bound, title: title || label.written, caption };
}

/** The sign for one road out of an intersection. */
export function streetSign(
  map: RegionMap,
  way: number,
  isTaken: boolean,
  leadsTo: LeadsTo
): SignText {
  return roadSign((isTaken ? asTold : withoutPlacesOf)(leadOf(map, way), leadsTo));
}

function roadSign({ label, bound, places }: Lead): SignText {
  const { shield } = label;
  const title = besideShield(label);
  if (!title) return { shield, bound, title: listed(places) || label.written, caption: '' };
  return { shield, bound, title, caption: places.length > 0 ? `往 ${listed(places)}` : '' };
}

export function gantrySign(graph: RoadGraph, { arc, from, to, fareTwd }: Gantry): SignText {
  const fare = fareTwd ? `${fareTwd} 元` : '';
  return {
    shield: labelOf(graph.road(arc)).shield,
    title: `電子收費 ${fare}`.trim(),
    caption: from && to ? `${withoutRemark(from)} – ${withoutRemark(to)}` : '',
  };
}
