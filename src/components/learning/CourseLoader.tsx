import type { Course } from '@arzi/core/learning/course';
import type { CourseStatus } from '@arzi/core/learning/courseSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingContent } from '@/components/ui/PendingContent';
import { Screen } from '@/components/ui/Screen';
import { useCourses } from '@/hooks/learning/useCourses';
import { useLanguage } from '@/hooks/useLanguage';
import { useLazyValue } from '@/hooks/useLazyValue';
import { COURSE_LOADERS } from '@/services/content/courses';

import { MissingLearningPage } from './MissingLearningPage';

export interface LoadedCourse {
  course: Course;
  status: CourseStatus;
}

interface CourseLoaderProps {
  courseId: string;
  children: (loaded: LoadedCourse) => ReactElement;
}

/** Renders the loading, failed and missing screens, or else `children`. */
export function CourseLoader({ courseId, children }: CourseLoaderProps): ReactElement {
  const { t } = useTranslation('learning');
  const contents = useLazyValue(COURSE_LOADERS[useLanguage()]);
  const statuses = useCourses();
  if (!contents.value || !statuses.value) {
    return (
      <Screen title={t('title')}>
        <PendingContent {...(contents.value ? statuses : contents)} />
      </Screen>
    );
  }
  const course = contents.value.find(({ id }) => id === courseId);
  const status = statuses.value.find(({ summary }) => summary.id === courseId);
  return course && status ? children({ course, status }) : <MissingLearningPage />;
}
