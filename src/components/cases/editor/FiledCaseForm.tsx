import { buildFiledCase } from '@arzi/core/cases/caseForm';
import type { CaseFlag, CaseRecord } from '@arzi/core/cases/caseSchema';
import { findFirstEvent } from '@arzi/core/cases/timeline';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CaseFlagFields } from '@/components/cases/CaseFlagFields';
import { FilingMethodField, OutcomeField } from '@/components/cases/events/EventChoices';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormDateField } from '@/components/forms/FormDateField';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { createNewCase } from '@/hooks/cases/createNewCase';
import { useCaseForm } from '@/hooks/cases/useCaseForm';
import { useNewCaseDraft } from '@/hooks/cases/useNewCaseDraft';
import { useReminderOffer } from '@/hooks/reminders/useReminderOffer';
import { useCaseActions } from '@/hooks/useCase';
import { useLanguage } from '@/hooks/useLanguage';
import { getNow } from '@/hooks/useNow';

import { CaseDetailsFields } from './CaseDetailsFields';
import { InitialEvents } from './InitialEvents';

interface FiledCaseFormProps {
  /** These events are listed, not asked for again. */
  initialFields?: Pick<CaseRecord, CaseFlag | 'events'>;
  onSaved: (caseId: string) => void;
}

/** Records a request that was filed without the wizard. */
export function FiledCaseForm({ initialFields, onSaved }: FiledCaseFormProps): ReactElement {
  const { t } = useTranslation(['cases', 'events']);
  const language = useLanguage();
  const { addCases } = useCaseActions();
  const [blankRecord] = useState(() => createNewCase({ language, ...initialFields }));
  const form = useCaseForm(
    blankRecord,
    useNewCaseDraft('filedCase', blankRecord),
    (values) => buildFiledCase(blankRecord, values, getNow()).faults,
  );
  const { control } = form;
  const preview = buildFiledCase(blankRecord, form.values, getNow());
  const offer = useReminderOffer(
    undefined,
    preview.faults.length === 0 ? preview.record : undefined,
  );
  return (
    <EditorScreen
      title={t('editor.addHeader')}
      caption={t('desk.caption')}
      form={form}
      saveLabel={t('editor.add')}
      write={(values) =>
        addCases([offer.addAcceptedReminders(buildFiledCase(blankRecord, values, getNow()).record)])
      }
      onSaved={() => {
        offer.requestPermission();
        onSaved(blankRecord.id);
      }}
    >
      <CaseDetailsFields control={control} />
      <GroupHeading title={t('editor.dates')} />
      <FormDateField control={control} name="dates.filed" label={t('events:type.filed.date')} />
      <FilingMethodField control={control} name="method" />
      <FormField
        control={control}
        name="referenceNumber"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('events:optional', { label: t('events:type.filed.reference') })}
      />
      {!findFirstEvent(blankRecord, 'received') && (
        <FormDateField
          control={control}
          name="dates.received"
          clearable
          label={t('editor.receivedOn')}
        />
      )}
      {!findFirstEvent(blankRecord, 'replied') && (
        <FormDateField
          control={control}
          name="dates.replied"
          clearable
          label={t('editor.replyOn')}
        />
      )}
      {form.values.dates.replied ? (
        <OutcomeField control={control} name="outcome" subject="reply" />
      ) : null}
      <InitialEvents events={blankRecord.events} />
      <Controller
        control={control}
        name="flags"
        render={({ field }) => (
          <CaseFlagFields
            flags={field.value}
            onChange={(changes) => field.onChange({ ...field.value, ...changes })}
          />
        )}
      />
      <ReminderOffer offer={offer} />
    </EditorScreen>
  );
}
