import { buildCase } from '../test/fixtures/storedData';
import { expect, getVisibleText, openApp, press, test } from './support/app';

const FILED_CASE = buildCase({ events: [{ type: 'filed', date: '2026-03-01', method: 'byHand' }] });
const CASE_PATH = `case/${FILED_CASE.id}`;

test('acceptance 2: ticking life or liberty moves the deadline to 48 hours after filing', async ({
  page,
}) => {
  await openApp(page, { path: 'cases', now: '2026-03-02T10:00', cases: [FILED_CASE] });
  await press(page, /^Ward 12 road repair/);
  const deadline = page.getByTestId('deadline-reply');
  await expect(deadline).toContainText(/\+ 30 days\s*Reply due\s*31 Mar 2026/);
  await press(page, 'Life or liberty', 'checkbox');
  await expect(deadline).toContainText(/1 Mar 2026.*\+ 48 hours\s*Reply due\s*3 Mar 2026/);
});

test('acceptance 3: a request filed on 1 March via an APIO is due on 5 April', async ({ page }) => {
  await openApp(page, { path: CASE_PATH, now: '2026-03-02T10:00', cases: [FILED_CASE] });
  await press(page, /APIO/, 'checkbox');
  await expect(page.getByTestId('deadline-reply')).toContainText(
    /section 5\(2\)\s*\+ 5 days\s*Reply due\s*5 Apr 2026/,
  );
  await page.goto('/cases');
  await expect(page.getByTestId('case-card')).toContainText('Reply due 5 Apr');
});

test('S24: a case filed at 00:20 in India shows the same dates in Los Angeles', async ({
  page,
  browser,
}) => {
  const expectedWorking = /Received on\s*1 Mar 2026.*Reply due\s*31 Mar 2026/;
  await openApp(page, { path: CASE_PATH, now: '2026-03-01T00:20', cases: [buildCase()] });
  await press(page, 'Mark as filed');
  await press(page, 'Save');
  await press(page, 'Add the delivery date');
  await press(page, 'Save');
  await expect(page.getByTestId('deadline-reply')).toContainText(expectedWorking);

  const storageState = await page.context().storageState({ indexedDB: true });
  const pacificContext = await browser.newContext({
    storageState,
    timezoneId: 'America/Los_Angeles',
  });
  const pacificPage = await pacificContext.newPage();
  await pacificPage.clock.install({ time: new Date('2026-03-01T00:30+05:30') });
  await pacificPage.goto(`/${CASE_PATH}`);
  await expect(pacificPage.getByTestId('deadline-reply')).toContainText(expectedWorking);
  await pacificContext.close();
});

test('the Case Desk renders only the visible rows of 3,000 sample cases', async ({ page }) => {
  await openApp(page, { path: 'cases?samples=3000' });
  await expect(page.getByRole('radio', { name: 'All 3000' })).toBeVisible({ timeout: 90_000 });
  await press(page, /^Draft/, 'radio');
  await expect(getVisibleText(page, 'File your request')).toBeVisible();
  expect(await page.getByTestId('case-card').count()).toBeLessThan(40);
});
