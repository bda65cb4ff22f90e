import { screen } from '@testing-library/react-native';

import { buildCase } from '../fixtures/storedData';
import { addEvent, expectDeadline } from '../support/caseDetail';
import { changeAppState, enterText, press, readStoredCases, renderApp } from '../support/renderApp';

const QUESTIONS = ['work order', 'tender notice', 'bids', 'inspection report', 'bills'].map(
  (subject, index) => ({
    id: `question-${index}`,
    text: `Provide the ${subject}.`,
  }),
);
const REQUEST = buildCase({
  draft: { questions: QUESTIONS },
  events: [{ type: 'filed', date: '2026-09-03', method: 'online', referenceNumber: 'CPWD/41' }],
});
const CASE_PATH = `case/${REQUEST.id}`;

async function relaunchApp(services, path, now = '2026-10-07T10:00') {
  screen.unmount();
  await renderApp({ services, path, now });
}

test('S1: a returned request becomes a state draft that does not link to the central portal', async () => {
  const record = buildCase({ events: [{ type: 'received', date: '2026-02-02' }] });
  const services = await renderApp({ path: CASE_PATH, now: '2026-02-12T10:00', cases: [record] });
  await press('I got a reply');
  await enterText(/^Date you/, '2026-02-10');
  await press(/^Request sent back/, 'radio');
  await press('Save');
  await press('Copy to a new draft');
  await press(/^To a state or local office/);
  await enterText(/^Public authority/, 'Public Works Department');
  await press(/^State or/);
  await press('Maharashtra', 'radio');
  for (const step of [2, 3, 4]) {
    await press(/^Next/);
    await screen.findByText(`Step ${step} of 4`);
  }
  expect(await screen.findByRole('link', { name: /Maharashtra portal/ })).toBeOnTheScreen();
  expect(
    screen.queryByText(/RTI Online portal|^rtionline\.gov\.in|Central Public|Nirman Bhawan/),
  ).toBeNull();
  const [original, copy] = readStoredCases(services);
  expect(original.events[1]).toMatchObject({ date: '2026-02-10', outcome: 'returned' });
  expect(copy).toMatchObject({
    level: 'state',
    stateCode: 'MH',
    events: [],
    draft: { questions: record.draft.questions },
  });
});

test('S3: each part has its own deadline, and its appeal lists only its questions and number', async () => {
  const services = await renderApp({ path: CASE_PATH, now: '2026-09-10T10:00', cases: [REQUEST] });
  await press('Case options');
  await press(/^Split into parts/);
  await press(/^To other public authorities/, 'radio');
  await press('Create the parts');
  expect(screen.getByText('Tick at least one question.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a date from 3 September 2026 to today.')).toBeOnTheScreen();
  await enterText('Date of transfer', '2026-09-05');
  await enterText('Name of the office', 'Highways Authority');
  for (const number of [2, 3, 4, 5]) await press(new RegExp(`^${number}\\. `), 'checkbox');
  await enterText('Its reference number (optional)', 'NHAI/9');
  await enterText('Date it reached this office, if known', '2026-09-08');
  await press('Create the parts');
  const [first, second] = await screen.findAllByTestId('case-card');
  expect(first).toHaveTextContent(/CPWD\/41.*Question 1.*Reply due 3 Oct/);
  expect(second).toHaveTextContent(/NHAI\/9.*Highways Authority · Questions 2–5.*Reply due 8 Oct/);

  await relaunchApp(services, CASE_PATH);
  await addEvent(/^Reply received/, { 'Date you got the reply': '2026-09-29' });
  await relaunchApp(services, 'cases');
  expect(await screen.findByTestId('case-card')).toHaveTextContent(
    /2 parts.*Filed 1.*Replied 1.*Reply due 8 Oct/,
  );
  await press(/^Ward 12 road repair/);
  await press(/^NHAI\/9/);
  await addEvent(/^Reply received/, { 'Date you got the reply': '2026-10-06' });
  await expectDeadline('firstAppeal', /5 Nov 2026/);

  await relaunchApp(services, `letters/${readStoredCases(services)[1].id}/firstAppeal`);
  expect(await screen.findByText(/^Reference:.*NHAI\/9/)).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(
    /2\.\s*Provide the tender notice\..*5\.\s*Provide the bills\./s,
  );
  expect(screen.queryByText(/work order/)).toBeNull();
});

test('forty parts are one row, and deleting the original keeps them', async () => {
  const services = await renderApp({
    path: `${CASE_PATH}/split`,
    now: '2026-10-07T10:00',
    cases: [REQUEST],
  });
  await press('By number', 'radio');
  await enterText('How many new numbers?', '40');
  await press('Create the parts');
  await screen.findByText('41 parts');
  expect(
    screen
      .getAllByText(/^CPWD\/41\/\d+$/)
      .slice(0, 3)
      .map(({ props }) => props.children),
  ).toEqual(['CPWD/41/1', 'CPWD/41/2', 'CPWD/41/3']);

  await relaunchApp(services, CASE_PATH);
  await press('Case options');
  await press('Delete case');
  expect(await screen.findByText(/The other 40 parts stay/)).toBeOnTheScreen();
  await press('Delete');
  expect(await screen.findByTestId('case-card')).toHaveTextContent(
    /Ward 12 road repair.*40 parts.*Overdue 40/,
  );
  expect(readStoredCases(services)).toHaveLength(40);
});

test('an interrupted split loses no question, and a retry adds no duplicate', async () => {
  const services = await renderApp({
    path: `${CASE_PATH}/split`,
    now: '2026-09-10T10:00',
    cases: [REQUEST],
  });
  await enterText('Name of the office', 'Accounts Wing');
  await press(/^5\. /, 'checkbox');
  const { entries } = services.keyValueStore;
  const write = jest.spyOn(entries, 'set').mockImplementation((key, value) => {
    if (key === `case:${REQUEST.id}`) throw new Error('Disk full');
    return Map.prototype.set.call(entries, key, value);
  });
  await press('Create the parts');
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(readStoredCases(services)).toMatchObject([REQUEST, { parentCaseId: REQUEST.id }]);
  write.mockRestore();
  await press('Create the parts');
  expect(await screen.findByText(/Questions 1–4/)).toBeOnTheScreen();
  expect(readStoredCases(services)).toHaveLength(2);
});

test('an interrupted split form reopens with its values', async () => {
  const path = `${CASE_PATH}/split`;
  const services = await renderApp({ path, now: '2026-09-10T10:00', cases: [REQUEST] });
  await enterText('Name of the office', 'Highways Auth');
  await changeAppState('background');
  await relaunchApp(services, path);
  expect(await screen.findByDisplayValue('Highways Auth')).toBeOnTheScreen();
  expect(readStoredCases(services)).toHaveLength(1);
});
