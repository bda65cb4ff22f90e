import type { CourseStatus } from '@arzi/core/learning/courseSummary';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';

interface CourseStep {
  heading: string;
  description: string;
  actionLabel: string;
  openStep: () => void;
}

/** The next lesson of a course, or its assessment. */
export function useCourseStep({ summary, nextLesson, isStarted }: CourseStatus): CourseStep {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const courseId = summary.id;
  return {
    heading: t(isStarted ? 'step.continueHeading' : 'step.startHeading'),
    actionLabel: t(isStarted ? 'step.resume' : 'step.start'),
    description: nextLesson
      ? t('step.lesson', {
          number: summary.lessons.indexOf(nextLesson) + 1,
          title: nextLesson.title,
        })
      : t('step.assessment'),
    openStep: () =>
      nextLesson
        ? navigation.navigate('Lesson', { courseId, lessonId: nextLesson.id })
        : navigation.navigate('Assessment', { courseId }),
  };
}
