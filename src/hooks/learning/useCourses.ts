import {
  type CourseStatus,
  getCourseStatus,
  selectNextCourse,
} from '@arzi/core/learning/courseSummary';

import { useLanguage } from '@/hooks/useLanguage';
import { type LazyValue, useLazyValue } from '@/hooks/useLazyValue';
import { useProfile } from '@/hooks/useProfile';
import { COURSE_SUMMARY_LOADERS } from '@/services/content/courses';
import type { Role } from '@/stores/profileStore';

import { useLearner } from './useLearner';

const FIRST_COURSE_IDS: Record<Role, string> = {
  citizen: 'rti-basics',
  practitioner: 'appeals-and-complaints',
  authority: 'pio-duties',
};

interface Courses extends LazyValue<CourseStatus[]> {
  /** The course to resume or start. Undefined once every course is passed. */
  nextCourse: CourseStatus | undefined;
}

export function useCourses(): Courses {
  const { role } = useProfile().profile;
  const summaries = useLazyValue(COURSE_SUMMARY_LOADERS[useLanguage()]);
  const { value: learner, hasFailed, retry } = useLearner();
  const value = learner && summaries.value?.map((summary) => getCourseStatus(summary, learner));
  return {
    value,
    nextCourse: value && selectNextCourse(value, learner.lastCourseId ?? FIRST_COURSE_IDS[role]),
    hasFailed: hasFailed || summaries.hasFailed,
    retry: hasFailed ? retry : summaries.retry,
  };
}
