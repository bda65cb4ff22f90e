import { z } from 'zod';

import { permanentIdSchema } from '../learning/course';
import { answerSchema } from '../learning/grading';
import { attemptSchema, courseProgressSchema } from '../learning/progress';

const MAX_LIST_LENGTH = 100;

/** An attempt as the device uploads it: the answers, never a score. */
export const attemptUploadSchema = attemptSchema
  .pick({ id: true, at: true })
  .extend({ answers: z.array(answerSchema).max(MAX_LIST_LENGTH) });

/** `PUT /progress/{courseId}`, which answers with the merged `CourseProgress`. */
export const progressUpdateSchema = z.object({
  completedLessonIds: z.array(permanentIdSchema).max(MAX_LIST_LENGTH).default([]),
  attempt: attemptUploadSchema.optional(),
});

/** `GET /progress` */
export const progressListSchema = z.array(courseProgressSchema);

export type AttemptUpload = z.infer<typeof attemptUploadSchema>;
export type ProgressUpdate = z.infer<typeof progressUpdateSchema>;
