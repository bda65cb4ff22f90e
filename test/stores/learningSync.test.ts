import {
  completeLesson,
  createCourseRecord,
  hasPendingWrites,
} from '@arzi/core/learning/courseRecord';
import {
  getCourseRecord,
  removeAccount,
  updateActiveLearner,
  updateCourseRecord,
} from '@arzi/core/learning/learners';

import { createLearningStore } from '@/stores/learningStore';
import { createLearningSyncStore } from '@/stores/learningSyncStore';
import { createSessionStore } from '@/stores/sessionStore';
import { createStoreRegistry } from '@/stores/storeRegistry';

import { createErrorReply, createFakeApi, TEST_ACCOUNT, TEST_TOKEN } from '../fakes/fakeApi';
import { createFakeLearningServer } from '../fakes/fakeLearningServer';
import {
  buildAttemptedRecord,
  buildLearningRecords,
  COURSE,
  HOLDER_NAME,
  OTHER_COURSE,
} from '../fixtures/learning';

const SESSION = { token: TEST_TOKEN, account: TEST_ACCOUNT };
const OTHER_SESSION = {
  token: 'token-2',
  account: { userId: 'user-2', email: 'ravi@example.test' },
};
const EMPTY_ACCOUNT = { progress: {}, certificates: {}, attemptIds: [] };
const [FIRST_LESSON_ID, SECOND_LESSON_ID] = COURSE.lessons.map(({ id }) => id);

function launchStores(services) {
  const { resolve } = createStoreRegistry(services);
  const learningStore = resolve(createLearningStore);
  const syncStore = resolve(createLearningSyncStore);
  const getLearners = () => learningStore.getState().value;
  return {
    getLearners,
    getRecord: (courseId = COURSE.id) =>
      getCourseRecord(getLearners().accounts[TEST_ACCOUNT.userId], courseId),
    getSyncState: syncStore.getState,
    session: resolve(createSessionStore).getState(),
    syncProgress: syncStore.getState().syncProgress,
    updateLearners: learningStore.getState().update,
  };
}

function setUpDevice(...courseRecords) {
  const { api, services } = createFakeApi({
    isSignedIn: true,
    records: buildLearningRecords(...courseRecords),
  });
  return { api, services, server: createFakeLearningServer(api), ...launchStores(services) };
}

/** Applies `intercept` to the next request with `method` only. */
function interceptOnce(server, method, intercept) {
  const defaultIntercept = server.intercept;
  server.intercept = (request, handleRequest) => {
    if (request.method !== method) return handleRequest();
    server.intercept = defaultIntercept;
    return intercept(handleRequest);
  };
}

test('a pass is claimed before the failed retake that followed it is uploaded', async () => {
  const { api, server, syncProgress, getRecord } = setUpDevice(buildAttemptedRecord(8, 3));
  await syncProgress();
  expect(api.history.map(({ method }) => method)).toEqual(['put', 'post', 'put', 'get', 'get']);
  expect(server.getAccount().attemptIds).toEqual(['attempt-8-correct', 'attempt-3-correct']);
  expect(Object.keys(JSON.parse(api.history.put[0].data).attempt)).toEqual(['id', 'at', 'answers']);
  expect(getRecord()).toMatchObject({
    certificate: { holderName: HOLDER_NAME },
    latestAttempt: { score: 30 },
  });
  expect(hasPendingWrites(getRecord())).toBe(false);
});

test('a failed claim holds back the failed retake, and the queue survives a restart', async () => {
  const { services, server, syncProgress } = setUpDevice(
    completeLesson(buildAttemptedRecord(8, 3), FIRST_LESSON_ID),
  );
  interceptOnce(server, 'post', createErrorReply('unavailable'));
  await syncProgress();
  expect(server.getAccount().attemptIds).toEqual(['attempt-8-correct']);

  const restarted = launchStores(services);
  await restarted.syncProgress();
  expect(restarted.getRecord().certificate).toBeDefined();
  expect(server.getAccount().progress[COURSE.id]).toMatchObject({
    completedLessonIds: [FIRST_LESSON_ID],
    latestAttempt: { score: 30 },
  });
});

test.each(['put', 'post'])(
  'a %s reply lost after the commit duplicates nothing',
  async (method) => {
    const { server, syncProgress, getRecord } = setUpDevice(buildAttemptedRecord(7));
    interceptOnce(server, method, (handleRequest) => {
      handleRequest();
      throw new Error('Connection reset');
    });
    await syncProgress();
    await syncProgress();
    expect(server.getAccount().attemptIds).toHaveLength(1);
    expect(getRecord().certificate).toEqual(server.getAccount().certificates[COURSE.id]);
    expect(hasPendingWrites(getRecord())).toBe(false);
  },
);

