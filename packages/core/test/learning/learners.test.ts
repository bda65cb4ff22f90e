import fc from 'fast-check';
import { expect, test } from 'vitest';

import { completeLesson } from '../../src/learning/courseRecord';
import {
  activateAccount,
  createLearners,
  deactivateAccount,
  getActiveLearner,
  getCourseRecord,
  removeAccount,
  updateActiveLearner,
  updateCourseRecord,
} from '../../src/learning/learners';

const ANONYMOUS = 'anonymous';

test('after any sequence of account events, a learner sees and queues exactly their own lessons', () => {
  const eventArbitrary = fc.tuple(
    fc.constantFrom('completeLesson', 'signIn', 'signOut', 'deleteAccount'),
    fc.constantFrom('user-1', 'user-2'),
  );
  fc.assert(
    fc.property(fc.array(eventArbitrary, { minLength: 20, maxLength: 40 }), (events) => {
      const expectedLessonIds = { [ANONYMOUS]: [], 'user-1': [], 'user-2': [] };
      let ownerId = ANONYMOUS;
      let learners = createLearners();
      events.forEach(([type, userId], index) => {
        if (type === 'completeLesson') {
          learners = updateActiveLearner(learners, (learner) =>
            updateCourseRecord(learner, 'course', (record) => completeLesson(record, `${index}`)),
          );
          expectedLessonIds[ownerId].push(`${index}`);
        } else if (type === 'signIn') {
          learners = activateAccount(learners, { userId, email: `${userId}@example.test` });
          expectedLessonIds[userId].push(...expectedLessonIds[ANONYMOUS].splice(0));
          ownerId = userId;
        } else if (type === 'signOut') {
          learners = deactivateAccount(learners);
          ownerId = ANONYMOUS;
        } else {
          learners = removeAccount(learners, userId);
          expectedLessonIds[userId] = [];
          if (ownerId === userId) ownerId = ANONYMOUS;
        }
        const record = getCourseRecord(getActiveLearner(learners), 'course');
        expect(new Set(record.completedLessonIds)).toEqual(new Set(expectedLessonIds[ownerId]));
        expect(new Set(record.pendingLessonIds)).toEqual(new Set(expectedLessonIds[ownerId]));
      });
    }),
    { seed: 1, numRuns: 50 },
  );
});
