import { PackageError } from '../../format/bytes';
import type { RegionMap } from '../../format/regionMap';
import { classOf, hasFlag, isOneWay, isRamp, isTunnel, lengthOfM, levelOf } from '../../graph/arcs';
import { graphOf } from '../../graph/roadGraph';
import { NodeFlag, RoadClass, RoadFlag, type RoadGraph } from '../../graph/types';
import { straightOn } from '../../maneuvers/arcs';
import { standingOf } from '../../maneuvers/choice';
import { CLIMB_M, runsAlongside, structureAfter } from '../../maneuvers/decks';
import { approachViewpoint, gantryViewpoint, type Viewpoint } from '../approach';
import { branchesOf } from '../fork';
import { armsOf, type Arm } from '../intersection';
import { junctionsOf } from '../section';
import type { RouteJunction, Setting } from '../types';
import { curveOf, lanesOf, viaductOver } from './roads';
import { forkSigns, gantrySign, streetSign } from './signs';
import { CURVE_STEP_M } from './types';
import type { Branch, CarriagewayScene, IntersectionScene, Scene, Street } from './types';

type Passage = Pick<RouteJunction, 'kind' | 'inArc' | 'outArc' | 'leadsTo'>;

/** How much of each road a picture shows. */
const BRANCH_M = 480;
const STREET_M = 200;
/** A bridge as long as this is driven as a viaduct is. */
const LONG_BRIDGE_M = 150;
const MOST_SIGNS = 3;

const DECK_CAPTIONS = { up: '高架', bridge: '上橋', under: '地下道', ground: '平面' };

/** What a driver sees on the way through a junction, from the map's own data. */
export function sceneOf(map: RegionMap, passage: Passage): Scene {
  if (passage.kind === 'toll') return gantryScene(map, passage);
  return passage.kind === 'ramp' ? forkScene(map, passage) : intersectionScene(map, passage);
}

const seedOf = ({ lat, lon, headingDeg }: Viewpoint) =>
  Math.round((lat + lon * 7) * 1e4 + headingDeg);

function surroundingsOf(map: RegionMap, arc: number) {
  const viewpoint = approachViewpoint(graphOf(map), arc);
  const setting = junctionsOf(map).approachOf(arc)?.setting ?? 'plain';
  return { viewpoint, seed: seedOf(viewpoint), setting };
}

function carriagewayOf(graph: RoadGraph, arc: number) {
  const isElevated =
    hasFlag(graph, arc, RoadFlag.viaduct) ||
    (hasFlag(graph, arc, RoadFlag.bridge) && lengthOfM(graph, arc) >= LONG_BRIDGE_M);
  return {
    highway: classOf(graph, arc) <= RoadClass.trunk || isElevated,
    deck: isTunnel(graph, arc) ? 'tunnel' : isElevated ? 'elevated' : 'ground',
    oncoming: !isOneWay(graph, arc) ? 'beside' : isRamp(graph, arc) ? 'none' : 'divided',
  } as const;
}

function riseOf(
  graph: RoadGraph,
  approach: number,
  branch: number,
  setting: Setting
): Branch['rise'] {
  const { deck } = carriagewayOf(graph, approach);
  if (deck === 'tunnel') return 0;
  if (deck === 'ground') {
    const structure = structureAfter(graph, branch);
    const isFast = classOf(graph, branch) <= RoadClass.trunk;
    // A main line crosses its rivers, and a freeway enters its hills, on the level.
    if (structure === 'under') return isFast || setting === 'hills' ? 0 : -1;
    const isThrough =
      isFast && !isRamp(graph, branch) && classOf(graph, approach) <= RoadClass.trunk;
    return structure === 'up' || (structure && !isThrough) ? 1 : 0;
  }
  const ahead = straightOn(graph, branch, BRANCH_M);
  const lands = ahead.some((arc) => !hasFlag(graph, arc, RoadFlag.viaduct | RoadFlag.bridge));
  if (ahead.some((arc) => levelOf(graph, arc) > levelOf(graph, approach)) && !lands) return 1;
  return lands && isRamp(graph, branch) ? -1 : 0;
}

function tunnelAlong(graph: RoadGraph, branch: number): number | undefined {
  let atM = 0;
  for (const arc of straightOn(graph, branch, CLIMB_M)) {
    if (isTunnel(graph, arc)) return atM;
    atM += lengthOfM(graph, arc);
  }
  return undefined;
}

