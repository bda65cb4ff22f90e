import { screen } from '@testing-library/react-native';

import { buildReplyReminder } from '../fixtures/reminderCases';
import { enterText, press } from '../support/renderApp';
import {
  chooseSheetAction,
  FILED,
  isCaseDetailShown,
  NOTE,
  openCase,
  REPLIED,
} from './caseFlowSetup';
import { isControlShown, isTextShown } from './faultHarness';

const RECEIVED = { ...FILED, type: 'received' };
const CASE_WITH_REMINDER = openCase(
  { events: [RECEIVED], reminders: [buildReplyReminder(3)] },
  'reminders',
);

export const CASE_EDIT_FLOWS = {
  'delete a note': {
    ...openCase({ notes: [NOTE] }, 'notes'),
    enterValues: () => press('Delete note'),
    commitControl: ['Delete'],
    isConfirmed: () => !isTextShown(NOTE.text),
  },
  'edit an event': {
    ...openCase(),
    openForm: () => press(/^Request filed/),
    enterValues: () => enterText('Remarks (optional)', 'Sent by post '),
    commitControl: ['Save'],
    isConfirmed: isCaseDetailShown,
  },
  'confirm an event that moves a case back': {
    ...openCase({
      events: [
        FILED,
        REPLIED,
        { type: 'firstAppealFiled', date: '2026-04-11' },
        { type: 'firstAppealDecided', date: '2026-04-13' },
        { type: 'secondAppealFiled', date: '2026-04-15' },
      ],
    }),
    path: 'case/road-repair/event?type=secondAppealReturned',
    enterValues: () => press('Save'),
    commitControl: ['Move back'],
    isDelayedOnIos: true,
    isConfirmed: () => isControlShown('Home', 'tab'),
  },
  'delete an event': {
    ...openCase({ events: [FILED, REPLIED] }),
    async enterValues() {
      if (isCaseDetailShown()) await press(/^Reply received/);
      await press('Remove event');
    },
    commitControl: ['Remove'],
    isConfirmed: isCaseDetailShown,
  },
  'edit a reminder': {
    ...CASE_WITH_REMINDER,
    openForm: () => press(/\d days before 1 May/),
    async enterValues() {
      await enterText('Note (optional)', 'Ring the office ');
      await press('7 days', 'radio');
    },
    commitControl: ['Save reminder'],
    isConfirmed: isCaseDetailShown,
  },
  'delete a reminder': {
    ...CASE_WITH_REMINDER,
    enterValues: () => press(/3 days before 1 May/),
    commitControl: ['Delete reminder'],
    isConfirmed: isCaseDetailShown,
  },
  'edit case details': {
    ...openCase(),
    openForm: () => chooseSheetAction('Case options', /^Edit case/),
    enterValues: () => enterText('Title (optional)', 'Footbridge audit '),
    commitControl: ['Save'],
    isConfirmed: isCaseDetailShown,
  },
  'edit an incoming case': {
    ...openCase({ direction: 'incoming', events: [RECEIVED] }),
    openForm: () => chooseSheetAction('Case options', /^Edit case/),
    enterValues: () =>
      enterText('Questions (optional)', 'Please provide:\n1) Work order\n\n2) Bills'),
    commitControl: [/^Save/],
    isConfirmed: isCaseDetailShown,
  },
  'close a case': {
    ...openCase(),
    enterValues: () => chooseSheetAction('Case options', /^Close case/),
    commitControl: ['Close case'],
    isConfirmed: () => isControlShown('Reopen case'),
  },
  'reopen a case': {
    ...openCase({ events: [FILED, { type: 'closed', date: '2026-04-12' }] }),
    enterValues: () => press('Reopen case'),
    commitControl: ['Reopen'],
    isConfirmed: () => !isControlShown('Reopen case'),
  },
  'set the outcome of a question': {
    ...openCase({ events: [FILED, REPLIED] }),
    enterValues: () => press('Question 1: Choose'),
    commitControl: ['Answered', 'radio'],
    isConfirmed: () => isControlShown('Question 1: Answered'),
  },
  'set the exemption of a reply': {
    ...openCase({ events: [FILED, REPLIED], draft: { questions: [] } }),
    async enterValues() {
      await press(/What reason was given/);
    },
    enterLastValue: () => press('Section 8(1)(j)', 'checkbox'),
    commitControl: ['Done'],
    isConfirmed: () => !isControlShown('Done') && isTextShown(/8\(1\)\(j\)/),
  },
  'check a fee': {
    ...openCase({ events: [FILED, { type: 'feeDemanded', date: '2026-04-10', amountInr: 900 }] }),
    path: 'fee-check/road-repair',
    openForm: () => screen.findByLabelText('Number of pages'),
    enterValues: () => enterText('Number of pages', '120 '),
    commitControl: ['Save'],
    isConfirmed: () => isControlShown('Home', 'tab'),
  },
  'reset a deadline': {
    ...openCase({ deadlineOverrides: { reply: '2026-05-15' } }),
    enterValues: () => press('Edit date: Reply deadline'),
    commitControl: ['Use calculated date'],
    isConfirmed: () => !isControlShown('Use calculated date'),
  },
};
