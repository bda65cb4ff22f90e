import { buildIncomingCase, OFFICE_RECORD } from '../fixtures/officerData';
import { advanceTime, enterText, press } from '../support/renderApp';
import { FILED, isCaseDetailShown, openCase } from './caseFlowSetup';
import { isControlShown, isTextShown } from './faultHarness';

const CASE_WITH_IGNORED_ORDER = openCase({
  events: [
    { type: 'received', date: '2026-01-02' },
    { type: 'replied', date: '2026-01-28', outcome: 'refused' },
    { type: 'firstAppealFiled', date: '2026-02-16' },
    {
      type: 'firstAppealDecided',
      date: '2026-03-16',
      outcome: 'allowed',
      complianceDate: '2026-03-31',
    },
  ],
});

const EDITED_REQUEST = {
  ...openCase({
    events: [],
    letterEdits: { request: { text: 'My own letter', language: 'en', sourceText: 'Outdated' } },
  }),
  path: 'letters/road-repair/request',
};

/** Longer than the autosave delay and its writes on slow storage. */
const AUTOSAVE_WAIT_MS = 2_000;

function buildFollowUpFlow(route, fieldLabel, buttonName) {
  return {
    ...CASE_WITH_IGNORED_ORDER,
    path: `${route}/road-repair`,
    enterLastValue: () => enterText(fieldLabel, 'Envelope'),
    commitControl: [buttonName],
    isConfirmed: () => isControlShown('Share'),
  };
}

export const LETTER_FLOWS = {
  'write a second appeal': buildFollowUpFlow(
    'second-appeal',
    'Other enclosures (optional)',
    'Preview appeal letter',
  ),
  'write a complaint': buildFollowUpFlow(
    'complaint',
    'Other enclosures (optional)',
    'Preview complaint',
  ),
  'write a non-compliance letter': buildFollowUpFlow(
    'non-compliance',
    'Other enclosures (optional)',
    'Preview letter',
  ),
  'check a filing checklist item': {
    ...CASE_WITH_IGNORED_ORDER,
    path: 'letters/road-repair/secondAppeal',
    commitControl: [/signature/, 'checkbox'],
    isConfirmed: () => isControlShown(/signature/, 'checkbox', { checked: true }),
  },
  'change the language of a letter': {
    ...openCase({ events: [] }),
    path: 'letters/road-repair/request',
    commitControl: ['हिन्दी', 'radio'],
    isConfirmed: () => isControlShown('हिन्दी', 'radio', { checked: true }),
  },
  'mark a request as filed': {
    ...openCase({ events: [] }),
    enterValues: () => press('Mark as filed'),
    commitControl: ['Save'],
    isConfirmed: () => isTextShown('Filed'),
  },
  'record the dispatch of an officer’s letter': {
    path: 'officer-letter/road-repair/assistanceRequest',
    storedData: {
      cases: [{ ...buildIncomingCase(), events: [{ ...FILED, id: 'receipt', type: 'received' }] }],
      records: { office: OFFICE_RECORD },
    },
    async enterValues() {
      await enterText('Colleague’s name or designation', 'Section Officer');
      await advanceTime(AUTOSAVE_WAIT_MS);
      // A failed write of the letter keeps its form open, and a second press retries it.
      for (let pressCount = 0; pressCount < 2 && isControlShown('Preview letter'); pressCount++) {
        await press('Preview letter');
        await advanceTime(AUTOSAVE_WAIT_MS);
      }
      await press(/^Sent it\? Record the date/);
    },
    commitControl: ['Save'],
    isConfirmed: isCaseDetailShown,
  },
  'keep an outdated letter edit': {
    ...EDITED_REQUEST,
    commitControl: ['Keep my edits'],
    isConfirmed: () => !isControlShown('Keep my edits'),
  },
  'discard a letter edit': {
    ...EDITED_REQUEST,
    enterValues: () => press('Write it afresh'),
    commitControl: ['Discard edits'],
    isConfirmed: () => !isTextShown('My own letter'),
  },
};
