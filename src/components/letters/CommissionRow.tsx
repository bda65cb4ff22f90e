import { type Jurisdiction, listRuleValues } from '@arzi/core/jurisdictions/jurisdiction';
import { joinSentences } from '@arzi/core/letters/blocks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/hooks/useLanguage';

import { WebsiteRow } from './WebsiteRow';

/** The Commission that hears the jurisdiction's second appeals and complaints, with its website. */
export function CommissionRow({
  jurisdiction,
}: {
  jurisdiction: Jurisdiction | undefined;
}): ReactElement {
  const { t } = useTranslation('letters');
  const language = useLanguage();
  const name = jurisdiction?.commissionName.value?.[language];
  if (!name)
    return (
      <ListRow
        icon="business-outline"
        tone="neutral"
        title={t('filing.noCommission')}
        caption={t('filing.stateCommissionWarning')}
      />
    );
  const { commissionName, commissionUrl } = jurisdiction;
  const [url] = listRuleValues(commissionUrl);
  const caption = joinSentences(
    t(url ? 'filing.commissionHint' : 'filing.unknownCommissionUrl'),
    commissionName.note?.[language],
    commissionUrl.note?.[language],
  );
  if (!url) return <ListRow icon="business-outline" title={name} caption={caption} />;
  return (
    <WebsiteRow title={name} caption={caption} url={url} confidence={commissionUrl.confidence} />
  );
}
