import type { ReactElement } from 'react';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import type { Action } from './TextButton';

interface EmptyPlaceholderProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

/** An empty or failed state, with what to do next. */
export function EmptyPlaceholder({
  icon,
  title,
  message,
  action,
}: EmptyPlaceholderProps): ReactElement {
  return (
    <Column gap="md" align="center" style={{ padding: SPACING.xxl }}>
      <IconTile round icon={icon} size={64} />
      <Column gap="xs" style={{ alignSelf: 'stretch' }}>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="onSurfaceMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}
