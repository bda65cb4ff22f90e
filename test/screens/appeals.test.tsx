import { screen } from '@testing-library/react-native';

import { buildCase } from '../fixtures/storedData';
import { renderCaseDetail } from '../support/caseDetail';
import { advanceTime, enterText, press, renderApp } from '../support/renderApp';

const APPEALED = [
  { type: 'received', date: '2026-02-02' },
  { type: 'replied', date: '2026-03-02', outcome: 'refused' },
  { type: 'firstAppealFiled', date: '2026-03-16' },
];
const ALLOWED = [
  ...APPEALED,
  {
    type: 'firstAppealDecided',
    date: '2026-05-04',
    outcome: 'allowed',
    complianceDate: '2026-05-19',
  },
];

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function getSharedText({ documentExporter }) {
  return documentExporter.shareText.mock.lastCall?.[0];
}

async function shareAppeal(services) {
  await press('Preview appeal letter');
  await press('Share');
  return getSharedText(services);
}

describe('after the reply', () => {
  const events = APPEALED.slice(0, 2);

  test('outcomes marked on the case and in the builder decide what the appeal argues', async () => {
    const questions = ['Sanction order', 'Inquiry report', 'Release dates'].map((text) => ({
      id: text,
      text,
    }));
    const { services } = await renderCaseDetail({
      now: '2026-03-10T10:00',
      events,
      draft: { questions },
    });
    await press('Question 1: Choose');
    await press('Answered', 'radio');
    await press('Question 2: Choose');
    await press('Refused', 'radio');
    await press('Section 8(1)(h)', 'checkbox');
    await press('Done');
    await press('Draft first appeal');
    await screen.findByText('Grounds of appeal');
    await press('Question 3: Choose');
    await press('Incomplete', 'radio');
    await expectText('2 selected');
    expect(screen.getByRole('link', { name: /Bhagat Singh/ })).toBeOnTheScreen();
    const text = await shareAppeal(services);
    expect(text).toMatch(
      /Question 2: Section 8\(1\)\(h\).*146 \(2008\) DLT 385.*\n.*Question 3: The information supplied is incomplete/,
    );
    expect(text).not.toContain('Sanction order');
  });

  test('the clause of a whole refusal is chosen once for all questions', async () => {
    const questions = ['Sanction order', 'Inquiry report'].map((text) => ({ id: text, text }));
    const { services } = await renderCaseDetail({
      now: '2026-03-10T10:00',
      events,
      draft: { questions },
    });
    await press('Draft first appeal');
    await press(/What reason was given/);
    await press('Section 8(1)(h)', 'checkbox');
    await press('Done');
    expect(await shareAppeal(services)).toMatch(/Questions 1\D+2: Section 8\(1\)\(h\)/);
  });

  test('a case without questions takes the clause from its reply', async () => {
    const { services } = await renderCaseDetail({
      now: '2026-03-10T10:00',
      events,
      draft: { questions: [] },
    });
    await press(/What reason was given/);
    await press('Section 8(1)(j)', 'checkbox');
    await press('Done');
    await press('Draft first appeal');
    await enterText('What you asked for (optional)', 'The muster rolls for 2025.');
    expect(await shareAppeal(services)).toMatch(/The muster rolls for 2025\.[^]*section 8\(2\)/);
  });

  test('S7: 120 pages cost ₹240, and the appeal due on 19 June shows the calculation', async () => {
    const { services } = await renderCaseDetail({
      now: '2026-05-21T10:00',
      events: [
        { type: 'received', date: '2026-05-01' },
        { type: 'feeDemanded', date: '2026-05-20', amountInr: 19000 },
      ],
    });
    await press('Check the amount');
    await enterText('Number of pages', 'many');
    await press('Save');
    await expectText('Enter a whole number, such as 120.');
    await enterText('Number of pages', '120');
    await press('It charges for staff time', 'checkbox');
    await press('Save');
    await expectText(/120 pages × ₹2 = ₹240.*The central rules have none for staff time/s);
    await press('Draft first appeal');
    await expectText('Appeal by 19 Jun');
    expect(await shareAppeal(services)).toContain(
      '120 pages × ₹2 = ₹240. The demand exceeds this by ₹18,760.',
    );
  });

  test('S8: a demand on a BPL applicant is flagged under section 7(5)', async () => {
    const { services } = await renderCaseDetail({
      now: '2026-06-16T10:00',
      draft: { bpl: true },
      events: [
        { type: 'received', date: '2026-06-01' },
        { type: 'feeDemanded', date: '2026-06-15', amountInr: 600 },
      ],
    });
    await expectText('You do not owe this fee');
    await press('Draft first appeal');
    await expectText('Appeal by 15 Jul');
    expect(await shareAppeal(services)).toMatch(/proviso to section 7\(5\)[^]*\(BPL\) card/);
  });

  test.each([
    ['request', [], 'Annexure A', 'Application fee ₹10 or ₹30'],
    [
      'firstAppeal',
      [
        { type: 'filed', date: '2026-01-02' },
        { type: 'replied', date: '2026-01-28', outcome: 'refused' },
      ],
      'Annexure B',
      'Appeal fee ₹20 or ₹50',
    ],
  ])(
    'S18: Maharashtra’s %s names its form, fee and rules',
    async (kind, caseEvents, formName, fee) => {
      const record = buildCase({
        level: 'state',
        stateCode: 'MH',
        events: caseEvents,
        draft: { feeMode: 'courtFeeStamp' },
      });
      await renderApp({
        path: `letters/road-repair/${kind}`,
        now: '2026-02-01T10:00',
        cases: [record],
      });
      await expectText(`Prescribed form: ${formName}`);
      await expectText(fee);
      await expectText(/Maharashtra Right to Information Rules, 2005.*checked on \d+ \w+ \d{4}/);
      if (kind === 'request') return expectText(/paid by the court-fee stamp/);
      await press('Change the grounds or details');
      await expectText('Appeal by 27 Feb');
    },
  );
});

