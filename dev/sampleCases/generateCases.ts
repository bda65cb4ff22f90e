import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { createCase } from '@arzi/core/cases/createCase';
import { caseEventSchema } from '@arzi/core/cases/eventSchema';
import { addCalendarDays, type CalendarDate } from '@arzi/core/dates/calendarDate';
import type { Localized } from '@arzi/core/language';
import { suggestReminders } from '@arzi/core/reminders/suggestReminders';

import { SAMPLE_HISTORIES, type SampleHistory } from './sampleHistories';
import { SAMPLE_REQUESTS, type SampleRequest } from './sampleRequests';

const MAX_EXTRA_AGE_IN_DAYS = 60;
const MAX_NOTE_COUNT = 3;

const SAMPLE_TEXT: Localized<{
  applicantName: string;
  address: string;
  officeAddress: string;
  note: string;
}> = {
  en: {
    applicantName: 'Sample Applicant',
    address: '1 Sample Street, Sample Town',
    officeAddress: 'Civil Lines, Sample Town',
    note: 'Phoned the office. The clerk said that the file is with the section officer.',
  },
  hi: {
    applicantName: 'नमूना आवेदक',
    address: '1, नमूना गली, नमूना नगर',
    officeAddress: 'सिविल लाइंस, नमूना नगर',
    note: 'कार्यालय में फ़ोन किया। बताया गया कि फ़ाइल अनुभाग अधिकारी के पास है।',
  },
};

function buildSampleCase(
  index: number,
  request: SampleRequest,
  history: SampleHistory,
  today: CalendarDate,
  noteCount: number,
): CaseRecord {
  const { questions, ...requestFields } = request;
  const { note, ...draftText } = SAMPLE_TEXT[request.language];
  const filedOn = addCalendarDays(today, -history.ageInDays);
  const createdAt = `${filedOn}T06:00:00.000Z`;
  const record = createCase({
    ...requestFields,
    ...history.fields,
    id: `sample-${index}`,
    createdAt,
    level: request.stateCode ? 'state' : 'central',
    draft: {
      ...draftText,
      step: 4,
      feeMode: 'postalOrder',
      questions: questions.map((text, questionIndex) => ({
        id: `question-${questionIndex}`,
        text,
      })),
    },
    events: history.events.map(([type, dayOffset, fields], eventIndex) =>
      caseEventSchema.parse({
        ...fields,
        ...(eventIndex === 0 && { referenceNumber: `RTI/${filedOn.slice(0, 4)}/${1001 + index}` }),
        id: `event-${eventIndex}`,
        type,
        date: addCalendarDays(filedOn, dayOffset),
      }),
    ),
    notes: Array.from({ length: noteCount }, (_, noteIndex) => ({
      id: `note-${noteIndex}`,
      text: note,
      createdAt,
    })),
  });
  const reminders = suggestReminders(record, { date: today, time: '23:59' }).map(
    (reminder, reminderIndex) => ({ ...reminder, id: `reminder-${reminderIndex}` }),
  );
  return { ...record, reminders };
}

/** The Park-Miller generator. The returned function gives an integer from 0 to `limit` - 1. */
function createRandomSource(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
}

/** One case for each sample history, dated relative to `today`. */
export function createShowcaseCases(today: CalendarDate): CaseRecord[] {
  return SAMPLE_HISTORIES.map((history, index) =>
    buildSampleCase(index, SAMPLE_REQUESTS[index % SAMPLE_REQUESTS.length]!, history, today, 1),
  );
}

/** Equal arguments give equal cases, and a smaller `caseCount` gives a prefix. `seed` is a positive integer. */
export function generateCases(caseCount: number, today: CalendarDate, seed = 2005): CaseRecord[] {
  const drawInteger = createRandomSource(seed);
  return Array.from({ length: caseCount }, (_, index) => {
    const request = SAMPLE_REQUESTS[drawInteger(SAMPLE_REQUESTS.length)]!;
    const history = SAMPLE_HISTORIES[drawInteger(SAMPLE_HISTORIES.length)]!;
    const ageInDays = history.ageInDays + drawInteger(MAX_EXTRA_AGE_IN_DAYS + 1);
    return buildSampleCase(
      index,
      { ...request, title: `${request.title} ${index + 1}` },
      { ...history, ageInDays },
      today,
      drawInteger(MAX_NOTE_COUNT + 1),
    );
  });
}
