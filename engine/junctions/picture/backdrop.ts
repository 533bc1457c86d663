import { WIDTH, box, ellipse, type Point } from './canvas';
import { hazed, mix } from './palette';
import type { Stage } from './stage';

/** Sky, far mountains, skyline and land: all that lies behind the roads. */
export function drawBackdrop(stage: Stage): void {
  const { canvas, palette, setting } = stage;
  const { horizon, height } = canvas;
  const sky = canvas.gradient(0, horizon, [
    [0, palette.skyHigh],
    [0.6, palette.skyMiddle],
    [1, palette.haze],
  ]);
  canvas.fill([box(0, 0, WIDTH, height)], sky);
  if (palette.night) drawStars(stage);
  else drawClouds(stage);

  // Mountains are in sight from nearly every road in Taiwan.
  const tallest = horizon * (setting === 'hills' ? 0.62 : 0.24);
  drawRidge(stage, tallest, mix(palette.ridge, palette.haze, 0.5));
  drawRidge(stage, tallest * 0.68, mix(palette.ridge, palette.haze, 0.2));
  if (setting === 'hills') drawRidge(stage, tallest * 0.45, palette.hill);
  if (setting === 'town' || setting === 'city') drawSkyline(stage);
  canvas.fill([box(0, horizon, WIDTH, height - horizon)], stage.ground);
  if (setting === 'plain') drawFields(stage);
  drawTreeLine(stage);
}

function drawStars({ canvas, palette, random }: Stage): void {
  const stars = Array.from({ length: 36 }, () =>
    ellipse(random(0, WIDTH), random(0, canvas.horizon * 0.8), random(3, 7))
  );
  canvas.fill(stars, palette.cloud, 0.6);
}

function drawClouds({ canvas, palette, random }: Stage): void {
  for (let i = 0; i < 4; i++) {
    const x = ((i + random()) * WIDTH) / 4;
    const y = canvas.horizon * random(0.25, 0.72);
    const size = random(150, 260);
    const puffs = [-0.9, -0.25, 0.5].map((at) => {
      const radius = size * random(0.4, 0.62);
      return ellipse(x + at * size, y - radius * 0.34, radius, radius * 0.5);
    });
    canvas.fill([ellipse(x, y, size * 1.9, size * 0.15), ...puffs], palette.cloud, 0.55);
  }
}

function drawRidge({ canvas, palette, random }: Stage, tallest: number, color: string): void {
  const { horizon } = canvas;
  const phases = [random(0, 7), random(0, 7), random(0, 7), random(0, 7)];
  const crest = Array.from({ length: 81 }, (_, i): Point => {
    const swell = phases.reduce(
      (sum, phase, n) => sum + Math.sin(phase + i * 0.1 * 2.2 ** n) / 2.1 ** n,
      0
    );
    return [(i * WIDTH) / 80, horizon - tallest * (0.62 + swell * 0.22)];
  });
  const fill = canvas.gradient(horizon - tallest, horizon, [
    [0, color],
    [1, mix(color, palette.haze, 0.5)],
  ]);
  canvas.fill([[...crest, [WIDTH, horizon + 4], [0, horizon + 4]]], fill);
}

function drawSkyline({ canvas, palette, setting, random }: Stage): void {
  for (const distanceM of [700, 420]) {
    const blocks: Point[][] = [];
    const lights: Point[][] = [];
    for (let x = -50; x < WIDTH;) {
      const width = random(60, 150);
      const height = (40 + random() ** 2 * 230) * (setting === 'city' ? 1 : 0.5);
      blocks.push(box(x, canvas.horizon - height, width, height + 4));
      lights.push(
        box(x + width * random(0.1, 0.6), canvas.horizon - height * random(0.3, 0.9), 22, 8)
      );
      x += width + random(-10, 70);
    }
    canvas.fill(blocks, hazed(palette, palette.night ? palette.ridge : palette.steel, distanceM));
    if (palette.night) canvas.fill(lights, palette.windowLit, 0.6);
  }
}

function drawTreeLine({ canvas, palette, random }: Stage): void {
  const tops = Array.from({ length: 101 }, (_, i): Point => [
    i * (WIDTH / 100),
    canvas.horizon - random(2, 20),
  ]);
  const foot = canvas.horizon + 22;
  canvas.fill([[...tops, [WIDTH, foot], [0, foot]]], hazed(palette, palette.leaf, 380));
}

/** Paddies and vegetable plots. */
function drawFields({ canvas, palette, groundY: y, random, pick }: Stage): void {
  for (let near = 45, far = 70; near < 420; near = far + 1.5, far *= 1.45) {
    for (let x = -far; x < far;) {
      const right = x + random(0.25, 0.5) * far;
      const plot = [
        { x, y, z: near },
        { x: right, y, z: near },
        { x: right, y, z: far },
        { x, y, z: far },
      ];
      canvas.faces([plot], hazed(palette, pick(palette.fields), near), 0.75);
      x = right + 1.2;
    }
  }
}
