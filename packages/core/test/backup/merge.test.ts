import { describe, expect, test } from 'vitest';

import { isBackupPromptDue } from '../../src/backup/backupStatus';
import { compareCases, planMerge } from '../../src/backup/mergePlan';
import { buildCase } from '../cases/caseFixtures';

function listAdditions(restoredCases, localCases, unreadableIds = []) {
  const comparisons = compareCases(restoredCases, {
    cases: new Map(localCases.map((record) => [record.id, record])),
    unreadableCases: new Map(unreadableIds.map((id) => [id, 'damaged'])),
  });
  return planMerge(comparisons, { resolutions: new Map(), formatCopyTitle: () => 'Copy' })
    .additions;
}

describe('merging', () => {
  const original = buildCase([['filed', '03-01']]);
  const edited = { ...original, title: 'Edited' };
  const [copy] = listAdditions([original], [edited]);

  test('key order, undefined fields and updatedAt make no difference', () => {
    const reordered = Object.fromEntries(Object.entries(original).reverse());
    const local = { ...reordered, stateCode: undefined, updatedAt: '2026-05-01T00:00:00.000Z' };
    expect(listAdditions([original], [local])).toEqual([]);
  });

  test('a kept copy is recognised after it is edited, and after the other version is deleted', () => {
    expect(copy).toEqual({ ...original, id: expect.stringMatching(/^case-copy-/), title: 'Copy' });
    expect(listAdditions([original], [edited, { ...copy, events: [] }])).toEqual([]);
    expect(listAdditions([original], [copy])).toEqual([]);
  });

  test('a third version gets a copy of its own', () => {
    expect(listAdditions([{ ...original, viaApio: true }], [edited, copy])).toHaveLength(1);
  });

  test('a copy takes the id of neither an unreadable case nor another case in the backup', () => {
    const [{ id }] = listAdditions([original], [], ['case', copy.id]);
    expect(['case', copy.id]).not.toContain(id);
    const additions = listAdditions([original, copy], [edited]);
    expect(new Set(additions.map((record) => record.id)).size).toBe(2);
    expect(listAdditions([original, copy], [edited, ...additions])).toEqual([]);
  });
});

test.each([
  ['a change of 3 days ago', '09-27', '09-27', undefined, undefined, false],
  ['a change of 10 days ago', '09-20', '09-20', undefined, undefined, true],
  ['a change that is backed up', '09-01', '09-10', '09-11', undefined, false],
  ['daily changes with a recent backup', '01-01', '09-30', '09-15', undefined, false],
  ['daily changes with an old backup', '01-01', '09-30', '08-15', undefined, true],
  ['a recent dismissal', '01-01', '01-01', undefined, '09-25', false],
  ['an old dismissal', '01-01', '01-01', undefined, '09-10', true],
])('the backup prompt on 30 September after %s', (_, ...values) => {
  const [createdAt, updatedAt, lastBackupAt, promptDismissedAt] = values
    .slice(0, 4)
    .map((monthDay) => monthDay && `2026-${monthDay}T06:00:00.000Z`);
  const records = [buildCase([], { createdAt, updatedAt })];
  expect(isBackupPromptDue(records, { lastBackupAt, promptDismissedAt }, '2026-09-30')).toBe(
    values[4],
  );
});
