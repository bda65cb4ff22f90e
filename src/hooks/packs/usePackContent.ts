import type { Article, CatalogueEntry } from '@arzi/core/guide/article';
import type { PackFile } from '@arzi/core/guide/pack';
import { skipToken, useQuery } from '@tanstack/react-query';

import { type ApiQueryOptions, useApiQuery, useAppQueryClient } from '@/hooks/useApi';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/hooks/useLanguage';
import { fetchPack, fetchPackArticle } from '@/services/api/packs';
import type { InstalledPack } from '@/services/storage/packRepository';

import { useInstalledPacks, usePackActions } from './usePacks';

export interface PackContent<Value> {
  value: Value | undefined;
  /** Why `value` is undefined. Undefined itself while loading. */
  failure: 'offline' | 'server' | 'storage' | undefined;
  retry: () => void;
}

/** Reads from an installed pack that `isSource` accepts, or else from the server. */
function usePackContent<Value>(
  isSource: (pack: InstalledPack) => boolean,
  selectValue: (pack: PackFile) => Value | undefined,
  { enabled = true, ...remoteOptions }: ApiQueryOptions<Value>,
): PackContent<Value> {
  const isOnline = useIsOnline();
  const { readPack } = usePackActions();
  const installedPacks = useInstalledPacks();
  const canLoad = enabled && installedPacks !== undefined;
  // The index is in download order, so the last match has the newest text.
  const source = canLoad ? installedPacks.filter(isSource).pop() : undefined;
  const local = useQuery(
    {
      queryKey: ['installedPack', source?.sha256],
      queryFn: source ? () => readPack(source.id) : skipToken,
      select: selectValue,
      staleTime: Infinity,
    },
    useAppQueryClient(),
  );
  const remote = useApiQuery({ ...remoteOptions, enabled: canLoad && !source });

  const value = local.data ?? remote.data;
  const retry = (): void => void (source ? local : remote).refetch();
  if (value || !canLoad) return { value, failure: undefined, retry };
  if (source) return { value, failure: local.isError ? 'storage' : undefined, retry };
  if (!isOnline) return { value, failure: 'offline', retry };
  return { value, failure: remote.isError ? 'server' : undefined, retry };
}

export function usePackFile(packId: string): PackContent<PackFile> {
  return usePackContent(
    ({ id }) => id === packId,
    (pack) => pack,
    {
      queryKey: ['pack', packId],
      queryFn: (client, signal) => fetchPack(client, packId, signal),
    },
  );
}

/** Loads nothing for a bundled article, which has no `packId`. */
export function usePackArticle({
  id: articleId,
  packId = '',
}: CatalogueEntry): PackContent<Article> {
  const language = useLanguage();
  return usePackContent<Article>(
    ({ articleIds }) => articleIds.includes(articleId),
    (pack) => pack.articles[language].find(({ id }) => id === articleId),
    {
      enabled: packId !== '',
      queryKey: ['packArticle', articleId, language],
      queryFn: (client, signal) => fetchPackArticle(client, packId, articleId, signal),
    },
  );
}
