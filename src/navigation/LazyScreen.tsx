import type { ReactElement } from 'react';

import { ScreenErrorBoundary } from '@/components/app/ScreenErrorBoundary';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { useLazyValue } from '@/hooks/useLazyValue';
import type * as screens from '@/screens';

function loadScreens(): Promise<typeof screens> {
  return import('@/screens');
}

interface LazyScreenProps {
  name: keyof typeof screens;
  isTabRoot?: boolean;
}

/** Loads a screen on first use, and keeps its render errors from reaching the other screens. */
export function LazyScreen({ name, isTabRoot }: LazyScreenProps): ReactElement | null {
  const { value: screensByName, hasFailed, retry } = useLazyValue(loadScreens);
  if (hasFailed)
    return (
      <Screen isTabRoot={isTabRoot}>
        <LoadFailure onRetry={retry} />
      </Screen>
    );
  if (!screensByName) return null;
  const ScreenComponent = screensByName[name];
  return (
    <ScreenErrorBoundary isTabRoot={isTabRoot}>
      <ScreenComponent />
    </ScreenErrorBoundary>
  );
}
