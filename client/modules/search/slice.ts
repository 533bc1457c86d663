import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { pointSchema } from '@shunlu/engine/geo/pointSchema';
import { PLACE_CATEGORIES, type Place } from '@shunlu/engine/search/types';
import { z } from 'zod';
import { persisted } from '@/providers/persisted';

const MAX_RECENTS = 20;

export const placeSchema = pointSchema.extend({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  category: z.enum(PLACE_CATEGORIES),
  approximate: z.boolean().optional(),
  isAttraction: z.boolean().optional(),
  roadName: z.string().optional(),
});

const slice = createSlice({
  name: 'recents',
  initialState: { places: [] as Place[] },
  reducers: {
    destinationChosen({ places }, { payload }: PayloadAction<Place>) {
      const others = places.filter(({ lat, lon }) => lat !== payload.lat || lon !== payload.lon);
      return { places: [placeSchema.parse(payload), ...others].slice(0, MAX_RECENTS) };
    },
    recentsCleared: () => ({ places: [] }),
  },
});

export const { destinationChosen, recentsCleared } = slice.actions;
export const recentsReducer = persisted(
  'recents',
  z.object({ places: z.array(placeSchema) }),
  slice.reducer
);
