import { listJurisdictions } from '@arzi/core/jurisdictions/searchJurisdictions';
import { type ReactElement, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailure } from '@/components/ui/LoadFailure';
import { SelectField } from '@/components/ui/SelectField';
import { useJurisdictions } from '@/hooks/letters/useJurisdictions';
import type { FocusTarget } from '@/hooks/useFieldChain';
import { useLanguage } from '@/hooks/useLanguage';

interface StateFieldProps {
  value: string | null | undefined;
  onChange: (stateCode: string) => void;
  ref?: Ref<FocusTarget>;
}

export function StateField({ value, onChange, ref }: StateFieldProps): ReactElement {
  const { t } = useTranslation('wizard');
  const language = useLanguage();
  const { value: jurisdictions, hasFailed, retry } = useJurisdictions();
  const options = useMemo(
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
  if (hasFailed) return <LoadFailure onRetry={retry} />;
  return (
    <SelectField
      ref={ref}
      label={t('state.label')}
      hint={t('state.hint')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
