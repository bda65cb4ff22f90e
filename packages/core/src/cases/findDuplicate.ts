import type { CaseRecord } from './caseSchema';
import { EVENT_RULES } from './eventRules';
import type { CaseEvent } from './eventSchema';
import { filterEvents, getDispatchDate } from './timeline';

/** Another event of the same type that `event` may not repeat. */
export function findDuplicate(record: CaseRecord, event: CaseEvent): CaseEvent | undefined {
  const others = filterEvents(record, event.type).filter(({ id }) => id !== event.id);
  if (!EVENT_RULES[event.type].isRepeatable) return others[0];
  if (event.type !== 'firstAppealDecided') return undefined;
  const countEarlierCommissionOrders = (order: CaseEvent): number =>
    filterEvents(record, 'secondAppealDecided').filter(
      (commissionOrder) => getDispatchDate(commissionOrder) < getDispatchDate(order),
    ).length;
  return others.find(
    (other) => countEarlierCommissionOrders(other) === countEarlierCommissionOrders(event),
  );
}
