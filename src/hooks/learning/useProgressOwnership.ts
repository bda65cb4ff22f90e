import { deactivateAccount, removeAccount } from '@arzi/core/learning/learners';

import { useReportedSave } from '@/hooks/useReportedSave';
import { useAppStore } from '@/hooks/useStores';
import { createLearningStore } from '@/stores/learningStore';

/** Each action reports a failed write and resolves to its success. */
interface ProgressOwnership {
  hideAccountProgress: () => Promise<boolean>;
  deleteAccountProgress: (userId: string) => Promise<boolean>;
}

export function useProgressOwnership(): ProgressOwnership {
  const update = useAppStore(createLearningStore, (state) => state.update);
  const reportSave = useReportedSave();
  return {
    hideAccountProgress: () => reportSave(update(deactivateAccount)),
    deleteAccountProgress: (userId) =>
      reportSave(update((learners) => removeAccount(learners, userId))),
  };
}
