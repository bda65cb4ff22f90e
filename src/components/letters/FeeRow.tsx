import { listRuleValues, type Rule } from '@arzi/core/jurisdictions/jurisdiction';
import { joinSentences } from '@arzi/core/letters/blocks';
import { formatRupees } from '@arzi/core/letters/formatRupees';
import type { LetterDefinition } from '@arzi/core/letters/letterDefinitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/hooks/useLanguage';

import { ConfidenceTag } from './ConfidenceTag';

interface FeeRowProps {
  feeRule: NonNullable<LetterDefinition['feeRule']>;
  /** Undefined for a state request with no state chosen. */
  rule: Rule<number> | undefined;
  isBelowPovertyLine?: boolean;
}

export function FeeRow({ feeRule, rule, isBelowPovertyLine }: FeeRowProps): ReactElement {
  const { t } = useTranslation('letters');
  const language = useLanguage();
  if (isBelowPovertyLine && feeRule === 'applicationFee') {
    return <ListRow icon="wallet-outline" title={t('fee.free')} caption={t('fee.bplCaption')} />;
  }
  const statedFee = rule?.value ?? null;
  const name = t(`fee.name.${feeRule}`);
  const amount = rule && listRuleValues(rule).map(formatRupees).join(t('fee.separator'));
  const title = amount ? t('fee.amount', { name, amount }) : t('fee.unknown', { name });
  return (
    <ListRow
      icon="wallet-outline"
      title={rule?.value === 0 && !rule.alternatives ? t('fee.free') : title}
      caption={joinSentences(
        rule ? rule.note?.[language] : t('fee.noState'),
        statedFee === null
          ? t('fee.blankAmount')
          : rule?.alternatives && t('fee.statedAmount', { amount: formatRupees(statedFee) }),
        feeRule === 'applicationFee' && t('fee.bplHint'),
      )}
    >
      {rule && <ConfidenceTag confidence={rule.confidence} />}
    </ListRow>
  );
}
