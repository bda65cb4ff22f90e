import { compareDates } from '../dates/calendarDate';
import type { CaseRecord } from './caseSchema';

/** The most recently changed request that was neither saved from its review step nor filed. */
export function findUnfinishedDraft(records: Iterable<CaseRecord>): CaseRecord | undefined {
  return [...records]
    .filter(
      ({ direction, events, draft }) =>
        direction === 'outgoing' && events.length === 0 && !draft.isFinished,
    )
    .sort((left, right) => compareDates(left.updatedAt, right.updatedAt))
    .at(-1);
}
