import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { PdfTooLargeError } from '@/services/platform/PdfTooLargeError';

import { buildCase } from '../fixtures/storedData';
import { expectTexts } from '../support/queries';
import { advanceTime, enterText, press, renderApp } from '../support/renderApp';
import { buildQuestions, chooseState, renderDraft } from '../support/wizard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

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
