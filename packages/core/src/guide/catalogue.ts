import { formatDate } from '../dates/formatDate';
import type { Language } from '../language';
import type { CatalogueEntry, Decision, Forum } from './article';

const YEAR_LENGTH = 4;

export interface DecisionFilter {
  forum?: Forum;
  section?: string;
}

/** The entries in the order of `articleIds`. An unknown id is skipped. */
export function findEntries(catalogue: CatalogueEntry[], articleIds: string[]): CatalogueEntry[] {
  return articleIds.flatMap((articleId) => catalogue.find(({ id }) => id === articleId) ?? []);
}

export function filterEntries(
  entries: CatalogueEntry[],
  { forum, section }: DecisionFilter,
): CatalogueEntry[] {
  return entries.filter(
    ({ decision, sections }) =>
      (!forum || decision?.forum === forum) && (!section || sections.includes(section)),
  );
}

export function getDecisionYear({ decidedOn }: Decision): string {
  return decidedOn.slice(0, YEAR_LENGTH);
}

export function formatDecisionDate({ decidedOn }: Decision, language: Language): string {
  return decidedOn.length === YEAR_LENGTH ? decidedOn : formatDate(decidedOn, language);
}
