import { CASE_FLAGS, type CaseFlag } from '@arzi/core/cases/caseSchema';
import { HOURS_PER_DAY, type Period, PERIODS } from '@arzi/core/deadlines/periods';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';

const FLAG_PERIODS: Record<CaseFlag, Period> = {
  lifeOrLiberty: PERIODS.lifeOrLibertyReply,
  viaApio: PERIODS.apio,
  thirdParty: PERIODS.thirdPartyReply,
};

interface CaseFlagFieldsProps {
  flags: Record<CaseFlag, boolean>;
  onChange: (changes: Partial<Record<CaseFlag, boolean>>) => void;
  /** Shown under the heading. */
  children?: ReactNode;
}

export function CaseFlagFields({ flags, onChange, children }: CaseFlagFieldsProps): ReactElement {
  const { t } = useTranslation('cases');
  return (
    <>
      <GroupHeading title={t('flags.title')} />
      {children}
      <RowGroup>
        {CASE_FLAGS.map((flag) => {
          const { dayCount, section } = FLAG_PERIODS[flag];
          const count = flag === 'lifeOrLiberty' ? dayCount * HOURS_PER_DAY : dayCount;
          return (
            <CheckboxRow
              key={flag}
              label={t(`flags.${flag}.label`)}
              description={t(`flags.${flag}.description`, { count, section })}
              checked={flags[flag]}
              onChange={(checked) => onChange({ [flag]: checked })}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
