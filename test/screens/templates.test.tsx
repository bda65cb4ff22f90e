import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildCase } from '../fixtures/storedData';
import { expectTexts, getFieldValue } from '../support/queries';
import { advanceTime, enterText, press, readStoredCases, renderApp } from '../support/renderApp';
import { buildQuestions, describeProblem, readDraft, renderDraft } from '../support/wizard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('a used template is no longer offered while the office lacks its location', async () => {
  await renderApp({ path: 'draft' });
  await describeProblem('ration card not issued');
  await press(/District Supply Office/);
  await press('Use ready-made questions');
  await press('Use these questions');
  expectTexts(/Now say which office it is/, 'Which village, town, district or branch?');
  expect(screen.queryByText('Use ready-made questions')).toBeNull();
});

test('the form asks only for the office details that are missing, and leads to step 2', async () => {
  const services = await renderApp({ path: 'draft' });
  await describeProblem('ration card not issued in Bihar');
  await press(/District Supply Office/);
  await press('Use ready-made questions');
  await screen.findByText('Which office is it?');
  const sheet = within(screen.getByLabelText('Ration card'));
  expect(sheet.queryByText('State or union territory')).toBeNull();
  await act(async () => {
    fireEvent.changeText(sheet.getByLabelText('Which village, town, district or branch?'), 'Gaya');
    fireEvent.changeText(sheet.getByLabelText('Office address'), 'Court Road');
  });
  await press('Use these questions');
  expect(await readDraft(services)).toMatchObject({
    authorityName: expect.stringMatching(/, Gaya$/),
    stateCode: 'BR',
    draft: { step: 2, officeAddress: 'Court Road' },
  });
});

test('the form asks for the name of an office that the finder only describes', async () => {
  const services = await renderApp({ path: 'draft' });
  await describeProblem('government bank loan rejected');
  await press(/Public Sector Bank/);
  await press('Use ready-made questions');
  await screen.findByText('Which office is it?');
  await enterText('Name of the office', 'Canara Bank');
  await press('Use these questions');
  expect(await readDraft(services)).toMatchObject({
    authorityName: 'Canara Bank',
    draft: { step: 2 },
  });
});

test('a date is typed day first or picked, and an impossible or future one keeps the form open', async () => {
  await renderDraft({ step: 2, questions: buildQuestions(['My claim of [[Date of claim]].']) });
  await press('Fill in the blanks');
  await enterText('Date of claim', '31.2.26');
  await press('Done');
  expectTexts(/^Type a real date/);
  expect(getFieldValue('Date of claim')).toBe('31.2.26');
  await enterText('Date of claim', '15.8.85');
  await press('Done');
  expectTexts(/^15 August 2085 is in the future/);
  await enterText('Date of claim', '3/2/26');
  expectTexts('3 February 2026');
  await enterText('Calendar: Date of claim', '2026-02-04');
  expect(getFieldValue('Date of claim')).toBe('04.02.2026');
  await press('Done');
  expect(getFieldValue('Question 1')).toBe('My claim of 4 February 2026.');
});

test('reuse is not offered without another request that has questions', async () => {
  const emptyDraft = buildCase({ id: 'empty-draft', draft: { questions: [] } });
  await renderApp({
    path: 'draft/road-repair',
    cases: [buildCase({ draft: { step: 1 } }), emptyDraft],
  });
  await screen.findByText('Browse subjects');
  expect(screen.queryByText('Reuse a case')).toBeNull();
  await press('Next');
  expectTexts('Ready-made questions');
  expect(screen.queryByText('Reuse a case')).toBeNull();
});

test('an unfilled blank blocks every export until it is filled', async () => {
  await renderDraft({ step: 2, questions: buildQuestions(['A copy of my passbook.']) });
  await press('Ready-made questions');
  await enterText('Search subjects', 'pf with');
  await press(/PF withdrawal or transfer/);
  await advanceTime(500);
  await enterText('Date of claim', '2026-01-05');
  await press('Use these questions');
  expect(getFieldValue('Question 1')).toBe('A copy of my passbook.');
  await press('Review', 'tab');
  for (const name of ['Share PDF', 'Print', 'Share', 'Copy', /^Portal text fits/]) {
    await press(name);
    expectTexts(/Fill in.*Universal Account Number/);
    await press('Cancel');
  }
  await press('Copy');
  await press('Open the form');
  await press('Fill in the blanks');
  await enterText('Universal Account Number (UAN)', '100200300400');
  await press('Done');
  await press('Review', 'tab');
  await press('Copy');
  expect(setStringAsync.mock.lastCall[0]).toContain('5 January 2026 under UAN 100200300400.');
});

test('a blank in an edited letter blocks its export', async () => {
  const request = { language: 'en', sourceText: '', text: 'My claim of [[Date of claim]].' };
  const services = await renderApp({
    path: 'letters/road-repair/request',
    cases: [{ ...buildCase(), letterEdits: { request } }],
  });
  await press('Share PDF');
  expectTexts(/Fill in.*Date of claim/);
  expect(services.documentExporter.sharePdf).not.toHaveBeenCalled();
});

test('an earlier case supplies its office and questions, and is not changed', async () => {
  const original = buildCase({ draft: { isFinished: true, feeInstrumentNumber: '52F 1' } });
  const services = await renderApp({ path: 'draft', cases: [original] });
  await press('Reuse a case');
  await press(/Ward 12 road repair/);
  const { officeAddress, questions } = original.draft;
  expect(await readDraft(services)).toMatchObject({
    authorityName: original.authorityName,
    draft: { officeAddress, questions: [{ text: questions[0].text }], feeInstrumentNumber: '' },
  });
  expect(readStoredCases(services)[0]).toEqual(original);
});
