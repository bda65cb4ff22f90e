import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AfterLaunch } from '@/components/app/AfterLaunch';
import { LaunchCleanup } from '@/components/app/LaunchCleanup';
import { PreferencesProvider } from '@/components/app/PreferencesProvider';
import { RenderFailure } from '@/components/app/RenderFailure';
import { RootToastHost } from '@/components/app/RootToastHost';
import { RuntimeProvider } from '@/components/app/RuntimeProvider';
import { AppLockGate } from '@/components/appLock/AppLockGate';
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
            <AfterLaunch>
              <RootToastHost />
            </AfterLaunch>
          </AppLockGate>
        </SafeAreaProvider>
        <AfterLaunch>
          <LaunchCleanup />
        </AfterLaunch>
      </PreferencesProvider>
    </RuntimeProvider>
  );
}
