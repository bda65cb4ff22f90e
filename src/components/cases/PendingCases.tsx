import type { ReactElement } from 'react';

import { LoadFailure } from '@/components/ui/LoadFailure';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useCaseActions } from '@/hooks/useCase';
import type { LoadStatus } from '@/stores/recordStore';

/** The loading or failed state of the case store. Renders nothing once the cases are loaded. */
export function PendingCases({ status }: { status: LoadStatus }): ReactElement | null {
  const { reload } = useCaseActions();
  if (status === 'ready') return null;
  return status === 'failed' ? <LoadFailure onRetry={() => void reload()} /> : <SkeletonCards />;
}
