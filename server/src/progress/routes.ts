import { z } from 'zod';

import { progressListSchema, progressUpdateSchema } from '@arzi/core/api/progress';
import { DEFAULT_LANGUAGE } from '@arzi/core/language';
import { gradeAnswers } from '@arzi/core/learning/grading';
import { courseProgressSchema } from '@arzi/core/learning/progress';

import { getSession } from '../auth/requireSession';
import { requireCourse } from '../content/content';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import type { RouteScope } from '../http/routeRegistrar';
import { getProgress, listProgress, saveAttempt, saveCompletedLessons } from './repository';

/** An attempt dated in the future by a wrong device clock would outrank every later retake. */
function clampFinishTime(deviceTime: string, now: Date): Date {
  return new Date(Math.max(0, Math.min(Date.parse(deviceTime), now.getTime())));
}

export function registerProgressRoutes(
  scope: RouteScope,
  { content, database, getCurrentTime }: Dependencies,
): void {
  scope.get(
    '/progress',
    {
      schema: {
        summary: 'List progress in each started course',
        response: { 200: progressListSchema },
      },
    },
    async (request) => {
      const { userId } = getSession(request);
      const progressList = await listProgress(database, userId, content.courses[DEFAULT_LANGUAGE]);
      return progressList.filter(
        ({ completedLessonIds, latestAttempt }) => completedLessonIds.length > 0 || latestAttempt,
      );
    },
  );

  scope.put(
    '/progress/:courseId',
    {
      schema: {
        summary: 'Add completed lessons and grade an attempt',
        params: z.object({ courseId: z.string() }),
        body: progressUpdateSchema,
        response: { 200: courseProgressSchema },
      },
    },
    async (request) => {
      const { userId } = getSession(request);
      const course = requireCourse(content, request.params.courseId);
      const { completedLessonIds, attempt } = request.body;
      if (attempt) {
        const grade = gradeAnswers(course, attempt.answers);
        if (!grade.isValid) throw new ApiError('invalidAttempt', `attempt.answers: ${grade.fault}`);
        await saveAttempt(database, {
          id: attempt.id,
          userId,
          courseId: course.id,
          score: grade.score,
          finishedAt: clampFinishTime(attempt.at, getCurrentTime()),
        });
      }
      await saveCompletedLessons(database, userId, course, completedLessonIds);
      return getProgress(database, userId, course);
    },
  );
}
