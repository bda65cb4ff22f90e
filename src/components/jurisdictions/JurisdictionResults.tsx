import { searchJurisdictions } from '@arzi/core/jurisdictions/searchJurisdictions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';
import { useJurisdictions } from '@/hooks/letters/useJurisdictions';

import { JurisdictionRow } from './JurisdictionRow';

/** The pages of the jurisdictions that a search query names. */
export function JurisdictionResults({ query }: { query: string }): ReactElement | null {
  const { t } = useTranslation('jurisdictions');
  const matches = searchJurisdictions(useJurisdictions().value ?? [], query);
  if (matches.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('title')} />
      <RowGroup>
        {matches.map((jurisdiction) => (
          <JurisdictionRow
            key={jurisdiction.code}
            jurisdiction={jurisdiction}
            caption={t('summary')}
          />
        ))}
      </RowGroup>
    </>
  );
}
