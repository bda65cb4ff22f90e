import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useCaseLoadStatus } from '@/hooks/useCase';

import { PendingCases } from './PendingCases';

/** Renders `children` once the cases have loaded: an incomplete list would give wrong results. */
export function AllCasesLoader({
  title,
  children,
}: {
  title: string;
  children: ReactElement;
}): ReactElement {
  const status = useCaseLoadStatus();
  if (status === 'ready') return children;
  return (
    <Screen title={title}>
      <PendingCases status={status} />
    </Screen>
  );
}
