import type { Scene } from '../scene/types';
import type { Setting } from '../types';
import { Canvas, type Framing } from './canvas';
import { PALETTES, mix, type Palette } from './palette';

export interface PictureOptions {
  /** Width over height. */
  aspect: number;
  night: boolean;
}

/** What every part of a picture draws with. */
export interface Stage {
  canvas: Canvas;
  palette: Palette;
  setting: Setting;
  /** The land's height, which is below the road on a viaduct. */
  groundY: number;
  /** Fills that fade toward the horizon. */
  asphalt: string;
  ground: string;
  /** The same numbers in the same order for one junction. */
  random(least?: number, most?: number): number;
  pick<T>(options: readonly T[]): T;
}

export function stageFor(
  scene: Scene,
  options: PictureOptions,
  framing: Framing,
  groundY = 0
): Stage {
  const canvas = new Canvas(options.aspect, framing);
  const palette = PALETTES[options.night ? 'night' : 'day'];
  const isPaved =
    scene.setting === 'city' || (scene.setting === 'town' && scene.kind === 'intersection');
  const land = isPaved ? palette.paving : palette.grass;
  let draws = scene.seed % 100_000;
  const random = (least = 0, most = 1) =>
    least + (most - least) * (Math.abs(Math.sin(++draws) * 43_758.5) % 1);
  return {
    canvas,
    palette,
    setting: scene.setting,
    groundY,
    asphalt: canvas.gradient(canvas.horizon, canvas.height, [
      [0, palette.asphaltFar],
      [0.35, mix(palette.asphaltFar, palette.asphalt, 0.6)],
      [1, palette.asphalt],
    ]),
    ground: canvas.gradient(canvas.horizon, canvas.height, [
      [0, mix(palette.grass, palette.haze, 0.6)],
      [0.14, mix(mix(palette.grass, land, 0.4), palette.haze, 0.2)],
      [0.3, mix(land, palette.haze, 0.08)],
      [1, mix(land, palette.shadow, 0.15)],
    ]),
    random,
    pick: (list) => list[Math.floor(random(0, list.length))],
  };
}
