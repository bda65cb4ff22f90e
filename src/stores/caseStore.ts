import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type LoadedCases,
  readAllCases,
  removeCase,
  writeCase,
} from '@/services/storage/caseRepository';

import type { LoadStatus } from './recordStore';
import type { StoreRegistry } from './storeRegistry';

export type CaseUpdate = (record: CaseRecord) => CaseRecord;

/** Every action runs in one queue, and changes the state only after its write has succeeded. */
export interface CaseState extends LoadedCases {
  status: LoadStatus;
  reload: () => Promise<void>;
  /** Never overwrites a stored case. After a failure, the cases already written remain. */
  addCases: (records: readonly CaseRecord[]) => Promise<void>;
  /** Applies `update` to the latest record. Does nothing if the case has been deleted. */
  updateCase: (caseId: string, update: CaseUpdate) => Promise<void>;
  deleteCase: (caseId: string) => Promise<void>;
}

export function createCaseStore({
  services: { keyValueStore },
}: StoreRegistry): StoreApi<CaseState> {
  const writeQueue = new Mutex();
  const store = createStore<CaseState>((set, get) => ({
    status: 'loading',
    cases: new Map(),
    unreadableCases: new Map(),
    reload: () =>
      writeQueue
        .runExclusive(async () => set({ ...(await readAllCases(keyValueStore)), status: 'ready' }))
        .catch(() => set({ status: 'failed' })),
    addCases: (records) =>
      writeQueue.runExclusive(async () => {
        const cases = new Map(get().cases);
        try {
          for (const record of records) {
            if (cases.has(record.id) || get().unreadableCases.has(record.id)) {
              throw new Error(`Case ${record.id} already exists`);
            }
            await writeCase(keyValueStore, record);
            cases.set(record.id, record);
          }
        } finally {
          set({ cases });
        }
      }),
    updateCase: (caseId, update) =>
      writeQueue.runExclusive(async () => {
        const previous = get().cases.get(caseId);
        if (!previous) return;
        const updated = update(previous);
        if (updated === previous) return;
        const record = { ...updated, updatedAt: new Date().toISOString() };
        await writeCase(keyValueStore, record, previous);
        set({ cases: new Map(get().cases).set(caseId, record) });
      }),
    deleteCase: (caseId) =>
      writeQueue.runExclusive(async () => {
        await removeCase(keyValueStore, caseId);
        const cases = new Map(get().cases);
        cases.delete(caseId);
        set({ cases });
      }),
  }));
  void store.getState().reload();
  return store;
}
