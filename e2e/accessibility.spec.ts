import AxeBuilder from '@axe-core/playwright';

import { TOUCH_TARGET } from '../src/constants/theme';
import { STACK_ROUTES } from '../src/navigation/routes';
import { TAB_ROUTES } from '../src/navigation/routes/tabs';
import { emulateFontScale } from './accessibility/fontScale';
import { listLayoutFaults } from './accessibility/layoutFaults';
import { STORED_DATA } from './accessibility/storedData';
import { EMPTY_VIEWS, FORM_VIEWS, VIEWS } from './accessibility/views';
import { createTranslator, visitViews, waitUntilRendered } from './accessibility/visitViews';
import { expect, openApp, test } from './support/app';

const SMALL_PHONE = { width: 320, height: 640 };
const COMMON_PHONE = { width: 360, height: 740 };
const KEYBOARD_HEIGHT = 300;
const TIMEOUT_PER_VIEW_MS = 20_000;

const VARIANTS = [
  { language: 'en', theme: 'light', viewport: SMALL_PHONE, fontScale: 1 },
  { language: 'hi', theme: 'dark', viewport: SMALL_PHONE, fontScale: 1 },
  { language: 'en', theme: 'dark', viewport: COMMON_PHONE, fontScale: 2 },
  { language: 'hi', theme: 'light', viewport: COMMON_PHONE, fontScale: 2 },
];

async function listFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(await page.evaluate(listLayoutFaults, TOUCH_TARGET)),
  ];
}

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
    <p style="width: 20px; overflow-wrap: anywhere">Narrow</p>`);
  expect((await listFaults(page)).map((fault) => fault.split(':')[0])).toEqual([
    'color-contrast',
    'target is too small',
    'control is covered but exposed to screen readers',
    'text overflows',
    'word is split across lines',
  ]);
});

for (const { language, theme, viewport, fontScale } of VARIANTS) {
  test.describe(`${language}, ${theme}, ${viewport.width} wide, text at ${fontScale * 100}%`, () => {
    const t = createTranslator(language);

    async function expectNoFaults(page, viewName) {
      expect.soft(await listFaults(page), viewName).toEqual([]);
    }

    test.use({ viewport });
    test.beforeEach(({ page }) => emulateFontScale(page, fontScale));

    test('every screen is accessible on a device in use', async ({ page }) => {
      test.setTimeout(VIEWS.length * TIMEOUT_PER_VIEW_MS);
      await openApp(page, { ...STORED_DATA, profile: { language, theme } });
      await visitViews(page, t, VIEWS, (name) => expectNoFaults(page, name));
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
  });
}

test('the keyboard covers neither the focused field nor the main action', async ({ page }) => {
  test.setTimeout(FORM_VIEWS.length * TIMEOUT_PER_VIEW_MS);
  await page.setViewportSize(SMALL_PHONE);
  await openApp(page, STORED_DATA);
  await visitViews(page, createTranslator('en'), FORM_VIEWS, async (name) => {
    const field = page
      .getByRole('textbox')
      .and(page.locator(':not([type=date], [type=time])'))
      .last();
    await field.evaluate((input) => input.scrollIntoView({ block: 'end' }));
    await field.focus();
    await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });
    await expect.soft(field, name).toBeInViewport({ ratio: 0.99 });
    await expect.soft(page.getByRole('button').last(), name).toBeInViewport({ ratio: 0.99 });
    await page.setViewportSize(SMALL_PHONE);
  });
});
