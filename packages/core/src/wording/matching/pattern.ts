import type { ParsedQuestion, Token } from './question';

/** Inclusive token indexes within one sentence. */
export interface Match {
  first: number;
  last: number;
}

/** A `maxGap` that allows any number of tokens within the sentence. */
export const ANY_GAP = Infinity;

type Relation = (match: Match, other: Match, tokens: Token[]) => boolean;

const isSameSentence: Relation = (match, other, tokens) =>
  tokens[match.first]?.sentenceIndex === tokens[other.first]?.sentenceIndex;

function isBefore(left: Match, right: Match, tokens: Token[], maxGap: number): boolean {
  const gap = right.first - left.last - 1;
  return gap >= 0 && gap <= maxGap && isSameSentence(left, right, tokens);
}

/**
 * A combinator over tokens. Each pattern is evaluated at most once per question, and combining two
 * compares their match lists, so there is no backtracking. `maxGap` counts intervening tokens.
 */
export class Pattern {
  private readonly cache = new WeakMap<ParsedQuestion, Match[]>();
  private readonly computeMatches: (question: ParsedQuestion) => Match[];

  constructor(computeMatches: (question: ParsedQuestion) => Match[]) {
    this.computeMatches = computeMatches;
  }

  findMatches(question: ParsedQuestion): Match[] {
    const matches = this.cache.get(question) ?? this.computeMatches(question);
    this.cache.set(question, matches);
    return matches;
  }

  /** Matches from this pattern to the end of `next`. */
  concat(next: Pattern, maxGap = 0): Pattern {
    return new Pattern((question) => {
      const leftMatches = [...this.findMatches(question)].sort(
        (left, right) => right.last - left.last,
      );
      if (leftMatches.length === 0) return [];
      return next.findMatches(question).flatMap((right) => {
        const nearest = leftMatches.find((left) => isBefore(left, right, question.tokens, maxGap));
        return nearest ? [{ first: nearest.first, last: right.last }] : [];
      });
    });
  }

  precededBy(context: Pattern, maxGap = 0): Pattern {
    return this.filterByContext(context, true, (match, other, tokens) =>
      isBefore(other, match, tokens, maxGap),
    );
  }

  notPrecededBy(context: Pattern, maxGap = 0): Pattern {
    return this.filterByContext(context, false, (match, other, tokens) =>
      isBefore(other, match, tokens, maxGap),
    );
  }

  followedBy(context: Pattern, maxGap = 0): Pattern {
    return this.filterByContext(context, true, (match, other, tokens) =>
      isBefore(match, other, tokens, maxGap),
    );
  }

  notFollowedBy(context: Pattern, maxGap = 0): Pattern {
    return this.filterByContext(context, false, (match, other, tokens) =>
      isBefore(match, other, tokens, maxGap),
    );
  }

  inSentenceWith(context: Pattern): Pattern {
    return this.filterByContext(context, true, isSameSentence);
  }

  notInSentenceWith(context: Pattern): Pattern {
    return this.filterByContext(context, false, isSameSentence);
  }

  inQuestionWith(context: Pattern): Pattern {
    return this.filterByContext(context, true, () => true);
  }

  notInQuestionWith(context: Pattern): Pattern {
    return this.filterByContext(context, false, () => true);
  }

  notOverlapping(context: Pattern): Pattern {
    return this.filterByContext(
      context,
      false,
      (match, other) => match.first <= other.last && other.first <= match.last,
    );
  }

  atClauseStart(): Pattern {
    return this.filterMatches(
      ({ first }, { tokens }) => tokens[first - 1]?.clauseIndex !== tokens[first]?.clauseIndex,
    );
  }

  atClauseEnd(): Pattern {
    return this.filterMatches(
      ({ last }, { tokens }) => tokens[last + 1]?.clauseIndex !== tokens[last]?.clauseIndex,
    );
  }

  /** Keeps open-ended rules quiet while the first words of a question are typed. */
  withMinTokenCount(tokenCount: number): Pattern {
    return this.filterMatches((_match, { tokens }) => tokens.length >= tokenCount);
  }

  private filterByContext(context: Pattern, isRequired: boolean, isRelated: Relation): Pattern {
    return this.filterMatches(
      (match, question) =>
        context.findMatches(question).some((other) => isRelated(match, other, question.tokens)) ===
        isRequired,
    );
  }

  private filterMatches(predicate: (match: Match, question: ParsedQuestion) => boolean): Pattern {
    return new Pattern((question) =>
      this.findMatches(question).filter((match) => predicate(match, question)),
    );
  }
}

export function matchAny(...patterns: Pattern[]): Pattern {
  return new Pattern((question) => patterns.flatMap((pattern) => pattern.findMatches(question)));
}

/** Matches each token whose text, as typed, satisfies `expression`. */
export function matchToken(expression: RegExp): Pattern {
  return new Pattern(({ tokens }) =>
    tokens.flatMap((token, index) =>
      expression.test(token.text) ? [{ first: index, last: index }] : [],
    ),
  );
}
