import type { FastifyReply } from 'fastify';

import type { AiResponse, AiTool } from '@arzi/core/api/ai';

import { getSession } from '../auth/requireSession';
import type { Dependencies } from '../dependencies';
import { getRequestLanguage } from '../http/language';
import { requireSetting } from '../http/requireSetting';
import { consumeLimit, type RateLimit, runWithinLimit } from '../limits/rateLimit';
import { DAY_MS, HOUR_MS } from '../time';
import { createToolMessages } from './prompts';
import { type AiProvider, createAiProvider } from './provider';
import { extractQuestions } from './questions';
import { selectReferenceArticles } from './referenceArticles';

const HOURLY_FAILURE_ALLOWANCE = 30;

/**
 * Runs `tool` on the text that `readInput` yields, within the user's quota. Limits count by email
 * address, so deleting and recreating an account does not reset them.
 */
export async function runTool(
  dependencies: Dependencies,
  reply: FastifyReply,
  tool: AiTool,
  readInput: (provider: AiProvider) => string | Promise<string>,
): Promise<AiResponse> {
  const { config, content } = dependencies;
  const { email } = getSession(reply.request);
  const language = getRequestLanguage(reply.request);

  const disconnection = new AbortController();
  reply.raw.once('close', () => disconnection.abort());
  const provider = createAiProvider(dependencies, disconnection.signal);
  const model = requireSetting(config, 'AI_TEXT_MODEL');

  // Only answers count against the quota, so a second limit bounds the cost of failed requests.
  const maxCount = config.AI_DAILY_QUOTA;
  const requestLimit = {
    name: 'AI requests per hour',
    maxCount: maxCount + HOURLY_FAILURE_ALLOWANCE,
    windowMs: HOUR_MS,
  };
  const quota: RateLimit = {
    name: 'AI answers per day',
    maxCount,
    windowMs: DAY_MS,
    errorCode: 'quotaExceeded',
  };
  await consumeLimit(dependencies, requestLimit, email);

  return runWithinLimit(dependencies, quota, email, async () => {
    const input = await readInput(provider);
    const articles = selectReferenceArticles(content, tool, input, language);
    const messages = createToolMessages(tool, input, language, articles);
    const text = await provider.completeChat(model, messages);
    return {
      text,
      articleIds: articles.map(({ id }) => id),
      questions: tool === 'draft' || tool === 'voice' ? extractQuestions(text) : [],
      transcript: tool === 'voice' ? input : undefined,
    };
  });
}
