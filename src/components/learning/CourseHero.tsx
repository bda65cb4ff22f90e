import type { CourseStatus } from '@arzi/core/learning/courseSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useCourseStep } from '@/hooks/learning/useCourseStep';

interface CourseHeroProps {
  status: CourseStatus;
  /** Replaces the name of the next step. */
  description?: string;
}

export function CourseHero({ status, description }: CourseHeroProps): ReactElement {
  const { t } = useTranslation('learning');
  const step = useCourseStep(status);
  const { summary, completedCount, isPassed } = status;
  const lessonCount = summary.lessons.length;
  const progressLabel = t('course.lessonsDone', { completedCount, lessonCount });
  return (
    <HeroPanel
      overline={isPassed ? t('course.passed') : step.heading}
      headline={summary.title}
      description={description ?? step.description}
    >
      <Row gap="lg" wrap>
        <Column gap="sm" style={{ flexGrow: 1, flexShrink: 1 }}>
          <ProgressBar tone="hero" label={progressLabel} fraction={completedCount / lessonCount} />
          <AppText variant="caption" color="onHeroMuted">
            {progressLabel}
          </AppText>
        </Column>
        {!isPassed && (
          <Button
            compact
            variant="hero"
            icon="play"
            label={step.actionLabel}
            onPress={step.openStep}
          />
        )}
      </Row>
    </HeroPanel>
  );
}
