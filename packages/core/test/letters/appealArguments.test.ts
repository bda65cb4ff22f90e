import { expect, test } from 'vitest';

import { REFUSAL_GROUNDS } from '../../src/cases/refusalGrounds';
import { LANGUAGES } from '../../src/language';
import { formatCitation } from '../../src/letters/appealArguments';
import { applyFeeDetails, findInvalidFeeDetails } from '../../src/letters/feeDetails';
import { validateFirstAppealExport } from '../../src/letters/firstAppealForm';
import { GROUND_RULES } from '../../src/letters/groundRules';
import { buildCase, createNow } from '../cases/caseFixtures';
import { renderFollowUp } from './letterFixtures';

const RECEIVED = ['received', '05-01'];

/** One question for each of `outcomes`; an undefined outcome is an unmarked question. */
function buildReviewedCase(outcomes, language = 'en') {
  const questions = outcomes.map((_, index) => ({ id: `q${index}`, text: `Record ${index + 1}` }));
  return buildCase([RECEIVED, ['replied', '05-20', { outcome: 'partlySupplied' }]], {
    draft: { questions, language },
    questionOutcomes: Object.fromEntries(outcomes.map((outcome, index) => [`q${index}`, outcome])),
  });
}

function createRefusal(...grounds) {
  return { status: 'refused', grounds };
}

test('only unanswered questions are listed, under their own numbers, and grouped by ground', () => {
  const record = buildReviewedCase([
    { status: 'answered' },
    createRefusal('8(1)(h)'),
    undefined,
    createRefusal('8(1)(j)', '8(1)(h)'),
    { status: 'unanswered' },
  ]);
  const text = renderFollowUp('firstAppeal', record, '05-25');
  expect(text).toContain(
    'Information sought:\n\n2. Record 2\n3. Record 3\n4. Record 4\n5. Record 5',
  );
  expect(text.match(/Questions? [\d, ]+: \S+ \S+/g)).toEqual([
    'Questions 2, 4: Section 8(1)(h)',
    'Question 4: Section 8(1)(j)',
    'Question 3: The information',
    'Question 5: The reply',
  ]);
  expect(text.match(/section 19\(5\)/g)).toHaveLength(1);
  expect(text).toMatch(/cites sections 8\(1\)\(h\), 8\(1\)\(j\)\.[^]*not in dispute: No\. 1\./);
});

test.each(REFUSAL_GROUNDS)(
  '%s is argued with its section and decision in each language',
  (ground) => {
    const { section, precedentId } = GROUND_RULES[ground];
    for (const language of LANGUAGES) {
      const text = renderFollowUp(
        'firstAppeal',
        buildReviewedCase([createRefusal(ground)], language),
        '05-25',
      );
      const [argument] = text.match(/^1\. (Question|प्रश्न) 1:.*/m);
      expect(argument).toContain(section);
      expect(argument.includes(' v. ')).toBe(precedentId !== undefined);
      if (precedentId) expect(argument).toContain(formatCitation(precedentId, language));
    }
  },
);

test('section 8(1)(j) is answered from section 8(2), without the words removed in 2025', () => {
  const text = renderFollowUp(
    'firstAppeal',
    buildReviewedCase([createRefusal('8(1)(j)')]),
    '05-25',
  );
  expect(text).toContain('section 8(2)');
  expect(text).not.toMatch(/Parliament|public activity|unwarranted|larger public interest| v\. /);
});

test.each([
  ['8(1)(i)', 'en', /Secretaries and other officers.*another exemption/],
  ['8(1)(i)', 'hi', /सचिवों और अन्य अधिकारियों.*अन्य छूट/],
  ['24', 'en', /furnish to the Central Government.*Commission’s approval/],
  ['24', 'hi', /केंद्र सरकार को दी गई सूचना.*आयोग के अनुमोदन/],
  ['7(9)', 'en', /divert resources or harm the record/],
  ['7(9)', 'hi', /संसाधन.*या अभिलेख को नुकसान/],
])('section %s is stated with its limits in %s', (ground, language, expected) => {
  const record = buildReviewedCase([createRefusal(ground)], language);
  expect(renderFollowUp('firstAppeal', record, '05-25')).toMatch(expected);
});

test('the officer is not asked to prove that the body is outside section 2(h)', () => {
  const record = buildReviewedCase([createRefusal('notPublicAuthority')]);
  const text = renderFollowUp('firstAppeal', record, '05-25');
  expect(text).toContain('this body meets at least one of these tests');
  expect(text).not.toMatch(/19\(5\)|does not show/);
});

test('a fully answered request has no ground of appeal', () => {
  expect(
    validateFirstAppealExport(buildReviewedCase([{ status: 'answered' }]), createNow('05-25')),
  ).toEqual([{ code: 'groundRequired' }]);
});

test('a case without questions argues the grounds of its reply', () => {
  const record = buildCase([RECEIVED, ['replied', '05-20', { refusalGrounds: ['notTraceable'] }]], {
    draft: { questions: [] },
    particulars: { requestSummary: 'The lease file.' },
  });
  expect(renderFollowUp('firstAppeal', record, '05-25')).toMatch(
    /The lease file\.[^]*1\. That a record cannot be traced[^]*Direct a thorough search/,
  );
});

test('S7: an excessive fee is argued with its calculation, but never at an unknown rate', () => {
  const demand = { amountInr: 19000, pageCount: 120, hasUnlistedCharges: true };
  const record = buildCase([RECEIVED, ['feeDemanded', '05-20', demand], ['feePaid', '05-22']]);
  expect(renderFollowUp('firstAppeal', record, '05-25')).toMatch(
    /120 pages × ₹2 = ₹240\. The demand exceeds this by ₹18,760\..*staff time[^]*above the prescribed fee be refunded/,
  );
  const unknownRate = { copyFeePerPage: { value: null, confidence: 'unknown' } };
  expect(renderFollowUp('firstAppeal', record, '05-25', unknownRate)).not.toContain('₹240');
});

test('the figures of a fee notice are read as people type them', () => {
  const details = {
    amountInr: 'Rs. 19,000/-',
    pageCount: '१२०',
    otherChargesInr: ' ',
    hasUnlistedCharges: false,
  };
  expect(applyFeeDetails({}, details)).toEqual({
    amountInr: 19000,
    pageCount: 120,
    hasUnlistedCharges: false,
  });
  expect(findInvalidFeeDetails({ ...details, amountInr: '-5', pageCount: '1.5' })).toEqual([
    'amountInr',
    'pageCount',
  ]);
});
