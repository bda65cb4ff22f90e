import { deactivateAccount } from '@arzi/core/learning/learners';

import { useAppStore } from '@/hooks/useStores';
import { createLearningStore } from '@/stores/learningStore';

export function useHideAccountProgress(): () => Promise<void> {
  const update = useAppStore(createLearningStore, (state) => state.update);
  return () => update(deactivateAccount);
}
