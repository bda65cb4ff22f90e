import { z } from 'zod';

import { type Certificate, certificateSchema } from '../api/certificates';
import { attemptUploadSchema, type ProgressUpdate } from '../api/progress';
import { drawnQuestionSchema } from './assessment';
import { type Course, permanentIdSchema } from './course';
import { gradeAnswers } from './grading';
import {
  attemptSchema,
  type CourseProgress,
  courseProgressSchema,
  createEmptyProgress,
  mergeProgress,
} from './progress';

const assessmentSchema = z.object({
  attemptId: attemptSchema.shape.id,
  holderName: z.string(),
  questions: z.array(drawnQuestionSchema.extend({ optionIndex: z.int().optional() })),
});

const resultSchema = attemptSchema.extend({ ...attemptUploadSchema.shape, holderName: z.string() });

/** What the device holds for one learner and course, including the writes that await upload. */
export const courseRecordSchema = courseProgressSchema.extend({
  pendingLessonIds: z.array(permanentIdSchema),
  /** The unfinished assessment. */
  assessment: assessmentSchema.optional(),
  /** The attempt last finished on this device. */
  result: resultSchema.optional(),
  isResultPending: z.boolean(),
  /** The last pass, until its certificate is stored. A failed retake does not replace it. */
  unclaimedPass: resultSchema.optional(),
  certificate: certificateSchema.optional(),
});

export type Assessment = z.infer<typeof assessmentSchema>;
export type AssessmentResult = z.infer<typeof resultSchema>;
export type CourseRecord = z.infer<typeof courseRecordSchema>;
export type CourseRecordUpdate = (record: CourseRecord) => CourseRecord;

export function createCourseRecord(courseId: string): CourseRecord {
  return { ...createEmptyProgress(courseId), pendingLessonIds: [], isResultPending: false };
}

export function hasPassed({ certificate, unclaimedPass }: CourseRecord): boolean {
  return Boolean(certificate ?? unclaimedPass);
}

export function hasPendingWrites(record: CourseRecord): boolean {
  return record.pendingLessonIds.length > 0 || record.isResultPending || !!record.unclaimedPass;
}

export function applyProgress(record: CourseRecord, progress: CourseProgress): CourseRecord {
  return { ...record, ...mergeProgress(record, progress) };
}

export function applyCertificate(record: CourseRecord, certificate: Certificate): CourseRecord {
  return { ...record, certificate, unclaimedPass: undefined };
}

/** Dequeues only what `update` carried, so a write made during its request stays pending. */
export function dequeueUpdate(record: CourseRecord, update: ProgressUpdate): CourseRecord {
  return {
    ...record,
    pendingLessonIds: record.pendingLessonIds.filter(
      (id) => !update.completedLessonIds.includes(id),
    ),
    isResultPending: record.isResultPending && record.result?.id !== update.attempt?.id,
  };
}

export function completeLesson(record: CourseRecord, lessonId: string): CourseRecord {
  if (record.completedLessonIds.includes(lessonId)) return record;
  return {
    ...record,
    completedLessonIds: [...record.completedLessonIds, lessonId],
    pendingLessonIds: [...record.pendingLessonIds, lessonId],
  };
}

export function answerQuestion(
  record: CourseRecord,
  questionId: string,
  optionIndex: number,
): CourseRecord {
  if (!record.assessment) return record;
  const questions = record.assessment.questions.map((question) =>
    question.questionId === questionId ? { ...question, optionIndex } : question,
  );
  return { ...record, assessment: { ...record.assessment, questions } };
}

/** Grades the assessment and queues it for upload. Throws if a question is unanswered. */
export function finishAssessment(record: CourseRecord, course: Course, at: string): CourseRecord {
  if (!record.assessment) return record;
  const { attemptId, holderName, questions } = record.assessment;
  const answers = questions.flatMap(({ questionId, optionIndex }) =>
    optionIndex === undefined ? [] : [{ questionId, optionIndex }],
  );
  const grade = gradeAnswers(course, answers);
  if (!grade.isValid) throw new Error(`Attempt ${attemptId} is invalid: ${grade.fault}`);
  const { score, passed } = grade;
  const latestAttempt = { id: attemptId, courseId: course.id, score, passed, at };
  const result = { ...latestAttempt, answers, holderName };
  return {
    ...record,
    assessment: undefined,
    latestAttempt,
    result,
    isResultPending: true,
    unclaimedPass: passed && !record.certificate ? result : record.unclaimedPass,
  };
}

/** Adds `anonymous`, which was written later, to an account's `record`. */
export function adoptCourseRecord(record: CourseRecord, anonymous: CourseRecord): CourseRecord {
  return {
    ...applyProgress(record, anonymous),
    pendingLessonIds: [...new Set([...record.pendingLessonIds, ...anonymous.pendingLessonIds])],
    assessment: anonymous.assessment ?? record.assessment,
    result: anonymous.result ?? record.result,
    isResultPending: anonymous.isResultPending || record.isResultPending,
    unclaimedPass: record.certificate
      ? undefined
      : (record.unclaimedPass ?? anonymous.unclaimedPass),
  };
}
