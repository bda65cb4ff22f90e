import { type CalendarDate, countDaysBetween } from '../dates/calendarDate';
import { type JurisdictionRules, listRuleValues, type Rule } from './jurisdiction';

/** A notice for a further fee under s.7(3). Amounts are in rupees. */
export interface FeeDemand {
  /** The date on the notice, not the date of its receipt. */
  dispatchedOn: CalendarDate;
  /** The reply deadline without the pause that this notice would cause. */
  replyDueOn: CalendarDate;
  isBelowPovertyLine: boolean;
  amount?: number;
  pageCount?: number;
  /** Charges that the rules allow besides ordinary pages, such as maps, discs or inspection. */
  otherListedCharges?: number;
}

export interface ExcessiveFeeFault {
  kind: 'excessive';
  section: '7(5)';
  pageCount: number;
  feePerPage: number;
  allowedAmount: number;
  excessAmount: number;
  /** False when the rate rests on one source, or another reported rate would allow the amount. */
  isCertain: boolean;
}

export type FeeDemandFault =
  | { kind: 'belowPovertyLine'; section: '7(5)' }
  | { kind: 'late'; section: '7(6)'; daysLate: number }
  | ExcessiveFeeFault;

export interface FeeDemandCheck {
  faults: FeeDemandFault[];
  /** What the rules allow. Undefined when the page count or the jurisdiction's rate is not known. */
  allowedAmount?: number;
}

export function roundToPaise(rupees: number): number {
  return Math.round(rupees * 100) / 100;
}

function checkAmount(demand: FeeDemand, rate: Rule<number> | undefined): FeeDemandCheck {
  const { amount = 0, pageCount, otherListedCharges = 0 } = demand;
  if (!rate || !pageCount || listRuleValues(rate).length === 0) return { faults: [] };
  const calculateCharge = (feePerPage: number): number =>
    roundToPaise(pageCount * feePerPage + otherListedCharges);
  const highestFeePerPage = Math.max(...listRuleValues(rate));
  const feePerPage = rate.value ?? highestFeePerPage;
  const allowedAmount = calculateCharge(feePerPage);
  if (amount <= allowedAmount) return { faults: [], allowedAmount };
  const fault: ExcessiveFeeFault = {
    kind: 'excessive',
    section: '7(5)',
    pageCount,
    feePerPage,
    allowedAmount,
    excessAmount: roundToPaise(amount - allowedAmount),
    isCertain: rate.confidence !== 'singleSource' && amount > calculateCharge(highestFeePerPage),
  };
  return { faults: [fault], allowedAmount };
}

/** Lists every ground against `demand`. Those that make the information free come first. */
export function checkFeeDemand(
  demand: FeeDemand,
  rules: Pick<JurisdictionRules, 'copyFeePerPage'> | undefined,
): FeeDemandCheck {
  const waivers: FeeDemandFault[] = [];
  if (demand.isBelowPovertyLine) waivers.push({ kind: 'belowPovertyLine', section: '7(5)' });
  const daysLate = countDaysBetween(demand.replyDueOn, demand.dispatchedOn);
  if (daysLate > 0) waivers.push({ kind: 'late', section: '7(6)', daysLate });
  const { faults, allowedAmount } = checkAmount(demand, rules?.copyFeePerPage);
  return { faults: [...waivers, ...faults], allowedAmount: waivers.length > 0 ? 0 : allowedAmount };
}
