import type { Course } from '@arzi/core/learning/course';
import type { Assessment } from '@arzi/core/learning/courseRecord';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingLearningPage } from '@/components/learning/MissingLearningPage';
import { PagedScreen } from '@/components/learning/PagedScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import { useCourseActions } from '@/hooks/learning/useCourseActions';

interface AssessmentQuestionsProps {
  course: Course;
  assessment: Assessment;
  onSubmit: () => void;
}

function getResumeIndex({ questions }: Assessment): number {
  const unansweredIndex = questions.findIndex(({ optionIndex }) => optionIndex === undefined);
  return unansweredIndex < 0 ? questions.length - 1 : unansweredIndex;
}

export function AssessmentQuestions({
  course,
  assessment,
  onSubmit,
}: AssessmentQuestionsProps): ReactElement {
  const { t } = useTranslation(['learning', 'common']);
  const { answerQuestion } = useCourseActions(course);
  const [questionIndex, setQuestionIndex] = useState(() => getResumeIndex(assessment));
  const total = assessment.questions.length;
  const drawn = assessment.questions[questionIndex];
  const question = course.questions.find(({ id }) => id === drawn?.questionId);
  if (!drawn || !question) return <MissingLearningPage />;
  const isLast = questionIndex === total - 1;
  return (
    <PagedScreen
      title={t('assessment.position', { number: questionIndex + 1, total })}
      caption={course.title}
      leading="close"
      pageIndex={questionIndex}
      pageCount={total}
      footer={
        <>
          {questionIndex > 0 && (
            <Button
              variant="outlined"
              label={t('common:action.back')}
              onPress={() => setQuestionIndex(questionIndex - 1)}
            />
          )}
          <Button
            grow
            label={isLast ? t('assessment.submit') : t('common:action.next')}
            trailingIcon={isLast ? undefined : 'arrow-forward'}
            disabled={drawn.optionIndex === undefined}
            onPress={isLast ? onSubmit : () => setQuestionIndex(questionIndex + 1)}
          />
        </>
      }
    >
      <AppText role="heading" variant="articleStrong">
        {question.prompt}
      </AppText>
      <Column key={question.id} gap="sm" role="radiogroup" aria-label={question.prompt}>
        {drawn.optionOrder.map((optionIndex) => (
          <OptionCard
            key={optionIndex}
            label={question.options[optionIndex] ?? ''}
            checked={optionIndex === drawn.optionIndex}
            onPress={() => void answerQuestion(question.id, optionIndex)}
          />
        ))}
      </Column>
      <AppText variant="caption" color="onSurfaceMuted" align="center">
        {t('assessment.instruction')}
      </AppText>
    </PagedScreen>
  );
}
