import { splitAuthorityName } from '@arzi/core/drafting/authorityName';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { LabeledField } from '@/components/ui/LabeledField';
import { StateField } from '@/components/wizard/StateField';
import { useDraftSession } from '@/hooks/drafting/draftSession';
import type { ChainProps } from '@/hooks/useFieldChain';
import type { DraftValues } from '@/hooks/wizard/draftValues';

import { OfficeLocationField } from './OfficeLocationField';
import { OfficeNameField } from './OfficeNameField';

export const OFFICE_FIELD_NAMES = [
  'authorityName',
  'officeLocation',
  'officeAddress',
  'stateCode',
] as const;

export type OfficeFieldName = (typeof OFFICE_FIELD_NAMES)[number];

interface OfficeFieldsProps {
  names: OfficeFieldName[];
  getChainProps: (name: OfficeFieldName) => ChainProps;
}

/** The fields of step 1 that a suggestion cannot fill, for a template's form. */
export function OfficeFields({ names, getChainProps }: OfficeFieldsProps): ReactElement {
  const { t } = useTranslation(['drafting', 'wizard']);
  const { control, setValue } = useFormContext<DraftValues>();
  const [authorityName, officeAddress, level, stateCode] = useWatch({
    control,
    name: ['authorityName', 'officeAddress', 'level', 'stateCode'],
  });
  const authority = useStore(useDraftSession(), (state) => state.suggestion?.authority);
  return (
    <>
      <GroupHeading title={t('template.office')} />
      {names.includes('authorityName') ? (
        <OfficeNameField
          {...getChainProps('authorityName')}
          label={t('officeName.label')}
          authority={authority}
        />
      ) : (
        <AppText color="onSurfaceVariant">{splitAuthorityName(authorityName).text}</AppText>
      )}
      {names.includes('officeLocation') && (
        <OfficeLocationField {...getChainProps('officeLocation')} />
      )}
      {names.includes('officeAddress') && (
        <LabeledField
          {...getChainProps('officeAddress')}
          label={t('wizard:authority.address')}
          hint={t('wizard:authority.addressHint')}
          autoCapitalize="words"
          value={officeAddress}
          onChangeText={(text) => setValue('officeAddress', text)}
        />
      )}
      {names.includes('stateCode') && level === 'state' && (
        <StateField
          {...getChainProps('stateCode')}
          value={stateCode}
          onChange={(code) => setValue('stateCode', code)}
        />
      )}
    </>
  );
}
