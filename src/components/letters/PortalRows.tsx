import {
  isKnownAbsent,
  type Jurisdiction,
  listRuleValues,
} from '@arzi/core/jurisdictions/jurisdiction';
import { joinSentences } from '@arzi/core/letters/blocks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/hooks/useLanguage';

import { WebsiteRow } from './WebsiteRow';

interface PortalRowsProps {
  kind: 'request' | 'firstAppeal';
  jurisdiction: Jurisdiction | undefined;
}

export function PortalRows({ kind, jurisdiction }: PortalRowsProps): ReactNode {
  const { t } = useTranslation(['letters', 'jurisdictions']);
  const language = useLanguage();
  const urls = jurisdiction ? listRuleValues(jurisdiction.portalUrl) : [];
  if (!jurisdiction || urls.length === 0) {
    const reason =
      jurisdiction && (isKnownAbsent(jurisdiction.portalUrl) ? 'noPortal' : 'unknownPortal');
    return (
      <ListRow
        icon="globe-outline"
        tone="neutral"
        title={t(`filing.${reason ?? 'noState'}`)}
        caption={t('filing.nationalPortalWarning')}
      />
    );
  }
  const { confidence, note } = jurisdiction.portalUrl;
  const title =
    jurisdiction.kind === 'union' || jurisdiction.nationalPortalMinistry
      ? t('filing.nationalPortal')
      : t('filing.statePortal', { state: jurisdiction.name[language] });
  const caption = joinSentences(
    t(`kind.${kind}.portalHint`),
    jurisdiction.nationalPortalMinistry &&
      t('jurisdictions:nationalPortalMinistry', { name: jurisdiction.nationalPortalMinistry }),
    note?.[language],
  );
  return urls.map((url, index) => (
    <WebsiteRow
      key={url}
      title={title}
      caption={index === 0 ? caption : undefined}
      url={url}
      confidence={confidence}
    />
  ));
}
