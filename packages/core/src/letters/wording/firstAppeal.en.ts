import { BLANK } from '../letter';

export const firstAppealEn = {
  addressee: 'The First Appellate Authority',
  subject: 'First appeal under section 19(1) of the Right to Information Act, 2005',
  reference: (date: string, number: string | undefined): string =>
    `Reference: my request${number ? ` No. ${number}` : ''} of ${date}`,
  introduction:
    'I am aggrieved by the handling of my request by the Public Information Officer, and I appeal under section 19(1) of the Right to Information Act, 2005.',
  factsHeading: 'Facts:',
  replyWasDue: (date: string): string => `A decision on the request was due by ${date}.`,
  noDecision: 'I have received no decision to date.',
  questionsHeading: 'Information sought:',
  originalNumbers: 'The numbers are those of my request.',
  answeredQuestions: (numbers: string): string => `Answered, and not in dispute: No. ${numbers}.`,
  groundsHeading: 'Grounds of appeal:',
  bplFee:
    'I am below the poverty line. Under the proviso to section 7(5), no fee can be charged to me for the request or the information.',
  lateFee: 'The further fee was demanded only after the time limit had expired.',
  freeInformation:
    'As the time limit was not met, section 7(6) requires the information to be provided free of charge.',
  lifeOrLiberty:
    'The information concerns the life or liberty of a person, for which the proviso to section 7(1) allows only 48 hours. I request that this appeal be decided urgently.',
  delayHeading: 'Condonation of delay:',
  laterWindow: (receiptDate: string, endDate: string): string =>
    `Counted from the letter that I received on ${receiptDate}, the 30 days run until ${endDate}, and this appeal is in time. If they are counted from an earlier day, I submit as follows.`,
  delay: (dueDate: string, dayCount: number): string =>
    `The period for this appeal ended on ${dueDate}, and the appeal is ${dayCount} ${dayCount === 1 ? 'day' : 'days'} late.`,
  delayReason: (reason: string): string =>
    `I was prevented from filing it in time by the following sufficient cause: ${reason}`,
  reliefHeading: 'Relief sought:',
  relief: {
    condone: 'Condone the delay and admit this appeal under the proviso to section 19(1).',
    setAsideRefusal: 'Set aside the refusal of the Public Information Officer.',
    setAsideFee: 'Set aside the demand for a further fee.',
    recalculateFee:
      'Set aside the demand for a further fee, and direct that any fee be calculated at the prescribed rates.',
    refundFee: 'Direct that the further fee already paid be refunded.',
    refundExcess: 'Direct that any amount paid above the prescribed fee be refunded.',
    traceRecord:
      'Direct a thorough search for the record and, if it is not found, an inquiry to fix responsibility for its loss.',
    supply:
      'Direct the Public Information Officer to provide the complete information by a fixed date.',
    supplyFree:
      'Direct the Public Information Officer to provide the complete information, free of charge, by a fixed date.',
    hearing: 'Give me an opportunity to be heard before this appeal is decided.',
    decide: 'Decide this appeal by a reasoned order within the time set by section 19(6).',
  },
  feeName: 'The appeal fee',
  unknownAppealFee: `Appeal fee, if the rules prescribe one: ${BLANK}`,
  bplAppealFee: 'As I am below the poverty line, I request exemption from any fee for this appeal.',
  enclosures: {
    filed: 'Copy of the request, with proof of filing',
    received: 'Proof of receipt of the request by the public authority',
    transferred: 'Copy of the letter of transfer',
    feeDemanded: 'Copy of the notice demanding a further fee',
    feePaid: 'Proof of payment of the further fee',
    interimReplied: 'Copy of the interim letter',
    replied: 'Copy of the reply of the Public Information Officer',
  },
  verification: 'The facts stated above are true to the best of my knowledge and belief.',
};

export type FirstAppealWording = typeof firstAppealEn;
