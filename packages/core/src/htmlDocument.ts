import { escape } from 'html-escaper';

import type { Language } from './language';

interface HtmlDocument {
  language: Language;
  /** Plain text. */
  title?: string;
  styles: string;
  /** Markup in which the caller has escaped every value. */
  bodyHtml: string;
  /** Further elements of `<head>`. */
  headHtml?: string;
}

export function renderHtmlDocument({
  language,
  title,
  styles,
  bodyHtml,
  headHtml = '',
}: HtmlDocument): string {
  const titleHtml = title !== undefined ? `<title>${escape(title)}</title>` : '';
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${headHtml}${titleHtml}<style>${styles}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
