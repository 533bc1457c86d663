import { box, ellipse, type Point, type Spot } from './canvas';
import { hazed, mix } from './palette';
import type { Stage } from './stage';
import type { Track } from './track';

/** Something that stands beside a road. */
export interface Prop {
  /** The corners of the ground that it takes up. */
  footprint: Spot[];
  heightM: number;
  draw(): void;
}

const STOREY_M = 3.3;

export function tree({ canvas, palette, random }: Stage, foot: Spot): Prop {
  const radiusM = random(1.7, 2.7);
  const heightM = radiusM * random(2.3, 2.8);
  const tint = random(0, 0.35);
  const lobes = [
    [0, -0.3, 0.72],
    [-0.5, 0.15, 0.56],
    [0.5, 0.2, 0.58],
    [0, 0.3, 0.6],
  ].map(([x, y, size]) => [x + random(-0.1, 0.1), y + random(-0.1, 0.1), size]);
  return {
    footprint: [-1, 1].map((side) => ({ ...foot, x: foot.x + side * radiusM * 0.8 })),
    heightM,
    draw() {
      const scale = canvas.scaleAt(foot.z);
      const [x, ground] = canvas.project(foot);
      const radius = radiusM * scale;
      const y = ground - heightM * scale + radius;
      const tone = (color: string) =>
        hazed(palette, mix(color, palette.fields[2], tint * 0.6), foot.z);
      canvas.fill(
        [
          ellipse(
            x + radius * 0.3,
            ground,
            radius,
            (radius * (ground - canvas.horizon)) / (scale * foot.z)
          ),
        ],
        palette.shadow,
        0.18
      );
      canvas.fill(
        [box(x - radius * 0.07, y, radius * 0.14, ground - y)],
        hazed(palette, palette.bark, foot.z)
      );
      canvas.fill(
        lobes.map((lobe) => ellipse(x + lobe[0] * radius, y + lobe[1] * radius, lobe[2] * radius)),
        tone(palette.leaf)
      );
      const lit = lobes
        .slice(0, 2)
        .map((lobe) =>
          ellipse(
            x + (lobe[0] - 0.1) * radius,
            y + (lobe[1] - 0.13) * radius,
            lobe[2] * radius * 0.74,
            lobe[2] * radius * 0.66
          )
        );
      canvas.fill(lit, tone(palette.leafLit));
    },
  };
}

/** A block that fronts a road from `s` on, with its wall `across` from the track's middle. */
export function building(
  stage: Stage,
  track: Track,
  s: number,
  lengthM: number,
  across: number
): Prop {
  const { canvas, palette, setting, groundY, random, pick } = stage;
  const storeys = Math.round(setting === 'city' ? 4 + random() ** 2 * 8 : random(2, 4.8));
  const heightM = storeys * STOREY_M + 0.8;
  const depthM = random(11, 17);
  const on = (along: number, out: number) => ({
    ...track.at(along, across + Math.sign(across) * out),
    y: groundY,
  });
  const footprint = [on(s, 0), on(s + lengthM, 0), on(s + lengthM, depthM), on(s, depthM)];
  const color = pick(palette.walls);
  const shopSign = pick(palette.shopSigns);
  const pattern = Math.floor(random(1, 90));
  const bayM = random(3, 6);

  function drawWall(a: Spot, b: Spot) {
    const widthM = Math.hypot(b.x - a.x, b.z - a.z);
    const depth = Math.min(a.z, b.z);
    const tone = (paint: string) => hazed(palette, paint, depth);
    // One projection serves a whole column of windows.
    const column = (from: number, to: number) => {
      const [near, far] = [from, to].map((t) => ({
        x: a.x + (b.x - a.x) * t,
        y: groundY,
        z: a.z + (b.z - a.z) * t,
      }));
      const [[x1, y1], [x2, y2]] = [canvas.project(near), canvas.project(far)];
      const [scale1, scale2] = [canvas.scaleAt(near.z), canvas.scaleAt(far.z)];
      return (foot: number, top: number): Point[] => [
        [x1, y1 - foot * scale1],
        [x2, y2 - foot * scale2],
        [x2, y2 - top * scale2],
        [x1, y1 - top * scale1],
      ];
    };
    const whole = column(0, 1);
    const shade = (Math.abs(b.z - a.z) / widthM) * (a.x < canvas.eye.x ? 0.26 : 0.12);
    canvas.fill([whole(0, heightM)], tone(mix(color, palette.shadow, shade)));
    canvas.fill([whole(heightM - 0.35, heightM)], palette.shadow, 0.14);

    const seenWidth = Math.abs(canvas.project(a)[0] - canvas.project(b)[0]);
    const bays = Math.min(Math.round(widthM / bayM), Math.floor(seenWidth / 45));
    const dark = [column(0.05, 0.95)(0, 2.5)];
    const lit: Point[][] = [];
    for (let bay = 0; bay < bays; bay++) {
      const window = column((bay + 0.2) / bays, (bay + 0.8) / bays);
      for (let storey = 1; storey < storeys; storey++) {
        const isLit = ((bay * 7 + storey * 3 + 1) * (pattern + storey)) % 11 < 4;
        (isLit ? lit : dark).push(window(storey * STOREY_M + 1.1, storey * STOREY_M + 2.6));
      }
    }
    canvas.fill(dark, tone(palette.window));
    canvas.fill(lit, tone(palette.windowLit));
    canvas.fill([column(0.05, 0.95)(2.6, 3.5)], tone(mix(shopSign, palette.shadow, shade)));
  }

  return {
    footprint,
    heightM,
    draw() {
      const roof = footprint.map((corner) => ({ ...corner, y: groundY + heightM }));
      canvas.faces([roof], hazed(palette, mix(color, palette.concreteShade, 0.6), roof[0].z));
      footprint.forEach((a, i) => {
        const b = footprint[(i + 1) % 4];
        const sideOf = ({ x, z }: Spot) => (b.x - a.x) * (z - a.z) - (b.z - a.z) * (x - a.x);
        if (sideOf(canvas.eye) * sideOf(footprint[(i + 2) % 4]) < 0) drawWall(a, b);
      });
    },
  };
}

/** A halo, as rings of thin colour. */
export function drawGlow({ canvas }: Stage, at: Spot, radiusM: number, color: string): void {
  const [x, y] = canvas.project(at);
  for (const share of [1, 0.68, 0.44, 0.26]) {
    canvas.fill([ellipse(x, y, radiusM * share * canvas.scaleAt(at.z))], color, 0.06 / share);
  }
}

/** Street lamps along one side of a track, with their arms over the road. */
export function drawLamps(
  stage: Stage,
  track: Track,
  from: number,
  to: number,
  across: number
): void {
  const { canvas, palette } = stage;
  const inward = -Math.sign(across);
  for (const s of track.every(from, Math.min(to, 200), 24).reverse()) {
    const at = (reach: number, up: number) => track.at(s, across + inward * reach, up);
    const post = [
      at(-0.1, 0),
      at(-0.06, 8),
      at(0.5, 8.75),
      at(2, 9.05),
      at(2, 8.93),
      at(0.56, 8.63),
      at(0.06, 7.96),
      at(0.1, 0),
    ];
    canvas.faces([post], hazed(palette, palette.night ? palette.steelLit : palette.steel, s));
    canvas.faces(
      [[at(1.6, 9.05), at(2.6, 9.12), at(2.6, 8.9), at(1.6, 8.8)]],
      palette.night ? palette.lamp : palette.steelLit
    );
    if (palette.night) drawGlow(stage, at(2.1, 8.9), 1.8, palette.lamp);
  }
}
