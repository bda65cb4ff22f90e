import * as unfinishedDraft from '@arzi/core/cases/unfinishedDraft';
import * as orderDates from '@arzi/core/deadlines/orderDates';
import * as timelineEntries from '@arzi/core/deadlines/timelineEntries';
import { screen } from '@testing-library/react-native';

import { buildCase } from '../fixtures/storedData';
import { press, readStoredRecord, renderApp } from '../support/renderApp';

const FAILURE_TITLE = 'Something went wrong';
const CASES = ['Drain', 'Pension'].map((title) =>
  buildCase({ id: title, title, events: [{ type: 'received', date: '2026-04-01' }] }),
);

function throwDefect() {
  throw new Error('Injected defect');
}

let spies;
beforeEach(() => {
  // React logs each error that a boundary catches.
  spies = [jest.spyOn(console, 'error').mockImplementation(() => {})];
});
afterEach(() => spies.forEach((spy) => spy.mockRestore()));

function injectDefect(module, functionName, implementation = throwDefect) {
  spies.push(jest.spyOn(module, functionName).mockImplementation(implementation));
  return spies.at(-1);
}

test.each(['', 'cases', 'agenda'])(
  'the list at "%s" recovers without the case that breaks it',
  async (path) => {
    injectDefect(orderDates, 'getHearingAndComplianceDates', ({ id }) =>
      id === 'Drain' ? throwDefect() : [],
    );
    const services = await renderApp({ path, cases: CASES });
    await screen.findByText(FAILURE_TITLE);
    await press('Try again');
    expect((await screen.findAllByText(/Pension/))[0]).toBeOnTheScreen();
    expect(screen.queryByText(/Drain/)).toBeNull();
    if (path !== 'agenda') expect(screen.getByText(/^1 case could not be read/)).toBeOnTheScreen();
    expect(readStoredRecord(services, 'case:Drain')).toEqual(CASES[0]);
  },
);

test('while Home keeps failing, the cases and the backup stay reachable', async () => {
  injectDefect(unfinishedDraft, 'findUnfinishedDraft');
  await renderApp({ cases: CASES });
  await press('Try again');
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  await press(/^Case/, 'tab');
  expect(await screen.findAllByTestId('case-card')).toHaveLength(2);
  await press('More');
  await press(/^Settings/);
  await press(/Back up now/);
  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
});

test('a failed screen can be left, and renders on a retry once the cause is gone', async () => {
  const defect = injectDefect(timelineEntries, 'getTimelineEntries');
  await renderApp({ path: 'case/Drain', cases: CASES });
  await screen.findByText(FAILURE_TITLE);
  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  defect.mockRestore();
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Case options' })).toBeOnTheScreen();
});
