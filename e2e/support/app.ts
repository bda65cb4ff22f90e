import { test as base, expect } from '@playwright/test';

import { buildStoredEntries } from '../../test/fixtures/storedData';
import { storeEntries } from './storeEntries';

export { expect };

/** Fails a test during which the page threw an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the app at `path` on the given stored data. The clock runs on from `now`, Indian time. */
export async function openApp(page, { path = '', now = '2026-04-19T10:00', ...storedData } = {}) {
  await page.clock.install({ time: new Date(`${now}+05:30`) });
  await storeEntries(page, buildStoredEntries(storedData));
  await page.goto(`/${path}`);
  await page.getByRole('button').first().waitFor();
}

/**
 * Runs in the page. NetInfo listens only to `navigator.connection`, on which emulated offline mode
 * fires no event if the browser's estimate of the round-trip time is already 0.
 */
function forwardConnectionEvents() {
  for (const eventName of ['online', 'offline'])
    addEventListener(eventName, () => navigator['connection'].dispatchEvent(new Event('change')));
}

export async function goOffline(page) {
  await page.locator('html[data-prefetched]').waitFor();
  await page.evaluate(forwardConnectionEvents);
  await page.context().setOffline(true);
}

export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

export function enterText(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Earlier screens of the stack stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** The HTML of the document that was last exported as a PDF. */
export function getExportedHtml(page) {
  return page.locator('#print-frame').getAttribute('srcdoc');
}
