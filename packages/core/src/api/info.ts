import { z } from 'zod';

/** `GET /info`, which needs no sign-in. */
export const serverInfoSchema = z.object({
  /** For the consent notice. Null when the server has no AI provider. */
  aiProviderName: z.string().nullable(),
});

export type ServerInfo = z.infer<typeof serverInfoSchema>;
