// iOS draws SVG with a system library whose features are not documented, and Android with
// AndroidSVG. So a picture uses only what every decoder has: paths of straight lines, flat fills and
// strokes, fill opacity, and opaque linear gradients. Text is left to the app.

/** A picture is this many units wide, so whole numbers are finer than a phone's pixels. */
export const WIDTH = 4000;

export type Point = readonly [x: number, y: number];

/** Metres to the right of the approach, above it and ahead of the eye. */
export interface Spot {
  x: number;
  y: number;
  z: number;
}

/** A line of text to be set over the picture, centred in its box. */
export interface PictureLabel {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
  fontSize: number;
  color: string;
}

export interface Framing {
  /** How far ahead the road is at the picture's foot, and how many metres it shows there. */
  nearM: number;
  acrossM: number;
  /** Where the eye is across the road. */
  eyeX: number;
  /** How far the vanishing point lies right of the middle, as a share of the width. */
  pan?: number;
  /** The horizon's place from the top, as a share of the height, for a view that looks up. */
  horizon?: number;
}

/** Anything nearer than this is far outside the picture. */
const NEAREST_M = 6;

/** Twice a shape's area, which is negative if its corners run anticlockwise. */
function areaOf(points: readonly Point[]): number {
  let area = 0;
  for (let i = 0, before = points[points.length - 1]; i < points.length; before = points[i++]) {
    area += before[0] * points[i][1] - before[1] * points[i][0];
  }
  return area;
}

function outline(points: readonly Point[]): string {
  const count = points.length;
  const numbers = new Array<number>(count * 2);
  // All outlines run one way round, or those that overlap in a path would cut holes in each other.
  const backward = areaOf(points) < 0;
  for (let i = 0; i < count; i++) {
    const point = points[backward ? count - 1 - i : i];
    numbers[i * 2] = point[0] | 0;
    numbers[i * 2 + 1] = point[1] | 0;
  }
  return `M${numbers[0]} ${numbers[1]}L${numbers.slice(2).join(' ')}Z`;
}

export function ellipse(x: number, y: number, radiusX: number, radiusY = radiusX): Point[] {
  const corners = Math.min(32, 6 + Math.round(Math.sqrt(radiusX) * 1.1));
  const points: Point[] = [];
  for (let i = 0; i < corners; i++) {
    const angle = (i / corners) * 2 * Math.PI;
    points.push([x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]);
  }
  return points;
}

export function box(left: number, top: number, width: number, height: number): Point[] {
  // prettier-ignore
  return [[left, top], [left + width, top], [left + width, top + height], [left, top + height]];
}

