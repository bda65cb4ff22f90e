import { buildDailyCases, buildReplyReminder } from '../fixtures/reminderCases';
import { press } from '../support/renderApp';
import { chooseSheetAction, openCase } from './caseFlowSetup';
import { isControlShown } from './faultHarness';

const BOOKMARK = { articleId: 'first-appeal', savedAt: '2026-01-01T06:00:00.000Z' };

const BOOKMARKED_ARTICLE = {
  path: 'article/first-appeal',
  storedData: { records: { bookmarks: { schemaVersion: 1, bookmarks: [BOOKMARK] } } },
};

const CASE_WITH_DUE_REMINDER = openCase(
  { events: [{ type: 'received', date: '2026-03-22' }], reminders: [buildReplyReminder(3)] },
  'reminders',
);

const UNDO_CONTROL = [/^(Undo|Try again)$/];

export const UNDO_FLOWS = {
  'remove a bookmark': {
    ...BOOKMARKED_ARTICLE,
    commitControl: ['Remove bookmark'],
    isConfirmed: () => isControlShown('Undo'),
  },
  'undo the removal of a bookmark': {
    ...BOOKMARKED_ARTICLE,
    prepare: () => press('Remove bookmark'),
    commitControl: UNDO_CONTROL,
    isConfirmed: () => isControlShown('Remove bookmark'),
  },
  'undo marking a reminder done': {
    storedData: CASE_WITH_DUE_REMINDER.storedData,
    prepare: () => press('Mark done'),
    commitControl: UNDO_CONTROL,
    isConfirmed: () => isControlShown('Mark done'),
  },
  'undo the deletion of a reminder': {
    ...CASE_WITH_DUE_REMINDER,
    async prepare() {
      await press(/3 days before/);
      await press('Delete reminder');
    },
    commitControl: UNDO_CONTROL,
    isConfirmed: () => isControlShown(/3 days before/),
  },
  'undo closing several cases': {
    path: 'cases',
    storedData: { cases: buildDailyCases(2) },
    async prepare() {
      await chooseSheetAction('Case Desk tools', /Close several cases/);
      for (const name of ['Select all', /^Close \d/, 'Yes, close']) await press(name);
    },
    commitControl: UNDO_CONTROL,
    // The toast does not outlive the process.
    stepsAfterKill: {
      async enterValues() {
        await press('Closed');
        await press('Reopen case');
      },
      commitControl: ['Reopen'],
    },
    isConfirmed: () => !isControlShown('Closed'),
  },
};
