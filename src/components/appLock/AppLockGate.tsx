import { type ReactElement, type ReactNode, useState } from 'react';

import { Concealable, CoverContext } from '@/components/ui/Concealable';
import { useAppLock } from '@/hooks/appLock/useAppLock';

import { LockCover } from './LockCover';

/** Mounts `children` after the first unlock; a later lock only hides them, so they keep their state. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement | null {
  const { status, unlock } = useAppLock();
  const [hasBeenVisible, setHasBeenVisible] = useState(status === 'visible');
  if (status === 'visible' && !hasBeenVisible) setHasBeenVisible(true);
  if (status === 'loading') return null;
  const cover =
    status === 'visible' ? null : <LockCover isLocked={status === 'locked'} onUnlock={unlock} />;
  return (
    <CoverContext value={cover}>
      <Concealable>{hasBeenVisible && children}</Concealable>
    </CoverContext>
  );
}
