import { ASSESSMENT_QUESTION_COUNT } from '@arzi/core/learning/course';
import type { CourseStatus } from '@arzi/core/learning/courseSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { CertificateRow } from './certificates/CertificateRow';
import { ClaimNotice } from './certificates/ClaimNotice';
import { CourseHero } from './CourseHero';

export function CourseOverview({ status }: { status: CourseStatus }): ReactElement {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const { summary, record } = status;
  const { courseId, assessment, latestAttempt, result, unclaimedPass, certificate } = record;
  const startLabel = t(latestAttempt ? 'assessment.retake' : 'assessment.take');
  return (
    <Screen title={t('course.title')}>
      <CourseHero status={status} description={summary.summary} />
      {unclaimedPass && <ClaimNotice pass={unclaimedPass} />}
      {certificate && (
        <RowGroup>
          <CertificateRow title={t('certificate.title')} certificate={certificate} />
        </RowGroup>
      )}
      <GroupHeading title={t('course.lessons')} />
      <RowGroup>
        {summary.lessons.map(({ id, title, readingMinutes }, index) => {
          const isDone = record.completedLessonIds.includes(id);
          return (
            <ListRow
              key={id}
              icon={isDone ? 'checkmark-circle' : 'reader-outline'}
              tone={isDone ? 'green' : 'neutral'}
              title={title}
              caption={t(isDone ? 'lesson.doneCaption' : 'lesson.caption', {
                number: index + 1,
                minutes: readingMinutes,
              })}
              onPress={() => navigation.navigate('Lesson', { courseId, lessonId: id })}
            />
          );
        })}
      </RowGroup>
      <GroupHeading title={t('assessment.title')} />
      <RowGroup>
        <ListRow
          icon="help-circle-outline"
          title={assessment ? t('assessment.resume') : startLabel}
          caption={t('assessment.terms', {
            questionCount: ASSESSMENT_QUESTION_COUNT,
            passMark: summary.passMark,
          })}
          onPress={() => navigation.navigate('Assessment', { courseId })}
        />
        {result && (
          <ListRow
            icon="list-outline"
            title={t('result.review')}
            caption={t('result.lastScore', { score: result.score })}
            onPress={() => navigation.navigate('AssessmentResult', { courseId })}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
