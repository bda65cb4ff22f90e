import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PreferencesProvider } from '@/components/app/PreferencesProvider';
import { QueuedToast } from '@/components/app/QueuedToast';
import { RenderFailure } from '@/components/app/RenderFailure';
import { RuntimeProvider } from '@/components/app/RuntimeProvider';
import { AppLockGate } from '@/components/appLock/AppLockGate';
import { ToastHost } from '@/components/ui/ToastHost';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/platform/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <RuntimeProvider services={services}>
      <PreferencesProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppLockGate>
            <ErrorBoundary FallbackComponent={RenderFailure}>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
            <QueuedToast />
          </AppLockGate>
        </SafeAreaProvider>
      </PreferencesProvider>
    </RuntimeProvider>
  );
}
