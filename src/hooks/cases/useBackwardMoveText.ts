import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { findBackwardMove } from '@arzi/core/cases/statusMove';
import { useTranslation } from 'react-i18next';

import { useStatusText } from './useStatusText';

/** Names both statuses if `changed` moves the case back; otherwise undefined. */
export function useBackwardMoveText(
  record: CaseRecord,
  changed: CaseRecord | undefined,
): string | undefined {
  const { t } = useTranslation('events');
  const describeStatus = useStatusText();
  const move = changed && findBackwardMove(record, changed);
  return (
    move &&
    t('backward.message', {
      from: describeStatus(move.from, record.direction),
      to: describeStatus(move.to, record.direction),
    })
  );
}
