import { getStatus, isDecidedOnRemand, isReplyDisputed } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import type { EventOf } from '../cases/eventSchema';
import { filterEvents, findFirstEvent, findLastEvent, getDispatchDate } from '../cases/timeline';
import { createDeadline, createStart, type DatedDeadline } from './deadline';

export type Order = EventOf<'firstAppealDecided' | 'secondAppealDecided'>;

/** A dismissal that decides no second appeal does not replace the first-appeal order. */
export function findLatestOrder(record: CaseRecord): Order | undefined {
  const order = findLastEvent(record, 'firstAppealDecided', 'secondAppealDecided');
  if (order?.outcome !== 'dismissed') return order;
  const secondAppeal = findFirstEvent(record, 'secondAppealFiled');
  const isAppealed = secondAppeal && secondAppeal.date <= order.date;
  if (isAppealed && !isDecidedOnRemand(record)) return order;
  return findLastEvent(record, 'firstAppealDecided') ?? order;
}

/** An order is complied with by a reply, on or after its date, that withholds nothing. */
export function isCompliedWith(record: CaseRecord, order: Order): boolean {
  if (isReplyDisputed(record)) return false;
  return filterEvents(record, 'replied').some(
    ({ date, outcome = 'supplied' }) => date >= getDispatchDate(order) && outcome === 'supplied',
  );
}

/** The latest order, if it granted something that no complete reply has delivered since. */
export function findUnmetOrder(record: CaseRecord): Order | undefined {
  const order = findLatestOrder(record);
  if (!order || isCompliedWith(record, order)) return undefined;
  const isGranted = order.outcome ? order.outcome !== 'dismissed' : Boolean(order.complianceDate);
  return isGranted ? order : undefined;
}

/** Hearings after the latest order, and that order's compliance date until it is met. */
export function getHearingAndComplianceDates(record: CaseRecord): DatedDeadline[] {
  const order = findLatestOrder(record);
  const dates: DatedDeadline[] = filterEvents(record, 'hearingScheduled')
    .filter((hearing) => !order || hearing.date > order.date)
    .map((hearing) => ({
      ...createDeadline(record, 'hearing', createStart(hearing), []),
      time: hearing.time,
      isOptional: true,
    }));
  if (order?.complianceDate && !isCompliedWith(record, order)) {
    const start = { ...createStart(order), date: order.complianceDate };
    dates.push({
      ...createDeadline(record, 'compliance', start, []),
      // Once the default is before the Commission, the first order's date needs no more action.
      isOptional:
        order.type === 'firstAppealDecided' &&
        record.direction === 'outgoing' &&
        getStatus(record) === 'secondAppeal',
    });
  }
  return dates;
}
