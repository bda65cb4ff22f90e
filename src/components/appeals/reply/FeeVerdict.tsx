import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { EventOf } from '@arzi/core/cases/eventSchema';
import type { FeeDemandFault } from '@arzi/core/jurisdictions/feeDemand';
import { findCaseJurisdiction } from '@arzi/core/jurisdictions/officeJurisdiction';
import { joinSentences, toLines } from '@arzi/core/letters/blocks';
import { checkCaseFeeDemand } from '@arzi/core/letters/feeCheck';
import { formatRupees } from '@arzi/core/letters/formatRupees';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import type { Action } from '@/components/ui/TextButton';
import { useJurisdictions } from '@/hooks/letters/useJurisdictions';

interface FeeVerdictProps {
  record: CaseRecord;
  demand: EventOf<'feeDemanded'>;
  actions?: Action[];
}

/** Whether `demand` is late, charged to a BPL applicant or above the rate, with the calculation. */
export function FeeVerdict({ record, demand, actions }: FeeVerdictProps): ReactElement | null {
  const { t } = useTranslation('appeals');
  const { value: jurisdictions } = useJurisdictions();
  if (!jurisdictions) return null;
  const jurisdiction = findCaseJurisdiction(jurisdictions, record);
  const { faults, allowedAmount } = checkCaseFeeDemand(record, demand, jurisdiction);

  function describeFault(fault: FeeDemandFault): string {
    if (fault.kind === 'belowPovertyLine') return t('feeCheck.belowPovertyLine');
    if (fault.kind === 'late') return t('feeCheck.late', { count: fault.daysLate });
    const calculation = t('feeCheck.excessive', {
      count: fault.pageCount,
      rate: formatRupees(fault.feePerPage),
      otherCharges: demand.otherChargesInr ? ` + ${formatRupees(demand.otherChargesInr)}` : '',
      allowed: formatRupees(fault.allowedAmount),
      excess: formatRupees(fault.excessAmount),
    });
    return joinSentences(calculation, !fault.isCertain && t('feeCheck.uncertainRate'));
  }

  const objections = toLines(
    ...faults.map(describeFault),
    demand.hasUnlistedCharges && t('feeCheck.unlisted'),
  );
  if (objections.length > 0) {
    const title = t(allowedAmount === 0 ? 'feeCheck.freeTitle' : 'feeCheck.excessiveTitle');
    return (
      <InlineNotice tone="amber" title={title} message={objections.join('\n')} actions={actions} />
    );
  }
  if (allowedAmount !== undefined && demand.amountInr !== undefined) {
    const message = t('feeCheck.valid', { allowed: formatRupees(allowedAmount) });
    return (
      <InlineNotice
        tone="green"
        icon="checkmark-circle"
        title={t('feeCheck.validTitle')}
        message={message}
        actions={actions}
      />
    );
  }
  const isRateUnknown = Boolean(demand.pageCount) && allowedAmount === undefined;
  return (
    <InlineNotice
      icon="calculator"
      title={t('feeCheck.uncheckedTitle')}
      message={t(isRateUnknown ? 'feeCheck.unknownRate' : 'feeCheck.unchecked')}
      actions={actions}
    />
  );
}
