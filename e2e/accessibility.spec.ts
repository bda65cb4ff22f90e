import AxeBuilder from '@axe-core/playwright';

import { TOUCH_TARGET } from '../src/constants/theme';
import { STACK_ROUTES } from '../src/navigation/routes';
import { TAB_ROUTES } from '../src/navigation/routes/tabs';
import { FAILURE_VIEWS, LOADING_VIEWS } from './accessibility/failureViews';
import { emulateFontScale } from './accessibility/fontScale';
import { listLayoutFaults } from './accessibility/layoutFaults';
import { NOTICE_VIEWS } from './accessibility/noticeViews';
import { answerPasscodePrompt, runStep, waitForAlert } from './accessibility/steps';
import { NOTICE_DATA, STORED_DATA, TASK_DATA } from './accessibility/storedData';
import { AI_REQUEST_VIEWS, TASK_VIEWS } from './accessibility/taskViews';
import { EMPTY_VIEWS, FORM_VIEWS, VIEWS } from './accessibility/views';
import {
  createTranslator,
  visitStates,
  visitViews,
  waitUntilRendered,
} from './accessibility/visitViews';
import { expect, openApp, test } from './support/app';

const SMALL_PHONE = { width: 320, height: 640 };
const KEYBOARD_HEIGHT = 300;
/** For a field with more text than fits above the keyboard. */
const MIN_VISIBLE_FIELD_HEIGHT = 200;
const TIMEOUT_PER_VIEW_MS = 20_000;

/** Their findings are never serious, so running them would only cost time. */
const SLOW_MODERATE_RULES = ['region', 'landmark-one-main', 'page-has-heading-one'];

const VARIANTS = [
  { language: 'en', theme: 'light', fontScale: 1 },
  { language: 'hi', theme: 'dark', fontScale: 1 },
  { language: 'en', theme: 'dark', fontScale: 2 },
  { language: 'hi', theme: 'light', fontScale: 2 },
];

function listPageLayoutFaults(page) {
  return page.evaluate(listLayoutFaults, TOUCH_TARGET);
}

async function listFaults(page) {
  // By default every analysis evaluates axe's whole source again.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(SLOW_MODERATE_RULES)
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(await listPageLayoutFaults(page)),
  ];
}

test.use({ viewport: SMALL_PHONE, permissions: ['microphone'] });
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('the table of views holds every route', () => {
  const routeNames = ['Home', ...Object.keys({ ...TAB_ROUTES, ...STACK_ROUTES })];
  expect(new Set(VIEWS.flatMap(([names]) => names))).toEqual(new Set(routeNames));
});

test('the audit reports each kind of fault', async ({ page }) => {
  await page.setContent(`
    <html lang="en"><title>Faults</title>
    <p style="color: #ccc">Pale</p>
    <div role="button" style="height: 30px">Small</div>
    <div role="button" style="height: 44px; pointer-events: none">Unreachable</div>
    <div style="height: 8px; overflow: hidden"><div>Clipped</div></div>
    <div style="width: 20px; overflow: hidden"><span>Inline</span></div>
    <p style="width: 20px; overflow-wrap: anywhere">Narrow</p>`);
  expect((await listFaults(page)).map((fault) => fault.split(':')[0])).toEqual([
    'color-contrast',
    'target is too small',
    'control is covered but exposed to screen readers',
    'text overflows',
    'text overflows',
    'word is split across lines',
  ]);
});

