import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type CaseChange,
  type LoadedCases,
  readAllCases,
  removeCase,
  writeCases,
} from '@/services/storage/caseRepository';

import type { LoadStatus } from './recordStore';
import { MIN_BATCH_SIZE, type ProgressCallback, runInBatches } from './runInBatches';
import type { StoreRegistry } from './storeRegistry';

export type CaseUpdate = (record: CaseRecord) => CaseRecord;

/**
 * Every action runs in one queue, and changes the state only after its write has succeeded. Many
 * cases are written in batches, each with one turn in the queue and one state change.
 */
export interface CaseState extends LoadedCases {
  status: LoadStatus;
  /** The running actions that span several batches. A subscriber can defer its work until 0. */
  bulkWriteCount: number;
  reload: () => Promise<void>;
  /** Never overwrites a stored case. Stops at a failed batch; the cases already written remain. */
  addCases: (records: readonly CaseRecord[], onProgress?: ProgressCallback) => Promise<void>;
  /** Applies `update` to the latest record. Does nothing if the case has been deleted. */
  updateCase: (caseId: string, update: CaseUpdate) => Promise<void>;
  /** Continues past a failure. Resolves to the error of each case that is unchanged, by id. */
  updateCases: (
    caseIds: readonly string[],
    update: CaseUpdate,
    onProgress?: ProgressCallback,
  ) => Promise<Map<string, unknown>>;
  deleteCase: (caseId: string) => Promise<void>;
}

export function throwFirstError(errors: ReadonlyMap<string, unknown>): void {
  for (const error of errors.values()) throw error;
}

export function createCaseStore({
  services: { keyValueStore },
}: StoreRegistry): StoreApi<CaseState> {
  const writeQueue = new Mutex();

  async function commitChanges(changes: readonly CaseChange[]): Promise<Map<string, unknown>> {
    const errors = await writeCases(keyValueStore, changes);
    if (errors.size === changes.length) return errors;
    const cases = new Map(store.getState().cases);
    for (const { record } of changes) if (!errors.has(record.id)) cases.set(record.id, record);
    store.setState({ cases });
    return errors;
  }

  function adjustBulkWriteCount(difference: number): void {
    store.setState(({ bulkWriteCount }) => ({ bulkWriteCount: bulkWriteCount + difference }));
  }

  async function enqueueBatches<Item>(
    items: readonly Item[],
    writeBatch: (batch: Item[]) => Promise<void>,
    onProgress?: ProgressCallback,
  ): Promise<void> {
    const isBulkWrite = items.length > MIN_BATCH_SIZE;
    if (isBulkWrite) adjustBulkWriteCount(1);
    try {
      await runInBatches(
        items,
        (batch) => writeQueue.runExclusive(() => writeBatch(batch)),
        onProgress,
      );
    } finally {
      if (isBulkWrite) adjustBulkWriteCount(-1);
    }
  }

  async function addBatch(records: readonly CaseRecord[]): Promise<void> {
    const { cases, unreadableCases } = store.getState();
    const batchIds = new Set<string>();
    for (const { id } of records) {
      if ([cases, unreadableCases, batchIds].some((ids) => ids.has(id))) {
        throw new Error(`Case ${id} already exists`);
      }
      batchIds.add(id);
    }
    throwFirstError(await commitChanges(records.map((record) => ({ record }))));
  }

  const store: StoreApi<CaseState> = createStore((set, get) => ({
    bulkWriteCount: 0,
    status: 'loading',
    cases: new Map(),
    unreadableCases: new Map(),
    reload: () =>
      writeQueue
        .runExclusive(async () => set({ ...(await readAllCases(keyValueStore)), status: 'ready' }))
        .catch(() => set({ status: 'failed' })),
    addCases: (records, onProgress) => enqueueBatches(records, addBatch, onProgress),
    updateCase: (caseId, update) => get().updateCases([caseId], update).then(throwFirstError),
    async updateCases(caseIds, update, onProgress) {
      const errors = new Map<string, unknown>();

      function buildChanges(caseId: string): CaseChange[] {
        try {
          const previous = get().cases.get(caseId);
          const updated = previous && update(previous);
          if (!updated || updated === previous) return [];
          return [{ record: { ...updated, updatedAt: new Date().toISOString() }, previous }];
        } catch (error) {
          errors.set(caseId, error);
          return [];
        }
      }

      async function updateBatch(batchIds: string[]): Promise<void> {
        const batchErrors = await commitChanges(batchIds.flatMap(buildChanges));
        for (const [caseId, error] of batchErrors) errors.set(caseId, error);
      }

      await enqueueBatches([...new Set(caseIds)], updateBatch, onProgress);
      return errors;
    },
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
