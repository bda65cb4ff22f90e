import type { AiTool } from '@arzi/core/api/ai';
import type { Article, Topic } from '@arzi/core/guide/article';
import type { Language } from '@arzi/core/language';

import type { Content } from '../content/content';

const MAX_ARTICLE_COUNT = 3;

interface SelectionRule {
  /** Given whatever the input is. */
  fixedIds?: string[];
  /** Restricts the search results. */
  topic?: Topic;
}

/** The input is about a road or a pension, so it matches provisions of the Act only by chance. */
const DRAFTING_RULE: SelectionRule = {
  fixedIds: ['ask-for-records', 'keep-it-specific'],
  topic: 'drafting',
};

const SELECTION_RULES: Partial<Record<AiTool, SelectionRule>> = {
  draft: DRAFTING_RULE,
  voice: DRAFTING_RULE,
  check: { fixedIds: ['ask-for-records'] },
};

export function selectReferenceArticles(
  content: Content,
  tool: AiTool,
  input: string,
  language: Language,
): Article[] {
  const { fixedIds = [], topic } = SELECTION_RULES[tool] ?? {};
  const fixedArticles = fixedIds.flatMap((id) => content.findArticle(id, language) ?? []);
  const matchingArticles = content
    .searchArticles(input, language)
    .filter((article) => !fixedIds.includes(article.id) && (!topic || article.topic === topic));
  return [...fixedArticles, ...matchingArticles].slice(0, MAX_ARTICLE_COUNT);
}
