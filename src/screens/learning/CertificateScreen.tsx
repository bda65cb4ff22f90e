import type { ReactElement } from 'react';

import { CertificateDetail } from '@/components/learning/certificates/CertificateDetail';
import { CourseLoader } from '@/components/learning/CourseLoader';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function CertificateScreen(): ReactElement {
  const { courseId } = useRouteParams<'Certificate'>();
  return (
    <CourseLoader courseId={courseId}>{(loaded) => <CertificateDetail {...loaded} />}</CourseLoader>
  );
}
