import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useRecord } from '@/hooks/useRecord';
import { createOfficeStore, type RememberedOffice } from '@/stores/officeStore';

/** Renders a form once the remembered office, from which it takes initial values, is loaded. */
export function OfficeLoader({
  children,
}: {
  children: (office: RememberedOffice) => ReactElement;
}): ReactElement {
  const { status, value } = useRecord(createOfficeStore);
  if (status !== 'loading') return children(value);
  return (
    <Screen>
      <SkeletonCards />
    </Screen>
  );
}
