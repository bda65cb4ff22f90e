import {
  AI_TIMEOUT_MS,
  type AiReport,
  type AiResponse,
  aiResponseSchema,
  type AiTextRequest,
  type AiTool,
} from '@arzi/core/api/ai';
import { type ServerInfo, serverInfoSchema } from '@arzi/core/api/info';
import type { Language } from '@arzi/core/language';

import { type ApiClient, noContentSchema } from './client';

const TEXT_CONFIG = { timeout: AI_TIMEOUT_MS + 15_000 };
// On Android, axios's default content type for a POST makes a multipart request fail.
const UPLOAD_CONFIG = {
  timeout: AI_TIMEOUT_MS + 120_000,
  headers: { 'Content-Type': 'multipart/form-data' },
};

export interface AiInput {
  /** Text for a text tool; a form with one file for voice and photo. */
  data: AiTextRequest | FormData;
  /** The output's language, if it is not that of the interface. */
  language?: Language;
}

export function runAiTool(
  client: ApiClient,
  tool: AiTool,
  input: AiInput,
  signal: AbortSignal,
): Promise<AiResponse> {
  return client.sendRequest({
    ...input,
    ...(input.data instanceof FormData ? UPLOAD_CONFIG : TEXT_CONFIG),
    method: 'POST',
    url: `/ai/${tool}`,
    authenticated: true,
    signal,
    responseSchema: aiResponseSchema,
  });
}

export function reportAiOutput(client: ApiClient, data: AiReport): Promise<void> {
  return client.sendRequest({
    method: 'POST',
    url: '/ai/report',
    data,
    authenticated: true,
    responseSchema: noContentSchema,
  });
}

export function fetchServerInfo(client: ApiClient, signal: AbortSignal): Promise<ServerInfo> {
  return client.sendRequest({ url: '/info', signal, responseSchema: serverInfoSchema });
}
