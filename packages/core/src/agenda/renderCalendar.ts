import ICAL from 'ical.js';

import { addCalendarDays } from '../dates/calendarDate';
import type { AgendaEntry } from './agenda';

const TIMED_EVENT_DURATION = 'PT30M';
const MINUTE_MS = 60_000;

export interface CalendarEvent extends Pick<AgendaEntry, 'id' | 'date' | 'time'> {
  summary: string;
  description: string;
}

/** ical.js escapes separators, but not a carriage return, which would start a new property. */
function replaceControlCharacters(text: string): string {
  return text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');
}

function createEventComponent(event: CalendarEvent, exportedAt: Date): ICAL.Component {
  const { id, date, time, summary, description } = event;
  // Neither a DATE nor a floating DATE-TIME has a zone, so no calendar moves it to another day.
  const period = time
    ? {
        dtstart: ICAL.Time.fromDateTimeString(`${date}T${time}:00`),
        duration: ICAL.Duration.fromString(TIMED_EVENT_DURATION),
      }
    : {
        dtstart: ICAL.Time.fromDateString(date),
        dtend: ICAL.Time.fromDateString(addCalendarDays(date, 1)),
      };
  const properties = {
    uid: replaceControlCharacters(`${id}@arzi`),
    dtstamp: ICAL.Time.fromJSDate(exportedAt, true),
    // Of two events with one UID, the higher SEQUENCE is the current revision (RFC 5545, 3.8.7.4).
    sequence: Math.floor(exportedAt.getTime() / MINUTE_MS),
    ...period,
    summary: replaceControlCharacters(summary),
    description: replaceControlCharacters(description),
    class: 'PRIVATE',
  };
  const component = new ICAL.Component('vevent');
  for (const [name, value] of Object.entries(properties))
    component.addPropertyWithValue(name, value);
  return component;
}

/** The text of an iCalendar (.ics) file. */
export function renderCalendar(events: readonly CalendarEvent[], exportedAt: Date): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Arzi//Agenda//EN');
  for (const event of events) calendar.addSubcomponent(createEventComponent(event, exportedAt));
  return `${calendar.toString()}\r\n`;
}
