import { removeAccount } from '@arzi/core/learning/learners';
import { Mutex } from 'async-mutex';

import { deleteAccount, fetchAccountStatus } from '@/services/api/account';
import { hasErrorCode } from '@/services/api/apiError';

import { createConnectionStore, waitForReconnection } from './connectionStore';
import { createLearningStore } from './learningStore';
import { createPendingDeletionStore } from './pendingDeletionStore';
import { createSessionApiClient } from './sessionApiClient';
import { createSessionStore } from './sessionStore';
import type { StoreRegistry } from './storeRegistry';

export interface AccountDeletion {
  /** Rejects unless the server confirms. Resolves to whether the local data was removed too. */
  requestDeletion: (userId: string) => Promise<boolean>;
  /**
   * Completes the pending deletions that the server confirms, and drops the others. Retries a failure
   * on each reconnection, and never rejects.
   */
  resumeDeletions: () => Promise<void>;
}

/** A user id is pending from before the request until the last local write has succeeded. */
export function createAccountDeletion(registry: StoreRegistry): AccountDeletion {
  const { resolve } = registry;
  const pendingStore = resolve(createPendingDeletionStore);
  const queue = new Mutex();

  function setPending(userId: string, isPending: boolean): Promise<void> {
    return pendingStore.getState().update(({ userIds }) => ({
      userIds: userIds.filter((id) => id !== userId).concat(isPending ? userId : []),
    }));
  }

  async function isDeletedOnServer(userId: string): Promise<boolean> {
    return !(await fetchAccountStatus(resolve(createSessionApiClient), userId)).exists;
  }

  async function removeLocalData(userId: string): Promise<void> {
    const { update: updateLearners } = resolve(createLearningStore).getState();
    // The session goes first: while it exists, a sync creates the account's learner again.
    await resolve(createSessionStore).getState().invalidateAccount(userId);
    await updateLearners((learners) => removeAccount(learners, userId));
    await setPending(userId, false);
  }

  async function resumeDeletions(): Promise<void> {
    try {
      await queue.runExclusive(async () => {
        await pendingStore.getState().reload();
        for (const userId of pendingStore.getState().value.userIds) {
          if (await isDeletedOnServer(userId)) await removeLocalData(userId);
          else await setPending(userId, false);
        }
      });
    } catch {
      await waitForReconnection(resolve(createConnectionStore));
      await resumeDeletions();
    }
  }

  return {
    requestDeletion: (userId) =>
      queue.runExclusive(async () => {
        await setPending(userId, true);
        try {
          await deleteAccount(createSessionApiClient(registry, userId));
        } catch (error) {
          // A 401 means an expired token, or an earlier request whose response was lost.
          const isDeleted =
            hasErrorCode(error, 'unauthenticated') &&
            (await isDeletedOnServer(userId).catch(() => false));
          if (!isDeleted) throw error;
        }
        return removeLocalData(userId).then(
          () => true,
          () => false,
        );
      }),
    resumeDeletions,
  };
}
