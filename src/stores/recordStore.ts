import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/platform/services';
import {
  type LoadedRecord,
  readRecord,
  type RecordFormat,
  writeRecord,
} from '@/services/storage/recordRepository';

export type LoadStatus = 'loading' | 'ready' | 'failed';

export interface RecordState<Value> extends LoadedRecord<Value> {
  format: RecordFormat<Value>;
  status: LoadStatus;
  reload: () => Promise<void>;
  /** Applies `getNextValue` to the latest value. The state changes only after the write succeeds. */
  update: (getNextValue: (value: Value) => Value) => Promise<void>;
}

/** A store for one stored record. It starts loading at once, and holds `initialValue` until then. */
export function createRecordStore<Value>(
  keyValueStore: KeyValueStore,
  format: RecordFormat<Value>,
  initialValue = format.createDefault(),
): StoreApi<RecordState<Value>> {
  const writeQueue = new Mutex();

  async function loadValue(): Promise<void> {
    store.setState({ ...(await readRecord(keyValueStore, format)), status: 'ready' });
  }

  const store: StoreApi<RecordState<Value>> = createStore((set, get) => ({
    format,
    status: 'loading',
    value: initialValue,
    reload: () => writeQueue.runExclusive(loadValue).catch(() => set({ status: 'failed' })),
    update: (getNextValue) =>
      writeQueue.runExclusive(async () => {
        // After a failed load, an update to the default value would overwrite the stored one.
        if (get().status !== 'ready') await loadValue();
        const { value: previous, unreadableReason } = get();
        const value = getNextValue(previous);
        if (value === previous) return;
        await writeRecord(keyValueStore, format, { value, unreadableReason });
        set({ value, unreadableReason: undefined });
      }),
  }));
  void store.getState().reload();
  return store;
}
