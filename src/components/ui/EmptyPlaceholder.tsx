import type { ReactElement } from 'react';

import { SPACING } from '@/constants/theme';
import { useWidthClass } from '@/hooks/useWidthClass';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { useAnnouncement } from './LiveText';
import type { Action } from './TextButton';

interface EmptyPlaceholderProps {
  /** A `failure`, and the `result` of a task or a search, are announced to screen readers. */
  kind?: 'empty' | 'failure' | 'result';
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

/** An empty or failed state, with what to do next. */
export function EmptyPlaceholder({
  kind = 'empty',
  icon,
  title,
  message,
  action,
}: EmptyPlaceholderProps): ReactElement {
  const isFailure = kind === 'failure';
  const paddingHorizontal = useWidthClass().isVeryNarrow ? SPACING.sm : SPACING.xxl;
  useAnnouncement(kind === 'empty' ? undefined : [title, message].filter(Boolean).join('\n'));
  return (
    <Column gap="md" align="center" style={{ paddingVertical: SPACING.xxl, paddingHorizontal }}>
      <IconTile round icon={icon} tone={isFailure ? 'amber' : 'primary'} size={64} />
      <Column gap="xs" role={isFailure ? 'alert' : undefined} style={{ alignSelf: 'stretch' }}>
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
