import type { Article } from '@arzi/core/guide/article';
import { articleSchema } from '@arzi/core/guide/articleSchema';
import {
  type PackFile,
  packFileSchema,
  type PackManifestEntry,
  packManifestSchema,
} from '@arzi/core/guide/pack';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { z } from 'zod';

import { ApiError } from './apiError';
import type { ApiClient } from './client';

const DOWNLOAD_TIMEOUT_MS = 180_000;
const ONLINE_READ_TIMEOUT_MS = 45_000;

export function fetchPackManifest(
  client: ApiClient,
  signal: AbortSignal,
): Promise<PackManifestEntry[]> {
  return client.sendRequest({ url: '/packs', signal, responseSchema: packManifestSchema });
}

export function fetchPack(
  client: ApiClient,
  packId: string,
  signal: AbortSignal,
): Promise<PackFile> {
  return client.sendRequest({
    url: `/packs/${encodeURIComponent(packId)}`,
    timeout: ONLINE_READ_TIMEOUT_MS,
    signal,
    responseSchema: packFileSchema,
  });
}

export function fetchPackArticle(
  client: ApiClient,
  packId: string,
  articleId: string,
  signal: AbortSignal,
): Promise<Article> {
  return client.sendRequest({
    url: `/packs/${packId}/articles/${articleId}`,
    signal,
    responseSchema: articleSchema,
  });
}

/** Resolves to the pack's JSON text. Rejects as `invalidResponse` unless it matches `entry.sha256`. */
export async function downloadPackJson(
  client: ApiClient,
  entry: PackManifestEntry,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const json = await client.sendRequest({
    url: `/packs/${entry.id}`,
    responseType: 'text',
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
    // A compressed response has no usable total, and `loaded` counts decompressed bytes.
    onDownloadProgress: ({ loaded }) => onProgress(Math.min(loaded / entry.sizeBytes, 1)),
    responseSchema: z.string(),
  });
  const sha256 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, json);
  if (sha256 !== entry.sha256) throw new ApiError('invalidResponse');
  return json;
}
