import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { buildCaseWithReminders, buildReplyReminder } from '../fixtures/reminderCases';
import { buildCase, writeStoredData } from '../fixtures/storedData';
import {
  advanceTime,
  changeAppState,
  enterText,
  press,
  readStoredRecord,
  renderApp,
} from '../support/renderApp';

const REMINDERS_TAB = 'case/road-repair?tab=reminders';

function renderWithNotifier(notifierState, { cases, ...options }) {
  const services = createFakeServices();
  Object.assign(services.notifier, notifierState);
  writeStoredData(services, { cases });
  return renderApp({ ...options, services });
}

function readReminders(services) {
  return readStoredRecord(services, 'case:road-repair').reminders;
}

function getTitles({ notifier }) {
  return [...notifier.scheduled.values()].map(({ title }) => title);
}

describe('Home', () => {
  test.each([
    ['citizen', ['Draft request', 'My cases']],
    ['practitioner', ['Cases list', 'Appeals drafting', 'Decisions topic']],
    ['authority', ['Duties topic', 'Reply timelines', 'Cases']],
  ])('shows the shortcuts and the empty state for the %s role', async (role, names) => {
    await renderApp({ profile: { role } });
    expect(await screen.findByText('No cases yet')).toBeOnTheScreen();
    for (const name of [...names, 'Start draft'])
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('lists three deadlines, counts the other overdue cases and offers the unfinished draft', async () => {
    const cases = ['01-05', '03-15', '03-23', '04-01', '04-10'].map((monthDay) =>
      buildCase({
        id: monthDay,
        title: `Case ${monthDay}`,
        events: [{ type: 'received', date: `2026-${monthDay}` }],
      }),
    );
    await renderApp({ cases: [...cases, buildCase({ draft: { step: 2 } })] });
    const titles = await screen.findAllByText(/^Case \d/);
    expect(titles.map(({ props }) => props.children)).toEqual([
      'Case 03-15',
      'Case 03-23',
      'Case 04-01',
    ]);
    for (const text of ['5 days overdue', '3 days left', '1 more case is overdue', '6 open']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    await press(/Ward 12 road repair/);
    expect(await screen.findByDisplayValue(/work order/)).toBeOnTheScreen();
  });

  test('shows a due reminder until it is marked done, which can be undone', async () => {
    await renderApp({ now: '2026-04-28T10:00', cases: [buildCaseWithReminders()] });
    expect(
      await screen.findByText('Ward 12 road repair · Reply deadline: 1 May'),
    ).toBeOnTheScreen();
    await press('Mark done');
    expect(screen.queryByText('Reminder due')).toBeNull();
    await press('Undo');
    await press('Reminders, 1 due');
    expect(await screen.findByRole('radio', { name: 'Due 1' })).toBeChecked();
    await press(/^Done: Ward 12 road repair/, 'checkbox');
    await press('Done 1', 'radio');
    expect(await screen.findByRole('checkbox', { name: /^Done: Ward 12/ })).toBeChecked();
  });
});

describe('the editor', () => {
  test('asks for permission on saving, not at launch', async () => {
    const services = await renderWithNotifier(
      { permission: 'undetermined' },
      { path: REMINDERS_TAB, cases: [buildCaseWithReminders({ reminders: [] })] },
    );
    await press('Add reminder');
    await press('7 days', 'radio');
    expect(screen.getByText('You will be reminded on 24 Apr 2026, 9:00 am.')).toBeOnTheScreen();
    expect(services.notifier.requestPermission).not.toHaveBeenCalled();
    await press('Save reminder');
    expect(await screen.findByText('7 days before 1 May')).toBeOnTheScreen();
    expect(getTitles(services)).toEqual(['Reply deadline: 7 days left (1 May)']);
  });

  test('names the cause of each refusal, and keeps the text after a failed save', async () => {
    const services = await renderApp({ path: 'case/road-repair/reminder', cases: [buildCase()] });
    await enterText('Date', '2026-04-20');
    await enterText('Note (optional)', 'x'.repeat(101));
    await press('Save reminder');
    expect(screen.getByText(/^19 Apr 2026, 9:00 am has already passed/)).toBeOnTheScreen();
    expect(screen.getByText(/^The note has 101 characters/)).toBeOnTheScreen();

    await enterText('Time', '18:00');
    expect(screen.queryByText(/has already passed/)).toBeNull();
    await enterText('Note (optional)', 'Buy the postal order');
    services.keyValueStore.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await press('Save reminder');
    expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
    await press('Save reminder');
    expect(readReminders(services)).toMatchObject([
      { target: { date: '2026-04-20' }, time: '18:00', label: 'Buy the postal order' },
    ]);
  });

  test('deletes a reminder, with undo', async () => {
    const services = await renderApp({ path: REMINDERS_TAB, cases: [buildCaseWithReminders()] });
    await press(/3 days before 1 May/);
    await press('Delete reminder');
    expect(getTitles(services)).toEqual(['Reply deadline: 1 day left (1 May)']);
    await press('Undo');
    expect([readReminders(services).length, services.notifier.scheduled.size]).toEqual([2, 2]);
  });
});

test('marking a case filed offers reminders, ticked by default', async () => {
  const services = await renderWithNotifier(
    { permission: 'undetermined' },
    { path: 'case/road-repair/event?type=filed', cases: [buildCase()] },
  );
  await enterText('Date of filing', '2026-04-18');
  expect(await screen.findByRole('checkbox', { name: 'Remind me: Reply deadline' })).toBeChecked();
  await press('Remind me: First appeal window', 'checkbox');
  await press('Save');
  await advanceTime(0);
  expect(getTitles(services)).toEqual(['Reply deadline: 1 day left (18 May)']);
});

test('without permission a reminder shows in the app when due, and is scheduled once allowed', async () => {
  const services = await renderWithNotifier(
    { permission: 'denied' },
    { path: REMINDERS_TAB, now: '2026-04-28T08:59', cases: [buildCaseWithReminders()] },
  );
  await press('Open phone settings');
  expect(services.openSystemSettings).toHaveBeenCalled();
  expect(screen.queryByText('Reminder due')).toBeNull();
  await advanceTime(new Date('2026-04-28T09:00') - Date.now());
  expect(screen.getByText('Reminder due')).toBeOnTheScreen();
  expect(screen.getByText('Don’t forget: Reply deadline')).toBeOnTheScreen();
  expect(services.notifier.schedule).not.toHaveBeenCalled();

  services.notifier.permission = 'granted';
  await changeAppState('active');
  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(services.notifier.scheduled.size).toBe(1);
});

test('a language change rewrites the scheduled notifications', async () => {
  const cases = [buildCaseWithReminders({ reminders: [buildReplyReminder(3)] })];
  const services = await renderApp({ path: 'settings', cases });
  await press('हिन्दी', 'radio');
  expect(getTitles(services)).toEqual([expect.stringContaining('3 दिन बाकी (1 मई)')]);
});

test('a tap opens its case at a cold start; later taps tolerate a deleted or absent case', async () => {
  const { notifier } = await renderWithNotifier(
    { launchTap: { caseId: 'road-repair' } },
    { cases: [buildCaseWithReminders()] },
  );
  expect(await screen.findByRole('tab', { name: /Timeline/ })).toBeOnTheScreen();
  await act(async () => notifier.emitTap('deleted'));
  expect(await screen.findByText('This case is no longer here')).toBeOnTheScreen();
  await act(async () => notifier.emitTap(undefined));
  expect(await screen.findByRole('radio', { name: 'Upcoming 2' })).toBeChecked();
});
