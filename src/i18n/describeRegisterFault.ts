import type { Language } from '@arzi/core/language';
import type { FileFault, RowFault } from '@arzi/core/register/faults';
import { REGISTER_WORDING } from '@arzi/core/register/wording';
import type { TFunction } from 'i18next';

/** Cuts a cell that is quoted in a message or label to 60 characters on one line. */
export function truncateCell(cell: string): string {
  return cell.replace(/^([^]{60})[^]+/u, '$1…').replaceAll('\n', ' ');
}

export function describeFileFault(t: TFunction<'register'>, fault: FileFault): string {
  return t(`fileFault.${fault.code}`, { replace: fault });
}

export function describeRowFault(
  t: TFunction<'register'>,
  fault: RowFault,
  language: Language,
): string {
  const replace =
    'field' in fault
      ? { field: REGISTER_WORDING[language].header[fault.field], value: truncateCell(fault.value) }
      : fault;
  return t(`rowFault.${fault.code}`, { replace });
}
