export const TOPICS = [
  'act',
  'drafting',
  'appeals',
  'decisions',
  'authorities',
  'deadlines',
] as const;
export type Topic = (typeof TOPICS)[number];

export const SOURCE_KINDS = ['portal', 'law', 'commission', 'department'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

/** Highest first. */
export const FORUMS = ['supremeCourt', 'highCourt', 'commission'] as const;
export type Forum = (typeof FORUMS)[number];

export const ARTICLE_ACTIONS = [
  'draftRequest',
  'draftAppeal',
  'calculateDeadline',
  'openCases',
] as const;
export type ArticleAction = (typeof ARTICLE_ACTIONS)[number];

/** The Act's top-level section numbers. */
export const SECTIONS = Array.from({ length: 31 }, (_, index) => String(index + 1));

export interface SourceRef {
  label: string;
  url: string;
  kind: SourceKind;
}

export interface Decision {
  forum: Forum;
  court: string;
  caseName: string;
  /** `YYYY-MM-DD`, or `YYYY` where only the year is confirmed. */
  decidedOn: string;
  /** The case number where the decision is unreported; absent where neither is known. */
  citation?: string;
}

/** What a list needs of an article, in one language. Every entry is bundled. */
export interface CatalogueEntry {
  id: string;
  topic: Topic;
  title: string;
  summary: string;
  /** One or two top-level section numbers, the most important first. */
  sections: string[];
  readingMinutes: number;
  /** The pack that holds the body; absent when the body is bundled. */
  packId?: string;
  decision?: Decision;
}

/** A whole article in one language. */
export interface Article extends CatalogueEntry {
  /** Markdown whose links all have the form `article:<id>`. */
  body: string;
  sources: SourceRef[];
  relatedIds: string[];
  action: ArticleAction;
  /** ISO 8601 instant. */
  updatedAt: string;
  origin: 'curated' | 'live';
}

/** The id in an `article:<id>` link, or undefined for any other `url`. */
export function parseArticleLink(url: string): string | undefined {
  return /^article:(.+)$/.exec(url)?.[1];
}
