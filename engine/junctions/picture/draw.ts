import type { Scene } from '../scene/types';
import { WIDTH, type PictureLabel } from './canvas';
import { drawCarriageway } from './carriageway';
import { drawCrossroads } from './crossroads';
import { drawGantrySign, drawSignboards } from './signboards';
import type { PictureOptions } from './stage';

export interface Picture {
  /** Plain ASCII, with no text in it. */
  svg: string;
  /** The size of the SVG's view box, in whose units the labels are placed. */
  width: number;
  height: number;
  labels: PictureLabel[];
}

/** Draws a scene to fill a box of any shape. The same scene always gives the same picture. */
export function drawPicture(scene: Scene, options: PictureOptions): Picture {
  const stage =
    scene.kind === 'intersection'
      ? drawCrossroads(scene, options)
      : drawCarriageway(scene, options);
  if (scene.kind === 'toll') drawGantrySign(stage, scene.signs[0]);
  else drawSignboards(stage, scene.signs);
  const { canvas } = stage;
  return { svg: canvas.toSvg(), width: WIDTH, height: canvas.height, labels: canvas.labels };
}
