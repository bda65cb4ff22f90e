import {
  isKnownAbsent,
  type Jurisdiction,
  type JurisdictionRules,
  listRuleValues,
} from '@arzi/core/jurisdictions/jurisdiction';
import { formatPayee } from '@arzi/core/jurisdictions/letterFees';
import { formatRupees } from '@arzi/core/letters/formatRupees';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';

export type RuleName = Exclude<keyof JurisdictionRules, 'portalUrl' | 'commissionUrl'>;

/** A rule's value and any alternatives, or whether it is absent or unknown. */
export function useRuleText(
  jurisdiction: Jurisdiction,
  name: RuleName,
  authorityName?: string,
): string {
  const { t } = useTranslation(['jurisdictions', 'letters']);
  const language = useLanguage();

  function formatValues(): (string | undefined)[] {
    switch (name) {
      case 'applicationFee':
      case 'firstAppealFee':
      case 'secondAppealFee':
      case 'copyFeePerPage':
        return listRuleValues(jurisdiction[name]).map((fee) =>
          fee === 0 ? t('letters:fee.free') : formatRupees(fee),
        );
      case 'feeModes':
        return listRuleValues(jurisdiction[name]).map((modes) =>
          modes.map((mode) => t(`letters:fee.mode.${mode}`)).join(', '),
        );
      case 'payee':
        return listRuleValues(jurisdiction[name]).map(
          (value) =>
            formatPayee(
              { ...jurisdiction, payee: { ...jurisdiction.payee, value } },
              authorityName,
            )?.[language],
        );
      case 'wordLimit':
        return listRuleValues(jurisdiction[name]).map((limit) => t('value.words', { limit }));
      case 'singleSubject':
      case 'identityProof':
        return listRuleValues(jurisdiction[name]).map((isRequired) =>
          t(isRequired ? 'value.required' : 'value.notRequired'),
        );
      default:
        return listRuleValues(jurisdiction[name]).map((text) => text[language]);
    }
  }

  return (
    formatValues().join(t('letters:fee.separator')) ||
    t(isKnownAbsent(jurisdiction[name]) ? 'value.none' : 'value.unknown')
  );
}
