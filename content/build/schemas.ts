import { localizedTextSchema } from '@arzi/core/guide/articleSchema';
import { z } from 'zod';

export const commaListSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

export const textsByIdSchema = z.record(z.string(), localizedTextSchema);
