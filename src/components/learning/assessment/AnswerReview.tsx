import type { Course } from '@arzi/core/learning/course';
import type { Answer } from '@arzi/core/learning/grading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Divider, Row } from '@/components/ui/Layout';
import { StatusTag } from '@/components/ui/StatusTag';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface AnswerReviewProps {
  course: Course;
  answer: Answer;
  questionNumber: number;
}

export function AnswerReview({
  course,
  answer,
  questionNumber,
}: AnswerReviewProps): ReactElement | null {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const question = course.questions.find(({ id }) => id === answer.questionId);
  const lesson = course.lessons.find(({ id }) => id === question?.lessonId);
  if (!question || !lesson) return null;
  const isCorrect = answer.optionIndex === question.answerIndex;
  return (
    <SurfaceCard style={{ paddingBottom: SPACING.xs }}>
      <Row justify="space-between" wrap>
        <AppText variant="overline" color="onSurfaceMuted">
          {t('result.question', { number: questionNumber })}
        </AppText>
        {isCorrect ? (
          <StatusTag tone="green" icon="checkmark-circle" label={t('result.correct')} />
        ) : (
          <StatusTag tone="red" icon="close-circle" label={t('result.incorrect')} />
        )}
      </Row>
      <AppText variant="bodyStrong">{question.prompt}</AppText>
      {!isCorrect && (
        <AppText tone="red">
          {t('result.yourAnswer', { answer: question.options[answer.optionIndex] })}
        </AppText>
      )}
      <AppText tone="green">
        {t('result.correctAnswer', { answer: question.options[question.answerIndex] })}
      </AppText>
      <Divider />
      <AppText color="onSurfaceVariant">{question.explanation}</AppText>
      <TextButton
        icon="reader-outline"
        label={t('result.lesson', { title: lesson.title })}
        onPress={() => navigation.navigate('Lesson', { courseId: course.id, lessonId: lesson.id })}
      />
    </SurfaceCard>
  );
}
