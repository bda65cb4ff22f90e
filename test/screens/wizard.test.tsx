import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import * as labeledField from '@/components/ui/LabeledField';

import { buildCase } from '../fixtures/storedData';
import { expectTexts } from '../support/queries';
import {
  advanceTime,
  changeAppState,
  enterText,
  press,
  readStoredCases,
  renderApp,
} from '../support/renderApp';
import { buildQuestions, chooseState, readDraft, renderDraft } from '../support/wizard';

const DISK_FULL_ERROR = new Error('database or disk is full');

test('a request goes through four steps into the Case Desk, and the next has the same applicant', async () => {
  const services = await renderApp({ path: 'draft' });
  await enterText('Public authority', 'Ministry of Railways');
  await enterText('Office address', 'Rail Bhavan, New Delhi');
  await press('Next');
  await enterText('Question 1', 'Provide the refund file.');
  await press('Next');
  await enterText('Full name', 'Asha Verma');
  await enterText('Postal address', '14 Station Road, Indore');
  await enterText('Postal order number', '52F 123456');
  await press('Next');
  expect(
    screen.getByText(/₹10 is enclosed by Indian Postal Order No. 52F 123456/),
  ).toBeOnTheScreen();
  await press('Save to Case Desk');
  expect(await screen.findByRole('button', { name: 'Mark as filed' })).toBeOnTheScreen();
  expect(readStoredCases(services)).toMatchObject([
    {
      authorityName: 'Ministry of Railways',
      draft: { questions: [{ text: 'Provide the refund file.' }] },
    },
  ]);
  screen.unmount();

  await renderApp({ services, path: 'draft' });
  await enterText('Public authority', 'India Post');
  await advanceTime(500);
  expect(readStoredCases(services)[1].draft).toMatchObject({
    applicantName: 'Asha Verma',
    address: '14 Station Road, Indore',
    feeInstrumentNumber: '',
  });
});

test('Next shows the error, and leaving without typing creates no case', async () => {
  const services = await renderApp({ path: 'draft' });
  await press('Next');
  expect(screen.getByText('Enter the name of the public authority.')).toBeOnTheScreen();
  await press('State', 'radio');
  await press('Review', 'tab');
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  await press('Go back');
  await advanceTime(1000);
  expect(readStoredCases(services)).toEqual([]);
});

test.each([
  ['500 ms after the last key', () => advanceTime(500)],
  ['in the background', () => changeAppState('background')],
])('S23: half a question survives a kill %s', async (_, interrupt) => {
  const services = await renderApp({ path: 'draft', now: '2026-11-09T10:00' });
  await enterText('Public authority', 'Ministry of Railways');
  await press('Next');
  await enterText('Question 1', 'Provide a copy of the');
  await interrupt();
  // Read before unmounting, which saves too and which a killed process never reaches.
  const cases = readStoredCases(services);
  screen.unmount();

  await renderApp({ path: 'draft', now: '2026-11-09T10:05', cases });
  expect(await screen.findByLabelText('Question 1')).toHaveDisplayValue('Provide a copy of the');
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
});

test('starting another request keeps the resumed one', async () => {
  const services = await renderApp({ path: 'draft', cases: [buildCase({ draft: { step: 3 } })] });
  expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
  await press('Start another request');
  await enterText('Public authority', 'India Post');
  await advanceTime(500);
  expect(readStoredCases(services).map((record) => record.authorityName)).toEqual([
    'Central Public Works Department',
    'India Post',
  ]);
});

test('the back button and the header go to the previous step, and keep the step to resume at', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const services = await renderDraft({ step: 3 });
  await act(async () => addListener.mock.lastCall[1]());
  expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  await press('Go back');
  await advanceTime(500);
  expect(screen.queryByText('Step 1 of 4')).toBeNull();
  expect(readStoredCases(services)[0].draft.step).toBe(3);
});

test('questions can be reordered, and removing one asks first', async () => {
  const services = await renderDraft({
    step: 2,
    questions: buildQuestions(['First', 'Second', 'Third']),
  });
  await press('Move question 3 up');
  await press('Remove question 1');
  await press('Cancel');
  expect(screen.getByLabelText('Question 1')).toHaveDisplayValue('First');
  await press('Remove question 1');
  await press('Remove');
  await advanceTime(500);
  expect(screen.getByLabelText('Question 1')).toHaveDisplayValue('Third');
  expect(readStoredCases(services)[0].draft.questions).toEqual([
    { id: 'question-2', text: 'Third' },
    { id: 'question-1', text: 'Second' },
  ]);
});

