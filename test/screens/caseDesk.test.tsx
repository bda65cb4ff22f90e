import * as openDeadlines from '@arzi/core/deadlines/openDeadlines';
import { screen } from '@testing-library/react-native';

import { buildCase } from '../fixtures/storedData';
import { expectRows } from '../support/expectRows';
import {
  advanceTime,
  changeAppState,
  enterText,
  press,
  readStoredRecord,
  renderApp,
} from '../support/renderApp';

const buildFiledCase = (title, date, ...laterEvents) =>
  buildCase({
    id: title,
    title,
    events: [{ type: 'filed', date, method: 'online' }, ...laterEvents],
  });

const CASES = [
  buildCase({ id: 'Unsent', title: 'Unsent' }),
  buildFiledCase('Finished', '2026-01-05', { type: 'closed', date: '2026-02-01' }),
  buildFiledCase('Answered', '2026-03-10', { type: 'replied', date: '2026-04-01' }),
  buildFiledCase('Waiting', '2026-03-23'),
  buildFiledCase('Ignored', '2026-03-15'),
];

test('lists cases by next deadline and filters them by status', async () => {
  await renderApp({ path: 'cases', cases: CASES });
  await expectRows([
    /^Ignored.*Reply was due 14 Apr.*5 days overdue.*Appeal by 14 May$/,
    /^Waiting.*Reply due 22 Apr.*3 days left$/,
    /^Answered.*Appeal by 1 May.*12 days left/,
    /^Unsent.*File your request/,
    /^Finished/,
  ]);
  expect(screen.getByRole('radio', { name: 'All 5' })).toBeChecked();
  await press('Replied 1', 'radio');
  await expectRows([/^Answered/]);
});

test('a filter whose last case moved on offers all cases', async () => {
  await renderApp({ path: 'cases', cases: CASES });
  await press('Closed 1', 'radio');
  await press(/^Finished/);
  await press('Reopen case');
  expect(screen.getByText(/It goes back to “Filed”/)).toBeOnTheScreen();
  await press('Reopen');
  await press('Go back');
  await press('Show all cases');
  expect(screen.getByRole('radio', { name: 'Filed 3' })).toBeOnTheScreen();
});

test('an empty desk starts a draft', async () => {
  await renderApp({ path: 'cases' });
  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
  await press('Start draft');
  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
});

test('unreadable records are reported and kept, and the others are listed', async () => {
  const records = { 'case:truncated': '{"schemaV', 'case:future': { schemaVersion: 99 } };
  const services = await renderApp({ path: 'cases', cases: [buildCase()], records });
  await expectRows([/^Ward 12/]);
  expect(screen.getByText(/1 case could not be read.*1 case comes from a newer/)).toBeOnTheScreen();
  expect(services.keyValueStore.entries.get('case:truncated')).toBe('{"schemaV');
});

test('days left follow midnight and a return to the foreground', async () => {
  await renderApp({ path: 'cases', now: '2026-04-21T23:59', cases: [CASES[3]] });
  await expectRows([/1 day left/]);
  await advanceTime(60_000);
  await expectRows([/Due today/]);
  await changeAppState('background');
  jest.setSystemTime(new Date('2026-04-24T08:00'));
  await changeAppState('active');
  await expectRows([/2 days overdue/]);
});

test('saving a note does not sort the hidden list', async () => {
  const services = await renderApp({ path: 'cases', cases: CASES });
  await press(/^Waiting/);
  await press('Notes', 'tab');
  const sortSpy = jest.spyOn(openDeadlines, 'sortByNextDeadline');
  await enterText('New note', 'Phoned the office');
  await press('Add note');
  expect(readStoredRecord(services, 'case:Waiting').notes).toHaveLength(1);
  expect(sortSpy).not.toHaveBeenCalled();
  await press('Go back');
  expect(sortSpy).toHaveBeenCalledTimes(1);
  sortSpy.mockRestore();
});

test('records a request filed without the wizard, after errors and a failed save', async () => {
  const services = await renderApp({ path: 'cases' });
  await press('New case');
  await press(/^Record a request already filed/);
  await press('Save to Case Desk');
  expect(screen.getByText('Enter the name of the public authority.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a date.')).toBeOnTheScreen();

  await enterText('Public authority', ' Western Railway ');
  await enterText('Date of filing', '2026-03-10');
  await enterText('Receipt or registration number (optional)', 'WR/26/118');
  await enterText('Date you got a reply, if any', '2026-03-02');
  await press('Save to Case Desk');
  expect(
    screen.getByText(
      '“Reply received” on 2 March 2026 cannot come before “Request filed” on 10 March 2026.',
    ),
  ).toBeOnTheScreen();

  await enterText('Date you got a reply, if any', '2026-04-02');
  await press('Refused', 'radio');
  services.keyValueStore.setItem.mockRejectedValueOnce(new Error('disk full'));
  await press('Save to Case Desk');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  await press('Save to Case Desk');
  expect(await screen.findByText('File a first appeal by 2 May')).toBeOnTheScreen();
  expect(screen.getByText('No. WR/26/118')).toBeOnTheScreen();
  await press('Go back');
  await expectRows([/^Western Railway.*Replied/]);
});

test('edits, closes and deletes a case', async () => {
  const services = await renderApp({ path: 'cases', cases: [CASES[3]] });
  await press(/^Waiting/);
  await press('Case options');
  await press(/^Edit case/);
  await enterText('Title (optional)', 'Footbridge audit');
  await press('Go back');
  await press('Stay');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Footbridge audit' })).toBeOnTheScreen();

  await press('Case options');
  await press(/^Close case/);
  await press('Close case');
  expect(await screen.findByText('This case is closed')).toBeOnTheScreen();
  expect(screen.queryByTestId('deadline-reply')).toBeNull();

  await press('Case options');
  await press(/^Delete case/);
  await press('Cancel');
  expect(readStoredRecord(services, 'case:Waiting')).not.toBeNull();
  await press('Case options');
  await press(/^Delete case/);
  await press('Delete');
  expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
  expect(readStoredRecord(services, 'case:Waiting')).toBeNull();
});
