import { type Jurisdiction, listRuleValues } from '@arzi/core/jurisdictions/jurisdiction';
import { formatRupees } from '@arzi/core/letters/formatRupees';
import { calculateFurtherFee, findFeeWaiver } from '@arzi/core/letters/officer/furtherFee';
import { getOfficerForm } from '@arzi/core/letters/officer/officerForm';
import { FEE_WAIVER_FAULTS } from '@arzi/core/letters/officer/validateOfficerLetter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfidenceTag } from '@/components/letters/ConfidenceTag';
import { FormField } from '@/components/ui/FormField';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import type { LetterFieldsProps } from '@/hooks/officer/useOfficerLetterForm';
import { useNow } from '@/hooks/useNow';

export function FurtherFeeFields({
  control,
  record,
  kind,
  getError,
  jurisdiction,
}: LetterFieldsProps & { jurisdiction: Jurisdiction | undefined }): ReactElement {
  const { t } = useTranslation(['officer', 'letters']);
  const waiver = findFeeWaiver(record, useNow());
  if (waiver)
    return (
      <InlineNotice
        tone="amber"
        title={t('fee.waiverTitle')}
        message={t(`letters:fault.${FEE_WAIVER_FAULTS[waiver]}`)}
      />
    );

  const fee = calculateFurtherFee(getOfficerForm(record, kind));
  const rule = jurisdiction?.copyFeePerPage;
  const rates = rule ? listRuleValues(rule) : [];
  const rate = rates.map(formatRupees).join(t('letters:fee.separator'));
  return (
    <>
      <GroupHeading title={t(kind === 'feeNotice' ? 'fee.title' : 'fee.optionalTitle')} />
      <FormField
        control={control}
        name="pageCount"
        label={t('fee.pageCount')}
        error={getError('invalidPageCount') ?? getError('feeRequired')}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="feePerPage"
        label={t('fee.feePerPage')}
        hint={rate ? t('fee.rate', { rate }) : t('fee.unknownRate')}
        error={getError('invalidFeePerPage')}
        inputMode="decimal"
      />
      {rule && rate ? <ConfidenceTag confidence={rule.confidence} /> : null}
      {rates.length > 0 && fee.feePerPage > Math.max(...rates) && (
        <InlineNotice tone="amber" message={t('fee.excessiveRate', { rate })} />
      )}
      <FormField
        control={control}
        name="otherCharges"
        label={t('fee.otherCharges')}
        hint={t('fee.otherChargesHint')}
        error={getError('invalidOtherCharges')}
        inputMode="decimal"
      />
      {fee.otherCharges > 0 && (
        <FormField
          multiline
          control={control}
          name="otherChargesCalculation"
          label={t('fee.calculation')}
          hint={t('fee.calculationHint')}
          error={getError('calculationRequired')}
        />
      )}
      {fee.total > 0 && (
        <>
          <InlineNotice
            icon="calculator-outline"
            title={t('fee.total', { amount: formatRupees(fee.total) })}
          />
          <FormField
            multiline
            control={control}
            name="paymentInstructions"
            label={t('fee.payment')}
            hint={t('fee.paymentHint')}
          />
        </>
      )}
    </>
  );
}
