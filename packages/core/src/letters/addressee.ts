import type { CaseRecord } from '../cases/caseSchema';
import { findLatestOrder } from '../deadlines/orderDates';
import type { LetterKind } from './letterKinds';

/** A Commission's registry scrutinises these before it registers them. */
export function isCommissionFiling(kind: LetterKind): boolean {
  return kind === 'secondAppeal' || kind === 'complaint';
}

/** A letter about an order goes to the authority that made the order. */
export function isAddressedToCommission(record: CaseRecord, kind: LetterKind): boolean {
  if (kind !== 'nonCompliance') return isCommissionFiling(kind);
  return findLatestOrder(record)?.type === 'secondAppealDecided';
}
