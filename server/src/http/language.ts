import type { FastifyRequest } from 'fastify';

import { DEFAULT_LANGUAGE, isLanguage, type Language, LANGUAGES } from '@arzi/core/language';

/** The `lang` query parameter, which the pages' language links set, or else `Accept-Language`. */
export function getRequestLanguage(request: FastifyRequest): Language {
  const { lang } = request.query as { lang?: unknown };
  return [lang, request.languages([...LANGUAGES])].find(isLanguage) ?? DEFAULT_LANGUAGE;
}
