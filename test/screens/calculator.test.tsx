import { calculateReplyDeadline } from '@arzi/core/deadlines/replyDeadline';
import { screen } from '@testing-library/react-native';

import { setOnline } from '../fakes/fakeNetInfo';
import { findHeading } from '../support/queries';
import { enterText, press, readStoredRecord, renderApp } from '../support/renderApp';

beforeEach(() => setOnline(false));

test('counts 48 hours from the time of receipt', async () => {
  await renderApp({ path: 'topic/deadlines' });
  await press(/^Deadline calculator/);
  await enterText('Date the request reached the office', '2026-04-18');
  expect(await findHeading('18 May 2026')).toBeOnTheScreen();
  await press('Life or liberty', 'checkbox');
  await enterText('Time it reached the office (optional)', '16:30');
  expect(await findHeading('20 Apr 2026, 4:30 pm')).toBeOnTheScreen();
});

test('shows no deadline until an impossible date is corrected', async () => {
  await renderApp({ path: 'calculator' });
  await press('First appeal', 'radio');
  await enterText('Date the first appeal was filed', '2026-03-10');
  await enterText('Date you got the order (optional)', '2026-03-01');
  expect(screen.getByText(/1 March 2026 cannot come before/)).toBeOnTheScreen();
  expect(screen.queryByText('Your deadlines')).toBeNull();
  await enterText('Date you got the order (optional)', '2026-04-01');
  expect(await findHeading('30 Jun 2026')).toBeOnTheScreen();
});

test('a tracked case keeps the flags and the fee pause, and refuses a later filing', async () => {
  const services = await renderApp({ path: 'calculator' });
  await enterText('Date the request reached the office', '2026-04-01');
  await press('Filed via an assistant PIO (APIO)', 'checkbox');
  await press('Add a transfer or a further fee');
  await enterText('Date the fee notice was sent (optional)', '2026-04-05');
  await enterText('Date the fee was paid (optional)', '2026-04-15');
  expect(await findHeading('16 May 2026')).toBeOnTheScreen();

  await press(/^Track it in the Case Desk/);
  await enterText('Public authority', 'Central Public Works Department');
  await enterText('Date of filing', '2026-04-02');
  await press('Save to Case Desk');
  expect(await screen.findByText(/1 April 2026 cannot come before/)).toBeOnTheScreen();
  await enterText('Date of filing', '2026-03-28');
  await press('Save to Case Desk');

  const key = [...services.keyValueStore.entries.keys()].find((name) => name.startsWith('case:'));
  expect(calculateReplyDeadline(readStoredRecord(services, key)).date).toBe('2026-05-16');
});

test('an officer tracks a request as incoming, from its date of receipt', async () => {
  await renderApp({ path: 'calculator', profile: { role: 'authority' } });
  await enterText('Date the request reached the office', '2026-04-01');
  await press(/^Track it in the Case Desk/);
  expect(await screen.findByLabelText('Date of receipt')).toHaveDisplayValue('2026-04-01');
});

test('offers to track only dates that a case can hold', async () => {
  await renderApp({ path: 'calculator' });
  await press('First appeal', 'radio');
  await enterText('Date you got the order (optional)', '2026-04-01');
  expect(screen.getByText(/cannot be saved as a case yet/)).toBeOnTheScreen();
  await enterText('Date the first appeal was filed', '2026-03-10');
  expect(screen.getByText('Track it in the Case Desk')).toBeOnTheScreen();
  await enterText('Date you got the order (optional)', '2026-04-20');
  expect(screen.queryByText('Track it in the Case Desk')).toBeNull();
});
