import type { Watch } from '@shunlu/engine/alerts/cameras';
import { bearingDeg, turnDeg } from '@shunlu/engine/geo/point';
import { classOf, hasFlag, isMainLine } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag, type Road, type RoadGraph } from '@shunlu/engine/graph/types';
import { followRoad, isSameRoad, type Way } from './follow';
import { readPlace, type PlaceHints } from './place';
import type { CameraRecord } from './record';

/** A listed position is often the nearest door's, and a freeway's that of a kilometre post. */
const SEARCH_M = 150;
const FREEWAY_SEARCH_M = 250;
/** A road that the text doesn't name is taken only if it is this close. */
const UNNAMED_SEARCH_M = 60;
const ROADSIDE_M = 40;
/** A road that fits within this of the best one is watched too: in doubt, alert. */
const DOUBT_M = 8;
/** At a crossing, the order and the spelling of the two names prove little. */
const CROSS_ROAD_DOUBT_M = 50;
/** The widest median, viaduct or canal between the two carriageways of one road. */
const MEDIAN_M = 80;
/** A heading further than this from a compass word neither agrees nor disagrees with it. */
const CLEAR_DEG = 70;
/** 南向 on a numbered road means toward its south end, whichever way it runs just here. */
const NUMBERED_ROAD_M = 3000;
const FREEWAY_M = 100_000;

/** A place on a carriageway where a camera may stand. */
export interface Spot {
  arc: number;
  offsetM: number;
  headingDeg: number;
  /** The distance to it, plus some metres for each way in which it differs from the record. */
  misfitM: number;
  /** The text names this road, or the position is right on it. */
  sure: boolean;
}

export interface Tie extends Watch {
  headingDeg: number;
  /** Its limit can be shown as the road's. */
  informsRoad: boolean;
}

const apartDeg = (a: number, b: number) => Math.abs(turnDeg(a, b));

function kindMisfitM(road: Road, mainLine: boolean, hints: PlaceHints, limitKmh = road.limitKmh) {
  const isRamp = (road.flags & RoadFlag.ramp) !== 0;
  const misfits: [applies: boolean, metres: number][] = [
    [road.roadClass >= RoadClass.alley, 40],
    [road.roadClass >= RoadClass.unclassified, 10],
    [isRamp && !(hints.onRamp && limitKmh <= 50), 25],
    [!mainLine && limitKmh >= 80, 60],
    // A few freeway rows stand on ramps, and only their limit tells.
    [mainLine && limitKmh <= 50 && road.limitKmh >= 80, 80],
    [hints.deck === 'above' && road.level <= 0, 40],
    [hints.deck === 'below' && (mainLine || road.level > 0), 80],
    [hints.atCrossing && mainLine && road.level > 0, 20],
    [!hints.inTunnel && road.level < 0, 15],
  ];
  return misfits.reduce((sum, [applies, metres]) => sum + (applies ? metres : 0), 0);
}

/** The carriageways near a record, best fit first. */
export function spotsFor(graph: RoadGraph, record: CameraRecord): Spot[] {
  const hints = readPlace(record.place);
  const hits = graph
    .edgesNear(record, hints.freeway ? FREEWAY_SEARCH_M : SEARCH_M)
    .map((hit) => ({ ...hit, mention: hints.mentionOf(graph.road(hit.edge * 2)) }))
    .filter(
      ({ mention, distanceM }) => mention >= 0 || (!hints.freeway && distanceM <= UNNAMED_SEARCH_M)
    );
  // In 中華路與自強路口, the camera is on the first road.
  const firstMention = Math.min(...hits.map(({ mention }) => (mention < 0 ? Infinity : mention)));

  return hits
    .flatMap(({ edge, mention, distanceM, offsetM, headingDeg }) => {
      const nameM = mention === firstMention ? 0 : mention >= 0 ? 20 : 40;
      const crosswise = record.facings.map(
        (facing) => Math.abs(apartDeg(facing.headingDeg, headingDeg) - 90) < 30
      );
      const axisM = !hints.freeway && crosswise.length > 0 && crosswise.every(Boolean) ? 30 : 0;
      return [edge * 2, edge * 2 + 1].filter(graph.isDrivable).map((arc) => ({
        arc,
        offsetM: Math.round(arc & 1 ? Math.max(0, graph.line(arc).lengthM - offsetM) : offsetM),
        headingDeg: (headingDeg + (arc & 1) * 180) % 360,
        misfitM:
          distanceM +
          nameM +
          axisM +
          kindMisfitM(graph.road(arc), isMainLine(graph, arc), hints, record.limitKmh),
        sure: mention >= 0 || (distanceM <= ROADSIDE_M && classOf(graph, arc) < RoadClass.alley),
      }));
    })
    .sort((a, b) => a.misfitM - b.misfitM || a.arc - b.arc);
}

function overallHeadingDeg(graph: RoadGraph, start: number, reachM: number): number {
  const lastArc = (way: Way) => [...followRoad(graph, start, way, reachM)].at(-1)?.arc ?? start;
  const endOf = (arc: number) => graph.nodePoint(graph.arcHead[arc]);
  return bearingDeg(endOf(lastArc('back') ^ 1), endOf(lastArc('on')));
}

