import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persisted } from '@/providers/persisted';
import type { RootState } from '@/providers/store';
import { savedPlaceSchema, type SavedPlace } from './savedPlace';

export const SORT_ORDERS = ['name', 'date'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const storedSchema = z.object({
  /** Kept in order of name, since on a phone each comparison of two names is a native call. */
  saved: z.array(savedPlaceSchema),
  order: z.enum(SORT_ORDERS),
});

interface PlacesState extends z.infer<typeof storedSchema> {
  /** Deleted in the last few seconds, oldest first. */
  undoable: SavedPlace[];
}

// Reads go through `original`, so that a long list isn't wrapped in a draft place by place.
const without = (state: PlacesState, id: string) =>
  original(state)!.saved.filter((place) => place.id !== id);

const collator = new Intl.Collator('zh-Hant-TW', { numeric: true });
const byName = (a: SavedPlace, b: SavedPlace) => collator.compare(a.name, b.name);

// Stored times are all in one ISO form, so they sort as text.
const newestFirst = (a: SavedPlace, b: SavedPlace) =>
  Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);

function insertByName(places: SavedPlace[], place: SavedPlace): SavedPlace[] {
  let [low, high] = [0, places.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (byName(places[middle], place) <= 0) low = middle + 1;
    else high = middle;
  }
  return [...places.slice(0, low), place, ...places.slice(low)];
}

const slice = createSlice({
  name: 'places',
  initialState: { saved: [], order: 'name', undoable: [] } as PlacesState,
  reducers: {
    /** Adds a place, or replaces the one with its id. */
    placeSaved(state, { payload }: PayloadAction<SavedPlace>) {
      state.saved = insertByName(without(state, payload.id), payload);
    },
    placeDeleted(state, { payload }: PayloadAction<SavedPlace>) {
      state.saved = without(state, payload.id);
      if (!state.undoable.some(({ id }) => id === payload.id)) state.undoable.push(payload);
    },
    undoClosed(state, { payload }: PayloadAction<string>) {
      state.undoable = state.undoable.filter(({ id }) => id !== payload);
    },
    listReplaced(state, { payload }: PayloadAction<SavedPlace[]>) {
      state.saved = [...payload].sort(byName);
      state.undoable = [];
    },
    orderChosen(state, { payload }: PayloadAction<SortOrder>) {
      state.order = payload;
    },
  },
});

export const { placeSaved, placeDeleted, undoClosed, listReplaced, orderChosen } = slice.actions;
export const placesReducer = persisted('places', storedSchema, slice.reducer);

export const selectSavedPlaces = (state: RootState) => state.places.saved;

export const selectSortedPlaces = createSelector(
  [selectSavedPlaces, (state: RootState) => state.places.order],
  (saved, order) => (order === 'name' ? saved : [...saved].sort(newestFirst))
);
