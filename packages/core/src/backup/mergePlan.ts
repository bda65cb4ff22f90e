import { stringify } from 'safe-stable-stringify';

import type { CaseRecord } from '../cases/caseSchema';
import { computeFingerprint } from '../fingerprint';

const COPY_SUFFIX_PATTERN = /-copy-[0-9a-f]{16}$/;

export const RESOLUTIONS = ['keepBoth', 'keepLocal', 'useBackup'] as const;
export const DEFAULT_RESOLUTION = 'keepBoth';

export type Resolution = (typeof RESOLUTIONS)[number];

/** How a case in the backup compares with the device. `targetId` is its id on the device. */
export type CaseComparison =
  { outcome: 'absent' | 'equal'; restored: CaseRecord; targetId: string } | CaseConflict;

export interface CaseConflict {
  outcome: 'conflict';
  restored: CaseRecord;
  local: CaseRecord;
  /** The id of the copy, if both are kept. */
  targetId: string;
}

export interface LocalCases {
  cases: ReadonlyMap<string, CaseRecord>;
  unreadableCases: ReadonlyMap<string, unknown>;
}

export interface MergeChoices {
  /** By case id. */
  resolutions: ReadonlyMap<string, Resolution>;
  formatCopyTitle: (record: CaseRecord) => string;
}

export interface MergePlan {
  additions: CaseRecord[];
  replacements: CaseRecord[];
  /** The case on the device that receives the attachments of each case in the backup. */
  targetIds: Map<string, string>;
}

function serializeContent(record: CaseRecord): string {
  return stringify({ ...record, updatedAt: undefined }) ?? '';
}

function getOriginalId(caseId: string): string {
  return caseId.replace(COPY_SUFFIX_PATTERN, '');
}

/** Derived from the content, so a later restore recognises the copy even after it was edited. */
function getCopyId(record: CaseRecord): string {
  return `${getOriginalId(record.id)}-copy-${computeFingerprint(serializeContent(record))}`;
}

export function compareCases(
  restoredCases: readonly CaseRecord[],
  { cases, unreadableCases }: LocalCases,
): CaseComparison[] {
  const restoredIds = new Set(restoredCases.map(({ id }) => id));
  // Hashing is slow without a JIT compiler, so only cases that have a copy are hashed.
  const copiedIds = new Set(
    [...cases.keys()].filter((id) => COPY_SUFFIX_PATTERN.test(id)).map(getOriginalId),
  );

  /** Skips the ids of unreadable cases and of the backup's other cases. */
  function findCopyId(record: CaseRecord): string {
    const id = getCopyId(record);
    return restoredIds.has(id) || unreadableCases.has(id) ? findCopyId({ ...record, id }) : id;
  }

  return restoredCases.map((restored): CaseComparison => {
    const { id } = restored;
    const local = cases.get(id);
    if (local && serializeContent(local) === serializeContent(restored)) {
      return { outcome: 'equal', restored, targetId: id };
    }
    if (copiedIds.has(getOriginalId(id))) {
      const targetId = findCopyId(restored);
      if (cases.has(targetId)) return { outcome: 'equal', restored, targetId };
    }
    if (local) return { outcome: 'conflict', restored, local, targetId: findCopyId(restored) };
    const targetId = unreadableCases.has(id) ? findCopyId(restored) : id;
    return { outcome: 'absent', restored, targetId };
  });
}

export function planMerge(
  comparisons: readonly CaseComparison[],
  { resolutions, formatCopyTitle }: MergeChoices,
): MergePlan {
  const plan: MergePlan = { additions: [], replacements: [], targetIds: new Map() };
  for (const { outcome, restored, targetId } of comparisons) {
    const action =
      outcome === 'conflict' ? (resolutions.get(restored.id) ?? DEFAULT_RESOLUTION) : outcome;
    if (action === 'keepLocal') continue;
    plan.targetIds.set(restored.id, action === 'useBackup' ? restored.id : targetId);
    if (action === 'useBackup') plan.replacements.push(restored);
    if (action === 'absent') plan.additions.push({ ...restored, id: targetId });
    if (action === 'keepBoth') {
      plan.additions.push({ ...restored, id: targetId, title: formatCopyTitle(restored) });
    }
  }
  return plan;
}
