import type { RequestEventType } from '../../cases/eventRules';
import type { ReplyOutcome } from '../../cases/eventSchema';

/** Every value is already formatted. Optional ones are empty when not recorded. */
export interface EventValues {
  date: string;
  letterDate: string;
  referenceNumber: string;
  amount: string;
  officeName: string;
}

/** One sentence for each event, in the applicant's voice. */
export interface HistoryWording {
  events: Record<RequestEventType | 'partlyTransferred', (values: EventValues) => string>;
  citedClauses: (clauses: string[]) => string;
  replyOutcomes: Record<ReplyOutcome, string>;
}

export function citeNumber({ referenceNumber }: EventValues): string {
  return referenceNumber && ` (reference No. ${referenceNumber})`;
}

export function citeLetter(values: EventValues): string {
  return `${values.letterDate && ` dated ${values.letterDate}`}${citeNumber(values)}`;
}

export const historyEn: HistoryWording = {
  events: {
    filed: (values) =>
      `On ${values.date}, I filed a request under section 6(1) with the Public Information Officer, ${values.officeName}${citeNumber(values)}.`,
    received: (values) =>
      `The public authority received my request on ${values.date}${citeNumber(values)}.`,
    transferred: (values) =>
      `On ${values.date}, the request was transferred under section 6(3) to ${values.officeName || 'another public authority'}${citeNumber(values)}.`,
    partlyTransferred: (values) =>
      `On ${values.date}, part of the request was transferred under section 6(3) to ${values.officeName || 'another public authority'}${citeNumber(values)}.`,
    feeDemanded: (values) =>
      `On ${values.date}, I received a notice${citeLetter(values)} demanding a further fee${values.amount && ` of ${values.amount}`}.`,
    feePaid: (values) =>
      `I paid the further fee${values.amount && ` of ${values.amount}`} on ${values.date}${citeNumber(values)}.`,
    interimReplied: (values) =>
      `On ${values.date}, I received an interim letter${citeLetter(values)}, which neither supplied the information nor decided the request.`,
    replied: (values) =>
      `On ${values.date}, I received the reply of the Public Information Officer${citeLetter(values)}.`,
  },
  citedClauses: (clauses) =>
    `The refusal cites ${clauses.length === 1 ? 'section' : 'sections'} ${clauses.join(', ')}.`,
  replyOutcomes: {
    supplied: '',
    partlySupplied: 'It supplied only part of the information.',
    refused: 'It refused the information.',
    returned: 'It returned the request without supplying the information.',
  },
};
