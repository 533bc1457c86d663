import type { Sign } from '../scene/types';
import { turnArrow } from './arrows';
import { WIDTH, box, rounded, type Point } from './canvas';
import { SIGN_COLORS, mix } from './palette';
import { emsOf, shieldArt } from './shields';
import type { Stage } from './stage';
import { TRUSS_FOOT } from './tollGantry';

// A sign's measures, in its own heights.
const PADDING = 0.14;
const GAP = 0.07;
const TITLE = 0.34;
const CAPTION = 0.23;
const SHIELD = 0.48;
const BOUND = 0.3;
const ARROW = 0.34;

const MARGIN = WIDTH * 0.018;
/** A sign for another way is this much smaller, and is dropped before it gets too small to read. */
const OTHER_WAY = 0.84;
const LEAST_HEIGHT = WIDTH * 0.125;
/** Longer lines are set smaller, and very long ones are cut. */
const TITLE_EMS = 5.6;
const CAPTION_EMS = 8;

function lineOf(whole: string, size: number, mostEms: number) {
  const letters = [...whole];
  const text =
    emsOf(whole) > mostEms * 1.7 ? `${letters.slice(0, mostEms * 1.5).join('')}…` : whole;
  const ems = emsOf(text);
  const fontSize = size * Math.min(1, mostEms / (ems || 1));
  return { text, fontSize, width: fontSize * ems };
}

/** The top row has the shield and the title; the lower one the direction, the caption and the arrow. */
function measure(sign: Sign) {
  const title = lineOf(sign.title, TITLE, TITLE_EMS);
  const caption = lineOf(sign.caption, CAPTION, CAPTION_EMS);
  const row = (widths: number[]) =>
    widths.filter(Boolean).reduce((sum, width) => sum + GAP + width, -GAP);
  const upper = row([sign.shield ? SHIELD : 0, title.width]);
  const lower = row([
    sign.bound ? BOUND : 0,
    caption.width,
    sign.arrowDeg === undefined ? 0 : ARROW,
  ]);
  const size = sign.taken ? 1 : OTHER_WAY;
  return {
    sign,
    title,
    caption,
    upper,
    lower,
    size,
    width: Math.max(upper, lower, 1) + 2 * PADDING,
  };
}

/** The green signs on their gantry, across the top of the picture. */
export function drawSignboards(stage: Stage, signs: readonly Sign[]): void {
  const { canvas } = stage;
  let boards = signs.filter(({ title, shield, taken }) => title || shield || taken).map(measure);
  if (boards.length === 0) return;
  const span = () => boards.reduce((sum, { width, size }) => sum + width * size, 0);
  const fitting = () => (WIDTH - MARGIN * (boards.length + 1)) / span();
  while (fitting() < LEAST_HEIGHT && boards.length > 2) {
    const takenAt = boards.findIndex(({ sign }) => sign.taken);
    boards = takenAt >= boards.length / 2 ? boards.slice(1) : boards.slice(0, -1);
  }
  const height = Math.min(fitting(), canvas.horizon * 0.76, WIDTH * 0.12 + canvas.horizon * 0.22);
  const top = Math.min(MARGIN * 1.6, (canvas.horizon - height) * 0.28);

  drawTruss(stage, top + height * 0.26, height * 0.34);
  const spare = WIDTH - span() * height;
  const gap = Math.min(spare / (boards.length + 1), MARGIN * 3);
  let left = (spare - gap * (boards.length - 1)) / 2;
  for (const board of boards) {
    const unit = height * board.size;
    drawBoard(stage, board, left, top + (height - unit) * 0.4, unit);
    left += board.width * unit + gap;
  }
}

/** A toll gantry's own sign, which stands on its truss. */
export function drawGantrySign(stage: Stage, sign: Sign): void {
  const board = measure(sign);
  const foot = stage.canvas.horizon * TRUSS_FOOT - WIDTH * 0.04;
  const height = Math.min(foot - MARGIN * 0.7, WIDTH * 0.17);
  drawBoard(stage, board, (WIDTH - board.width * height) / 2, foot - height, height);
}

