import { escape } from 'html-escaper';

import type { Certificate } from '../api/certificates';
import { renderHtmlDocument } from '../htmlDocument';
import type { Language } from '../language';
import { renderQrSvg } from './qrCode';

/** A name longer than this is set in a smaller size. */
export const LONG_NAME_LENGTH = 36;

/** The translated text of a certificate, shared by its screen and its PDF. */
export type CertificateText = Record<
  | 'issuer'
  | 'heading'
  | 'beforeName'
  | 'beforeCourse'
  | 'courseTitle'
  | 'date'
  | 'codeLabel'
  | 'codeHint'
  | 'disclaimer',
  string
>;

// No text relies on a background colour, which a print renderer may omit.
const STYLES = `
@page { size: A4; margin: 20mm; }
body {
  margin: 0; color: #3A4844; background: #fff; overflow-wrap: anywhere;
  font: 13pt/1.5 Roboto, 'Helvetica Neue', Arial, 'Noto Sans Devanagari', 'Kohinoor Devanagari', sans-serif;
}
main {
  box-sizing: border-box; min-height: 250mm; padding: 10mm; border: 6pt double #346556; text-align: center;
  display: flex; flex-direction: column; justify-content: space-between; gap: 14pt;
}
h1, p { margin: 0; }
h1, .issuer, .course { color: #346556; font-weight: bold; }
h1, .issuer, .label { text-transform: uppercase; letter-spacing: 0.14em; }
:lang(hi) { letter-spacing: 0 !important; }
h1 { font-size: 13pt; }
.issuer { font-size: 26pt; }
.seal { width: 24mm; margin-top: 14pt; }
.name { margin: 6pt 0; color: #0D0F0E; font-size: 32pt; font-weight: bold; overflow: hidden; }
.name.long { font-size: 18pt; }
hr { width: 48pt; margin: 0 auto 14pt; border: 0; border-top: 2.5pt solid #346556; }
.course { font-size: 21pt; }
.verification {
  display: flex; align-items: center; gap: 8pt; padding: 6pt; text-align: left; font-size: 10pt;
  border: 1pt solid #86918C; border-radius: 8pt;
}
.verification svg { flex: none; width: 38mm; height: 38mm; }
.code { color: #0D0F0E; font-size: 18pt; font-weight: bold; }
a { color: #346556; font-size: 9pt; }
.disclaimer { margin-top: 12pt; font-size: 10pt; }
`;

const SEAL = `<svg class="seal" viewBox="0 0 64 64" aria-hidden="true">
<circle cx="32" cy="32" r="32" fill="#FEF3C7"/>
<path d="M24 35l-5 15 7-2 4 5 2-10 2 10 4-5 7 2-5-15z" fill="#92400E"/>
<circle cx="32" cy="26" r="14" fill="#92400E" stroke="#FEF3C7" stroke-width="2"/>
<path d="M26 26l4.5 4.5 8-9" fill="none" stroke="#FEF3C7" stroke-width="3"/>
</svg>`;

/** A self-contained, one-page A4 document, which loads nothing. All text is escaped. */
export function renderCertificateHtml(
  { holderName, verifyCode, verifyUrl }: Certificate,
  text: CertificateText,
  language: Language,
): string {
  const bodyHtml = `<main>
<header><p class="issuer">${escape(text.issuer)}</p><h1>${escape(text.heading)}</h1>${SEAL}</header>
<section>
<p>${escape(text.beforeName)}</p>
<p class="name${holderName.length > LONG_NAME_LENGTH ? ' long' : ''}" dir="auto">${escape(holderName)}</p>
<hr>
<p>${escape(text.beforeCourse)}</p>
<p class="course">${escape(text.courseTitle)}</p>
<p>${escape(text.date)}</p>
</section>
<footer>
<div class="verification">${renderQrSvg(verifyUrl)}<div>
<p class="label">${escape(text.codeLabel)}</p>
<p class="code">${escape(verifyCode)}</p>
<p>${escape(text.codeHint)}</p>
<a href="${escape(verifyUrl)}">${escape(verifyUrl)}</a>
</div></div>
<p class="disclaimer">${escape(text.disclaimer)}</p>
</footer>
</main>`;
  return renderHtmlDocument({ language, title: text.heading, styles: STYLES, bodyHtml });
}
