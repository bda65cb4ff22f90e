import { FEE_MODES, type FeeMode, PAYMENT_MODES } from '@arzi/core/cases/feeModes';
import { isFeeModeEstablished, type Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import { joinSentences } from '@arzi/core/letters/blocks';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CountChip } from '@/components/ui/CountChip';
import { FormField } from '@/components/ui/FormField';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { useLanguage } from '@/hooks/useLanguage';

interface FeeValues {
  feeMode: FeeMode | null;
  feeInstrumentNumber: string;
}

interface FeeFieldsProps {
  jurisdiction: Jurisdiction | undefined;
  /** The jurisdiction's accepted modes are known for this fee only. */
  isApplicationFee?: boolean;
}

/** The mode and number of a payment, for a form with `FeeValues`. Established modes come first. */
export function FeeFields({ jurisdiction, isApplicationFee }: FeeFieldsProps): ReactElement {
  const { t } = useTranslation('letters');
  const language = useLanguage();
  const { control } = useFormContext<FeeValues>();
  const { value: feeMode, onChange } = useController({ control, name: 'feeMode' }).field;
  const modes: readonly FeeMode[] = isApplicationFee ? FEE_MODES : PAYMENT_MODES;
  const applicationHint = joinSentences(
    jurisdiction?.feeModes.note?.[language],
    jurisdiction?.feeModes.confidence === 'singleSource' && t('fee.singleSourceModes'),
  );
  const isEstablished = (mode: FeeMode): boolean =>
    !isApplicationFee || isFeeModeEstablished(jurisdiction, mode);
  const options = [
    ...modes.filter(isEstablished),
    ...modes.filter((mode) => !isEstablished(mode)),
  ].map((mode) => ({
    value: mode,
    label: t(`fee.mode.${mode}`),
    description: isEstablished(mode) ? undefined : t('fee.unverifiedOption'),
  }));
  return (
    <>
      <SelectField
        label={t('fee.modeLabel')}
        hint={isApplicationFee ? applicationHint : t('fee.appealModeHint')}
        options={options}
        value={feeMode}
        onChange={onChange}
      />
      {!feeMode && isApplicationFee && jurisdiction && (
        <Row wrap style={{ rowGap: 0 }}>
          {(jurisdiction.feeModes.value ?? PAYMENT_MODES).map((mode) => (
            <CountChip key={mode} label={t(`fee.mode.${mode}`)} onPress={() => onChange(mode)} />
          ))}
        </Row>
      )}
      {feeMode && !isEstablished(feeMode) && (
        <InlineNotice tone="amber" message={t('fee.unverifiedMode')} />
      )}
      {feeMode && feeMode !== 'exempt' && feeMode !== 'courtFeeStamp' && (
        <FormField
          control={control}
          name="feeInstrumentNumber"
          label={t(`fee.number.${feeMode}`)}
          hint={t('fee.numberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}
