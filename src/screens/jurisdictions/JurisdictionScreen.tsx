import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingGuidePage } from '@/components/guide/MissingGuidePage';
import { JurisdictionRules } from '@/components/jurisdictions/JurisdictionRules';
import { PendingContent } from '@/components/ui/PendingContent';
import { Screen } from '@/components/ui/Screen';
import { useJurisdictions } from '@/hooks/letters/useJurisdictions';
import { useRouteParams } from '@/hooks/useAppNavigation';

export default function JurisdictionScreen(): ReactElement {
  const { t } = useTranslation('jurisdictions');
  const { code } = useRouteParams<'Jurisdiction'>();
  const { value: jurisdictions, ...loadState } = useJurisdictions();
  const jurisdiction = jurisdictions?.find((candidate) => candidate.code === code.toUpperCase());
  if (jurisdictions && !jurisdiction) return <MissingGuidePage />;
  return (
    <Screen title={t('title')}>
      {jurisdiction ? (
        <JurisdictionRules jurisdiction={jurisdiction} />
      ) : (
        <PendingContent {...loadState} />
      )}
    </Screen>
  );
}
