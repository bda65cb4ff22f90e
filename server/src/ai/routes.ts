import multipart from '@fastify/multipart';

import {
  AI_TEXT_TOOLS,
  aiResponseSchema,
  aiTextRequestSchema,
  MAX_UPLOAD_BYTES,
} from '@arzi/core/api/ai';

import type { Dependencies } from '../dependencies';
import { requireSetting } from '../http/requireSetting';
import type { RouteScope } from '../http/routeRegistrar';
import { parseAudio, parseImage } from './media';
import { createImageReadingMessages } from './prompts';
import { readUpload } from './readUpload';
import { runTool } from './runTool';
import { createUploadQueue } from './uploadQueue';

const response = { 200: aiResponseSchema };
const consumes = ['multipart/form-data'];

export async function registerAiRoutes(
  scope: RouteScope,
  dependencies: Dependencies,
): Promise<void> {
  const { uploadStallTimeoutMs } = dependencies;
  const enqueueUpload = createUploadQueue();
  await scope.register(multipart, {
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 4, fieldSize: 1024 },
  });

  for (const tool of AI_TEXT_TOOLS) {
    scope.post(
      `/ai/${tool}`,
      { schema: { summary: `Run the ${tool} tool`, body: aiTextRequestSchema, response } },
      (request, reply) => runTool(dependencies, reply, tool, () => request.body.text),
    );
  }

  // A recording or photo becomes text first, because the text selects the reference articles.
  scope.post(
    '/ai/voice',
    { schema: { summary: 'Draft questions from a recording', consumes, response } },
    (request, reply) => {
      const model = requireSetting(dependencies.config, 'AI_TRANSCRIPTION_MODEL');
      return runTool(dependencies, reply, 'voice', (provider) =>
        enqueueUpload(request, async () => {
          const audio = await parseAudio(await readUpload(request, uploadStallTimeoutMs));
          return provider.transcribeAudio(model, audio);
        }),
      );
    },
  );

  scope.post(
    '/ai/photo',
    { schema: { summary: 'Explain a photographed document', consumes, response } },
    (request, reply) => {
      const model = requireSetting(dependencies.config, 'AI_VISION_MODEL');
      return runTool(dependencies, reply, 'photo', (provider) =>
        enqueueUpload(request, async () => {
          const image = await parseImage(await readUpload(request, uploadStallTimeoutMs));
          return provider.completeChat(model, createImageReadingMessages(image));
        }),
      );
    },
  );
}
