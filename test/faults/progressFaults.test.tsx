import { completeLesson } from '@arzi/core/learning/courseRecord';
import { screen } from '@testing-library/react-native';

import { createErrorReply, TEST_ACCOUNT } from '../fakes/fakeApi';
import { createFakeLearningServer, VERIFY_CODE } from '../fakes/fakeLearningServer';
import {
  buildAttemptedRecord,
  buildLearningRecords,
  COURSE,
  HOLDER_NAME,
} from '../fixtures/learning';
import { advanceTime, press } from '../support/renderApp';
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
  const learning = {
    ...RECORDS.learning,
    anonymous: { courses: [] },
    accounts: { [TEST_ACCOUNT.userId]: RECORDS.learning.anonymous },
    owner: TEST_ACCOUNT,
  };
  const flow = {
    path: 'settings',
    storedData: { isSignedIn: true, records: { learning } },
    setUp({ api }) {
      api.onDelete('/account').reply(204);
      // The sync fails, so every write belongs to the deletion.
      api.onAny().networkError();
    },
    enterValues: () => press(/^Delete account/),
    commitControl: ['Delete'],
  };
  const checkpoints = [];

  async function deleteAccount(options, commitOptions = {}) {
    const app = await launchFlow(flow, options);
    await app.enterValues();
    await app.commitValues(commitOptions);
    return app;
  }

  async function expectDeletedAfterLaunch(writeIndex, storageMaps) {
    const setUp = ({ api }) => void api.onAny().reply(createErrorReply('unauthenticated'));
    const app = await launchAndSync({ ...flow, setUp }, { storageMaps });
    const { records, secretNames } = app.summarizeStorage();
    expect([writeIndex, records.join(), secretNames]).toEqual([
      writeIndex,
      expect.not.stringContaining(HOLDER_NAME),
      [],
    ]);
  }

  beforeAll(async () => {
    await deleteAccount({ onWrite: (storageMaps) => checkpoints.push(storageMaps) });
    expect(isTextShown('Account deleted')).toBe(true);
    screen.unmount();
  });

  test('a failed write is shown, or the next launch completes it', async () => {
    for (const writeIndex of checkpoints.keys()) {
      const app = await deleteAccount({ failingWriteIndex: writeIndex });
      const isFailureShown = isTextShown(/could not be removed from this phone/);
      screen.unmount();
      if (!isFailureShown) await expectDeletedAfterLaunch(writeIndex, app.copyStorage());
    }
  });

  test('a kill after the first write leaves no progress and no token', async () => {
    for (const [writeIndex, storageMaps] of [...checkpoints.entries()].slice(1)) {
      await expectDeletedAfterLaunch(writeIndex, storageMaps);
    }
  });

  test('a double tap sends one request', async () => {
    const app = await deleteAccount({}, { isRepeated: true });
    expect(app.context.api.history.delete).toHaveLength(1);
    expect(app.summarizeStorage().records.join()).not.toMatch(/asha|user-1/i);
  });
});
