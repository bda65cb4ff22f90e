import { updateOfficerForm } from '../../src/letters/officer/officerForm';
import { buildCase } from '../cases/caseFixtures';

export const OFFICE = {
  place: 'New Delhi',
  officerName: 'R. K. Meena',
  officerDesignation: 'Under Secretary',
  officerContact: '',
  appellateOfficer: 'S. Iyer, Director',
  appellateAddress: 'Room 214, Rail Bhawan\nNew Delhi 110001',
  appellateContact: '',
};

export const REASONS =
  'The inquiry is open, and the report names witnesses who are yet to be examined.';

const WITHHELD = { access: 'withheld', clauses: ['8(1)(h)'], text: REASONS };
const createAnswer = (text) => ({ access: 'supplied', clauses: [], text });

const FORMS = {
  reply: {
    decisions: {
      a: createAnswer('A copy is enclosed.'),
      b: createAnswer('Three bids are enclosed.'),
      c: createAnswer('No such report exists.'),
    },
  },
  refusal: { decisions: { request: WITHHELD } },
  partialSupply: {
    decisions: {
      a: createAnswer('The order has four pages.'),
      b: {
        access: 'severed',
        clauses: ['8(1)(d)'],
        text: 'Annex 3 of each bid shows the bidder’s costing.',
      },
      c: WITHHELD,
    },
    pageCount: '12',
    feePerPage: '2',
  },
  feeNotice: {
    pageCount: '120',
    feePerPage: 'Rs. 2',
    otherCharges: '50',
    otherChargesCalculation: '1 disc × ₹50',
  },
  transfer: {
    recipientName: 'Northern Railway',
    recipientAddress: 'Baroda House, New Delhi',
    excludedQuestionIds: ['a'],
  },
  thirdPartyNotice: { recipientName: 'Setu Builders', excludedQuestionIds: ['a', 'c'] },
  thirdPartyDecision: {
    recipientName: 'Setu Builders',
    excludedQuestionIds: ['a', 'c'],
    decisions: { request: createAnswer('The tender has been decided.') },
  },
  assistanceRequest: { recipientName: 'Section Officer (Works)', responseDate: '2026-07-10' },
};

/** A request received on 1 July 2026, with a complete form for `kind`. */
export function buildOfficerCase(kind, form = {}, draft = {}) {
  const record = buildCase([['received', '07-01', { referenceNumber: 'RTI/42' }]], {
    direction: 'incoming',
    draft: {
      officeAddress: 'Rail Bhawan, New Delhi 110001',
      questions: [
        { id: 'a', text: 'Provide the work order.' },
        { id: 'b', text: 'Provide the bids.' },
        { id: 'c', text: 'Provide the inquiry report.' },
      ],
      ...draft,
    },
  });
  return updateOfficerForm(record, kind, {
    office: OFFICE,
    letterNumber: 'W/7',
    ...FORMS[kind],
    ...form,
  });
}
