import type { Course } from './course';
import { type CourseRecord, hasPassed } from './courseRecord';
import { getCourseRecord, type Learner } from './learners';

interface LessonSummary {
  id: string;
  title: string;
  readingMinutes: number;
}

export interface CourseSummary extends Omit<Course, 'lessons' | 'questions'> {
  lessons: LessonSummary[];
}

export interface CourseStatus {
  summary: CourseSummary;
  record: CourseRecord;
  completedCount: number;
  isStarted: boolean;
  isPassed: boolean;
  /** The first incomplete lesson. Undefined when the assessment is next or under way. */
  nextLesson: LessonSummary | undefined;
}

export function getCourseStatus(summary: CourseSummary, learner: Learner): CourseStatus {
  const record = getCourseRecord(learner, summary.id);
  const remainingLessons = summary.lessons.filter(
    ({ id }) => !record.completedLessonIds.includes(id),
  );
  const completedCount = summary.lessons.length - remainingLessons.length;
  return {
    summary,
    record,
    completedCount,
    isStarted: completedCount > 0 || Boolean(record.assessment ?? record.latestAttempt),
    isPassed: hasPassed(record),
    nextLesson: record.assessment ? undefined : remainingLessons[0],
  };
}

/** Among the courses not passed: a started one before a new one, and `preferredCourseId` first. */
export function selectNextCourse(
  courses: CourseStatus[],
  preferredCourseId: string,
): CourseStatus | undefined {
  const openCourses = courses.filter(({ isPassed }) => !isPassed);
  const startedCourses = openCourses.filter(({ isStarted }) => isStarted);
  const candidates = startedCourses.length > 0 ? startedCourses : openCourses;
  return candidates.find(({ summary }) => summary.id === preferredCourseId) ?? candidates[0];
}
