import { expect, test } from 'vitest';

import { isSelectedByDefault, listCaseDocuments } from '../../src/caseFile/documents';
import { createLetterContext } from '../../src/letters/letterContext';
import { buildCase, createNow } from '../cases/caseFixtures';

test.each([
  ['a sent request is selected', [['filed', '03-01']], 'Provide a copy of the order.', [true]],
  ['an unsent request is offered but not selected', [], 'Provide a copy of the order.', [false]],
  ['a request with a template blank is not offered', [], 'Provide the order of [[Date]].', []],
])('%s', (_, events, text, expectedSelections) => {
  const record = buildCase(events, { draft: { questions: [{ id: 'question', text }] } });
  const documents = listCaseDocuments(record, createLetterContext(record, [], createNow('03-02')));
  expect(documents.map(isSelectedByDefault)).toEqual(expectedSelections);
});
