import { HALLS } from './halls';
import type { Model } from './site';
import { TOWERS } from './towers';

/** The landmarks that have a model of their own, by `modelKey`. */
export const MODELS: Readonly<Record<string, Model>> = { ...TOWERS, ...HALLS };
