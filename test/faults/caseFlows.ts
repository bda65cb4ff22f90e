import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildIncomingCase, OFFICE_RECORD } from '../fixtures/officerData';
import { buildDailyCases, buildReplyReminder } from '../fixtures/reminderCases';
import { enterText, press } from '../support/renderApp';
import { buildQuestions } from '../support/wizard';
import {
  CASE_WITH_ATTACHMENT,
  chooseSheetAction,
  FILED,
  isCaseDetailShown,
  NOTE,
  openCase,
  REPLIED,
} from './caseFlowSetup';
import { isControlShown, isTextShown } from './faultHarness';

const FORM_DRAFTS = {
  schemaVersion: 1,
  drafts: [{ formName: 'caseDetails', caseId: 'road-repair', values: { title: 'Footbridge' } }],
};

export const CASE_FLOWS = {
  'draft a request': {
    path: 'draft',
    async enterValues() {
      const [firstStepTab] = await screen.findAllByRole('tab');
      await act(async () => fireEvent.press(firstStepTab));
      await enterText('Public authority', 'Ministry of Railways');
      await press('Next');
      await enterText('Question 1', 'Provide the refund file.');
      await press('Next');
      await enterText('Full name', 'Asha Verma');
      await enterText('Postal address', '14 Station Road, Indore');
      await press('Next');
    },
    commitControl: ['Save to Case Desk'],
    isConfirmed: isCaseDetailShown,
  },
  'add a filed case': {
    path: 'case-editor',
    openForm: () => screen.findByLabelText('Public authority'),
    async enterValues() {
      await enterText('Public authority', 'Ministry of Railways');
      await enterText('Date of filing', '2026-04-01');
    },
    commitControl: ['Save to Case Desk'],
    isConfirmed: isCaseDetailShown,
  },
  'add an incoming case': {
    path: 'case-editor',
    storedData: { profile: { role: 'authority' } },
    openForm: () => screen.findByLabelText('Applicant’s name'),
    async enterValues() {
      await enterText('Applicant’s name', 'Asha Verma');
      await enterText('Public authority', 'Ministry of Railways');
    },
    commitControl: ['Save to Case Desk'],
    isConfirmed: isCaseDetailShown,
  },
  'add an event': {
    ...openCase(),
    async openForm() {
      await press('Add event');
      await press(/^Transferred/);
    },
    enterValues: () => enterText('Name of the new office', 'Town Council'),
    commitControl: ['Save'],
    isConfirmed: isCaseDetailShown,
  },
  'set a flag': {
    ...openCase(),
    commitControl: ['Life or liberty', 'checkbox'],
    isConfirmed: () => isControlShown('Life or liberty', 'checkbox', { checked: true }),
  },
  'edit a deadline': {
    ...openCase(),
    async enterValues() {
      await press('Edit date: Reply deadline');
      await enterText('Deadline', '2026-05-15');
    },
    commitControl: ['Save'],
    isConfirmed: () => isTextShown(/^You set this date/),
  },
  'add a note': {
    ...openCase({}, 'notes'),
    enterValues: () => enterText('New note', NOTE.text),
    commitControl: ['Add note'],
    isConfirmed: () => isTextShown(NOTE.text),
  },
  'edit a note': {
    ...openCase({ notes: [NOTE] }, 'notes'),
    enterValues: () => press('Edit note'),
    enterLastValue: () => enterText('Note', 'Visited the office'),
    commitControl: ['Done'],
    isConfirmed: isCaseDetailShown,
  },
  'add a reminder': {
    ...openCase({}, 'reminders'),
    openForm: () => press('Add reminder'),
    async enterValues() {
      await enterText('Note (optional)', 'Ring the office ');
      await press('7 days', 'radio');
    },
    commitControl: ['Save reminder'],
    isConfirmed: isCaseDetailShown,
  },
  'mark a reminder done': {
    storedData: openCase({
      events: [{ type: 'received', date: '2026-03-22' }],
      reminders: [buildReplyReminder(3)],
    }).storedData,
    commitControl: ['Mark done'],
    isConfirmed: () => isControlShown('Undo'),
  },
  'edit a letter': {
    ...openCase({ events: [] }),
    path: 'letters/road-repair/request/edit',
    enterLastValue: () => enterText('Letter text', 'My own letter'),
    commitControl: ['Done'],
    isConfirmed: () => isControlShown('Home', 'tab'),
  },
  'write a first appeal': {
    ...openCase({ events: [FILED, REPLIED] }),
    path: 'first-appeal/road-repair',
    enterLastValue: () => enterText('Other enclosures (optional)', 'Envelope'),
    commitControl: ['Preview appeal letter'],
    isConfirmed: () => isControlShown('Share'),
  },
  'write an officer’s letter': {
    path: 'officer-letter/road-repair/assistanceRequest',
    storedData: {
      cases: [{ ...buildIncomingCase(), events: [{ ...FILED, id: 'receipt', type: 'received' }] }],
      records: { office: OFFICE_RECORD },
    },
    enterLastValue: () => enterText('Colleague’s name or designation', 'Section Officer'),
    commitControl: ['Preview letter'],
    isConfirmed: () => isControlShown('Share'),
  },
  'copy a returned request': {
    ...openCase({ events: [FILED, { ...REPLIED, outcome: 'returned' }] }),
    enterValues: () => press('Copy to a new draft'),
    commitControl: [/^To a state or local office/],
    isDelayedOnIos: true,
    isConfirmed: () => isTextShown('Step 1 of 4'),
  },
  'split a request by number': {
    ...openCase(),
    path: 'case/road-repair/split',
    async enterValues() {
      await press('By number', 'radio');
      await enterText('How many new numbers?', '2');
    },
    commitControl: ['Create the parts'],
    isConfirmed: () => isTextShown('3 parts'),
  },
  'split a request by question': {
    ...openCase({ draft: { questions: buildQuestions(['Work order', 'Bills']) } }),
    path: 'case/road-repair/split',
    openForm: () => screen.findByText('Create the parts'),
    async enterValues() {
      await press(/^To other public authorities/, 'radio');
      await enterText('Date of transfer', '2026-04-05');
      await enterText('Name of the office', 'Highways Authority');
      if (isControlShown(/^2\. /, 'checkbox', { checked: false })) await press(/^2\. /, 'checkbox');
    },
    commitControl: ['Create the parts'],
    isConfirmed: () => isTextShown('2 parts'),
  },
  'close several cases': {
    path: 'cases',
    storedData: { cases: buildDailyCases(3) },
    async enterValues() {
      if (!isControlShown(/^Close \d/)) {
        await chooseSheetAction('Case Desk tools', /Close several cases/);
        await press('Select all');
      }
      await press(/^Close \d/);
    },
    commitControl: ['Yes, close'],
    isConfirmed: () => isTextShown(/^\d cases? closed$/),
  },
  'delete a case': {
    ...CASE_WITH_ATTACHMENT,
    storedData: { ...CASE_WITH_ATTACHMENT.storedData, records: { formDrafts: FORM_DRAFTS } },
    comparedKey: 'formDrafts',
    enterValues: () => chooseSheetAction('Case options', 'Delete case'),
    commitControl: ['Delete'],
    isConfirmed: () => isControlShown('Home', 'tab'),
  },
};
