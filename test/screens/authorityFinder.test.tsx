import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { expectTexts, getFieldValue } from '../support/queries';
import { advanceTime, enterText, press, renderApp } from '../support/renderApp';
import { describeProblem, readDraft, renderDraft } from '../support/wizard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const DESIGNATION_LABEL = 'Officer’s designation (optional)';
const EPFO_NAME = "Employees' Provident Fund Organisation";

test('a result fills step 1, shows its trap and offers its template', async () => {
  const services = await renderApp({ path: 'draft' });
  await describeProblem('zzzz qqqq');
  expect(await screen.findByText('No office found for these words')).toBeOnTheScreen();
  await describeProblem('pf ka paisa nahi aaya');
  await press(new RegExp(EPFO_NAME));
  expectTexts(/Name the regional office/, 'Use ready-made questions');
  expect(await readDraft(services)).toMatchObject({
    authorityName: EPFO_NAME,
    level: 'central',
    draft: { pioDesignation: 'Assistant Provident Fund Commissioner' },
  });

  await describeProblem('ration card not issued in Bihar');
  await press(/District Supply Office/);
  await enterText('Which village, town, district or branch?', 'Gaya');
  const record = await readDraft(services);
  expect(record).toMatchObject({ level: 'state', stateCode: 'BR' });
  expect(record.authorityName).toMatch(/^District Supply Office.*, Gaya$/);
  expect(record.draft.feeMode).toBeUndefined();
});

test('a description stops Next until the office is named, and its subject is kept', async () => {
  const services = await renderApp({ path: 'draft' });
  await describeProblem('potholes');
  await press(/Municipal Corporation or Council/);
  expect(getFieldValue('Public authority')).toBe('');
  await press('Next');
  expectTexts('Step 1 of 4', /Which Municipal Corporation or Council\? Type its name/);
  await enterText('Public authority', 'pune mun');
  await press(/^Pune Municipal Corporation/);
  await press('Next');
  expect(await readDraft(services)).toMatchObject({
    authorityName: 'Pune Municipal Corporation',
    title: expect.stringMatching(/^Road/),
    stateCode: 'MH',
    draft: { step: 2, pioDesignation: 'Executive Engineer' },
  });
});

test('a generic office stops Next until it has a location', async () => {
  const services = await renderApp({ path: 'draft' });
  await describeProblem('driving licence not received');
  await press(/Regional Transport Office/);
  expect(getFieldValue('Public authority')).toBe('Regional Transport Office');
  await press('Next');
  expectTexts(/^Say where the office is/);
  await enterText('Which village, town, district or branch?', 'Gaya');
  await press('Next');
  expect(await readDraft(services)).toMatchObject({
    authorityName: 'Regional Transport Office, Gaya',
    draft: { step: 2 },
  });
});

test('choosing Delhi for a police office addresses the central Delhi Police', async () => {
  const services = await renderApp({ path: 'draft' });
  await describeProblem('police not giving FIR copy');
  await press(/District Police Office/);
  await enterText('Which village, town, district or branch?', 'Rohini');
  await press(/^State or union territory/);
  await press('Delhi', 'radio');
  expect(await readDraft(services)).toMatchObject({
    authorityName: 'Delhi Police, Rohini',
    level: 'central',
    draft: { pioDesignation: 'Additional Deputy Commissioner of Police' },
  });
  await press('State', 'radio');
  expect(await readDraft(services)).toMatchObject({
    authorityName: 'District Police Office, Rohini',
    title: expect.stringContaining('FIR'),
    level: 'state',
    draft: { pioDesignation: 'Deputy Superintendent of Police' },
  });
});

test('choosing Delhi keeps a typed designation', async () => {
  await renderApp({ path: 'draft' });
  await describeProblem('police not giving FIR copy');
  await press(/District Police Office/);
  await enterText(DESIGNATION_LABEL, 'DCP Rohini');
  await press(/^State or union territory/);
  await press('Delhi', 'radio');
  expect(getFieldValue('Public authority')).toBe('Delhi Police');
  expect(getFieldValue(DESIGNATION_LABEL)).toBe('DCP Rohini');
});

test('a typed title outlasts naming the described office and choosing another', async () => {
  await renderApp({ path: 'draft' });
  await describeProblem('potholes');
  await press(/Municipal Corporation or Council/);
  await enterText('Name for this case (optional)', 'My lane');
  await enterText('Public authority', 'pune mun');
  await press(/^Pune Municipal Corporation/);
  await describeProblem('pf withdrawal');
  await press(new RegExp(EPFO_NAME));
  expect(getFieldValue('Name for this case (optional)')).toBe('My lane');
});

test('typed text is replaced only after confirmation', async () => {
  await renderApp({ path: 'draft' });
  await enterText('Public authority', 'PF office near the station');
  await enterText('Name for this case (optional)', 'My savings');
  for (const [answer, expected] of [
    ['Keep mine', 'PF office near the station'],
    ['Replace', EPFO_NAME],
  ]) {
    await describeProblem('pf withdrawal');
    await press(new RegExp(EPFO_NAME));
    await advanceTime(500);
    await press(answer);
    expect(getFieldValue('Public authority')).toBe(expected);
  }
  expect(getFieldValue('Name for this case (optional)')).toBe('My savings');
});

test('a short name is completed, and a subject is found by category', async () => {
  await renderApp({ path: 'draft' });
  await enterText('Public authority', 'bescom');
  await press(/Bangalore Electricity/);
  expectTexts('Karnataka');
  await press('Browse subjects');
  await press(/Work and pensions/);
  await press(/PF withdrawal or transfer/);
  expect(getFieldValue('Public authority')).toBe(EPFO_NAME);
});

test.each([
  ['High Court, Indore', 'state', /Courts make their own/, /₹_{10}/],
  ['Lok Sabha Secretariat', 'central', /Legislatures make their own/, /₹_{10}/],
  ['Election Commission of India', 'central', /not on the national portal/, /₹10/],
])('%s gets no ordinary portal', async (authorityName, level, notice, expectedFee) => {
  await renderDraft({}, { authorityName, level, stateCode: 'MP' });
  expectTexts(notice);
  expect(screen.queryByText(/^Open the .* portal|^Portal text/)).toBeNull();
  await press('Copy');
  expect(setStringAsync.mock.lastCall[0]).toMatch(expectedFee);
});
