import type { ComplaintGround } from '../appealGrounds';
import type { ProceedingEventType } from '../chronology';
import { BLANK } from '../letter';
import { citeLetter, citeNumber, type EventValues } from './history.en';

const events: Record<ProceedingEventType, (values: EventValues) => string> = {
  firstAppealFiled: (values) =>
    `On ${values.date}, I filed a first appeal under section 19(1)${citeNumber(values)}.`,
  firstAppealExtended: (values) =>
    `On ${values.date}, the time for deciding the first appeal was extended${citeNumber(values)}.`,
  complaintFiled: (values) =>
    `On ${values.date}, I filed a complaint under section 18${citeNumber(values)}.`,
  firstAppealDecided: (values) =>
    `On ${values.date}, I received the order of the First Appellate Authority${citeLetter(values)}.`,
  secondAppealFiled: (values) =>
    `On ${values.date}, I filed a second appeal under section 19(3)${citeNumber(values)}.`,
  secondAppealReturned: (values) =>
    `On ${values.date}, the second appeal was returned to me unheard${citeNumber(values)}.`,
  secondAppealDecided: (values) =>
    `On ${values.date}, I received the order of the Commission${citeLetter(values)}.`,
  nonComplianceReported: (values) =>
    `On ${values.date}, I reported in writing that the order had not been complied with${citeNumber(values)}.`,
};

const complaintGrounds: Record<ComplaintGround, string> = {
  '18(1)(a)':
    'Section 18(1)(a): I was unable to submit my request or appeal, because no Public Information Officer has been appointed or the officer whose duty it was to accept it refused to do so. If that officer was not an Assistant Public Information Officer, I rely on section 18(1)(f).',
  '18(1)(b)':
    'Section 18(1)(b): I have been refused access to information requested under the Act, without reasonable cause.',
  '18(1)(c)':
    'Section 18(1)(c): I was given no decision on my request within the time limit that the Act specifies.',
  '18(1)(d)': 'Section 18(1)(d): I have been required to pay a fee that I consider unreasonable.',
  '18(1)(e)':
    'Section 18(1)(e): I believe that I have been given incomplete, misleading or false information.',
  '18(1)(f)': 'Section 18(1)(f): My access to records under the Act has been obstructed.',
};

export const commissionEn = {
  events,
  orderOutcomes: {
    allowed: 'It was in my favour.',
    partlyAllowed: 'It was partly in my favour.',
    dismissed: 'It dismissed my case.',
  },
  complianceDate: (date: string): string => `It had to be complied with by ${date}.`,
  noOrder: (date: string): string =>
    `A decision on the first appeal was due by ${date}. I have received no order on it to date.`,
  documents: {
    firstAppealFiled: 'Copy of the first appeal, with proof of filing',
    firstAppealDecided: 'Copy of the order of the First Appellate Authority',
    complaintFiled: 'Copy of the complaint under section 18',
    secondAppealReturned: 'Copy of the letter returning the second appeal',
    secondAppealDecided: 'Copy of the order of the Commission',
    nonComplianceReported: 'Copy of my letter about non-compliance',
  },
  unfiledRequest: 'Copy of the request',
  translations: 'Translations of the documents that are in another language',
  indexHeading: 'Index of enclosed documents:',
  indexEntry: (name: string): string => `${name}: page\u00a0${BLANK}`,
  penalty: 'After hearing the Public Information Officer, impose the penalty under section 20(1).',
  verification: (name: string): string =>
    `I, ${name}, verify that the facts stated above are true to the best of my knowledge and belief, and that the enclosed copies are true copies of their originals.`,
  complaint: {
    subject: 'Complaint under section 18(1) of the Right to Information Act, 2005',
    introduction: (officer: string): string =>
      `I complain under section 18(1) about the handling of my request by the Public Information Officer (${officer}).`,
    unacceptedRequest: (date: string, office: string): string =>
      `On ${date}, I tried to submit a request under section 6(1) to ${office}. It was not accepted.`,
    groundsHeading: 'Grounds of complaint:',
    grounds: complaintGrounds,
    unmetOrder: 'The order described above has not been complied with.',
    inquire: 'Inquire into this complaint under section 18(2).',
    discipline:
      'If the default is found to be persistent and without reasonable cause, recommend disciplinary action under section 20(2).',
    reservedRights:
      'This complaint concerns the conduct of the officer. It is without prejudice to my right to seek the information by appeal under section 19.',
  },
  nonCompliance: {
    subject: (date: string, number: string | undefined): string =>
      `Non-compliance with the order${number ? ` No. ${number}` : ''} of ${date} under the Right to Information Act, 2005`,
    introduction: (date: string): string =>
      `The Public Information Officer has not complied with your order of ${date}. I still do not have the information that it directed to be supplied.`,
    questionsHeading: 'Information still not received:',
    bindingOrder:
      'Under section 19(7), the decision of the Commission is binding, and under section 19(8)(a) the Commission can require the public authority to take the steps needed to secure compliance with the Act.',
    reservedRights:
      'This letter is without prejudice to my right to file a second appeal under section 19(3) or a complaint under section 18.',
    comply:
      'Direct the Public Information Officer to comply with the order in full, by a fixed date.',
    reportOfficer:
      'Report the default to the officer who is competent to act against the Public Information Officer.',
    informMe: 'Inform me of the action taken on this letter.',
    copyTo: (officer: string): string => `Copy to: the Public Information Officer (${officer})`,
  },
};

export type CommissionWording = typeof commissionEn;
