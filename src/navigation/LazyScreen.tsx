import type { ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/components/app/ScreenErrorBoundary';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { useLazyValue } from '@/hooks/useLazyValue';

import type { RouteDefinition } from './routeTable';

interface LazyScreenProps {
  load: RouteDefinition['load'];
  isTabRoot?: boolean;
}

/** Loads a screen on first use, and keeps its render errors from reaching the other screens. */
export function LazyScreen({ load, isTabRoot }: LazyScreenProps): ReactElement | null {
  const { value: screenModule, hasFailed, retry } = useLazyValue(load);
  if (hasFailed)
    return (
      <Screen isTabRoot={isTabRoot}>
        <LoadFailure onRetry={retry} />
      </Screen>
    );
  if (!screenModule) return null;
  return (
    <ScreenErrorBoundary isTabRoot={isTabRoot}>
      <screenModule.default />
    </ScreenErrorBoundary>
  );
}
