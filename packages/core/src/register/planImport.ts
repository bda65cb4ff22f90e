import type { CaseRecord } from '../cases/caseSchema';
import { groupByKey } from '../collections';
import { getReferenceKey, getRequestKey, parseImportedId } from './caseIdentity';
import type { FileFault, RowFault } from './faults';
import { type ImportOptions, readRow, type RowCase } from './readRow';
import { findMappingFault, readTable } from './readTable';

/** Each row of the table is in exactly one of the three lists. */
export interface ImportPlan {
  newRows: RowCase[];
  existingRows: RowCase[];
  faults: RowFault[];
}

/** `record` is absent for a stored case that cannot be read. */
export interface StoredCase {
  id: string;
  record?: CaseRecord;
}

type KeyGetter = (candidate: StoredCase & { sourceCaseId?: string }) => string | undefined;

/** Ways in which a row can match a stored case, strongest first. */
const KEY_GETTERS: KeyGetter[] = [
  ({ id }) => parseImportedId(id).rowHash,
  ({ id }) => parseImportedId(id).requestHash,
  ({ record }) => record && getRequestKey(record),
  ({ id, sourceCaseId }) => sourceCaseId ?? id,
  ({ record }) => record && getReferenceKey(record),
];

/** A stored case matches one row at most, so a similar row that is new is still imported. */
function findNewRows(rows: RowCase[], storedCases: readonly StoredCase[]): Set<RowCase> {
  const newRows = new Set(rows);
  const unmatchedCases = new Set(storedCases);
  for (const getKey of KEY_GETTERS) {
    if (newRows.size === 0 || unmatchedCases.size === 0) break;
    const casesByKey = groupByKey(unmatchedCases, getKey);
    for (const row of newRows) {
      const key = getKey({ ...row, id: row.record.id });
      const match = key && casesByKey.get(key)?.pop();
      if (!match) continue;
      newRows.delete(row);
      unmatchedCases.delete(match);
    }
  }
  return newRows;
}

/** `results` are those of `readRow`. One month-first date makes every other date doubtful. */
export function planImport(
  results: readonly (RowCase | RowFault)[],
  storedCases: readonly StoredCase[],
): ImportPlan | FileFault {
  const rowsById = new Map<string, RowCase>();
  const faults: RowFault[] = [];
  for (const result of results) {
    const { rowNumber } = result;
    if ('code' in result) {
      if (result.code === 'monthFirst')
        return { code: 'monthFirst', rowNumber, value: result.value };
      faults.push(result);
      continue;
    }
    const firstRowNumber = rowsById.get(result.record.id)?.rowNumber;
    if (firstRowNumber) faults.push({ rowNumber, code: 'repeatedRow', firstRowNumber });
    else rowsById.set(result.record.id, result);
  }
  const rows = [...rowsById.values()];
  const newRows = findNewRows(rows, storedCases);
  return { newRows: [...newRows], existingRows: rows.filter((row) => !newRows.has(row)), faults };
}

/** Plans the import of a file in one step, with the proposed column mapping. */
export function readRegister(
  bytes: Uint8Array,
  options: ImportOptions,
  storedCases: readonly StoredCase[] = [],
): ImportPlan | FileFault {
  const table = readTable(bytes);
  if ('code' in table) return table;
  return (
    findMappingFault(table) ??
    planImport(
      table.rows.map((row) => readRow(row, table, options)),
      storedCases,
    )
  );
}
