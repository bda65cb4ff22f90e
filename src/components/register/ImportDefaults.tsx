import { AUTHORITY_LEVELS, CASE_DIRECTIONS } from '@arzi/core/cases/caseSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { ImportSettings } from '@/hooks/register/useImportPlan';

export interface ImportSettingsProps {
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
}

/** What a register seldom states: who sent the requests, and to which government. */
export function ImportDefaults({ settings, onChange }: ImportSettingsProps): ReactElement {
  const { t } = useTranslation(['register', 'cases']);
  return (
    <SurfaceCard>
      <SegmentedField
        label={t('preview.direction.label')}
        options={CASE_DIRECTIONS.map((value) => ({
          value,
          label: t(`preview.direction.${value}`),
        }))}
        value={settings.direction}
        onChange={(direction) => onChange({ ...settings, direction })}
      />
      <SegmentedField
        label={t('preview.level')}
        options={AUTHORITY_LEVELS.map((value) => ({
          value,
          label: t(`cases:level.${value}`),
        }))}
        value={settings.level}
        onChange={(level) => onChange({ ...settings, level })}
      />
      <CheckboxRow
        label={t('preview.reminders')}
        checked={settings.addsReminders === true}
        onChange={(addsReminders) => onChange({ ...settings, addsReminders })}
      />
    </SurfaceCard>
  );
}
