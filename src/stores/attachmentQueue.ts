import { Mutex } from 'async-mutex';

import { deleteOrphanFiles } from '@/services/storage/attachmentFiles';

import { createCaseStore } from './caseStore';
import type { StoreRegistry } from './storeRegistry';

export interface AttachmentQueue {
  /** Runs `operation` alone, so that it can write files before their record, then deletes orphans. */
  runExclusive: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

/** Deletes attachment files that no record refers to: at launch, and after each deletion. */
export function createAttachmentQueue(registry: StoreRegistry): AttachmentQueue {
  const caseStore = registry.resolve(createCaseStore);
  const queue = new Mutex();

  function enqueueSweep(): Promise<void> {
    const sweep = queue.runExclusive(async () => {
      const state = caseStore.getState();
      if (state.status === 'ready') await deleteOrphanFiles(registry.services.fileStore, state);
    });
    // The next sweep deletes what this one could not.
    return sweep.catch(() => undefined);
  }

  caseStore.subscribe(({ status, cases }, previous) => {
    if (status !== previous.status || cases.size < previous.cases.size) void enqueueSweep();
  });
  void enqueueSweep();
  return { runExclusive: (operation) => queue.runExclusive(operation).finally(enqueueSweep) };
}
