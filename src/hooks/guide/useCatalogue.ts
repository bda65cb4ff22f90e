import type { CatalogueEntry } from '@arzi/core/guide/article';

import { useLanguage } from '@/hooks/useLanguage';
import { type LazyValue, useLazyValue } from '@/hooks/useLazyValue';
import { CATALOGUE_LOADERS } from '@/services/content/articles';

/** Every article in reading order, without bodies, in the app's language. */
export function useCatalogue(): LazyValue<CatalogueEntry[]> {
  return useLazyValue(CATALOGUE_LOADERS[useLanguage()]);
}