/** 1 if a carriageway's traffic goes the way that a compass word says, -1 if not, 0 if unclear. */
function agreement(graph: RoadGraph, spot: Spot, statedDeg: number): number {
  const verdict = (headingDeg: number, clearDeg: number) => {
    const offDeg = apartDeg(headingDeg, statedDeg);
    return offDeg < clearDeg ? 1 : offDeg > 180 - clearDeg ? -1 : 0;
  };
  const { roadClass, refs } = graph.road(spot.arc);
  if (roadClass === RoadClass.motorway) {
    return isMainLine(graph, spot.arc)
      ? verdict(overallHeadingDeg(graph, spot.arc, FREEWAY_M), 90)
      : 0;
  }
  const overall =
    refs.length > 0 ? verdict(overallHeadingDeg(graph, spot.arc, NUMBERED_ROAD_M), CLEAR_DEG) : 0;
  return Math.sign(verdict(spot.headingDeg, CLEAR_DEG) + overall);
}

/** The other road of a crossing, unless the direction tells that it is not the camera's. */
function crossRoad(graph: RoadGraph, { place, facings }: CameraRecord, spots: Spot[], best: Spot) {
  if (!readPlace(place).atCrossing || isMainLine(graph, best.arc)) return undefined;
  const offAxisDeg = ({ headingDeg }: Spot) =>
    90 - Math.abs(apartDeg(headingDeg, facings[0]?.headingDeg ?? headingDeg) - 90);
  return spots.find(
    (spot) =>
      spot.sure &&
      spot.misfitM <= best.misfitM + CROSS_ROAD_DOUBT_M &&
      classOf(graph, spot.arc) <= RoadClass.tertiary &&
      !isMainLine(graph, spot.arc) &&
      Math.abs(apartDeg(spot.headingDeg, best.headingDeg) - 90) < 50 &&
      offAxisDeg(spot) <= offAxisDeg(best)
  );
}

/** The carriageways that a camera watches; none if its road is not near. */
export function tieCamera(graph: RoadGraph, record: CameraRecord): Tie[] {
  const spots = spotsFor(graph, record);
  const best = spots.find(({ sure }) => sure);
  if (!best) return [];
  const other = crossRoad(graph, record, spots, best);
  const doubtful = other ? tiesOnRoad(graph, record, spots, other) : [];
  return [
    ...tiesOnRoad(graph, record, spots, best),
    ...doubtful.map((tie) => ({ ...tie, informsRoad: false })),
  ];
}

/** The watched directions and decks of the road that `best` is on. */
function tiesOnRoad(graph: RoadGraph, record: CameraRecord, spots: Spot[], best: Spot): Tie[] {
  const opposites = spots.filter(
    (spot) =>
      apartDeg(spot.headingDeg, best.headingDeg) > 135 && spot.misfitM < best.misfitM + MEDIAN_M
  );
  const opposite =
    opposites.find(({ arc }) => arc === (best.arc ^ 1)) ??
    opposites.find(({ arc }) => isSameRoad(graph, arc, best.arc)) ??
    opposites.find(({ arc }) => graph.road(arc).roadClass === graph.road(best.arc).roadClass);

  const onOneRamp =
    hasFlag(graph, best.arc, RoadFlag.ramp) &&
    record.facings.length === 1 &&
    !graph.isDrivable(best.arc ^ 1);
  const sides = [best, (!onOneRamp && opposite) || []].flat().map((spot) => {
    const verdicts = record.facings.map(({ headingDeg }) => agreement(graph, spot, headingDeg));
    const most = Math.max(...verdicts);
    return {
      spot,
      verdict: most,
      facing: most > 0 ? record.facings[verdicts.indexOf(most)] : undefined,
    };
  });
  const clearest = Math.max(...sides.map(({ verdict }) => verdict));
  const watched = sides.filter(({ verdict }) => record.facings.length > 1 || verdict === clearest);

  return watched.flatMap(({ spot: main, facing }) => {
    const otherDeck = spots.find(
      (spot) =>
        spot.misfitM <= main.misfitM + DOUBT_M &&
        apartDeg(spot.headingDeg, main.headingDeg) < 30 &&
        (graph.road(spot.arc).level !== graph.road(main.arc).level ||
          isMainLine(graph, spot.arc) !== isMainLine(graph, main.arc))
    );
    const statedKmh = facing?.limitKmh ?? record.limitKmh;
    return [main, otherDeck ?? []].flat().map(({ arc, offsetM, headingDeg, sure }) => {
      const road = graph.road(arc);
      const limitKmh = statedKmh ?? road.limitKmh;
      // A ramp's 40 must not become a main line's limit, nor a new road's 70 an alley's.
      const plausible = isMainLine(graph, arc)
        ? road.roadClass !== RoadClass.motorway || limitKmh >= road.limitKmh - 30
        : limitKmh <= road.limitKmh + 20;
      const informsRoad = arc === main.arc && sure && plausible && statedKmh !== undefined;
      return { arc, offsetM, headingDeg, limitKmh, informsRoad };
    });
  });
}
