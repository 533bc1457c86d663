import type { Shield } from '../../maneuvers/types';
import { bend, box, ellipse, rounded, type Point } from './canvas';
import { SIGN_COLORS } from './palette';

export interface ShieldArt {
  /** Back to front, in a square of side 1 around 0, 0. */
  layers: { shapes: Point[][]; color: string }[];
  textColor: string;
  /** The number's size and its middle's height, in the same square. */
  fontSize: number;
  textY: number;
}

const { white, black, green, red, blue } = SIGN_COLORS;

const scaled = (shape: Point[], by: number) => shape.map(([x, y]): Point => [x * by, y * by]);

/** The freeways' plum blossom, with its edge drawn in by `inset`. */
function blossom(inset: number): Point[][] {
  const petals = [0, 1, 2, 3, 4].map((petal) => {
    const angle = (petal * 2 * Math.PI) / 5;
    return ellipse(280 * Math.sin(angle), 20 - 280 * Math.cos(angle), 230 - inset * 1000);
  });
  return [...petals, ellipse(0, 20, 200)].map((shape) => scaled(shape, 0.001));
}

const TRIANGLE: Point[] = [
  ...bend([-0.4, -0.44], [0, -0.52], [0.4, -0.44]),
  ...bend([0.4, -0.44], [0.52, -0.41], [0.5, -0.28]),
  ...bend([0.5, -0.28], [0.44, 0.18], [0.09, 0.46]),
  ...bend([0.09, 0.46], [0, 0.53], [-0.09, 0.46]),
  ...bend([-0.09, 0.46], [-0.44, 0.18], [-0.5, -0.28]),
  ...bend([-0.5, -0.28], [-0.52, -0.41], [-0.4, -0.44]),
];
const SQUARE = rounded(box(-0.48, -0.44, 0.96, 0.88), 0.1);

/** The width of a text in bold, in ems. */
export function emsOf(text: string): number {
  return [...text].reduce(
    (sum, letter) => sum + (letter === ' ' ? 0.3 : letter < '\u2000' ? 0.62 : 1),
    0
  );
}

export function shieldArt({ kind, ref }: Shield): ShieldArt {
  const fontSize = Math.min(0.52, (kind === 'county' ? 0.72 : 0.6) / emsOf(ref));
  if (kind === 'freeway') {
    const layers = [white, green, white].map((color, i) => ({
      shapes: blossom([0, 0.025, 0.06][i]),
      color,
    }));
    return { layers, textColor: black, fontSize, textY: 0.01 };
  }
  const isCounty = kind === 'county';
  const face = isCounty ? white : kind === 'expressway' ? red : blue;
  const rings = isCounty
    ? ([
        [1, white],
        [0.93, black],
        [0.86, white],
      ] as const)
    : ([
        [1, white],
        [0.89, face],
      ] as const);
  const layers = rings.map(([size, color]) => ({
    shapes: [scaled(isCounty ? SQUARE : TRIANGLE, size)],
    color,
  }));
  return { layers, textColor: isCounty ? black : white, fontSize, textY: isCounty ? 0 : -0.08 };
}
