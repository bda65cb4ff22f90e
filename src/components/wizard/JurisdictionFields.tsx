import { AUTHORITY_LEVELS, type CaseRecord } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';

import { StateField } from './StateField';

export type JurisdictionChoice = Pick<CaseRecord, 'level' | 'stateCode'>;

interface JurisdictionFieldsProps {
  value: JurisdictionChoice;
  onChange: (value: JurisdictionChoice) => void;
}

export function JurisdictionFields({ value, onChange }: JurisdictionFieldsProps): ReactElement {
  const { t } = useTranslation('wizard');
  return (
    <>
      <SegmentedField
        label={t('level.label')}
        hint={t(`level.hint.${value.level}`)}
        options={AUTHORITY_LEVELS.map((level) => ({ value: level, label: t(`level.${level}`) }))}
        value={value.level}
        onChange={(level) => onChange({ ...value, level })}
      />
      {value.level === 'state' && (
        <StateField
          value={value.stateCode}
          onChange={(stateCode) => onChange({ ...value, stateCode })}
        />
      )}
    </>
  );
}
