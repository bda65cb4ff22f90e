import { describe, expect, test } from 'vitest';

import { PAYMENT_MODES } from '../../src/cases/feeModes';
import { LANGUAGES } from '../../src/language';
import { formatRupees } from '../../src/letters/formatRupees';
import { BLANK } from '../../src/letters/letter';
import { renderLetterText } from '../../src/letters/renderText';
import { buildRequestLetter } from '../../src/letters/requestLetter';
import { buildCase } from '../cases/caseFixtures';
import { createContext, UNKNOWN_FEES } from './letterFixtures';

function renderRequest(fields, fees) {
  return renderLetterText(buildRequestLetter(buildCase([], fields), createContext('03-01', fees)));
}

test('the request has every part that an office expects', () => {
  const draft = {
    officeAddress: 'Rail Bhavan\nNew Delhi',
    place: 'Lucknow',
    email: 'asha@example.org',
    feeMode: 'postalOrder',
    feeInstrumentNumber: '52F 123456',
  };
  expect(renderRequest({ draft })).toMatchInlineSnapshot(`
    "To
    The Central Public Information Officer
    Ministry of Railways
    Rail Bhavan
    New Delhi

    Subject: Request for information under section 6(1) of the Right to Information Act, 2005

    Sir/Madam,

    I am a citizen of India. Under section 6(1) of the Right to Information Act, 2005, I request the following information.

    Information sought:

    1. Provide a copy of the sanction order.

    The application fee of ₹10 is enclosed by Indian Postal Order No. 52F 123456, payable to the Accounts Officer.

    If any of this information is held by another public authority, please transfer the request, or that part of it, within five days under section 6(3), and inform me. Please send the information to the address below, with the name and address of the First Appellate Authority.

    Enclosures:

    1. Indian Postal Order No. 52F 123456 for ₹10

    Yours faithfully,

    Asha Verma
    12 Gandhi Marg
    Lucknow 226001
    Email: asha@example.org

    Place: Lucknow
    Date: 1 March 2026"
  `);
});

describe.each(LANGUAGES)('in %s', (language) => {
  test.each([...PAYMENT_MODES, undefined])(
    'fee mode %s states the amount, or a blank if unknown',
    (feeMode) => {
      const fields = { level: 'state', draft: { language, feeMode } };
      expect(renderRequest(fields)).toContain('₹10');
      const text = renderRequest(fields, UNKNOWN_FEES);
      expect(text).toContain(`₹${BLANK}`);
      expect(text).not.toMatch(/₹10|Accounts Officer|लेखा अधिकारी|Central|केन्द्रीय|undefined|null/);
    },
  );

  test('S8: a BPL request claims exemption, lists the proof and mentions no payment', () => {
    const text = renderRequest({ draft: { language, bpl: true, feeMode: 'postalOrder' } });
    expect(text).toContain('7(5)');
    expect(text).toMatch(/^1\. .*(BPL|बीपीएल)/m);
    expect(text).not.toContain('₹');
  });

  test('S16: the letter states the urgency in its subject and gives the reason', () => {
    const text = renderRequest({
      lifeOrLiberty: true,
      draft: { language, lifeOrLibertyReason: 'My pension has stopped.' },
    });
    expect(text).toMatch(/^(Subject|विषय):.* 48 /m);
    expect(text).toMatch(/7\(1\).*\n.*My pension has stopped\./);
  });
});

test("the Hindi request does not mark the writer's gender", () => {
  const text = renderRequest({ lifeOrLiberty: true, draft: { language: 'hi', bpl: true } });
  expect(text).toContain('धारा 6(3)');
  expect(text).not.toMatch(/(ता|ती|रहा|रही) हूँ|भवदीय|(का|की) नागरिक /);
});

test.each([
  ['Executive Engineer', 'To\nThe Central Public Information Officer\nExecutive Engineer\n'],
  ['CPIO (Pensions)', 'To\nCPIO (Pensions)\nMinistry'],
])('the designation %s names the information officer once', (pioDesignation, expected) => {
  expect(renderRequest({ draft: { pioDesignation } })).toContain(expected);
});

test('blank questions take no number', () => {
  const questions = ['First', ' ', 'Second\n\n1. part'].map((text) => ({ id: text, text }));
  expect(renderRequest({ draft: { questions } })).toContain('1. First\n2. Second\n   1. part\n\n');
});

test('amounts use Indian grouping', () => {
  expect([10, 12.5, 125_000].map(formatRupees)).toEqual(['₹10', '₹12.50', '₹1,25,000']);
});
