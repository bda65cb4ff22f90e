const APPLICANT_LETTER_KINDS = [
  'request',
  'firstAppeal',
  'secondAppeal',
  'complaint',
  'nonCompliance',
] as const;

export const OFFICER_LETTER_KINDS = [
  'reply',
  'refusal',
  'partialSupply',
  'feeNotice',
  'transfer',
  'thirdPartyNotice',
  'thirdPartyDecision',
  'assistanceRequest',
] as const;

export const LETTER_KINDS = [...APPLICANT_LETTER_KINDS, ...OFFICER_LETTER_KINDS] as const;

export type LetterKind = (typeof LETTER_KINDS)[number];

export function isLetterKind(kind: string): kind is LetterKind {
  return LETTER_KINDS.some((candidate) => candidate === kind);
}
