import {
  activateAccount,
  getActiveLearner,
  type Learner,
  type Owner,
  updateActiveLearner,
} from '@arzi/core/learning/learners';

import { useSession } from '@/hooks/account/useSession';
import type { LazyValue } from '@/hooks/useLazyValue';
import { useRecord } from '@/hooks/useRecord';
import { createLearningStore } from '@/stores/learningStore';

interface LearnerAccess extends LazyValue<Learner> {
  /** The account that owns `value`, if its token has been rejected. */
  expiredOwner: Owner | undefined;
  updateLearner: (update: (learner: Learner) => Learner) => Promise<void>;
}

/** Reads and writes apply `activateAccount` themselves, so neither depends on a sync having run. */
export function useLearner(): LearnerAccess {
  const { account, status: sessionStatus } = useSession();
  const { value, status, update, reload } = useRecord(createLearningStore);
  const isReady = status === 'ready' && sessionStatus !== 'loading';
  return {
    value: isReady ? getActiveLearner(activateAccount(value, account)) : undefined,
    hasFailed: status === 'failed',
    retry: () => void reload(),
    expiredOwner: sessionStatus === 'signedOut' ? value.owner : undefined,
    updateLearner: (getNextLearner) =>
      update((learners) => updateActiveLearner(activateAccount(learners, account), getNextLearner)),
  };
}
