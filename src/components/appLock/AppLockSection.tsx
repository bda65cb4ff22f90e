import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Column } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { SPACING } from '@/constants/theme';
import { useAuthenticate } from '@/hooks/appLock/useAuthenticate';
import { useReportedSave } from '@/hooks/useReportedSave';
import { useAppStore } from '@/hooks/useStores';
import {
  type AppLockSettings,
  createAppLockSettingsStore,
  isLockEnabled,
  LOCK_DELAY_MINUTES,
} from '@/stores/appLockSettingsStore';
import { isAccessGranted } from '@/stores/appLockStore';

export function AppLockSection(): ReactElement {
  const { t } = useTranslation('appLock');
  const settings = useAppStore(createAppLockSettingsStore, (state) => state);
  const authenticate = useAuthenticate();
  const reportSave = useReportedSave();
  const [failure, setFailure] = useState<'failed' | 'noPasscode'>();

  function saveSettings(changes: Partial<AppLockSettings>): void {
    void reportSave(settings.update((value) => ({ ...value, ...changes })));
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    setFailure(undefined);
    const result = await authenticate(isEnabled ? 'enable' : 'disable');
    if (isEnabled ? result === 'success' : isAccessGranted(result)) saveSettings({ isEnabled });
    else if (result === 'failed' || result === 'noPasscode') setFailure(result);
  }

  return (
    <>
      <GroupHeading title={t('heading')} />
      <RowGroup>
        <CheckboxRow
          label={t('title')}
          description={t('description')}
          checked={isLockEnabled(settings)}
          onChange={(isEnabled) => void setEnabled(isEnabled)}
        />
        {settings.value.isEnabled && (
          <Column style={{ paddingVertical: SPACING.md }}>
            <SegmentedField
              label={t('delay.label')}
              options={LOCK_DELAY_MINUTES.map((value) => ({ value, label: t(`delay.${value}`) }))}
              value={settings.value.delayMinutes}
              onChange={(delayMinutes) => saveSettings({ delayMinutes })}
            />
          </Column>
        )}
      </RowGroup>
      {failure && <InlineNotice scrollsIntoView tone="red" message={t(failure)} />}
    </>
  );
}
