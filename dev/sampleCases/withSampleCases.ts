import { toCalendarDate } from '@arzi/core/dates/calendarDate';

import type { KeyValueStore } from '@/services/platform/services';
import { getCaseKey, writeCases } from '@/services/storage/caseRepository';
import { throwFirstError } from '@/stores/caseStore';

import { createShowcaseCases, generateCases } from './generateCases';

const MAX_CASE_COUNT = 10_000;

async function storeSampleCases(keyValueStore: KeyValueStore, caseCount: number): Promise<void> {
  const today = toCalendarDate(new Date());
  const records =
    caseCount > 0
      ? generateCases(Math.min(caseCount, MAX_CASE_COUNT), today)
      : createShowcaseCases(today);
  const storedKeys = new Set(await keyValueStore.getAllKeys());
  const errors = await writeCases(
    keyValueStore,
    records.filter(({ id }) => !storedKeys.has(getCaseKey(id))).map((record) => ({ record })),
  );
  throwFirstError(errors);
}

/** With `?samples` or `?samples=COUNT` in the address, adds sample cases before the app lists its keys. */
export function withSampleCases(keyValueStore: KeyValueStore): KeyValueStore {
  const url = new URL(location.href);
  const samples = url.searchParams.get('samples');
  if (samples === null) return keyValueStore;
  // A reload must not bring back the samples that were deleted.
  url.searchParams.delete('samples');
  history.replaceState(null, '', url);
  const stored = storeSampleCases(keyValueStore, Number(samples));
  return { ...keyValueStore, getAllKeys: () => stored.then(() => keyValueStore.getAllKeys()) };
}
