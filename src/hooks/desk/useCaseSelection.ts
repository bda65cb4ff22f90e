import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface CaseSelection {
  /** Undefined outside selection mode. A selected case stays selected when a search hides it. */
  selectedIds: ReadonlySet<string> | undefined;
  startSelection: (caseIds?: Iterable<string>) => void;
  endSelection: () => void;
  areSelected: (records: readonly CaseRecord[]) => boolean;
  /** Deselects `records` if all of them are selected, and otherwise selects them. */
  toggleCases: (records: readonly CaseRecord[]) => void;
}

export function useCaseSelection(): CaseSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isSelecting = selectedIds !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return useMemo((): CaseSelection => {
    const areSelected: CaseSelection['areSelected'] = (records) =>
      records.length > 0 && records.every(({ id }) => selectedIds?.has(id));
    return {
      selectedIds,
      startSelection: (caseIds) => setSelectedIds(new Set(caseIds)),
      endSelection: () => setSelectedIds(undefined),
      areSelected,
      toggleCases(records) {
        const nextIds = new Set(selectedIds);
        const operation = areSelected(records) ? 'delete' : 'add';
        for (const { id } of records) nextIds[operation](id);
        setSelectedIds(nextIds);
      },
    };
  }, [selectedIds]);
}
