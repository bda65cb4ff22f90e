import { drawAssessment } from '@arzi/core/learning/assessment';
import type { Course } from '@arzi/core/learning/course';
import {
  answerQuestion,
  completeLesson,
  type CourseRecordUpdate,
  finishAssessment,
} from '@arzi/core/learning/courseRecord';
import { type Learner, updateCourseRecord } from '@arzi/core/learning/learners';
import { randomUUID } from 'expo-crypto';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useReportedSave } from '@/hooks/useReportedSave';

import { useLearner } from './useLearner';
import { useSyncProgress } from './useLearningSync';

/** Each action reports a failed write and resolves to its success, without waiting for the server. */
interface CourseActions {
  completeLesson: (lessonId: string) => Promise<boolean>;
  startAssessment: (holderName: string) => Promise<boolean>;
  answerQuestion: (questionId: string, optionIndex: number) => Promise<boolean>;
  finishAssessment: () => Promise<boolean>;
}

export function useCourseActions(course: Course): CourseActions {
  const { updateLearner } = useLearner();
  const reportSave = useReportedSave();
  const syncProgress = useSyncProgress();
  const isOnline = useIsOnline();

  function saveRecord(update: CourseRecordUpdate, fields?: Partial<Learner>): Promise<boolean> {
    return reportSave(
      updateLearner((learner) =>
        updateCourseRecord({ ...learner, ...fields, lastCourseId: course.id }, course.id, update),
      ),
    );
  }

  async function saveAndSyncRecord(update: CourseRecordUpdate): Promise<boolean> {
    const isSaved = await saveRecord(update);
    if (isSaved && isOnline) void syncProgress();
    return isSaved;
  }

  return {
    completeLesson: (lessonId) => saveAndSyncRecord((record) => completeLesson(record, lessonId)),
    startAssessment(holderName) {
      const questions = drawAssessment(course, Math.random);
      const assessment = { attemptId: randomUUID(), holderName, questions };
      return saveRecord((record) => ({ ...record, assessment: record.assessment ?? assessment }), {
        holderName,
      });
    },
    answerQuestion: (questionId, optionIndex) =>
      saveRecord((record) => answerQuestion(record, questionId, optionIndex)),
    finishAssessment: () =>
      saveAndSyncRecord((record) => finishAssessment(record, course, new Date().toISOString())),
  };
}
