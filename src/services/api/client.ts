import type { Language } from '@arzi/core/language';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ApiError, convertToApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The body of a 204 response. It rejects the page with which a captive portal answers. */
export const noContentSchema = z.literal(['', null, undefined]).transform((): void => undefined);

interface ApiRequest<Data> extends AxiosRequestConfig {
  responseSchema: z.ZodType<Data>;
  /** Sends the Bearer token. Without a session, rejects as `unauthenticated` and sends nothing. */
  authenticated?: boolean;
  /** Overrides the interface language in `Accept-Language`. */
  language?: Language;
}

export interface ApiClient {
  /** Resolves to the validated response body, or rejects with an `ApiError`. */
  sendRequest: <Data>(request: ApiRequest<Data>) => Promise<Data>;
}

interface ApiClientOptions {
  baseUrl: string | undefined;
  getLanguage: () => Language;
  getToken: () => Promise<string | undefined>;
  onTokenRejected: (token: string) => Promise<void>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: options.baseUrl, timeout: DEFAULT_TIMEOUT_MS });
  return {
    async sendRequest({ responseSchema, authenticated, language, ...config }) {
      if (!options.baseUrl) throw new ApiError('notConfigured');
      const token = authenticated ? await options.getToken() : undefined;
      if (authenticated && !token) throw new ApiError('unauthenticated');

      const headers = {
        ...config.headers,
        'Accept-Language': language ?? options.getLanguage(),
        ...(token && { Authorization: `Bearer ${token}` }),
      };
      const response = await http.request<unknown>({ ...config, headers }).catch(async (error) => {
        const apiError = convertToApiError(error);
        if (token && apiError.code === 'unauthenticated') await options.onTokenRejected(token);
        throw apiError;
      });
      // Unlike `safeParse`, this stops at the first issue, which bounds the memory of a bad reply.
      if (!z.validate(responseSchema, response.data)) throw new ApiError('invalidResponse');
      return responseSchema.parse(response.data);
    },
  };
}
