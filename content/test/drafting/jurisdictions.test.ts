import { getPortalAttachment, preparePortalText } from '@arzi/core/drafting/portalText';
import { checkFeeDemand } from '@arzi/core/jurisdictions/feeDemand';
import {
  findJurisdiction,
  getDefaultFeeMode,
  isFeeModeEstablished,
  isKnownAbsent,
  listRuleValues,
} from '@arzi/core/jurisdictions/jurisdiction';
import { formatPayee, getLetterFees } from '@arzi/core/jurisdictions/letterFees';
import { checkWordLimit } from '@arzi/core/jurisdictions/wordLimit';
import { describe, expect, it } from 'vitest';

import { compileJurisdictions } from '../../build/drafting/jurisdictions';
import { context, createEditedContext } from '../support';

const jurisdictions = compileJurisdictions(context);
const union = findJurisdiction(jurisdictions, 'central');
const getState = (code) => findJurisdiction(jurisdictions, 'state', code);
const listCodes = (predicate) =>
  jurisdictions
    .filter(predicate)
    .map(({ code }) => code)
    .sort();

describe('jurisdiction content', () => {
  it('covers the Union, 28 states and 8 territories', () => {
    expect(jurisdictions[0].code).toBe('IN');
    expect(listCodes(({ kind }) => kind === 'state')).toHaveLength(28);
    expect(listCodes(({ kind }) => kind === 'unionTerritory')).toHaveLength(8);
  });

  it('never gives a state request the rules of the Union', () => {
    for (const code of [undefined, null, '', 'XX', 'IN']) expect(getState(code)).toBeUndefined();
    expect(findJurisdiction(jurisdictions, 'central', 'MH')).toBe(union);
    for (const ruleName of ['copyFeePerPage', 'feeModes', 'payee', 'wordLimit', 'rulesTitle']) {
      expect(getState('MN')[ruleName]).toEqual({ value: null, confidence: 'unknown' });
    }
  });

  it('distinguishes "there is none" from "not known"', () => {
    expect(isKnownAbsent(getState('NL').portalUrl)).toBe(true);
    expect(isKnownAbsent(getState('LD').portalUrl)).toBe(false);
    expect(isKnownAbsent(getState('PB').portalUrl)).toBe(false);
  });

  it('links the national portal only where the offices are on it', () => {
    const codes = listCodes((entry) => JSON.stringify(entry).includes('//rtionline.gov.in'));
    expect(codes).toEqual(['AN', 'CH', 'IN', 'PY']);
    expect(getState('CH')).toMatchObject({
      nationalPortalMinistry: 'UT of Chandigarh',
      portalLimits: union.portalLimits,
    });
  });

  it('lowers the confidence of central rules that are only inferred for a territory', () => {
    expect(getState('LA').applicationFee).toEqual({ value: 10, confidence: 'singleSource' });
    expect(getState('LA').commissionName).toEqual(union.commissionName);
    expect(getState('DL').copyFeePerPage).toEqual({ value: 2, confidence: 'confirmed' });
  });

  it('defaults to a postal order only where it is established', () => {
    expect(listCodes((entry) => getDefaultFeeMode(entry) !== 'postalOrder').join(' ')).toBe(
      'AR BR GA JH KL ML MN NL OD SK TN',
    );
    expect(getDefaultFeeMode(undefined)).toBeUndefined();
    expect(isFeeModeEstablished(union, 'courtFeeStamp')).toBe(false);
    expect(isFeeModeEstablished(getState('MN'), 'exempt')).toBe(true);
  });

  it('keeps the alternatives of an unresolved fee and selects none', () => {
    expect(getState('SK').applicationFee.value).toBeNull();
    expect(listRuleValues(getState('SK').applicationFee)).toEqual([100, 10]);
    expect(listRuleValues(getState('BR').firstAppealFee)).toEqual([10, 50]);
  });

  it('gives letters only the fees and payee that a source supports', () => {
    const unknownFees = { applicationFeeInr: null, firstAppealFeeInr: null, payee: null };
    expect(getLetterFees(union, 'R$&D Wing')).toEqual({
      applicationFeeInr: 10,
      firstAppealFeeInr: 0,
      payee: { en: 'the Accounts Officer, R$&D Wing', hi: 'लेखा अधिकारी, R$&D Wing' },
    });
    expect(getLetterFees(getState('AR'), 'Deputy Commissioner')).toEqual(unknownFees);
    expect(getLetterFees(undefined, 'Deputy Commissioner')).toEqual(unknownFees);
    expect(formatPayee(getState('RJ')).en).toBe('the public authority');
  });

  it.each([
    [
      'KA',
      'value: https://rtionline.karnataka.gov.in/',
      'value: https://rtionline.gov.in/',
      /nationalPortalMinistry/,
    ],
    ['KA', 'kind: state', 'kind: state\ncentralRulesConfidence: confirmed', /unionTerritory/],
    ['KA', 'confidence: confirmed', 'confidence: conflicting', /note is required/],
    ['KA', 'confidence: confirmed', 'confidence: unknown', /must be null/],
  ])('rejects %s with "%s" changed to "%s"', (code, original, replacement, expected) => {
    const editedContext = createEditedContext(`jurisdictions/${code}.yaml`, original, replacement);
    expect(() => compileJurisdictions(editedContext)).toThrow(expected);
  });

  it.each(['request', 'firstAppeal'])('has a %s cover text that every portal accepts', (kind) => {
    for (const { portalLimits } of jurisdictions) {
      const { coverText } = getPortalAttachment(kind, portalLimits);
      expect(preparePortalText(coverText, portalLimits)).toMatchObject({
        text: coverText,
        problems: [],
      });
    }
  });
});

