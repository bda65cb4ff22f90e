import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useThrottledCallback } from 'use-debounce';

import { MarkdownBody } from '@/components/guide/markdown/MarkdownBody';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useCourseActions } from '@/hooks/learning/useCourseActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import type { LoadedCourse } from './CourseLoader';
import { MissingLearningPage } from './MissingLearningPage';
import { PagedScreen } from './PagedScreen';

/** The second tap of a double tap would complete the next lesson unread. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export function LessonReader({
  course,
  status,
  lessonId,
}: LoadedCourse & { lessonId: string }): ReactElement {
  const { t } = useTranslation(['learning', 'guide']);
  const navigation = useAppNavigation();
  const { completeLesson } = useCourseActions(course);
  const { id: courseId, lessons } = course;
  const lessonIndex = lessons.findIndex(({ id }) => id === lessonId);
  const lesson = lessons[lessonIndex];
  const nextLesson = lessons[lessonIndex + 1];
  const openCourse = (): void => navigation.popTo('Course', { courseId });
  const lastLabel = t(status.isPassed ? 'lesson.finish' : 'lesson.toAssessment');

  async function finishLesson(): Promise<void> {
    if (!(await completeLesson(lessonId))) return;
    if (nextLesson) navigation.setParams({ lessonId: nextLesson.id });
    else if (status.isPassed) openCourse();
    else navigation.replace('Assessment', { courseId });
  }

  const finishLessonOnce = useThrottledCallback(finishLesson, DOUBLE_TAP_INTERVAL_MS, {
    trailing: false,
  });
  if (!lesson) return <MissingLearningPage />;
  return (
    <PagedScreen
      title={t('lesson.position', { number: lessonIndex + 1, total: lessons.length })}
      caption={course.title}
      pageIndex={lessonIndex}
      pageCount={lessons.length}
      trailing={<IconButton icon="list-outline" label={t('lesson.all')} onPress={openCourse} />}
      footer={
        <Button
          grow
          label={nextLesson ? t('lesson.next') : lastLabel}
          trailingIcon="arrow-forward"
          onPress={() => void finishLessonOnce()}
        />
      }
    >
      <AppText role="heading" variant="display">
        {lesson.title}
      </AppText>
      <MarkdownBody markdown={lesson.body} />
      <AppText variant="caption" color="onSurfaceMuted" align="center">
        {t('guide:article.disclaimer')}
      </AppText>
    </PagedScreen>
  );
}
