import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { CaseEvent } from '@arzi/core/cases/eventSchema';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Layout';
import { StatusTag } from '@/components/ui/StatusTag';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AttachButton } from './AttachButton';
import { ATTACHMENT_ICONS } from './attachmentIcons';

/** The attachments under an event on the timeline. */
export function EventAttachments({
  record,
  event,
}: {
  record: CaseRecord;
  event: CaseEvent;
}): ReactElement {
  const navigation = useAppNavigation();
  const attachments = record.attachments?.filter(({ eventId }) => eventId === event.id);
  return (
    // The touch targets extend into the gap below the event.
    <Row wrap style={{ rowGap: 0, marginBottom: -SPACING.md }}>
      {attachments?.map(({ id, kind, name }) => (
        <Touchable
          key={id}
          aria-label={name}
          style={{ maxWidth: '65%' }}
          onPress={() => navigation.navigate('Attachment', { caseId: record.id, attachmentId: id })}
        >
          <StatusTag {...ATTACHMENT_ICONS[kind]} label={name} numberOfLines={1} />
        </Touchable>
      ))}
      <AttachButton record={record} event={event} />
    </Row>
  );
}
