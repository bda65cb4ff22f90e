import type { Article, CatalogueEntry } from '@arzi/core/guide/article';

import { type PackContent, usePackArticle } from '@/hooks/packs/usePackContent';
import { useLanguage } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import { ARTICLE_LOADERS } from '@/services/content/articles';

export type ArticleState =
  | { status: 'ready'; article: Article }
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'notDownloaded'; packId: string; content: PackContent<Article> };

/** Loads the whole article for a catalogue entry. */
export function useArticle(entry: CatalogueEntry): ArticleState {
  const { id, topic, packId } = entry;
  const language = useLanguage();
  const { value, hasFailed, retry } = useLazyValue(
    packId ? undefined : ARTICLE_LOADERS[topic][language],
  );
  const content = usePackArticle(entry);
  if (content.value) return { status: 'ready', article: content.value };
  if (packId && content.failure) return { status: 'notDownloaded', packId, content };
  const article = value?.find((candidate) => candidate.id === id);
  if (article) return { status: 'ready', article };
  return hasFailed ? { status: 'failed', retry } : { status: 'loading' };
}
