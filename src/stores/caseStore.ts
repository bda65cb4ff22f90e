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
  /** Continues past a failed write and changes the state once. Resolves to the errors by case id. */
  updateCases: (caseIds: readonly string[], update: CaseUpdate) => Promise<Map<string, unknown>>;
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
    async updateCase(caseId, update) {
      const errors = await get().updateCases([caseId], update);
      if (errors.has(caseId)) throw errors.get(caseId);
    },
    updateCases: (caseIds, update) =>
      writeQueue.runExclusive(async () => {
        const errors = new Map<string, unknown>();
        let cases: Map<string, CaseRecord> | undefined;
        for (const caseId of new Set(caseIds)) {
          try {
            const previous = get().cases.get(caseId);
            const updated = previous && update(previous);
            if (!updated || updated === previous) continue;
            const record = { ...updated, updatedAt: new Date().toISOString() };
            await writeCase(keyValueStore, record, previous);
            (cases ??= new Map(get().cases)).set(caseId, record);
          } catch (error) {
            errors.set(caseId, error);
          }
        }
        if (cases) set({ cases });
        return errors;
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
