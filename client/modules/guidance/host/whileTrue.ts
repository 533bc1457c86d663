import type { AppStore, RootState } from '@/providers/store';
import { watch } from '@/providers/watch';

type Undo = () => unknown;

/**
 * Holds something of the system's for as long as a condition does. Calls wait for one another, so
 * a quick on and off ends up off. If the system refuses, the next change of the condition asks again.
 */
export function whileTrue(
  store: AppStore,
  condition: (state: RootState) => boolean,
  begin: () => Undo | Promise<Undo>
): void {
  let undo: Undo | undefined;
  let queue = Promise.resolve();

  async function settle(): Promise<void> {
    if (condition(store.getState())) {
      undo ??= await begin();
    } else {
      const end = undo;
      undo = undefined;
      await end?.();
    }
  }

  const update = () => void (queue = queue.then(settle).catch(() => {}));
  watch(store, condition, update);
  update();
}
