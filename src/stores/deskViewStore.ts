import { type CaseFilter, EMPTY_FILTER } from '@arzi/core/caseSearch/filterCases';
import type { SortOrder } from '@arzi/core/caseSearch/sortCases';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DeskView extends CaseFilter {
  sortOrder: SortOrder;
}

export const DEFAULT_DESK_VIEW: DeskView = { ...EMPTY_FILTER, sortOrder: 'deadline' };

/** Not persisted: a filter left from an earlier launch could hide a case that has become urgent. */
export function createDeskViewStore(): StoreApi<DeskView> {
  return createStore(() => DEFAULT_DESK_VIEW);
}
