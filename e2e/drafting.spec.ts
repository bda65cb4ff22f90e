import * as en from '../src/i18n/locales/en';
import * as hi from '../src/i18n/locales/hi';
import { buildCase } from '../test/fixtures/storedData';
import { enterText, expect, getExportedHtml, goOffline, openApp, press, test } from './support/app';
import { draftFirstRequest, FORM_INPUT } from './support/firstRequest';

const MAX_REQUEST_TAP_COUNT = 15;
const MAX_APPEAL_TAP_COUNT = 4;
const PROVIDENT_FUND_REQUEST = { subjectId: 'epf-withdrawal', problem: 'pf ka paisa nahi aaya' };
/** The example of the `uan` blank, which `draftFirstRequest` types. */
const UAN = '100234567891';

function createTapCounter(page) {
  return page.evaluateHandle(() => {
    const counter = { count: 0 };
    window.addEventListener('pointerdown', () => (counter.count += 1), true);
    return counter;
  });
}

async function expectTapCountWithin(tapCounter, maxTapCount) {
  const { count } = await tapCounter.jsonValue();
  expect(count).toBeGreaterThan(0);
  expect(count).toBeLessThanOrEqual(maxTapCount);
}

const FIRST_REQUESTS = [
  {
    ...PROVIDENT_FUND_REQUEST,
    language: 'en',
    expectedPhrases: ['Provident Fund Organisation', '5 January 2026', UAN],
  },
  {
    ...PROVIDENT_FUND_REQUEST,
    language: 'hi',
    expectedPhrases: ['कर्मचारी भविष्य निधि संगठन', '5 जनवरी 2026', UAN],
  },
  {
    subjectId: 'ration-card',
    problem: 'राशन कार्ड नहीं बना',
    language: 'hi',
    expectedPhrases: [`, ${FORM_INPUT.officeLocation}`, '5 जनवरी 2026', 'नकद'],
  },
  {
    subjectId: 'state-service-matter',
    language: 'en',
    expectedPhrases: [FORM_INPUT.officeName, '5 January 2026', 'cash'],
  },
  // The worst case: browsing, a choice of offices, four blanks, a location, a state and a fee mode.
  {
    subjectId: 'land-record',
    language: 'hi',
    expectedPhrases: [`, ${FORM_INPUT.officeLocation}`, '5 जनवरी 2026', 'नकद'],
  },
];

for (const { expectedPhrases, ...request } of FIRST_REQUESTS) {
  const { subjectId, language } = request;
  test(`the PDF of a first request from ${subjectId} takes at most ${MAX_REQUEST_TAP_COUNT} taps, offline, in ${language}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, { profile: null });
    await goOffline(page);
    const tapCounter = await createTapCounter(page);
    await draftFirstRequest(page, request);
    await press(page, { en, hi }[language].letters.export.sharePdf);
    await expect(page.getByTitle('rti-request-2026-04-19.pdf')).toBeAttached();
    const html = await getExportedHtml(page);
    const { officeAddress, applicantName, place, address } = FORM_INPUT;
    for (const phrase of [...expectedPhrases, officeAddress, applicantName, place, address])
      expect(html).toContain(phrase);
    await expectTapCountWithin(tapCounter, MAX_REQUEST_TAP_COUNT);
  });
}

test('a refused date scrolls into view', async ({ page }) => {
  const text = '[[Date of claim]] [[Village]] [[District]] [[Branch]] [[Account]] [[Receipt]]';
  const record = buildCase({ draft: { step: 2, questions: [{ id: 'question-1', text }] } });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { path: `draft/${record.id}`, cases: [record] });
  await press(page, en.drafting.blanks.fill);
  await enterText(page, 'Date of claim', '15.8.85');
  await enterText(page, 'Receipt', '42');
  const error = page.getByText('15 August 2085 is in the future');
  await expect(error).not.toBeInViewport();
  await press(page, en.common.action.done);
  await expect(error).toBeInViewport();
});

test(`the appeal PDF of an overdue case takes at most ${MAX_APPEAL_TAP_COUNT} taps from Home, offline`, async ({
  page,
}) => {
  const record = buildCase({ events: [{ type: 'filed', date: '2026-03-01', method: 'post' }] });
  await openApp(page, { cases: [record], now: '2026-04-19T10:00' });
  await goOffline(page);
  const tapCounter = await createTapCounter(page);
  await press(page, new RegExp(record.title));
  await press(page, en.nextStep.action.firstAppeal);
  await press(page, en.appeals.kind.firstAppeal.preview);
  await press(page, en.letters.export.sharePdf);
  await expect(page.getByTitle('rti-first-appeal-2026-04-19.pdf')).toBeAttached();
  expect(await getExportedHtml(page)).toContain('7(2)');
  await expectTapCountWithin(tapCounter, MAX_APPEAL_TAP_COUNT);
});

test('"pf ka paisa nahi aaya" leads to the PDF of a second appeal, offline', async ({ page }) => {
  const { appeals, common, events, letters, nextStep, wizard } = en;
  async function setDate(date) {
    await page.clock.setSystemTime(new Date(`${date}T10:00+05:30`));
    await page.clock.fastForward('01:00');
  }

  await openApp(page, { profile: null, now: '2026-02-02T10:00' });
  await goOffline(page);
  await draftFirstRequest(page, { ...PROVIDENT_FUND_REQUEST, language: 'en' });
  await press(page, wizard.finish);
  await press(page, events.type.filed.action);
  await press(page, common.action.save);
  await page.getByRole('button', { name: en.deadlines.addReceipt }).waitFor();

  await setDate('2026-03-16');
  await press(page, nextStep.action.firstAppeal);
  await press(page, /^Preview/);
  await page.getByRole('button', { name: letters.filing.markFiled }).click();
  await press(page, common.action.save);
  await expect(page.getByText('letter as filed on 16 March 2026')).toBeVisible();
  await press(page, common.action.goBack);
  await page.getByRole('button', { name: /^Preview/ }).waitFor();
  await press(page, common.action.goBack);

  await setDate('2026-05-20');
  await press(page, nextStep.action.secondAppeal);
  await press(page, /^Preview/);
  await press(page, letters.export.sharePdf);
  await press(page, appeals.checklist.continue);
  await expect(page.getByTitle('rti-second-appeal-2026-05-20.pdf')).toBeAttached();
  const html = await getExportedHtml(page);
  for (const phrase of [
    'Central Information Commission',
    'Provident Fund Organisation',
    '19(3)',
    '2 February 2026',
    '16 March 2026',
    UAN,
  ])
    expect(html).toContain(phrase);
});