function forkScene(map: RegionMap, passage: Passage): CarriagewayScene {
  const { inArc, outArc } = passage;
  const graph = graphOf(map);
  const { viewpoint, seed, setting } = surroundingsOf(map, inArc);
  const carriageway = carriagewayOf(graph, inArc);
  const arcs = branchesOf(graph, inArc);
  if (!arcs.includes(outArc)) throw new PackageError('damaged', 'the map has no such fork');
  const best = Math.min(...arcs.map((arc) => standingOf(graph, arc)));
  const rises = arcs.map((arc) => riseOf(graph, inArc, arc, setting));
  const partsInHeight = new Set(rises).size > 1;
  // Beside a street, the ramp to a freeway is the lesser way, whatever its class.
  const isMain = (arc: number) =>
    arcs.some((other) => isRamp(graph, other) !== isRamp(graph, arc))
      ? !isRamp(graph, arc)
      : standingOf(graph, arc) === best;
  const branches = arcs.map((arc, index): Branch => ({
    lanes: lanesOf(graph, arc),
    main: isMain(arc),
    taken: arc === outArc,
    curve: curveOf(graph, arc, viewpoint.headingDeg, BRANCH_M),
    rise: partsInHeight ? rises[index] : 0,
    tunnelAtM: carriageway.deck === 'tunnel' ? undefined : tunnelAlong(graph, arc),
  }));

  const isStacked = runsAlongside(graph, arcs[0], arcs[1]);
  const mains = branches.filter(({ main }) => main);
  const ahead = mains.length === 1 ? branches.indexOf(mains[0]) : (arcs.length - 1) / 2;
  const signs = forkSigns(map, passage, arcs).map((text, index) => {
    const arc = arcs[index];
    const structure = structureAfter(graph, arc);
    if (partsInHeight && !carriageway.highway && (isStacked || rises[index] < 0)) {
      const deck = DECK_CAPTIONS[structure ?? 'ground'];
      if (!text.title) text.title = deck;
      else if (!text.title.includes(deck)) text.caption = `${deck} ${text.caption}`.trim();
    }
    return { ...text, arrowDeg: 45 * Math.sign(index - ahead), taken: arc === outArc };
  });
  const together = branches.reduce((sum, { lanes }) => sum + lanes, 0);
  const lanes = graph.road(inArc).laneCount > 0 ? lanesOf(graph, inArc) : together;
  return { kind: 'ramp', seed, setting, signs, lanes, ...carriageway, branches };
}

function gantryScene(map: RegionMap, { inArc }: Passage): CarriagewayScene {
  const graph = graphOf(map);
  const index = graph.gantries.findIndex(({ arc }) => arc === inArc);
  if (index < 0) throw new PackageError('damaged', 'the map has no such gantry');
  const gantry = graph.gantries[index];
  const viewpoint = gantryViewpoint(graph, gantry);
  const whole = curveOf(graph, inArc, viewpoint.headingDeg, gantry.offsetM + BRANCH_M);
  const ahead = whole.slice(Math.min(Math.floor(gantry.offsetM / CURVE_STEP_M), whole.length - 1));
  const lanes = lanesOf(graph, inArc);
  return {
    kind: 'toll',
    seed: seedOf(viewpoint),
    setting: junctionsOf(map).gantrySetting(index),
    signs: [{ ...gantrySign(graph, gantry), taken: true }],
    lanes,
    ...carriagewayOf(graph, inArc),
    branches: [
      { lanes, main: true, taken: true, curve: ahead.map((deg) => deg - ahead[0]), rise: 0 },
    ],
  };
}

function intersectionScene(map: RegionMap, { inArc, outArc, leadsTo }: Passage): IntersectionScene {
  const graph = graphOf(map);
  const { viewpoint, seed, setting } = surroundingsOf(map, inArc);
  const isShown = (arc: number) => arc === outArc || classOf(graph, arc) <= RoadClass.alley;
  const arms = armsOf(graph, inArc)
    .map((arm) => ({ ...arm, arcs: arm.arcs.filter(isShown) }))
    .filter(({ arcs }) => arcs.length > 0);
  if (arms[0]?.angleDeg !== -180) arms.unshift({ angleDeg: -180, arcs: [] });
  arms[0].arcs.unshift(inArc ^ 1);

  const widest = (arcs: number[]) =>
    Math.max(0, ...arcs.filter(graph.isDrivable).map((arc) => lanesOf(graph, arc)));
  const streets = arms.map(({ angleDeg, arcs }, index): Street => ({
    angleDeg,
    lanesIn: index === 0 ? lanesOf(graph, inArc) : widest(arcs.map((arc) => arc ^ 1)),
    lanesOut: widest(arcs),
    divided: arcs.filter((arc) => isOneWay(graph, arc)).length > 1,
    taken: arcs.includes(outArc),
    curve: index === 0 ? [0] : curveOf(graph, arcs[0], viewpoint.headingDeg + angleDeg, STREET_M),
  }));

  const wayOf = ({ arcs }: Arm) =>
    arcs.includes(outArc)
      ? outArc
      : arcs.filter(graph.isDrivable).sort((a, b) => classOf(graph, a) - classOf(graph, b))[0];
  const signs = arms
    .map((arm) => ({ way: wayOf(arm), arrowDeg: Math.round(arm.angleDeg / 45) * 45 }))
    .filter(({ way }, index) => way === outArc || (index > 0 && way !== undefined))
    .sort((a, b) => classOf(graph, a.way) - classOf(graph, b.way))
    .map(({ way, arrowDeg }) => {
      const taken = way === outArc;
      return { ...streetSign(map, way, taken, leadsTo), arrowDeg, taken };
    })
    .filter(({ title, taken }) => title || taken)
    .sort((a, b) => Number(b.taken) - Number(a.taken))
    .slice(0, MOST_SIGNS)
    .sort((a, b) => a.arrowDeg - b.arrowDeg);

  const isSignalled = (graph.nodeFlags[graph.arcHead[inArc]] & NodeFlag.signal) !== 0;
  return {
    kind: 'intersection',
    seed,
    setting,
    signs,
    streets,
    signals: isSignalled || streets.length > 3 || setting === 'town' || setting === 'city',
    laneArrows: graph.road(inArc).lanes?.map(({ arrows, forCars }) => (forCars ? [...arrows] : [])),
    viaductDeg: viaductOver(graph, viewpoint, levelOf(graph, inArc)),
  };
}
