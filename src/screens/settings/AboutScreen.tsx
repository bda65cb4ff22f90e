import { formatDate } from '@arzi/core/dates/formatDate';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { Wordmark } from '@/components/ui/Wordmark';
import { SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';

/** The date on which the whole guide was last checked against the law. */
const LAW_CHECKED_ON = '2027-01-08';

const POINTS = [
  ['guidance', 'book-outline'],
  ['privacy', 'lock-closed-outline'],
  ['free', 'heart-outline'],
] as const;

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const date = formatDate(LAW_CHECKED_ON, useLanguage());
  return (
    <Screen title={t('about.title')}>
      <Column gap="sm" align="center" style={{ padding: SPACING.lg }}>
        <Wordmark size={48} />
        <AppText color="onSurfaceVariant" align="center">
          {t('about.tagline')}
        </AppText>
        <AppText variant="caption" color="onSurfaceMuted">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </Column>
      <RowGroup>
        {POINTS.map(([point, icon]) => (
          <FactRow
            key={point}
            icon={icon}
            title={t(`about.${point}.title`)}
            text={t(`about.${point}.text`, { date })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
