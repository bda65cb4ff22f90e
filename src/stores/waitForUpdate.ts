import type { StoreApi } from 'zustand/vanilla';

/** Resolves on the next update of `store` whose state satisfies `predicate`. */
export function waitForUpdate<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