describe('scenarios', () => {
  it('S7: Rs 19,000 for 120 pages and staff time is excessive, and Rs 240 is allowed', () => {
    const demand = {
      dispatchedOn: '2026-05-18',
      replyDueOn: '2026-05-30',
      isBelowPovertyLine: false,
      amount: 19_000,
      pageCount: 120,
    };
    expect(checkFeeDemand(demand, union)).toMatchObject({
      allowedAmount: 240,
      faults: [{ kind: 'excessive', feePerPage: 2, excessAmount: 18_760, isCertain: true }],
    });
  });

  it('S8: a fee notice to a BPL applicant is flagged under s.7(5)', () => {
    const demand = {
      dispatchedOn: '2026-06-15',
      replyDueOn: '2026-07-01',
      isBelowPovertyLine: true,
      amount: 600,
    };
    expect(checkFeeDemand(demand, union)).toEqual({
      allowedAmount: 0,
      faults: [{ kind: 'belowPovertyLine', section: '7(5)' }],
    });
  });

  it('S15: text that the national portal rejects is measured, marked and kept whole', () => {
    const question = "Copy of my father's pension; ₹500 पेंशन ".padEnd(500, 'x');
    const source = Array(7).fill(question).join('\n');
    const result = preparePortalText(source, union.portalLimits);
    expect(union.portalLimits.maxCharacters).toBe(3000);
    expect(result.characterCount).toBe(3526);
    expect(result.problems).toEqual(['tooManyCharacters', 'unsupportedCharacters']);
    expect(result.replacements).toEqual([
      { original: "'", replacement: '', count: 7 },
      { original: ';', replacement: ',', count: 7 },
      { original: '₹', replacement: 'Rs.', count: 7 },
    ]);
    expect(result.unsupportedRuns).toEqual(['पेंशन']);
    expect(result.text.match(/fathers pension, Rs\. 500 पेंशन x{460}/g)).toHaveLength(7);
    expect(getPortalAttachment('request', union.portalLimits)).toMatchObject({
      fileName: 'RTI-request.pdf',
      maxByteCount: 1_000_000,
    });
  });

  it('S17: 180 words draw a warning in Karnataka, which clears for a central request', () => {
    const questions = Array(3).fill('record '.repeat(60));
    expect(checkWordLimit(questions, getState('KA'))).toMatchObject({
      wordCount: 180,
      wordLimit: 150,
      requiresSingleSubject: true,
    });
    expect(
      checkWordLimit(questions, findJurisdiction(jurisdictions, 'central', 'KA')),
    ).toBeUndefined();
    expect(union.wordLimit.value).toBe(500);
  });

  it('S18: Maharashtra has its own forms, appeal fee and court-fee stamp', () => {
    expect(isFeeModeEstablished(getState('MH'), 'courtFeeStamp')).toBe(true);
    expect(getState('MH')).toMatchObject({
      checkedOn: '2027-01-08',
      requestForm: { value: { en: 'Annexure A' } },
      applicationFee: { value: 10, confidence: 'conflicting', alternatives: [30] },
      firstAppealForm: { value: { en: 'Annexure B' } },
      firstAppealFee: { value: 20, alternatives: [50] },
      rulesTitle: { value: { en: 'Maharashtra Right to Information Rules, 2005' } },
    });
  });
});
