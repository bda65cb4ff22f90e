import type { LiveResult } from '@arzi/core/api/search';

import { ApiError } from '../http/apiError';
import { parseWikiFeed } from './wikiFeed';

/** DokuWiki ignores `num` in a search feed, so a common word returns every matching page. */
export const MAX_FEED_BYTES = 2 * 1024 * 1024;

/** The words of `query`, without the punctuation and keywords that DokuWiki reads as operators. */
function extractSearchTerms(query: string): string {
  const words = query.replace(/\p{Cf}/gu, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.filter((word) => !/^(or|and)$/i.test(word)).join(' ');
}

async function fetchResults(
  baseUrl: string,
  terms: string,
  signal: AbortSignal,
): Promise<LiveResult[]> {
  const parameters = new URLSearchParams({
    mode: 'search',
    type: 'rss2',
    linkto: 'current',
    content: 'abstract',
    q: terms,
  });
  const { status, body } = await fetch(`${baseUrl}/feed.php?${parameters.toString()}`, {
    signal,
    redirect: 'manual',
  });
  if (status !== 200) {
    await body?.cancel();
    throw Object.assign(new Error(`Wiki answered with status ${status}`), { status });
  }
  let byteCount = 0;
  const sizeLimiter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      byteCount += chunk.length;
      if (byteCount > MAX_FEED_BYTES) throw new RangeError(`Feed exceeds ${MAX_FEED_BYTES} bytes`);
      controller.enqueue(chunk);
    },
  });
  return parseWikiFeed(await new Response(body?.pipeThrough(sizeLimiter)).text());
}

/** Searches whole words, then the last word as a prefix. `timeoutMs` covers both requests. */
export async function searchWiki(
  baseUrl: string,
  query: string,
  timeoutMs: number,
): Promise<LiveResult[]> {
  const terms = extractSearchTerms(query);
  if (!terms) return [];
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const results = await fetchResults(baseUrl, terms, signal);
    return results.length > 0 ? results : await fetchResults(baseUrl, `${terms}*`, signal);
  } catch (cause) {
    const code = signal.aborted ? 'upstreamTimeout' : 'upstreamFailed';
    throw new ApiError(code, 'Wiki search failed', { cause });
  }
}
