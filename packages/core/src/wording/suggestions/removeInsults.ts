import { ABUSIVE_LANGUAGE, ATTRIBUTIVE_INSULT } from '../faults/abusiveLanguage';
import { NUMBER } from '../faults/grammar';
import { INFORMATION, RECORD } from '../faults/records';
import { matchAny, type Pattern } from '../matching/pattern';
import { parseQuestion, type ParsedQuestion, type Token } from '../matching/question';
import { matchWords } from '../matching/vocabulary';
import { containsPattern } from './rewriter';

const SUBJECT_MATTER = matchAny(RECORD, INFORMATION, NUMBER);
const BACK_REFERENCE = matchWords(
  'he|she|his|her|him|they|their|them|its',
  'उसका|उसकी|उसके|उनका|उनकी|उनके|इसका|इसकी|इनका|इनकी|इनके',
);
const REMOVABLE_WORD = matchAny(
  ATTRIBUTIVE_INSULT,
  matchWords('and', 'और|व|एवं').precededBy(ATTRIBUTIVE_INSULT).followedBy(ATTRIBUTIVE_INSULT),
);

function findMatchedTokens(pattern: Pattern, question: ParsedQuestion): Token[] {
  return pattern
    .findMatches(question)
    .flatMap(({ first, last }) => question.tokens.slice(first, last + 1));
}

function findClauseIndexes(pattern: Pattern, question: ParsedQuestion): Set<number> {
  return new Set(findMatchedTokens(pattern, question).map((token) => token.clauseIndex));
}

/** Removes clauses that only insult, and insulting adjectives. Null if no request remains. */
export function removeInsults(text: string): string | null {
  const question = parseQuestion(text);
  const substantiveClauses = findClauseIndexes(SUBJECT_MATTER, question);
  const removedClauses = [...findClauseIndexes(ABUSIVE_LANGUAGE, question)].filter(
    (index) => !substantiveClauses.has(index),
  );
  const removableTokens = new Set(findMatchedTokens(REMOVABLE_WORD, question));
  // A comma between adjectives ("that arrogant, lazy clerk") does not end a real clause.
  if (
    [...removableTokens].some(
      ({ clauseIndex }) =>
        substantiveClauses.has(clauseIndex) && removedClauses.includes(clauseIndex + 1),
    )
  )
    return null;
  const remainder = question.tokens
    .map((token, index, tokens) => {
      const isRemoved = removableTokens.has(token) || removedClauses.includes(token.clauseIndex);
      return isRemoved ? '' : text.slice(index === 0 ? 0 : token.start, tokens[index + 1]?.start);
    })
    .join('')
    .trim()
    .replace(/ ?[,;:(–—-]$/, question.language === 'hi' ? '।' : '.');
  if (!containsPattern(remainder, SUBJECT_MATTER)) return null;
  // A pronoun may refer to a removed clause.
  if (removedClauses.length > 0 && containsPattern(remainder, BACK_REFERENCE)) return null;
  return remainder.charAt(0).toUpperCase() + remainder.slice(1);
}
