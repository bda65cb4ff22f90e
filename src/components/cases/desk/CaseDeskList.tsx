import { type CaseStatus, getStatus } from '@arzi/core/cases/caseFacts';
import { type CaseGroup, groupParts } from '@arzi/core/splitRequests/groupParts';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaseGroupCard } from '@/components/splitRequests/CaseGroupCard';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useCaseList } from '@/hooks/cases/useCaseList';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

import { CaseDeskPlaceholder } from './CaseDeskPlaceholder';
import { StatusFilter } from './StatusFilter';
import { UnreadableCasesNotice } from './UnreadableCasesNotice';

// Anchoring the visible rows would leave a case that becomes the most urgent above the viewport.
const UNANCHORED = { disabled: true };

export function CaseDeskList(): ReactElement {
  const { clearance } = useTabBarLayout();
  const { status, records, unreadableCases, now } = useCaseList();
  const listRef = useRef<FlashListRef<CaseGroup>>(null);
  const [statusFilter, setStatusFilter] = useState<CaseStatus>();
  const visibleRecords = useMemo(
    () => (statusFilter ? records.filter((record) => getStatus(record) === statusFilter) : records),
    [records, statusFilter],
  );
  const groups = useMemo(() => groupParts(visibleRecords, records), [visibleRecords, records]);
  const renderCase = useCallback(
    ({ item }: { item: CaseGroup }) => (
      <View style={styles.row}>
        <CaseGroupCard group={item} now={now} />
      </View>
    ),
    [now],
  );

  function changeFilter(nextFilter?: CaseStatus): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setStatusFilter(nextFilter);
  }

  return (
    <>
      <Column gap="sm" style={styles.header}>
        {records.length > 0 && (
          <StatusFilter records={records} value={statusFilter} onChange={changeFilter} />
        )}
      </Column>
      <FlashList
        ref={listRef}
        data={groups}
        keyExtractor={({ id }) => id}
        renderItem={renderCase}
        maintainVisibleContentPosition={UNANCHORED}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: clearance + FLOATING_BUTTON_CLEARANCE,
        }}
        ListHeaderComponent={<UnreadableCasesNotice unreadableCases={unreadableCases} />}
        ListEmptyComponent={
          <CaseDeskPlaceholder
            status={status}
            isFiltered={records.length > 0}
            onClearFilter={() => changeFilter()}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { paddingBottom: SPACING.sm },
});
