import { lastAtMost } from '../../geo/line';
import { CURVE_STEP_M } from '../scene/types';
import type { Spot } from './canvas';

export const LANE_M = 3.6;
export const RADIANS = Math.PI / 180;

export const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

/** Eases from 0 at `from` to 1 at `to`. */
export function ease(value: number, from: number, to: number): number {
  const t = clamp((value - from) / (to - from), 0, 1);
  return t * t * (3 - 2 * t);
}

/** A scene's curve at any distance, with the kinks of the mapped line smoothed out. */
export function headingOn(curve: readonly number[], atM: number): number {
  const middle = atM / CURVE_STEP_M - 0.5;
  let sum = 0;
  let weights = 0;
  for (let i = Math.ceil(middle - 2.5); i <= middle + 2.5; i++) {
    const weight = 2.5 - Math.abs(i - middle);
    sum += weight * curve[clamp(i, 0, curve.length - 1)];
    weights += weight;
  }
  return sum / weights;
}

/** Distances from `from` to `to`, which grow apart as perspective brings them together. */
export function stations(from: number, to: number, closestM = 3): number[] {
  const list: number[] = [];
  for (let s = from; s < to; s += Math.max(closestM, (s * s) / 1100)) list.push(s);
  return [...list, to];
}

/** Metres right of a track's middle, or above it; fixed, or by the distance along it. */
export type Measure = number | ((s: number) => number);
export const measured = (measure: Measure, s: number) =>
  typeof measure === 'number' ? measure : measure(s);

/** The middle line of a road in the picture's world, by distance along it. */
export class Track {
  readonly stations: readonly number[];
  readonly end: number;
  private readonly spots: readonly Spot[];
  private readonly headings: readonly number[];
  private piece = 0;

  constructor(
    start: Spot,
    distances: readonly number[],
    headingDeg: (s: number) => number,
    rise: Measure = 0,
    sideways: Measure = 0
  ) {
    this.stations = distances;
    this.end = distances[distances.length - 1];
    this.headings = distances.map((s) => headingDeg(s) * RADIANS);
    let { x, z } = start;
    this.spots = distances.map((s, i) => {
      if (i > 0) {
        const heading = (this.headings[i - 1] + this.headings[i]) / 2;
        x += Math.sin(heading) * (s - distances[i - 1]);
        z += Math.cos(heading) * (s - distances[i - 1]);
      }
      return { x: x + measured(sideways, s), y: start.y + measured(rise, s), z };
    });
  }

  at(s: number, across = 0, up = 0): Spot {
    const { stations: all, spots, headings } = this;
    // Drawing moves along the track, so the piece wanted is at or next to the last one.
    let i = this.piece;
    while (i > 0 && s < all[i]) i--;
    while (i < all.length - 2 && s > all[i + 1]) i++;
    this.piece = i;
    const t = (s - all[i]) / (all[i + 1] - all[i]);
    const a = spots[i];
    const b = spots[i + 1];
    const heading = headings[i] + (headings[i + 1] - headings[i]) * t;
    return {
      x: a.x + (b.x - a.x) * t + Math.cos(heading) * across,
      y: a.y + (b.y - a.y) * t + up,
      z: a.z + (b.z - a.z) * t - Math.sin(heading) * across,
    };
  }

  /** The faces between two lines that follow the track, each given as [across, up]. */
  strip(from: number, to: number, a: [Measure, Measure], b: [Measure, Measure]): Spot[][] {
    const faces: Spot[][] = [];
    const end = Math.min(to, this.end);
    const on = (line: [Measure, Measure], s: number) =>
      this.at(s, measured(line[0], s), measured(line[1], s));
    let lastA = on(a, from);
    let lastB = on(b, from);
    for (let i = lastAtMost(this.stations, from) + 1, s = from; s < end; i++) {
      s = Math.min(this.stations[i], end);
      faces.push([lastA, lastB, (lastB = on(b, s)), (lastA = on(a, s))]);
    }
    return faces;
  }

  flat(from: number, to: number, left: Measure, right: Measure, up: Measure = 0): Spot[][] {
    return this.strip(from, to, [left, up], [right, up]);
  }

  wall(from: number, to: number, across: Measure, foot: Measure, top: Measure): Spot[][] {
    return this.strip(from, to, [across, foot], [across, top]);
  }

  /** A face that stands across the track. */
  board(s: number, left: number, right: number, foot: number, top: number): Spot[] {
    return [
      this.at(s, left, foot),
      this.at(s, right, foot),
      this.at(s, right, top),
      this.at(s, left, top),
    ];
  }

  line(from: number, to: number, across: number, widthM = 0.2): Spot[][] {
    return this.flat(from, to, across - widthM / 2, across + widthM / 2);
  }

  /** Taiwan's lane line is 4 m of paint in every 10; a picture's distances are shorter. */
  dashes(from: number, to: number, across: number, everyM = 7, widthM = 0.18): Spot[][] {
    return this.every(from - everyM, Math.min(to, 170), everyM).flatMap((s) =>
      this.line(Math.max(s, from), Math.min(s + everyM * 0.45, to), across, widthM)
    );
  }

  /** The multiples of `everyM` between two distances. */
  every(from: number, to: number, everyM: number): number[] {
    const list: number[] = [];
    for (let n = Math.ceil(from / everyM); n * everyM < Math.min(to, this.end); n++)
      list.push(n * everyM);
    return list;
  }
}
