import type { FastifyReply } from 'fastify';
import { escape as escapeHtml } from 'html-escaper';

import { renderHtmlDocument } from '@arzi/core/htmlDocument';
import { type Language, LANGUAGE_NAMES, LANGUAGES, type Localized } from '@arzi/core/language';

import { PAGE_STYLES } from './pageStyles';

/** The pages run no script and load nothing. */
export const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'unsafe-inline'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

const FOOTERS: Localized = {
  en: 'Arzi is an independent, unofficial guide to the Right to Information Act. It is not tied to any government body.',
  hi: 'अर्ज़ी ऐप सूचना का अधिकार अधिनियम की एक स्वतंत्र, गैर-सरकारी मार्गदर्शिका है। इसका किसी सरकारी संस्था से संबंध नहीं है।',
};

export const UNAVAILABLE_MESSAGES: Localized = {
  en: 'This service is not available right now. Try again in a few minutes.',
  hi: 'यह सेवा अभी उपलब्ध नहीं है। कुछ मिनट बाद फिर कोशिश करें।',
};

export interface Page {
  language: Language;
  title: string;
  /** Markup in which the caller has escaped every value. */
  bodyHtml: string;
}

export function sendPage(reply: FastifyReply, { language, title, bodyHtml }: Page): FastifyReply {
  const languageLinks = LANGUAGES.filter((code) => code !== language).map(
    (code) => `<a href="?lang=${code}" lang="${code}">${LANGUAGE_NAMES[code]}</a>`,
  );
  const html = renderHtmlDocument({
    language,
    title: `${title} · Arzi`,
    styles: PAGE_STYLES,
    headHtml: '<meta name="robots" content="noindex">',
    bodyHtml: `<header><strong>Arzi</strong><nav>${languageLinks.join(' ')}</nav></header>
<main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
<footer>${FOOTERS[language]}</footer>`,
  });
  reply.helmet();
  return reply.type('text/html; charset=utf-8').header('Cache-Control', 'no-store').send(html);
}
