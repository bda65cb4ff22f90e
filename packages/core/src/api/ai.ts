import { z } from 'zod';

import { createTextSchema } from './text';

export const AI_TEXT_TOOLS = ['draft', 'explain', 'translate', 'check'] as const;
const AI_MEDIA_TOOLS = ['voice', 'photo'] as const;
export const AI_TOOLS = [...AI_TEXT_TOOLS, ...AI_MEDIA_TOOLS] as const;

export type AiTextTool = (typeof AI_TEXT_TOOLS)[number];
export type AiMediaTool = (typeof AI_MEDIA_TOOLS)[number];
export type AiTool = (typeof AI_TOOLS)[number];

export const MAX_AI_TEXT_LENGTH = 8_000;
export const MAX_AI_OUTPUT_LENGTH = 32_000;
export const MAX_REPORT_REASON_LENGTH = 1_000;
/** Applies to a photo and to a recording. */
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_AUDIO_SECONDS = 120;
/** The server's timeout for all provider calls of one request. A client's must be longer. */
export const AI_TIMEOUT_MS = 60_000;
/** The multipart field of `POST /ai/voice` and `POST /ai/photo`. */
export const UPLOAD_FIELD_NAME = 'file';

/** `POST /ai/{draft|explain|translate|check}`. Translate's target is `Accept-Language`. */
export const aiTextRequestSchema = z.object({ text: createTextSchema(1, MAX_AI_TEXT_LENGTH) });

export const aiResponseSchema = z.object({
  /** Plain text. */
  text: z.string(),
  /** The curated articles that the model was given. */
  articleIds: z.array(z.string()),
  /** Draft and voice: the numbered items of `text`, for the wizard. Otherwise empty. */
  questions: z.array(z.string()),
  /** Voice only: what the provider heard. */
  transcript: z.string().optional(),
});

/** `POST /ai/report` */
export const aiReportSchema = z.object({
  tool: z.enum(AI_TOOLS),
  output: createTextSchema(1, MAX_AI_OUTPUT_LENGTH),
  reason: createTextSchema(0, MAX_REPORT_REASON_LENGTH).optional(),
});

export type AiTextRequest = z.infer<typeof aiTextRequestSchema>;
export type AiResponse = z.infer<typeof aiResponseSchema>;
export type AiReport = z.infer<typeof aiReportSchema>;
