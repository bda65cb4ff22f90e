import { z } from 'zod';

/** The HTTP status of each error code. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  invalidAttempt: 400,
  invalidCode: 401,
  unauthenticated: 401,
  assessmentNotPassed: 403,
  notFound: 404,
  payloadTooLarge: 413,
  audioTooLong: 413,
  unsupportedMedia: 415,
  rateLimited: 429,
  tooManyWrongCodes: 429,
  quotaExceeded: 429,
  internalError: 500,
  upstreamFailed: 502,
  notConfigured: 503,
  unavailable: 503,
  upstreamTimeout: 504,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

/** The body of every error response. The app words its own message from `code`. */
export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  message: z.string(),
});

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
