import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** Mounts `children` in a background render after the first frame, so that they do not delay it. */
export function AfterLaunch({ children }: { children: ReactNode }): ReactNode {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return hasPainted ? children : null;
}
