export interface Period {
  dayCount: number;
  /** The section of the RTI Act, 2005. */
  section: string;
}

export const PERIODS = {
  reply: { dayCount: 30, section: '7(1)' },
  /** 48 hours: two dates on, at the same time of day. */
  lifeOrLibertyReply: { dayCount: 2, section: '7(1)' },
  thirdPartyReply: { dayCount: 40, section: '11(3)' },
  apio: { dayCount: 5, section: '5(2)' },
  firstAppeal: { dayCount: 30, section: '19(1)' },
  firstAppealDecision: { dayCount: 30, section: '19(6)' },
  extendedFirstAppealDecision: { dayCount: 45, section: '19(6)' },
  secondAppeal: { dayCount: 90, section: '19(3)' },
  transfer: { dayCount: 5, section: '6(3)' },
  thirdPartyNotice: { dayCount: 5, section: '11(1)' },
  representation: { dayCount: 10, section: '11(2)' },
} as const satisfies Record<string, Period>;

export type PeriodKind = keyof typeof PERIODS;

export const HOURS_PER_DAY = 24;

export const FEE_PAUSE_SECTION = '7(3)(a)';

export const PENALTY = { dailyInr: 250, maximumInr: 25_000, section: '20(1)' } as const;
