import { useEffect } from 'react';

import { useAppRuntime } from '@/hooks/useStores';
import { createAccountDeletion } from '@/stores/accountDeletion';

/** Completes an account deletion that a kill or a failure interrupted. */
export function useDeletionRecovery(): void {
  const { registry } = useAppRuntime();
  useEffect(() => void registry.resolve(createAccountDeletion).resumeDeletions(), [registry]);
}
