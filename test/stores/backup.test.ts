import { createCourseRecord } from '@arzi/core/learning/courseRecord';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { caseArbitrary } from '../../packages/core/test/cases/caseFixtures';
import { OFFICE_RECORD } from '../fixtures/officerData';
import { buildDailyCases } from '../fixtures/reminderCases';
import { buildCase } from '../fixtures/storedData';
import { computeDigest, launchDevice, readCasesWithDigests } from '../support/backupDevice';

const CREATED_AT = '2026-03-01T06:00:00.000Z';
const APPLICANT = {
  schemaVersion: 1,
  applicantName: 'आशा वर्मा',
  address: 'इंदौर',
  phone: '',
  email: '',
  place: '',
  bpl: true,
};

function buildBookmarks(...articleIds) {
  return {
    schemaVersion: 1,
    bookmarks: articleIds.map((articleId) => ({ articleId, savedAt: CREATED_AT })),
  };
}

function buildLearner(...completedLessonIds) {
  return { courses: [{ ...createCourseRecord('basics'), completedLessonIds }] };
}

function readRecord({ services }, key) {
  return JSON.parse(services.keyValueStore.entries.get(key));
}

test('backup then restore gives the same cases and attachments', async () => {
  const text = fc.string({ unit: 'binary' });
  const items = fc.array(
    fc.tuple(caseArbitrary, text, fc.array(fc.uint8Array({ minLength: 1 }), { maxLength: 3 })),
    { maxLength: 4 },
  );
  const property = fc.asyncProperty(
    items,
    fc.option(text, { nil: undefined }),
    async (caseItems, passphrase) => {
      const cases = caseItems.map(([record, title], index) => ({
        ...record,
        id: `case-${index}`,
        title,
        notes: [{ id: 'note', text: title, createdAt: CREATED_AT }],
      }));
      const source = await launchDevice({ cases });
      for (const [index, [, name, contents]] of caseItems.entries()) {
        for (const content of contents) await source.attachFile(`case-${index}`, content, { name });
      }
      const target = await launchDevice();
      await target.restoreFile(await source.createBackup(passphrase));
      const restoredCases = await readCasesWithDigests(target.services);
      expect(Object.keys(restoredCases)).toHaveLength(cases.length);
      expect(restoredCases).toEqual(await readCasesWithDigests(source.services));
    },
  );
  await fc.assert(property, { numRuns: 40 });
});

describe('restoring on a device that has data', () => {
  async function createSourceBackup() {
    const source = await launchDevice({
      cases: ['absent', 'equal', 'conflict', 'broken'].map((id) => buildCase({ id, title: id })),
      records: {
        applicant: APPLICANT,
        office: OFFICE_RECORD,
        bookmarks: buildBookmarks('section-6', 'section-7'),
      },
    });
    for (const id of ['absent', 'conflict', 'broken']) await source.attachFile(id, `${id} photo`);
    return (
      await launchDevice({ services: source.services, records: { 'case:broken': '{"id":' } })
    ).createBackup();
  }

  async function launchTarget() {
    const cases = [
      buildCase({ id: 'equal', title: 'equal' }),
      buildCase({ id: 'conflict', title: 'edited' }),
    ];
    const target = await launchDevice({
      cases,
      records: { bookmarks: buildBookmarks('section-7') },
    });
    await target.attachFile('conflict', 'local photo');
    return target;
  }

  async function summarizeDevice(device) {
    const cases = Object.values(await readCasesWithDigests(device.services));
    return {
      digestsByTitle: Object.fromEntries(cases.map(({ title, digests }) => [title, digests])),
      keys: [...device.services.keyValueStore.entries.keys()].sort(),
      fileCount: device.services.fileStore.files.size,
      records: ['applicant', 'office', 'bookmarks'].map((key) => readRecord(device, key)),
    };
  }

  const [localDigests, backupDigests] = [
    [computeDigest('local photo')],
    [computeDigest('conflict photo')],
  ];

  describe.each([
    ['keepBoth', { edited: localDigests, 'conflict (copy)': backupDigests }],
    ['keepLocal', { edited: localDigests }],
    ['useBackup', { conflict: backupDigests }],
  ])('with %s', (resolution, expectedVersions) => {
    const resolutions = { conflict: resolution };

    test('merges whole cases, and a second restore changes nothing', async () => {
      const [backup, target] = [await createSourceBackup(), await launchTarget()];
      await target.restoreFile(backup, resolutions);
      const summary = await summarizeDevice(target);
      expect(summary.digestsByTitle).toEqual({
        absent: [computeDigest('absent photo')],
        equal: [],
        ...expectedVersions,
      });
      expect(summary.fileCount).toBe(2 + Object.keys(expectedVersions).length);
      expect(summary.records).toEqual([
        APPLICANT,
        OFFICE_RECORD,
        buildBookmarks('section-7', 'section-6'),
      ]);
      await target.restoreFile(backup, resolutions);
      expect(await summarizeDevice(target)).toEqual(summary);
    });

    test.each([
      ['keyValueStore', 'setItem'],
      ['fileStore', 'writeFile'],
    ])('completes after a failure at each call of %s.%s', async (serviceName, methodName) => {
      const [backup, reference] = [await createSourceBackup(), await launchTarget()];
      const { mock } = reference.services[serviceName][methodName].mockClear();
      await reference.restoreFile(backup, resolutions);
      expect(mock.calls.length).toBeGreaterThan(0);
      for (let failingIndex = 0; failingIndex < mock.calls.length; failingIndex++) {
        const { services, restoreFile } = await launchTarget();
        const write = services[serviceName][methodName];
        for (let index = 0; index < failingIndex; index++)
          write.mockImplementationOnce(write.getMockImplementation());
        write.mockRejectedValueOnce(new Error('Disk full'));
        await expect(restoreFile(backup, resolutions)).rejects.toThrow('Disk full');
        // Rejects if a stored case lacks one of its files.
        await readCasesWithDigests(services);
        const relaunched = await launchDevice({ services });
        await relaunched.restoreFile(backup, resolutions);
        expect(await summarizeDevice(relaunched)).toEqual(await summarizeDevice(reference));
      }
    });
  });
});

