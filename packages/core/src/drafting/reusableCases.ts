import type { CaseRecord } from '../cases/caseSchema';
import { compareDates } from '../dates/calendarDate';

/** The user's own requests that have a question and contain `query`, last changed first. */
export function listReusableCases(records: Iterable<CaseRecord>, query: string): CaseRecord[] {
  const searchText = query.trim().toLowerCase();
  return [...records]
    .filter(
      ({ direction, title, authorityName, draft: { questions } }) =>
        direction === 'outgoing' &&
        questions.some(({ text }) => text.trim()) &&
        [title, authorityName, ...questions.map(({ text }) => text)].some((text) =>
          text.toLowerCase().includes(searchText),
        ),
    )
    .sort((left, right) => compareDates(right.updatedAt, left.updatedAt));
}
