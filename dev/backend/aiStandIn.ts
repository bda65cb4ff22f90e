import Fastify from 'fastify';

import { AI_TOOLS, MAX_UPLOAD_BYTES } from '@arzi/core/api/ai';
import { LANGUAGES } from '@arzi/core/language';

import { CANNED_ANSWERS, CANNED_DOCUMENT_TEXT, CANNED_TRANSCRIPT } from './cannedText';
import { listenOnLoopback, type StandIn } from './standIn';

/** Text input that contains this makes one request fail. */
export const ERROR_TRIGGER = '[error]';

const ERROR_BODY = { error: { type: 'server_error', message: 'Failure requested' } };

interface ChatRequest {
  model: string;
  messages: [system: { content: string }, user: { content: string | object[] }];
}

/** A prompt that names no tool is the one for reading a photograph. */
function selectAnswer(systemPrompt: string): string {
  const tool = AI_TOOLS.find((name) => systemPrompt.includes(`Task: ${name}`));
  const language = LANGUAGES.find((code) => systemPrompt.includes(`Answer language: ${code}`));
  return tool && language ? CANNED_ANSWERS[language][tool] : CANNED_DOCUMENT_TEXT;
}

/**
 * An OpenAI-compatible provider under `/v1` that answers with canned text. After `PUT /failure`
 * every request fails, until `DELETE /failure`.
 */
export function startAiStandIn(port = 0): Promise<StandIn> {
  const server = Fastify({ bodyLimit: 2 * MAX_UPLOAD_BYTES, forceCloseConnections: true });
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  let isFailing = false;
  server.route({
    method: ['PUT', 'DELETE'],
    url: '/failure',
    handler({ method }) {
      isFailing = method === 'PUT';
      return { isFailing };
    },
  });

  server.post<{ Body: ChatRequest }>('/v1/chat/completions', ({ body }, reply) => {
    const [system, { content: input }] = body.messages;
    if (isFailing || (typeof input === 'string' && input.includes(ERROR_TRIGGER))) {
      return reply.code(500).send(ERROR_BODY);
    }
    const message = { role: 'assistant', content: selectAnswer(system.content), refusal: null };
    return {
      id: 'chatcmpl-stand-in',
      object: 'chat.completion',
      model: body.model,
      choices: [{ index: 0, finish_reason: 'stop', message }],
    };
  });

  server.post('/v1/audio/transcriptions', (_request, reply) =>
    isFailing ? reply.code(500).send(ERROR_BODY) : { text: CANNED_TRANSCRIPT },
  );

  return listenOnLoopback(server, port);
}
