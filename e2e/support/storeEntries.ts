import type { Page } from '@playwright/test';

/** Writes key-value entries into the preview's IndexedDB store, before the app has loaded. */
export async function storeEntries(
  page: Page,
  entries: (readonly [string, string])[],
): Promise<void> {
  await page.goto('/metadata.json');
  await page.evaluate(
    (storedEntries) =>
      new Promise<void>((resolve, reject) => {
        const request = indexedDB.open('arzi-records');
        request.onupgradeneeded = () => request.result.createObjectStore('entries');
        request.onerror = () => reject(request.error!);
        request.onsuccess = () => {
          const transaction = request.result.transaction('entries', 'readwrite');
          for (const [key, value] of storedEntries)
            transaction.objectStore('entries').put(value, key);
          transaction.oncomplete = () => resolve();
        };
      }),
    entries,
  );
}
