import { screen } from '@testing-library/react-native';

import { buildCaseWithReminders, buildDailyCases } from '../fixtures/reminderCases';
import { buildCase } from '../fixtures/storedData';
import { expectRows } from '../support/expectRows';
import { advanceTime, enterText, press, readStoredRecord, renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Search title, office, number';

const buildFiledCase = (title, date, fields = {}) =>
  buildCase({ id: title, title, events: [{ type: 'received', date }], ...fields });

const CASES = [
  buildFiledCase('Pension', '2026-01-05', { level: 'state' }),
  buildFiledCase('Drain', '2026-03-15'),
  buildFiledCase('बिजली का बिल', '2026-04-01', { level: 'state' }),
];

async function chooseTool(name) {
  await press('Case Desk tools');
  await press(name);
  await advanceTime(500);
}

async function exportCalendar() {
  await press('Export to calendar (.ics)');
  expect(screen.getByText(/Case titles and reminder names leave this phone/)).toBeOnTheScreen();
  await press('Share file');
  await advanceTime(500);
}

const listClosedIds = (services, records = CASES) =>
  records
    .map(({ id }) => id)
    .filter((id) =>
      readStoredRecord(services, `case:${id}`).events.some(({ type }) => type === 'closed'),
    );

test('S22: today’s work is found among 300 cases', async () => {
  await renderApp({ path: 'cases', now: '2026-10-28T08:00', cases: buildDailyCases(300) });
  expect(await screen.findByTestId('urgency-chart')).toHaveTextContent(
    /300 open cases.*1 due todayOverdue270Due soon8On track22/,
  );
  expect(screen.getAllByTestId('case-card')[0]).toHaveTextContent(/Reply was due 31 Jan/);
  await press('Due soon 8', 'checkbox');
  expect(screen.getAllByTestId('case-card')[0]).toHaveTextContent(/Office 271.*Due today/);
  await press('Reset');
  await enterText(SEARCH_LABEL, 'office 142');
  await expectRows([/Office 142/]);
  await enterText(SEARCH_LABEL, 'rti 26 0077');
  await expectRows([/Office 77 /]);
  await press('Agenda');
  expect(await screen.findByRole('tab', { name: 'Overdue (270)' })).toBeOnTheScreen();
  const [firstRow, secondRow] = screen.getAllByTestId('agenda-row');
  expect(firstRow).toHaveTextContent(/Office 241.*Last day to appeal/);
  expect(secondRow).toHaveTextContent(/Office 271.*Reply due/);
});

test.each([
  [1, false, false],
  [4, true, false],
  [5, true, true],
])('with %i cases, search is %s and the chart is %s', async (caseCount, hasSearch, hasChart) => {
  await renderApp({ path: 'cases', cases: buildDailyCases(caseCount) });
  await screen.findAllByTestId('case-card');
  expect(screen.queryByLabelText(SEARCH_LABEL) !== null).toBe(hasSearch);
  expect(screen.queryByRole('radio', { name: /^All/ }) !== null).toBe(hasSearch);
  expect(screen.queryByTestId('urgency-chart') !== null).toBe(hasChart);
});

test('romanised Hindi finds Devanagari, and a search without matches offers all cases', async () => {
  await renderApp({ path: 'cases', cases: CASES });
  await enterText(SEARCH_LABEL, 'bijli');
  await expectRows([/^बिजली/]);
  await enterText(SEARCH_LABEL, 'bijli drain');
  expect(await screen.findByText('No case matches')).toBeOnTheScreen();
  await press('Show all cases');
  expect(await screen.findAllByTestId('case-card')).toHaveLength(3);
});

test('the filter screen filters and sorts, refuses a reversed range and can be cancelled', async () => {
  await renderApp({ path: 'cases', cases: CASES });
  await press('Filter and sort');
  await press('State', 'radio');
  await press(/^Sort by/);
  await press('Newest filing first', 'radio');
  await enterText('From', '2026-01-05');
  await enterText('To', '2026-01-04');
  await press('Apply');
  expect(await screen.findByText(/before the “From” date/)).toBeOnTheScreen();
  await enterText('To', '2026-04-01');
  await press('Apply');
  expect(
    await screen.findByText('State · Filing date 5 Jan 2026 to 1 Apr 2026 · Newest filing first'),
  ).toBeOnTheScreen();
  await press(/a filter is on/);
  await press('Overdue', 'radio');
  await press('Cancel');
  await expectRows([/^बिजली/, /^Pension/]);
  await press(/a filter is on/);
  await press('Overdue', 'radio');
  await press('Apply');
  await expectRows([/^Pension/]);
});

test('an empty desk offers the register, and an officer’s menu the section 25 figures', async () => {
  await renderApp({ path: 'cases', profile: { role: 'authority' } });
  await press(/^Import/);
  expect(await screen.findByRole('heading', { name: 'Import Register' })).toBeOnTheScreen();
  await press('Go back');
  await chooseTool(/^Register/);
  expect(await screen.findByText('Bring in your spreadsheet')).toBeOnTheScreen();
  await press('Go back');
  await chooseTool(/Section 25/);
  expect(await screen.findByRole('heading', { name: 'Section 25 Figures' })).toBeOnTheScreen();
});

describe('closing several cases', () => {
  test('asks first, warns of running and hidden cases, and can be undone', async () => {
    const services = await renderApp({ path: 'cases', cases: CASES });
    await chooseTool(/Close several cases/);
    await press('Drain', 'checkbox');
    await enterText(SEARCH_LABEL, 'pension');
    await press('Select all');
    await press('Close 2 cases');
    expect(
      screen.getByText(/^1 still has a deadline.*1 that you ticked is hidden/),
    ).toBeOnTheScreen();
    expect(listClosedIds(services)).toEqual([]);
    await press('Yes, close');
    expect(await screen.findByText('2 cases closed')).toBeOnTheScreen();
    expect(listClosedIds(services)).toEqual(['Pension', 'Drain']);
    await press('Undo');
    expect(listClosedIds(services)).toEqual([]);
  });

  test('reports a failed write, keeps the cases of its batch and retries them', async () => {
    const services = await renderApp({ path: 'cases', cases: CASES });
    await chooseTool(/Close several cases/);
    await press('Select all');
    await press('Close 3 cases');
    services.keyValueStore.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await press('Yes, close');
    expect(await screen.findByText(/^3 of 3 could not be closed/)).toBeOnTheScreen();
    expect(CASES.map(({ id }) => readStoredRecord(services, `case:${id}`))).toEqual(CASES);
    await press('Close');
    expect(screen.queryByText(/^3 of 3 could not be closed/)).toBeNull();
    await press('Close 3 cases');
    await press('Yes, close');
    expect(listClosedIds(services)).toHaveLength(3);
  });

  test('a match in a split part lists the request, and only that part is closed', async () => {
    const assignment = { unitName: 'Vigilance Wing', address: '', referenceNumber: 'VW/9' };
    const cases = [
      ...CASES,
      buildFiledCase('Drain', '2026-03-15', { id: 'part', parentCaseId: 'Drain', assignment }),
    ];
    const services = await renderApp({ path: 'cases', cases });
    await enterText(SEARCH_LABEL, 'vigilance');
    await expectRows([/^Drain/]);
    await chooseTool(/Close several cases/);
    await press('Drain', 'checkbox');
    await press('Close 1 case');
    await press('Yes, close');
    expect(listClosedIds(services, cases)).toEqual(['part']);
  });
});

describe('the agenda', () => {
  test('opens from Home, exports what it lists and opens a case', async () => {
    const { fileExchange } = await renderApp({ cases: [buildCaseWithReminders()] });
    await press('See all');
    await expectRows(
      [/9:00 am · Reminder: Reply due 1 May/, /Reminder/, /Reply due/],
      'agenda-row',
    );
    await press('Deadlines 1', 'radio');
    await exportCalendar();
    const [{ bytes, ...file }] = fileExchange.sharedFiles;
    expect(file).toEqual({ fileName: 'arzi-agenda-2026-04-19.ics', mimeType: 'text/calendar' });
    const text = Buffer.from(bytes).toString();
    expect(text.match(/^(DTSTART|SUMMARY).*/gm)).toEqual([
      'DTSTART;VALUE=DATE:20260501',
      'SUMMARY:Reply due · Ward 12 road repair',
    ]);
    expect(text).not.toMatch(/Asha|work order/);
    await press(/Ward 12 road repair/);
    expect(await screen.findByTestId('deadline-reply')).toBeOnTheScreen();
  });

  test('reports a failed export', async () => {
    const { fileExchange } = await renderApp({ path: 'agenda', cases: CASES });
    fileExchange.shareFile.mockRejectedValueOnce(new Error('Disk full'));
    await exportCalendar();
    expect(await screen.findByText(/Could not share the calendar file/)).toBeOnTheScreen();
  });

  test('offers no export when it is empty', async () => {
    await renderApp({ path: 'agenda', cases: [buildCase()] });
    expect(await screen.findByText('Nothing is coming up')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Export/ })).toBeNull();
  });
});
