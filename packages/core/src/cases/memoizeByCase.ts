import type { CaseRecord } from './caseSchema';

/** Caches `derive(record)` by the record's identity. An update makes a new record and a new entry. */
export function memoizeByCase<Result extends object | string>(
  derive: (record: CaseRecord) => Result,
): (record: CaseRecord) => Result {
  const cache = new WeakMap<CaseRecord, Result>();
  return (record) => {
    let result = cache.get(record);
    if (result === undefined) {
      result = derive(record);
      cache.set(record, result);
    }
    return result;
  };
}
