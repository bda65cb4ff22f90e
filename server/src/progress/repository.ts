import { and, desc, eq, inArray } from 'drizzle-orm';

import type { Course } from '@arzi/core/learning/course';
import { isPassingScore } from '@arzi/core/learning/grading';
import type { Attempt, CourseProgress } from '@arzi/core/learning/progress';

import { type Database, getSingleRow } from '../database/connection';
import { attempts, completedLessons } from '../database/schema';

/** Ignores ids that are not lessons of `course`, so that a queued write never becomes invalid. */
export async function saveCompletedLessons(
  database: Database,
  userId: string,
  course: Course,
  lessonIds: string[],
): Promise<void> {
  // Course order gives concurrent inserts one lock order, which prevents a deadlock.
  const rows = course.lessons
    .filter(({ id }) => lessonIds.includes(id))
    .map(({ id }) => ({ userId, courseId: course.id, lessonId: id }));
  if (rows.length > 0) await database.insert(completedLessons).values(rows).onConflictDoNothing();
}

/** The first upload of an id is final: a replay changes neither its score nor its order. */
export async function saveAttempt(
  database: Database,
  attempt: typeof attempts.$inferInsert,
): Promise<void> {
  await database.insert(attempts).values(attempt).onConflictDoNothing();
}

function toAttempt(course: Course, row: typeof attempts.$inferSelect): Attempt {
  const { id, courseId, score, finishedAt } = row;
  return {
    id,
    courseId,
    score,
    passed: isPassingScore(course, score),
    at: finishedAt.toISOString(),
  };
}

/** One entry for each of `courses`, started or not. */
export async function listProgress(
  database: Database,
  userId: string,
  courses: Course[],
): Promise<CourseProgress[]> {
  const courseIds = courses.map(({ id }) => id);
  const [lessonRows, latestAttemptRows] = await Promise.all([
    database
      .select()
      .from(completedLessons)
      .where(
        and(eq(completedLessons.userId, userId), inArray(completedLessons.courseId, courseIds)),
      ),
    database
      .selectDistinctOn([attempts.courseId])
      .from(attempts)
      .where(and(eq(attempts.userId, userId), inArray(attempts.courseId, courseIds)))
      .orderBy(attempts.courseId, desc(attempts.finishedAt), desc(attempts.arrivalOrder)),
  ]);
  return courses.map((course) => {
    const attemptRow = latestAttemptRows.find(({ courseId }) => courseId === course.id);
    return {
      courseId: course.id,
      completedLessonIds: lessonRows
        .filter(({ courseId }) => courseId === course.id)
        .map(({ lessonId }) => lessonId)
        .sort(),
      latestAttempt: attemptRow ? toAttempt(course, attemptRow) : null,
    };
  });
}

export async function getProgress(
  database: Database,
  userId: string,
  course: Course,
): Promise<CourseProgress> {
  return getSingleRow(await listProgress(database, userId, [course]));
}
