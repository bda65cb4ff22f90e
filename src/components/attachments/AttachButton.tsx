import { MAX_ATTACHMENT_BYTES } from '@arzi/core/attachments/attachmentSchema';
import { formatByteCount } from '@arzi/core/attachments/byteCount';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { CaseEvent } from '@arzi/core/cases/eventSchema';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { useAttachmentPicker } from '@/hooks/attachments/useAttachmentPicker';
import { useAttachmentText } from '@/hooks/attachments/useAttachmentText';

import { ATTACHMENT_ICONS } from './attachmentIcons';

/** Attaches a photo or PDF to `event` or, without one, to the case as a whole. */
export function AttachButton({
  record,
  event,
}: {
  record: CaseRecord;
  event?: CaseEvent;
}): ReactElement {
  const { t } = useTranslation('attachments');
  const { describeEvent } = useAttachmentText(record);
  const { isBusy, openPicker } = useAttachmentPicker(record, event?.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const openSheet = (): void => setIsChoosing(!isBusy);
  return (
    <>
      {event ? (
        <TextButton
          icon={isBusy ? 'hourglass-outline' : 'attach'}
          label={t(isBusy ? 'attaching' : 'attach')}
          accessibilityLabel={t('attachTo', { event: describeEvent(event) })}
          onPress={openSheet}
        />
      ) : (
        <Button variant="tinted" icon="attach" label={t('add')} busy={isBusy} onPress={openSheet} />
      )}
      {isChoosing && (
        <ActionSheet
          title={t('add')}
          onClose={() => setIsChoosing(false)}
          actions={[
            {
              icon: 'camera-outline',
              label: t('source.camera'),
              onPress: () => openPicker('camera'),
            },
            {
              ...ATTACHMENT_ICONS.photo,
              label: t('source.library'),
              onPress: () => openPicker('library'),
            },
            {
              ...ATTACHMENT_ICONS.pdf,
              label: t('source.pdf'),
              caption: t('source.limit', { limit: formatByteCount(MAX_ATTACHMENT_BYTES) }),
              onPress: () => openPicker('pdf'),
            },
          ]}
        />
      )}
    </>
  );
}
