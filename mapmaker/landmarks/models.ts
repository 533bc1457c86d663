import { HALLS } from './halls';
import type { Model } from './site';
import { TOWERS } from './towers';

const { taipei101, ...otherTowers } = TOWERS;

/** The landmarks that have a model of their own, by `modelKey`. Earlier ones are named first. */
export const MODELS: Readonly<Record<string, Model>> = { taipei101, ...HALLS, ...otherTowers };
