import { completeLesson } from '@arzi/core/learning/courseRecord';
import { act, screen } from '@testing-library/react-native';

import { createErrorReply, TEST_ACCOUNT, TEST_TOKEN } from '../fakes/fakeApi';
import { createFakeLearningServer, VERIFY_CODE } from '../fakes/fakeLearningServer';
import { netInfoStore } from '../fakes/fakeNetInfo';
import {
  buildAccountRecords,
  buildAttemptedRecord,
  buildLearningRecords,
  COURSE,
} from '../fixtures/learning';
import { servePack } from '../fixtures/packs';
import { advanceTime, press, readStoredRecord } from '../support/renderApp';
import { isTextShown, launchFlow } from './faultHarness';

/** Longer than the delay between the launch and the first sync. */
const SYNC_DELAY_MS = 2_000;

const RECORDS = buildLearningRecords(completeLesson(buildAttemptedRecord(8), COURSE.lessons[0].id));

async function launchAndSync(flow, options = {}) {
  const app = await launchFlow(flow, options);
  await advanceTime(SYNC_DELAY_MS);
  await app.waitForWrites();
  screen.unmount();
  return app;
}

describe('background progress sync', () => {
  /** `serverAccount` is the server's state at launch. */
  function buildFlow(serverAccount = {}) {
    return {
      path: 'about',
      storedData: { isSignedIn: true, records: RECORDS },
      setUp({ api }) {
        return {
          account: Object.assign(createFakeLearningServer(api).getAccount(), serverAccount),
        };
      },
    };
  }

  const getOutcome = (app) => ({ storage: app.summarizeStorage(), account: app.context.account });
  const checkpoints = [];
  let expectedOutcome;

  beforeAll(async () => {
    const app = await launchAndSync(buildFlow(), {
      onWrite: (storageMaps, { account }) =>
        checkpoints.push({ storageMaps, account: structuredClone(account) }),
    });
    expectedOutcome = getOutcome(app);
    expect(expectedOutcome.storage.records.join()).toContain(VERIFY_CODE);
    expect(expectedOutcome.account.attemptIds).toHaveLength(1);
  });

  async function expectRecovery(writeIndex, { storageMaps, account }) {
    const app = await launchAndSync(buildFlow(account), { storageMaps });
    expect({ writeIndex, ...getOutcome(app) }).toEqual({ writeIndex, ...expectedOutcome });
  }

  test('the next launch completes a sync with a failed write', async () => {
    for (const writeIndex of checkpoints.keys()) {
      const app = await launchAndSync(buildFlow(), { failingWriteIndex: writeIndex });
      await expectRecovery(writeIndex, {
        storageMaps: app.copyStorage(),
        account: app.context.account,
      });
    }
  });

  test('the next launch completes a sync killed at any write', async () => {
    for (const [writeIndex, checkpoint] of checkpoints.entries())
      await expectRecovery(writeIndex, checkpoint);
  });
});

