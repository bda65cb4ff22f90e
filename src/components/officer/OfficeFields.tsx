import { isAppealableKind } from '@arzi/core/letters/officer/officerForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import type { LetterFieldsProps } from '@/hooks/officer/useOfficerLetterForm';

export function OfficeFields({ control, kind, getError }: LetterFieldsProps): ReactElement {
  const { t } = useTranslation(['officer', 'cases']);
  const nameProps = { control, autoCapitalize: 'words' } as const;
  const contactProps = { control, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <>
      <GroupHeading title={t('office.title')} caption={t('office.caption')} />
      <FormField
        {...nameProps}
        name="authorityName"
        label={t('cases:editor.authorityName')}
        error={getError('authorityRequired')}
      />
      <FormField
        {...nameProps}
        multiline
        name="officeAddress"
        label={t('cases:editor.officeAddress')}
      />
      <FormField
        {...nameProps}
        name="office.officerName"
        label={t('office.officerName')}
        error={getError('officerNameRequired')}
      />
      <FormField
        {...nameProps}
        name="office.officerDesignation"
        label={t('office.officerDesignation')}
        error={getError('designationRequired')}
      />
      <FormField
        {...contactProps}
        name="office.officerContact"
        label={t('office.officerContact')}
      />
      <FormField {...nameProps} name="office.place" label={t('office.place')} />
      {isAppealableKind(kind) && (
        <>
          <GroupHeading title={t('appellate.title')} caption={t('office.caption')} />
          <FormField
            {...nameProps}
            name="office.appellateOfficer"
            label={t('appellate.officer')}
            error={getError('appellateOfficerRequired')}
          />
          <FormField
            {...nameProps}
            multiline
            name="office.appellateAddress"
            label={t('appellate.address')}
            error={getError('appellateAddressRequired')}
          />
          <FormField
            {...contactProps}
            name="office.appellateContact"
            label={t('appellate.contact')}
          />
        </>
      )}
    </>
  );
}
