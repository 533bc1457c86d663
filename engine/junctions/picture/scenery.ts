import { WIDTH, type Spot } from './canvas';
import { building, tree, type Prop } from './props';
import type { Stage } from './stage';
import type { Track } from './track';

/** A road, as far as what stands beside it is concerned. */
export interface Corridor {
  track: Track;
  from: number;
  to: number;
  left: number;
  right: number;
  /** Nothing may hide the road up to this distance along it. */
  clearTo: number;
}

interface Patch {
  left: number;
  top: number;
  right: number;
  bottom: number;
  z: number;
}

const overlap = (a: Patch, b: Patch) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

function patchOf({ canvas }: Stage, spots: readonly Spot[], heightM: number): Patch {
  const patch = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity, z: 0 };
  for (const spot of spots) {
    const point = canvas.project(spot);
    patch.left = Math.min(patch.left, point[0]);
    patch.right = Math.max(patch.right, point[0]);
    patch.top = Math.min(patch.top, point[1] - heightM * canvas.scaleAt(spot.z));
    patch.bottom = Math.max(patch.bottom, point[1]);
    patch.z += spot.z / spots.length;
  }
  return patch;
}

function propsBeside(stage: Stage, { track, from, to, left, right }: Corridor): Prop[] {
  const { setting, groundY, random } = stage;
  const props: Prop[] = [];
  const end = Math.min(to, 280);
  const isBuiltUp = setting === 'town' || setting === 'city';
  for (const [edge, outward] of [
    [left, -1],
    [right, 1],
  ]) {
    const plant = (s: number, outM: number) =>
      props.push(tree(stage, { ...track.at(s, edge + outward * outM), y: groundY }));
    for (
      let s = from;
      s < end;
      s += random(0.6, 1.4) * (setting === 'hills' ? 4 + s / 14 : 8 + s / 9)
    ) {
      plant(s, isBuiltUp ? 2.4 : random(3, 9));
      if (setting === 'hills') plant(s + 2, random(9, 14 + s / 3));
    }
    for (let s = from + random(0, 6); isBuiltUp && s < end;) {
      const lengthM = random(12, 20) + s / 10;
      props.push(building(stage, track, s, lengthM, edge + outward * random(4.5, 6.5)));
      // From a viaduct, the blocks behind the first row show too.
      if (groundY < 0 && s < 130)
        props.push(building(stage, track, s + 8, lengthM, edge + outward * random(24, 30)));
      s += lengthM + (setting === 'city' ? random(0.5, 3) : random(1, 14));
    }
  }
  return props;
}

/** Draws the roads among trees and buildings, each before or behind the other as it stands. */
export function drawAmongScenery(
  stage: Stage,
  corridors: readonly Corridor[],
  drawRoads: () => void
): void {
  const pieces = corridors.flatMap(({ track, to, left, right, clearTo }) =>
    track.flat(track.stations[0], to, left, right).map((face, i) => ({
      ...patchOf(stage, face, 0),
      x: (face[0].x + face[2].x) / 2,
      halfM: (right - left) / 2,
      isRaised: face[0].y > stage.groundY + 1,
      isVital: track.stations[i] < clearTo,
    }))
  );
  const isOnRoad = ({ x, z }: Spot) =>
    pieces.some((piece) => (piece.x - x) ** 2 + (piece.z - z) ** 2 < piece.halfM ** 2);
  const props = corridors
    .flatMap((corridor) => propsBeside(stage, corridor))
    .map((prop) => ({ prop, patch: patchOf(stage, prop.footprint, prop.heightM) }))
    .filter(
      ({ patch }) => patch.right > 0 && patch.left < WIDTH && patch.z > stage.canvas.nearM * 1.4
    )
    .sort((a, b) => a.patch.z - b.patch.z);

  const behind: typeof props = [];
  const before: typeof props = [];
  for (const placed of props) {
    const { prop, patch } = placed;
    const crossed = pieces.filter((piece) => overlap(piece, patch));
    const farthest = Math.max(...prop.footprint.map(({ z }) => z));
    const hidden = crossed.filter(({ z }) => z > farthest + 2);
    if (hidden.some(({ isVital }) => isVital) || prop.footprint.some(isOnRoad)) continue;
    const isBehind =
      crossed.some(({ isRaised, z }) => isRaised && z < patch.z) ||
      behind.some((nearer) => overlap(nearer.patch, patch));
    if (!isBehind) before.unshift(placed);
    else if (hidden.length === 0) behind.unshift(placed);
  }
  for (const { prop } of behind) prop.draw();
  drawRoads();
  for (const { prop } of before) prop.draw();
}
