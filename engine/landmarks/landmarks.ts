import { z } from 'zod';
import { readJson } from '../format/json';
import { perMap } from '../format/regionMap';
import { pointSchema } from '../geo/pointSchema';

export const LANDMARKS_SECTION = 'landmarks';

/** The `modelKey` of a landmark that is raised from its mapped outline and parts. */
export const FOOTPRINT_MODEL = 'footprint';

const landmarkSchema = pointSchema.extend({
  /** Its OpenStreetMap object, such as `w198637969`, or its model's key. */
  id: z.string(),
  name: z.string(),
  nameEn: z.string().optional(),
  modelKey: z.string(),
  heightM: z.number(),
  /** Well known, or tall enough to steer by from across a city. */
  prominent: z.boolean(),
});

export type Landmark = z.infer<typeof landmarkSchema>;

export const landmarksOf = perMap((map): Landmark[] =>
  map.has(LANDMARKS_SECTION)
    ? readJson(z.array(landmarkSchema), map.section(LANDMARKS_SECTION))
    : []
);
