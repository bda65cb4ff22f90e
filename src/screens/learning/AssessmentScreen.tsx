import type { ReactElement } from 'react';

import { AssessmentFlow } from '@/components/learning/assessment/AssessmentFlow';
import { CourseLoader } from '@/components/learning/CourseLoader';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function AssessmentScreen(): ReactElement {
  const { courseId } = useRouteParams<'Assessment'>();
  return (
    <CourseLoader courseId={courseId}>{(loaded) => <AssessmentFlow {...loaded} />}</CourseLoader>
  );
}
