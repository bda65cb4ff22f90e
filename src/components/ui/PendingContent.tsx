import type { ReactElement } from 'react';

import type { LazyValue } from '@/hooks/useLazyValue';

import { LoadFailure } from './LoadFailure';
import { SkeletonCards } from './SkeletonCards';

/** The loading or failed state of a `LazyValue`. */
export function PendingContent({
  hasFailed,
  retry,
}: Omit<LazyValue<unknown>, 'value'>): ReactElement {
  return hasFailed ? <LoadFailure onRetry={retry} /> : <SkeletonCards />;
}
