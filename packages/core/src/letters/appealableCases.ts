import type { CaseRecord } from '../cases/caseSchema';
import { compareDates, type LocalDateTime } from '../dates/calendarDate';
import { hasDate } from '../deadlines/deadline';
import { getOpenDeadlines } from '../deadlines/openDeadlines';
import { hasPassed } from '../deadlines/timeLeft';
import { LETTER_DEFINITIONS } from './letterDefinitions';

/**
 * The cases in which a first appeal can be filed at `now`: open windows by earliest last day, then
 * expired windows by latest, so that a backlog never precedes a deadline that can still be met.
 */
export function listAppealableCases(
  records: readonly CaseRecord[],
  now: LocalDateTime,
): CaseRecord[] {
  const entries = records
    .filter((record) => LETTER_DEFINITIONS.firstAppeal.isApplicable(record, now))
    .map((record) => ({
      record,
      deadline: getOpenDeadlines(record)
        .filter(hasDate)
        .find(({ kind }) => kind === 'firstAppeal'),
    }))
    .sort((left, right) => compareDates(left.deadline?.date ?? '', right.deadline?.date ?? ''));
  return [
    ...entries.filter(({ deadline }) => !hasPassed(deadline, now)),
    ...entries.filter(({ deadline }) => hasPassed(deadline, now)).reverse(),
  ].map(({ record }) => record);
}
