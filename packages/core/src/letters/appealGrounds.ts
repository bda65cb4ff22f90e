import { REFUSAL_GROUNDS } from '../cases/refusalGrounds';

/** In the order of argument. `refused` stands for a refusal whose reason is not recorded. */
export const APPEAL_GROUNDS = [
  'noReply',
  ...REFUSAL_GROUNDS,
  'refused',
  'incomplete',
  'unanswered',
  'fee',
] as const;

export type AppealGround = (typeof APPEAL_GROUNDS)[number];

/** Each value is its section number. */
export const COMPLAINT_GROUNDS = [
  '18(1)(a)',
  '18(1)(b)',
  '18(1)(c)',
  '18(1)(d)',
  '18(1)(e)',
  '18(1)(f)',
] as const;

export type ComplaintGround = (typeof COMPLAINT_GROUNDS)[number];
