import { buildDailyCases } from '../test/fixtures/reminderCases';
import { enterText, expect, getVisibleText, openApp, press, test } from './support/app';
import { downloadFile } from './support/files';

test('S22: a practitioner searches 300 cases, closes January’s and exports the agenda', async ({
  page,
}) => {
  await openApp(page, { path: 'cases', now: '2026-10-28T08:00', cases: buildDailyCases(300) });
  const chart = page.getByTestId('urgency-chart');
  await expect(chart).toContainText(/300 open cases.*1 due today\s*Overdue\s*270/);
  await enterText(page, 'Search title, office, number', 'rti260077');
  await expect(page.getByTestId('case-card')).toHaveText([/Office 77 /]);
  await press(page, 'Clear');

  await press(page, 'Filter and sort');
  await enterText(page, 'To', '2026-01-31');
  await press(page, /^Sort by/);
  await press(page, 'Newest filing first', 'radio');
  await press(page, 'Apply');
  await expect(getVisibleText(page, /^Office 31 /)).toBeInViewport();
  await press(page, 'Case Desk tools');
  await press(page, /Close several cases/);
  await press(page, 'Select all');
  await press(page, 'Close 31 cases');
  await press(page, 'Yes, close');
  await expect(getVisibleText(page, '31 cases closed')).toBeVisible();
  await page.reload();
  await expect(chart).toContainText(/269 open cases.*Overdue\s*239/);

  await press(page, 'Agenda');
  await press(page, 'Deadlines 60', 'radio');
  await press(page, 'Export to calendar (.ics)');
  const calendar = (await downloadFile(page, 'Share file')).buffer.toString();
  const dates = calendar.match(/(?<=^DTSTART;VALUE=DATE:)\d+/gm);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([60, '20261028', '20261126']);
});
