import { z } from 'zod';

/** `GET /info`, which needs no sign-in. */
export const serverInfoSchema = z.object({
  /** For the consent notice. Null when the server has no AI provider. */
  aiProviderName: z.string().nullable(),
  /** The tools that have a model. Not an enum, so that an older app accepts a new tool. */
  aiTools: z.array(z.string()),
});

export type ServerInfo = z.infer<typeof serverInfoSchema>;
