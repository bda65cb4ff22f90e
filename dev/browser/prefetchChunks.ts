/// <reference types="expo/types/metro-require" />

import { TRANSLATION_LOADERS } from '@/i18n/i18n';

async function prefetchChunks(): Promise<void> {
  const content = require.context('../../content/dist', true, /^\.\/(?!packs\/).*\.json$/, 'lazy');
  await Promise.all([
    import('@/screens'),
    ...Object.values(TRANSLATION_LOADERS).map((loadTranslations) => loadTranslations()),
    ...content.keys().map((key) => content<Promise<unknown>>(key)),
    import('@arzi/core/wording/checkWording'),
  ]);
  document.documentElement.dataset.prefetched = 'true';
}

/**
 * A phone has the whole bundle, whereas the web export fetches each `import()` separately. Fetching
 * them all after launch lets the preview work offline too.
 */
export function prefetchChunksAfterLaunch(): void {
  const observer = new MutationObserver(() => {
    if (!document.querySelector('[role="button"]')) return;
    observer.disconnect();
    setTimeout(() => void prefetchChunks(), 500);
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
