import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { type ReactElement, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SeparateBodyNotice } from '@/components/jurisdictions/SeparateBodyNotice';
import { ApplicantFields } from '@/components/letters/ApplicantFields';
import { FeeFields } from '@/components/letters/FeeFields';
import { FeeRow } from '@/components/letters/FeeRow';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { DraftValues } from '@/hooks/wizard/draftValues';
import { useDraftErrors } from '@/hooks/wizard/useDraftErrors';
import { useDraftJurisdiction } from '@/hooks/wizard/useDraftJurisdiction';

import { StepHeading } from './StepHeading';

const REQUIRED_FIELDS = ['applicantName', 'address'] as const;

interface ApplicantStepProps {
  jurisdictions: readonly Jurisdiction[];
  showsErrors: boolean;
}

export function ApplicantStep({ jurisdictions, showsErrors }: ApplicantStepProps): ReactElement {
  const { t } = useTranslation(['wizard', 'letters']);
  const { control, getValues, setFocus } = useFormContext<DraftValues>();
  const isBpl = useWatch({ control, name: 'bpl' });
  const errors = useDraftErrors(showsErrors);
  const jurisdiction = useDraftJurisdiction(jurisdictions);

  useEffect(() => {
    const emptyField = REQUIRED_FIELDS.find((name) => getValues(name).trim() === '');
    if (emptyField) setFocus(emptyField);
  }, [getValues, setFocus]);

  return (
    <>
      <StepHeading title={t('applicant.title')} caption={t('applicant.caption')} />
      <ApplicantFields errors={errors} />
      <GroupHeading title={t('letters:fee.title')} />
      <SeparateBodyNotice body={jurisdiction?.separateBody} />
      <RowGroup>
        <FeeRow
          feeRule="applicationFee"
          rule={jurisdiction?.applicationFee}
          isBelowPovertyLine={isBpl}
        />
      </RowGroup>
      {!isBpl && <FeeFields jurisdiction={jurisdiction} isApplicationFee />}
    </>
  );
}
