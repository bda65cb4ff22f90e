import { type CaseStatus, getStatus } from '@arzi/core/cases/caseFacts';
import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaseCard } from '@/components/cases/CaseCard';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useCaseList } from '@/hooks/cases/useCaseList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

import { CaseDeskPlaceholder } from './CaseDeskPlaceholder';
import { StatusFilter } from './StatusFilter';
import { UnreadableCasesNotice } from './UnreadableCasesNotice';

// Anchoring the visible rows would leave a case that becomes the most urgent above the viewport.
const UNANCHORED = { disabled: true };

export function CaseDeskList(): ReactElement {
  const navigation = useAppNavigation();
  const { clearance } = useTabBarLayout();
  const { status, records, unreadableCases, now } = useCaseList();
  const listRef = useRef<FlashListRef<CaseRecord>>(null);
  const [statusFilter, setStatusFilter] = useState<CaseStatus>();
  const visibleRecords = useMemo(
    () => (statusFilter ? records.filter((record) => getStatus(record) === statusFilter) : records),
    [records, statusFilter],
  );
  const openCase = useCallback(
    ({ id }: CaseRecord) => navigation.navigate('CaseDetail', { caseId: id }),
    [navigation],
  );
  const renderCase = useCallback(
    ({ item }: { item: CaseRecord }) => (
      <View style={styles.row}>
        <CaseCard record={item} now={now} onPress={openCase} />
      </View>
    ),
    [now, openCase],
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
        data={visibleRecords}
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
