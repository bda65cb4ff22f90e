import type { CaseRecord } from '../cases/caseSchema';
import { compareDates } from '../dates/calendarDate';

/** True for the user's own request that has a question. */
export function isReusableCase({ direction, draft }: CaseRecord): boolean {
  return direction === 'outgoing' && draft.questions.some(({ text }) => text.trim());
}

/** The reusable cases that contain `query`, last changed first. */
export function listReusableCases(records: Iterable<CaseRecord>, query: string): CaseRecord[] {
  const searchText = query.trim().toLowerCase();
  return [...records]
    .filter(isReusableCase)
    .filter(({ title, authorityName, draft }) =>
      [title, authorityName, ...draft.questions.map(({ text }) => text)].some((text) =>
        text.toLowerCase().includes(searchText),
      ),
    )
    .sort((left, right) => compareDates(right.updatedAt, left.updatedAt));
}
