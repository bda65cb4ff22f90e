import { API_ERROR_STATUSES, type ApiErrorCode } from '@arzi/core/api/errors';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterMs?: number;
}

/** An error with a response of its own. `message` is sent and logged, so it holds no user input. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly retryAfterMs: number | undefined;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.statusCode = API_ERROR_STATUSES[code];
    this.retryAfterMs = options.retryAfterMs;
  }
}
