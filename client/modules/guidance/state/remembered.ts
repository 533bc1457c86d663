import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { ROUTE_KINDS } from '@shunlu/engine/routing/types';
import { z } from 'zod';
import { placeSchema } from '@/modules/search/slice';
import { persisted } from '@/providers/persisted';

const unfinishedSchema = z.object({
  destination: placeSchema,
  kind: z.enum(ROUTE_KINDS),
  startedAt: z.number(),
});

const storedSchema = z.object({
  /** The trip under way, and after a kill the one to resume. */
  unfinished: unfinishedSchema.nullable().default(null),
  backgroundOffered: z.boolean().default(false),
  voiceExplained: z.boolean().default(false),
});

const slice = createSlice({
  name: 'remembered',
  initialState: storedSchema.parse({}),
  reducers: {
    remembered(state, { payload }: PayloadAction<Partial<z.infer<typeof storedSchema>>>) {
      Object.assign(state, payload);
    },
  },
});

export const { remembered } = slice.actions;
export const rememberedReducer = persisted('trip', storedSchema, slice.reducer);
