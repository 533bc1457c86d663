import type { Place, PlaceCategory } from '@shunlu/engine/search/types';

const DOOR_SPAN_M = 450;

const WIDE_SPANS_M: Partial<Record<PlaceCategory, number>> = {
  nature: 6000,
  airport: 4000,
  town: 2500,
  port: 2000,
  beach: 2000,
  farm: 2000,
  camping: 2000,
  interchange: 1500,
  university: 1500,
  restArea: 1000,
  park: 900,
  road: 900,
};

/** How much ground shows a place in its surroundings. At a door's scale, a lake is only blue. */
export const spanAround = ({ category }: Place) => WIDE_SPANS_M[category] ?? DOOR_SPAN_M;
