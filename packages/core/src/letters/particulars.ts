import { getCurrentOffice, getWholeTransfers } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { toLines } from './blocks';
import type { Particulars } from './formSchemas';

function deriveParticulars(record: CaseRecord): Particulars {
  const { draft, firstAppealForm } = record;
  const office = getCurrentOffice(record);
  const addressedPio = toLines(draft.pioDesignation, record.authorityName, draft.officeAddress);
  const isTransferred = getWholeTransfers(record).length > 0;
  return {
    requestSummary: '',
    addressedPio: addressedPio.join('\n'),
    replyingPio: (isTransferred ? toLines(office.name, office.address) : addressedPio).join('\n'),
    appellateAuthority: toLines(
      firstAppealForm?.officerDesignation,
      office.name,
      firstAppealForm?.officeAddress.trim() || office.address,
    ).join('\n'),
    commissionAddress: '',
  };
}

export function getParticulars(record: CaseRecord): Particulars {
  return { ...deriveParticulars(record), ...record.particulars };
}

/** Stores only the values that differ from the derived ones, so the others keep following the case. */
export function updateParticulars(record: CaseRecord, changes: Partial<Particulars>): CaseRecord {
  const derived: Record<string, string> = deriveParticulars(record);
  const entries = Object.entries({ ...record.particulars, ...changes });
  return {
    ...record,
    particulars: Object.fromEntries(entries.filter(([field, value]) => value !== derived[field])),
  };
}
