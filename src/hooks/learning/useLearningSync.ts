import { useAppStore } from '@/hooks/useStores';
import { createLearningSyncStore, type LearningSyncState } from '@/stores/learningSyncStore';

export function useLearningSync(): LearningSyncState {
  return useAppStore(createLearningSyncStore, (state) => state);
}

/** Unlike `useLearningSync`, does not render the caller when a run starts or ends. */
export function useSyncProgress(): LearningSyncState['syncProgress'] {
  return useAppStore(createLearningSyncStore, (state) => state.syncProgress);
}
