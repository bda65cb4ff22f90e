import { expect, test } from 'vitest';

import { calculateStageDeadlines } from '../../src/deadlines/calculator';

function runCalculator({ stage = 'request', dates, isDecisionExtended = false, ...flags }) {
  return calculateStageDeadlines({
    stage,
    dates,
    isDecisionExtended,
    receiptTime: '',
    flags: { lifeOrLiberty: false, viaApio: false, thirdParty: false, ...flags },
  });
}

const received = '2026-03-01';
const firstAppealFiled = '2026-03-01';

test.each([
  [{ dates: {} }, {}],
  [{ dates: { transferred: '2026-03-04' } }, {}],
  [{ dates: { received } }, { reply: '2026-03-31', firstAppeal: '2026-04-30' }],
  [{ dates: { received: '2040-03-01' } }, { reply: '2040-03-31', firstAppeal: '2040-04-30' }],
  [
    { dates: { received }, viaApio: true },
    { reply: '2026-04-05', firstAppeal: '2026-05-05' },
  ],
  [
    { dates: { received, transferred: '2026-03-04' } },
    { reply: '2026-04-03', firstAppeal: '2026-05-03' },
  ],
  [{ dates: { received, feeDemanded: '2026-03-10' } }, { reply: null, firstAppeal: '2026-04-09' }],
  [
    { dates: { received, feeDemanded: '2026-03-10', feePaid: '2026-03-20' } },
    { reply: '2026-04-10', firstAppeal: '2026-05-10' },
  ],
  [{ stage: 'reply', dates: { received, replied: '2026-03-12' } }, { firstAppeal: '2026-04-11' }],
  [
    { stage: 'appeal', dates: { firstAppealFiled } },
    { firstAppealDecision: '2026-03-31', secondAppeal: '2026-06-29' },
  ],
  [
    { stage: 'appeal', dates: { firstAppealFiled }, isDecisionExtended: true },
    { firstAppealDecision: '2026-04-15', secondAppeal: '2026-07-14' },
  ],
  [
    { stage: 'appeal', dates: { firstAppealDecided: '2026-04-01' } },
    { secondAppeal: '2026-06-30' },
  ],
])('calculates the deadlines of %j', (input, expectedDates) => {
  const { deadlines, faults } = runCalculator(input);
  expect(faults).toEqual([]);
  expect(Object.fromEntries(deadlines.map(({ kind, date }) => [kind, date]))).toEqual(
    expectedDates,
  );
});

test.each([
  [{ received: '2026-02-30' }, 'received', 'invalidValue'],
  [{ received: '0026-03-01' }, 'received', 'beforeAct'],
  [{ received, feeDemanded: '2026-03-10', feePaid: '2026-03-05' }, 'feePaid', 'beforePrerequisite'],
])('reports a fault and no deadline for %j', (dates, type, code) => {
  expect(runCalculator({ dates })).toMatchObject({ deadlines: [], faults: [{ type, code }] });
});
