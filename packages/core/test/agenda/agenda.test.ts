import fc from 'fast-check';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';

import { buildAgenda } from '../../src/agenda/agenda';
import { renderCalendar } from '../../src/agenda/renderCalendar';
import { closeCase, overrideDeadline } from '../../src/cases/updateCase';
import { getPrimaryDeadline } from '../../src/deadlines/openDeadlines';
import { buildCase, caseArbitrary, createNow } from '../cases/caseFixtures';

const EXPORTED_AT = new Date('2026-04-19T04:30:00Z');
const RECORD = buildCase([['received', '04-01']], {
  reminders: [
    { id: 'early', target: { type: 'deadline', kind: 'reply' }, time: '09:00', leadDays: 3 },
    { id: 'visit', target: { type: 'fixed', date: '2026-04-25' }, time: '11:00', leadDays: 7 },
  ],
});

const describeEntries = (entries) => entries.map(({ id, date }) => `${id} ${date.slice(5)}`);

describe('buildAgenda', () => {
  test('lists deadlines and reminders by date, without a projected appeal window', () => {
    const { upcoming, overdue } = buildAgenda([RECORD], createNow('04-19'));
    expect(describeEntries(upcoming)).toEqual([
      'case.reminder.visit 04-25',
      'case.reminder.early 04-28',
      'case.reply 05-01',
    ]);
    expect(overdue).toEqual([]);
  });

  test('lists the appeal window once the reply is overdue', () => {
    const { upcoming, overdue } = buildAgenda([RECORD], createNow('05-02'));
    expect(describeEntries(upcoming)).toEqual(['case.firstAppeal 05-31']);
    expect(describeEntries(overdue)).toEqual(['case.reply 05-01', 'case.reminder.visit 04-25']);
  });

  test('replaces the overdue reply with the appeal window once that has ended', () => {
    const { overdue } = buildAgenda([{ ...RECORD, reminders: [] }], createNow('06-01'));
    expect(describeEntries(overdue)).toEqual(['case.firstAppeal 05-31']);
  });

  test('lists each hearing that has not passed', () => {
    const hearings = ['04-10', '04-20', '04-27'].map((monthDay) => [
      'hearingScheduled',
      monthDay,
      { time: '11:30' },
    ]);
    const record = buildCase([['filed', '02-01'], ['firstAppealFiled', '04-01'], ...hearings]);
    const { upcoming, overdue } = buildAgenda([record], createNow('04-19'));
    expect(upcoming.filter(({ category }) => category === 'hearing')).toMatchObject([
      { date: '2026-04-20', time: '11:30' },
      { date: '2026-04-27' },
    ]);
    expect(overdue).toEqual([]);
  });

  test('omits closed cases and done reminders', () => {
    const records = [
      closeCase(RECORD, 'closure', '2026-04-10'),
      buildCase([], { reminders: [{ ...RECORD.reminders[1], doneForDate: '2026-04-25' }] }),
    ];
    expect(buildAgenda(records, createNow('04-19'))).toEqual({ upcoming: [], overdue: [] });
  });

  test('keeps the ids when a deadline moves', () => {
    const { upcoming } = buildAgenda(
      [overrideDeadline(RECORD, 'reply', '2026-05-10')],
      createNow('04-19'),
    );
    expect(describeEntries(upcoming)).toEqual([
      'case.reminder.visit 04-25',
      'case.reminder.early 05-07',
      'case.reply 05-10',
    ]);
  });

  test('has unique ids and includes the deadline that the Case Desk shows', () => {
    fc.assert(
      fc.property(caseArbitrary, (record) => {
        const now = createNow('04-01');
        const entries = Object.values(buildAgenda([record], now)).flat();
        expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
        const primary = getPrimaryDeadline(record, now);
        if (primary) expect(entries.map(({ deadline }) => deadline)).toContain(primary);
      }),
    );
  });
});

describe('renderCalendar', () => {
  const renderEvent = (fields, exportedAt = EXPORTED_AT) =>
    renderCalendar(
      [
        {
          id: 'case.reply',
          date: '2026-12-31',
          summary: 'Reply due',
          description: 'Arzi',
          ...fields,
        },
      ],
      exportedAt,
    );
  const parseEvents = (text) => ICAL.Component.fromString(text).getAllSubcomponents('vevent');

  test('writes dates and times without a zone', () => {
    expect(renderEvent({}).split('\r\n')).toEqual(
      expect.arrayContaining([
        'UID:case.reply@arzi',
        'DTSTAMP:20260419T043000Z',
        'DTSTART;VALUE=DATE:20261231',
        'DTEND;VALUE=DATE:20270101',
      ]),
    );
    expect(renderEvent({ time: '00:15' })).toContain(
      '\r\nDTSTART:20261231T001500\r\nDURATION:PT30M\r\n',
    );
  });

  test('gives a later export a higher sequence number', () => {
    const getSequence = (exportedAt) =>
      parseEvents(renderEvent({}, exportedAt))[0].getFirstPropertyValue('sequence');
    expect(getSequence(new Date('2026-04-19T04:31:00Z'))).toBeGreaterThan(getSequence(EXPORTED_AT));
  });

  test('user text stays in its property', () => {
    const unit = fc.constantFrom(
      '\r',
      '\n',
      '\r\n',
      'END:VEVENT',
      'BEGIN:VEVENT',
      ';',
      ',',
      '\\',
      'n',
      ':',
      '"',
      'सड़क ',
      '😀',
    );
    const countLines = (text) => text.split(/[\r\n]+(?![\n ])/).length;
    fc.assert(
      fc.property(fc.string({ unit, minLength: 1, maxLength: 60, size: 'max' }), (summary) => {
        const text = Buffer.from(renderEvent({ summary })).toString();
        expect(countLines(text)).toBe(countLines(renderEvent({})));
        expect(parseEvents(text).map((event) => event.getFirstPropertyValue('summary'))).toEqual([
          summary.replace(/[\r\n]+/g, ' '),
        ]);
      }),
    );
  });
});
