import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column, Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import type { TaskProgress } from '@/hooks/backup/useBackupTask';

export interface TaskStatus {
  progress: TaskProgress | undefined;
  failure: { title: string; message: string } | undefined;
}

/** A screen's buttons under the last failure, or the progress of a running task in their place. */
export function TaskFooter({
  progress,
  failure,
  children,
}: TaskStatus & { children: ReactNode }): ReactElement {
  const { t } = useTranslation('backup');
  if (progress) {
    const label = t(`phase.${progress.phase}`);
    return (
      <Column grow gap="sm" style={{ paddingVertical: SPACING.sm }}>
        <LiveText variant="bodyStrong">{label}</LiveText>
        <ProgressBar label={label} fraction={progress.fraction} />
      </Column>
    );
  }
  return (
    <Column grow gap="md">
      {failure && <InlineNotice tone="red" {...failure} />}
      <Row gap="md" wrap>
        {children}
      </Row>
    </Column>
  );
}
