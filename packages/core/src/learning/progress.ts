import { z } from 'zod';

import { permanentIdSchema } from './course';

export const attemptSchema = z.object({
  /** Chosen by the device, such as a UUID. It makes a repeated upload recognisable. */
  id: z.string().regex(/^[\w-]{1,64}$/),
  courseId: permanentIdSchema,
  score: z.int().min(0).max(100),
  passed: z.boolean(),
  /** When the assessment was finished. */
  at: z.iso.datetime({ offset: true }),
});

export const courseProgressSchema = z.object({
  courseId: permanentIdSchema,
  completedLessonIds: z.array(permanentIdSchema),
  latestAttempt: attemptSchema.nullable(),
});

export type Attempt = z.infer<typeof attemptSchema>;
export type CourseProgress = z.infer<typeof courseProgressSchema>;

export function createEmptyProgress(courseId: string): CourseProgress {
  return { courseId, completedLessonIds: [], latestAttempt: null };
}

function selectLatestAttempt(current: Attempt | null, incoming: Attempt | null): Attempt | null {
  if (!current || !incoming) return current ?? incoming;
  const isCurrentLater =
    current.id !== incoming.id && Date.parse(current.at) > Date.parse(incoming.at);
  return isCurrentLater ? current : incoming;
}

/**
 * The union of the completed lessons, sorted, with the attempt finished last. `incoming` wins on
 * an equal time or id, so pass the server's copy as `incoming`.
 */
export function mergeProgress(current: CourseProgress, incoming: CourseProgress): CourseProgress {
  const lessonIds = new Set([...current.completedLessonIds, ...incoming.completedLessonIds]);
  return {
    courseId: current.courseId,
    completedLessonIds: [...lessonIds].sort(),
    latestAttempt: selectLatestAttempt(current.latestAttempt, incoming.latestAttempt),
  };
}
