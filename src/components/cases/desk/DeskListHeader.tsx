import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { CaseDesk } from '@/hooks/desk/useCaseDesk';

import { StatusFilter } from './StatusFilter';
import { UnreadableCasesNotice } from './UnreadableCasesNotice';
import { UrgencyChart } from './UrgencyChart';
import { ViewSummary } from './ViewSummary';

const MIN_CASE_COUNT_FOR_CHART = 5;

export function DeskListHeader({
  desk,
  isSelecting,
}: {
  desk: CaseDesk;
  isSelecting: boolean;
}): ReactElement {
  const { records, now, hasSearchControls } = desk;
  // The keyboard or the selection bar leaves too little room for both the chart and the rows.
  const hasChart = records.length >= MIN_CASE_COUNT_FOR_CHART && !desk.query && !isSelecting;
  return (
    <Column
      gap="sm"
      style={hasSearchControls ? { paddingBottom: SPACING.sm } : { paddingTop: SPACING.md }}
    >
      <UnreadableCasesNotice unreadableCases={desk.unreadableCases} />
      {hasChart && <UrgencyChart records={records} now={now} />}
      {hasSearchControls && (
        <Column>
          <StatusFilter
            records={desk.recordsOfAnyStatus}
            value={desk.view.status}
            onChange={(status) => desk.updateView({ status })}
          />
          <ViewSummary />
        </Column>
      )}
    </Column>
  );
}
