import { ellipse, type Point, type Spot } from './canvas';
import { hazed, mix } from './palette';
import { drawGlow } from './props';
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
const TUNNEL_M = 6.2;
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

/** The walls of a road that sinks below the land. */
export function drawTrench(
  { canvas, palette }: Stage,
  { track, from, to, left, right }: Span
): void {
  const lip = (s: number) => -track.at(s).y;
  canvas.faces(track.wall(from, to, left, 0, lip), palette.concreteShade);
  canvas.faces(track.wall(from, to, right, 0, lip), palette.concrete);
}

/** A tunnel's mouth at the span's end: an arch in a hillside, or the square one of an underpass. */
export function drawPortal(stage: Stage, { track, to, left, right }: Span, inHill: boolean): void {
  const { canvas, palette, random } = stage;
  const middle = (left + right) / 2;
  const arch = (halfM: number, heightM: number, squareness: number, s = to): Spot[] =>
    Array.from({ length: 25 }, (_, i) => {
      const angle = (i / 24) * Math.PI;
      return track.at(
        s,
        middle + halfM * Math.cos(angle),
        heightM * Math.abs(Math.sin(angle)) ** squareness
      );
    });
  const halfM = (right - left) / 2;
  if (inHill) {
    const [x, foot] = canvas.project(track.at(to, middle));
    const scale = canvas.scaleAt(track.at(to).z);
    const crest = Array.from({ length: 31 }, (_, i): Point => [
      x + (i - 15) * 3.2 * scale,
      foot - 22 * scale * Math.cos((i - 15) / 9.6) ** 2,
    ]);
    const crowns = (sink: number) =>
      crest.map((point) =>
        ellipse(
          point[0],
          point[1] + (foot - point[1]) * sink * random(0.4, 1),
          random(1.8, 3) * scale
        )
      );
    canvas.fill([crest, ...crowns(0.06).slice(2, -2)], hazed(palette, palette.leaf, to));
    canvas.fill(crowns(0.7).slice(4, -4), hazed(palette, palette.leafLit, to), 0.5);
    canvas.faces([arch(halfM + 1.6, TUNNEL_M + 2.6, 0.55)], palette.concreteLit);
    canvas.faces([arch(halfM + 0.5, TUNNEL_M + 1.5, 0.6)], palette.concreteShade);
    canvas.faces([arch(halfM, TUNNEL_M + 1, 0.6)], palette.shadow);
  } else {
    const depthM = -track.at(to).y;
    canvas.faces([track.board(to, left - 0.4, right + 0.4, 0, depthM + 1.1)], palette.concreteLit);
    canvas.faces([track.board(to, left, right, 0, depthM - 0.2)], palette.shadow);
  }
  const lampsM = inHill ? TUNNEL_M - 0.8 : -track.at(to).y - 0.8;
  const lamps = [0.55, 0.42, 0.32].flatMap((share, i) =>
    [-1, 1].map((side) =>
      track.board(
        to,
        middle + side * halfM * share - 0.25,
        middle + side * halfM * share + 0.25,
        lampsM - i * 0.45,
        lampsM - i * 0.45 + 0.22
      )
    )
  );
  canvas.faces(lamps, palette.lamp);
}

/** The striped cushion at the point of a gore. */
export function drawNose({ canvas, palette }: Stage, { x, y, z }: Spot, inTunnel: boolean): void {
  const face = (corners: number[][]) =>
    corners.map(([across, up]) => ({ x: x + across, y: y + up, z }));
  const roof = canvas.eye.y + HEADROOM_M;
  if (inTunnel)
    canvas.faces(
      [
        face([
          [-0.9, 0],
          [0.9, 0],
          [0.9, roof],
          [-0.9, roof],
        ]),
      ],
      palette.concreteShade
    );
  canvas.faces(
    [
      face([
        [-0.6, 0],
        [0.6, 0],
        [0.6, 1.5],
        [-0.6, 1.5],
      ]),
    ],
    palette.yellow
  );
  const stripes = [0.05, 0.52, 0.99].map((up) =>
    face([
      [-0.6, up],
      [0, up + 0.25],
      [0.6, up],
      [0.6, up + 0.22],
      [0, up + 0.47],
      [-0.6, up + 0.22],
    ])
  );
  canvas.faces(stripes, palette.shadow);
}

/** Taiwan's ETC gantry: two steel trusses, with a reader and a blue-lit camera over each lane. */
export function drawTollGantry(
  stage: Stage,
  { track, from, left, right }: Span,
  laneMiddles: number[]
): void {
  const { canvas, palette } = stage;
  const foot = canvas.eye.y + (canvas.horizon * 0.36) / canvas.scaleAt(from);
  const top = foot + 1.35;
  for (const s of [from + 3.5, from]) {
    const bar = (x1: number, x2: number, y1: number, y2: number) => track.board(s, x1, x2, y1, y2);
    const [west, east] = [left - 0.7, right + 0.9];
    const bayM = (east - west) / (2 * Math.round((east - west) / 2.4));
    const steel = [bar(west, east, foot, foot + 0.2), bar(west, east, top - 0.2, top)];
    for (let x = west, up = true; x < east - 0.1; x += bayM, up = !up) {
      const [y1, y2] = up ? [foot, top] : [top, foot];
      steel.push([
        track.at(s, x - 0.07, y1),
        track.at(s, x + 0.07, y1),
        track.at(s, x + bayM + 0.07, y2),
        track.at(s, x + bayM - 0.07, y2),
      ]);
    }
    const posts = [west, east];
    canvas.faces(track.flat(s + 0.6, s + 1.3, left, right), palette.shadow, 0.2);
    canvas.faces(
      [...steel, ...posts.map((x) => bar(x - 0.26, x + 0.26, 0, top + 0.15))],
      s > from ? palette.steel : palette.steelLit
    );
    canvas.faces(
      [
        bar(west, east, foot - 0.06, foot + 0.03),
        ...posts.map((x) => bar(x + 0.1, x + 0.26, 0, top + 0.15)),
      ],
      palette.steel
    );
    canvas.faces(
      posts.map((x) => bar(x - 0.45, x + 0.45, 0, 0.9)),
      palette.concrete
    );
  }
  for (const x of laneMiddles) {
    const part = (x1: number, x2: number, y1: number, y2: number) =>
      track.board(from, x + x1, x + x2, foot + y1, foot + y2);
    canvas.faces([part(-1.12, 0.02, -0.47, 0.52), part(0.44, 1.16, -0.37, 0.37)], palette.steel);
    canvas.faces([part(-1.05, -0.05, -0.4, 0.45)], palette.paint);
    canvas.faces([part(0.5, 1.1, -0.3, 0.3)], palette.shadow);
    canvas.faces([part(0.62, 0.98, -0.17, 0.17)], palette.gantryLamp);
    drawGlow(stage, track.at(from, x + 0.8, foot), palette.night ? 1.9 : 0.7, palette.gantryLamp);
  }
}
