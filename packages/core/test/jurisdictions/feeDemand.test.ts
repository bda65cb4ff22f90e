import { describe, expect, it } from 'vitest';

import { checkFeeDemand } from '../../src/jurisdictions/feeDemand';

const DEMAND = {
  dispatchedOn: '2026-02-04',
  replyDueOn: '2026-02-04',
  isBelowPovertyLine: false,
  amount: 200,
  pageCount: 100,
};

function checkDemand(overrides, copyFeePerPage = { value: 2, confidence: 'confirmed' }) {
  return checkFeeDemand({ ...DEMAND, ...overrides }, { copyFeePerPage });
}

describe('checkFeeDemand', () => {
  it('accepts the prescribed rate, demanded on the last day', () => {
    expect(checkDemand({})).toEqual({ faults: [], allowedAmount: 200 });
  });

  it('S6: a notice dispatched after the deadline makes the information free', () => {
    expect(checkDemand({ dispatchedOn: '2026-02-12', amount: 1300, pageCount: 650 })).toEqual({
      faults: [{ kind: 'late', section: '7(6)', daysLate: 8 }],
      allowedAmount: 0,
    });
  });

  it('lists every ground that applies', () => {
    const { faults } = checkDemand({
      dispatchedOn: '2026-02-05',
      isBelowPovertyLine: true,
      amount: 201,
    });
    expect(faults.map(({ kind }) => kind)).toEqual(['belowPovertyLine', 'late', 'excessive']);
  });

  it('allows other listed charges', () => {
    expect(checkDemand({ amount: 250, otherListedCharges: 50 }).faults).toEqual([]);
  });

  it('does not judge the amount without a page count or a rate', () => {
    expect(checkDemand({ amount: 9000, pageCount: undefined })).toEqual({ faults: [] });
    expect(checkDemand({ amount: 9000 }, { value: null, confidence: 'unknown' })).toEqual({
      faults: [],
    });
    expect(checkFeeDemand({ ...DEMAND, amount: 9000 }, undefined)).toEqual({ faults: [] });
  });

  it.each([
    [
      { value: 2, confidence: 'conflicting', alternatives: [5] },
      500,
      [{ feePerPage: 2, isCertain: false }],
    ],
    [
      { value: 2, confidence: 'conflicting', alternatives: [5] },
      501,
      [{ feePerPage: 2, isCertain: true }],
    ],
    [{ value: null, confidence: 'conflicting', alternatives: [10, 2] }, 1000, []],
    [{ value: null, confidence: 'conflicting', alternatives: [10, 2] }, 1001, [{ feePerPage: 10 }]],
    [{ value: 2, confidence: 'singleSource' }, 300, [{ isCertain: false }]],
  ])('respects the confidence of rate %j for amount %d', (rate, amount, expected) => {
    expect(checkDemand({ amount }, rate).faults).toMatchObject(expected);
  });
});
