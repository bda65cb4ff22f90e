import { enterText, press } from '../support/renderApp';
import { openCase } from './caseFlowSetup';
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
};