describe('after the first appeal', () => {
  test('S12: before 1 May a second appeal is flagged as premature and not exported', async () => {
    const { services } = await renderCaseDetail({ now: '2026-04-30T10:00', events: APPEALED });
    await press('Draft second appeal');
    await expectText(/too early for a second appeal.*from 1 May 2026/);
    await expectText('Appeal by 14 Jul');
    await expectText(/29 Jul/);
    expect(await shareAppeal(services)).toBeUndefined();
    await expectText('The letter is not ready');
  });

  test('S13: an ignored order leads to a complaint, which warns that it cannot order disclosure', async () => {
    const { services } = await renderCaseDetail({ now: '2026-05-20T10:00', events: ALLOWED });
    await expectText('File a second appeal by 2 Aug');
    await press('Complaint');
    await expectText('A complaint cannot get you the information');
    await press('Preview complaint');
    await press('Share');
    await press('Continue');
    await advanceTime(500);
    expect(getSharedText(services)).toMatch(
      /^To\nCentral Information Commission[^]*Section 18\(1\)\(f\)/,
    );
  });

  test('S13: the letter about the order is written from the Letters tab and kept when sent', async () => {
    const { readCase } = await renderCaseDetail({
      now: '2026-05-20T10:00',
      events: ALLOWED,
      tab: 'letters',
    });
    await press(/Letter about an order not obeyed/);
    await expectText(/does not extend the last day for a second appeal, 2 August 2026/);
    await press('Preview letter');
    await press(/Mark as filed/);
    await press('Save');
    await expectText(/^This is the letter as filed on 20 May 2026/);
    expect(readCase().filedLetters).toMatchObject([
      { kind: 'nonCompliance', text: expect.stringContaining('by 19 May 2026') },
    ]);
  });

  test('S14: a returned appeal is due on 30 August again, and a checklist precedes its export', async () => {
    const { services, readCase } = await renderCaseDetail({
      now: '2026-07-28T10:00',
      events: [
        ...APPEALED,
        { type: 'firstAppealDecided', date: '2026-06-01', outcome: 'dismissed' },
        { type: 'secondAppealFiled', date: '2026-07-10' },
        { type: 'secondAppealReturned', date: '2026-07-27' },
      ],
    });
    await expectText('File the second appeal again by 30 Aug');
    await press('Draft second appeal');
    expect(await screen.findByLabelText('PIO you wrote to')).toHaveDisplayValue(/Nirman Bhawan/);
    await press('I am attaching translations', 'checkbox');
    await press('Preview appeal letter');
    expect(await screen.findByRole('link', { name: /cic\.gov\.in/ })).toBeOnTheScreen();
    for (const name of [
      /signature/,
      /the request/,
      /the reply/,
      /the first appeal/,
      /order/,
      /Index/,
    ])
      await press(name, 'checkbox');
    expect(readCase().checkedItems.secondAppeal).toHaveLength(6);
    await press('Share');
    expect(getSharedText(services)).toBeUndefined();
    await press('Continue');
    await advanceTime(500);
    expect(getSharedText(services)).toMatch(
      /came back from the registry on 27 July 2026[^]*Translations of the documents/,
    );
  });
});
