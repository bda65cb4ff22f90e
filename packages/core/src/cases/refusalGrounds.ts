/** The provisions that a refusal can cite. Each value is its section number. */
export const REFUSAL_CLAUSES = [
  '8(1)(a)',
  '8(1)(b)',
  '8(1)(c)',
  '8(1)(d)',
  '8(1)(e)',
  '8(1)(f)',
  '8(1)(g)',
  '8(1)(h)',
  '8(1)(i)',
  '8(1)(j)',
  '9',
  '11',
  '24',
  '7(9)',
] as const;

/** The clauses, then the reasons that offices give without citing an exemption. */
export const REFUSAL_GROUNDS = [
  ...REFUSAL_CLAUSES,
  'notInformation',
  'notTraceable',
  'notPublicAuthority',
  'reasonsDemanded',
  'noReason',
] as const;

export type RefusalClause = (typeof REFUSAL_CLAUSES)[number];
export type RefusalGround = (typeof REFUSAL_GROUNDS)[number];

export function isRefusalClause(ground: string): ground is RefusalClause {
  return REFUSAL_CLAUSES.some((clause) => clause === ground);
}
