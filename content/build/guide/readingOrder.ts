import { type Article, FORUMS, TOPICS } from '@arzi/core/guide/article';
import { z } from 'zod';

import { type BuildContext, readYamlSource } from '../files';
import { validateKnownIds } from '../references';
import { type ArticleSource, getArticleIds } from './articles';

const SOURCE_PATH = 'reading-order.yaml';

const readingOrderSchema = z.partialRecord(z.enum(TOPICS), z.array(z.string()));

function compareDecisions({ decision: first }: Article, { decision: second }: Article): number {
  if (!first || !second) return 0;
  return (
    FORUMS.indexOf(first.forum) - FORUMS.indexOf(second.forum) ||
    second.decidedOn.localeCompare(first.decidedOn)
  );
}

/** Sorts by topic, then listed articles, then the rest: decisions by forum and newest first. */
export function sortByReadingOrder(
  context: BuildContext,
  articles: ArticleSource[],
): ArticleSource[] {
  const listedIds = Object.values(readYamlSource(context, SOURCE_PATH, readingOrderSchema)).flat();
  validateKnownIds(SOURCE_PATH, 'article', listedIds, getArticleIds(articles));
  const getIndex = ({ id }: Article): number =>
    listedIds.includes(id) ? listedIds.indexOf(id) : listedIds.length;
  return [...articles].sort(
    ({ translations: { en: first } }, { translations: { en: second } }) =>
      TOPICS.indexOf(first.topic) - TOPICS.indexOf(second.topic) ||
      getIndex(first) - getIndex(second) ||
      compareDecisions(first, second),
  );
}
