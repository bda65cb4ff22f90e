import { type CaseRecord, DRAFT_STEPS } from '@arzi/core/cases/caseSchema';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AutosaveScreen } from '@/components/ui/AutosaveScreen';
import { Button } from '@/components/ui/Button';
import { ErrorScope } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { CLOSE_ACTION } from '@/components/ui/UnsavedChangesGuard';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { createDraftSession, DraftSessionContext } from '@/hooks/drafting/draftSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDraftWizard } from '@/hooks/wizard/useDraftWizard';

import { ApplicantStep } from './ApplicantStep';
import { AuthorityStep } from './AuthorityStep';
import { QuestionsStep } from './QuestionsStep';
import { ReviewStep } from './ReviewStep';
import { StepProgress } from './StepProgress';

interface DraftWizardProps {
  /** A stored case, or a new one that is stored once the user types. */
  initialRecord: CaseRecord;
  jurisdictions: readonly Jurisdiction[];
  /** Given when the draft was resumed without the user choosing it. */
  onStartAnother?: () => void;
}

export function DraftWizard({
  initialRecord,
  jurisdictions,
  onStartAnother,
}: DraftWizardProps): ReactElement {
  const { t } = useTranslation(['wizard', 'common']);
  const navigation = useAppNavigation();
  const { form, autosave, record, step, showsErrors, scrollRef, scopeProps, ...actions } =
    useDraftWizard(initialRecord);
  const { title: caseTitle } = useCaseText(record);
  const [session] = useState(() => createDraftSession(record.id));
  const stepProps = { jurisdictions, showsErrors, letterLanguage: record.draft.language };
  const previousStep = DRAFT_STEPS.findLast((candidate) => candidate < step);
  const nextStep = DRAFT_STEPS.find((candidate) => candidate > step);

  async function startAnotherDraft(): Promise<void> {
    if (await autosave.flush()) onStartAnother?.();
  }

  return (
    <AutosaveScreen
      autosave={autosave}
      scrollRef={scrollRef}
      title={t(`header.${step}`)}
      caption={t('stepCaption', { step, total: DRAFT_STEPS.length })}
      onBack={previousStep && (() => actions.showStep(previousStep))}
      trailing={
        previousStep && (
          <IconButton
            plain
            icon="close"
            label={t('close')}
            onPress={() => navigation.dispatch(CLOSE_ACTION)}
          />
        )
      }
      footer={
        nextStep ? (
          <>
            {previousStep && (
              <Button
                variant="outlined"
                label={t('common:action.back')}
                onPress={() => actions.goToStep(previousStep)}
              />
            )}
            <Button
              grow
              label={t('common:action.next')}
              trailingIcon="arrow-forward"
              onPress={() => actions.goToStep(nextStep)}
            />
          </>
        ) : (
          <Button
            grow
            icon="folder-open-outline"
            label={t('finish')}
            onPress={() => void actions.finishDraft()}
          />
        )
      }
    >
      <ErrorScope {...scopeProps}>
        <StepProgress step={step} onSelect={actions.goToStep} />
        {onStartAnother && step === initialRecord.draft.step && (
          <InlineNotice
            icon="time"
            title={t('resumed.title')}
            message={caseTitle}
            actions={[
              { label: t('resumed.startAnother'), onPress: () => void startAnotherDraft() },
            ]}
          />
        )}
        <FormProvider {...form}>
          <DraftSessionContext value={session}>
            {step === 1 && (
              <AuthorityStep
                {...stepProps}
                scrollRef={scrollRef}
                onTemplateUsed={() => actions.goToStep(2)}
              />
            )}
            {step === 2 && <QuestionsStep {...stepProps} />}
          </DraftSessionContext>
          {step === 3 && <ApplicantStep jurisdictions={jurisdictions} showsErrors={showsErrors} />}
          {step === 4 && (
            <ReviewStep
              storedRecord={record}
              jurisdictions={jurisdictions}
              flushForm={autosave.flush}
              onFixFaults={actions.showExportFaults}
            />
          )}
        </FormProvider>
      </ErrorScope>
    </AutosaveScreen>
  );
}
