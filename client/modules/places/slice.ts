import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from '@/providers/persisted';
import type { RootState } from '@/providers/store';
import { savedPlaceSchema, type SavedPlace } from './savedPlace';

export const SORT_ORDERS = ['name', 'date'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const storedSchema = z.object({ saved: z.array(savedPlaceSchema), order: z.enum(SORT_ORDERS) });

type PlacesState = z.infer<typeof storedSchema>;

// Reads go through `original`, so that a long list isn't wrapped in a draft place by place.
const without = (state: PlacesState, id: string) =>
  original(state)!.saved.filter((place) => place.id !== id);

const slice = createSlice({
  name: 'places',
  initialState: { saved: [], order: 'name' } as PlacesState,
  reducers: {
    /** Adds a place, or replaces the one with its id. */
    placeSaved(state, { payload }: PayloadAction<SavedPlace>) {
      state.saved = [...without(state, payload.id), payload];
    },
    placeDeleted(state, { payload }: PayloadAction<string>) {
      state.saved = without(state, payload);
    },
    listReplaced(state, { payload }: PayloadAction<SavedPlace[]>) {
      state.saved = payload;
    },
    orderChosen(state, { payload }: PayloadAction<SortOrder>) {
      state.order = payload;
    },
  },
});

export const { placeSaved, placeDeleted, listReplaced, orderChosen } = slice.actions;
export const placesReducer = persisted('places', storedSchema, slice.reducer);

export const selectSavedPlaces = (state: RootState) => state.places.saved;