for (const { language, theme, fontScale } of VARIANTS) {
  test.describe(`${language}, ${theme}, text at ${fontScale * 100}%`, () => {
    const t = createTranslator(language);

    async function expectNoFaults(page, viewName, listViewFaults = listFaults) {
      expect.soft(await listViewFaults(page), viewName).toEqual([]);
    }

    test.beforeEach(({ page }) => emulateFontScale(page, fontScale));

    test('every screen is accessible on a device in use', async ({ page }) => {
      test.setTimeout(VIEWS.length * TIMEOUT_PER_VIEW_MS);
      await openApp(page, { ...STORED_DATA, profile: { language, theme } });
      // Axe is slow. The variants at 100% run it here, against the stricter contrast threshold.
      const listViewFaults = fontScale === 1 ? listFaults : listPageLayoutFaults;
      await visitViews(page, t, VIEWS, (name) => expectNoFaults(page, name, listViewFaults));
    });

    test('onboarding and the empty states are accessible', async ({ page }) => {
      await openApp(page, { profile: { language, theme, disclaimerAcceptedAt: undefined } });
      await waitUntilRendered(page, t);
      await expect(page.getByText('English', { exact: true })).toHaveCSS(
        'font-size',
        `${13 * fontScale}px`,
      );
      await expectNoFaults(page, '/welcome');
      await page.getByRole('radio').last().click();
      await page.getByRole('checkbox').click();
      await page.getByRole('button').last().click();
      await page.getByRole('tablist').waitFor();
      await visitViews(page, t, EMPTY_VIEWS, (name) => expectNoFaults(page, name));
    });

    // These states take long to reach. The variants at 200% cover both languages and both themes.
    if (fontScale === 1) return;

    test('previews, results and confirmations are accessible', async ({ page }) => {
      test.setTimeout(TASK_VIEWS.flat().length * TIMEOUT_PER_VIEW_MS);
      await openApp(page, { ...TASK_DATA, profile: { language, theme } });
      await visitStates(page, t, TASK_VIEWS, (name) => expectNoFaults(page, name));
      await visitStates(page, t, AI_REQUEST_VIEWS, (name) => expectNoFaults(page, name), {
        isLoading: true,
      });
    });

    test('notices about stored data are accessible', async ({ page }) => {
      test.setTimeout(NOTICE_VIEWS.length * TIMEOUT_PER_VIEW_MS);
      await openApp(page, { ...NOTICE_DATA, profile: { language, theme } });
      await visitStates(page, t, NOTICE_VIEWS, (name) => expectNoFaults(page, name));
    });

    test('failures are accessible', async ({ page }) => {
      test.setTimeout(FAILURE_VIEWS.length * TIMEOUT_PER_VIEW_MS);
      await openApp(page, { ...STORED_DATA, profile: { language, theme } });
      await visitStates(page, t, FAILURE_VIEWS, (name) => expectNoFaults(page, name));
    });

    test('the lock screen and the loading states are accessible', async ({ page }) => {
      const appLock = { schemaVersion: 1, isEnabled: true, delayMinutes: 0 };
      await openApp(page, { profile: { language, theme }, records: { appLock } });
      const unlockButton = page.getByRole('button', { name: t('appLock:locked.unlock') });
      await expect(unlockButton).toBeEnabled();
      await expectNoFaults(page, 'lock screen');
      await runStep(page, t, [
        answerPasscodePrompt('failed'),
        'appLock:locked.unlock',
        waitForAlert('appLock:failed'),
      ]);
      await expect(unlockButton).toBeInViewport({ ratio: 0.99 });
      await expectNoFaults(page, 'lock screen after a failure');
      await runStep(page, t, [answerPasscodePrompt('success'), 'appLock:locked.unlock']);
      await page.getByRole('tablist').waitFor();
      await visitStates(page, t, LOADING_VIEWS, (name) => expectNoFaults(page, name), {
        isLoading: true,
      });
    });
  });
}

for (const fontScale of [1, 2]) {
  test(`with text at ${fontScale * 100}%, the keyboard covers neither the focused field nor the main action`, async ({
    page,
  }) => {
    test.setTimeout(FORM_VIEWS.length * TIMEOUT_PER_VIEW_MS);
    await emulateFontScale(page, fontScale);
    await openApp(page, STORED_DATA);
    await visitViews(page, createTranslator('en'), FORM_VIEWS, async (name) => {
      const field = page
        .getByRole('textbox')
        .and(page.locator(':not([type=date], [type=time])'))
        .last();
      await field.evaluate((input) => input.scrollIntoView({ block: 'end' }));
      await field.focus();
      await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });
      const { height } = await field.boundingBox();
      const ratio = Math.min(0.99, MIN_VISIBLE_FIELD_HEIGHT / height);
      await expect.soft(field, name).toBeInViewport({ ratio });
      await expect.soft(page.getByRole('button').last(), name).toBeInViewport({ ratio: 0.99 });
      await page.setViewportSize(SMALL_PHONE);
    });
  });
}
