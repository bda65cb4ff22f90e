import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoadedCourse } from '@/components/learning/CourseLoader';
import { MissingLearningPage } from '@/components/learning/MissingLearningPage';
import { Screen } from '@/components/ui/Screen';

import { CertificateActions } from './CertificateActions';
import { CertificateCard } from './CertificateCard';
import { ClaimNotice } from './ClaimNotice';

export function CertificateDetail({ course, status }: LoadedCourse): ReactElement {
  const { t } = useTranslation('learning');
  const { certificate, unclaimedPass } = status.record;
  if (unclaimedPass) {
    return (
      <Screen title={t('certificate.title')} caption={course.title}>
        <ClaimNotice pass={unclaimedPass} />
      </Screen>
    );
  }
  if (!certificate) return <MissingLearningPage />;
  const certificateProps = { certificate, courseTitle: course.title };
  return (
    <Screen title={t('certificate.title')} footer={<CertificateActions {...certificateProps} />}>
      <CertificateCard {...certificateProps} />
    </Screen>
  );
}
