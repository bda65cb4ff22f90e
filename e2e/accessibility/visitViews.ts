import { createInstance } from 'i18next';

import * as en from '../../src/i18n/locales/en';
import * as hi from '../../src/i18n/locales/hi';
import { expect } from '../support/app';
import { getStepName, runStep } from './steps';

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

/** Runs in the page. A script animates a toast, so `getAnimations` does not list it. */
async function areAlertsAtRest() {
  const alerts = [...document.querySelectorAll('[role=alert]')];
  if (alerts.length === 0) return true;
  const isOpaque = (element) =>
    !element || (getComputedStyle(element).opacity === '1' && isOpaque(element.parentElement));
  const readPositions = () =>
    alerts.map((alert) => Math.round(alert.getBoundingClientRect().top)).join();
  const positions = readPositions();
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  return positions === readPositions() && alerts.every(isOpaque);
}

export async function waitUntilRendered(page, t, { isLoading = false } = {}) {
  await page.getByRole('heading').or(page.getByRole('alert')).first().waitFor();
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: t('common:loading') })).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations === 1);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
  await expect.poll(() => page.evaluate(areAlertsAtRest), { intervals: [50] }).toBe(true);
}

async function visitSteps(page, t, [path, ...steps], onView, options) {
  for (const step of steps) {
    await runStep(page, t, step);
    await waitUntilRendered(page, t, options);
    await onView(`/${path} > ${getStepName(step)}`);
  }
}

/** Calls `onView(name)` on every view of the rows in `views`. */
export async function visitViews(page, t, views, onView) {
  const visitedPaths = new Set();
  for (const [, path, ...steps] of views) {
    await openPath(page, path);
    await waitUntilRendered(page, t);
    if (!visitedPaths.has(path)) await onView(`/${path}`);
    visitedPaths.add(path);
    await visitSteps(page, t, [path, ...steps], onView);
  }
}

/** Like `visitViews`, for rows without a route name. Only the views after the steps count. */
export async function visitStates(page, t, rows, onView, options) {
  for (const row of rows) {
    await openPath(page, row[0]);
    await waitUntilRendered(page, t, options);
    await visitSteps(page, t, row, onView, options);
  }
}
