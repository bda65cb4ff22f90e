import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLanguage } from '@/hooks/useLanguage';

export function JurisdictionRow({
  jurisdiction: { code, name },
  caption,
}: {
  jurisdiction: Jurisdiction;
  caption: string;
}): ReactElement {
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="location-outline"
      tone="cyan"
      title={name[language]}
      caption={caption}
      onPress={() => navigation.navigate('Jurisdiction', { code })}
    />
  );
}

export function JurisdictionListRow(): ReactElement {
  const { t } = useTranslation('jurisdictions');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="map-outline"
      tone="cyan"
      title={t('list.link')}
      caption={t('list.caption')}
      onPress={() => navigation.navigate('JurisdictionList')}
    />
  );
}
