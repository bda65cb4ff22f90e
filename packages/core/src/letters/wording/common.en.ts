import type { PaymentMode } from '../../cases/feeModes';
import { BLANK } from '../letter';

interface Payment {
  amount: string;
  /** The number of the instrument, receipt or transaction. */
  number: string;
  payee: string;
}

interface PaymentWording {
  /** `feeName` is the subject of the sentence, such as "The application fee". */
  sentence: (payment: Payment & { feeName: string }) => string;
  enclosure?: (payment: Payment) => string;
}

export interface CommonWording {
  to: string;
  subjectLabel: string;
  salutation: string;
  centralPio: string;
  statePio: string;
  enclosuresHeading: string;
  bplProof: string;
  closing: string;
  phoneLabel: string;
  emailLabel: string;
  placeLabel: string;
  dateLabel: string;
  payments: Record<PaymentMode | 'unspecified', PaymentWording>;
  transactionNumber: (number: string) => string;
}

function describeInstrument(name: string): PaymentWording {
  return {
    sentence: ({ feeName, amount, number, payee }) =>
      `${feeName} of ${amount} is enclosed by ${name} No. ${number}, payable to ${payee}.`,
    enclosure: ({ amount, number }) => `${name} No. ${number} for ${amount}`,
  };
}

export const commonEn: CommonWording = {
  to: 'To',
  subjectLabel: 'Subject:',
  salutation: 'Sir/Madam,',
  centralPio: 'The Central Public Information Officer',
  statePio: 'The Public Information Officer',
  enclosuresHeading: 'Enclosures:',
  bplProof: 'Copy of the below-poverty-line (BPL) card or certificate',
  closing: 'Yours faithfully,',
  phoneLabel: 'Phone:',
  emailLabel: 'Email:',
  placeLabel: 'Place:',
  dateLabel: 'Date:',
  payments: {
    postalOrder: describeInstrument('Indian Postal Order'),
    demandDraft: describeInstrument('Demand Draft'),
    bankersCheque: describeInstrument('Banker’s Cheque'),
    online: { sentence: ({ feeName, amount }) => `${feeName} of ${amount} is being paid online.` },
    cash: {
      sentence: ({ feeName, amount, number }) =>
        `${feeName} of ${amount} is paid in cash against receipt No. ${number}.`,
    },
    courtFeeStamp: {
      sentence: ({ feeName, amount }) =>
        `${feeName} of ${amount} is paid by the court-fee stamp affixed to this letter.`,
    },
    nonJudicialStamp: {
      sentence: ({ feeName, amount }) => `${feeName} of ${amount} is paid by non-judicial stamp.`,
      enclosure: ({ amount, number }) => `Non-judicial stamp No. ${number} for ${amount}`,
    },
    treasuryChallan: {
      sentence: ({ feeName, amount, number }) =>
        `${feeName} of ${amount} has been deposited by treasury challan No. ${number}.`,
      enclosure: ({ amount, number }) => `Treasury challan No. ${number} for ${amount}`,
    },
    moneyOrder: {
      sentence: ({ feeName, amount, number }) =>
        `${feeName} of ${amount} has been sent by money order No. ${number}.`,
      enclosure: ({ amount, number }) => `Receipt of money order No. ${number} for ${amount}`,
    },
    unspecified: {
      sentence: ({ feeName, amount }) => `${feeName} of ${amount} is paid by ${BLANK}.`,
    },
  },
  transactionNumber: (number) => `The transaction number is ${number}.`,
};
