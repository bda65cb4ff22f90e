import { escape } from 'html-escaper';

import { renderHtmlDocument } from '../htmlDocument';
import type { Language } from '../language';
import type { Letter } from '../letters/letter';
import { LETTER_STYLES, renderLetterElement } from '../letters/renderHtml';

export interface Annexure {
  /** Such as "Annexure 3". */
  label: string;
  title: string;
  caption: string;
  date: string;
  /** Absent for a document that the index lists but the file does not contain. */
  content?: { letter: Letter } | { photoUri: string };
}

export interface ChronologyRow {
  date: string;
  title: string;
  details: string[];
  annexureLabels: string[];
}

type Label =
  | 'heading'
  | 'index'
  | 'chronology'
  | 'notes'
  | 'part'
  | 'description'
  | 'date'
  | 'event'
  | 'documents';

/** All text is plain, and already in `language`. */
export interface CaseFile {
  language: Language;
  labels: Record<Label, string>;
  title: string;
  facts: { label: string; value: string }[];
  chronology: ChronologyRow[];
  annexures: Annexure[];
  notes: { date: string; text: string }[];
  footnote: string;
}

const STYLES = `${LETTER_STYLES}
body {
  font: 10.5pt/1.5 Roboto, 'Helvetica Neue', Arial, 'Noto Sans Devanagari', 'Kohinoor Devanagari', sans-serif;
  overflow-wrap: anywhere;
}
h1 { margin: 0 0 10pt; font-size: 18pt; }
h2 { margin: 18pt 0 6pt; font-size: 13pt; }
p { margin: 0; white-space: pre-wrap; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { break-inside: avoid; }
th, td { padding: 5pt 8pt 5pt 0; border-bottom: 0.5pt solid #999; text-align: left; vertical-align: top; }
thead th { border-bottom: 1pt solid #000; }
tr > :first-child { width: 24%; }
tr > :nth-child(3) { width: 20%; }
.strong { font-weight: bold; }
.caption { color: #444; font-size: 9.5pt; }
.footnote { margin-top: 14pt; color: #444; font-size: 9pt; }
.page { page-break-before: always; }
.page h2 { margin: 0; }
.page header { margin-bottom: 10pt; padding-bottom: 4pt; border-bottom: 1pt solid #000; }
img { display: block; max-width: 100%; max-height: 210mm; margin: 0 auto; }
`;

function renderText(text: string, className = 'text'): string {
  return text && `<p class="${className}">${escape(text)}</p>`;
}

/** The cells of `rows` are HTML. */
function renderTable(headings: string[], rows: string[][]): string {
  const head = headings.map((heading) => `<th>${escape(heading)}</th>`).join('');
  const body = rows.map((cells) => `<tr>${cells.map((cell) => `<td>${cell}</td>`).join('')}</tr>`);
  return `<table>${head && `<thead><tr>${head}</tr></thead>`}<tbody>${body.join('\n')}</tbody></table>`;
}

function renderPage(heading: string, caption: string, contentHtml: string): string {
  const header = `<header><h2>${escape(heading)}</h2>${renderText(caption, 'caption')}</header>`;
  return `<section class="page">${header}${contentHtml}</section>`;
}

function renderIndex({ labels, chronology, annexures, notes }: CaseFile): string {
  const rows = annexures.map(({ label, title, caption, date }) => [
    renderText(label),
    renderText(title, 'strong') + renderText(caption, 'caption'),
    renderText(date),
  ]);
  if (chronology.length > 0) rows.unshift(['–', renderText(labels.chronology, 'strong'), '']);
  if (notes.length > 0) rows.push(['–', renderText(labels.notes, 'strong'), '']);
  const table = renderTable([labels.part, labels.description, labels.date], rows);
  return `<h2>${escape(labels.index)}</h2>${table}`;
}

function renderChronology({ labels, title, chronology }: CaseFile): string {
  if (chronology.length === 0) return '';
  const rows = chronology.map((row) => [
    renderText(row.date),
    renderText(row.title, 'strong') + renderText(row.details.join('\n'), 'caption'),
    renderText(row.annexureLabels.join('\n')),
  ]);
  const table = renderTable([labels.date, labels.event, labels.documents], rows);
  return renderPage(labels.chronology, title, table);
}

function renderAnnexure({ label, title, caption, date, content }: Annexure): string {
  if (!content) return '';
  const html =
    'letter' in content
      ? renderLetterElement(content.letter)
      : `<img alt="${escape(title)}" src="${escape(content.photoUri)}">`;
  return renderPage(label, [title, caption, date].filter(Boolean).join(' · '), html);
}

function renderNotes({ labels, title, notes }: CaseFile): string {
  if (notes.length === 0) return '';
  const rows = notes.map(({ date, text }) => [renderText(date), renderText(text)]);
  return renderPage(labels.notes, title, renderTable([], rows));
}

/** A self-contained A4 document, which loads nothing. All text is escaped. */
export function renderCaseFileHtml(caseFile: CaseFile): string {
  const { language, labels, title, facts, annexures, footnote } = caseFile;
  const factRows = facts
    .filter(({ value }) => value.trim())
    .map(({ label, value }) => [renderText(label), renderText(value, 'strong')]);
  const bodyHtml = `${renderText(labels.heading, 'caption')}
<h1>${escape(title)}</h1>
${renderTable([], factRows)}
${renderIndex(caseFile)}
${renderText(footnote, 'footnote')}
${renderChronology(caseFile)}
${annexures.map(renderAnnexure).join('\n')}
${renderNotes(caseFile)}`;
  return renderHtmlDocument({ language, styles: STYLES, bodyHtml });
}
