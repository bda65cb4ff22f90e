import { screen } from '@testing-library/react-native';

import { buildIncomingCase, OFFICE_RECORD } from '../fixtures/officerData';
import { buildCase } from '../fixtures/storedData';
import { expectDeadline } from '../support/caseDetail';
import { advanceTime, enterText, press, readStoredRecord, renderApp } from '../support/renderApp';

const profile = { role: 'authority' };

function renderLetterForm(kind, { now = '2026-07-03T10:00', draft = {} } = {}) {
  const record = buildIncomingCase(draft);
  return renderApp({
    path: `officer-letter/${record.id}/${kind}`,
    now,
    profile,
    cases: [record],
    records: { office: OFFICE_RECORD },
  });
}

async function sendLetter() {
  await press('Preview letter');
  await press(/^Sent it\? Record the date/);
  await press('Save');
}

test('S19: a request for assistance adds no time, and the delay shows the possible penalty', async () => {
  const services = await renderApp({ path: 'cases', now: '2026-07-02T10:00', profile });
  await press('Record a received request');
  await press('Save to Case Desk');
  expect(screen.getByText('Enter the applicant’s name.')).toBeOnTheScreen();
  await enterText('Date of receipt', '2026-07-01');
  await enterText('Register number (optional)', 'RTI/42');
  await enterText('Applicant’s name', 'Asha Verma');
  await enterText('Questions (optional)', '1) Work order\n\n2) Bills');
  await enterText('Public authority', 'Ministry of Railways');
  await press('Save to Case Desk');
  await expectDeadline('transfer', /6 Jul 2026/);
  await expectDeadline('thirdPartyNotice', /6 Jul 2026/);
  await press('Third party involved', 'checkbox');
  await expectDeadline('reply', /10 Aug 2026/);
  await press('Third party involved', 'checkbox');

  await press('Letters', 'tab');
  await press(/^Request for assistance/);
  await enterText('Colleague’s name or designation', 'Section Officer');
  await enterText('Your name', 'R. K. Meena');
  await enterText('Your designation', 'Under Secretary');
  await sendLetter();
  await expectDeadline('reply', /31 Jul 2026/);
  expect(readStoredRecord(services, 'office')).toMatchObject({
    authorityName: 'Ministry of Railways',
    details: { officerName: 'R. K. Meena' },
  });
  expect(readStoredRecord(services, 'applicant')).toBeNull();

  screen.unmount();
  await renderApp({ services, path: 'cases', now: '2026-09-19T10:00' });
  expect(await screen.findByTestId('case-card')).toHaveTextContent(
    /Incoming · RTI\/42.*50 days overdue/,
  );
  await press(/^Asha Verma/);
  expect(
    await screen.findByText(/possible penalty under section 20\(1\) is ₹12,500/),
  ).toBeOnTheScreen();
  await press('Letters', 'tab');
  await press(/Sent on 2 Jul 2026/);
  expect(
    await screen.findByText(/reply to the applicant is due by 31 July 2026/),
  ).toBeOnTheScreen();
});

test('a case keeps its direction when the role changes', async () => {
  const outgoing = buildCase({
    id: 'own',
    title: 'My pension',
    events: [{ type: 'filed', date: '2026-07-02' }],
  });
  const services = await renderApp({
    path: 'settings',
    profile,
    cases: [buildIncomingCase(), outgoing],
  });
  await press('Role: Public Authority');
  await press(/^Citizen/, 'radio');
  expect(readStoredRecord(services, 'profile').role).toBe('citizen');
  screen.unmount();
  await renderApp({ services, path: 'cases', now: '2026-07-10T10:00' });
  const [incomingCard, outgoingCard] = await screen.findAllByTestId('case-card');
  expect(incomingCard).toHaveTextContent(/Received.*Incoming/);
  expect(outgoingCard).not.toHaveTextContent(/Incoming/);
  await press(/^Ward 12/);
  expect(await screen.findByText(/^Reply by 31 Jul/)).toBeOnTheScreen();
});

test('a refusal needs an exemption and reasons, also after editing', async () => {
  await renderLetterForm('reply');
  await press('Refuse', 'radio');
  await press('Preview letter');
  expect(screen.getByText('Choose the exemption that you rely on.')).toBeOnTheScreen();
  await press('Exemption');
  await press(/8\(1\)\(h\)/, 'checkbox');
  await press('Done');
  await enterText('Reasons', 'The inquiry is open.');
  await press('Preview letter');
  await press('Edit');
  await enterText('Letter text', 'Your request is rejected.');
  await press('Done');
  await press('Share PDF');
  expect(
    await screen.findByText(/lacks the section or the reasons.*30 days.*appellate authority/s),
  ).toBeOnTheScreen();
});

test('a fee notice shows its calculation, and sending it pauses the clock', async () => {
  const services = await renderLetterForm('feeNotice');
  await enterText('Number of pages', '120');
  expect(screen.getByText('Total ₹240')).toBeOnTheScreen();
  await sendLetter();
  expect(await screen.findByText('Wait for the fee')).toBeOnTheScreen();
  expect(readStoredRecord(services, 'case:road-repair')).toMatchObject({
    events: [{}, { type: 'feeDemanded', amountInr: 240 }],
    filedLetters: [{ text: expect.stringContaining('120 pages × ₹2 a page = ₹240') }],
  });
});

test.each([
  [{ now: '2026-08-01T10:00' }, /free under section 7\(6\)/],
  [{ draft: { bpl: true } }, /free under section 7\(5\)/],
])('a fee notice is stopped with %j', async (options, expectedText) => {
  await renderLetterForm('feeNotice', options);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await press('Reply free of charge');
  expect(await screen.findByLabelText('Answer for question 2')).toBeOnTheScreen();
});

test('a half-written answer survives a relaunch', async () => {
  const services = await renderLetterForm('reply');
  await enterText('Answer for question 1', 'A copy is');
  await advanceTime(500);
  screen.unmount();
  await renderApp({ services, path: 'officer-letter/road-repair/reply', now: '2026-07-04T10:00' });
  expect(await screen.findByLabelText('Answer for question 1')).toHaveDisplayValue('A copy is');
});

test('the decision for a third party starts from their notice and states the right of appeal', async () => {
  const services = await renderLetterForm('thirdPartyNotice');
  await enterText('Third party’s name', 'Setu Builders');
  await press('1. Provide the work order.', 'checkbox');
  await sendLetter();
  await press('Letters', 'tab');
  await press(/^Decision for the third party/);
  await enterText('Reasons', 'The tender has been decided.');
  await sendLetter();
  const { text } = readStoredRecord(services, 'case:road-repair').filedLetters[1];
  expect(text).toMatch(
    /Setu Builders.*2\. Provide the bids.*tender has been decided.*19\(2\).*S\. Iyer/s,
  );
  expect(text).not.toMatch(/work order|Asha Verma/);
});

test('the status chips count incoming cases as received', async () => {
  const cases = Array.from({ length: 8 }, (_, index) => ({
    ...buildIncomingCase(),
    id: `case-${index}`,
  }));
  await renderApp({ path: 'cases', now: '2026-07-02T10:00', profile, cases });
  expect(await screen.findByRole('radio', { name: 'Received 8' })).toBeOnTheScreen();
});
