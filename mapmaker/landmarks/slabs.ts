import type { LandmarkTone } from '@shunlu/engine/tiles/schema';

// The map can only raise flat outlines, so a model is a stack of slabs, and a slope is many thin
// ones. Lengths are metres from the model's centre: x to the right of its front, y toward its back.

export type Plan = [x: number, y: number][];

export interface Slab {
  plan: Plan;
  base: number;
  height: number;
  tone: LandmarkTone;
}

/** From and to, in metres above the ground. */
type Rise = [base: number, height: number];

/** A slope is cut so that each slab steps in by about this much, up to a limit. */
const TREAD_M = 0.7;
const MOST_STEPS = 24;

export const times = <T>(count: number, make: (index: number) => T[]): T[] =>
  Array.from({ length: count }, (_, index) => make(index)).flat();

export function rectangle(width: number, depth = width): Plan {
  const [x, y] = [width / 2, depth / 2];
  // prettier-ignore
  return [[-x, -y], [x, -y], [x, y], [-x, y]];
}

/** A square with a square bite out of each corner. */
export function notched(width: number, bite: number): Plan {
  const [far, near] = [width / 2, width / 2 - bite];
  // prettier-ignore
  const half: Plan = [[near, -far], [near, -near], [far, -near], [far, near], [near, near], [near, far]];
  return [...half, ...half.map(([x, y]): Plan[number] => [-x, -y])];
}

/** A regular polygon, `width` across its flats, with one flat to the front. */
function regular(sides: number, width: number): Plan {
  const radius = width / 2 / Math.cos(Math.PI / sides);
  return times(sides, (corner): Plan => {
    const angle = ((2 * corner + 1) * Math.PI) / sides;
    return [[radius * Math.sin(angle), -radius * Math.cos(angle)]];
  });
}

export const octagon = (width: number) => regular(8, width);
export const circle = (width: number) => regular(16, width);

export function block(plan: Plan, [base, height]: Rise, tone: LandmarkTone = 'wall'): Slab[] {
  return [{ plan, base, height, tone }];
}

/**
 * Changes from one plan to another with as many corners. A `sweep` above 1 starts shallow and ends
 * steep, as a Chinese roof does; below 1 it swells like a dome.
 */
export function taper(
  from: Plan,
  to: Plan,
  [base, height]: Rise,
  tone: LandmarkTone = 'wall',
  sweep = 1
): Slab[] {
  const run = Math.max(...from.map(([x, y], i) => Math.hypot(to[i][0] - x, to[i][1] - y)));
  const steps = Math.min(Math.max(Math.round(run / TREAD_M), 3), MOST_STEPS);
  const level = (step: number) => base + (height - base) * (step / steps) ** sweep;
  return times(steps, (step) => {
    const share = step / (steps - 1);
    const plan: Plan = from.map(([x, y], i) => [
      x + (to[i][0] - x) * share,
      y + (to[i][1] - y) * share,
    ]);
    return block(plan, [level(step), level(step + 1)], tone);
  });
}

/** A tiled roof that sweeps up from its eaves. */
export const sweptRoof = (eaves: Plan, top: Plan, rise: Rise) =>
  taper(eaves, top, rise, 'roof', 1.5);

export function moved(x: number, y: number, slabs: Slab[]): Slab[] {
  return slabs.map((slab) => ({ ...slab, plan: slab.plan.map(([px, py]) => [px + x, py + y]) }));
}

/** The same shape to the left and to the right. */
export const pair = (x: number, y: number, slabs: Slab[]) => [
  ...moved(-x, y, slabs),
  ...moved(x, y, slabs),
];

export const corners = (x: number, y: number, slabs: Slab[]) => [
  ...pair(x, -y, slabs),
  ...pair(x, y, slabs),
];

/** Pillars around a rectangle, about `gap` apart. */
export function colonnade(width: number, depth: number, gap: number, pillar: Slab[]): Slab[] {
  const [across, along] = [Math.round(width / gap), Math.round(depth / gap)];
  const front = times(across - 1, (i) => moved(width * ((i + 1) / across - 0.5), 0, pillar));
  return [
    ...moved(0, -depth / 2, front),
    ...moved(0, depth / 2, front),
    ...times(along + 1, (i) => pair(width / 2, depth * (i / along - 0.5), pillar)),
  ];
}

/** A palace's hipped roof, with its ridge and the ornaments at the ridge's ends. */
export function palaceRoof(width: number, depth: number, ridge: number, rise: Rise): Slab[] {
  const [, top] = rise;
  const beam = Math.max(depth / 40, 0.5);
  return [
    ...sweptRoof(rectangle(width, depth), rectangle(ridge, beam * 1.5), [rise[0], top - beam * 2]),
    ...block(rectangle(ridge, beam), [top - beam * 2, top - beam], 'roof'),
    ...pair(ridge / 2, 0, block(rectangle(beam * 1.5), [top - beam * 2, top], 'roof')),
  ];
}