test('a reading position is restored whole, for books that the device has not opened', async () => {
  const buildReading = (lastPageIds, scrollFractions) => ({
    schemaVersion: 1,
    textSize: 'normal',
    lastPageIds,
    scrollFractions,
  });
  const source = await launchDevice({
    records: {
      reading: buildReading({ act: 'section-8', handbook: 'fees' }, { act: 0.5, handbook: 0.25 }),
    },
  });
  const target = await launchDevice({
    records: { reading: buildReading({ act: 'section-2' }, {}) },
  });
  await target.restoreFile(await source.createBackup());
  expect(readRecord(target, 'reading')).toEqual(
    buildReading({ act: 'section-2', handbook: 'fees' }, { handbook: 0.25 }),
  );
});

test('a large restore writes in batches and reports its progress', async () => {
  const cases = buildDailyCases(400);
  const backup = await (await launchDevice({ cases })).createBackup();
  const editedCases = cases.slice(200).map((record) => ({ ...record, title: 'Edited' }));
  const { services, restoreFile } = await launchDevice({ cases: editedCases });
  const onProgress = jest.fn();
  await restoreFile(
    backup,
    Object.fromEntries(cases.map(({ id }) => [id, 'useBackup'])),
    onProgress,
  );
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  expect(services.keyValueStore.multiSet).toHaveBeenCalledTimes(4);
  const restoredCases = await readCasesWithDigests(services);
  expect(cases.map(({ id, updatedAt }) => ({ ...restoredCases[id], updatedAt }))).toMatchObject(
    cases,
  );
});

test('unreadable records are carried along, and never replace or get replaced by a case', async () => {
  const newerCase = '{"schemaVersion":9}';
  const source = await launchDevice({
    cases: [buildCase({ id: 'a' })],
    records: {
      'case:b': 'source b',
      'case:c': newerCase,
      bookmarks: 'source bookmarks',
      'damaged:applicant:1': 'old',
    },
  });
  const target = await launchDevice({
    cases: [buildCase({ id: 'b' })],
    records: { 'case:a': 'target a' },
  });
  const backup = await source.createBackup();
  await target.restoreFile(backup);
  await target.restoreFile(backup);
  const { entries } = target.services.keyValueStore;
  expect(Object.keys(await readCasesWithDigests(target.services))).toEqual([
    'b',
    expect.stringMatching(/^a-copy-/),
  ]);
  expect([entries.get('case:a'), entries.get('case:c')]).toEqual(['target a', newerCase]);
  expect(
    [...entries].filter(([key]) => key.startsWith('damaged:')).map(([, text]) => text),
  ).toEqual(['source bookmarks', 'old', 'source b']);
});

