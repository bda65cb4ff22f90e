import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ApiErrorBody } from '@arzi/core/api/errors';

import { isDatabaseUnavailable, isDeletedUserReference } from '../database/errors';
import { ApiError } from './apiError';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDeletedUserReference(error)) return new ApiError('unauthenticated', 'Account was deleted');
  if (isDatabaseUnavailable(error)) {
    return new ApiError('unavailable', 'Database unavailable', { cause: error });
  }
  const { statusCode = 500, validation, message } = error as FastifyError;
  if (statusCode === 413) return new ApiError('payloadTooLarge', 'Request body is too large');
  if (statusCode === 415) return new ApiError('unsupportedMedia', 'Unsupported Content-Type');
  if (statusCode < 500) {
    return new ApiError('invalidRequest', validation ? message : 'Malformed request');
  }
  return new ApiError('internalError', 'Internal server error', { cause: error });
}

/** Sets the status and headers for `error` and logs it if the fault is not the client's. */
export function prepareErrorReply(error: unknown, reply: FastifyReply): ApiError {
  const apiError = toApiError(error);
  if (apiError.statusCode >= 500) reply.log.error({ err: apiError }, apiError.message);
  if (apiError.retryAfterMs) reply.header('Retry-After', Math.ceil(apiError.retryAfterMs / 1000));
  if (apiError.code === 'unauthenticated') reply.header('WWW-Authenticate', 'Bearer');
  reply.code(apiError.statusCode).header('Cache-Control', 'no-store');
  return apiError;
}

export function handleError(error: unknown, _request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = prepareErrorReply(error, reply);
  reply.send({ code, message } satisfies ApiErrorBody);
}
