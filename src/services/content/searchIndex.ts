import { type GuideSearch, loadGuideSearch } from '@arzi/core/search/guideSearch';
import type { SearchIndex } from '@arzi/core/search/searchIndex';

export async function loadBundledSearch(): Promise<GuideSearch> {
  const index: unknown = (await import('@arzi/content/guide/search-index.json')).default;
  return loadGuideSearch(index as SearchIndex);
}
