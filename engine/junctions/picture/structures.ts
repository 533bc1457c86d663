import type { Spot } from './canvas';
import { hazed, mix } from './palette';
import type { Stage } from './stage';
import type { Track } from './track';

/** A length of road from edge to edge. */
export interface Span {
  track: Track;
  from: number;
  to: number;
  left: number;
  right: number;
}

export type Barrier = 'parapet' | 'guardrail' | 'kerb' | 'wall';

const GIRDER_M = 1.3;
/** From the eye up to the roof, inside a tunnel. */
export const HEADROOM_M = 2.5;

export function drawBarrier(
  stage: Stage,
  { track, from, to }: Span,
  across: number,
  barrier: Barrier
): void {
  const { canvas, palette } = stage;
  const outward = Math.sign(across);
  const out = (metres: number) => across + outward * metres;
  if (barrier === 'kerb') {
    canvas.faces(track.wall(from, to, across, 0, 0.2), palette.concreteShade);
    canvas.faces(track.flat(from, to, across, out(0.9), 0.2), palette.pavement);
  } else if (barrier === 'guardrail') {
    const posts = track.every(from, Math.min(to, 120), 2.5);
    canvas.faces(track.flat(from, to, across, out(0.5)), palette.concrete);
    canvas.faces(
      posts.map((s) => track.board(s, out(0.15), out(0.3), 0, 0.8)),
      palette.steel
    );
    canvas.faces(track.wall(from, to, out(0.12), 0.42, 0.86), palette.steelLit);
    canvas.faces(track.wall(from, Math.min(to, 120), out(0.12), 0.59, 0.69), palette.steel);
  } else if (barrier === 'wall') {
    for (const face of track.wall(from, to, across, 0, canvas.eye.y + HEADROOM_M).reverse()) {
      canvas.faces(
        [face],
        mix(palette.concrete, palette.shadow, 1 - 0.9 * Math.exp(-face[0].z / 70))
      );
    }
  } else {
    const heightM = 1;
    const joints = track
      .every(from, Math.min(to, 90), 5)
      .flatMap((s) => track.wall(s, s + 0.12, across, 0, heightM));
    canvas.faces(track.wall(from, to, out(0.35), 0, heightM), palette.concrete);
    canvas.faces(
      track.wall(from, to, across, 0, heightM),
      outward < 0 ? mix(palette.concrete, palette.concreteShade, 0.5) : palette.concrete
    );
    canvas.faces(joints, palette.concreteShade);
    canvas.faces(track.flat(from, to, across, out(0.35), heightM), palette.concreteLit);
  }
}

/** What holds a raised road up: its shadow, walls where it is low, then piers and the girder. */
export function drawSupports(
  { canvas, palette, groundY }: Stage,
  { track, from, to, left, right }: Span
): void {
  const ground = (s: number) => groundY - track.at(s).y;
  if (ground(from) > -0.5 && ground(Math.min(to, 200)) > -0.5) return;
  const isClear = (s: number) => ground(s) < -GIRDER_M - 1;
  const middle = (left + right) / 2;
  canvas.faces(
    track.flat(from, to, left, (s) => right - ground(s) * 0.3, ground),
    palette.shadow,
    0.25
  );
  for (const s of track.every(from, Math.min(to, 260), 14).filter(isClear).reverse()) {
    const columns = right - left > 9 ? [left + 1.8, right - 1.8] : [middle];
    const sides = columns.flatMap((x) =>
      [x - 0.8, x + 0.8].flatMap((side) => track.wall(s, s + 1.6, side, ground(s), -1))
    );
    const fronts = columns.map((x) => track.board(s, x - 0.8, x + 0.8, ground(s), -1));
    canvas.faces(sides, hazed(palette, palette.concreteShade, s));
    canvas.faces(
      [...fronts, track.board(s, left + 0.4, right - 0.4, -GIRDER_M - 0.6, -0.5)],
      hazed(palette, palette.concrete, s)
    );
  }
  const foot = (s: number) => (isClear(s) ? -GIRDER_M : ground(s));
  canvas.faces(
    [left - 0.3, right + 0.3].flatMap((side) => track.wall(from, to, side, foot, 0.1)),
    palette.concreteShade
  );
}

/** The striped cushion at the point of a gore. */
export function drawNose({ canvas, palette }: Stage, { x, y, z }: Spot, inTunnel: boolean): void {
  const at = (across: number, up: number) => ({ x: x + across, y: y + up, z });
  const slab = (halfM: number, topM: number) => [
    at(-halfM, 0),
    at(halfM, 0),
    at(halfM, topM),
    at(-halfM, topM),
  ];
  if (inTunnel) canvas.faces([slab(0.9, canvas.eye.y + HEADROOM_M)], palette.concreteShade);
  canvas.faces([slab(0.6, 1.5)], palette.yellow);
  const chevron = (up: number) => [at(-0.6, up), at(0, up + 0.25), at(0.6, up)];
  const stripes = [0.05, 0.52, 0.99].map((up) => [...chevron(up), ...chevron(up + 0.22).reverse()]);
  canvas.faces(stripes, palette.shadow);
}
