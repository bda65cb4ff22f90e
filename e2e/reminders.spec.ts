import { buildCaseWithReminders } from '../test/fixtures/reminderCases';
import { buildCase } from '../test/fixtures/storedData';
import { enterText, expect, getVisibleText, openApp, press, test } from './support/app';

function getScheduledCaseIds(page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem('arzi-notifications') ?? '[]')
      .map(({ caseId }) => caseId)
      .sort(),
  );
}

/** Fixes the page's permission, so that no test depends on the browser's own prompt. */
function setNotificationPermission(page, permission) {
  return page.addInitScript((value) => {
    Object.defineProperty(Notification, 'permission', { value });
    Notification.requestPermission = async () => value;
  }, permission);
}

test('acceptance 1: a new Practitioner sees the Practitioner shortcuts on Home', async ({
  page,
}) => {
  await openApp(page, { profile: null });
  await press(page, 'RTI Practitioner', 'radio');
  await press(page, 'I have read and understood this', 'checkbox');
  await press(page, 'Continue');
  for (const name of ['Cases list', 'Appeals drafting', 'Decisions topic', 'Start draft']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByRole('button', { name: 'Draft request' })).toHaveCount(0);
});

test('acceptance 7: deleting a case with 2 reminders leaves no notification for it', async ({
  page,
}) => {
  await setNotificationPermission(page, 'granted');
  await openApp(page, {
    path: 'case/road-repair',
    cases: [buildCase(), buildCaseWithReminders({ id: 'pension' })],
  });
  await press(page, 'Mark as filed');
  await enterText(page, 'Date of filing', '2026-04-18');
  await press(page, 'Save');
  await expect
    .poll(() => getScheduledCaseIds(page))
    .toEqual(['pension', 'pension', 'road-repair', 'road-repair']);

  await press(page, 'Case options');
  await press(page, /^Delete case/);
  await press(page, 'Delete');
  await expect.poll(() => getScheduledCaseIds(page)).toEqual(['pension', 'pension']);
});

test('acceptance 11: with notifications denied, saving keeps the reminder and shows a banner', async ({
  page,
}) => {
  await setNotificationPermission(page, 'denied');
  await openApp(page, {
    path: 'case/road-repair?tab=reminders',
    cases: [buildCaseWithReminders({ reminders: [] })],
  });
  await press(page, 'Add reminder');
  await press(page, 'A date that I choose', 'radio');
  await enterText(page, 'Date', '2026-04-25');
  await enterText(page, 'Time', '18:30');
  await press(page, '3 days', 'radio');
  await press(page, 'Save reminder');
  await expect(getVisibleText(page, 'Notifications are off')).toBeInViewport();

  await page.reload();
  await expect(getVisibleText(page, '3 days before 25 April')).toBeVisible();
  expect(await getScheduledCaseIds(page)).toEqual([]);

  await page.clock.fastForward(4 * 24 * 60 * 60 * 1000);
  await expect(getVisibleText(page, 'Reminder due')).toBeInViewport();
});
