import { formatQuestionNumbers } from '@arzi/core/cases/formatQuestionNumbers';
import type { IncomingValues } from '@arzi/core/cases/incomingForm';
import { parseQuestionList } from '@arzi/core/cases/parseQuestionList';
import { joinSentences } from '@arzi/core/letters/blocks';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CaseFlagFields } from '@/components/cases/CaseFlagFields';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { JurisdictionFields } from '@/components/wizard/JurisdictionFields';
import type { EditorForm } from '@/hooks/forms/useEditorForm';

export function IncomingCaseFields({
  form: { control, values },
}: {
  form: EditorForm<IncomingValues>;
}): ReactElement {
  const { t } = useTranslation(['officer', 'cases', 'letters']);
  const { onChange: setFlags } = useController({ control, name: 'flags' }).field;
  const { onChange: setJurisdiction } = useController({ control, name: 'jurisdiction' }).field;
  const { preamble, questions } = parseQuestionList(values.questionList);
  const questionSummary = joinSentences(
    t('incoming.questionCount', {
      count: questions.length,
      numbers: formatQuestionNumbers(questions),
    }),
    preamble && t('incoming.preamble'),
  );
  return (
    <>
      <FormDateField
        control={control}
        name="receivedOn"
        label={t('incoming.receivedOn')}
        hint={t('incoming.receivedOnHint')}
      />
      <FormField
        control={control}
        name="registerNumber"
        label={t('incoming.registerNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <GroupHeading title={t('applicant.title')} />
      <FormField
        control={control}
        name="applicantName"
        label={t('applicant.name')}
        autoCapitalize="words"
      />
      <FormField
        multiline
        control={control}
        name="address"
        label={t('applicant.address')}
        hint={t('applicant.addressHint')}
        autoCapitalize="words"
      />
      <RowGroup>
        <FormCheckbox
          control={control}
          name="bpl"
          label={t('letters:applicant.bpl')}
          description={t('applicant.bplHint')}
        />
      </RowGroup>
      <GroupHeading title={t('cases:detail.questions')} />
      <FormField
        multiline
        control={control}
        name="questionList"
        label={t('incoming.questions')}
        hint={questions.length > 0 ? questionSummary : t('incoming.questionsHint')}
      />
      <FormField
        control={control}
        name="title"
        label={t('cases:editor.title')}
        hint={t('cases:editor.titleHint')}
      />
      <CaseFlagFields
        flags={values.flags}
        onChange={(changes) => setFlags({ ...values.flags, ...changes })}
      />
      {values.flags.lifeOrLiberty || values.receivedAt ? (
        <FormDateField
          clearable
          mode="time"
          control={control}
          name="receivedAt"
          label={t('incoming.receivedAt')}
        />
      ) : null}
      <GroupHeading title={t('office.title')} caption={t('office.caption')} />
      <FormField
        control={control}
        name="authorityName"
        label={t('cases:editor.authorityName')}
        autoCapitalize="words"
      />
      <JurisdictionFields value={values.jurisdiction} onChange={setJurisdiction} />
      <FormField
        multiline
        control={control}
        name="officeAddress"
        label={t('cases:editor.officeAddress')}
      />
    </>
  );
}
