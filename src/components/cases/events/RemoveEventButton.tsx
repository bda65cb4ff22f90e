import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { removeEvent } from '@arzi/core/cases/updateCase';
import { type EventFault, validateEventRemoval } from '@arzi/core/cases/validateEvent';
import { formatDate } from '@arzi/core/dates/formatDate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { useBackwardMoveText } from '@/hooks/cases/useBackwardMoveText';
import { useCaseUpdate } from '@/hooks/cases/useCaseUpdate';
import { useEventText } from '@/hooks/cases/useEventText';
import { useLanguage } from '@/hooks/useLanguage';
import { getNow } from '@/hooks/useNow';

interface RemoveEventButtonProps {
  record: CaseRecord;
  eventId: string;
  onRemoved: () => void;
}

export function RemoveEventButton({
  record,
  eventId,
  onRemoved,
}: RemoveEventButtonProps): ReactElement {
  const { t } = useTranslation('events');
  const language = useLanguage();
  const applyUpdate = useCaseUpdate(record.id);
  const { getEventText } = useEventText(record.direction);
  const [isConfirming, setIsConfirming] = useState(false);
  const [fault, setFault] = useState<EventFault>();
  const consequences = [
    useBackwardMoveText(record, removeEvent(record, eventId)),
    t('remove.message'),
    record.filedLetters.some((letter) => letter.eventId === eventId) && t('remove.letter'),
  ];

  function requestRemoval(): void {
    const [firstFault] = validateEventRemoval(record, eventId, getNow());
    setFault(firstFault);
    setIsConfirming(!firstFault);
  }

  async function confirmRemoval(): Promise<void> {
    if (await applyUpdate((latest) => removeEvent(latest, eventId))) onRemoved();
  }

  return (
    <>
      <ErrorText
        message={
          fault &&
          t('remove.blocked', {
            event: getEventText(fault.type, 'title'),
            date: formatDate(fault.date, language),
          })
        }
      />
      <Button
        variant="tinted"
        tone="red"
        icon="trash-outline"
        label={t('remove.open')}
        onPress={requestRemoval}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('remove.title')}
          message={consequences.filter(Boolean).join(' ')}
          confirmLabel={t('remove.confirm')}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => void confirmRemoval()}
        />
      )}
    </>
  );
}
