/** Deadlines that follow from a period in the Act. The user can override each of them. */
export const COMPUTED_DEADLINE_KINDS = [
  'reply',
  'firstAppeal',
  'firstAppealDecision',
  'secondAppeal',
  'transfer',
  'thirdPartyNotice',
  'representation',
] as const;

export type ComputedDeadlineKind = (typeof COMPUTED_DEADLINE_KINDS)[number];

/** A hearing or compliance date is copied from an event, and is changed by editing that event. */
export const DEADLINE_KINDS = [...COMPUTED_DEADLINE_KINDS, 'hearing', 'compliance'] as const;

export type DeadlineKind = (typeof DEADLINE_KINDS)[number];

export function isComputedDeadlineKind(kind: DeadlineKind): kind is ComputedDeadlineKind {
  return COMPUTED_DEADLINE_KINDS.some((computedKind) => computedKind === kind);
}
