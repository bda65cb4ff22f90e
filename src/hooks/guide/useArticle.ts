import type { Article, CatalogueEntry } from '@arzi/core/guide/article';

import { useLanguage } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import { ARTICLE_LOADERS } from '@/services/content/articles';

export type ArticleState =
  | { status: 'ready'; article: Article }
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'notDownloaded'; packId: string };

/** Loads the whole article for a catalogue entry. */
export function useArticle({ id, topic, packId }: CatalogueEntry): ArticleState {
  const language = useLanguage();
  const { value, hasFailed, retry } = useLazyValue(
    packId ? undefined : ARTICLE_LOADERS[topic][language],
  );
  if (packId) return { status: 'notDownloaded', packId };
  const article = value?.find((candidate) => candidate.id === id);
  if (article) return { status: 'ready', article };
  return hasFailed ? { status: 'failed', retry } : { status: 'loading' };
}