describe('account deletion', () => {
  const records = buildAccountRecords(TEST_ACCOUNT, buildAttemptedRecord(8));

  /** `serverState` is the server's state at launch. */
  function buildFlow(serverState = {}) {
    return {
      path: 'settings',
      storedData: { isSignedIn: true, records },
      setUp({ api }) {
        const server = { exists: true, ...serverState };
        api.onAny().reply(({ method, url }) => {
          if (server.fixedResponse) return server.fixedResponse;
          if (url === `/accounts/${TEST_ACCOUNT.userId}`) return [200, { exists: server.exists }];
          if (!server.exists || server.isTokenExpired) return createErrorReply('unauthenticated')();
          // The sync fails, so every write belongs to the deletion.
          if (method !== 'delete') return [503];
          server.exists = false;
          return [server.isResponseLost ? 504 : 204];
        });
        return { server };
      },
      enterValues: () => press(/^Delete account/),
      commitControl: ['Delete'],
    };
  }

  async function deleteAccount(serverState, options, commitOptions) {
    const app = await launchFlow(buildFlow(serverState), options);
    await app.enterValues();
    await app.commitValues(commitOptions);
    return app;
  }

  /** The device holds all of the account's progress if the server has the account, and else nothing. */
  function expectServerMatch({ context: { server, services }, summarizeStorage }, writeIndex) {
    const actual = server.exists
      ? readStoredRecord(services, 'learning')
      : JSON.stringify(summarizeStorage());
    expect([
      writeIndex,
      actual,
      readStoredRecord(services, 'pendingDeletions')?.userIds ?? [],
    ]).toEqual([
      writeIndex,
      server.exists ? records.learning : expect.not.stringMatching(/asha|user-1|sessionToken/i),
      [],
    ]);
  }

  async function expectConvergence({ server, storageMaps }, writeIndex) {
    expectServerMatch(await launchAndSync(buildFlow(server), { storageMaps }), writeIndex);
  }

  function killApp(app) {
    screen.unmount();
    return { server: app.context.server, storageMaps: app.copyStorage() };
  }

  const checkpoints = [];

  beforeAll(async () => {
    const onWrite = (storageMaps, { server }) =>
      checkpoints.push({ storageMaps, server: { ...server } });
    const app = await deleteAccount({}, { onWrite });
    expect([isTextShown('Account deleted'), app.context.server.exists]).toEqual([true, false]);
    expectServerMatch(app);
    screen.unmount();
  });

  test('a failed write is shown, and the next launch matches the server', async () => {
    for (const writeIndex of checkpoints.keys()) {
      const app = await deleteAccount({}, { failingWriteIndex: writeIndex });
      const expectedMessage = app.context.server.exists
        ? /^Could not delete your account. Your phone may be out of space/
        : /could not be removed from this phone/;
      expect([writeIndex, isTextShown(expectedMessage)]).toEqual([writeIndex, true]);
      await expectConvergence(killApp(app), writeIndex);
    }
  });

  test('after a kill at any write, the next launch matches the server', async () => {
    for (const [writeIndex, checkpoint] of checkpoints.entries())
      await expectConvergence(checkpoint, writeIndex);
  });

  test.each([false, true])(
    'a kill before the request arrives removes nothing (isTokenExpired %s)',
    (isTokenExpired) => expectConvergence({ ...checkpoints[1], server: { isTokenExpired } }),
  );

  test('a request with an expired token removes nothing', async () => {
    const app = await deleteAccount({ isTokenExpired: true });
    expect(isTextShown(/^Your sign-in has expired/)).toBe(true);
    await expectConvergence(killApp(app));
  });

  test('after a lost response, a retry or the next launch completes the removal', async () => {
    const app = await launchFlow(buildFlow({ isResponseLost: true }));
    // A sync after the deletion would end the session with its 401.
    await advanceTime(SYNC_DELAY_MS);
    await app.enterValues();
    await app.commitValues();
    expect(isTextShown(/^Could not delete your account/)).toBe(true);
    const storageMaps = app.copyStorage();
    await app.enterValues();
    await app.commitValues();
    expect(isTextShown('Account deleted')).toBe(true);
    expectServerMatch(app);
    await expectConvergence({ ...killApp(app), storageMaps });
  });

  async function launchWithFailedStatusCheck(fixedResponse) {
    netInfoStore.setState({ isConnected: false });
    const { storageMaps, server } = checkpoints[1];
    const app = await launchFlow(buildFlow({ ...server, fixedResponse }), { storageMaps });
    await advanceTime(SYNC_DELAY_MS);
    return app;
  }

  async function restoreConnection(app) {
    app.context.server.fixedResponse = undefined;
    await act(async () => netInfoStore.setState({ isConnected: true }));
    await app.waitForWrites();
  }

  test.each([
    ['an unavailable server', [503]],
    ['the rate limit', createErrorReply('rateLimited', { 'retry-after': '60' })()],
    ['a captive portal', [200, '<html>Sign in to Wi-Fi</html>']],
    ['a proxy with an empty response', [200, '']],
    ['a server without the status route', createErrorReply('notFound')()],
  ])('a launch that reaches %s removes nothing until it reconnects', async (_, response) => {
    const app = await launchWithFailedStatusCheck(response);
    expect(app.copyStorage()).toEqual(checkpoints[1].storageMaps);
    await restoreConnection(app);
    expectServerMatch(app);
  });

  test('the user id is not sent after local data is deleted', async () => {
    const app = await launchWithFailedStatusCheck([503]);
    await press(/^Delete local data/);
    await press('Delete all');
    await app.waitForWrites();
    expect(readStoredRecord(app.context.services, 'pendingDeletions')).toBeFalsy();
    app.context.api.resetHistory();
    await restoreConnection(app);
    expect(app.context.api.history.get.map(({ url }) => url)).toEqual([]);
  });

  test('the removal keeps the session of another account', async () => {
    const {
      server,
      storageMaps: [entries, ...otherMaps],
    } = checkpoints[1];
    const session = { schemaVersion: 1, account: { userId: 'user-2', email: 'ravi@example.test' } };
    const storageMaps = [new Map(entries).set('session', JSON.stringify(session)), ...otherMaps];
    const app = await launchFlow(buildFlow(server), { storageMaps });
    await app.waitForWrites();
    const { services } = app.context;
    expect(readStoredRecord(services, 'learning').accounts).toEqual({});
    expect(readStoredRecord(services, 'session')).toEqual(session);
  });

  test('a double tap sends one request', async () => {
    const app = await deleteAccount({}, {}, { isRepeated: true });
    expect(app.context.api.history.delete).toHaveLength(1);
    expectServerMatch(app);
  });
});

test('the next launch completes a failed or interrupted clean-up', async () => {
  const flow = {
    path: 'book/decisions',
    writesAtLaunch: true,
    comparedKey: 'photoPickerOpen',
    storedData: { records: { photoPickerOpen: 'true' } },
    setUp({ api, services: { keyValueStore, fileStore, secretStore } }) {
      const packs = [{ ...servePack(api).entry, articleIds: [] }];
      keyValueStore.entries.set('packs', JSON.stringify({ schemaVersion: 1, packs }));
      fileStore.files.set('packs/decisions.json', Buffer.from('{"truncated'));
      fileStore.files.set('attachments/deleted-case.photo.0', new Uint8Array(1));
      secretStore.secrets.set('sessionToken', TEST_TOKEN);
    },
  };
  const checkpoints = [];
  const app = await launchAndSync(flow, {
    onWrite: (storageMaps) => checkpoints.push(storageMaps),
  });
  const expectedStorage = app.summarizeStorage();
  expect(expectedStorage).toEqual({
    records: ['packs {"schemaVersion":1,"packs":[]}', expect.stringMatching(/^profile/)],
    filePaths: [],
    secretNames: [],
  });
  for (const [writeIndex, checkpoint] of checkpoints.entries()) {
    const failedApp = await launchAndSync(flow, { failingWriteIndex: writeIndex });
    for (const storageMaps of [checkpoint, failedApp.copyStorage()]) {
      const nextApp = await launchAndSync(flow, { storageMaps });
      expect([writeIndex, nextApp.summarizeStorage()]).toEqual([writeIndex, expectedStorage]);
    }
  }
});