test('the 501st character is named, kept and stops Next, wherever its question moves', async () => {
  const services = await renderDraft({ step: 2, questions: buildQuestions(['First', 'Second']) });
  await enterText('Question 1', '🙏'.repeat(500));
  expect(screen.getByText('500/500')).toBeOnTheScreen();
  await enterText('Question 1', 'क'.repeat(501));
  await press('Move question 1 down');
  await press('Next');
  await advanceTime(500);
  expect(screen.getByText(/can have 500 characters, and this one has 501/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Question 2').props.accessibilityHint).toContain('501');
  expect(readStoredCases(services)[0].draft.questions[1].text).toHaveLength(501);
});

test('the 21st question is refused with the limit', async () => {
  await renderDraft({ step: 2, questions: buildQuestions(Array(19).fill('Text')) });
  await press('Add question');
  await press('Add question');
  expect(screen.getByText(/at most 20 questions/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Question \d+$/)).toHaveLength(20);
});

test('typing in one of 20 questions, and saving it, renders no other', async () => {
  const renderField = jest.spyOn(labeledField, 'LabeledField');
  await renderDraft({ step: 2, questions: buildQuestions(Array(20).fill('x'.repeat(500))) });
  renderField.mockClear();
  await enterText('Question 2', 'x'.repeat(499));
  await enterText('Question 2', 'x'.repeat(501));
  await advanceTime(500);
  expect(screen.getByLabelText('Saved')).toBeOnTheScreen();
  expect(new Set(renderField.mock.calls.map(([{ label }]) => label))).toEqual(
    new Set(['Question 2']),
  );
  renderField.mockRestore();
});

test('with a full disk the text stays, the letter can be shared, leaving asks and a retry saves', async () => {
  const applicant = { schemaVersion: 1, ...buildCase().draft };
  const services = await renderApp({ path: 'draft', records: { applicant } });
  const { setItem } = services.keyValueStore;
  const storeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(DISK_FULL_ERROR);
  await enterText('Public authority', 'Ministry of Railways');
  await press('Next');
  await enterText('Question 1', 'Provide the refund file.');
  await press('Review', 'tab');
  expect(
    await screen.findByText(/Could not save. Your phone may be out of space/),
  ).toBeOnTheScreen();
  await press('Share');
  expect(services.documentExporter.shareText).toHaveBeenCalledWith(
    expect.stringContaining('1. Provide the refund file.'),
  );
  await press('Save and close');
  await press('Stay');

  setItem.mockImplementation(storeItem);
  await press('Try again');
  expect(await screen.findByLabelText('Saved')).toBeOnTheScreen();
  expect(readStoredCases(services)).toMatchObject([
    { authorityName: 'Ministry of Railways', draft: { step: 4 } },
  ]);
});

test('the name and address are asked for only at export', async () => {
  const services = await renderDraft({ step: 3, applicantName: '', address: '' });
  await press('Next');
  await press('Share');
  expect(services.documentExporter.shareText).not.toHaveBeenCalled();
  await press('Open the form');
  expect(screen.getByText('Enter a postal address for the reply.')).toBeOnTheScreen();
  await enterText('Full name', 'Asha Verma');
  await enterText('Postal address', 'Indore');
  expect(screen.queryByText('Enter a postal address for the reply.')).toBeNull();
  await press('Below the poverty line (BPL)', 'checkbox');
  await press('Next');
  await press('Share');
  expect(services.documentExporter.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/claim exemption.*Proof is attached/),
  );
});

test('a state with an unresolved fee gets its own portal, a blank amount and no central payee', async () => {
  await renderDraft({ step: 1 });
  await chooseState('Sikkim');
  await press('Applicant', 'tab');
  expect(screen.getByText('Application fee ₹100 or ₹10')).toBeOnTheScreen();
  expect(screen.getByText('Sources differ: please check')).toBeOnTheScreen();
  await press('Fee mode');
  await press('Indian Postal Order', 'radio');
  expect(screen.getByText(/could not confirm that this office accepts/)).toBeOnTheScreen();
  await press('Next');
  expect(screen.getByText(/fee of ₹_+ is enclosed.*payable to _+\./)).toBeOnTheScreen();
  expect(screen.getByText('rtionline.sikkim.gov.in')).toBeOnTheScreen();
  expect(screen.queryByText('rtionline.gov.in')).toBeNull();
});

test('a state without a default fee mode offers only its accepted modes as chips', async () => {
  const services = await renderDraft({ step: 1 });
  await chooseState('Odisha');
  await press('Applicant', 'tab');
  expect(screen.queryByText('Indian Postal Order')).toBeNull();
  await press('Treasury challan');
  expect(screen.queryByText('Cash at the office')).toBeNull();
  expect((await readDraft(services)).draft.feeMode).toBe('treasuryChallan');
});

test('a state with unknown fee modes warns about the chosen chip', async () => {
  await renderDraft({ step: 3, feeMode: undefined }, { level: 'state', stateCode: 'MN' });
  await press('Cash at the office');
  expectTexts(/could not confirm that this office accepts/);
});

test('a state request without a state has no fee amount and no portal', async () => {
  await renderDraft({ step: 4 }, { level: 'state' });
  expect(screen.getByText('Application fee not known')).toBeOnTheScreen();
  expect(screen.queryByText(/₹10/)).toBeNull();
  expect(screen.queryByRole('link')).toBeNull();
});

test('S16: the letter states the urgency of a life-or-liberty request', async () => {
  const services = await renderDraft({ step: 2 });
  await press('This concerns someone’s life or liberty', 'checkbox');
  await enterText('Why is it urgent?', 'My pension has stopped.');
  await press('Review', 'tab');
  expect(screen.getByText(/^Subject:.*reply due in 48 hours/)).toBeOnTheScreen();
  expect(screen.getByText(/Reason for urgency: My pension has stopped/)).toBeOnTheScreen();
  expect(readStoredCases(services)[0].lifeOrLiberty).toBe(true);
});

test('marking the request as filed keeps its text and opens the case', async () => {
  const services = await renderDraft({ step: 4 });
  await press(/^Sent it\? Mark as filed/);
  await enterText('Date of filing', '2026-04-17');
  await press('Save');
  expect(await screen.findByRole('tab', { name: /^Letters/ })).toBeOnTheScreen();
  expect(readStoredCases(services)[0].filedLetters).toMatchObject([
    { kind: 'request', text: expect.stringContaining('Date: 17 April 2026') },
  ]);
});
