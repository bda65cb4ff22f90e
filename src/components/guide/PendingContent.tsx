import type { ReactElement } from 'react';

import { LoadFailure } from '@/components/ui/LoadFailure';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import type { LazyValue } from '@/hooks/useLazyValue';

/** The loading or failed state of a `LazyValue`. */
export function PendingContent({
  hasFailed,
  retry,
}: Omit<LazyValue<unknown>, 'value'>): ReactElement {
  return hasFailed ? <LoadFailure onRetry={retry} /> : <SkeletonCards />;
}
