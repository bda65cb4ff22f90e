import { findAttachmentEvent } from '@arzi/core/attachments/attachments';
import type { Attachment } from '@arzi/core/attachments/attachmentSchema';
import { formatByteCount } from '@arzi/core/attachments/byteCount';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { CaseEvent } from '@arzi/core/cases/eventSchema';
import { useTranslation } from 'react-i18next';

import { useEventText } from '@/hooks/cases/useEventText';
import { useDateText } from '@/hooks/useDateText';

interface AttachmentText {
  /** "PDF · 1.2 MB". */
  describeFile: (attachment: Attachment) => string;
  /** "Reply received · 8 Mar 2026". */
  describeEvent: (event: CaseEvent) => string;
  /** The attachment's event, or "The whole case". */
  describeOwner: (attachment: Attachment) => string;
}

export function useAttachmentText(record: CaseRecord): AttachmentText {
  const { t } = useTranslation('attachments');
  const { getEventText } = useEventText(record.direction);
  const { formatDateTime } = useDateText();
  const describeEvent = ({ type, date }: CaseEvent): string =>
    `${getEventText(type, 'title')} · ${formatDateTime({ date })}`;
  return {
    describeEvent,
    describeFile: ({ kind, byteCount }) => `${t(`kind.${kind}`)} · ${formatByteCount(byteCount)}`,
    describeOwner(attachment) {
      const event = findAttachmentEvent(record, attachment);
      return event ? describeEvent(event) : t('wholeCase');
    },
  };
}
