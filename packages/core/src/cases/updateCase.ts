import type { CalendarDate } from '../dates/calendarDate';
import type { ComputedDeadlineKind } from '../deadlines/deadlineKinds';
import { getOpenDeadlines } from '../deadlines/openDeadlines';
import type { Reminder } from '../reminders/reminderSchema';
import type { CaseRecord, Draft, Note } from './caseSchema';
import type { CaseEvent } from './eventSchema';

// Each function returns a new record. None validates, and none sets `updatedAt`, which belongs to
// the write.

function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}

function removeById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function updateDraft(record: CaseRecord, changes: Partial<Draft>): CaseRecord {
  return { ...record, draft: { ...record.draft, ...changes } };
}

/** Adds `event`, or replaces the event that has its id. */
export function saveEvent(record: CaseRecord, event: CaseEvent): CaseRecord {
  return { ...record, events: upsertById(record.events, event) };
}

/** Also removes the copy of a letter filed with the event. The user's edits of that letter remain. */
export function removeEvent(record: CaseRecord, eventId: string): CaseRecord {
  return {
    ...record,
    events: removeById(record.events, eventId),
    filedLetters: record.filedLetters.filter((letter) => letter.eventId !== eventId),
  };
}

export function closeCase(record: CaseRecord, eventId: string, date: CalendarDate): CaseRecord {
  return saveEvent(reopenCase(record), { id: eventId, type: 'closed', date });
}

export function reopenCase(record: CaseRecord): CaseRecord {
  return { ...record, events: record.events.filter((event) => event.type !== 'closed') };
}

/** The override applies for as long as the calculated date stays what it is now. */
export function overrideDeadline(
  record: CaseRecord,
  kind: ComputedDeadlineKind,
  date: CalendarDate,
): CaseRecord {
  const calculated = getOpenDeadlines(resetDeadline(record, kind)).find(
    (deadline) => deadline.kind === kind,
  );
  if (!calculated) return record;
  return {
    ...record,
    deadlineOverrides: { ...record.deadlineOverrides, [kind]: date },
    overrideBaseDates: { ...record.overrideBaseDates, [kind]: calculated.date },
  };
}

export function resetDeadline(record: CaseRecord, kind: ComputedDeadlineKind): CaseRecord {
  const { [kind]: removedDate, ...deadlineOverrides } = record.deadlineOverrides;
  return { ...record, deadlineOverrides };
}

/** Adds `note` and empties the note field in the same write. */
export function addNote(record: CaseRecord, note: Note): CaseRecord {
  return { ...saveNote(record, note), pendingNoteText: '' };
}

export function saveNote(record: CaseRecord, note: Note): CaseRecord {
  return { ...record, notes: upsertById(record.notes, note) };
}

export function removeNote(record: CaseRecord, noteId: string): CaseRecord {
  return { ...record, notes: removeById(record.notes, noteId) };
}

export function saveReminder(record: CaseRecord, reminder: Reminder): CaseRecord {
  return { ...record, reminders: upsertById(record.reminders, reminder) };
}

export function removeReminder(record: CaseRecord, reminderId: string): CaseRecord {
  return { ...record, reminders: removeById(record.reminders, reminderId) };
}
