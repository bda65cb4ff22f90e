import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { formatDate } from '@arzi/core/dates/formatDate';
import { calculateOfficerDuties } from '@arzi/core/deadlines/officerDuties';
import { findCurrentDeadline } from '@arzi/core/deadlines/openDeadlines';
import { hasPassed } from '@arzi/core/deadlines/timeLeft';
import type { OfficerLetterKind } from '@arzi/core/letters/officer/officerForm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/InlineNotice';
import { useDeadlineText } from '@/hooks/deadlines/useDeadlineText';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

const DISCLOSING_KINDS: OfficerLetterKind[] = ['reply', 'partialSupply', 'thirdPartyDecision'];

/** When the letter applies, and the deadline that governs it. */
export function LetterGuidance({
  record,
  kind,
}: {
  record: CaseRecord;
  kind: OfficerLetterKind;
}): ReactElement {
  const { t } = useTranslation('officer');
  const language = useLanguage();
  const now = useNow();
  const { formatSummary } = useDeadlineText();
  const deadline =
    calculateOfficerDuties(record).find((duty) => duty.kind === kind) ??
    findCurrentDeadline(record, 'reply', now);
  const representationDate = findCurrentDeadline(record, 'representation', now)?.date;
  return (
    <>
      <InlineNotice
        tone={hasPassed(deadline, now) ? 'red' : undefined}
        title={deadline && formatSummary(deadline, now)}
        message={t(`guidance.${kind}`)}
      />
      {representationDate && DISCLOSING_KINDS.includes(kind) ? (
        <InlineNotice
          tone="amber"
          message={t('representationPending', { date: formatDate(representationDate, language) })}
        />
      ) : null}
    </>
  );
}
