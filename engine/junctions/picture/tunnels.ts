import { WIDTH, box, ellipse, type Point, type Spot } from './canvas';
import { hazed, mix } from './palette';
import { START, type Roadway } from './roadways';
import type { Stage } from './stage';
import { HEADROOM_M, type Span } from './structures';

const TUNNEL_M = 6.2;

/** The walls of a road that sinks below the land. */
export function drawTrench(
  { canvas, palette }: Stage,
  { track, from, to, left, right }: Span
): void {
  const lip = (s: number) => -track.at(s).y;
  canvas.faces(track.wall(from, to, left, 0, lip), palette.concreteShade);
  canvas.faces(track.wall(from, to, right, 0, lip), palette.concrete);
}

/** The land on both sides of a sunken road, which hides what lies below it. */
export function drawTrenchLips(
  { canvas, palette, ground }: Stage,
  { track, from, to, left, right }: Span
): void {
  const above = (metres: number) => (s: number) => metres - track.at(s).y;
  for (const [edge, outward] of [
    [left, -1],
    [right, 1],
  ]) {
    canvas.faces(track.flat(from - 12, to, edge, edge + outward * 14, above(0)), ground);
    canvas.faces(track.wall(from, to, edge, above(0), above(0.9)), palette.concrete);
    canvas.faces(
      track.flat(from, to, edge, edge + outward * 0.35, above(0.9)),
      palette.concreteLit
    );
  }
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

/** The roof and lights of a tunnel, in place of the sky. */
export function drawVault({ canvas, palette }: Stage, list: Roadway[]): void {
  const roof = [
    [0, mix(palette.concreteShade, palette.shadow, 0.55)],
    [1, palette.shadow],
  ] as const;
  canvas.fill([box(0, 0, WIDTH, canvas.height)], canvas.gradient(0, canvas.horizon, roof));
  const lights = list.flatMap(({ track }) =>
    track
      .every(START, 200, 6)
      .flatMap((s) => track.flat(s, s + 3, -0.25, 0.25, canvas.eye.y + HEADROOM_M))
  );
  canvas.faces(lights, palette.lamp);
}
