import type { CaseRecord } from '../cases/caseSchema';
import type { LocalDateTime } from '../dates/calendarDate';
import type { DeadlineKind } from '../deadlines/deadlineKinds';
import { findCurrentDeadline, getCurrentDeadlines } from '../deadlines/openDeadlines';
import type { LeadDays, Reminder } from './reminderSchema';
import { validateReminder } from './reminderState';

export const DEFAULT_REMINDER_TIME = '09:00';

export type SuggestedReminder = Omit<Reminder, 'id'> & { target: { type: 'deadline' } };

/** Best first. The user's own act needs time to write and post; another's needs only a check. */
function getLeadDayPreferences(record: CaseRecord, kind: DeadlineKind): LeadDays[] {
  const isOwnAction =
    record.direction === 'incoming' || ['firstAppeal', 'secondAppeal', 'hearing'].includes(kind);
  return isOwnAction ? [7, 3, 1, 0] : [1, 0];
}

/**
 * One reminder for each current deadline that has none, to offer after a filing. A deadline too
 * near for any lead time gets none, so nothing is scheduled in the past.
 */
export function suggestReminders(record: CaseRecord, now: LocalDateTime): SuggestedReminder[] {
  const kinds = new Set(
    getCurrentDeadlines(record, now)
      .filter(({ kind, isOptional }) => !isOptional || kind === 'hearing' || kind === 'transfer')
      .map(({ kind }) => kind),
  );
  for (const { target } of record.reminders) {
    if (target.type === 'deadline') kinds.delete(target.kind);
  }
  return [...kinds].flatMap((kind) => {
    const target = { type: 'deadline', kind } as const;
    const deadlineTime = findCurrentDeadline(record, kind, now)?.time ?? DEFAULT_REMINDER_TIME;
    const candidates: SuggestedReminder[] = [
      ...getLeadDayPreferences(record, kind).map((leadDays) => ({
        target,
        leadDays,
        time: DEFAULT_REMINDER_TIME,
      })),
      { target, leadDays: 0, time: deadlineTime },
    ];
    return candidates.find((candidate) => !validateReminder(record, candidate, now).length) ?? [];
  });
}

/**
 * The suggestions for deadlines that the change from `previous` to `record` opens, or turns from a
 * projection into a fact. A reminder that the user declined is not offered at every later event.
 */
export function suggestRemindersForChange(
  previous: CaseRecord | undefined,
  record: CaseRecord,
  now: LocalDateTime,
): SuggestedReminder[] {
  return suggestReminders(record, now).filter(({ target: { kind } }) => {
    const previousDeadline = previous && findCurrentDeadline(previous, kind, now);
    if (!previousDeadline) return true;
    return previousDeadline.isProjection && !findCurrentDeadline(record, kind, now)?.isProjection;
  });
}
