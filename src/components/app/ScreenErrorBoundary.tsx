import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Screen } from '@/components/ui/Screen';

import { RenderFailure } from './RenderFailure';

interface ScreenErrorBoundaryProps {
  isTabRoot?: boolean;
  children: ReactNode;
}

/** Confines a render error to one screen, whose header and tab bar still lead to the others. */
export function ScreenErrorBoundary({
  isTabRoot,
  children,
}: ScreenErrorBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={(fallbackProps) => (
        <Screen isTabRoot={isTabRoot}>
          <RenderFailure {...fallbackProps} />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
