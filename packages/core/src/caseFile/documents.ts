import { findAttachmentEvent, listAttachments } from '../attachments/attachments';
import type { Attachment } from '../attachments/attachmentSchema';
import { BYTES_PER_MEGABYTE } from '../attachments/byteCount';
import type { CaseRecord } from '../cases/caseSchema';
import type { CaseEvent } from '../cases/eventSchema';
import { findFirstEvent, getTimeline } from '../cases/timeline';
import { validateBlanks } from '../cases/validateText';
import type { Letter } from '../letters/letter';
import type { LetterContext } from '../letters/letterContext';
import { LETTER_DEFINITIONS } from '../letters/letterDefinitions';
import { LETTER_KINDS, type LetterKind } from '../letters/letterKinds';
import { parseLetterText } from '../letters/parseText';
import { resolveLetter } from '../letters/savedLetters';

/** The print renderer takes all photos in one string. */
export const MAX_PHOTO_BYTES = 25 * BYTES_PER_MEGABYTE;

export type CaseDocument = { id: string; event?: CaseEvent } & (
  | { type: 'letter'; kind: LetterKind; letter: Letter; isFiledCopy: boolean }
  | { type: 'attachment'; attachment: Attachment }
);

function listLetters(record: CaseRecord, kind: LetterKind, context: LetterContext): CaseDocument[] {
  const filedCopies = record.filedLetters
    .filter((filed) => filed.kind === kind)
    .map(({ eventId, text, language }): CaseDocument => ({
      type: 'letter',
      id: `${kind}:${eventId}`,
      kind,
      event: record.events.find(({ id }) => id === eventId),
      letter: parseLetterText(text, language),
      isFiledCopy: true,
    }));
  const { build, isWritten, filingEventType } = LETTER_DEFINITIONS[kind];
  if (filedCopies.length > 0 || !isWritten(record)) return filedCopies;
  const { letter, text } = resolveLetter(record, kind, build(record, context));
  if (validateBlanks(text).length > 0) return [];
  const event = filingEventType && findFirstEvent(record, filingEventType);
  return [{ type: 'letter', id: kind, kind, event, letter, isFiledCopy: false }];
}

/** The letters and attachments in the order of their events. Those without an event come last. */
export function listCaseDocuments(record: CaseRecord, context: LetterContext): CaseDocument[] {
  const documents = [
    ...LETTER_KINDS.flatMap((kind) => listLetters(record, kind, context)),
    ...listAttachments(record).map((attachment): CaseDocument => {
      const event = findAttachmentEvent(record, attachment);
      return { type: 'attachment', id: attachment.id, event, attachment };
    }),
  ];
  return [...getTimeline(record), undefined].flatMap((event) =>
    documents.filter((candidate) => candidate.event === event),
  );
}

/** A letter that was never sent is left out unless the user selects it. */
export function isSelectedByDefault({ type, event }: CaseDocument): boolean {
  return type === 'attachment' || event !== undefined;
}

export function sumPhotoBytes(documents: readonly CaseDocument[]): number {
  return documents
    .flatMap((item) => (item.type === 'attachment' ? item.attachment : []))
    .reduce((sum, { kind, byteCount }) => sum + (kind === 'photo' ? byteCount : 0), 0);
}
