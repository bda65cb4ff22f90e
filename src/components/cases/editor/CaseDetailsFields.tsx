import type { CaseFormValues } from '@arzi/core/cases/caseForm';
import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { JurisdictionFields } from '@/components/wizard/JurisdictionFields';

export function CaseDetailsFields({ control }: { control: Control<CaseFormValues> }): ReactElement {
  const { t } = useTranslation('cases');
  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('editor.title')}
        hint={t('editor.titleHint')}
      />
      <FormField
        control={control}
        name="authorityName"
        autoCapitalize="words"
        label={t('editor.authorityName')}
      />
      <Controller
        control={control}
        name="jurisdiction"
        render={({ field }) => <JurisdictionFields value={field.value} onChange={field.onChange} />}
      />
      <FormField
        control={control}
        name="officeAddress"
        multiline
        label={t('editor.officeAddress')}
      />
    </>
  );
}
