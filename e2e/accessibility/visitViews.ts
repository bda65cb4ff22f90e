import { createInstance } from 'i18next';

import * as en from '../../src/i18n/locales/en';
import * as hi from '../../src/i18n/locales/hi';
import { expect } from '../support/app';

export function createTranslator(language) {
  const i18n = createInstance();
  void i18n.init({ lng: language, resources: { en, hi }, initAsync: false });
  return i18n.t;
}

/** Resets the navigation state without a page load, as the browser's history buttons do. */
async function openPath(page, path) {
  const previousHeading = await page.getByRole('heading').first().elementHandle();
  await page.evaluate(
    (url) => {
      history.replaceState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    `/${path}${path.includes('?') ? '&' : '?'}visit=${crypto.randomUUID()}`,
  );
  await previousHeading.waitForElementState('hidden');
}

export async function waitUntilRendered(page, t) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: t('common:loading') })).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === 1);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
}

async function runStep(page, t, step) {
  if (typeof step === 'function') return step(page, t);
  // An open sheet comes last in the document.
  await page
    .getByRole('button', { name: t(step) })
    .last()
    .click();
}

/** Calls `onView(name)` on every view of the rows in `views`. */
export async function visitViews(page, t, views, onView) {
  for (const [, path, ...steps] of views) {
    await openPath(page, path);
    await waitUntilRendered(page, t);
    await onView(`/${path}`);
    for (const step of steps) {
      await runStep(page, t, step);
      await waitUntilRendered(page, t);
      await onView(`/${path} > ${step.name ?? step}`);
    }
  }
}
