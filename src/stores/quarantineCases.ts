import type { CaseRecord } from '@arzi/core/cases/caseSchema';
import { type LocalDateTime, toLocalDateTime } from '@arzi/core/dates/calendarDate';
import { getNextStep } from '@arzi/core/deadlines/nextStep';
import { getCurrentDeadlines } from '@arzi/core/deadlines/openDeadlines';
import { getUrgency } from '@arzi/core/deadlines/timeLeft';
import { listReminders } from '@arzi/core/reminders/listReminders';

import { createCaseStore } from './caseStore';
import type { StoreRegistry } from './storeRegistry';

/** Whether every value that Home and the lists derive from `record` can be computed. */
function canDeriveValues(record: CaseRecord, now: LocalDateTime): boolean {
  try {
    getNextStep(record, now);
    getCurrentDeadlines(record, now).forEach((deadline) => getUrgency(deadline, now));
    listReminders([record], now);
    return true;
  } catch {
    return false;
  }
}

/**
 * Treats each case on which a derivation throws as unreadable until the next load, so that it cannot
 * break the screens that list all cases. Its stored record is untouched and still goes into backups.
 */
export function quarantineCases(registry: StoreRegistry): void {
  const now = toLocalDateTime(new Date());
  registry.resolve(createCaseStore).setState((state) => {
    const cases = new Map(state.cases);
    const unreadableCases = new Map(state.unreadableCases);
    for (const [caseId, record] of state.cases) {
      if (canDeriveValues(record, now)) continue;
      cases.delete(caseId);
      unreadableCases.set(caseId, 'damaged');
    }
    return cases.size === state.cases.size ? state : { cases, unreadableCases };
  });
}
