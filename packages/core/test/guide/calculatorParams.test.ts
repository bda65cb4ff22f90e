import { describe, expect, it } from 'vitest';

import { buildInitialCaseFields } from '../../src/deadlines/calculator';
import { parseCalculatorParams, toCalculatorParams } from '../../src/guide/calculatorParams';

describe('calculator params', () => {
  it.each([
    {
      stage: 'request',
      received: '2026-04-01',
      receiptTime: '16:30',
      options: 'lifeOrLiberty,viaApio,thirdParty',
    },
    { stage: 'appeal', firstAppealFiled: '2026-03-10', receiptTime: '', options: 'extended' },
  ])('round-trip for the $stage stage', (params) => {
    expect(toCalculatorParams(parseCalculatorParams(params))).toEqual(params);
  });

  it.each([undefined, { stage: 'unknown', received: '2026-02-30' }, { received: '2026-04-20' }])(
    'give a new case no event for %j',
    (params) => {
      const now = { date: '2026-04-19', time: '10:00' };
      expect(buildInitialCaseFields(parseCalculatorParams(params), now).fields.events).toEqual([]);
    },
  );
});
