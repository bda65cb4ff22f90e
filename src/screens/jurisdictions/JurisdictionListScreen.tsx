import { listJurisdictions } from '@arzi/core/jurisdictions/searchJurisdictions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JurisdictionRow } from '@/components/jurisdictions/JurisdictionRow';
import { AppText } from '@/components/ui/AppText';
import { PendingContent } from '@/components/ui/PendingContent';
import { QueryField } from '@/components/ui/QueryField';
import { Screen } from '@/components/ui/Screen';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useJurisdictions } from '@/hooks/letters/useJurisdictions';
import { useLanguage } from '@/hooks/useLanguage';

export default function JurisdictionListScreen(): ReactElement {
  const { t } = useTranslation(['jurisdictions', 'common']);
  const language = useLanguage();
  const { value: jurisdictions, ...loadState } = useJurisdictions();
  const [query, setQuery] = useState('');
  const matches = jurisdictions && listJurisdictions(jurisdictions, language, query);
  return (
    <Screen title={t('title')} caption={t('list.caption')}>
      <QueryField label={t('list.search')} value={query} onChangeText={setQuery} />
      {!matches && <PendingContent {...loadState} />}
      {matches?.length === 0 && (
        <AppText color="onSurfaceMuted">{t('common:picker.noMatch')}</AppText>
      )}
      {!!matches?.length && (
        <RowGroup>
          {matches.map((jurisdiction) => (
            <JurisdictionRow
              key={jurisdiction.code}
              jurisdiction={jurisdiction}
              caption={t(`kind.${jurisdiction.kind}`)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
