import type { Branch, CarriagewayScene } from '../scene/types';
import { LANE_M, Track, clamp, ease, headingOn, stations } from './track';

// Mapped branches all start from one point, so they cannot be drawn as they are. Here they start
// side by side, follow their real curves, and are held apart. Distances are metres from the eye.

export const START = 12;
const OPENS = 19;
export const SPLIT = 29;
const FARTHEST = 420;
/** Real distances are shortened by this much, so that a ramp's curve shows before the horizon. */
const SHORTENING = 2.2;
const MAIN_MOST_DEG = 26;
const RAMP_MOST_DEG = 85;
/** A tunnel's mouth has to face the eye. */
const TUNNEL_MOST_DEG = 10;
/** The painted gore ends, and barriers begin, where branches are this far apart. */
const NOSE_GAP_M = 2.8;

export interface Roadway extends Branch {
  track: Track;
  halfM: number;
  /** Where it leaves the picture or enters its tunnel. */
  end: number;
}

export interface Roadways {
  list: Roadway[];
  /** Where the short dashes between branches begin, then the painted gore, then separate roads. */
  dashes: number;
  gore: number;
  nose: number;
}

/** The branch that keeps its place, if one is plainly the road itself. */
function mainIndex(branches: readonly Branch[]): number | undefined {
  const mains = branches.filter(({ main }) => main);
  return mains.length === 1 ? branches.indexOf(mains[0]) : undefined;
}

/** Each branch's heading at one distance, left to right. */
function headingsAt(branches: readonly Branch[], inTunnel: boolean, s: number): number[] {
  const main = mainIndex(branches);
  const real = branches.map(({ curve, tunnelAtM }, index) => {
    const isBored = inTunnel || tunnelAtM !== undefined;
    const most = isBored ? TUNNEL_MOST_DEG : index === main ? MAIN_MOST_DEG : RAMP_MOST_DEG;
    const heading = headingOn(curve, (s - SPLIT) * SHORTENING);
    return most * Math.tanh(heading / most) * ease(s, SPLIT, SPLIT + (index === main ? 80 : 55));
  });
  const apart = 13 * ease(s, SPLIT - 2, SPLIT + 10) - 10 * ease(s, SPLIT + 35, SPLIT + 90);
  const pivot = inTunnel || main === undefined ? (branches.length - 1) / 2 : main;
  const middle = (real[Math.floor(pivot)] + real[Math.ceil(pivot)]) / 2;
  const axis = clamp(middle, -MAIN_MOST_DEG, MAIN_MOST_DEG);
  // The arrow has to point to the side that the driver is told, even where both branches bend away.
  const outward = 14 * ease(s, SPLIT - 2, SPLIT + 14) - 50 * ease(s, SPLIT + 40, SPLIT + 150);
  return real.map((heading, index) => {
    const side = Math.sign(index - pivot);
    if (side === 0) return heading;
    // The outer of two branches round a bend must not cut across the inner one.
    const limits = [heading * side, (axis + (index - pivot) * apart) * side];
    const { taken, tunnelAtM } = branches[index];
    if (taken && !inTunnel) limits.push(tunnelAtM === undefined ? outward : outward / 2);
    return side * Math.max(...limits);
  });
}

export function layRoadways(scene: CarriagewayScene, climbM: number): Roadways {
  const main = mainIndex(scene.branches) ?? 0;
  const spare = scene.lanes - scene.branches.reduce((sum, { lanes }) => sum + lanes, 0);
  const branches = scene.branches.map((branch, index) => ({
    ...branch,
    lanes: branch.lanes + (index === main ? Math.max(0, spare) : 0),
  }));
  // With fewer lanes than its branches have, the road's outer lane widens into the ramp.
  const opens = spare < 0 && branches.length === 2 && mainIndex(branches) !== undefined;
  const widthM = branches.reduce((sum, { lanes }) => sum + lanes * LANE_M, 0);
  const distances = stations(START, FARTHEST, 2.2);
  const headings = new Map(
    distances.map((s) => [s, headingsAt(branches, scene.deck === 'tunnel', s)])
  );

  const lay = (nose: number) => {
    let edge = -widthM / 2;
    return branches.map((branch, index): Roadway => {
      const halfM = (branch.lanes * LANE_M) / 2;
      edge += 2 * halfM;
      const dropM = scene.deck === 'elevated' ? 7 : 4;
      const riseM = branch.rise * (branch.rise > 0 ? climbM : dropM);
      const track = new Track(
        { x: edge - halfM, y: 0, z: START },
        distances,
        (s) => headings.get(s)?.[index] ?? 0,
        (s) => riseM * ease(s, nose - 4, nose + (branch.rise > 0 ? 62 : dropM * dropM * 1.6)),
        (s) =>
          opens && index !== main ? (main - index) * LANE_M * (1 - ease(s, OPENS, SPLIT + 8)) : 0
      );
      const { tunnelAtM } = branch;
      const end =
        tunnelAtM === undefined
          ? FARTHEST
          : nose + (branch.rise < 0 ? 38 : clamp(tunnelAtM / SHORTENING, 45, 65));
      return { ...branch, track, halfM, end };
    });
  };

  const level = lay(FARTHEST);
  const gapAt = (s: number) =>
    Math.min(
      ...level.slice(1).map((right, index) => {
        const [a, b] = [
          level[index].track.at(s, level[index].halfM),
          right.track.at(s, -right.halfM),
        ];
        return Math.sign(b.x - a.x) * Math.hypot(a.x - b.x, a.z - b.z);
      })
    );
  const whereApart = (gapM: number) => {
    let s = SPLIT;
    while (s < SPLIT + 40 && gapAt(s) < gapM) s += 0.5;
    return s;
  };
  const nose = whereApart(NOSE_GAP_M);
  return { list: lay(nose), dashes: opens ? OPENS + 5 : START, gore: whereApart(0), nose };
}
