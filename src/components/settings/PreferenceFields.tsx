import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { LanguageSwitch } from '@/components/ui/LanguageSwitch';
import { SelectField } from '@/components/ui/SelectField';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { THEME_PREFERENCES } from '@/stores/profileStore';

import { useRoleOptions } from './useRoleOptions';

export function PreferenceFields(): ReactElement {
  const { t } = useTranslation('settings');
  const { profile, updateProfile } = useProfile();
  const roleOptions = useRoleOptions();
  const themeOptions = THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }));
  return (
    <SurfaceCard style={{ gap: SPACING.lg }}>
      <SelectField
        label={t('role.label')}
        options={roleOptions}
        value={profile.role}
        onChange={(role) => void updateProfile({ role })}
      />
      <FieldFrame label={t('language')}>
        <LanguageSwitch
          label={t('language')}
          value={profile.language}
          onChange={(language) => void updateProfile({ language })}
        />
      </FieldFrame>
      <SegmentedField
        label={t('theme.label')}
        options={themeOptions}
        value={profile.theme}
        onChange={(theme) => void updateProfile({ theme })}
      />
    </SurfaceCard>
  );
}
