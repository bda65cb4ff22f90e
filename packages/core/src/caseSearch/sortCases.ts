import { getCaseFacts } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { memoizeByCase } from '../cases/memoizeByCase';
import { normalizeText } from '../search/text';

export const SORT_ORDERS = [
  'deadline',
  'updated',
  'newestFiled',
  'oldestFiled',
  'title',
  'authority',
] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

interface SortDefinition {
  getKey: (record: CaseRecord) => string | undefined;
  direction: 1 | -1;
}

const PADDED_NUMBER_LENGTH = 10;

/** Ward 2 precedes Ward 10. Keys avoid a native `Intl.Collator` call for every comparison. */
function getCollationKey(text: string): string {
  return normalizeText(text.trim()).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_NUMBER_LENGTH, '0'),
  );
}

function getTitleKey({ title, direction, draft, authorityName }: CaseRecord): string {
  return getCollationKey(
    title.trim() || (direction === 'incoming' ? draft.applicantName : authorityName),
  );
}

const SORT_DEFINITIONS: Record<Exclude<SortOrder, 'deadline'>, SortDefinition> = {
  updated: { getKey: (record) => record.updatedAt, direction: -1 },
  newestFiled: { getKey: (record) => getCaseFacts(record).filedOn, direction: -1 },
  oldestFiled: { getKey: (record) => getCaseFacts(record).filedOn, direction: 1 },
  title: { getKey: memoizeByCase(getTitleKey), direction: 1 },
  authority: {
    getKey: memoizeByCase((record) => getCollationKey(record.authorityName)),
    direction: 1,
  },
};

/** `recordsByDeadline` is in the order of `sortByNextDeadline`, which breaks ties. Empty keys go last. */
export function sortCases(
  recordsByDeadline: readonly CaseRecord[],
  sortOrder: SortOrder,
): readonly CaseRecord[] {
  if (sortOrder === 'deadline') return recordsByDeadline;
  const { getKey, direction } = SORT_DEFINITIONS[sortOrder];
  return recordsByDeadline
    .map((record) => ({ record, key: getKey(record) ?? '' }))
    .sort((left, right) => {
      if (left.key === right.key) return 0;
      if (!left.key || !right.key) return left.key ? -1 : 1;
      return left.key > right.key ? direction : -direction;
    })
    .map(({ record }) => record);
}
