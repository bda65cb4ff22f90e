import { getCaseFacts } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { formatDate } from '@arzi/core/dates/formatDate';
import { calculateFirstAppealDeadline } from '@arzi/core/deadlines/appealDeadlines';
import { findJurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import {
  getAppealFacts,
  getAppealGrounds,
  validateFirstAppealExport,
} from '@arzi/core/letters/firstAppealForm';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApplicantFields } from '@/components/letters/ApplicantFields';
import type { LetterData } from '@/components/letters/LetterDataLoader';
import { AutosaveScreen } from '@/components/ui/AutosaveScreen';
import { Button } from '@/components/ui/Button';
import { ErrorScope } from '@/components/ui/ErrorText';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { useFirstAppealForm } from '@/hooks/appeals/useFirstAppealForm';
import { useCaseText } from '@/hooks/cases/useCaseText';
import { useFaultMessages } from '@/hooks/letters/useFaultMessages';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useErrorScroll } from '@/hooks/useErrorScroll';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

import { AppealContents } from './AppealContents';
import { AppealDeadline } from './AppealDeadline';
import { AppealGrounds } from './AppealGrounds';
import { AppellateAuthorityFields } from './AppellateAuthorityFields';

export function FirstAppealBuilder({
  storedRecord,
  jurisdictions,
  rememberedApplicant,
}: LetterData & { storedRecord: CaseRecord }): ReactElement {
  const { t } = useTranslation(['appeals', 'letters']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const now = useNow();
  const getMessages = useFaultMessages();
  const { title } = useCaseText(storedRecord);
  const { form, autosave, record } = useFirstAppealForm(storedRecord, rememberedApplicant);
  const { scrollRef, scopeProps, scrollToFirstError } = useErrorScroll();
  const [showsErrors, setShowsErrors] = useState(false);

  const { appealFiledOn } = getCaseFacts(storedRecord);
  const deadline = calculateFirstAppealDeadline(storedRecord);
  const { delay } = getAppealFacts(storedRecord, now);
  // A premature appeal can be prepared and previewed; only its export waits.
  const { prematureAppeal, ...fieldErrors } = getMessages(validateFirstAppealExport(record, now));
  const errors = showsErrors ? fieldErrors : {};

  async function openPreview(): Promise<void> {
    if (Object.keys(fieldErrors).length > 0) {
      setShowsErrors(true);
      return scrollToFirstError();
    }
    autosave.schedule(form.getValues());
    if (await autosave.flush())
      navigation.navigate('Letter', { caseId: record.id, kind: 'firstAppeal' });
  }

  return (
    <AutosaveScreen
      autosave={autosave}
      scrollRef={scrollRef}
      title={t('letters:kind.firstAppeal.name')}
      caption={title}
      footer={
        <Button
          grow
          label={t('preview')}
          trailingIcon="arrow-forward"
          onPress={() => void openPreview()}
        />
      }
    >
      <FormProvider {...form}>
        <ErrorScope {...scopeProps}>
          {prematureAppeal ? <InlineNotice tone="amber" message={prematureAppeal} /> : null}
          {appealFiledOn ? (
            <InlineNotice
              message={t('alreadyFiled', { date: formatDate(appealFiledOn, language) })}
            />
          ) : (
            deadline && <AppealDeadline caseId={record.id} deadline={deadline} />
          )}
          {delay && (
            <>
              <InlineNotice
                tone="amber"
                title={t('delay.title', { count: delay.dayCount })}
                message={t('delay.message')}
              />
              <FormField
                multiline
                control={form.control}
                name="delayReason"
                label={t('delay.reason')}
                hint={t('delay.reasonHint')}
                error={errors.delayReasonRequired}
              />
            </>
          )}
          <AppealGrounds grounds={getAppealGrounds(record, now)} error={errors.groundRequired} />
          <AppealContents record={record} jurisdictions={jurisdictions} />
          <AppellateAuthorityFields
            jurisdiction={findJurisdiction(jurisdictions, record.level, record.stateCode)}
          />
          <GroupHeading title={t('appellant')} />
          <ApplicantFields errors={errors} />
        </ErrorScope>
      </FormProvider>
    </AutosaveScreen>
  );
}
