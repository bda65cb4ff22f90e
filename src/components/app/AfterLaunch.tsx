import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render, so that they do not delay the first screen. */
export function AfterLaunch({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
