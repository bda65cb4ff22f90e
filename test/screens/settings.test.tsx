import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fakeServices';
import { buildCase } from '../fixtures/storedData';
import { press, readStoredRecord, renderApp } from '../support/renderApp';

test('onboarding needs the disclaimer, then stores the role', async () => {
  const services = await renderApp({ profile: null });
  await press('RTI Practitioner', 'radio');
  await press('Continue');
  expect(screen.getByText('Tick the box to continue.')).toBeOnTheScreen();

  await press('I have read and understood this', 'checkbox');
  await press('Continue');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(readStoredRecord(services, 'profile')).toMatchObject({
    schemaVersion: 1,
    role: 'practitioner',
    disclaimerAcceptedAt: expect.any(String),
  });
});

test('the app opens when its fonts fail to load', async () => {
  const services = createFakeServices();
  services.loadFonts.mockRejectedValue(new Error('corrupt font'));
  await renderApp({ services });
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('the language switch translates onboarding and keeps the chosen role', async () => {
  await renderApp({ profile: null });
  await press('Public Authority', 'radio');
  await press('हिन्दी', 'radio');
  expect(await screen.findByRole('radio', { name: 'लोक प्राधिकरण' })).toBeChecked();
});

test('preferences survive a relaunch', async () => {
  const services = await renderApp();
  await press('More');
  await press(/^Settings/);
  await press('Role: Citizen');
  await press('RTI Practitioner', 'radio');
  await press('Dark', 'radio');
  screen.unmount();

  await renderApp({ services, path: 'settings' });
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Role: RTI Practitioner' })).toBeOnTheScreen();
});

test('a failed save is reported and changes nothing', async () => {
  const services = await renderApp({ path: 'settings' });
  services.keyValueStore.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Dark', 'radio');
  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('deleting local data asks first, then removes records, files and secrets', async () => {
  const services = await renderApp({ path: 'settings', cases: [buildCase()] });
  services.fileStore.files.set('packs/decisions.json', new Uint8Array(1));
  services.secretStore.secrets.set('attachmentKey', 'key');
  await press(/^Delete local data/);
  await press('Cancel');
  expect(readStoredRecord(services, 'case:road-repair')).not.toBeNull();

  await press(/^Delete local data/);
  await press('Delete all');
  expect(await screen.findByText('Choose your path')).toBeOnTheScreen();
  expect([
    services.keyValueStore.entries.size,
    services.fileStore.files.size,
    services.secretStore.secrets.size,
  ]).toEqual([0, 0, 0]);
});

test.each([
  ['about', /written by an AI model.*8 January 2027. No lawyer has reviewed it/],
  ['disclaimer', /You accepted this on/],
])('the %s screen states its facts', async (path, expectedText) => {
  await renderApp({ path });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
