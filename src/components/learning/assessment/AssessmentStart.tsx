import { holderNameSchema, MAX_HOLDER_NAME_LENGTH } from '@arzi/core/api/certificates';
import { ASSESSMENT_QUESTION_COUNT } from '@arzi/core/learning/course';
import { getHolderName } from '@arzi/core/learning/learners';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LoadedCourse } from '@/components/learning/CourseLoader';
import { ExpiredSessionNotice } from '@/components/learning/ExpiredSessionNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FactRow } from '@/components/ui/FactRow';
import { FormField } from '@/components/ui/FormField';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useCourseActions } from '@/hooks/learning/useCourseActions';
import { useLearner } from '@/hooks/learning/useLearner';

const formSchema = z.object({ holderName: holderNameSchema });

const FACTS = [
  { key: 'pace', icon: 'time-outline' },
  { key: 'retakes', icon: 'refresh-outline' },
  { key: 'certificate', icon: 'ribbon-outline' },
] as const;

export function AssessmentStart({ course, status }: LoadedCourse): ReactElement {
  const { t } = useTranslation('learning');
  const { value: learner } = useLearner();
  const { startAssessment } = useCourseActions(course);
  const { unclaimedPass, certificate } = status.record;
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { holderName: learner ? getHolderName(learner) : '' },
    resolver: zodResolver(formSchema),
  });
  const nameError = formState.errors.holderName;
  const nameFault = nameError?.type === 'too_big' ? 'tooLong' : 'invalid';
  const confirmStart = handleSubmit(({ holderName }) => startAssessment(holderName));
  const requestStart = unclaimedPass ? handleSubmit(() => setIsConfirming(true)) : confirmStart;
  return (
    <Screen
      title={t('assessment.title')}
      footer={
        <Button
          grow
          label={t('assessment.start')}
          trailingIcon="arrow-forward"
          onPress={() => void requestStart()}
        />
      }
    >
      <HeroPanel
        overline={t('course.title')}
        headline={course.title}
        description={t('assessment.terms', {
          questionCount: ASSESSMENT_QUESTION_COUNT,
          passMark: course.passMark,
        })}
      />
      <ExpiredSessionNotice />
      {certificate ? (
        <InlineNotice icon="ribbon" message={t('assessment.alreadyCertified')} />
      ) : (
        <FormField
          control={control}
          name="holderName"
          label={t('name.label')}
          hint={t('name.hint')}
          error={nameError && t(`name.${nameFault}`, { limit: MAX_HOLDER_NAME_LENGTH })}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      <RowGroup>
        {FACTS.map(({ key, icon }) => (
          <FactRow
            key={key}
            icon={icon}
            title={t(`assessment.fact.${key}.title`)}
            text={t(`assessment.fact.${key}.text`)}
          />
        ))}
      </RowGroup>
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
      {isConfirming && unclaimedPass && (
        <ConfirmDialog
          icon="ribbon-outline"
          tone="amber"
          title={t('retakeWarning.title')}
          message={t('retakeWarning.message', {
            score: unclaimedPass.score,
            name: unclaimedPass.holderName,
          })}
          cancelLabel={t('retakeWarning.cancel')}
          confirmLabel={t('result.retake')}
          onClose={() => setIsConfirming(false)}
          onConfirm={() => void confirmStart()}
        />
      )}
    </Screen>
  );
}
