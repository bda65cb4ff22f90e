import { useEffect, useState } from 'react';

type Loader<Value> = () => Promise<Value>;

export interface LazyValue<Value> {
  /** Undefined while loading and after a failure. */
  value: Value | undefined;
  hasFailed: boolean;
  retry: () => void;
}

const loadedValues = new WeakMap<Loader<unknown>, unknown>();

/** Runs `load` unless it has succeeded before. Later renders then have the value synchronously. */
export async function preloadValue<Value>(load: Loader<Value>): Promise<Value> {
  if (!loadedValues.has(load)) loadedValues.set(load, await load());
  return loadedValues.get(load) as Value;
}

/**
 * Loads code or bundled content on first use. `load` is the cache key, so define it at module
 * level. Suspense is not used because React holds its fallback on screen for at least 300 ms.
 */
export function useLazyValue<Value>(load: Loader<Value> | undefined): LazyValue<Value> {
  const [outcome, setOutcome] = useState<{ load: Loader<Value>; hasFailed: boolean }>();
  const value = load && (loadedValues.get(load) as Value | undefined);
  const hasFailed = outcome !== undefined && outcome.load === load && outcome.hasFailed;

  useEffect(() => {
    if (!load || value !== undefined || hasFailed) return;
    preloadValue(load).then(
      () => setOutcome({ load, hasFailed: false }),
      () => setOutcome({ load, hasFailed: true }),
    );
  }, [load, value, hasFailed]);

  return { value, hasFailed, retry: () => setOutcome(undefined) };
}
