import type { ReactElement } from 'react';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

/** An explanatory paragraph with an icon and a title, for use in a `RowGroup`. */
export function FactRow({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title: string;
  text: string;
}): ReactElement {
  return (
    <Row gap="md" align="flex-start" style={{ paddingVertical: SPACING.md }}>
      <Icon name={icon} color="primary" />
      <Column grow>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {text}
        </AppText>
      </Column>
    </Row>
  );
}
