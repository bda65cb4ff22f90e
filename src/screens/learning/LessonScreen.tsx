import type { ReactElement } from 'react';

import { CourseLoader } from '@/components/learning/CourseLoader';
import { LessonReader } from '@/components/learning/LessonReader';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function LessonScreen(): ReactElement {
  const { courseId, lessonId } = useRouteParams<'Lesson'>();
  return (
    <CourseLoader courseId={courseId}>
      {(loaded) => <LessonReader {...loaded} lessonId={lessonId} />}
    </CourseLoader>
  );
}
