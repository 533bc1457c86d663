import type { AppStore, RootState } from './store';

/** Calls the listener each time a value in the store changes. For work that lives outside React. */
export function watch<T>(
  store: AppStore,
  select: (state: RootState) => T,
  listener: (value: T, before: T) => void
): () => void {
  let last = select(store.getState());
  return store.subscribe(() => {
    const before = last;
    last = select(store.getState());
    if (last !== before) listener(last, before);
  });
}
