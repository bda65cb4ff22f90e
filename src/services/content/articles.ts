import type { Article, CatalogueEntry, Topic } from '@arzi/core/guide/article';
import type { Localized } from '@arzi/core/language';

type ListLoader<Item> = () => Promise<Item[]>;

/** The content build has validated the file, whose inferred type only lacks the string unions. */
function createLoader<Item>(importFile: () => Promise<{ default: unknown[] }>): ListLoader<Item> {
  return async () => (await importFile()).default as Item[];
}

export const CATALOGUE_LOADERS: Localized<ListLoader<CatalogueEntry>> = {
  en: createLoader(() => import('@arzi/content/guide/catalogue.en.json')),
  hi: createLoader(() => import('@arzi/content/guide/catalogue.hi.json')),
};

export const ARTICLE_LOADERS: Record<Topic, Localized<ListLoader<Article>>> = {
  act: {
    en: createLoader(() => import('@arzi/content/guide/articles/act.en.json')),
    hi: createLoader(() => import('@arzi/content/guide/articles/act.hi.json')),
  },
  drafting: {
    en: createLoader(() => import('@arzi/content/guide/articles/drafting.en.json')),
    hi: createLoader(() => import('@arzi/content/guide/articles/drafting.hi.json')),
  },
  appeals: {
    en: createLoader(() => import('@arzi/content/guide/articles/appeals.en.json')),
    hi: createLoader(() => import('@arzi/content/guide/articles/appeals.hi.json')),
  },
  decisions: {
    en: createLoader(() => import('@arzi/content/guide/articles/decisions.en.json')),
    hi: createLoader(() => import('@arzi/content/guide/articles/decisions.hi.json')),
  },
  authorities: {
    en: createLoader(() => import('@arzi/content/guide/articles/authorities.en.json')),
    hi: createLoader(() => import('@arzi/content/guide/articles/authorities.hi.json')),
  },
  deadlines: {
    en: createLoader(() => import('@arzi/content/guide/articles/deadlines.en.json')),
    hi: createLoader(() => import('@arzi/content/guide/articles/deadlines.hi.json')),
  },
};
