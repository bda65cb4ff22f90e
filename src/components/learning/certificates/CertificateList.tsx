import type { CourseStatus } from '@arzi/core/learning/courseSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { ListRow } from '@/components/ui/ListRow';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { CertificateRow } from './CertificateRow';

interface CertificateListProps {
  courses: CourseStatus[];
  isSyncing: boolean;
}

export function CertificateList({ courses, isSyncing }: CertificateListProps): ReactElement {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const passedCourses = courses.filter(({ isPassed }) => isPassed);
  if (passedCourses.length === 0) {
    if (isSyncing) return <SkeletonCards count={1} />;
    return (
      <EmptyPlaceholder
        icon="ribbon-outline"
        title={t('certificates.emptyTitle')}
        message={t('certificates.emptyMessage')}
        action={{
          label: t('openCourses'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Learn' }),
        }}
      />
    );
  }
  return (
    <RowGroup>
      {passedCourses.map(({ summary: { title }, record: { courseId, certificate } }) =>
        certificate ? (
          <CertificateRow key={courseId} title={title} certificate={certificate} />
        ) : (
          <ListRow
            key={courseId}
            icon="hourglass-outline"
            tone="neutral"
            title={title}
            caption={t('certificates.unclaimed')}
            onPress={() => navigation.navigate('Certificate', { courseId })}
          />
        ),
      )}
    </RowGroup>
  );
}
