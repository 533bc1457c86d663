import type { LatLon } from '@shunlu/engine/geo/point';
import type { PlaceCategory } from '@shunlu/engine/search/types';

export interface Attraction {
  id: string;
  description: string;
}

/** A place on its way into the name index. */
export interface Draft extends LatLon {
  name: string;
  nameEn?: string;
  otherNames: string[];
  category: PlaceCategory;
  /** From 0 to 100. */
  importance: number;
  /** Its place in the district table. */
  district: number;
  /** Its own address, from the street on. */
  street?: string;
  /** How far away another object of the same name is still this place. */
  extentM: number;
  attraction?: Attraction;
  /** Its importance is settled. */
  isWellKnown?: boolean;
  /** It stands for a whole county or district. */
  seat?: 'county' | 'district';
}

/** Names are cut to the length that a saved place may have. */
const LONGEST_NAME = 60;

export function cleanName(name = ''): string {
  const tidy = name.replace(/[\s\p{Cc}]+/gu, ' ').replace(/\p{Cf}/gu, '');
  return tidy.trim().slice(0, LONGEST_NAME);
}
