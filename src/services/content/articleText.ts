import type { Article } from '@arzi/core/guide/article';
import MarkdownIt, { type Token } from 'markdown-it';

const SEPARATORS: Partial<Record<string, string>> = {
  softbreak: '\n',
  hardbreak: '\n',
  heading_close: '\n',
  paragraph_close: '\n\n',
  bullet_list_close: '\n',
  ordered_list_close: '\n',
  th_close: ' | ',
  td_close: ' | ',
  tr_close: '\n',
  table_close: '\n',
};

function getTokenText({ type, children, content, info, markup, hidden }: Token): string {
  if (children) return children.map(getTokenText).join('');
  if (type === 'list_item_open') return `${info}${markup} `;
  if (type === 'paragraph_close' && hidden) return '\n';
  return SEPARATORS[type] ?? content;
}

/** The title and body without markup or link targets. */
export function getArticleText({ title, body }: Pick<Article, 'title' | 'body'>): string {
  const bodyText = new MarkdownIt().parse(body, {}).map(getTokenText).join('');
  return `${title}\n\n${bodyText.replaceAll(' | \n', '\n').trim()}`;
}
