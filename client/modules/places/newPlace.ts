import type { Place, PlaceCategory } from '@shunlu/engine/search/types';
import uuid from 'react-native-uuid';
import { MAX_NAME_LENGTH, type SavedPlace } from './savedPlace';

const FOOD: PlaceCategory[] = ['restaurant', 'cafe', 'market'];

/** A place as the form first offers it for saving. */
export function draftOf(place: Place, nowMs: number): SavedPlace {
  const { name, address, lat, lon, category, isAttraction } = place;
  const now = new Date(nowMs).toISOString();
  return {
    id: uuid.v4(),
    name: [...name].slice(0, MAX_NAME_LENGTH).join(''),
    note: '',
    category: FOOD.includes(category) ? 'food' : isAttraction ? 'scenic' : 'other',
    lat,
    lon,
    address,
    createdAt: now,
    updatedAt: now,
  };
}
