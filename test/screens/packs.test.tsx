import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDeferredReply, createFakeApi } from '../fakes/fakeApi';
import { setOnline } from '../fakes/fakeNetInfo';
import { PACK_ARTICLE, PACK_TITLE, servePack } from '../fixtures/packs';
import { press, renderApp } from '../support/renderApp';

const ARTICLE_PATH = `article/${PACK_ARTICLE.id}`;
const PACK_PATH = 'packs/decisions.json';

async function openWithServer(path, storedData = {}) {
  const { api, services } = createFakeApi(storedData);
  const pack = servePack(api);
  await renderApp({ services, path });
  return { api, services, files: services.fileStore.files, ...pack };
}

async function installPack() {
  const context = await openWithServer('packs');
  await press(`Download: ${PACK_TITLE}`);
  await screen.findByText('Downloaded');
  return context;
}

async function relaunchApp(services, path) {
  screen.unmount();
  await renderApp({ services, path });
}

describe('Offline packs', () => {
  test('opens from More, and lists sizes and versions offline', async () => {
    await setOnline(false);
    const { api } = await openWithServer('more');
    await press(/^Offline packs/);
    expect(await screen.findAllByText(/\d+\sKB · Version\s\d{4}\.\d\d\.\d\d$/)).toHaveLength(4);
    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
    expect(api.history.get).toEqual([]);
  });

  test('does not start a waiting download after local data is deleted', async () => {
    await setOnline(false);
    const { api } = await openWithServer('more');
    await press(/^Offline packs/);
    await press(`Download: ${PACK_TITLE}`);
    expect(await screen.findByText(/^Waiting for a connection/)).toBeOnTheScreen();
    for (const name of ['Go back', /^Settings/, /^Delete local data/, 'Delete all'])
      await press(name);
    await screen.findByRole('button', { name: 'Continue' });
    await setOnline(true);
    expect(api.history.get).toEqual([]);
  });

  test('shows progress, and stores nothing after Cancel', async () => {
    const { api, files, json, entry } = await openWithServer('packs');
    const reply = createDeferredReply();
    api.onGet('/packs/decisions').reply(reply.handler);
    await press(`Download: ${PACK_TITLE}`);
    await waitFor(() => expect(api.history.get.at(-1).url).toBe('/packs/decisions'));
    const request = api.history.get.at(-1);
    act(() => request.onDownloadProgress({ loaded: entry.sizeBytes / 4 }));
    expect(screen.getByText('Downloading 25%')).toBeOnTheScreen();

    await press('Cancel');
    await act(async () => reply.respond(200, json));
    expect(request.signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: `Download: ${PACK_TITLE}` })).toBeOnTheScreen();
    expect(screen.queryByText(/Could not download/)).toBeNull();
    expect(files.size).toBe(0);
  });

  test('updates a pack whose checksum changed within one version', async () => {
    const { api, services } = await installPack();
    servePack(api, { body: 'Second edition.' });
    await relaunchApp(services, 'packs');
    await press(`Update: ${PACK_TITLE}`);
    await waitFor(() => expect(screen.queryByText(/^New version/)).toBeNull());
    await setOnline(false);
    await relaunchApp(services, ARTICLE_PATH);
    expect(await screen.findByText('Second edition.')).toBeOnTheScreen();
  });

  test.each([
    ['a lost connection', ({ handler }) => handler.networkError(), /^Could not download/],
    [
      'a truncated file',
      ({ handler, json }) => handler.reply(200, json.slice(0, -9)),
      /arrived damaged/,
    ],
    [
      'an altered file',
      ({ handler, json }) => handler.reply(200, json.replace('Second', 'Forged')),
      /arrived damaged/,
    ],
    [
      'a full device',
      ({ fileStore }) => fileStore.writeFile.mockRejectedValue(new Error('ENOSPC')),
      /^Could not save the pack/,
    ],
  ])('%s leaves the old version in place', async (_, injectFault, expectedMessage) => {
    const { api, services } = await installPack();
    const { json } = servePack(api, { version: 20270301, body: 'Second edition.' });
    injectFault({ handler: api.onGet('/packs/decisions'), json, fileStore: services.fileStore });
    await relaunchApp(services, 'packs');
    await press(`Update: ${PACK_TITLE}`);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(/Version\s2027\.01\.08/)).toBeOnTheScreen();
    await relaunchApp(services, ARTICLE_PATH);
    expect(await screen.findByText('First edition.')).toBeOnTheScreen();
  });

  test('deletes a pack after confirmation, with the server down', async () => {
    const { api, services, files } = await installPack();
    api.onGet('/packs').networkError();
    await relaunchApp(services, 'packs');
    await screen.findByText(/^Could not check for new versions/);
    await press(`Delete: ${PACK_TITLE}`);
    expect(files.has(PACK_PATH)).toBe(true);
    await act(async () => fireEvent.press(screen.getByLabelText('Delete')));
    await screen.findByRole('button', { name: `Download: ${PACK_TITLE}` });
    expect(files.size).toBe(0);
  });
});

describe('a pack article', () => {
  test('opens online in the chosen language, without a download or the token', async () => {
    const { api, files } = await openWithServer(ARTICLE_PATH, {
      profile: { language: 'hi' },
      isSignedIn: true,
    });
    expect(await screen.findByText('पहला संस्करण।')).toBeOnTheScreen();
    expect(files.size).toBe(0);
    expect(api.history.get.map(({ headers }) => headers.Authorization)).toEqual([undefined]);
  });

  test('offers Download pack offline, which starts when the connection returns', async () => {
    await setOnline(false);
    const { api, files } = await openWithServer(ARTICLE_PATH);
    expect(await screen.findByText('Available when online')).toBeOnTheScreen();
    await press('Download pack');
    await press('Cancel');
    await press('Download pack');
    expect(await screen.findByText(/^Waiting for a connection/)).toBeOnTheScreen();
    expect(api.history.get).toEqual([]);

    await setOnline(true);
    expect(await screen.findByText('First edition.')).toBeOnTheScreen();
    await waitFor(() => expect(files.has(PACK_PATH)).toBe(true));
    expect(api.history.get.filter(({ url }) => url === '/packs/decisions')).toHaveLength(1);
  });

  test('can be retried after a timeout', async () => {
    const { api, services } = createFakeApi();
    api.onGet().timeout();
    await renderApp({ services, path: ARTICLE_PATH });
    await screen.findByText('Could not load this');
    api.resetHandlers();
    servePack(api);
    await press('Try again');
    expect(await screen.findByText('First edition.')).toBeOnTheScreen();
  });

  test('comes from the server if its file is damaged, and the pack can be downloaded again', async () => {
    const { api, services, files } = await installPack();
    files.set(PACK_PATH, new Uint8Array(3));
    servePack(api, { body: 'Second edition.' });
    await relaunchApp(services, ARTICLE_PATH);
    expect(await screen.findByText('Second edition.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download pack' })).toBeOnTheScreen();
  });
});
