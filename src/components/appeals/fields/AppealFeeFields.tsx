import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeeFields } from '@/components/letters/FeeFields';
import { FeeRow } from '@/components/letters/FeeRow';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';

interface AppealFeeFieldsProps {
  feeRule: 'firstAppealFee' | 'secondAppealFee';
  jurisdiction: Jurisdiction | undefined;
}

export function AppealFeeFields({ feeRule, jurisdiction }: AppealFeeFieldsProps): ReactElement {
  const { t } = useTranslation('letters');
  const rule = jurisdiction?.[feeRule];
  return (
    <>
      <GroupHeading title={t('fee.title')} />
      <RowGroup>
        <FeeRow feeRule={feeRule} rule={rule} />
      </RowGroup>
      {rule?.value !== 0 && <FeeFields jurisdiction={jurisdiction} />}
    </>
  );
}
