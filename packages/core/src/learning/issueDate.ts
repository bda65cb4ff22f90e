import type { CalendarDate } from '../dates/calendarDate';

const INDIA_UTC_OFFSET_MS = 330 * 60_000;

/** The date of `issuedAt` in India, so that a certificate and its verification page agree. */
export function getIssueDate(issuedAt: string): CalendarDate {
  return new Date(Date.parse(issuedAt) + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}
