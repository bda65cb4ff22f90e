import { expect, it } from 'vitest';

import { findDateFaults } from '../../src/drafting/dateFaults';

const TODAY = '2027-01-08';
const END_BLANK = { id: 'end', type: 'date', maxFutureDayCount: 366, startBlankId: 'start' };
const BLANKS = [{ id: 'start', type: 'date' }, END_BLANK, { id: 'name', type: 'text' }];

it.each([
  [{ start: ' ', name: '31.2.26' }, {}],
  [{ start: '८-१-२७', end: '8 Jan 2027' }, {}],
  [{ start: '15.8.1985', end: '31.3.27' }, {}],
  [{ start: '31.2.26' }, { start: 'invalid' }],
  [{ start: '7/21/2026' }, { start: 'invalid' }],
  [{ start: '5.1.1026' }, { start: 'invalid' }],
  [{ start: 'nil' }, { start: 'invalid' }],
  [{ start: '9.1.2027' }, { start: 'inFuture' }],
  [{ start: '15.8.85', end: '1.1.26' }, { start: 'inFuture' }],
  [{ end: '31.3.98' }, { end: 'inFuture' }],
  [{ start: '1.4.26', end: '31.3.26' }, { end: 'beforeStart' }],
])('findDateFaults reports %j as %j', (values, expected) => {
  expect(Object.fromEntries(findDateFaults(BLANKS, values, TODAY))).toEqual(expected);
});

it('findDateFaults ignores the value of a start blank that is not in the form', () => {
  expect(findDateFaults([END_BLANK], { start: '1.4.26', end: '31.3.26' }, TODAY).size).toBe(0);
});
