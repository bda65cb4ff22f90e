// Writes the README's images to docs/screenshots/.
import { createShowcaseCases } from '../../dev/sampleCases/generateCases';
import { buildCase } from '../../test/fixtures/storedData';
import { expect, getVisibleText, openApp, test } from '../support/app';

const TODAY = '2027-01-08';

const SAMPLE_CASES = createShowcaseCases(TODAY);
const OVERDUE_CASE = buildCase({
  events: [
    { type: 'filed', date: '2026-11-30', referenceNumber: 'CPWD/R/26/00412' },
    { type: 'received', date: '2026-12-04' },
  ],
});

const SCREENS = [
  { name: 'home', expectedText: 'Draft request', cases: SAMPLE_CASES },
  { name: 'case', path: 'case/road-repair', expectedText: 'Next step', cases: [OVERDUE_CASE] },
  {
    name: 'appeal',
    path: 'letters/road-repair/firstAppeal',
    expectedText: 'section 19(1)',
    cases: [OVERDUE_CASE],
  },
  {
    name: 'case-desk-dark',
    path: 'cases',
    expectedText: 'Ward 12 road repair',
    cases: SAMPLE_CASES,
    profile: { role: 'practitioner', theme: 'dark' },
  },
  {
    name: 'article-hindi',
    path: 'article/first-appeal',
    expectedText: '30 दिन',
    profile: { language: 'hi' },
  },
  {
    name: 'learn-hindi-dark',
    path: 'learn',
    expectedText: 'पाठ',
    profile: { language: 'hi', theme: 'dark' },
  },
];

for (const { name, expectedText, ...appState } of SCREENS) {
  test(name, async ({ page }) => {
    await openApp(page, { now: `${TODAY}T10:00`, ...appState });
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await page.locator('html[data-prefetched]').waitFor();
    await page.screenshot({ path: `docs/screenshots/${name}.png`, animations: 'disabled' });
  });
}
