import { drawGlow } from './props';
import type { Stage } from './stage';
import type { Span } from './structures';

/** Where the truss's underside is, as a share of the way down to the horizon. */
export const TRUSS_FOOT = 0.64;

/** Taiwan's ETC gantry: two steel trusses, with a reader and a blue-lit camera over each lane. */
export function drawTollGantry(
  stage: Stage,
  { track, from, left, right }: Span,
  laneMiddles: number[]
): void {
  const { canvas, palette } = stage;
  const foot = canvas.eye.y + (canvas.horizon * (1 - TRUSS_FOOT)) / canvas.scaleAt(from);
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
