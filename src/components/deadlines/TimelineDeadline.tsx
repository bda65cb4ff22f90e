import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { Deadline } from '@arzi/core/deadlines/deadline';
import { isComputedDeadlineKind } from '@arzi/core/deadlines/deadlineKinds';
import { findMissingReceiptType, lacksStartTime } from '@arzi/core/deadlines/missingFacts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

import { DeadlineChip } from './DeadlineChip';
import { DeadlineEditor } from './DeadlineEditor';
import { DeadlineWorking } from './DeadlineWorking';

interface TimelineDeadlineProps {
  record: CaseRecord;
  deadline: Deadline;
}

/** A case's deadline with its working, and the ways to correct it. */
export function TimelineDeadline({ record, deadline }: TimelineDeadlineProps): ReactElement {
  const { t } = useTranslation('deadlines');
  const navigation = useAppNavigation();
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const { kind, working } = deadline;
  const name = t(`kind.${kind}.name`);
  const receiptType = findMissingReceiptType(record, deadline, now);
  const editStartEvent = (): void =>
    navigation.navigate('EventEditor', { caseId: record.id, eventId: working.start.eventId });
  return (
    // The negative margin absorbs the unused height of the last button's touch target.
    <Column gap="sm" testID={`deadline-${kind}`} style={{ marginBottom: -SPACING.md }}>
      <Row justify="space-between" wrap>
        <AppText role="heading" variant="bodyStrong">
          {name}
        </AppText>
        <DeadlineChip deadline={deadline} now={now} />
      </Row>
      <DeadlineWorking
        deadline={deadline}
        now={now}
        action={
          <TextButton
            label={t('editor.open')}
            accessibilityLabel={`${t('editor.open')}: ${name}`}
            onPress={isComputedDeadlineKind(kind) ? () => setIsEditing(true) : editStartEvent}
          />
        }
      >
        {receiptType && (
          <TextButton
            icon="add-circle-outline"
            label={t('addReceipt')}
            onPress={() =>
              navigation.navigate('EventEditor', { caseId: record.id, type: receiptType })
            }
          />
        )}
        {!receiptType && lacksStartTime(record, deadline) && (
          <TextButton icon="time-outline" label={t('addTime')} onPress={editStartEvent} />
        )}
      </DeadlineWorking>
      {isEditing && isComputedDeadlineKind(kind) && (
        <DeadlineEditor
          caseId={record.id}
          deadline={{ ...deadline, kind }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}
