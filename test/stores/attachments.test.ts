import { MAX_ATTACHMENT_BYTES } from '@arzi/core/attachments/attachmentSchema';

import { buildCase } from '../fixtures/storedData';
import { computeDigest, launchDevice, readCasesWithDigests } from '../support/backupDevice';

const CASE_KEY = 'case:road-repair';

async function launchWithAttachment(content = 'secret receipt') {
  const device = await launchDevice({ cases: [buildCase()] });
  await device.attachFile('road-repair', content);
  return { ...device, ...device.services };
}

test('an attachment is stored encrypted, under one key that is kept in the keychain', async () => {
  const { services, attachFile } = await launchDevice({ cases: [buildCase()] });
  await Promise.all([
    attachFile('road-repair', 'secret one'),
    attachFile('road-repair', 'secret two'),
  ]);
  expect(Buffer.concat([...services.fileStore.files.values()]).includes('secret')).toBe(false);
  expect(services.secretStore.setSecret.mock.calls).toEqual([
    ['attachmentKey', expect.stringMatching(/^[0-9a-f]{64}$/)],
  ]);
  expect((await readCasesWithDigests(services))['road-repair'].digests).toEqual(
    ['secret one', 'secret two'].map(computeDigest),
  );
});

test('a 20 MB attachment is processed 1 MB at a time, and survives a backup', async () => {
  const content = Buffer.alloc(MAX_ATTACHMENT_BYTES, 'pattern');
  const { fileStore, createBackup } = await launchWithAttachment(content);
  expect([...fileStore.files.values()].map(({ length }) => length)).toEqual(
    Array(20).fill(1024 * 1024 + 28),
  );
  const { services, restoreFile } = await launchDevice();
  await restoreFile(await createBackup('correct horse battery'));
  expect((await readCasesWithDigests(services))['road-repair'].digests).toEqual([
    computeDigest(content),
  ]);
});

test.each([
  ['secretStore', 'getSecret'],
  ['fileStore', 'writeFile'],
  ['keyValueStore', 'setItem'],
])(
  'a failure of %s.%s while attaching leaves the key, files and record as they were',
  async (serviceName, methodName) => {
    const { services, attachFile } = await launchWithAttachment();
    const expectedCases = await readCasesWithDigests(services);
    services[serviceName][methodName].mockRejectedValueOnce(new Error('Device failure'));
    await expect(attachFile('road-repair', 'reply')).rejects.toThrow('Device failure');
    expect(await readCasesWithDigests(services)).toEqual(expectedCases);
    expect(services.fileStore.files.size).toBe(1);
  },
);

test('a file is deleted only after its record is', async () => {
  const { services, keyValueStore, fileStore, deleteAttachment } = await launchWithAttachment();
  const [{ id }] = (await readCasesWithDigests(services))['road-repair'].attachments;
  keyValueStore.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await expect(deleteAttachment('road-repair', id)).rejects.toThrow('Disk full');
  expect(fileStore.files.size).toBe(1);
  await deleteAttachment('road-repair', id);
  expect(fileStore.files.size).toBe(0);
});

test.each([
  ['deletes the files of a case that is gone', (store) => store.entries.delete(CASE_KEY), 0],
  ['keeps the files of a damaged case', (store) => store.entries.set(CASE_KEY, '{'), 1],
  [
    'keeps the files of a newer case',
    (store) => store.entries.set(CASE_KEY, '{"schemaVersion":9}'),
    1,
  ],
  [
    'keeps all files after a failed load',
    (store) => store.getAllKeys.mockRejectedValue(new Error('Locked')),
    1,
  ],
])('the sweep at launch %s', async (_, changeStore, expectedFileCount) => {
  const { services, keyValueStore, fileStore } = await launchWithAttachment();
  changeStore(keyValueStore);
  await launchDevice({ services });
  expect(fileStore.files.size).toBe(expectedFileCount);
});

test('a case id cannot lead a file out of the attachment directory', async () => {
  const { services, attachFile } = await launchDevice({ cases: [buildCase({ id: '../packs/A' })] });
  await attachFile('../packs/A', 'receipt');
  expect([...services.fileStore.files.keys()]).toEqual([
    expect.stringMatching(/^attachments\/[\w-]+\.[\w-]+\.0$/),
  ]);
});
