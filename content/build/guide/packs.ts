import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { CalendarDate } from '@arzi/core/dates/calendarDate';
import type { Article } from '@arzi/core/guide/article';
import type { PackFile, PackManifestEntry } from '@arzi/core/guide/pack';
import { type Localized, mapLanguages } from '@arzi/core/language';

import { type BuildContext, writeOutput } from '../files';

export interface PackSource extends Omit<PackFile, 'version' | 'articles'> {
  /** When the pack's own text last changed. */
  updatedAt: CalendarDate;
  articles: Localized<Article>[];
}

function writePack(context: BuildContext, source: PackSource): PackManifestEntry {
  const { id, title, description, articles, book } = source;
  const dates = [source.updatedAt, ...articles.map((article) => article.en.updatedAt)];
  const version = Math.max(...dates.map((date) => Number(date.slice(0, 10).replaceAll('-', ''))));
  const header = { id, version, title, description };
  const outputPath = `packs/${id}.json`;
  writeOutput(context, outputPath, {
    ...header,
    articles: mapLanguages((language) => articles.map((article) => article[language])),
    book,
  } satisfies PackFile);

  const bytes = readFileSync(path.join(context.outputDirectory, outputPath));
  return {
    ...header,
    kind: book ? 'book' : 'articles',
    articleCount: articles.length,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}

/** Writes each pack and the manifest. Call it once per build, with all packs. */
export function writePacks(context: BuildContext, sources: PackSource[]): void {
  writeOutput(
    context,
    'packs/manifest.json',
    sources.map((source) => writePack(context, source)),
  );
}
