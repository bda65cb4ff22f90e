import { useCallback, useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppStateChange } from './useAppStateChange';

const SAVE_DELAY_MS = 400;

export interface Autosave<Value> {
  status: 'idle' | 'saving' | 'saved' | 'failed';
  error?: unknown;
  /** Saves `value` within `SAVE_DELAY_MS`, also during continuous typing. */
  schedule: (value: Value) => void;
  /** Saves at once, retrying a failed value. Resolves to whether the latest value is stored. */
  flush: () => Promise<boolean>;
}

/** Saves a form as the user types, when the app leaves the foreground and when the form unmounts. */
export function useAutosave<Value>(save: (value: Value) => Promise<unknown>): Autosave<Value> {
  const [status, setStatus] = useState<Autosave<Value>['status']>('idle');
  const [error, setError] = useState<unknown>();
  const unsaved = useRef<{ value: Value }>(undefined);

  const saveLater = useDebouncedCallback(
    async (): Promise<boolean> => {
      const change = unsaved.current;
      if (!change) return true;
      try {
        await save(change.value);
      } catch (saveError) {
        setError(saveError);
        setStatus('failed');
        return false;
      }
      if (unsaved.current === change) {
        unsaved.current = undefined;
        setStatus('saved');
      }
      return true;
    },
    SAVE_DELAY_MS,
    { maxWait: SAVE_DELAY_MS },
  );

  const schedule = useCallback(
    (value: Value) => {
      unsaved.current = { value };
      setStatus((previous) => (previous === 'failed' ? previous : 'saving'));
      void saveLater();
    },
    [saveLater],
  );

  const flush = useCallback(async () => {
    void saveLater();
    return (await saveLater.flush()) ?? false;
  }, [saveLater]);

  useAppStateChange((appState) => {
    if (appState !== 'active') void flush();
  });
  useEffect(() => () => void flush(), [flush]);

  return { status, error, schedule, flush };
}
