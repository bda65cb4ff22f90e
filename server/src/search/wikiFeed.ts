import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { type LiveResult, liveResultSchema } from '@arzi/core/api/search';

const MAX_RESULT_COUNT = 20;
const MAX_TITLE_LENGTH = 200;
const MAX_SUMMARY_LENGTH = 300;

const parser = new XMLParser({
  parseTagValue: false,
  htmlEntities: true,
  isArray: (tagName) => tagName === 'item',
});

const feedSchema = z.object({
  rss: z.object({ channel: z.object({ item: z.array(z.unknown()).default([]) }) }),
});

const itemSchema = z.object({
  title: z.string().min(1),
  link: liveResultSchema.shape.url.max(2_000),
  description: z.string().default(''),
});

function shortenText(text: string, maxLength: number): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const shortLine = line.length > maxLength ? `${line.slice(0, maxLength - 1)}…` : line;
  return shortLine.replace(/\p{Cs}/gu, '');
}

function toLiveResult({ title, link, description }: z.infer<typeof itemSchema>): LiveResult {
  const [firstLine = '', ...otherLines] = description.split('\n').map((line) => line.trim());
  // Unless the wiki sets `useheading`, `title` is the page id and the heading starts `description`.
  const heading = title.includes(' ') ? title : firstLine || title;
  const summary = heading === firstLine ? otherLines.join(' ') : description;
  return {
    id: link,
    title: shortenText(heading, MAX_TITLE_LENGTH),
    summary: shortenText(summary, MAX_SUMMARY_LENGTH),
    url: link,
  };
}

/** Throws unless `xml` is a well-formed RSS feed. Skips repeated items and those without a web link. */
export function parseWikiFeed(xml: string): LiveResult[] {
  const resultsByLink = new Map<string, LiveResult>();
  for (const entry of feedSchema.parse(parser.parse(xml, true)).rss.channel.item) {
    const item = itemSchema.safeParse(entry).data;
    if (item) resultsByLink.set(item.link, toLiveResult(item));
    if (resultsByLink.size === MAX_RESULT_COUNT) break;
  }
  return [...resultsByLink.values()];
}
