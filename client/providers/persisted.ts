import type { Reducer } from '@reduxjs/toolkit';
import { createMMKV } from 'react-native-mmkv';
import {
  FLUSH,
  createMigrate,
  getStoredState,
  persistReducer,
  type MigrationManifest,
  type PersistedState,
} from 'redux-persist';
import type { ZodObject } from 'zod';
import { salvage } from './salvage';

export type StorageTrouble = 'saveFailed' | 'setAside' | 'newer';

let report: (trouble: StorageTrouble) => void = () => {};

export function onStorageTrouble(listener: typeof report): void {
  report = listener;
}

/**
 * Keeps the fields that `schema` names across restarts. A new field needs nothing more. Any other
 * change of shape needs a step in `migrations`, under the slice's next version: 2, then 3.
 */
export function persisted<S>(
  key: string,
  schema: ZodObject,
  reducer: Reducer<S>,
  migrations: MigrationManifest = {}
): Reducer<S> {
  const version = Math.max(1, ...Object.keys(migrations).map(Number));
  // A file for each slice. By default MMKV throws a whole file away when part of it is damaged.
  const mmkv = createMMKV({ id: key, recoveryStrategy: 'recover-on-error' });
  /** Why what is stored must not be written over, if it must not. */
  let readOnly: StorageTrouble | undefined;

  function setAside(): undefined {
    try {
      mmkv.set(`${key}.unreadable.${Date.now()}`, mmkv.getString(key) ?? '');
      report('setAside');
    } catch {
      readOnly = 'saveFailed';
    }
  }

  async function migrate(stored: PersistedState): Promise<PersistedState> {
    if (!stored) return undefined;
    if (stored._persist?.version > version) {
      readOnly = 'newer';
      return salvage(schema, stored).kept as PersistedState;
    }
    const migrated = await createMigrate(migrations)(stored, version).catch(setAside);
    const { kept, whole } = salvage(schema, migrated ?? {});
    if (!whole) setAside();
    return kept as PersistedState;
  }

  const keeping = persistReducer<S>(
    {
      key,
      keyPrefix: '',
      version,
      whitelist: Object.keys(schema.shape),
      storage: {
        getItem: async () => mmkv.getString(key),
        // A write happens inside a reducer, where the report could not yet be dispatched.
        setItem: async (_, text: string) =>
          readOnly ? Promise.resolve(readOnly).then(report) : mmkv.set(key, text),
        removeItem: async () => mmkv.remove(key),
      },
      getStoredState(config) {
        readOnly = undefined;
        return getStoredState(config).catch(setAside) as Promise<PersistedState>;
      },
      migrate,
      // With a timeout, a slow start would be taken for an empty store and then saved over the real one.
      timeout: 0,
      writeFailHandler: () => report('saveFailed'),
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
