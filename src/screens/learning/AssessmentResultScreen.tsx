import type { ReactElement } from 'react';

import { ResultDetail } from '@/components/learning/assessment/ResultDetail';
import { CourseLoader } from '@/components/learning/CourseLoader';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function AssessmentResultScreen(): ReactElement {
  const { courseId } = useRouteParams<'AssessmentResult'>();
  return (
    <CourseLoader courseId={courseId}>{(loaded) => <ResultDetail {...loaded} />}</CourseLoader>
  );
}
