import { findTransferringOffice } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { CaseEvent } from '@arzi/core/cases/eventSchema';
import { isRefusalClause } from '@arzi/core/cases/refusalGrounds';
import { formatRupees } from '@arzi/core/letters/formatRupees';
import { useTranslation } from 'react-i18next';

import { useDateText } from '@/hooks/useDateText';

interface DetailOptions {
  omitsDate?: boolean;
  omitsRemarks?: boolean;
}

/** Returns a function that gives the lines under an event's title. */
export function useEventDetails(
  record: CaseRecord,
): (event: CaseEvent, options?: DetailOptions) => string[] {
  const { t } = useTranslation(['events', 'deadlines', 'register']);
  const { formatDateTime } = useDateText();
  return (event, { omitsDate, omitsRemarks } = {}) => {
    const clauses = event.type === 'replied' ? event.refusalGrounds?.filter(isRefusalClause) : [];
    const summaryParts = [
      !omitsDate && formatDateTime(event),
      'method' in event && event.method && t(`method.${event.method}`),
      'outcome' in event && event.outcome && t(`outcome.${event.outcome}`),
      ...(clauses ?? []).map((clause) => t('register:figures.clause', { clause })),
      'amountInr' in event && event.amountInr !== undefined && formatRupees(event.amountInr),
      'isPartial' in event && event.isPartial && t('detail.partial'),
    ];
    const sender = event.type === 'transferred' && findTransferringOffice(record, event);
    const recipient =
      event.type === 'transferred'
        ? event.officeName
        : 'recipientName' in event && event.recipientName;
    return [
      summaryParts.filter(Boolean).join(' · '),
      sender && t('detail.from', { name: sender }),
      recipient && t('detail.to', { name: recipient }),
      'letterDate' in event &&
        event.letterDate &&
        t('detail.letterDate', { date: formatDateTime({ date: event.letterDate }) }),
      'complianceDate' in event &&
        event.complianceDate &&
        t('detail.complianceDate', { date: formatDateTime({ date: event.complianceDate }) }),
      event.referenceNumber && t('detail.reference', { number: event.referenceNumber }),
      !omitsRemarks && event.remarks,
      event.type === 'hearingScheduled' && t('deadlines:confirm'),
    ].flatMap((line) => line || []);
  };
}
