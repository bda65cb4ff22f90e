import { z } from 'zod';

/** Trimmed text without NUL or unpaired surrogates, which PostgreSQL and UTF-8 cannot carry. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !/[\0\p{Cs}]/u.test(text), 'Contains NUL or an unpaired surrogate');
}
