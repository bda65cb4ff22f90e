import { z } from 'zod';

import { createTextSchema } from './text';

const MIN_LIVE_QUERY_LENGTH = 2;
export const MAX_LIVE_QUERY_LENGTH = 200;
export const LIVE_SEARCH_TIMEOUT_MS = 8_000;

/** `GET /search?q=` */
export const liveSearchQuerySchema = z.object({
  q: createTextSchema(MIN_LIVE_QUERY_LENGTH, MAX_LIVE_QUERY_LENGTH),
});

/** `title` and `summary` are plain text from the wiki. */
export const liveResultSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  url: z.url({ protocol: /^https?$/ }),
});

export const liveResultListSchema = z.array(liveResultSchema);

export type LiveResult = z.infer<typeof liveResultSchema>;
