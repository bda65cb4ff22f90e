import { z } from 'zod';

import { permanentIdSchema } from '../learning/course';

export const MAX_HOLDER_NAME_LENGTH = 100;

/** Controls, unpaired surrogates and bidirectional overrides. Hindi needs ZWJ and ZWNJ. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;

export const holderNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .min(1)
  .max(MAX_HOLDER_NAME_LENGTH)
  .refine((name) => /\p{L}/u.test(name), 'Contains no letter')
  .refine((name) => !UNPRINTABLE_PATTERN.test(name), 'Contains an unprintable character');

/** `POST /certificates`, which answers with the `Certificate`. */
export const certificateRequestSchema = z.object({
  courseId: permanentIdSchema,
  holderName: holderNameSchema,
});

export const certificateSchema = z.object({
  id: z.string(),
  courseId: z.string(),
  holderName: z.string(),
  issuedAt: z.iso.datetime(),
  verifyCode: z.string(),
  /** The public verification page, for the QR code. */
  verifyUrl: z.string(),
});

/** `GET /certificates` */
export const certificateListSchema = z.array(certificateSchema);

/** `GET /certificates/{verifyCode}`. `courseTitle` follows `Accept-Language`. */
export const verifiedCertificateSchema = certificateSchema.extend({ courseTitle: z.string() });

export type CertificateRequest = z.infer<typeof certificateRequestSchema>;
export type Certificate = z.infer<typeof certificateSchema>;
export type VerifiedCertificate = z.infer<typeof verifiedCertificateSchema>;
