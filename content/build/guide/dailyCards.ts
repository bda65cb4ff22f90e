import { SECTIONS } from '@arzi/core/guide/article';
import type { DailyCardContent } from '@arzi/core/guide/dailyCard';
import { type Localized, mapLanguages } from '@arzi/core/language';
import { z } from 'zod';

import { type BuildContext, listSources, readYamlSource } from '../files';
import { validateKnownIds } from '../references';
import { localizedTextSchema } from '../schemas';

const cardSchema = z.strictObject({
  articleId: z.string(),
  section: z
    .string()
    .refine((section) => SECTIONS.includes(section.replace(/(\(\w+\))+$/, '')), 'Unknown section')
    .optional(),
  text: localizedTextSchema,
});

/** Merges `lists`, spreading each one evenly over the whole result. */
function interleaveLists<Item>(lists: Item[][]): Item[] {
  return lists
    .flatMap((list) => list.map((item, index) => ({ item, fraction: (index + 0.5) / list.length })))
    .sort((first, second) => first.fraction - second.fraction)
    .map(({ item }) => item);
}

/** The rotation of daily cards, with the topics' files interleaved. */
export function readDailyCards(
  context: BuildContext,
  articleIds: ReadonlySet<string>,
): Localized<DailyCardContent[]> {
  const cardLists = listSources(context, 'daily-cards', '.yaml').map((sourcePath) => {
    const cards = readYamlSource(context, sourcePath, z.array(cardSchema).min(1));
    validateKnownIds(
      sourcePath,
      'article',
      cards.map((card) => card.articleId),
      articleIds,
    );
    return cards;
  });
  const rotation = interleaveLists(cardLists);
  return mapLanguages((language) =>
    rotation.map((card) => ({ ...card, text: card.text[language] })),
  );
}
