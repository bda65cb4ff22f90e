import { toCalendarDate } from '@arzi/core/dates/calendarDate';
import { formatDate } from '@arzi/core/dates/formatDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useProfile } from '@/hooks/useProfile';

const POINTS = [
  ['unofficial', 'flag-outline'],
  ['filing', 'mail-outline'],
  ['advice', 'school-outline'],
] as const;

export default function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { disclaimerAcceptedAt, language } = useProfile().profile;
  return (
    <Screen title={t('disclaimer.title')}>
      <RowGroup>
        {POINTS.map(([point, icon]) => (
          <FactRow
            key={point}
            icon={icon}
            title={t(`disclaimer.${point}.title`)}
            text={t(`disclaimer.${point}.text`)}
          />
        ))}
      </RowGroup>
      {disclaimerAcceptedAt && (
        <AppText variant="caption" color="onSurfaceMuted" align="center">
          {t('disclaimer.acceptedOn', {
            date: formatDate(toCalendarDate(new Date(disclaimerAcceptedAt)), language),
          })}
        </AppText>
      )}
    </Screen>
  );
}
