import { WIDTH, bend, type Point, type Spot } from './canvas';
import { SIGN_COLORS } from './palette';
import type { Stage } from './stage';
import { RADIANS } from './track';

/** The outline of an arrow along a line. Its head begins at the line's end. */
function arrowAlong(
  line: readonly Point[],
  halfWidthAt: (index: number) => number,
  head = 2.3
): Point[] {
  const last = line.length - 1;
  const beside = (i: number, out: number, on = 0): Point => {
    const [from, to] = [line[Math.max(i - 1, 0)], line[Math.min(i + 1, last)]];
    const unit = halfWidthAt(i) / (Math.hypot(to[0] - from[0], to[1] - from[1]) || 1);
    const [dx, dy] = [(to[0] - from[0]) * unit, (to[1] - from[1]) * unit];
    return [line[i][0] - dy * out + dx * on, line[i][1] + dx * out + dy * on];
  };
  return [
    ...line.map((_, i) => beside(i, 1)),
    beside(last, head),
    beside(last, 0, head * 1.35),
    beside(last, -head),
    ...line.map((_, i) => beside(last - i, -1)),
  ];
}

/** An arrow in a square of side 1 around 0, 0 that sets off upward and turns by `angleDeg`. */
export function turnArrow(angleDeg: number, halfWidth = 0.1): Point[] {
  const x = Math.sin(angleDeg * RADIANS);
  const y = -Math.cos(angleDeg * RADIANS);
  const side = Math.sign(angleDeg);
  let line: Point[] = [
    [-x * 0.5, -y * 0.5],
    [x * 0.06, y * 0.06],
  ];
  if (Math.abs(angleDeg) > 150) {
    line = [
      [0.3, 0.5],
      ...bend([0.3, -0.15], [0.3, -0.4], [0.06, -0.4]),
      ...bend([0.04, -0.4], [-0.2, -0.4], [-0.2, -0.15]),
      [-0.2, 0],
    ];
  } else if (Math.abs(angleDeg) > 60) {
    const stem = -0.36 * side;
    line = [
      [stem, 0.5],
      ...bend([stem, 0.16], [stem, -0.16], [-0.04 * side, -0.16]),
      [0.09 * side, -0.16],
    ];
  }
  return arrowAlong(line, () => halfWidth, 0.33 / halfWidth);
}

/** True perspective would flatten the head to a sliver. This much keeps it on the road, and bold. */
const FLATTENING = 0.6;
const HALF_WIDTH_M = 0.62;

/** The route, from the foot of the picture along a line on the road. */
export function drawRouteArrow({ canvas, palette }: Stage, course: readonly Spot[]): void {
  const line = course.map(canvas.project).map(([x, y]): Point => [x, y / FLATTENING]);
  // A low eye sees the road from so close that the arrow would fill it.
  const halfM = Math.min(HALF_WIDTH_M, canvas.eye.y * 0.13);
  const halfWidthAt = (i: number) => WIDTH * 0.008 + halfM * canvas.scaleAt(course[i].z);
  const shape = arrowAlong(line, halfWidthAt, 2.5).map(([x, y]): Point => [x, y * FLATTENING]);
  const top = Math.min(...shape.map(([, y]) => y));
  canvas.fill([shape.map(([x, y]) => [x + 12, y + 38])], palette.shadow, 0.35);
  canvas.rim([shape], SIGN_COLORS.white, 15);
  canvas.fill(
    [shape],
    canvas.gradient(top, canvas.height, [
      [0, SIGN_COLORS.routeLit],
      [0.5, SIGN_COLORS.route],
      [1, SIGN_COLORS.route],
    ])
  );
}
