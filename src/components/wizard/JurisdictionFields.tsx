import { AUTHORITY_LEVELS, type CaseRecord } from '@arzi/core/cases/caseSchema';
import { listJurisdictions } from '@arzi/core/jurisdictions/searchJurisdictions';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { SelectField } from '@/components/ui/SelectField';
import { useJurisdictions } from '@/hooks/letters/useJurisdictions';
import { useLanguage } from '@/hooks/useLanguage';

export type JurisdictionChoice = Pick<CaseRecord, 'level' | 'stateCode'>;

interface JurisdictionFieldsProps {
  value: JurisdictionChoice;
  onChange: (value: JurisdictionChoice) => void;
}

export function JurisdictionFields({ value, onChange }: JurisdictionFieldsProps): ReactElement {
  const { t } = useTranslation('wizard');
  const language = useLanguage();
  const { value: jurisdictions, hasFailed, retry } = useJurisdictions();
  const stateOptions = useMemo(
    () =>
      listJurisdictions(jurisdictions ?? [], language)
        .filter(({ kind }) => kind !== 'union')
        .map(({ code, name }) => ({
          value: code,
          label: name[language],
          keywords: [code, ...Object.values(name)].join(' '),
        })),
    [jurisdictions, language],
  );
  return (
    <>
      <SegmentedField
        label={t('level.label')}
        hint={t(`level.hint.${value.level}`)}
        options={AUTHORITY_LEVELS.map((level) => ({ value: level, label: t(`level.${level}`) }))}
        value={value.level}
        onChange={(level) => onChange({ ...value, level })}
      />
      {value.level === 'state' &&
        (hasFailed ? (
          <LoadFailure onRetry={retry} />
        ) : (
          <SelectField
            label={t('state.label')}
            hint={t('state.hint')}
            options={stateOptions}
            value={value.stateCode}
            onChange={(stateCode) => onChange({ ...value, stateCode })}
          />
        ))}
    </>
  );
}
