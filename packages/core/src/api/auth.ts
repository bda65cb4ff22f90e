import { z } from 'zod';

import { normalizeTypedCode, normalizeTypedText } from './typedText';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_WRONG_CODE_COUNT = 5;

/**
 * Removes what a keyboard inserts: spaces beside `.` and `@`, and a final full stop. Any other inner
 * space stays invalid, because joining two words could produce another person's address.
 */
function normalizeEmail(text: string): string {
  const parts = normalizeTypedText(text).split(/([.@])/);
  return parts
    .map((part) => part.trim())
    .join('')
    .replace(/[.।]$/, '');
}

/** The only number of `SIGN_IN_CODE_LENGTH` digits in `text`, such as a pasted mail, or else ''. */
function extractSignInCode(text: string): string {
  const numbers = normalizeTypedCode(text).match(/\d+/g) ?? [];
  const [code = '', otherCode] = numbers.filter(({ length }) => length === SIGN_IN_CODE_LENGTH);
  return otherCode ? '' : code;
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .toLowerCase()
  .max(254)
  .check(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite(extractSignInCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

/** `POST /auth/request-code` */
export const requestCodeRequestSchema = z.object({ email: emailSchema });

/** `POST /auth/verify` */
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
/** As the server reads it: a malformed code is a wrong code (401), not an invalid request. */
export const unparsedVerifyRequestSchema = verifyRequestSchema.extend({ code: z.string() });
export const sessionSchema = z.object({ token: z.string(), userId: z.string() });

/** `GET /accounts/{userId}` */
export const accountStatusSchema = z.object({ exists: z.boolean() });

export type RequestCodeRequest = z.infer<typeof requestCodeRequestSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
