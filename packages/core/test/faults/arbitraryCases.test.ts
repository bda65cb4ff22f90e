import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildAgenda, hasUpcomingDeadline } from '../../src/agenda/agenda';
import { isBackupPromptDue } from '../../src/backup/backupStatus';
import { listCaseDocuments } from '../../src/caseFile/documents';
import { createCaseIndex } from '../../src/caseSearch/caseIndex';
import { summarizeUrgency } from '../../src/caseSearch/caseUrgency';
import { EMPTY_FILTER, filterCases } from '../../src/caseSearch/filterCases';
import { SORT_ORDERS, sortCases } from '../../src/caseSearch/sortCases';
import { getAllowedEventTypes } from '../../src/cases/allowedEvents';
import { getCurrentOffice } from '../../src/cases/caseFacts';
import { toCaseFormValues } from '../../src/cases/caseForm';
import { caseSchema } from '../../src/cases/caseSchema';
import { copyToNewDraft } from '../../src/cases/copyToNewDraft';
import { applyEventForm, toEventFormValues } from '../../src/cases/eventForm';
import { toIncomingValues } from '../../src/cases/incomingForm';
import { listCitedGrounds } from '../../src/cases/questionOutcomes';
import { findUnfinishedDraft } from '../../src/cases/unfinishedDraft';
import { validateEvent, validateEventRemoval } from '../../src/cases/validateEvent';
import { selectNextDeadlines } from '../../src/deadlines/nextDeadlines';
import { getNextStep } from '../../src/deadlines/nextStep';
import { sortByNextDeadline } from '../../src/deadlines/openDeadlines';
import { getTimelineEntries } from '../../src/deadlines/timelineEntries';
import { getChecklist } from '../../src/letters/checklist';
import { LETTER_DEFINITIONS } from '../../src/letters/letterDefinitions';
import { renderLetterHtml } from '../../src/letters/renderHtml';
import { exportRegister } from '../../src/register/exportRegister';
import { calculateSection25Figures } from '../../src/register/section25';
import { listReminders, summarizeReminders } from '../../src/reminders/listReminders';
import { planNotifications } from '../../src/reminders/notificationPlan';
import { suggestReminders } from '../../src/reminders/suggestReminders';
import { groupParts } from '../../src/splitRequests/groupParts';
import { createSplitValues } from '../../src/splitRequests/splitForm';
import { buildCase } from '../cases/caseFixtures';
import { createContext, UNION } from '../letters/letterFixtures';
import { createSchemaArbitrary } from './schemaArbitrary';

const CONTEXT = { ...createContext('06-15'), jurisdiction: UNION };
const NOW = CONTEXT.now;
const RECORDS = fc.sample(createSchemaArbitrary(caseSchema), 600);
const OTHER_RECORD = buildCase([['filed', '03-01']], { id: 'a' });

const LIST_FUNCTIONS = {
  buildAgenda,
  findUnfinishedDraft,
  listReminders,
  planNotifications,
  selectNextDeadlines,
  sortByNextDeadline,
  summarizeReminders,
  summarizeUrgency,
  groupParts: (records) => groupParts(records),
  sortCases: (records) => SORT_ORDERS.map((order) => sortCases(records, order)),
  filterCases: (records) => filterCases(records, { ...EMPTY_FILTER, startDate: '2026-04-01' }, NOW),
  searchCases: (records) => createCaseIndex().searchCases(records, 'suchna'),
  isBackupPromptDue: (records) => isBackupPromptDue(records, {}, NOW.date),
  exportRegister: (records) =>
    exportRegister(records, { language: 'hi', now: NOW, includesNotes: true }),
  calculateSection25Figures: (records) =>
    calculateSection25Figures(records, { start: '2026-04-01', end: '2027-03-31' }),
};

const CASE_FUNCTIONS = {
  getAllowedEventTypes,
  getCurrentOffice,
  getNextStep,
  getTimelineEntries,
  hasUpcomingDeadline,
  listCitedGrounds,
  suggestReminders,
  toCaseFormValues,
  toIncomingValues: (record) => toIncomingValues(record, NOW.date),
  createSplitValues: (record) => createSplitValues(record, 'part'),
  copyToNewDraft: (record) => caseSchema.parse(copyToNewDraft(record, 'copy', record.createdAt)),
  listCaseDocuments: (record) => listCaseDocuments(record, CONTEXT),
  validateEvent: (record) =>
    record.events
      .slice(0, 2)
      .map((event) => [
        validateEvent(record, applyEventForm(record, event, toEventFormValues(event)), NOW),
        validateEventRemoval(record, event.id, NOW),
      ]),
};

function expectNoThrow(processCase) {
  for (const [index, record] of RECORDS.entries()) {
    expect(() => processCase(record), `RECORDS[${index}]`).not.toThrow();
  }
}

test.each(Object.entries(LIST_FUNCTIONS))('%s accepts any schema-valid case', (_, processList) => {
  expectNoThrow((record) => processList([record, OTHER_RECORD], NOW));
});

test.each(Object.entries(CASE_FUNCTIONS))('%s accepts any schema-valid case', (_, processCase) => {
  expectNoThrow((record) => processCase(record, NOW));
});

test.each(Object.entries(LETTER_DEFINITIONS))(
  'the %s letter accepts any schema-valid case',
  (kind, definition) => {
    expectNoThrow((record) => [
      definition.isApplicable(record, NOW),
      definition.validateExport(record, NOW),
      renderLetterHtml(definition.build(record, CONTEXT)),
      getChecklist(record, kind),
    ]);
  },
);
