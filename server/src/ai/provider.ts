import { setTimeout as waitForTimeout } from 'node:timers/promises';

import OpenAI, { RateLimitError, toFile } from 'openai';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import { z } from 'zod';

import { MAX_AI_OUTPUT_LENGTH } from '@arzi/core/api/ai';
import { createTextSchema } from '@arzi/core/api/text';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { requireSetting } from '../http/requireSetting';
import type { Media } from './media';

const outputSchema = createTextSchema(1, MAX_AI_OUTPUT_LENGTH);
const transcriptionSchema = z.object({ text: outputSchema });

/** A 200 can also carry truncated, filtered or refused output. */
const completionSchema = z.object({
  choices: z.tuple([
    z.object({
      finish_reason: z.literal('stop'),
      message: z.object({ content: outputSchema, refusal: z.literal('').nullish() }),
    }),
  ]),
});

export interface AiProvider {
  completeChat: (model: string, messages: ChatCompletionMessageParam[]) => Promise<string>;
  transcribeAudio: (model: string, audio: Media) => Promise<string>;
}

/** NaN unless `error` is a 429 that names a delay. */
function getRetryDelayMs(error: unknown): number {
  if (!(error instanceof RateLimitError)) return NaN;
  const { headers } = error;
  return Number(headers.get('retry-after-ms') ?? Number(headers.get('retry-after') ?? NaN) * 1000);
}

/**
 * A client for one request. Its calls share one timeout, which starts with the first call, and
 * reject with a 502 or 504 whatever the provider's status: a forwarded 401 would sign the user out.
 */
export function createAiProvider(
  { config, aiTimeoutMs }: Dependencies,
  disconnectSignal: AbortSignal,
): AiProvider {
  const client = new OpenAI({
    baseURL: requireSetting(config, 'AI_BASE_URL'),
    apiKey: requireSetting(config, 'AI_API_KEY'),
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
    // Following a redirect would send the input to a host that the user did not consent to.
    // Not 'error': with it, Node's fetch ignores an abort of the body after garbage collection.
    fetchOptions: { redirect: 'manual' },
  });
  let timeout: { signal: AbortSignal; endTimeMs: number } | undefined;

  async function callProvider(
    sendRequest: (signal: AbortSignal) => Promise<string>,
  ): Promise<string> {
    timeout ??= {
      signal: AbortSignal.timeout(aiTimeoutMs),
      endTimeMs: performance.now() + aiTimeoutMs,
    };
    const { signal: timeoutSignal, endTimeMs } = timeout;
    const signal = AbortSignal.any([timeoutSignal, disconnectSignal]);
    try {
      return await sendRequest(signal).catch(async (error: unknown) => {
        const delayMs = getRetryDelayMs(error);
        if (!(performance.now() + delayMs < endTimeMs)) throw error;
        await waitForTimeout(delayMs, undefined, { signal });
        return sendRequest(signal);
      });
    } catch (cause) {
      if (disconnectSignal.aborted) throw new ApiError('invalidRequest', 'Client disconnected');
      const code = timeoutSignal.aborted ? 'upstreamTimeout' : 'upstreamFailed';
      throw new ApiError(code, 'AI unavailable, try later', { cause });
    }
  }

  return {
    completeChat: (model, messages) =>
      callProvider(async (signal) => {
        const parameters = {
          model,
          messages,
          [config.AI_MAX_TOKENS_PARAMETER]: config.AI_MAX_OUTPUT_TOKENS,
          ...(!config.AI_OMIT_STORE_PARAMETER && { store: false }),
        };
        const completion = await client.chat.completions.create(parameters, { signal });
        return completionSchema.parse(completion).choices[0].message.content;
      }),

    transcribeAudio: (model, { bytes, extension, mimeType }) =>
      callProvider(async (signal) => {
        const file = await toFile(bytes, `recording.${extension}`, { type: mimeType });
        const transcription = await client.audio.transcriptions.create(
          { model, file, response_format: 'json' },
          { signal },
        );
        return transcriptionSchema.parse(transcription).text;
      }),
  };
}
