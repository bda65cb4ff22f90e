import { screen, waitFor } from '@testing-library/react-native';

import { buildCaseWithReminders } from '../fixtures/reminderCases';
import { buildCase } from '../fixtures/storedData';
import { launchDevice, readCasesWithDigests } from '../support/backupDevice';
import { enterText, press, readStoredRecord, renderApp } from '../support/renderApp';

const PASSPHRASE = 'नीम का पेड़ 1947';

async function chooseBackup(services, bytes) {
  const file = services.fileExchange.queuePickedFile('backup.arzi', bytes);
  await press('Choose backup file');
  return file;
}

async function enterPassphrase(passphrase) {
  await enterText('Passphrase', passphrase);
  await press('Unlock');
}

async function readTitles(services) {
  return Object.values(await readCasesWithDigests(services)).map(({ title }) => title);
}

test('S21: 40 cases reach a new phone once, with their reminders, and a truncated copy changes nothing', async () => {
  const cases = Array.from({ length: 40 }, (_, index) =>
    buildCaseWithReminders({
      id: `case-${index}`,
      // Due on 7 September, so of the two reminders only that of 6 September is still to come.
      events: [{ type: 'received', date: '2026-08-08' }],
      notes: [
        { id: 'note', text: `रसीद ${index} सँभालकर रखी है`, createdAt: '2026-08-08T06:00:00.000Z' },
      ],
    }),
  );
  const oldPhone = await launchDevice({ profile: {}, cases });
  for (const { id } of cases) await oldPhone.attachFile(id, `photo of ${id}`);
  await renderApp({ services: oldPhone.services, path: 'backup', now: '2026-09-01T10:00' });
  await enterText('Passphrase', PASSPHRASE);
  await enterText('Passphrase again', PASSPHRASE);
  await press('Create backup');
  await screen.findByText('arzi-backup-2026-09-01-1000.arzi');
  const [{ bytes }] = oldPhone.services.fileExchange.sharedFiles;
  expect(Buffer.from(bytes).includes('रसीद')).toBe(false);
  screen.unmount();

  const services = await renderApp({ now: '2026-09-05T10:00' });
  await press(/Restore a backup/);
  for (const expectedPreview of ['40 cases will be added', '40 cases are already here']) {
    await chooseBackup(services, bytes);
    await enterPassphrase(PASSPHRASE);
    await screen.findByText(expectedPreview);
    await press('Restore');
    await screen.findByText('Restore complete');
    await waitFor(() => expect(services.notifier.scheduled.size).toBe(40));
    screen.unmount();
    await renderApp({ services, path: 'restore', now: '2026-09-05T11:00' });
  }
  const storedEntries = new Map(services.keyValueStore.entries);
  await chooseBackup(services, bytes.subarray(0, -100));
  await enterPassphrase(PASSPHRASE);
  await screen.findByText('This file is incomplete');
  expect(services.keyValueStore.entries).toEqual(storedEntries);
  expect(await readCasesWithDigests(services)).toEqual(
    await readCasesWithDigests(oldPhone.services),
  );
  expect(
    [...services.notifier.scheduled.keys()].filter((id) => id.includes('2026-09-06')),
  ).toHaveLength(40);
  expect([...services.secretStore.secrets.keys()]).toEqual(['attachmentKey']);
}, 300_000);

test('a backup needs a valid passphrase or none, shows a failure, and counts once confirmed', async () => {
  const services = await renderApp({ path: 'settings', cases: [buildCase()] });
  await screen.findByText(/a backup file is the only way/);
  await screen.findByText('1 case has work that is not backed up');
  await press(/Back up now/);
  await enterText('Passphrase', 'short');
  await press('Create backup');
  await screen.findByText('Use at least 10 characters.');
  await screen.findByText('The two passphrases are different.');
  expect(services.fileExchange.shareFile).not.toHaveBeenCalled();

  await press('Lock with a passphrase', 'checkbox');
  await screen.findByText(/Anyone who gets this file/);
  services.fileExchange.shareFile.mockRejectedValueOnce(new Error('Disk full'));
  await press('Create backup');
  await screen.findByText('No backup was made');
  await press('Create backup');
  await press('No, try again');
  await screen.findByText('Did you save the file?');
  expect(services.fileExchange.sharedFiles).toHaveLength(2);
  expect(readStoredRecord(services, 'backupStatus')).toBeNull();
  await press('Yes, it is saved');
  await screen.findByText(/^Last backup: 19 Apr 2026, 10:0\d am$/);
  expect(screen.queryByText(/not backed up/)).toBeNull();
});

test('a foreign file and a wrong passphrase are named, and nothing is written before Restore', async () => {
  const { bytes } = await (await launchDevice({ cases: [buildCase()] })).createBackup(PASSPHRASE);
  const services = await renderApp({ path: 'restore' });
  const foreignFile = await chooseBackup(services, Buffer.from('%PDF-1.7'));
  await screen.findByText('This is not an Arzi backup');
  await chooseBackup(services, bytes);
  await enterPassphrase('something else');
  await screen.findByText(/^Wrong passphrase/);
  expect(foreignFile.discard).toHaveBeenCalled();
  await enterPassphrase(PASSPHRASE);
  await screen.findByText('1 case will be added');
  expect(services.keyValueStore.setItem).not.toHaveBeenCalled();

  services.keyValueStore.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await press('Restore');
  await screen.findByText('The restore did not finish');
  await press('Restore');
  await press('Open Case Desk');
  await screen.findByText('Ward 12 road repair');
});

test('a differing case is kept twice by default, and replaced only after a confirmation', async () => {
  const buildCases = (version) =>
    ['a', 'b'].map((id) => buildCase({ id, title: `${version} ${id}` }));
  const { bytes } = await (await launchDevice({ cases: buildCases('Old') })).createBackup();
  const services = await renderApp({ path: 'restore', cases: buildCases('New') });
  await chooseBackup(services, bytes);
  await press('For all of these cases: Keep both');
  await press('Use the backup’s', 'radio');
  await press('Restore');
  await screen.findByText('Replace 2 cases?');
  expect(await readTitles(services)).toEqual(['New a', 'New b']);
  await press('Replace');
  await screen.findByText('2 cases replaced');
  expect(await readTitles(services)).toEqual(['Old a', 'Old b']);
  screen.unmount();

  const otherServices = await renderApp({ path: 'restore', cases: buildCases('New').slice(0, 1) });
  await chooseBackup(otherServices, bytes);
  await press('Restore');
  await screen.findByText('2 cases added');
  expect(await readTitles(otherServices)).toEqual(['New a', 'Old a (from backup)', 'Old b']);
});

test('Home asks for a backup of old work, and stays quiet for two weeks when dismissed', async () => {
  const services = await renderApp({ cases: [buildCase()] });
  await press('Ask me later');
  expect(screen.queryByText('Keep a copy of your work')).toBeNull();
  screen.unmount();
  await renderApp({ services, now: '2026-05-04T10:00' });
  await press('Make a backup');
  await screen.findByText('All your work in one file');
});
