import { hasPendingWrites } from '@arzi/core/learning/courseRecord';
import { type ReactElement, useEffect, useState } from 'react';

import { useDeletionRecovery } from '@/hooks/account/useDeletionRecovery';
import { useSession } from '@/hooks/account/useSession';
import { useLearner } from '@/hooks/learning/useLearner';
import { useSyncProgress } from '@/hooks/learning/useLearningSync';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Keeps the evaluation of the HTTP client out of the launch. */
const LAUNCH_DELAY_MS = 1500;

function SyncTriggers(): null {
  const syncProgress = useSyncProgress();
  const isOnline = useIsOnline();
  const { value: learner } = useLearner();
  useEffect(() => {
    if (isOnline) void syncProgress();
  }, [isOnline, syncProgress]);
  useAppStateChange((appState) => {
    if (appState === 'active' && isOnline && learner?.courses.some(hasPendingWrites)) {
      void syncProgress();
    }
  });
  return null;
}

/** Syncs progress after launch, on sign-in, on reconnection, and on foreground if writes are pending. */
export function ProgressSyncHost(): ReactElement | null {
  const { account, status } = useSession();
  useDeletionRecovery();
  const [isLaunching, setIsLaunching] = useState(true);
  if (isLaunching && status === 'signedOut') setIsLaunching(false);
  useEffect(() => {
    if (!isLaunching) return;
    const timer = setTimeout(() => setIsLaunching(false), LAUNCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLaunching]);
  return account && !isLaunching ? <SyncTriggers key={account.userId} /> : null;
}
