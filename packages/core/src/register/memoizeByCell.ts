const MAX_CELL_LENGTH = 40;
const MAX_ENTRY_COUNT = 5000;

/** Caches the results for short cells. A register repeats the same dates and choices in many rows. */
export function memoizeByCell<Result extends object | string>(
  parseCell: (cell: string) => Result,
): (cell: string) => Result {
  const cache = new Map<string, Result>();
  return (cell) => {
    if (cell.length > MAX_CELL_LENGTH) return parseCell(cell);
    let result = cache.get(cell);
    if (result === undefined) {
      if (cache.size === MAX_ENTRY_COUNT) cache.clear();
      result = parseCell(cell);
      cache.set(cell, result);
    }
    return result;
  };
}
