import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { buildCase } from '../fixtures/storedData';
import { press, readStoredCases, renderApp } from '../support/renderApp';

const SAMPLE = readFileSync('packages/core/test/fixtures/register.csv', 'utf8');

async function previewFile(text, options = {}) {
  const services = await renderApp({
    path: 'register/import',
    now: '2026-09-01T10:00',
    ...options,
  });
  const file = services.fileExchange.queuePickedFile('register.csv', Buffer.from(text));
  await press('Choose a CSV file');
  expect(file.discard).toHaveBeenCalled();
  return services;
}

function readSharedText({ fileExchange }) {
  return Buffer.from(fileExchange.sharedFiles.at(-1).bytes).toString();
}

test('previews a register with its bad rows, imports it, and adds nothing the second time', async () => {
  const services = await previewFile(`${SAMPLE}\nDrain,PWD,,31/06/2026`);
  expect(await screen.findByText('5 new cases')).toBeVisible();
  expect(screen.getByText(/1 row is left out. Dates are read day first/)).toBeVisible();
  expect(screen.getByText('4 Mar 2026')).toBeVisible();
  await press(/^Left out/, 'radio');
  expect(screen.getByText('Row 8')).toBeVisible();
  expect(screen.getByText(/Date filed: “31\/06\/2026” is not a date/)).toBeVisible();
  expect(readStoredCases(services)).toEqual([]);

  await press('Import 5 cases');
  expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
  expect(readStoredCases(services).flatMap(({ reminders }) => reminders)).toMatchObject([
    { target: { kind: 'reply' }, leadDays: 1 },
    { target: { kind: 'firstAppeal' }, leadDays: 7 },
  ]);
  expect(await services.notifier.listScheduledIds()).toHaveLength(2);
  await press('Open Case Desk');
  expect(await screen.findByText('राशन कार्ड की स्थिति')).toBeVisible();

  screen.unmount();
  await previewFile(SAMPLE, { services });
  expect(await screen.findByText('Nothing new to import')).toBeVisible();
  expect(readStoredCases(services)).toHaveLength(5);
});

test('an officer corrects the column mapping, and the cases are incoming', async () => {
  const services = await previewFile('Applicant,Aavak\nAsha Verma,24 अगस्त 2026', {
    profile: { role: 'authority' },
  });
  expect(await screen.findByText(/No column was recognised as the date/)).toBeVisible();
  await press('Aavak: Notes');
  await press('Date the office received it', 'radio');
  await press(/^New/, 'radio');
  await press('State', 'radio');
  await press('Remind me before the deadlines', 'checkbox');
  await press('Import 1 case');
  expect(readStoredCases(services)).toMatchObject([
    {
      direction: 'incoming',
      level: 'state',
      events: [{ type: 'received', date: '2026-08-24' }],
      reminders: [],
    },
  ]);
});

test('the preview shows how a decision was read, and warns of a reply without a date', async () => {
  await previewFile(
    'Subject,Date,Reply date,Status\nRoad,1/4/26,20/4/26,Rejected u/s 8(1)(j)\nDrain,1/4/26,,Replied',
  );
  expect(await screen.findByText('Reply received · Refused · Section 8(1)(j)')).toBeVisible();
  expect(screen.getByText(/Row 3 says that a reply came, but not when/)).toBeVisible();
});

test('a month-first file cannot be imported', async () => {
  await previewFile(SAMPLE.replace('17/04', '04/17'));
  expect(await screen.findByText(/Row 3 has the month first \(“04\/17\/2026”\)/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a file over 10 MB is refused unread, and a failed read is reported', async () => {
  const { fileExchange } = await renderApp({ path: 'register/import' });
  const read = jest.fn().mockRejectedValue(new Error('EIO'));
  Object.assign(fileExchange.queuePickedFile('large.csv', Buffer.from('')), {
    byteCount: 11_000_000,
    read,
  });
  await press('Choose a CSV file');
  expect(screen.getByText(/larger than 10 MB/)).toBeVisible();
  expect(read).not.toHaveBeenCalled();

  Object.assign(fileExchange.queuePickedFile('small.csv', Buffer.from(SAMPLE)), { read });
  await press('Choose a CSV file');
  expect(screen.getByText(/Could not open the file/)).toBeVisible();
});

test('a large import shows progress, and resumes after a failed write without duplicates', async () => {
  const rows = Array.from({ length: 150 }, (_, index) => `Case ${index},1/8/26`);
  const services = await previewFile(['Subject,Date', ...rows].join('\n'));
  expect(screen.getByText('100 of 150')).toBeVisible();
  const { setItem, entries } = services.keyValueStore;
  const writeItem = setItem.getMockImplementation();
  setItem.mockImplementation((key, value) =>
    entries.size > 120 ? Promise.reject(new Error('ENOSPC')) : writeItem(key, value),
  );
  await press('Import 150 cases');
  expect(screen.getByText('Adding cases')).toBeVisible();
  expect(await screen.findByText(/The import stopped/)).toBeVisible();

  setItem.mockImplementation(writeItem);
  await press('Try again');
  expect(await screen.findByText('150 cases imported')).toBeVisible();
  expect(readStoredCases(services)).toHaveLength(150);
});

test("S20: an officer reads and exports the quarter's figures, and exports the register", async () => {
  const replies = {
    '04-01': [{ type: 'replied', date: '2026-04-20', outcome: 'supplied' }],
    '05-15': [
      { type: 'replied', date: '2026-06-05', outcome: 'refused', refusalGrounds: ['8(1)(j)'] },
    ],
  };
  const cases = ['03-31', '04-01', '05-15', '06-30', '07-01'].map((day) =>
    buildCase({
      id: `request-${day}`,
      direction: 'incoming',
      events: [{ type: 'received', date: `2026-${day}` }, ...(replies[day] ?? [])],
      notes: [{ id: 'note', text: 'निजी टिप्पणी', createdAt: '2026-07-01T06:00:00.000Z' }],
    }),
  );
  const services = await renderApp({
    path: 'more',
    now: '2026-07-05T10:00',
    profile: { role: 'authority' },
    cases,
  });
  await press(/^Register/);
  await press('Export as CSV');
  expect(readSharedText(services).trim().split('\r\n')).toHaveLength(6);
  expect(readSharedText(services)).not.toContain('निजी टिप्पणी');
  await press('Include my private notes', 'checkbox');
  await press('Export as CSV');
  expect(readSharedText(services)).toContain('निजी टिप्पणी');

  await press(/^Section 25 figures/);
  expect(await screen.findByText('Section 8(1)(j)')).toBeVisible();
  await press('Export these figures');
  const expectedFigures = {
    'Brought forward': 1,
    Received: 3,
    Answered: 1,
    Refused: 1,
    'Section 8(1)(j)': 1,
    'Pending at the end': 2,
  };
  for (const [label, value] of Object.entries(expectedFigures)) {
    expect(readSharedText(services)).toContain(`"${label}","${value}"`);
  }
  expect(readSharedText(services)).toContain('1 Apr 2026 to 30 Jun 2026');

  await press('Financial year', 'radio');
  await press(/^Period/);
  await press('1 Apr 2026 to 31 Mar 2027', 'radio');
  expect(screen.getByText(/has not ended/)).toBeVisible();
  await press('Export these figures');
  expect(readSharedText(services)).toContain('"Received","4"');

  services.fileExchange.shareFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await press('Export these figures');
  expect(screen.getByText(/Could not create the file/)).toBeOnTheScreen();
});
