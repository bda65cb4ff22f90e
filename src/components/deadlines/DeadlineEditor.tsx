import { overrideDeadline, resetDeadline } from '@arzi/core/cases/updateCase';
import { formatDate } from '@arzi/core/dates/formatDate';
import type { Deadline } from '@arzi/core/deadlines/deadline';
import type { ComputedDeadlineKind } from '@arzi/core/deadlines/deadlineKinds';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { useCaseActions } from '@/hooks/useCase';
import { useLanguage } from '@/hooks/useLanguage';
import { useSaveErrorMessage } from '@/hooks/useReportedSave';
import type { CaseUpdate } from '@/stores/caseStore';

interface DeadlineEditorProps {
  caseId: string;
  deadline: Deadline & { kind: ComputedDeadlineKind };
  onClose: () => void;
}

/** Overrides a computed deadline, or resets it. */
export function DeadlineEditor({ caseId, deadline, onClose }: DeadlineEditorProps): ReactElement {
  const { t } = useTranslation(['deadlines', 'common']);
  const language = useLanguage();
  const { updateCase } = useCaseActions();
  const getErrorMessage = useSaveErrorMessage();
  const { kind, isEdited, working } = deadline;
  const [date, setDate] = useState(deadline.date ?? '');
  const [error, setError] = useState<string>();

  // The failure is shown in the sheet, because a toast would be hidden behind it.
  function applyUpdate(update: CaseUpdate): void {
    updateCase(caseId, update).then(onClose, (saveError) => setError(getErrorMessage(saveError)));
  }

  function saveDate(): void {
    if (date === deadline.date) return onClose();
    if (!date) return setError(t('editor.required'));
    if (date < working.start.date) {
      return setError(
        t('editor.beforeStart', {
          date: formatDate(date, language),
          otherDate: formatDate(working.start.date, language),
        }),
      );
    }
    applyUpdate((record) => overrideDeadline(record, kind, date));
  }

  return (
    <BottomSheet
      title={t(`kind.${kind}.name`)}
      onClose={onClose}
      footer={
        <>
          {(isEdited || working.supersededDate !== undefined) && (
            <Button
              grow
              variant="outlined"
              label={t('editor.reset')}
              onPress={() => applyUpdate((record) => resetDeadline(record, kind))}
            />
          )}
          <Button grow label={t('common:action.save')} onPress={saveDate} />
        </>
      }
    >
      <DateField
        label={t('editor.date')}
        hint={t(
          working.pause?.remainingDayCount === undefined ? 'editor.hint' : 'editor.pausedHint',
          {
            date: formatDate(working.computedDate, language),
          },
        )}
        error={error}
        value={date}
        onChange={(nextDate) => {
          setDate(nextDate);
          setError(undefined);
        }}
      />
    </BottomSheet>
  );
}
