import { NEXT_STEP_ACTIONS } from '@arzi/core/deadlines/nextStepActions';
import { screen } from '@testing-library/react-native';

import { NEXT_STEP_CASES, NEXT_STEP_NOW } from '../fixtures/nextStepCases';
import { addEvent, expectDeadline, renderCaseDetail } from '../support/caseDetail';
import { advanceTime, enterText, press, readStoredCases } from '../support/renderApp';

const FILED = { type: 'filed', date: '2026-03-01', method: 'online' };

test('the checkboxes recompute the deadline at once, unless the save fails', async () => {
  const { services } = await renderCaseDetail({ now: '2026-03-02T10:00', events: [FILED] });
  await expectDeadline(
    'reply',
    /section 7\(1\)\+ 30 daysReply due31 Mar 2026.*Confirm with authority/,
  );
  await press('Third party involved', 'checkbox');
  await expectDeadline('reply', /\+ 40 daysReply due10 Apr 2026/);
  await press(/APIO/, 'checkbox');
  await expectDeadline('reply', /Reply due15 Apr 2026.*which gives 10 Apr 2026/);

  services.keyValueStore.setItem.mockRejectedValueOnce(new Error('disk full'));
  await press('Life or liberty', 'checkbox');
  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Life or liberty' })).not.toBeChecked();
});

test('an edited deadline moves the next one, yields to a changed flag, and can be reset', async () => {
  const { readCase } = await renderCaseDetail({ events: [FILED] });
  await press('Edit date: Reply deadline');
  await press('Save');
  expect(readCase().deadlineOverrides).toEqual({});

  await press('Edit date: Reply deadline');
  await enterText('Deadline', '2026-02-20');
  await press('Save');
  expect(screen.getByText(/20 February 2026 is before 1 March 2026/)).toBeOnTheScreen();
  await enterText('Deadline', '2026-04-15');
  await press('Save');
  await expectDeadline('reply', /Calculated date31 Mar 2026.*15 Apr 2026You set this date/);
  await expectDeadline('firstAppeal', /15 Apr 2026 \+ 30 days = 15 May 2026/);

  await press('Life or liberty', 'checkbox');
  await expectDeadline('reply', /3 Mar 2026You had set 15 Apr 2026/);
  await press('Life or liberty', 'checkbox');
  await expectDeadline('reply', /15 Apr 2026You set this date/);

  await press('Edit date: Reply deadline');
  await press('Use calculated date');
  await expectDeadline('firstAppeal', /= 30 Apr 2026/);
});

