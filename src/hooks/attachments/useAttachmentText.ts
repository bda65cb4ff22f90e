import { findAttachmentEvent } from '@arzi/core/attachments/attachments';
import { type Attachment, BYTES_PER_MEGABYTE } from '@arzi/core/attachments/attachmentSchema';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { CaseEvent } from '@arzi/core/cases/eventSchema';
import { useTranslation } from 'react-i18next';

import { useEventText } from '@/hooks/cases/useEventText';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';

interface AttachmentText {
  /** "PDF · 1.2 MB". */
  describeFile: (attachment: Attachment) => string;
  /** "Reply received · 8 Mar 2026". */
  describeEvent: (event: CaseEvent) => string;
  /** The attachment's event, or "The whole case". */
  describeOwner: (attachment: Attachment) => string;
}

/** Rounds up, so that a size above a limit never reads as equal to it. */
export function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / 1024)}\u00a0KB`
    : `${Math.ceil((byteCount * 10) / BYTES_PER_MEGABYTE) / 10}\u00a0MB`;
}

export function useAttachmentText(record: CaseRecord): AttachmentText {
  const { t } = useTranslation('attachments');
  const { getEventText } = useEventText(record.direction);
  const { formatDateTime } = useDeadlineText();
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
