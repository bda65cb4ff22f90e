import type { CourseStatus } from '@arzi/core/learning/courseSummary';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { LeadingTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusTag } from '@/components/ui/StatusTag';
import { SurfaceCard } from '@/components/ui/SurfaceCard';

import { getCoverStyle } from './coverStyles';

interface CourseCardProps {
  status: CourseStatus;
  caption: string;
  trailing: ReactNode;
  onPress: () => void;
}

export function CourseCard({
  status: { summary, completedCount, isPassed },
  caption,
  trailing,
  onPress,
}: CourseCardProps): ReactElement {
  const { t } = useTranslation('learning');
  const counts = { completedCount, lessonCount: summary.lessons.length };
  return (
    <SurfaceCard onPress={() => onPress()}>
      <Row gap="md">
        <LeadingTile size={44} {...getCoverStyle(summary.id)} />
        <Column grow gap="xs">
          <Row gap="xs" justify="space-between" wrap>
            <Column style={{ flexShrink: 1 }}>
              <AppText variant="title">{summary.title}</AppText>
              <AppText variant="caption" color="onSurfaceMuted">
                {caption}
              </AppText>
            </Column>
            {isPassed && <StatusTag tone="green" icon="ribbon" label={t('course.passed')} />}
          </Row>
          <Row>
            <Column grow>
              <ProgressBar
                label={t('course.lessonsDone', counts)}
                fraction={completedCount / counts.lessonCount}
              />
            </Column>
            <AppText aria-hidden variant="caption" color="onSurfaceMuted">
              {t('course.fraction', counts)}
            </AppText>
          </Row>
        </Column>
        {trailing}
      </Row>
    </SurfaceCard>
  );
}
