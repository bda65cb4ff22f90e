import type { CourseStatus } from '@arzi/core/learning/courseSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { CourseCard } from './CourseCard';

export function CourseList({ courses }: { courses: CourseStatus[] }): ReactElement {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();

  function getCaption({ summary: { lessons }, record, isPassed }: CourseStatus): string {
    const attempt = record.unclaimedPass ?? record.latestAttempt;
    const lessonCount = lessons.length;
    // The score of a failed retake would contradict the Passed tag.
    if (attempt?.passed === isPassed)
      return t('course.scoreCaption', { lessonCount, score: attempt.score });
    const minutes = lessons.reduce((sum, lesson) => sum + lesson.readingMinutes, 0);
    return t('course.durationCaption', { lessonCount, minutes });
  }

  return (
    <Column gap="sm">
      {courses.map((status) => (
        <CourseCard
          key={status.summary.id}
          status={status}
          caption={getCaption(status)}
          trailing={
            !status.isPassed && <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
          }
          onPress={() => navigation.navigate('Course', { courseId: status.summary.id })}
        />
      ))}
    </Column>
  );
}
