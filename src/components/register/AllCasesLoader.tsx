import type { ReactElement } from 'react';

import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useAppStore } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

/** Renders `children` once the cases have loaded: an incomplete list would give wrong results. */
export function AllCasesLoader({
  title,
  children,
}: {
  title: string;
  children: ReactElement;
}): ReactElement {
  const status = useAppStore(createCaseStore, (state) => state.status);
  const reload = useAppStore(createCaseStore, (state) => state.reload);
  if (status === 'ready') return children;
  return (
    <Screen title={title}>
      {status === 'failed' ? <LoadFailure onRetry={() => void reload()} /> : <SkeletonCards />}
    </Screen>
  );
}
