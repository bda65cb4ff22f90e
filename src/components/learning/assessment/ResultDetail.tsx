import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateActions } from '@/components/learning/certificates/CertificateActions';
import { CertificateCard } from '@/components/learning/certificates/CertificateCard';
import { ClaimNotice } from '@/components/learning/certificates/ClaimNotice';
import type { LoadedCourse } from '@/components/learning/CourseLoader';
import { MissingLearningPage } from '@/components/learning/MissingLearningPage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Icon } from '@/components/ui/Icon';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { CARD_PADDING, RADII } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';

import { AnswerReview } from './AnswerReview';

export function ResultDetail({ course, status }: LoadedCourse): ReactElement {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const { tones } = useTheme();
  const { courseId, result, unclaimedPass, certificate } = status.record;
  if (!result) return <MissingLearningPage />;
  const { score, passed, answers } = result;
  const tone = passed ? 'green' : 'amber';
  const certificateProps = passed && certificate && { certificate, courseTitle: course.title };
  const retakeButton = !passed && (
    <Button
      grow
      icon="refresh"
      label={t('assessment.retake')}
      onPress={() => navigation.replace('Assessment', { courseId })}
    />
  );
  return (
    <Screen
      title={t(certificateProps ? 'certificate.title' : 'result.title')}
      caption={certificateProps ? undefined : course.title}
      leading="close"
      footer={certificateProps ? <CertificateActions {...certificateProps} /> : retakeButton}
    >
      <Row
        gap="md"
        style={{
          padding: CARD_PADDING,
          borderRadius: RADII.card,
          backgroundColor: tones[tone].tint,
        }}
      >
        <Icon name={passed ? 'checkmark-circle' : 'alert-circle'} size={28} tone={tone} />
        <Column grow>
          <AppText role="heading" variant="title" tone={tone}>
            {t(passed ? 'result.passed' : 'result.failed', { score })}
          </AppText>
          <AppText variant="secondary" tone={tone}>
            {t('result.details', {
              correctCount: Math.round((score * answers.length) / 100),
              total: answers.length,
              passMark: course.passMark,
            })}
          </AppText>
        </Column>
      </Row>
      {certificateProps && <CertificateCard {...certificateProps} />}
      {!passed && status.isPassed && <InlineNotice icon="ribbon" message={t('result.passKept')} />}
      {unclaimedPass && <ClaimNotice pass={unclaimedPass} />}
      <GroupHeading title={t('result.explanations')} />
      {answers.map((answer, index) => (
        <AnswerReview
          key={answer.questionId}
          course={course}
          answer={answer}
          questionNumber={index + 1}
        />
      ))}
    </Screen>
  );
}
