import { getQuestions } from '../cases/caseFacts';
import type { CaseRecord } from '../cases/caseSchema';
import { memoizeByCase } from '../cases/memoizeByCase';
import { tokenizeText } from '../search/text';
import { getIndexTerms, getQueryPatterns } from './wordTerms';

/** Beside other words, a shorter fragment such as the 12 of "ward 12" is not a reference number. */
const MIN_REFERENCE_FRAGMENT_LENGTH = 3;

interface IndexEntry {
  terms: string;
  /** Reference numbers without their separators, delimited by spaces. */
  references: string;
}

export interface CaseIndex {
  /** Indexes ahead of a search. `searchCases` indexes any record that this has not reached. */
  indexCases: (records: readonly CaseRecord[]) => void;
  /** The `records` that match every word of `query`, in their order. */
  searchCases: (records: readonly CaseRecord[], query: string) => readonly CaseRecord[];
}

function listTexts(record: CaseRecord): (string | undefined)[] {
  return [
    record.title,
    record.authorityName,
    record.assignment?.unitName,
    record.draft.applicantName,
    record.pendingNoteText,
    ...[...getQuestions(record), ...record.notes].map(({ text }) => text),
    ...record.events.map((event) => event.remarks),
    ...record.events.map((event) => (event.type === 'transferred' ? event.officeName : '')),
  ];
}

/** With and without leading zeros, so that 2026/42 finds 2026/00042. */
function joinReference(words: string[]): string {
  return ` ${words.join('')} ${words.map((word) => word.replace(/^0+/, '')).join('')}`;
}

/** A segment is text between spaces. One such as CIC/2026/17 in a note is a reference number too. */
function indexSegment(segment: string): IndexEntry {
  const words = tokenizeText(segment);
  return {
    terms: words.map(getIndexTerms).join(''),
    references: words.length > 1 && /\p{Nd}/u.test(segment) ? joinReference(words) : '',
  };
}

function createSegmentMatcher(segment: string): (entry: IndexEntry) => boolean {
  const words = tokenizeText(segment);
  const fragment = words.join('');
  const patternsByWord = words.map(getQueryPatterns);
  return ({ terms, references }) =>
    (fragment.length >= MIN_REFERENCE_FRAGMENT_LENGTH && references.includes(fragment)) ||
    patternsByWord.every((patterns) => patterns.some((pattern) => terms.includes(pattern)));
}

export function createCaseIndex(): CaseIndex {
  // Cases share most of their vocabulary, and phonetic keys dominate the cost of indexing.
  const entriesBySegment = new Map<string, IndexEntry>();

  function getSegmentEntry(segment: string): IndexEntry {
    let entry = entriesBySegment.get(segment);
    if (!entry) {
      entry = indexSegment(segment);
      entriesBySegment.set(segment, entry);
    }
    return entry;
  }

  const getCaseEntry = memoizeByCase((record): IndexEntry => {
    const entries = [...new Set(listTexts(record).join(' ').split(/\s+/))].map(getSegmentEntry);
    const ownReferences = [record.assignment, ...record.events].map((source) =>
      source?.referenceNumber ? joinReference(tokenizeText(source.referenceNumber)) : '',
    );
    return {
      terms: entries.map(({ terms }) => terms).join(''),
      references: ownReferences.join('') + entries.map(({ references }) => references).join(''),
    };
  });

  return {
    indexCases: (records) => records.forEach((record) => getCaseEntry(record)),
    searchCases(records, query) {
      const fragment = tokenizeText(query).join('');
      if (!fragment) return records;
      const matchers = query.split(/\s+/).map(createSegmentMatcher);
      return records.filter((record) => {
        const entry = getCaseEntry(record);
        return entry.references.includes(fragment) || matchers.every((isMatch) => isMatch(entry));
      });
    },
  };
}
