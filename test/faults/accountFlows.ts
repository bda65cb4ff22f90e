import { TEST_ACCOUNT, TEST_TOKEN } from '../fakes/fakeApi';
import { buildAccountRecords, buildAttemptedRecord } from '../fixtures/learning';
import { buildCase } from '../fixtures/storedData';
import { AI_RESPONSE } from '../support/aiTools';
import { enterText, press } from '../support/renderApp';
import { isControlShown, isTextShown } from './faultHarness';

const CONSENT_TIME = '2026-01-01T06:00:00.000Z';
const ACCOUNT_RECORDS = buildAccountRecords(TEST_ACCOUNT, buildAttemptedRecord(8));

/** While signed in, the background sync writes this record at times of its own. */
const WITH_SYNC = { ignoredKey: 'learning' };

function openAiTool(tool) {
  const aiConsent = { schemaVersion: 1, acceptedAt: { text: CONSENT_TIME, photo: CONSENT_TIME } };
  return {
    ...WITH_SYNC,
    path: `ai/${tool}`,
    storedData: { isSignedIn: true, cases: [buildCase()], records: { aiConsent } },
    setUp({ api }) {
      api.onGet('/info').reply(200, { aiProviderName: 'Example AI', aiTools: [tool] });
      api.onPost('/ai/photo').reply(200, AI_RESPONSE);
      api.onPost('/ai/draft').reply(200, { ...AI_RESPONSE, questions: ['Provide the bills.'] });
    },
  };
}

async function draftQuestions() {
  await enterText('Your notes', 'The road is broken.');
  await press('Draft questions');
  await press('Use in a request');
}

export const ACCOUNT_FLOWS = {
  'sign in': {
    ...WITH_SYNC,
    path: 'settings',
    setUp({ api }) {
      api.onPost('/auth/request-code').reply(204);
      api.onPost('/auth/verify').reply(200, { token: TEST_TOKEN, userId: TEST_ACCOUNT.userId });
    },
    async enterValues() {
      await press(/^Sign in/);
      await enterText('Email address', TEST_ACCOUNT.email);
      await press('Send code');
    },
    enterLastValue: () => enterText('6-digit code', '123456'),
    commitControl: ['Verify and sign in'],
    isConfirmed: () => isTextShown('Signed in'),
  },
  'sign out': {
    path: 'settings',
    storedData: { isSignedIn: true, records: ACCOUNT_RECORDS },
    commitControl: [/^Sign out/],
    isConfirmed: () => isTextShown('Signed out'),
  },
  'hide the progress of an expired session': {
    path: 'certificates',
    storedData: { records: ACCOUNT_RECORDS },
    commitControl: ['That is not me'],
    isConfirmed: () => !isControlShown('That is not me'),
  },
  'save AI output as a note': {
    ...openAiTool('photo'),
    async enterValues() {
      await press(/^Take (a )?photo/);
      await press('Send photo');
      await press('Save as a note');
    },
    commitControl: [/Ward 12 road repair/],
    isConfirmed: () => isTextShown('Saved in the case’s notes.'),
  },
  'start a request from AI questions': {
    ...openAiTool('draft'),
    enterValues: draftQuestions,
    commitControl: [/Start a new request/],
    isConfirmed: () => isTextShown('Step 1 of 4'),
  },
  'append AI questions to a draft': {
    ...openAiTool('draft'),
    enterValues: draftQuestions,
    commitControl: [/Ward 12 road repair/],
    isConfirmed: () => isTextShown(/^Step \d of 4/),
  },
};
