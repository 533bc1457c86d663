import { RoadClass, RoadFlag, type RoadNetwork } from '@shunlu/engine/graph/types';
import type { CutRoads } from './edges';
import type { Profile } from './tags/profile';

/** A region's finished network, while what is known of each edge is still being added to. */
export interface Draft extends RoadNetwork, CutRoads {
  /** Each edge's `RoadFlag`s: those of its tags, then those that its surroundings show. */
  flags: Uint16Array;
  profile(arc: number): Profile;
  has(arc: number, flag: number): boolean;
  isDrivable(arc: number): boolean;
  /** A freeway's own carriageway, not a ramp. */
  isFreeway(arc: number): boolean;
  arcsAfter(arc: number): number[];
  lengthM(arc: number): number;
  edgesWhere(test: (arc: number) => boolean): number[];
}

export function startDraft(network: RoadNetwork, cut: CutRoads): Draft {
  const flags = Uint16Array.from(cut.edges, ({ way }) => way.profile.flags);
  const profile = (arc: number) => cut.edges[arc >> 1].way.profile;
  const has = (arc: number, flag: number) => (flags[arc >> 1] & flag) !== 0;
  const isDrivable = (arc: number) => has(arc, 1 << (arc & 1));
  return {
    ...network,
    ...cut,
    flags,
    profile,
    has,
    isDrivable,
    isFreeway: (arc) => !has(arc, RoadFlag.ramp) && profile(arc).roadClass === RoadClass.motorway,
    arcsAfter: (arc) =>
      [...network.arcsFrom(network.arcHead[arc])].filter(
        (next) => next !== (arc ^ 1) && isDrivable(next)
      ),
    lengthM: (arc) => network.edgeLengthDm[arc >> 1] / 10,
    edgesWhere: (test) => [...flags.keys()].filter((edge) => test(edge * 2)),
  };
}
