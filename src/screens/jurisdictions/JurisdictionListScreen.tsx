import { searchJurisdictions } from '@arzi/core/jurisdictions/searchJurisdictions';
import { normalizeText } from '@arzi/core/search/text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingContent } from '@/components/guide/PendingContent';
import { JurisdictionRow } from '@/components/jurisdictions/JurisdictionRow';
import { AppText } from '@/components/ui/AppText';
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
  const collator = new Intl.Collator(language);
  const namedJurisdictions = searchJurisdictions(jurisdictions ?? [], query);
  const matches = jurisdictions
    ?.filter(
      (jurisdiction) =>
        namedJurisdictions.includes(jurisdiction) ||
        normalizeText(Object.values(jurisdiction.name).join(' ')).includes(
          normalizeText(query.trim()),
        ),
    )
    .sort(
      (left, right) =>
        Number(right.kind === 'union') - Number(left.kind === 'union') ||
        collator.compare(left.name[language], right.name[language]),
    );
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
