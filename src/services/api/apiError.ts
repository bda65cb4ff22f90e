import { type ApiErrorCode, apiErrorSchema } from '@arzi/core/api/errors';
import { isAxiosError, isCancel } from 'axios';

/** The server's codes, and those of failures that the client detects. A timeout is `unreachable`. */
export type RequestErrorCode = ApiErrorCode | 'unreachable' | 'invalidResponse' | 'cancelled';

/** The only error with which the API client rejects. It holds no request data. */
export class ApiError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function convertToApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError<unknown>(error) || !error.response) return new ApiError('unreachable');
  const { status, data, headers } = error.response;
  return new ApiError(
    apiErrorSchema.safeParse(data).data?.code ??
      (status === 401 ? 'unauthenticated' : 'unavailable'),
    Number(headers['retry-after']) || undefined,
  );
}
