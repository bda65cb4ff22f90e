import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';

export function StepHeading({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <Column>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText variant="secondary" color="onSurfaceVariant">
        {caption}
      </AppText>
    </Column>
  );
}
