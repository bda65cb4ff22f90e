import { createCourseRecord } from '@arzi/core/learning/courseRecord';
import { readFileSync } from 'node:fs';

import { TEST_ACCOUNT, TEST_TOKEN } from '../fakes/fakeApi';
import { buildAssessment, buildLearningRecords, COURSE } from '../fixtures/learning';
import { PACK_TITLE, servePack } from '../fixtures/packs';
import { buildCase } from '../fixtures/storedData';
import { AI_RESPONSE } from '../support/aiTools';
import { launchDevice } from '../support/backupDevice';
import { enterText, press } from '../support/renderApp';
import { isControlShown, isTextShown } from './faultHarness';

const BACKUP = readFileSync('test/fixtures/backups/format-1-unencrypted.arzi');
const CONSENT_TIME = '2026-01-01T06:00:00.000Z';
const REGISTER = 'Subject,Authority,Date of filing\nDrain,PWD,01/04/2026\nRoad,PWD,13/04/2026';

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

function installPack({ api, services: { keyValueStore, fileStore } }) {
  const { json, entry } = servePack(api);
  const packs = [{ ...entry, articleIds: [] }];
  keyValueStore.entries.set('packs', JSON.stringify({ schemaVersion: 1, packs }));
  fileStore.files.set('packs/decisions.json', Buffer.from(json));
}

export const DEVICE_FLOWS = {
  'complete onboarding': {
    storedData: { profile: null },
    async enterValues() {
      await press('RTI Practitioner', 'radio');
      await press('I have read and understood this', 'checkbox');
    },
    commitControl: ['Continue'],
    isConfirmed: () => isControlShown('Home', 'tab'),
  },
  'change a preference': {
    path: 'settings',
    commitControl: ['Dark', 'radio'],
    isConfirmed: () => isControlShown('Dark', 'radio', { checked: true }),
  },
  'enable the app lock': {
    path: 'settings',
    commitControl: ['App lock', 'checkbox'],
    isConfirmed: () => isControlShown('App lock', 'checkbox', { checked: true }),
  },
  'change the app lock delay': {
    path: 'settings',
    storedData: { records: { appLock: { schemaVersion: 1, isEnabled: true, delayMinutes: 1 } } },
    commitControl: ['5 minutes', 'radio'],
    isConfirmed: () => isControlShown('5 minutes', 'radio', { checked: true }),
  },
  'add a bookmark': {
    path: 'article/first-appeal',
    commitControl: ['Bookmark'],
    isConfirmed: () => isControlShown('Remove bookmark'),
  },
  'complete a lesson': {
    path: `course/${COURSE.id}/lesson/${COURSE.lessons[0].id}`,
    commitControl: ['Done, next lesson'],
    isConfirmed: () => isControlShown(COURSE.lessons[1].title, 'heading'),
  },
  'submit an assessment': {
    path: `course/${COURSE.id}/assessment`,
    storedData: {
      records: buildLearningRecords({
        ...createCourseRecord(COURSE.id),
        assessment: buildAssessment(8),
      }),
    },
    commitControl: ['Submit answers'],
    isConfirmed: () => isTextShown('You passed with 80%'),
  },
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
    ...WITH_SYNC,
    path: 'settings',
    storedData: { isSignedIn: true },
    commitControl: [/^Sign out/],
    isConfirmed: () => isTextShown('Signed out'),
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
    async enterValues() {
      await enterText('Your notes', 'The road is broken.');
      await press('Draft questions');
      await press('Use in a request');
    },
    commitControl: [/Start a new request/],
    isConfirmed: () => isTextShown('Step 1 of 4'),
  },
  'download a pack': {
    path: 'packs',
    setUp: ({ api }) => servePack(api),
    commitControl: [new RegExp(`^(Download|Try again): ${PACK_TITLE}`)],
    isConfirmed: () => isTextShown('Downloaded'),
  },
  'update a pack': {
    path: 'packs',
    setUp(context) {
      installPack(context);
      servePack(context.api, { version: 20270301, body: 'Second edition.' });
    },
    commitControl: [new RegExp(`^(Update|Try again): ${PACK_TITLE}`)],
    isConfirmed: () => isTextShown('Downloaded') && isTextShown(/Version\s2027\.03\.01/),
  },
  'delete a pack': {
    path: 'packs',
    setUp: installPack,
    enterValues: () => press(`Delete: ${PACK_TITLE}`),
    // The card's own button also matches `commitControl`.
    restartsAfterFailure: true,
    commitControl: ['Delete'],
    isConfirmed: () => isControlShown(`Download: ${PACK_TITLE}`),
  },
  'import a register': {
    path: 'register/import',
    async enterValues({ services }) {
      services.fileExchange.queuePickedFile('register.csv', Buffer.from(REGISTER));
      await press('Choose a CSV file');
    },
    commitControl: [/^(Import \d|Try again)/],
    isConfirmed: () => isTextShown(/^\d cases? imported$/),
  },
  'confirm a backup': {
    path: 'backup',
    storedData: { cases: [buildCase()] },
    async enterValues() {
      await press('Lock with a passphrase', 'checkbox');
      await press('Create backup');
    },
    commitControl: ['Yes, it is saved'],
    isConfirmed: () => isTextShown('Backup saved'),
  },
  'restore a backup': {
    path: 'restore',
    async enterValues({ services }) {
      services.fileExchange.queuePickedFile('backup.arzi', BACKUP);
      await press('Choose backup file');
    },
    commitControl: ['Restore'],
    isConfirmed: () => isTextShown('Restore complete'),
  },
  'delete local data': {
    path: 'settings',
    storedData: { cases: [buildCase()] },
    async setUp({ services }) {
      await (await launchDevice({ services })).attachFile('road-repair', 'photo');
      services.fileStore.files.set('packs/decisions.json', new Uint8Array(1));
    },
    enterValues: () => press(/^Delete local data/),
    commitControl: ['Delete all'],
    isConfirmed: () => isTextShown('Choose your path'),
  },
};
