import type { CatalogueEntry } from '@arzi/core/guide/article';
import { findEntries } from '@arzi/core/guide/catalogue';
import type { SearchResponse } from '@arzi/core/search/guideSearch';
import { useMemo } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { type LazyValue, useLazyValue } from '@/hooks/useLazyValue';
import { loadBundledSearch } from '@/services/content/searchIndex';

import { useCatalogue } from './useCatalogue';

export interface CuratedMatches extends Pick<SearchResponse, 'findHighlights'> {
  entries: CatalogueEntry[];
}

export function useGuideSearch(query: string): LazyValue<CuratedMatches> {
  const catalogue = useCatalogue();
  const search = useLazyValue(loadBundledSearch);
  const value = useMemo(() => {
    if (!search.value || !catalogue.value) return undefined;
    const { results, findHighlights } = search.value.searchArticles(query);
    const articleIds = results.map(({ articleId }) => articleId);
    return { entries: findEntries(catalogue.value, articleIds), findHighlights };
  }, [search.value, catalogue.value, query]);
  return { ...(catalogue.hasFailed ? catalogue : search), value };
}

/** Example searches. Empty until the index has loaded. */
export function useSearchSuggestions(): string[] {
  const language = useLanguage();
  return useLazyValue(loadBundledSearch).value?.getSuggestions(language) ?? [];
}
