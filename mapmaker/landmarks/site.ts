import { movedBy, type LatLon } from '@shunlu/engine/geo/point';
import type { Name } from '@shunlu/engine/text/language';
import type { Polygon } from '../osm/feature';
import { rectangle, type Plan, type Slab } from './slabs';

export interface Model extends LatLon {
  name: Name;
  /** The way its front looks, clockwise from north. */
  facingDeg: number;
  /** The model replaces each mapped building whose centre lies in this rectangle. */
  groundsM: [width: number, depth: number];
  slabs: Slab[];
}

function place(model: Model, plan: Plan): Polygon {
  const back = model.facingDeg + 180;
  return [[...plan, plan[0]].map(([x, y]) => movedBy(movedBy(model, back, y), back + 90, x))];
}

export const groundsOf = (model: Model) => place(model, rectangle(...model.groundsM));

export const heightOf = (model: Model) => Math.max(...model.slabs.map(({ height }) => height));

/** A model's slabs where they stand on the map, to the centimetre. */
export function placeSlabs(model: Model) {
  const rounded = (metres: number) => Math.round(metres * 100) / 100;
  return model.slabs.map(({ plan, base, height, tone }) => ({
    polygon: place(model, plan),
    base: rounded(base),
    height: rounded(height),
    tone,
  }));
}
