import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column, Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import type { TaskProgress } from '@/hooks/backup/useBackupTask';
import { useHasLargeText } from '@/hooks/useHasLargeText';

export interface TaskStatus {
  progress: TaskProgress | undefined;
  failure: { title: string; message: string } | undefined;
}

interface TaskScreenProps extends TaskStatus {
  title: string;
  /** Replaced by the progress bar while `progress` is set. */
  buttons: ReactNode;
  children: ReactNode;
}

function ProgressFooter({ phase, fraction }: TaskProgress): ReactElement {
  const { t } = useTranslation('backup');
  const label = t(`phase.${phase}`);
  return (
    <Column grow gap="sm" style={{ paddingVertical: SPACING.sm }}>
      <LiveText variant="bodyStrong">{label}</LiveText>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}

/** A `Screen` that runs a task. `failure` is above the buttons; with large text it scrolls. */
export function TaskScreen({
  title,
  progress,
  failure,
  buttons,
  children,
}: TaskScreenProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const failureNotice = failure && <InlineNotice scrollsIntoView tone="red" {...failure} />;
  const buttonFooter = (
    <Column grow gap="md">
      {!hasLargeText && failureNotice}
      <Row gap="md" wrap>
        {buttons}
      </Row>
    </Column>
  );
  return (
    <Screen title={title} footer={progress ? <ProgressFooter {...progress} /> : buttonFooter}>
      {hasLargeText && failureNotice}
      {children}
    </Screen>
  );
}
