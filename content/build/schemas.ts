import { LANGUAGES } from '@arzi/core/language';
import { z } from 'zod';

export const commaListSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

export const localizedTextSchema = z.record(z.enum(LANGUAGES), z.string().min(1));

export const textsByIdSchema = z.record(z.string(), localizedTextSchema);
