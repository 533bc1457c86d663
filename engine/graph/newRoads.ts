import { z } from 'zod';
import { readJson } from '../format/json';
import { perMap } from '../format/regionMap';
import { pointSchema } from '../geo/pointSchema';
import type { NewRoad } from './types';

const newRoadsSchema = z.array(
  pointSchema.extend({
    name: z.string(),
    lengthM: z.number(),
    openedOn: z.iso.date(),
    kind: z.enum(['road', 'bridge', 'tunnel']),
    polylines: z.array(z.string()),
  })
);

/** The roads that opened in the 12 months before the map was made, newest first. */
export const newRoadsOf = perMap((map): NewRoad[] =>
  map.has('newRoads') ? readJson(newRoadsSchema, map.section('newRoads')) : []
);
