import { BYTES_PER_MEGABYTE } from '../attachments/byteCount';
import type { RegisterField } from './fields';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 100;

/** In UTF-16 code units. A row of this length fits in a stored case in any script. */
export const MAX_ROW_LENGTH = 100_000;

/** Why a whole file is refused. */
export type FileFault =
  | { code: 'notUtf8' | 'noRows' | 'noDateColumn' | 'noNameColumn' }
  | { code: 'tooLarge' | 'tooManyRows' | 'tooManyColumns'; limit: number }
  | { code: 'unclosedQuote'; rowNumber: number }
  | { code: 'monthFirst'; rowNumber: number; value: string };

/** Why one row is not imported. Row numbers are the spreadsheet's, from 1. */
export type RowFault = { rowNumber: number } & (
  | { code: 'totalsRow' | 'repeatedHeader' | 'missingDate' | 'missingName' | 'tooLong' }
  | { code: 'repeatedRow'; firstRowNumber: number }
  | {
      code:
        | 'invalidDate'
        | 'invalidFlag'
        | 'invalidDetails'
        | 'monthFirst'
        | 'inFuture'
        | 'beforeAct'
        | 'outOfOrder'
        | 'missingPrerequisite';
      field: RegisterField;
      value: string;
    }
);

export function findSizeFault(byteCount: number): FileFault | undefined {
  const limit = MAX_FILE_MEGABYTES;
  return byteCount > limit * BYTES_PER_MEGABYTE ? { code: 'tooLarge', limit } : undefined;
}
