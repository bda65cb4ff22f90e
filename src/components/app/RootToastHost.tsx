import { type ReactElement, useEffect } from 'react';

import { ToastHost } from '@/components/ui/ToastHost';
import { registerRootToastHost } from '@/services/toast';

export function RootToastHost(): ReactElement {
  useEffect(() => registerRootToastHost(), []);
  return <ToastHost />;
}
