import { type Attachment, MAX_ATTACHMENT_BYTES } from './attachmentSchema';
import type { ByteSource } from './byteSource';

/** PDF viewers accept a signature anywhere in this many leading bytes. */
const PDF_SIGNATURE_RANGE = 1024;

export type AttachmentFault = 'empty' | 'tooLarge' | 'notPdf';

export async function validateAttachmentFile(
  source: ByteSource,
  kind: Attachment['kind'],
): Promise<AttachmentFault | undefined> {
  if (source.byteCount === 0) return 'empty';
  if (source.byteCount > MAX_ATTACHMENT_BYTES) return 'tooLarge';
  if (kind !== 'pdf') return undefined;
  const leadingText = String.fromCharCode(...(await source.read(0, PDF_SIGNATURE_RANGE)));
  return leadingText.includes('%PDF-') ? undefined : 'notPdf';
}
