import { turnDeg } from '@shunlu/engine/geo/point';
import { lengthOfM } from '@shunlu/engine/graph/arcs';
import { RoadClass, RoadFlag, type RoadNetwork } from '@shunlu/engine/graph/types';
import type { CutRoads } from './edges';
import type { Profile } from './tags/profile';
import type { RoadWay } from './ways';

/** A region's finished network, while what is known of each edge is still being added to. */
export interface Draft extends RoadNetwork, CutRoads {
  /** Each edge's `RoadFlag`s: those of its tags, then those that its surroundings show. */
  flags: Uint16Array;
  profile(arc: number): Profile;
  has(arc: number, flag: number): boolean;
  isDrivable(arc: number): boolean;
  /** A freeway's own carriageway, not a ramp. */
  isFreeway(arc: number): boolean;
  /** Freeway 1 has a second, elevated road of the same number from Xizhi to Yangmei. */
  isUpperDeck(arc: number): boolean;
  arcsAfter(arc: number): number[];
  /** The ramps that a car can take from a node. */
  rampsFrom(node: number): number[];
  /** The arcs given, then those that follow within a distance over arcs that pass a test. */
  reach(starts: number[], test: (arc: number) => boolean, withinM: number): number[];
  edgesWhere(test: (arc: number) => boolean): number[];
  /** The same edges, gathered by way and in its order. */
  waysWhere(test: (arc: number) => boolean): number[][];
}

const PARALLEL_WITHIN_DEG = 30;

/** Whether two roads run along each other, in either direction. */
export function isParallel(headingDeg: number, otherDeg: number): boolean {
  const turn = Math.abs(turnDeg(headingDeg, otherDeg));
  return Math.min(turn, 180 - turn) <= PARALLEL_WITHIN_DEG;
}

export function startDraft(network: RoadNetwork, cut: CutRoads): Draft {
  const flags = Uint16Array.from(cut.edges, ({ way }) => way.profile.flags);
  const profile = (arc: number) => cut.edges[arc >> 1].way.profile;
  const has = (arc: number, flag: number) => (flags[arc >> 1] & flag) !== 0;
  const isDrivable = (arc: number) => has(arc, 1 << (arc & 1));
  const exits = (node: number) => [...network.arcsFrom(node)].filter(isDrivable);
  const arcsAfter = (arc: number) => exits(network.arcHead[arc]).filter((a) => a !== (arc ^ 1));
  function edgesWhere(test: (arc: number) => boolean): number[] {
    const edges: number[] = [];
    for (let edge = 0; edge < flags.length; edge++) if (test(edge * 2)) edges.push(edge);
    return edges;
  }
  return {
    ...network,
    ...cut,
    flags,
    profile,
    has,
    isDrivable,
    isFreeway: (arc) => !has(arc, RoadFlag.ramp) && profile(arc).roadClass === RoadClass.motorway,
    isUpperDeck: (arc) => /(汐止?五股?|五股?楊梅?)高架/.test(profile(arc).name?.zh ?? ''),
    arcsAfter,
    rampsFrom: (node) => exits(node).filter((arc) => has(arc, RoadFlag.ramp)),
    reach(starts, test, withinM) {
      const reachedAtM = new Map(starts.map((arc) => [arc, 0]));
      for (const [arc, startM] of reachedAtM) {
        const endM = startM + lengthOfM(network, arc);
        for (const next of endM < withinM ? arcsAfter(arc) : []) {
          if (test(next) && !reachedAtM.has(next)) reachedAtM.set(next, endM);
        }
      }
      return [...reachedAtM.keys()];
    },
    edgesWhere,
    waysWhere(test) {
      const edgesOfWay = new Map<RoadWay, number[]>();
      for (const edge of edgesWhere(test).sort((a, b) => cut.edges[a].first - cut.edges[b].first)) {
        const { way } = cut.edges[edge];
        edgesOfWay.set(way, [...(edgesOfWay.get(way) ?? []), edge]);
      }
      return [...edgesOfWay.values()];
    },
  };
}
