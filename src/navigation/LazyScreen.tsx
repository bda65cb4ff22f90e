import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RenderFailure } from '@/components/app/RenderFailure';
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
    <ErrorBoundary
      fallbackRender={(fallbackProps) => (
        <Screen isTabRoot={isTabRoot}>
          <RenderFailure {...fallbackProps} />
        </Screen>
      )}
    >
      <screenModule.default />
    </ErrorBoundary>
  );
}
