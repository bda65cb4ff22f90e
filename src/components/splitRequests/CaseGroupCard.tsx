import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import type { LocalDateTime } from '@arzi/core/dates/calendarDate';
import type { CaseGroup } from '@arzi/core/splitRequests/groupParts';
import { type ReactElement, useCallback } from 'react';

import { CaseCard } from '@/components/cases/CaseCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { SplitRequestHeading } from './SplitRequestHeading';

/** A Case Desk row. A split request shows its counts and opens the list of its parts. */
export function CaseGroupCard({
  group: { id: groupId, record, parts },
  now,
}: {
  group: CaseGroup;
  now: LocalDateTime;
}): ReactElement {
  const navigation = useAppNavigation();
  const isSplit = parts.length > 1;
  const openGroup = useCallback(
    ({ id: caseId }: CaseRecord) =>
      isSplit
        ? navigation.navigate('RequestParts', { groupId })
        : navigation.navigate('CaseDetail', { caseId }),
    [navigation, isSplit, groupId],
  );
  const heading = isSplit ? (
    <SplitRequestHeading {...{ record, parts, now }} variant="card" />
  ) : undefined;
  return <CaseCard record={record} now={now} onPress={openGroup} heading={heading} />;
}
