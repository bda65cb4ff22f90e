import { createCourseRecord } from '@arzi/core/learning/courseRecord';
import { readFileSync } from 'node:fs';

import { buildAssessment, buildLearningRecords, COURSE } from '../fixtures/learning';
import { PACK_TITLE, servePack } from '../fixtures/packs';
import { buildCase } from '../fixtures/storedData';
import { launchDevice } from '../support/backupDevice';
import { press } from '../support/renderApp';
import { isControlShown, isTextShown } from './faultHarness';

const BACKUP = readFileSync('test/fixtures/backups/format-1-unencrypted.arzi');
const REGISTER = 'Subject,Authority,Date of filing\nDrain,PWD,01/04/2026\nRoad,PWD,13/04/2026';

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
  'change the language during onboarding': {
    storedData: { profile: null },
    commitControl: ['हिन्दी', 'radio'],
    isConfirmed: () => isControlShown('हिन्दी', 'radio', { checked: true }),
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
  'replace a damaged record': {
    path: 'article/first-appeal',
    storedData: { records: { bookmarks: '{"schemaVersion":1,"bookm' } },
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
  'replace a case from a backup': {
    path: 'restore',
    storedData: { cases: [buildCase({ title: 'Edited after the backup' })] },
    setUp: async () => ({
      backup: await (await launchDevice({ cases: [buildCase()] })).createBackup(),
    }),
    async enterValues({ services, backup }) {
      if (isControlShown('Choose backup file')) {
        services.fileExchange.queuePickedFile('backup.arzi', backup.bytes);
        await press('Choose backup file');
        await press(/Keep both$/);
        await press('Use the backup’s', 'radio');
      }
      await press('Restore');
    },
    commitControl: ['Replace'],
    // The time of the last backup is only a hint for the backup prompt.
    ignoredKey: 'backupStatus',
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
