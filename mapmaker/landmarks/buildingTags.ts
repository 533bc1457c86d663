import type { Extrusion } from '@shunlu/engine/tiles/schema';
import type { Tags } from '../osm/feature';

const STOREY_M = 3.3;
const METRES_PER_FOOT = 0.3048;
/** Three storeys, as most of Taiwan's town houses have. */
const ASSUMED_HEIGHT_M = 10;
const LOW_BUILDINGS = ['roof', 'shed', 'hut', 'garage', 'garages', 'carport', 'greenhouse'];
const LOW_HEIGHT_M = 4;
/** Nothing in Taiwan is taller than Taipei 101, so more than this is a slip of the keyboard. */
const TALLEST_M = 510;

const isSet = (value: string | undefined) => value !== undefined && value !== 'no';

export const isPart = (tags: Tags) => isSet(tags['building:part']) && !isSet(tags.building);

/** A building, or a part of one, that stands above the ground. */
export function isBuilding(tags: Tags): boolean {
  if (!isSet(tags.building) && !isPart(tags)) return false;
  return tags.location !== 'underground' && !(Number(tags.layer) < 0 && !mappedHeightM(tags));
}

function metres(length = '', storeys = ''): number | undefined {
  const given = parseFloat(length) * (/ft|'/.test(length) ? METRES_PER_FOOT : 1);
  return [given, parseFloat(storeys) * STOREY_M]
    .map(Math.round)
    .find((value) => value > 0 && value <= TALLEST_M);
}

const mappedHeightM = (tags: Tags) => metres(tags.height, tags['building:levels']);

export function extrusionOf(tags: Tags): Extrusion {
  const assumed = LOW_BUILDINGS.includes(tags.building ?? '') ? LOW_HEIGHT_M : ASSUMED_HEIGHT_M;
  const height = mappedHeightM(tags) ?? assumed;
  const base = metres(tags.min_height, tags['building:min_level']);
  return { height, base: base && base < height ? base : undefined };
}

export const landmarkId = (type: 'way' | 'relation', id: number) => type[0] + id;
