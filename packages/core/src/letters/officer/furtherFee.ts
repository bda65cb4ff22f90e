import type { CaseRecord } from '../../cases/caseSchema';
import { parseCount } from '../../cases/parseCount';
import { parseRupees } from '../../cases/parseRupees';
import { findFirstEvent } from '../../cases/timeline';
import type { LocalDateTime } from '../../dates/calendarDate';
import { calculateReplyDeadline } from '../../deadlines/replyDeadline';
import { hasPassed } from '../../deadlines/timeLeft';
import { roundToPaise } from '../../jurisdictions/feeDemand';
import type { OfficerForm } from './officerSchema';

/** In rupees. An empty field counts as 0; an unreadable one makes its value and the totals NaN. */
export interface FurtherFee {
  pageCount: number;
  feePerPage: number;
  copyCharges: number;
  otherCharges: number;
  total: number;
}

export function calculateFurtherFee(form: OfficerForm): FurtherFee {
  const pageCount = parseCount(form.pageCount.trim() || '0');
  const feePerPage = pageCount === 0 ? 0 : parseRupees(form.feePerPage);
  const otherCharges = parseRupees(form.otherCharges.trim() || '0');
  const copyCharges = roundToPaise(pageCount * feePerPage);
  return {
    pageCount,
    feePerPage,
    copyCharges,
    otherCharges,
    total: roundToPaise(copyCharges + otherCharges),
  };
}

/** Why no fee can be demanded at `now`: s.7(5) or s.7(6). */
export function findFeeWaiver(
  record: CaseRecord,
  now: LocalDateTime,
): 'belowPovertyLine' | 'late' | undefined {
  if (record.draft.bpl) return 'belowPovertyLine';
  return hasPassed(calculateReplyDeadline(record), now) ? 'late' : undefined;
}

/** The waiver that a reply states. A further reply after a timely one admits no delay. */
export function findStatedWaiver(
  record: CaseRecord,
  now: LocalDateTime,
): ReturnType<typeof findFeeWaiver> {
  const firstReply = findFirstEvent(record, 'replied');
  return findFeeWaiver(record, firstReply ? { date: firstReply.date, time: '00:00' } : now);
}
