import { createBackupKey, unlockBackup } from '@arzi/core/backup/backupKey';
import { readHeader } from '@arzi/core/backup/header';
import { createHash } from 'node:crypto';

import { expoCryptography } from '@/services/platform/expoCryptography';
import { readAttachment } from '@/services/storage/attachmentRepository';
import { readAllCases } from '@/services/storage/caseRepository';
import { createAttachmentActions } from '@/stores/attachmentActions';
import { createAttachmentQueue } from '@/stores/attachmentQueue';
import { restoreBackup } from '@/stores/backup/restoreBackup';
import { shareBackup } from '@/stores/backup/shareBackup';
import { validateBackup } from '@/stores/backup/validateBackup';
import { createCaseStore } from '@/stores/caseStore';
import { createStoreRegistry } from '@/stores/storeRegistry';

import { createFakeFile } from '../fakes/fakeFileExchange';
import { createFakeServices } from '../fakes/fakeServices';
import { writeStoredData } from '../fixtures/storedData';

const LOW_COST_EXPONENT = 2;

/** The app's stores without its screens. Passing `services` relaunches on the data that they hold. */
export async function launchDevice({ services = createFakeServices(), ...storedData } = {}) {
  writeStoredData(services, { profile: null, ...storedData });
  const registry = createStoreRegistry(services);
  const actions = registry.resolve(createAttachmentActions);
  const caseActions = registry.resolve(createCaseStore).getState();
  await caseActions.reload();
  await registry.resolve(createAttachmentQueue).runExclusive(async () => {});
  return {
    services,
    updateCase: caseActions.updateCase,
    deleteAttachment: actions.deleteAttachment,
    attachFile: (caseId, content, fields = {}) =>
      actions.attachFile(
        caseId,
        { kind: 'photo', name: 'Receipt', ...fields },
        createFakeFile(Buffer.from(content)),
      ),
    async createBackup(passphrase) {
      const key = await createBackupKey(expoCryptography, { passphrase }, LOW_COST_EXPONENT);
      const report = await shareBackup(registry, key);
      return { ...report, ...services.fileExchange.sharedFiles.at(-1), passphrase };
    },
    async restoreFile({ bytes, passphrase }, resolutions = {}, onProgress) {
      const file = createFakeFile(bytes);
      const key = await unlockBackup(expoCryptography, await readHeader(file), { passphrase });
      return restoreBackup(
        registry,
        await validateBackup(registry, file, key),
        {
          resolutions: new Map(Object.entries(resolutions)),
          formatCopyTitle: ({ title }) => `${title} (copy)`,
        },
        onProgress,
      );
    },
  };
}

export function computeDigest(content) {
  return createHash('sha256').update(content).digest('hex');
}

/** The stored cases by id, each with the digests of its decrypted attachments. */
export async function readCasesWithDigests(services) {
  const cases = {};
  for (const [id, record] of (await readAllCases(services.keyValueStore)).cases) {
    const contents = await Promise.all(
      (record.attachments ?? []).map((attachment) => readAttachment(services, id, attachment)),
    );
    cases[id] = {
      ...record,
      digests: contents.map((chunks) => computeDigest(Buffer.concat(chunks))),
    };
  }
  return cases;
}
