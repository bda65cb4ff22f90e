import type { CaseRecord } from '../cases/caseSchema';
import type { EventOf } from '../cases/eventSchema';
import { getDispatchDate } from '../cases/timeline';
import { calculateReplyDeadline } from '../deadlines/replyDeadline';
import { checkFeeDemand, type FeeDemandCheck } from '../jurisdictions/feeDemand';
import type { Jurisdiction } from '../jurisdictions/jurisdiction';

export function checkCaseFeeDemand(
  record: CaseRecord,
  demand: EventOf<'feeDemanded'>,
  jurisdiction: Jurisdiction | undefined,
): FeeDemandCheck {
  const dispatchedOn = getDispatchDate(demand);
  return checkFeeDemand(
    {
      dispatchedOn,
      // The reply has no date while a demand pauses it, and only a timely demand does.
      replyDueOn: calculateReplyDeadline(record)?.date ?? dispatchedOn,
      isBelowPovertyLine: record.draft.bpl,
      amount: demand.amountInr,
      pageCount: demand.pageCount,
      otherListedCharges: demand.otherChargesInr,
    },
    jurisdiction,
  );
}
