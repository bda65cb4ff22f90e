import {
  activateAccount,
  updateAccountLearner,
  updateCourseRecord,
} from '@arzi/core/learning/learners';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLearningStore } from './learningStore';
import { syncAccount, type SyncContext } from './learningSync';
import { createSessionApiClient } from './sessionApiClient';
import { createSessionStore } from './sessionStore';
import type { StoreRegistry } from './storeRegistry';

interface SyncOutcome {
  /** `idle` until a run with a signed-in account. */
  status: 'idle' | 'running' | 'finished' | 'failed';
  /** The courses whose unclaimed pass the server refused in the last run. */
  refusedCourseIds: string[];
}

export interface LearningSyncState extends SyncOutcome {
  /** Never rejects. Calls made during one run are served together by the next. */
  syncProgress: () => Promise<void>;
}

export function createLearningSyncStore(registry: StoreRegistry): StoreApi<LearningSyncState> {
  const sessionStore = registry.resolve(createSessionStore);
  const learningStore = registry.resolve(createLearningStore);
  const { update: updateLearners } = learningStore.getState();
  const queue = new Mutex();
  let isStale = false;

  async function runSync(): Promise<SyncOutcome> {
    // `getToken` resolves after the stored session has loaded.
    await sessionStore.getState().getToken();
    const { account } = sessionStore.getState();
    const refusedCourseIds: string[] = [];
    if (!account) return { status: 'idle', refusedCourseIds };
    const { userId } = account;
    const context: SyncContext = {
      client: createSessionApiClient(registry, userId),
      updateRecord: (courseId, update) =>
        updateLearners((learners) =>
          updateAccountLearner(learners, userId, (learner) =>
            updateCourseRecord(learner, courseId, update),
          ),
        ),
      onClaimRefused: (courseId) => refusedCourseIds.push(courseId),
    };
    try {
      await updateLearners((learners) => activateAccount(learners, account));
      await syncAccount(context, learningStore.getState().value.accounts[userId]?.courses ?? []);
      return { status: 'finished', refusedCourseIds };
    } catch {
      return { status: 'failed', refusedCourseIds };
    }
  }

  return createStore<LearningSyncState>((set) => ({
    status: 'idle',
    refusedCourseIds: [],
    syncProgress() {
      isStale = true;
      set({ status: 'running' });
      return queue.runExclusive(async () => {
        if (!isStale) return;
        isStale = false;
        const outcome = await runSync();
        if (!isStale) set(outcome);
      });
    },
  }));
}
