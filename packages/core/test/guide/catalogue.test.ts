import { expect, test } from 'vitest';

import { formatDecisionDate } from '../../src/guide/catalogue';

test.each([
  ['2007-12-03', 'en', '3 December 2007'],
  ['2007-12-03', 'hi', '3 दिसंबर 2007'],
  ['2009', 'en', '2009'],
])('formatDecisionDate formats %s in %s', (decidedOn, language, expectedText) => {
  expect(formatDecisionDate({ decidedOn }, language)).toBe(expectedText);
});