test('an unreadable attachment is reported by a backup, and repaired by an earlier one', async () => {
  const device = await launchDevice({ cases: [buildCase()] });
  await device.attachFile('road-repair', 'receipt');
  const earlierBackup = await device.createBackup();
  device.services.secretStore.secrets.clear();
  expect([earlierBackup.omittedCount, (await device.createBackup()).omittedCount]).toEqual([0, 1]);
  await device.restoreFile(earlierBackup);
  expect((await readCasesWithDigests(device.services))['road-repair'].digests).toEqual([
    computeDigest('receipt'),
  ]);
});

test('after a failed load, neither a backup nor a restore runs', async () => {
  const { services, createBackup } = await launchDevice({ cases: [buildCase()] });
  const backup = await createBackup();
  services.keyValueStore.getAllKeys.mockRejectedValue(new Error('Locked'));
  const device = await launchDevice({ services });
  await expect(device.createBackup()).rejects.toThrow('failed to load');
  await expect(device.restoreFile(backup)).rejects.toThrow('failed to load');
  expect(services.keyValueStore.setItem).not.toHaveBeenCalled();
});

test("a backup holds no session, key or other account, and an account's progress goes to no other account", async () => {
  const [asha, ravi] = ['asha', 'ravi'].map((userId) => ({
    userId,
    email: `${userId}@example.org`,
  }));
  const buildLearning = (owner, lessonId) => ({
    schemaVersion: 1,
    owner,
    anonymous: { courses: [] },
    accounts: { [owner.userId]: buildLearner(lessonId) },
  });
  const source = await launchDevice({
    cases: [buildCase()],
    records: {
      learning: {
        ...buildLearning(asha, 'fees'),
        accounts: { asha: buildLearner('fees'), signedOutUser: buildLearner('fees') },
      },
      session: { schemaVersion: 1, account: asha },
    },
  });
  await source.attachFile('road-repair', 'receipt');
  const secrets = source.services.secretStore.secrets.set('sessionToken', 'secret-token');
  const backup = await source.createBackup();
  for (const text of [...secrets.values(), '"session"', asha.email, 'signedOutUser'])
    expect(Buffer.from(backup.bytes).includes(text)).toBe(false);

  const target = await launchDevice({ records: { learning: buildLearning(ravi, 'appeals') } });
  await target.restoreFile(backup);
  expect(readRecord(target, 'learning')).toEqual({
    ...buildLearning(ravi, 'appeals'),
    accounts: { asha: buildLearner('fees'), ravi: buildLearner('appeals') },
  });

  const secondDevice = await launchDevice({
    records: { learning: buildLearning(asha, 'appeals') },
  });
  await secondDevice.restoreFile(backup);
  expect(readRecord(secondDevice, 'learning').accounts).toEqual({
    asha: buildLearner('appeals', 'fees'),
  });
});

// These files are never regenerated: they stand for backups that users already hold.
test.each([
  ['format-1-unencrypted.arzi', undefined],
  ['format-1-encrypted.arzi', 'मेरी अर्ज़ी 2026'],
])('%s opens', async (fileName, passphrase) => {
  const device = await launchDevice();
  await device.restoreFile({
    bytes: readFileSync(join(__dirname, '../fixtures/backups', fileName)),
    passphrase,
  });
  expect(await readCasesWithDigests(device.services)).toMatchObject({
    'road-repair': {
      title: 'Ward 12 road repair',
      events: [{ type: 'received', date: '2026-04-01' }],
      reminders: [{ leadDays: 3 }, { leadDays: 1 }],
      notes: [{ text: 'रसीद सँभालकर रखी है' }],
      attachments: [
        { kind: 'photo', eventId: 'event-0' },
        { kind: 'pdf', name: 'जवाब.pdf' },
      ],
      digests: ['receipt', '%PDF-reply'].map(computeDigest),
    },
  });
  expect(readRecord(device, 'applicant')).toMatchObject({ applicantName: 'आशा वर्मा' });
  expect(readRecord(device, 'bookmarks').bookmarks).toMatchObject([{ articleId: 'section-6' }]);
  expect(readRecord(device, 'learning').anonymous).toMatchObject(buildLearner('fees'));
  expect(readRecord(device, 'reading').lastPageIds).toEqual({ handbook: 'section-7' });
  expect(device.services.keyValueStore.entries.get('case:broken')).toBe('{"id":');
});
