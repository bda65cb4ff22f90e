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

test('acceptance 4: step 2 asks for a question, and the draft resumes there', async ({ page }) => {
  const question = 'Provide a copy of the refund file.';
  async function expectResumedDraft() {
    await press(page, 'Draft request');
    await expect(getVisibleText(page, 'Step 2 of 4')).toBeVisible();
    await expect(page.getByLabel('Question 1', { exact: true })).toHaveValue(question);
  }

  await openApp(page);
  await press(page, 'Draft request');
  await enterText(page, 'Public authority', 'Ministry of Railways');
  await press(page, 'Next');
  await press(page, 'Next');
  await expect(getVisibleText(page, 'Add at least one question.')).toBeVisible();
  await enterText(page, 'Question 1', question);
  await press(page, 'Save and close');
  await expectResumedDraft();

  await press(page, 'Go back');
  await press(page, 'Go back');
  await expectResumedDraft();

  await page.goto('/');
  await expectResumedDraft();
});

test('a new question takes the focus, and Next scrolls to the first error', async ({ page }) => {
  const questions = Array.from({ length: 19 }, (_, index) => ({
    id: `question-${index}`,
    text: 'x'.repeat({ 6: 501, 15: 502 }[index] ?? 400),
  }));
  await openApp(page, {
    path: 'draft/road-repair',
    cases: [buildCase({ draft: { step: 2, questions } })],
  });
  await press(page, 'Add question');
  await expect(page.getByLabel('Question 20', { exact: true })).toBeFocused();
  await expect(page.getByText('this one has 501')).not.toBeInViewport();
  await press(page, 'Next');
  await expect(page.getByText('this one has 501')).toBeInViewport();
});

const S4_VARIANTS = [
  {
    languageName: 'English',
    labels: en,
    authority: 'Ministry of Railways',
    question: 'Provide a copy of the file on my refund claim.',
    applicantName: 'Asha Verma',
    dates: { estimate: '15 Apr', reply: '18 Apr', appeal: '18 May', decision: '19 May' },
    expectedPhrases: [
      '16 March 2026',
      '19 March 2026',
      '18 April 2026',
      'section 7(2)',
      'section 19(1)',
    ],
  },
  {
    languageName: 'हिन्दी',
    labels: hi,
    authority: 'रेल मंत्रालय',
    question: 'मेरे धनवापसी दावे की फ़ाइल की प्रति दें।',
    applicantName: 'आशा वर्मा',
    dates: { estimate: '15 अप्रैल', reply: '18 अप्रैल', appeal: '18 मई', decision: '19 मई' },
    expectedPhrases: ['16 मार्च 2026', '19 मार्च 2026', '18 अप्रैल 2026', 'धारा 7(2)', 'धारा 19(1)'],
  },
];

for (const { languageName, labels, dates, expectedPhrases, ...input } of S4_VARIANTS) {
  test(`S4: a new user goes from onboarding to the appeal's PDF, offline, in ${languageName}`, async ({
    page,
  }) => {
    const { appeals, common, deadlines, events, home, letters, nextStep, settings, wizard } =
      labels;
    await openApp(page, { profile: null, now: '2026-03-16T10:00' });
    await goOffline(page);
    await press(page, languageName, 'radio');
    await press(page, settings.onboarding.acknowledge, 'checkbox');
    await press(page, common.action.continue);

    await press(page, home.shortcut.draftRequest);
    await enterText(page, wizard.authority.name, input.authority);
    await press(page, common.action.next);
    await enterText(page, wizard.questions.label.replace('{{number}}', '1'), input.question);
    await press(page, common.action.next);
    await enterText(page, letters.applicant.name, input.applicantName);
    await enterText(page, letters.applicant.address, '14 Station Road, Indore 452001');
    await press(page, common.action.next);
    await press(page, letters.export.sharePdf);
    expect(await getExportedHtml(page)).toContain(input.question);
    await press(page, wizard.finish);

    await press(page, events.type.filed.action);
    await enterText(page, events.type.filed.date, '2026-03-16');
    await press(page, common.action.save);
    await page.getByRole('button', { name: deadlines.addReceipt }).waitFor();
    await expect(getVisibleText(page, dates.estimate)).toBeVisible();

    await page.clock.setSystemTime(new Date('2026-04-19T10:00+05:30'));
    await page.clock.fastForward('01:00');
    await press(page, deadlines.addReceipt);
    await enterText(page, events.type.received.date, '2026-03-19');
    await press(page, common.action.save);
    await expect(getVisibleText(page, '7(2)')).toBeVisible();
    await expect(getVisibleText(page, dates.reply)).toBeVisible();

    await press(page, nextStep.action.firstAppeal);
    await expect(page.getByRole('heading', { name: dates.appeal })).toBeVisible();
    await press(page, appeals.kind.firstAppeal.preview);
    await press(page, letters.export.sharePdf);
    await expect(page.getByTitle('rti-first-appeal-2026-04-19.pdf')).toBeAttached();
    const html = await getExportedHtml(page);
    for (const phrase of [...expectedPhrases, ...Object.values(input)])
      expect(html).toContain(phrase);

    await press(page, common.action.goBack);
    await press(page, common.action.goBack);
    await press(page, events.type.firstAppealFiled.action);
    await press(page, common.action.save);
    await expect(page.getByTestId('deadline-firstAppealDecision')).toContainText(dates.decision);
  });
}
