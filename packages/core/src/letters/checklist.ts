import type { CaseRecord } from '../cases/caseSchema';
import type { EventType } from '../cases/eventSchema';
import { findFirstEvent } from '../cases/timeline';
import { isCommissionFiling } from './addressee';
import type { LetterKind } from './letterKinds';

/** Rule 8 of the RTI Rules, 2012. An item with an event type applies only if that event occurred. */
const REQUIRED_EVENT_BY_ITEM = {
  signature: undefined,
  request: undefined,
  reply: 'replied',
  firstAppeal: 'firstAppealFiled',
  order: 'firstAppealDecided',
  otherDocuments: undefined,
  translations: undefined,
  index: undefined,
} satisfies Record<string, EventType | undefined>;

export type ChecklistItem = keyof typeof REQUIRED_EVENT_BY_ITEM;

export interface ChecklistEntry {
  item: ChecklistItem;
  isChecked: boolean;
}

export function getChecklist(record: CaseRecord, kind: LetterKind): ChecklistEntry[] {
  if (!isCommissionFiling(kind)) return [];
  return (Object.keys(REQUIRED_EVENT_BY_ITEM) as ChecklistItem[])
    .filter((item) => {
      const eventType = REQUIRED_EVENT_BY_ITEM[item];
      return !eventType || findFirstEvent(record, eventType);
    })
    .map((item) => ({ item, isChecked: record.checkedItems?.[kind]?.includes(item) ?? false }));
}

export function setChecklistEntry(
  record: CaseRecord,
  kind: LetterKind,
  { item, isChecked }: ChecklistEntry,
): CaseRecord {
  const otherItems = record.checkedItems?.[kind]?.filter((other) => other !== item) ?? [];
  const items = isChecked ? [...otherItems, item] : otherItems;
  return { ...record, checkedItems: { ...record.checkedItems, [kind]: items } };
}

export function clearChecklist(record: CaseRecord, kind: LetterKind): CaseRecord {
  if (!record.checkedItems?.[kind]) return record;
  return { ...record, checkedItems: { ...record.checkedItems, [kind]: [] } };
}
