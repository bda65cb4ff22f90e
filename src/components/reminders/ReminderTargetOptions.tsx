import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { formatDate } from '@arzi/core/dates/formatDate';
import { findCurrentDeadline, getCurrentDeadlines } from '@arzi/core/deadlines/openDeadlines';
import { hasPassed } from '@arzi/core/deadlines/timeLeft';
import type { ReminderValues } from '@arzi/core/reminders/reminderForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

interface ReminderTargetOptionsProps {
  record: CaseRecord;
  value: ReminderValues['target'];
  onChange: (target: ReminderValues['target']) => void;
}

/** The choice between the case's deadlines and a fixed date. Absent when there is no deadline. */
export function ReminderTargetOptions({
  record,
  value,
  onChange,
}: ReminderTargetOptionsProps): ReactElement | null {
  const { t } = useTranslation(['reminders', 'deadlines']);
  const language = useLanguage();
  const now = useNow();
  const kinds = new Set(
    getCurrentDeadlines(record, now)
      .filter((deadline) => !hasPassed(deadline, now))
      .map(({ kind }) => kind),
  );
  if (value !== 'fixed') kinds.add(value);
  if (kinds.size === 0) return null;
  return (
    <FieldFrame label={t('editor.target')}>
      <Column gap="sm" role="radiogroup" aria-label={t('editor.target')}>
        {[...kinds].map((kind) => {
          const deadline = findCurrentDeadline(record, kind, now);
          const description = deadline?.date
            ? t('editor.followsDeadline', { date: formatDate(deadline.date, language, 'medium') })
            : t(deadline ? 'schedule.paused' : 'schedule.ended');
          return (
            <OptionCard
              key={kind}
              label={t(`deadlines:kind.${kind}.name`)}
              description={description}
              checked={value === kind}
              onPress={() => onChange(kind)}
            />
          );
        })}
        <OptionCard
          label={t('editor.fixed')}
          checked={value === 'fixed'}
          onPress={() => onChange('fixed')}
        />
      </Column>
    </FieldFrame>
  );
}
