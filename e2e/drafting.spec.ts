import * as en from '../src/i18n/locales/en';
import * as hi from '../src/i18n/locales/hi';
import { buildCase } from '../test/fixtures/storedData';
import {
  enterText,
  expect,
  getExportedHtml,
  getVisibleText,
  goOffline,
  openApp,
  press,
  test,
} from './support/app';

const MAX_REQUEST_TAP_COUNT = 15;
const MAX_APPEAL_TAP_COUNT = 4;
const UAN = '100200300400';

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

async function tapAndEnterText(page, label, text) {
  await page.getByLabel(label, { exact: true }).click();
  await enterText(page, label, text);
}

/** From the onboarding screen to the review step. */
async function draftProvidentFundRequest(page, { labels, authorityName, blankLabels }) {
  const { common, drafting, home, letters, settings } = labels;
  await press(page, settings.onboarding.acknowledge, 'checkbox');
  await press(page, common.action.continue);
  await press(page, home.shortcut.draftRequest);
  await tapAndEnterText(page, drafting.finder.label, 'pf ka paisa nahi aaya');
  await press(page, new RegExp(authorityName));
  await press(page, drafting.template.offer);
  await tapAndEnterText(page, blankLabels.uan, UAN);
  await tapAndEnterText(page, blankLabels.claimDate, '2026-01-05');
  await press(page, drafting.template.apply);
  await press(page, common.action.next);
  await tapAndEnterText(page, letters.applicant.name, 'Asha Verma');
  await tapAndEnterText(page, letters.applicant.address, '14 Station Road, Indore 452001');
  await press(page, common.action.next);
}

const VARIANTS = [
  {
    languageName: 'English',
    labels: en,
    authorityName: 'Provident Fund Organisation',
    blankLabels: { uan: 'Universal Account Number (UAN)', claimDate: 'Date of claim' },
    expectedDate: '5 January 2026',
  },
  {
    languageName: 'हिन्दी',
    labels: hi,
    authorityName: 'कर्मचारी भविष्य निधि संगठन',
    blankLabels: { uan: 'यूनिवर्सल खाता संख्या (UAN)', claimDate: 'दावे की तारीख' },
    expectedDate: '5 जनवरी 2026',
  },
];

for (const variant of VARIANTS) {
  const { languageName, labels, authorityName, expectedDate } = variant;
  test(`a first request from a template takes at most ${MAX_REQUEST_TAP_COUNT} taps, offline, in ${languageName}`, async ({
    page,
  }) => {
    await openApp(page, { profile: null });
    await goOffline(page);
    const tapCounter = await createTapCounter(page);
    await press(page, languageName, 'radio');
    await draftProvidentFundRequest(page, variant);
    for (const phrase of [authorityName, expectedDate, UAN])
      await expect(getVisibleText(page, phrase)).toBeVisible();
    await press(page, labels.wizard.finish);
    await expect(
      page.getByRole('button', { name: labels.events.type.filed.action, exact: true }),
    ).toBeVisible();
    await expectTapCountWithin(tapCounter, MAX_REQUEST_TAP_COUNT);
  });
}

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
  await draftProvidentFundRequest(page, VARIANTS[0]);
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
