import courses from '@arzi/content/courses.en.json';
import { certificateRequestSchema } from '@arzi/core/api/certificates';
import { progressUpdateSchema } from '@arzi/core/api/progress';
import { gradeAnswers } from '@arzi/core/learning/grading';
import { createEmptyProgress, mergeProgress } from '@arzi/core/learning/progress';

import { createErrorReply, TEST_TOKEN } from './fakeApi';

export const VERIFY_CODE = '7K2M-9QXD-41TB';

/**
 * Serves the progress and certificate routes on `api`, with one account per token. A test may
 * replace `intercept(request, handleRequest)` to fail, delay or lose a reply.
 */
export function createFakeLearningServer(api) {
  const accounts = {};
  const server = {
    getAccount: (token = TEST_TOKEN) =>
      (accounts[token] ??= { progress: {}, certificates: {}, attemptIds: [] }),
    intercept: (_request, handleRequest) => handleRequest(),
  };
  const createHandler = (handler) => async (request) =>
    server.intercept(request, () =>
      handler(server.getAccount(request.headers.Authorization.split(' ')[1]), request),
    );

  function putProgress({ progress, attemptIds }, { url, data }) {
    const course = courses.find(({ id }) => url === `/progress/${id}`);
    const { completedLessonIds, attempt } = progressUpdateSchema.parse(JSON.parse(data));
    const incoming = { courseId: course.id, completedLessonIds, latestAttempt: null };
    if (attempt && !attemptIds.includes(attempt.id)) {
      const { score, passed } = gradeAnswers(course, attempt.answers);
      attemptIds.push(attempt.id);
      incoming.latestAttempt = {
        id: attempt.id,
        at: attempt.at,
        courseId: course.id,
        score,
        passed,
      };
    }
    progress[course.id] = mergeProgress(
      progress[course.id] ?? createEmptyProgress(course.id),
      incoming,
    );
    return [200, progress[course.id]];
  }

  function issueCertificate({ progress, certificates }, { data }) {
    const { courseId, holderName } = certificateRequestSchema.parse(JSON.parse(data));
    if (!certificates[courseId] && !progress[courseId]?.latestAttempt?.passed) {
      return createErrorReply('assessmentNotPassed')();
    }
    certificates[courseId] ??= {
      id: `certificate-${courseId}`,
      courseId,
      holderName,
      issuedAt: '2026-04-19T20:00:00.000Z',
      verifyCode: VERIFY_CODE,
      verifyUrl: `https://api.arzi.test/certificates/${VERIFY_CODE}`,
    };
    return [200, certificates[courseId]];
  }

  for (const resource of ['progress', 'certificates']) {
    api
      .onGet(`/${resource}`)
      .reply(createHandler((account) => [200, Object.values(account[resource])]));
  }
  api.onPut(/^\/progress\//).reply(createHandler(putProgress));
  api.onPost('/certificates').reply(createHandler(issueCertificate));
  return server;
}
