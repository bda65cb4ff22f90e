import { z } from 'zod';

import { toAsciiDigits } from '../digits';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_WRONG_CODE_COUNT = 5;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite((code) => toAsciiDigits(code.replace(/[\s-]/g, '')))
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