test('a later failure from another device does not forfeit the pass, and lessons merge', async () => {
  const { server, syncProgress, getRecord } = setUpDevice(
    completeLesson(buildAttemptedRecord(8), FIRST_LESSON_ID),
  );
  const { latestAttempt } = buildAttemptedRecord(1, 2);
  server.getAccount().progress[COURSE.id] = {
    courseId: COURSE.id,
    completedLessonIds: [SECOND_LESSON_ID],
    latestAttempt,
  };
  await syncProgress();
  expect(getRecord().certificate).toBeDefined();
  expect(getRecord().completedLessonIds).toEqual([FIRST_LESSON_ID, SECOND_LESSON_ID].sort());
});

test('refused attempts block nothing: the failure is dequeued and the pass is kept', async () => {
  const { server, syncProgress, getRecord, getSyncState } = setUpDevice(
    completeLesson(buildAttemptedRecord(8, 3), FIRST_LESSON_ID),
    completeLesson(createCourseRecord(OTHER_COURSE.id), OTHER_COURSE.lessons[0].id),
  );
  const defaultIntercept = server.intercept;
  server.intercept = ({ data }, handleRequest) =>
    data?.includes('answers') ? createErrorReply('invalidAttempt')() : handleRequest();
  await syncProgress();
  expect(Object.keys(server.getAccount().progress).sort()).toEqual([COURSE.id, OTHER_COURSE.id]);
  expect(getRecord()).toMatchObject({
    pendingLessonIds: [],
    isResultPending: false,
    unclaimedPass: { score: 80 },
  });
  expect(getSyncState().refusedCourseIds).toEqual([COURSE.id]);

  server.intercept = defaultIntercept;
  await syncProgress();
  expect(getRecord().certificate).toBeDefined();
});

test('a lesson completed during an upload stays queued', async () => {
  const { server, syncProgress, getRecord, updateLearners } = setUpDevice(
    completeLesson(createCourseRecord(COURSE.id), FIRST_LESSON_ID),
  );
  interceptOnce(server, 'put', async (handleRequest) => {
    await updateLearners((learners) =>
      updateActiveLearner(learners, (learner) =>
        updateCourseRecord(learner, COURSE.id, (record) =>
          completeLesson(record, SECOND_LESSON_ID),
        ),
      ),
    );
    return handleRequest();
  });
  await syncProgress();
  expect(getRecord().pendingLessonIds).toEqual([SECOND_LESSON_ID]);
});

describe('account separation', () => {
  test('a switch during a request sends nothing of the first account to the second', async () => {
    const { server, session, syncProgress, getLearners, getRecord } = setUpDevice(
      completeLesson(buildAttemptedRecord(8, 3), FIRST_LESSON_ID),
    );
    interceptOnce(server, 'put', async (handleRequest) => {
      await session.endSession();
      await session.startSession(OTHER_SESSION);
      return handleRequest();
    });
    await syncProgress();
    await syncProgress();
    expect(server.getAccount(OTHER_SESSION.token)).toEqual(EMPTY_ACCOUNT);
    expect(getLearners().accounts['user-2']).toEqual({ courses: [] });

    await session.startSession(SESSION);
    await syncProgress();
    expect(getRecord().certificate).toBeDefined();
  });

  test('the queue of an expired token is not adopted by the next account', async () => {
    const { server, session, syncProgress, getRecord } = setUpDevice(buildAttemptedRecord(8));
    interceptOnce(server, 'put', createErrorReply('unauthenticated'));
    await syncProgress();
    expect(await session.getToken()).toBeUndefined();
    await session.startSession(OTHER_SESSION);
    await syncProgress();
    expect(server.getAccount(OTHER_SESSION.token)).toEqual(EMPTY_ACCOUNT);
    expect(getRecord().unclaimedPass.score).toBe(80);
  });

  test('a late reply does not restore the data of a deleted account', async () => {
    const { services, server, session, syncProgress, updateLearners } = setUpDevice(
      buildAttemptedRecord(8),
    );
    interceptOnce(server, 'post', async (handleRequest) => {
      await session.endSession();
      await updateLearners((learners) => removeAccount(learners, TEST_ACCOUNT.userId));
      return handleRequest();
    });
    await syncProgress();
    expect(JSON.parse(services.keyValueStore.entries.get('learning'))).toEqual({
      schemaVersion: 1,
      anonymous: { courses: [] },
      accounts: {},
    });
  });

  test('nothing is uploaded until the adoption is stored', async () => {
    const { api, services, syncProgress, getLearners } = setUpDevice(buildAttemptedRecord(8));
    services.keyValueStore.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await syncProgress();
    expect(services.keyValueStore.setItem).toHaveBeenCalledTimes(1);
    expect(api.history).toHaveLength(0);
    expect(getLearners().anonymous.courses).toHaveLength(1);
  });
});
