import { hasDate } from '@arzi/core/deadlines/deadline';
import { getUrgency } from '@arzi/core/deadlines/timeLeft';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { RADII, SPACING } from '@/constants/theme';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';
import { useWorkingText } from '@/hooks/deadlines/useWorkingText';
import { useDateText } from '@/hooks/useDateText';
import { createStylesHook } from '@/hooks/useTheme';
import { useWidthClass } from '@/hooks/useWidthClass';

import type { DeadlineProps } from './DeadlineChip';

interface DeadlineWorkingProps extends DeadlineProps {
  /** Shown beside "Confirm with authority". */
  action?: ReactNode;
  /** Shown under the notes. */
  children?: ReactNode;
}

/** How a deadline was calculated: a table, or one line for a projection. */
export function DeadlineWorking({
  deadline,
  now,
  action,
  children,
}: DeadlineWorkingProps): ReactElement {
  const { t } = useTranslation('deadlines');
  const styles = useStyles();
  const { formatLabel } = useDeadlineText();
  const { formatDateTime } = useDateText();
  const { lines, equation, notes } = useWorkingText(deadline);
  const { isVeryNarrow } = useWidthClass();
  const labelStyle = isVeryNarrow ? styles.stackedLabel : styles.label;
  const { pause } = deadline.working;
  const resultTone = getUrgency(deadline, now) === 'overdue' ? 'red' : undefined;
  return (
    <Column gap="xs">
      {deadline.isProjection && !deadline.isEdited ? (
        <AppText variant="secondary" color="onSurfaceVariant">
          {deadline.isEstimate ? t('estimate', { text: equation }) : equation}
        </AppText>
      ) : (
        <Column gap="xs" style={styles.table}>
          {lines.map(({ label, value }, index) => (
            <Row key={index} accessible align="flex-start" wrap>
              <AppText style={labelStyle} variant="secondary" color="onSurfaceVariant">
                {label}
              </AppText>
              <AppText variant="label" style={!isVeryNarrow && styles.value}>
                {value}
              </AppText>
            </Row>
          ))}
          <Row accessible align="flex-start" wrap style={lines.length > 0 && styles.result}>
            <AppText style={labelStyle} variant="label" tone={resultTone}>
              {hasDate(deadline) ? formatLabel(deadline, now) : t('pausedSince')}
            </AppText>
            <AppText variant="label" tone={resultTone} style={!isVeryNarrow && styles.value}>
              {hasDate(deadline)
                ? formatDateTime(deadline)
                : pause && formatDateTime({ date: pause.since })}
            </AppText>
          </Row>
        </Column>
      )}
      {notes.length > 0 && (
        <AppText variant="caption" color="onSurfaceMuted">
          {notes.join(' ')}
        </AppText>
      )}
      {children}
      <Row justify="space-between" wrap style={styles.footer}>
        <Row gap="xs" style={styles.confirmation}>
          <Icon name="information-circle-outline" size={16} color="onSurfaceVariant" />
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('confirm')}
          </AppText>
        </Row>
        {action}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  table: { padding: 10, borderRadius: RADII.field, backgroundColor: colors.background },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  value: { maxWidth: '55%', textAlign: 'right' },
  result: { paddingTop: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  footer: { rowGap: 0 },
  confirmation: { flexShrink: 1 },
}));
