import { type GuideSearch, loadGuideSearch } from '@arzi/core/search/guideSearch';

export async function loadBundledSearch(): Promise<GuideSearch> {
  const index = (await import('@arzi/content/guide/search-index.json')).default;
  return loadGuideSearch(index);
}