/** A curve from one point to another, drawn toward a corner between them. */
export function bend(from: Point, corner: Point, to: Point, pieces = 6): Point[] {
  return Array.from({ length: pieces + 1 }, (_, i) => {
    const t = i / pieces;
    const along = (axis: 0 | 1) =>
      (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * corner[axis] + t * t * to[axis];
    return [along(0), along(1)];
  });
}

export function rounded(points: readonly Point[], radius: number): Point[] {
  return points.flatMap((corner, i) => {
    const toward = ([x, y]: Point): Point => {
      const share = Math.min(0.5, radius / Math.hypot(x - corner[0], y - corner[1]));
      return [corner[0] + (x - corner[0]) * share, corner[1] + (y - corner[1]) * share];
    };
    const [before, after] = [points[(i || points.length) - 1], points[(i + 1) % points.length]];
    return bend(toward(before), corner, toward(after));
  });
}

/** An SVG under way, and the perspective in which the world is drawn on it. */
export class Canvas {
  readonly height: number;
  readonly horizon: number;
  readonly eye: Spot;
  readonly nearM: number;
  readonly labels: PictureLabel[] = [];
  private readonly focal: number;
  private readonly vanishingX: number;
  private readonly gradients: string[] = [];
  private readonly paths: string[] = [];

  constructor(aspect: number, { nearM, acrossM, eyeX, pan = 0, horizon }: Framing) {
    this.height = Math.round(WIDTH / aspect);
    // A taller box shows more sky and a little less verge, or the eye would be up with the birds.
    const tallness = Math.max(0, 1 / aspect - 0.6);
    this.horizon = Math.round(this.height * (horizon ?? Math.min(0.5, 0.42 + tallness * 0.13)));
    this.focal = (WIDTH / acrossM) * nearM * (horizon ? 1 : 1 + tallness * 0.45);
    this.nearM = nearM;
    this.vanishingX = (0.5 + pan) * WIDTH;

    this.eye = { x: eyeX, y: ((this.height - this.horizon) * nearM) / this.focal, z: 0 };
  }

  /** Units to a metre at a depth. */
  scaleAt(z: number): number {
    return this.focal / Math.max(z, NEAREST_M);
  }

  readonly project = ({ x, y, z }: Spot): Point => {
    const scale = this.focal / (z > NEAREST_M ? z : NEAREST_M);
    return [this.vanishingX + (x - this.eye.x) * scale, this.horizon + (this.eye.y - y) * scale];
  };

  /** A fill that runs through its colours from one height in the picture to another. */
  gradient(top: number, bottom: number, stops: readonly (readonly [number, string])[]): string {
    const id = `g${this.gradients.length}`;
    const list = stops.map(([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`);
    const line = `x1="0" y1="${Math.round(top)}" x2="0" y2="${Math.round(bottom)}"`;
    this.gradients.push(
      `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" ${line}>${list.join('')}</linearGradient>`
    );
    return `url(#${id})`;
  }

  fill(shapes: readonly (readonly Point[])[], paint: string, opacity = 1): void {
    this.add(shapes, `fill="${paint}"${opacity < 1 ? ` fill-opacity="${opacity}"` : ''}`);
  }

  /** The shapes grown by a margin, to be drawn under them. */
  rim(shapes: readonly (readonly Point[])[], color: string, margin: number): void {
    const stroke = `stroke="${color}" stroke-width="${Math.round(margin * 2)}" stroke-linejoin="round"`;
    this.add(shapes, `fill="${color}" ${stroke}`);
  }

  faces(faces: readonly (readonly Spot[])[], paint: string, opacity = 1): void {
    const shapes: Point[][] = [];
    for (let i = 0; i < faces.length;) {
      const shape = faces[i++].map(this.project);
      // The faces of a strip share their ends, and make one outline until the strip folds over.
      const facing = areaOf(shape) < 0;
      for (let end = 2; faces[i]?.[0] === faces[i - 1][3] && i < faces.length; i++, end++) {
        const a = this.project(faces[i][2]);
        const b = this.project(faces[i][3]);
        if (areaOf([shape[end + 1], shape[end], a, b]) < 0 !== facing) break;
        shape.splice(end + 1, 0, a, b);
      }
      shapes.push(shape);
    }
    this.fill(shapes, paint, opacity);
  }

  toSvg(): string {
    // The size is only a hint, but iOS makes a bitmap of it.
    const size = `width="${WIDTH / 10}" height="${this.height / 10}" viewBox="0 0 ${WIDTH} ${this.height}"`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><defs>${this.gradients.join('')}</defs>${this.paths.join('')}</svg>`;
  }

  private add(shapes: readonly (readonly Point[])[], attributes: string): void {
    let data = '';
    for (const shape of shapes) if (this.shows(shape)) data += outline(shape);
    if (data) this.paths.push(`<path ${attributes} d="${data}"/>`);
  }

  private shows(shape: readonly Point[]): boolean {
    let beyond = 0b1111;
    for (let i = 0; i < shape.length && beyond; i++) {
      const x = shape[i][0];
      const y = shape[i][1];
      beyond &= (x < 0 ? 1 : x > WIDTH ? 2 : 0) | (y < 0 ? 4 : y > this.height ? 8 : 0);
    }
    return beyond === 0;
  }
}
