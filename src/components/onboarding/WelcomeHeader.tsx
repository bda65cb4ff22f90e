import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { LanguageSwitch } from '@/components/ui/LanguageSwitch';
import { Column, Row } from '@/components/ui/Layout';
import { Wordmark } from '@/components/ui/Wordmark';
import { useProfile } from '@/hooks/useProfile';

export function WelcomeHeader(): ReactElement {
  const { t } = useTranslation('settings');
  const { profile, updateProfile } = useProfile();
  return (
    <Column gap="xl">
      <Row justify="space-between" wrap>
        <Wordmark size={36} />
        <Column style={{ minWidth: 164 }}>
          <LanguageSwitch
            label={t('language')}
            value={profile.language}
            onChange={(language) => void updateProfile({ language })}
          />
        </Column>
      </Row>
      <Column gap="sm">
        <AppText role="heading" variant="display">
          {`${t('onboarding.headline')}\n`}
          <AppText variant="display" color="primary">
            {t('onboarding.headlineAccent')}
          </AppText>
        </AppText>
        <AppText color="onSurfaceVariant">{t('onboarding.introduction')}</AppText>
      </Column>
    </Column>
  );
}
