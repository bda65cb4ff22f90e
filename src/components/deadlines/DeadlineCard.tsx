import { getAllowedEventTypes } from '@arzi/core/cases/allowedEvents';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { Deadline } from '@arzi/core/deadlines/deadline';
import { isComputedDeadlineKind } from '@arzi/core/deadlines/deadlineKinds';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

import { DeadlineChip } from './DeadlineChip';
import { DeadlineEditor } from './DeadlineEditor';
import { DeadlineWorking } from './DeadlineWorking';

interface CaseDeadlineProps {
  record: CaseRecord;
  deadline: Deadline;
}

/** A case's deadline with its working, and the ways to correct it. */
export function CaseDeadline({ record, deadline }: CaseDeadlineProps): ReactElement {
  const { t } = useTranslation('deadlines');
  const navigation = useAppNavigation();
  const now = useNow();
  const [isEditing, setIsEditing] = useState(false);
  const { kind, isEstimate, isProjection, isEdited, working } = deadline;
  const name = t(`kind.${kind}.name`);
  const receiptType = kind === 'representation' ? 'thirdPartyNoticeReceived' : 'received';
  const lacksReceipt =
    isEstimate && !isProjection && getAllowedEventTypes(record, now).includes(receiptType);
  const lacksTime =
    kind === 'reply' && record.lifeOrLiberty && !deadline.time && !isEdited && !working.pause;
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
        {lacksReceipt && (
          <TextButton
            icon="add-circle-outline"
            label={t('addReceipt')}
            onPress={() =>
              navigation.navigate('EventEditor', { caseId: record.id, type: receiptType })
            }
          />
        )}
        {lacksTime && !lacksReceipt && (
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

export function DeadlineCard(props: CaseDeadlineProps): ReactElement {
  return (
    <SurfaceCard>
      <CaseDeadline {...props} />
    </SurfaceCard>
  );
}
