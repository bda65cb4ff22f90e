import { formatDate } from '@arzi/core/dates/formatDate';
import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommissionRow } from '@/components/letters/CommissionRow';
import { PortalRows } from '@/components/letters/PortalRows';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { HeroPanel } from '@/components/ui/HeroPanel';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { RuleName } from '@/hooks/jurisdictions/useRuleText';
import { useLanguage } from '@/hooks/useLanguage';

import { RuleRow } from './RuleRow';
import { SeparateBodyNotice } from './SeparateBodyNotice';

/** Every rule of one jurisdiction. */
export function JurisdictionRules({ jurisdiction }: { jurisdiction: Jurisdiction }): ReactElement {
  const { t } = useTranslation(['jurisdictions', 'letters']);
  const language = useLanguage();
  const renderRules = (...names: RuleName[]): ReactElement[] =>
    names.map((name) => <RuleRow key={name} jurisdiction={jurisdiction} name={name} />);
  return (
    <>
      <HeroPanel
        overline={t(`kind.${jurisdiction.kind}`)}
        headline={jurisdiction.name[language]}
        description={t('checkedOn', { date: formatDate(jurisdiction.checkedOn, language) })}
      />
      <GroupHeading title={t('group.fees')} caption={t('letters:fee.bplHint')} />
      <RowGroup>{renderRules('applicationFee', 'feeModes', 'payee', 'copyFeePerPage')}</RowGroup>
      <GroupHeading title={t('group.request')} />
      <RowGroup>
        {renderRules('requestForm', 'wordLimit', 'singleSubject', 'identityProof', 'rulesTitle')}
      </RowGroup>
      <GroupHeading title={t('group.filing')} />
      <RowGroup>
        <PortalRows kind="request" jurisdiction={jurisdiction} />
        <ListRow
          icon="mail-outline"
          title={t('letters:filing.post')}
          caption={t('letters:filing.postCaption')}
        />
      </RowGroup>
      <GroupHeading title={t('group.appeals')} />
      <RowGroup>
        {renderRules('firstAppealFee', 'firstAppealForm', 'secondAppealFee', 'secondAppealForm')}
        <CommissionRow jurisdiction={jurisdiction} />
      </RowGroup>
      <SeparateBodyNotice body="any" />
    </>
  );
}
