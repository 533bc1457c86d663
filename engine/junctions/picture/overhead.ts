import { WIDTH, box, ellipse, rounded, type Spot } from './canvas';
import { ZEBRA_M, type Leg } from './legs';
import type { Stage } from './stage';
import { RADIANS, Track, clamp, stations } from './track';

// What hangs over an intersection.

/** Taiwan's signals hang sideways from an arm on the far side of the intersection. */
export function drawSignal({ canvas, palette }: Stage, legs: Leg[]): void {
  const [approach] = legs;
  const ahead = legs.find(({ angleDeg }) => Math.abs(angleDeg) < 25);
  const farM = Math.max(...legs.map(({ halfM }) => halfM)) + 1.5;
  const isTee = legs.every(({ angleDeg }) => Math.abs(angleDeg) > 70);
  const foot =
    ahead?.track.at(ahead.mouth + 2, ahead.halfM + 0.8) ??
    (isTee && approach.track.at(-farM, -approach.halfM));
  if (!foot) return;
  const [x, ground] = canvas.project(foot);
  // Larger than life across a wide road, where it would be a speck.
  const scale = Math.max(canvas.scaleAt(foot.z), WIDTH / 58);
  const armM = clamp((ahead ?? approach).halfM * 0.6, 3.6, 5.5);
  const part = (leftM: number, topM: number, widthM: number, heightM: number) =>
    box(x + leftM * scale, ground - topM * scale, widthM * scale, heightM * scale);
  canvas.fill([part(-0.15, 6.9, 0.3, 6.9), part(-armM, 6.4, armM, 0.2)], palette.steel);
  canvas.fill([rounded(part(-armM - 1.4, 6.85, 3.1, 1.1), scale * 0.4)], palette.shadow);
  palette.signalLenses.forEach((color, lens) =>
    canvas.fill(
      [ellipse(x + (lens * 0.95 - armM - 0.8) * scale, ground - 6.3 * scale, 0.37 * scale)],
      color
    )
  );
}

function isInLane({ track, halfM, centre, medianM }: Leg, { x, z }: Spot): boolean {
  const middle = track.at(0);
  const offM = (across: number) => {
    const spot = track.at(Math.hypot(x - middle.x, z - middle.z), across);
    return Math.hypot(x - spot.x, z - spot.z);
  };
  return offM(0) < halfM && offM(centre) > medianM / 2;
}

/** A viaduct over the intersection, just above the eye, with its piers clear of the streets. */
export function drawViaduct({ canvas, palette }: Stage, legs: Leg[], angleDeg: number): void {
  const heading = Math.abs(angleDeg) > 90 ? angleDeg - 180 * Math.sign(angleDeg) : angleDeg;
  const middle = legs[0].track.at(0);
  const backM = Math.min(120, (middle.z - 6) / Math.cos(heading * RADIANS));
  const start = new Track(middle, [0, 1], () => heading).at(-backM);
  const track = new Track(start, stations(0, 420, 12), () => heading);
  const soffit = canvas.eye.y + 1.2 + 2.5 * Math.cos(heading * RADIANS) ** 2;
  const clearM = Math.max(...legs.map(({ mouth }) => mouth)) + ZEBRA_M + 4;
  const piers = [-2, -1, 1, 2, 3, 4, 5]
    .map((n) => track.at(backM + Math.sign(n) * (clearM - 26) + n * 26))
    .filter((pier) => pier.z > middle.z - 10 && !legs.some((leg) => isInLane(leg, pier)))
    .sort((a, b) => b.z - a.z);
  canvas.faces(
    [-5, 5].flatMap((x) => track.wall(0, track.end, x, soffit, soffit + 2.2)),
    palette.concreteLit
  );
  canvas.faces(track.flat(0, track.end, -5, 5, soffit), palette.concreteShade);
  canvas.faces(track.flat(0, track.end, -5, 5), palette.shadow, 0.16);
  for (const pier of piers) {
    const upright = new Track(pier, [0, 1], () => 0);
    canvas.faces(
      [upright.board(0, -0.9, 0.9, 0, soffit), upright.board(0, -2.4, 2.4, soffit - 1, soffit)],
      palette.concrete
    );
    canvas.faces([upright.board(0, 0.45, 0.9, 0, soffit - 1)], palette.concreteShade);
  }
}