function drawTruss({ canvas, palette }: Stage, top: number, depth: number): void {
  const braces: Point[][] = [];
  for (let x = 0, down = true; x < WIDTH; x += depth * 0.8, down = !down) {
    const [from, to] = down ? [top, top + depth] : [top + depth, top];
    braces.push([
      [x - 9, from],
      [x + 9, from],
      [x + depth * 0.8 + 9, to],
      [x + depth * 0.8 - 9, to],
    ]);
  }
  const chords = (thickness: number) =>
    [top, top + depth].map((y) => box(0, y - 15, WIDTH, thickness));
  canvas.fill([...braces, ...chords(30)], palette.steel);
  canvas.fill(chords(12), palette.steelLit);
}

function drawBoard(
  stage: Stage,
  board: ReturnType<typeof measure>,
  left: number,
  top: number,
  unit: number
) {
  const { canvas, palette } = stage;
  const { sign, title, caption, width } = board;
  const face = sign.taken ? SIGN_COLORS.green : SIGN_COLORS.faded;
  const ink = sign.taken ? SIGN_COLORS.white : SIGN_COLORS.fadedWhite;
  const placed = (shape: Point[], x = 0, y = 0, size = 1) =>
    shape.map((point): Point => [
      left + (x + point[0] * size) * unit,
      top + (y + point[1] * size) * unit,
    ]);
  const plate = (inset: number, drop = 0) =>
    placed(rounded(box(inset, inset + drop, width - 2 * inset, 1 - 2 * inset), 0.11 - inset));
  const write = (text: string, x: number, y: number, size: number, color: string) => {
    const fontSize = size * unit;
    const [boxWidth, boxHeight] = [fontSize * (emsOf(text) + 0.6), fontSize * 1.4];
    const corner = { left: left + x * unit - boxWidth / 2, top: top + y * unit - boxHeight / 2 };
    if (text)
      canvas.labels.push({ text, ...corner, width: boxWidth, height: boxHeight, fontSize, color });
  };
  let cursor = 0;
  /** The middle of the row's next part. */
  const next = (partWidth: number) => (cursor += partWidth + GAP) - GAP - partWidth / 2;

  canvas.fill([plate(0, 0.035)], palette.shadow, 0.3);
  canvas.fill([plate(0)], face);
  canvas.fill([plate(0.022)], ink);
  canvas.fill(
    [plate(0.046)],
    canvas.gradient(top, top + unit, [
      [0, mix(face, ink, 0.06)],
      [1, mix(face, palette.shadow, 0.14)],
    ])
  );

  const upperY = board.lower > 0 ? 0.325 : 0.5;
  cursor = (width - board.upper) / 2;
  if (sign.shield) {
    const art = shieldArt(sign.shield);
    const x = next(SHIELD);
    for (const { shapes, color } of art.layers)
      canvas.fill(
        shapes.map((shape) => placed(shape, x, upperY, SHIELD)),
        color
      );
    write(sign.shield.ref, x, upperY + art.textY * SHIELD, art.fontSize * SHIELD, art.textColor);
  }
  write(title.text, next(title.width), upperY, title.fontSize, ink);

  const lowerY = board.upper > 0 ? 0.745 : 0.5;
  const { arrowDeg } = sign;
  const drawArrow = (angleDeg: number) =>
    canvas.fill([placed(turnArrow(angleDeg), next(ARROW), lowerY, ARROW * 0.94)], ink);
  cursor = (width - board.lower) / 2;
  if (arrowDeg !== undefined && arrowDeg < 0) drawArrow(arrowDeg);
  if (sign.bound) {
    const x = next(BOUND);
    canvas.fill([placed(rounded(box(-0.47, -0.47, 0.94, 0.94), 0.14), x, lowerY, BOUND)], ink);
    write(sign.bound, x, lowerY, BOUND * 0.72, face);
  }
  if (caption.text) write(caption.text, next(caption.width), lowerY, caption.fontSize, ink);
  if (arrowDeg !== undefined && arrowDeg >= 0) drawArrow(arrowDeg);
}
