import { z } from 'zod/mini';

import { BYTES_PER_MEGABYTE } from './byteCount';

export const MAX_ATTACHMENT_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_ATTACHMENT_NAME_LENGTH = 255;

/** Describes an immutable file that is stored outside the case record. */
export const attachmentSchema = z.object({
  /** Becomes part of a file name, so it can hold no path separator. */
  id: z.string().check(z.regex(/^[a-z0-9-]{1,64}$/)),
  /** When it names no event of the case, the attachment belongs to the case as a whole. */
  eventId: z.optional(z.string()),
  kind: z.enum(['photo', 'pdf']),
  name: z.string(),
  byteCount: z.int().check(z.gte(1), z.lte(MAX_ATTACHMENT_BYTES)),
  createdAt: z.iso.datetime(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
