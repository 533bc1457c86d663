import type { Reducer } from '@reduxjs/toolkit';
import { createMMKV } from 'react-native-mmkv';
import { FLUSH, getStoredState, persistReducer, type PersistedState } from 'redux-persist';
import { z, type ZodObject } from 'zod';

export type StorageTrouble = 'saveFailed' | 'setAside';

/** Raise it with a `migrate` step whenever a stored shape changes. */
const VERSION = 1;

const versionSchema = z.object({ version: z.literal(VERSION), rehydrated: z.boolean() });

const mmkv = createMMKV();

const storage = {
  getItem: async (key: string) => mmkv.getString(key),
  setItem: async (key: string, value: string) => mmkv.set(key, value),
  removeItem: async (key: string) => mmkv.remove(key),
};

let report: (trouble: StorageTrouble) => void = () => {};

export function onStorageTrouble(listener: typeof report): void {
  report = listener;
}

/**
 * Keeps the fields that `schema` names across restarts. What can't be read, or comes from a newer
 * release, is copied aside before the slice starts afresh, so that it is never overwritten.
 */
export function persisted<S>(key: string, schema: ZodObject, reducer: Reducer<S>): Reducer<S> {
  const stored = schema.extend({ _persist: versionSchema });
  const keeping = persistReducer<S>(
    {
      key,
      keyPrefix: '',
      storage,
      version: VERSION,
      whitelist: Object.keys(schema.shape),
      // With a timeout, a slow start would be taken for an empty store and then saved over the real one.
      timeout: 0,
      writeFailHandler: () => report('saveFailed'),
      async getStoredState(config): Promise<PersistedState> {
        try {
          return stored.optional().parse(await getStoredState(config)) as PersistedState;
        } catch {
          mmkv.set(`${key}.unreadable.${Date.now()}`, mmkv.getString(key) ?? '');
          report('setAside');
          return undefined;
        }
      },
    },
    reducer
  ) as unknown as Reducer<S>;

  // redux-persist would write on a timer, which a kill beats and Android stops in the background.
  return (state, action) => {
    const next = keeping(state, action);
    if (next !== state) keeping(next, { type: FLUSH, result: () => {} });
    return next;
  };
}