test('S2: a transfer restarts the clock and keeps both offices and numbers', async () => {
  await renderCaseDetail({
    now: '2026-03-12T10:00',
    events: [{ type: 'received', date: '2026-03-02', referenceNumber: 'CPWD/41' }],
  });
  await addEvent(/^Transferred/, {
    'Date of transfer': '2026-03-06',
    'Name of the new office': 'Town Council',
    'New reference number (optional)': 'TC/7',
  });
  await expectDeadline('reply', /Reply due \(estimate\)5 Apr 2026/);
  await press('Add the delivery date');
  expect(await screen.findByLabelText('Date it reached the office')).toHaveDisplayValue('');
  await enterText('Date it reached the office', '2026-03-10');
  await press('Save');
  await expectDeadline('reply', /Reply due9 Apr 2026/);
  for (const text of [
    'From: Central Public Works Department',
    'To: Town Council',
    'No. CPWD/41',
    'No. TC/7',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('S5: a fee notice pauses the clock until it is paid', async () => {
  await renderCaseDetail({
    now: '2026-04-23T10:00',
    events: [{ type: 'received', date: '2026-04-01' }],
  });
  await addEvent(/^Further fee demanded/, {
    'Date you got the fee notice': '2026-04-14',
    'Date on the letter, if different': '2026-04-11',
    'Amount in rupees (optional)': '13,00',
  });
  expect(screen.getByText(/Write the amount in digits/)).toBeOnTheScreen();
  await enterText('Amount in rupees (optional)', 'Rs. 1,300/-');
  await press('Save');
  await expectDeadline('reply', /Paused since11 Apr 2026.*20 days remain/);
  expect(screen.getByText('14 Apr 2026 · ₹1,300')).toBeOnTheScreen();
  await press('I paid the fee');
  await press('Save');
  await expectDeadline(
    'reply',
    /11 Apr to 23 Apr, section 7\(3\)\(a\)\+ 12 daysReply due13 May 2026/,
  );
});

test('S9: an interim letter leaves the case filed and overdue', async () => {
  await renderCaseDetail({
    now: '2026-03-05T10:00',
    events: [{ type: 'received', date: '2026-02-02' }],
  });
  await addEvent(/^Interim letter/, { 'Date you got the letter': '2026-02-25' });
  await expectDeadline('reply', /1 day overdue.*Reply was due4 Mar 2026/);
  for (const text of ['Interim letter received', 'Filed', 'File a first appeal by 3 Apr']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('S16: 48 hours run from the time of receipt and are shown in hours', async () => {
  await renderCaseDetail({
    now: '2026-03-07T09:00',
    lifeOrLiberty: true,
    events: [{ type: 'received', date: '2026-03-06' }],
  });
  await press(/^Add the time/);
  await enterText('Time (optional)', '16:30');
  await press('Save');
  await expectDeadline('reply', /31 hours left.*\+ 48 hoursReply due8 Mar 2026, 4:30 pm/);
  jest.setSystemTime(new Date('2026-03-08T18:00'));
  await advanceTime(60_000);
  await expectDeadline('reply', /1 hour overdue/);
});

test('S24: a request can be filed and received today, just after midnight', async () => {
  const { readCase } = await renderCaseDetail({ now: '2026-03-01T00:20' });
  await press('Mark as filed');
  await enterText('Date of filing', '2026-03-02');
  await press('Save');
  expect(
    screen.getByText('2 March 2026 is in the future. Today is 1 March 2026.'),
  ).toBeOnTheScreen();
  await enterText('Date of filing', '2026-03-01');
  await press('Save');
  await addEvent(/^Reached the office/, {});
  await expectDeadline('reply', /Received on1 Mar 2026.*Reply due31 Mar 2026/);
  expect(readCase().filedLetters).toMatchObject([{ kind: 'request' }]);
});

test('an edit or removal cannot invalidate another event, and a backward move asks first', async () => {
  const { readCase } = await renderCaseDetail({
    events: [FILED, { type: 'replied', date: '2026-03-20' }],
  });
  await press(/^Request filed/);
  await enterText('Date of filing', '2026-03-25');
  await press('Save');
  expect(
    screen.getByText(/20 March 2026 cannot come before “Request filed” on 25 March 2026/),
  ).toBeOnTheScreen();
  await press('Remove event');
  expect(
    screen.getByText(/“Reply received” on 20 March 2026 depends on this event/),
  ).toBeOnTheScreen();
  await press('Go back');
  await press('Discard');

  await press(/^Reply received/);
  await press('Remove event');
  expect(screen.getByText(/goes back from “Replied” to “Filed”/)).toBeOnTheScreen();
  expect(readCase().events).toHaveLength(2);
  await press('Remove');
  await expectDeadline('reply', /19 days overdue/);
  expect(readCase().events).toMatchObject([FILED]);
});

test('a returned second appeal asks before moving the case back', async () => {
  await renderCaseDetail({
    now: '2026-07-27T10:00',
    events: [
      FILED,
      { type: 'firstAppealFiled', date: '2026-04-20' },
      { type: 'firstAppealDecided', date: '2026-06-01' },
      { type: 'secondAppealFiled', date: '2026-07-10' },
    ],
  });
  await addEvent(/^Second appeal returned/, {});
  await press('Move back');
  expect(await screen.findByText('File the second appeal again by 30 Aug')).toBeOnTheScreen();
});

test('a failed save of an event keeps the form, and a retry stores it once', async () => {
  const { services, readCase } = await renderCaseDetail({ events: [FILED] });
  await press('I got a reply');
  await enterText('Remarks (optional)', 'Two pages are missing');
  services.keyValueStore.setItem.mockRejectedValueOnce(new Error('disk full'));
  await press('Save');
  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByText('Check the reply')).toBeOnTheScreen();
  expect(readCase().events).toMatchObject([FILED, { remarks: 'Two pages are missing' }]);
});

test('a returned request is copied into a new draft', async () => {
  const { services, readCase } = await renderCaseDetail({
    events: [FILED, { type: 'replied', date: '2026-03-10', outcome: 'returned' }],
  });
  await press('Copy to a new draft');
  await press(/^To the same office/);
  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
  expect(readStoredCases(services).at(-1)).toMatchObject({
    events: [],
    draft: { questions: readCase().draft.questions },
  });
});

test.each(Object.keys(NEXT_STEP_ACTIONS))(
  'the next step %s has its text and its button',
  async (kind) => {
    const [caseFields, expectedText, expectedButton] = NEXT_STEP_CASES[kind];
    await renderCaseDetail({ now: NEXT_STEP_NOW, tab: 'notes', ...caseFields });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
  },
);
