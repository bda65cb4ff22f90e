import type { EventOf } from '../cases/eventSchema';
import { parseCount } from '../cases/parseCount';
import { parseRupees } from '../cases/parseRupees';

const NUMBER_FIELDS = ['amountInr', 'pageCount', 'otherChargesInr'] as const;

type NumberField = (typeof NUMBER_FIELDS)[number];
type Demand = EventOf<'feeDemanded'>;

/** The figures of a fee notice as typed. An empty string is an absent value. */
export type FeeDetails = Record<NumberField, string> & { hasUnlistedCharges: boolean };

function parseField(details: FeeDetails, field: NumberField): number | undefined {
  const parseText = field === 'pageCount' ? parseCount : parseRupees;
  return details[field].trim() ? parseText(details[field]) : undefined;
}

export function toFeeDetails(demand: Demand): FeeDetails {
  return {
    amountInr: String(demand.amountInr ?? ''),
    pageCount: String(demand.pageCount ?? ''),
    otherChargesInr: String(demand.otherChargesInr ?? ''),
    hasUnlistedCharges: demand.hasUnlistedCharges ?? false,
  };
}

export function findInvalidFeeDetails(details: FeeDetails): NumberField[] {
  return NUMBER_FIELDS.filter((field) => Number.isNaN(parseField(details, field)));
}

export function applyFeeDetails(demand: Demand, details: FeeDetails): Demand {
  return {
    ...demand,
    amountInr: parseField(details, 'amountInr'),
    pageCount: parseField(details, 'pageCount'),
    otherChargesInr: parseField(details, 'otherChargesInr'),
    hasUnlistedCharges: details.hasUnlistedCharges,
  };
}
