import type { ReactElement } from 'react';

import { CourseLoader } from '@/components/learning/CourseLoader';
import { CourseOverview } from '@/components/learning/CourseOverview';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function CourseScreen(): ReactElement {
  const { courseId } = useRouteParams<'Course'>();
  return (
    <CourseLoader courseId={courseId}>
      {({ status }) => <CourseOverview status={status} />}
    </CourseLoader>
  );
}
