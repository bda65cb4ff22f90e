import type { Jurisdiction } from '@arzi/core/jurisdictions/jurisdiction';
import type { LetterSource } from '@arzi/core/letters/currentLetter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '@/components/ui/GroupHeading';
import { RowGroup } from '@/components/ui/SurfaceCard';
import type { RuleName } from '@/hooks/jurisdictions/useRuleText';

import { JurisdictionRow } from './JurisdictionRow';
import { RuleRow } from './RuleRow';

interface FilingRulesProps extends Pick<LetterSource, 'record' | 'kind'> {
  jurisdiction: Jurisdiction;
}

function listRuleNames({ record, kind, jurisdiction }: FilingRulesProps): RuleName[] {
  if (kind !== 'request') return [];
  const paymentRules: RuleName[] = record.draft.bpl ? [] : ['feeModes', 'payee'];
  const formRules: RuleName[] = jurisdiction.requestForm.value ? [] : ['requestForm'];
  return [
    ...paymentRules,
    ...formRules,
    'wordLimit',
    'singleSubject',
    'identityProof',
    'commissionName',
  ];
}

/** The rules that the steps of "How to file" do not state, and a link to all of them. */
export function FilingRules(props: FilingRulesProps): ReactElement | null {
  const { t } = useTranslation('jurisdictions');
  const { record, jurisdiction } = props;
  const { separateBody } = jurisdiction;
  const names = listRuleNames(props);
  if (separateBody && (separateBody !== 'electionCommission' || names.length === 0)) return null;
  return (
    <>
      <GroupHeading title={t('title')} />
      <RowGroup>
        {names.map((name) => (
          <RuleRow
            key={name}
            jurisdiction={jurisdiction}
            name={name}
            authorityName={record.authorityName}
          />
        ))}
        {!separateBody && <JurisdictionRow jurisdiction={jurisdiction} caption={t('summary')} />}
      </RowGroup>
    </>
  );
}
