import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { PdfTooLargeError } from '@/services/platform/PdfTooLargeError';

import { buildCase } from '../fixtures/storedData';
import { advanceTime, enterText, press, readStoredCases, renderApp } from '../support/renderApp';
import { buildQuestions, chooseState, renderDraft } from '../support/wizard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const EPFO_NAME = "Employees' Provident Fund Organisation";
// Both pass the Verhoeff check.
const UAN = '100234567898';
const AADHAAR_NUMBER = '234567890124';

async function describeProblem(text) {
  await enterText('Not sure? Describe your problem', text);
  await advanceTime(500);
}

async function enterQuestion(text) {
  await enterText('Question 1', text);
  await advanceTime(1000);
}

async function readDraft(services) {
  await advanceTime(1000);
  return readStoredCases(services).at(-1);
}

function getFieldValue(label) {
  return screen.getByLabelText(label).props.value;
}

function expectTexts(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

describe('authority finder', () => {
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
});

describe('templates', () => {
  test('a used template is no longer offered while the office lacks its location', async () => {
    await renderApp({ path: 'draft' });
    await describeProblem('ration card not issued');
    await press(/District Supply Office/);
    await press('Use ready-made questions');
    await press('Use these questions');
    expectTexts(/Now say where the office is/, 'Which village, town, district or branch?');
    expect(screen.queryByText('Use ready-made questions')).toBeNull();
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
    for (const name of ['PDF', 'Share', 'Copy', /^Portal text fits/]) {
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
});

describe('wording hints', () => {
  const WHY_TITLE = 'Ask for records instead of asking “why”';

  test('a hint waits for a pause, and can be applied, undone and dismissed', async () => {
    await renderDraft({ step: 2 });
    await enterText('Question 1', 'Why was my claim rejected?');
    expect(screen.queryByText(WHY_TITLE)).toBeNull();
    await advanceTime(1000);
    await press('Use this wording');
    expect(getFieldValue('Question 1')).toMatch(/^Provide copies of the file notings/);
    await advanceTime(1000);
    await press('Undo');
    expect(getFieldValue('Question 1')).toBe('Why was my claim rejected?');
    await advanceTime(1000);
    await enterText('Question 1', 'Why was my claim of May rejected?');
    expect(screen.getByRole('button', { name: 'Use this wording' })).toBeDisabled();
    await press('Keep mine');
    await press('Next');
    await press('Back');
    await advanceTime(1000);
    expect(screen.queryByText(WHY_TITLE)).toBeNull();
  });

  test('one tap masks an Aadhaar number and leaves a labelled UAN, which can be kept', async () => {
    await renderDraft({ step: 2 });
    await enterQuestion(`A copy of the ledger of UAN ${UAN}, Aadhaar ${AADHAAR_NUMBER}.`);
    await press('Mask the number');
    await advanceTime(1000);
    expectTexts('Keep this number unless it is your Aadhaar');
    await press('Keep it');
    expect(screen.queryByText('Mask the number')).toBeNull();
    expect(getFieldValue('Question 1')).toContain(
      `${UAN}, Aadhaar XXXXXXXX${AADHAAR_NUMBER.slice(8)}`,
    );
  });
});

describe('how to file', () => {
  test('S15: text that the portal rejects is marked, and goes whole into a PDF', async () => {
    const question = "father's pension; ₹500 पेंशन ".padEnd(500, 'x');
    const { documentExporter } = await renderDraft({
      feeMode: 'online',
      questions: buildQuestions(Array(7).fill(question)),
    });
    await press(/On the portal, attach a PDF/);
    expectTexts(
      /^3,\d{3}\/3,000 characters$/,
      "“ ' ” removed ×7",
      '“;” becomes “,” ×7',
      '“₹” becomes “Rs.” ×7',
      'पेंशन',
    );
    expect(screen.queryByText('Copy portal text')).toBeNull();
    await press('Copy this text');
    expect(setStringAsync.mock.lastCall[0]).toMatch(/^[\w ,.()]{50,150}$/);
    await press('Save the PDF');
    const [{ html, ...options }] = documentExporter.sharePdf.mock.lastCall;
    expect(options).toEqual({ fileName: 'RTI-request.pdf', maxByteCount: 1_000_000 });
    expect(html.split(question.slice(9))).toHaveLength(8);

    documentExporter.sharePdf.mockRejectedValueOnce(new PdfTooLargeError(1_250_000));
    await press('Save the PDF');
    expectTexts(/The PDF is 1.3 MB, and the portal takes 1 MB/);
  });

  test('the portal text has the questions and urgency, without the postal fee', async () => {
    await renderDraft(
      { questions: buildQuestions(['The bill for ₹500.']), lifeOrLibertyReason: 'Surgery is due.' },
      { lifeOrLiberty: true },
    );
    await press(/^Portal text fits/);
    await press('Copy portal text');
    const [text] = setStringAsync.mock.lastCall;
    expect(text).toMatch(/1\. The bill for Rs\. 500\..*Surgery is due\.$/s);
    expect(text).not.toContain('Postal Order');
  });

  test('a first appeal has portal text', async () => {
    await renderApp({
      path: 'letters/road-repair/firstAppeal',
      cases: [buildCase({ events: [{ type: 'filed', date: '2026-03-10' }] })],
    });
    await press(/^Portal text fits/);
    await press('Copy portal text');
    expect(setStringAsync.mock.lastCall[0]).toContain('section 7(2)');
    expect(setStringAsync.mock.lastCall[0]).toMatch(/^[\w\s,.\-()/@:&?\\%]+$/);
  });

  test('S17: a long Karnataka draft gets a warning that does not block, and none as central', async () => {
    const questions = buildQuestions(Array(3).fill('file '.repeat(60)));
    await renderDraft({ step: 2, questions }, { level: 'state', stateCode: 'KA' });
    expectTexts('180 words; the limit is 150 (Karnataka)', /one subject/);
    await press('Review', 'tab');
    expectTexts('Step 4 of 4', /^180 words/);
    await press('Authority', 'tab');
    await press('Central', 'radio');
    await press('Review', 'tab');
    expect(screen.queryByText(/^180 words/)).toBeNull();
    expectTexts('500 words');
  });

  test('S18: a Maharashtra request takes a court-fee stamp, Annexure A and ₹10', async () => {
    await renderDraft({ step: 1 });
    await chooseState('Maharashtra');
    await press('Applicant', 'tab');
    await press(/^Fee mode/);
    await press('Court-fee stamp', 'radio');
    expect(screen.queryByText(/could not confirm/)).toBeNull();
    await press('Next');
    expectTexts(
      /Annexure A/,
      /₹10 under the 2005 rules/,
      /court.fee stamp/,
      /checked on 8 January 2027/,
      'Sources differ: please check',
      'Maharashtra State Information Commission',
    );
  });

  test('Authorities lists 37 jurisdictions, and a page never borrows a central value', async () => {
    await renderApp({ path: 'topic/authorities' });
    await press(/Fees and portals by state/);
    expect(await screen.findAllByText(/^(Central government|State|Union territory)$/)).toHaveLength(
      37,
    );
    await enterText('Search for a state', 'mah');
    await press(/^Maharashtra/);
    await screen.findByText('Annexure B');
    expectTexts('₹20 or ₹50', 'Not known', /Checked on 8 January 2027/);
    expect(screen.queryByText(/Accounts Officer|^rtionline.gov.in$/)).toBeNull();
  });

  test('Search finds a state’s page by its name', async () => {
    await renderApp({ path: 'search' });
    await enterText(/^Search/, 'karnataka fee');
    await advanceTime(500);
    await press(/^Karnataka/);
    expect(await screen.findByText('150 words')).toBeOnTheScreen();
  });
});
