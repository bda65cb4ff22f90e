import { type ReactNode, useDeferredValue } from 'react';

import { useAppStore } from '@/hooks/useStores';
import { createCaseStore } from '@/stores/caseStore';

/** Mounts `children` in a background render, after the render that shows the loaded cases. */
export function AfterLaunch({ children }: { children: ReactNode }): ReactNode {
  const hasLoaded = useAppStore(createCaseStore, ({ status }) => status !== 'loading');
  return useDeferredValue(hasLoaded, false) ? children : null;
}
