import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { FollowUpValues } from '@arzi/core/letters/followUpValues';
import type { Particulars } from '@arzi/core/letters/formSchemas';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CommissionRow } from '@/components/letters/CommissionRow';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';

type Party = Exclude<keyof Particulars, 'requestSummary'>;

interface PartyFieldsProps {
  parties: (Party | false)[];
  jurisdiction: Jurisdiction | undefined;
}

/** The offices that a letter names, prefilled from the case. */
export function PartyFields({ parties, jurisdiction }: PartyFieldsProps): ReactElement {
  const { t } = useTranslation('appeals');
  const { control } = useFormContext<FollowUpValues>();
  return (
    <>
      <GroupHeading title={t('parties.title')} caption={t('parties.caption')} />
      {parties.includes('commissionAddress') && (
        <RowGroup>
          <CommissionRow jurisdiction={jurisdiction} />
        </RowGroup>
      )}
      {parties.map(
        (party) =>
          party && (
            <FormField
              key={party}
              multiline
              control={control}
              name={`particulars.${party}`}
              label={t(`parties.${party}`)}
              autoCapitalize="words"
            />
          ),
      )}
    </>
  );
}
