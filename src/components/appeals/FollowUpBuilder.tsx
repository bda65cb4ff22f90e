import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { formatDate } from '@arzi/core/dates/formatDate';
import { isTimingFault } from '@arzi/core/letters/appealFaults';
import { FOLLOW_UP_DEFINITIONS } from '@arzi/core/letters/followUpDefinitions';
import { createLetterContext, type LetterContext } from '@arzi/core/letters/letterContext';
import type { FollowUpKind } from '@arzi/core/letters/letterForms';
import { type ComponentType, type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CaseLoader } from '@/components/cases/CaseLoader';
import { ApplicantFields } from '@/components/letters/ApplicantFields';
import { type LetterData, LetterDataLoader } from '@/components/letters/LetterDataLoader';
import { TimingNotice } from '@/components/letters/TimingNotice';
import { AutosaveScreen } from '@/components/ui/AutosaveScreen';
import { Button } from '@/components/ui/Button';
import { ErrorScope } from '@/components/ui/ErrorText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useFollowUpForm } from '@/hooks/appeals/useFollowUpForm';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { type FaultMessages, useFaultMessages } from '@/hooks/letters/useFaultMessages';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorScroll } from '@/hooks/useErrorScroll';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

export interface FollowUpFieldsProps {
  record: CaseRecord;
  context: LetterContext;
  errors: FaultMessages;
}

interface FollowUpProps {
  kind: FollowUpKind;
  /** The fields particular to `kind`, shown above the applicant's. */
  fields: ComponentType<FollowUpFieldsProps>;
}

function FollowUpForm({
  kind,
  fields: Fields,
  storedRecord,
  jurisdictions,
  rememberedApplicant,
}: FollowUpProps & LetterData & { storedRecord: CaseRecord }): ReactElement {
  const { t } = useTranslation(['appeals', 'letters']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const now = useNow();
  const getMessages = useFaultMessages();
  const { title } = useCaseText(storedRecord);
  const { form, autosave, record } = useFollowUpForm(storedRecord, kind, rememberedApplicant);
  const { scrollRef, scopeProps, scrollToFirstError } = useErrorScroll();
  const [showsErrors, setShowsErrors] = useState(false);

  const filing = FOLLOW_UP_DEFINITIONS[kind].findFiling(record);
  const faults = FOLLOW_UP_DEFINITIONS[kind].validateExport(record, now);
  // A premature letter can be prepared and previewed; only its export waits.
  const fieldFaults = faults.filter((fault) => !isTimingFault(fault));
  const errors = showsErrors ? getMessages(fieldFaults) : {};

  async function openPreview(): Promise<void> {
    if (fieldFaults.length > 0) {
      setShowsErrors(true);
      return scrollToFirstError();
    }
    autosave.schedule(form.getValues());
    if (await autosave.flush()) navigation.navigate('Letter', { caseId: record.id, kind });
  }

  return (
    <AutosaveScreen
      autosave={autosave}
      scrollRef={scrollRef}
      title={t(`kind.${kind}.header`)}
      caption={title}
      footer={
        <Button
          grow
          label={t(`kind.${kind}.preview`)}
          trailingIcon="arrow-forward"
          onPress={() => void openPreview()}
        />
      }
    >
      <FormProvider {...form}>
        <ErrorScope {...scopeProps}>
          <TimingNotice faults={faults} />
          {filing && (
            <InlineNotice
              message={t('alreadyFiled', { date: formatDate(filing.date, language) })}
            />
          )}
          <Fields
            record={record}
            context={createLetterContext(record, jurisdictions, now)}
            errors={errors}
          />
          <GroupHeading title={t(`kind.${kind}.sender`)} />
          <ApplicantFields errors={errors} />
        </ErrorScope>
      </FormProvider>
    </AutosaveScreen>
  );
}

/** The form of a letter that follows the request. */
export function FollowUpBuilder({
  caseId,
  ...formProps
}: FollowUpProps & { caseId: string }): ReactElement {
  return (
    <LetterDataLoader>
      {(data) => (
        <CaseLoader caseId={caseId}>
          {(record) => <FollowUpForm key={caseId} {...data} {...formProps} storedRecord={record} />}
        </CaseLoader>
      )}
    </LetterDataLoader>
  );
}
