import { pointSchema } from '@shunlu/engine/geo/pointSchema';
import type { Place } from '@shunlu/engine/search/types';
import { z } from 'zod';

export const SAVED_CATEGORIES = ['home', 'work', 'food', 'scenic', 'other'] as const;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PLACES = 10_000;

/** Counts as people do, so that a rare Chinese character is one and not two. */
export const lengthOf = (text: string) => [...text].length;

export const savedPlaceSchema = pointSchema.extend({
  id: z.string().min(1),
  name: z
    .string()
    .trim()
    .min(1)
    .refine((name) => lengthOf(name) <= MAX_NAME_LENGTH),
  note: z.string().refine((note) => lengthOf(note) <= MAX_NOTE_LENGTH),
  category: z.enum(SAVED_CATEGORIES),
  address: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type SavedCategory = SavedPlace['category'];

export function asDestination({ id, name, address, lat, lon }: SavedPlace): Place {
  return { id, name, address, lat, lon, category: 'address' };
}
