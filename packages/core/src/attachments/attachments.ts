import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { getTimeline } from '../cases/timeline';
import type { Attachment } from './attachmentSchema';

export function findAttachmentEvent(
  record: CaseRecord,
  { eventId }: Attachment,
): CaseEvent | undefined {
  return record.events.find(({ id }) => id === eventId);
}

/** In the order of their events, followed by those that belong to the case as a whole. */
export function listAttachments(record: CaseRecord): Attachment[] {
  const { attachments = [] } = record;
  return [
    ...getTimeline(record).flatMap(({ id }) => attachments.filter(({ eventId }) => eventId === id)),
    ...attachments.filter((attachment) => !findAttachmentEvent(record, attachment)),
  ];
}

export function addAttachment(record: CaseRecord, attachment: Attachment): CaseRecord {
  return { ...record, attachments: [...(record.attachments ?? []), attachment] };
}

export function updateAttachment(
  record: CaseRecord,
  attachmentId: string,
  changes: Partial<Pick<Attachment, 'name' | 'eventId'>>,
): CaseRecord {
  const attachments = record.attachments?.map((attachment) =>
    attachment.id === attachmentId ? { ...attachment, ...changes } : attachment,
  );
  return { ...record, attachments };
}

/** An empty list is omitted, so that the case again equals a backup made without attachments. */
export function removeAttachment(record: CaseRecord, attachmentId: string): CaseRecord {
  const attachments = record.attachments?.filter(({ id }) => id !== attachmentId);
  return { ...record, attachments: attachments?.length ? attachments : undefined };
}

/** The first name in the series `formatName(1)`, `formatName(2)`, … that no attachment has. */
export function findUnusedName(
  { attachments = [] }: CaseRecord,
  formatName: (ordinal: number) => string,
): string {
  const names = new Set(attachments.map(({ name }) => name));
  let ordinal = 1;
  while (names.has(formatName(ordinal))) ordinal += 1;
  return formatName(ordinal);
}
