import { screen } from '@testing-library/react-native';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { readPackFile } from '@/services/storage/packRepository';
import { readSession } from '@/services/storage/sessionRepository';
import { createStoreRegistry } from '@/stores/storeRegistry';

import { createFakeServices } from '../fakes/fakeServices';
import DEVICE from '../fixtures/devices/format-1.json';
import { computeDigest, readCasesWithDigests } from '../support/backupDevice';
import { advanceTime, press, renderApp } from '../support/renderApp';
import {
  findMissingFields,
  listStoredFormats,
  resolveRecordStores,
  toJsonSchema,
} from './storedFormats';

const FORMATS = listStoredFormats(createStoreRegistry(createFakeServices()));
const CASES = Object.entries(DEVICE.records).flatMap(([key, record]) =>
  key.startsWith('case:') ? record : [],
);
const PACK = DEVICE.files['packs/handbook.json'];

function getSchemaPath(key, schemaVersion) {
  return `test/fixtures/schemas/${key}.${schemaVersion}.json`;
}

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** In the fixture, a string is a record's raw text or a file's base64; an object is stored as JSON. */
function createDeviceServices() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(DEVICE.records)) {
    services.keyValueStore.entries.set(
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    );
  }
  for (const [path, content] of Object.entries(DEVICE.files)) {
    const bytes =
      typeof content === 'string'
        ? Buffer.from(content, 'base64')
        : Buffer.from(JSON.stringify(content));
    services.fileStore.files.set(path, new Uint8Array(bytes));
  }
  for (const entry of Object.entries(DEVICE.secrets)) services.secretStore.secrets.set(...entry);
  return services;
}

describe.each(FORMATS)('$key', ({ key, schema, schemaVersion }) => {
  test('changes only with a new schemaVersion (see docs/stored-formats.md)', () => {
    const path = getSchemaPath(key, schemaVersion);
    if (process.env.WRITE_SCHEMAS && !existsSync(path)) {
      writeFileSync(path, `${JSON.stringify(toJsonSchema(schema))}\n`);
    }
    expect(toJsonSchema(schema)).toEqual(readJson(path));
  });

  test('has each field of version 1 in the device fixture', () => {
    const values = { case: CASES, packFile: [PACK] }[key] ?? [DEVICE.records[key]];
    expect(findMissingFields(readJson(getSchemaPath(key, 1)), values)).toEqual([]);
  });
});

describe('a format 1 device', () => {
  test('is read without the loss of a field', async () => {
    const services = createDeviceServices();
    for (const store of resolveRecordStores(createStoreRegistry(services))) {
      await store.getState().reload();
      const { format, value } = store.getState();
      expect({ schemaVersion: 1, ...value }).toEqual(DEVICE.records[format.key]);
    }
    expect(Object.values(await readCasesWithDigests(services))).toEqual([
      { ...CASES[0], digests: [computeDigest('%PDF-1.7 reply')] },
      { ...CASES[1], digests: [] },
    ]);
    expect(await readPackFile(services.fileStore, PACK.id)).toEqual(PACK);
    expect(await readSession(services)).toEqual({
      account: DEVICE.records.session.account,
      token: DEVICE.secrets.sessionToken,
    });
  });

  test.each(CASES)('shows the case $id and deletes no data at launch', async ({ id, notes }) => {
    const services = createDeviceServices();
    await renderApp({ services, path: `case/${id}`, now: '2026-12-01T10:00' });
    for (const tabName of [/^Letters/, /^Reminders/, /^Notes/]) await press(tabName, 'tab');
    expect(await screen.findByText(notes[0].text)).toBeOnTheScreen();
    await advanceTime(1000);

    const { keyValueStore, fileStore } = createDeviceServices();
    const { photoPickerOpen, attachmentPhotoTarget, ...records } = Object.fromEntries(
      keyValueStore.entries,
    );
    expect(Object.fromEntries(services.keyValueStore.entries)).toMatchObject(records);
    expect(services.fileStore.files).toEqual(fileStore.files);
  });
});
