import { parseArticleLink } from '@arzi/core/guide/article';
import MarkdownIt from 'markdown-it';
import type { z } from 'zod';

import { type BuildContext, ContentError, parseYamlSource, readSource } from '../files';

const WORDS_PER_MINUTE = 160;

/** Parses HTML and every link scheme, so that `validateMarkdown` can reject them. */
const parser = new MarkdownIt({ html: true });
parser.validateLink = () => true;

export interface MarkdownSource<FrontMatter> {
  frontMatter: FrontMatter;
  body: string;
}

export function readMarkdownSource<FrontMatter>(
  context: BuildContext,
  sourcePath: string,
  schema: z.ZodType<FrontMatter>,
): MarkdownSource<FrontMatter> {
  const [, yaml, body] =
    /^---\r?\n(.*?)\r?\n---\s+(\S.*)$/s.exec(readSource(context, sourcePath).trim()) ?? [];
  if (!yaml || !body) {
    throw new ContentError(sourcePath, 'Expected front matter between two --- lines, then a body');
  }
  return { frontMatter: parseYamlSource(sourcePath, yaml, schema), body };
}

/** Rejects images, raw HTML and any link that is not `article:<id>` with an id in `articleIds`. */
export function validateMarkdown(
  sourcePath: string,
  markdown: string,
  articleIds: ReadonlySet<string>,
): void {
  for (const token of parser.parse(markdown, {}).flatMap((block) => block.children ?? block)) {
    if (token.type === 'image') throw new ContentError(sourcePath, 'Images are not supported');
    if (token.type.startsWith('html_')) {
      throw new ContentError(sourcePath, `Raw HTML is not supported: ${token.content.trim()}`);
    }
    if (token.type !== 'link_open') continue;
    const url = String(token.attrGet('href'));
    if (!articleIds.has(parseArticleLink(url) ?? '')) {
      throw new ContentError(sourcePath, `Broken link "${url}"; expected article:<existing id>`);
    }
  }
}

/** `markdown` with each link replaced by its label. */
export function removeLinkTargets(markdown: string): string {
  return markdown.replace(/\[([^\]]*)\]\(article:[^)]*\)/g, '$1');
}

export function estimateReadingMinutes(markdown: string): number {
  return Math.ceil(markdown.split(/\s+/).length / WORDS_PER_MINUTE);
}
