import { listOpenCases } from '@arzi/core/caseSearch/filterCases';
import { type CaseGroup, groupParts } from '@arzi/core/splitRequests/groupParts';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';

import { CaseGroupCard } from '@/components/splitRequests/CaseGroupCard';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { ScreenList } from '@/components/ui/ScreenList';
import { SPACING } from '@/constants/theme';
import type { CaseDesk } from '@/hooks/desk/useCaseDesk';
import type { CaseSelection } from '@/hooks/desk/useCaseSelection';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

import { CaseDeskPlaceholder } from './CaseDeskPlaceholder';
import { DeskListHeader } from './DeskListHeader';
import { DeskSearchBar } from './DeskSearchBar';
import { SelectableCaseRow } from './SelectableCaseRow';

export function CaseDeskList({
  desk,
  selection,
}: {
  desk: CaseDesk;
  selection: CaseSelection;
}): ReactElement {
  const { clearance } = useTabBarLayout();
  const { status, records, listedRecords, now, query, view } = desk;
  const listRef = useRef<FlatList<CaseGroup>>(null);
  const isSelecting = selection.selectedIds !== undefined;
  // A selectable row holds only the open parts that match, so ticking it selects no other part.
  const groups = useMemo(
    () =>
      isSelecting ? groupParts(listOpenCases(listedRecords)) : groupParts(listedRecords, records),
    [isSelecting, listedRecords, records],
  );
  const renderGroup = useCallback(
    ({ item }: { item: CaseGroup }) => (
      <View style={styles.row}>
        {isSelecting ? (
          <SelectableCaseRow group={item} now={now} selection={selection} />
        ) : (
          <CaseGroupCard group={item} now={now} />
        )}
      </View>
    ),
    [isSelecting, now, selection],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, view]);

  return (
    <ScreenList
      ref={listRef}
      data={groups}
      keyExtractor={({ id }) => id}
      renderItem={renderGroup}
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: 0,
        paddingTop: 0,
        paddingBottom: isSelecting ? 0 : clearance + FLOATING_BUTTON_CLEARANCE,
      }}
      toolbar={desk.hasSearchControls && <DeskSearchBar desk={desk} />}
      header={<DeskListHeader desk={desk} isSelecting={isSelecting} />}
      ListEmptyComponent={
        <CaseDeskPlaceholder
          status={status}
          isFiltered={records.length > 0}
          onClearFilter={desk.clearCriteria}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.sm } });
