import Fastify from 'fastify';

import { listenOnLoopback, sendStandInPage, type StandIn } from './standIn';

interface WikiPage {
  id: string;
  heading: string;
  text: string;
}

const PAGES: WikiPage[] = [
  {
    id: 'guide:first_appeal',
    heading: 'Preparing for a first appeal hearing',
    text: 'Take your request, the postal receipt and the reply, if one came. Ask for the order in writing.',
  },
  {
    id: 'guide:no_reply',
    heading: 'When the PIO does not reply',
    text: 'Save the delivery record of your request. It proves the deadline in a first appeal or a second appeal.',
  },
  {
    id: 'guide:postal_order',
    heading: 'Paying the fee by postal order',
    text: 'Keep the counterfoil, and write the number of the postal order in your RTI request.',
  },
  {
    id: 'hi:pratham_appeal',
    heading: 'प्रथम अपील की सुनवाई की तैयारी',
    text: 'अपना आवेदन, डाक की रसीद और मिला हुआ जवाब साथ ले जाएँ। आदेश लिखित में माँगें।',
  },
  {
    id: 'hi:postal_order',
    heading: 'पोस्टल ऑर्डर से शुल्क देना',
    text: 'अधपन्ना सँभालकर रखें और सूचना के आवेदन में पोस्टल ऑर्डर का नंबर लिखें।',
  },
];

/** As in DokuWiki, every term must match a whole word, or a prefix if it ends in `*`. */
function matchesQuery({ heading, text }: WikiPage, query: string): boolean {
  const words = `${heading} ${text}`.toLowerCase().split(/[\s.,।]+/);
  return query
    .toLowerCase()
    .split(' ')
    .every((term) =>
      words.some((word) =>
        term.endsWith('*') ? word.startsWith(term.slice(0, -1)) : word === term,
      ),
    );
}

function renderItem({ id, heading, text }: WikiPage, baseUrl: string): string {
  return `<item><title>${id}</title><link>${baseUrl}/doku.php?id=${id}</link>
<description>${heading}\n\n${text}</description></item>`;
}

/** Serves DokuWiki's search feed and page view over a few fixed pages. */
export function startWikiStandIn(port = 0): Promise<StandIn> {
  const server = Fastify({ forceCloseConnections: true });

  server.get<{ Querystring: { q?: string } }>('/feed.php', ({ query }, reply) => {
    const pages = PAGES.filter((page) => matchesQuery(page, query.q ?? ''));
    const items = pages.map((page) => renderItem(page, server.listeningOrigin));
    return reply.type('application/xml; charset=utf-8').send(`<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0"><channel><title>Development wiki</title>${items.join('')}</channel></rss>`);
  });

  server.get<{ Querystring: { id?: string } }>('/doku.php', ({ query }, reply) => {
    const page = PAGES.find(({ id }) => id === query.id);
    return page
      ? sendStandInPage(reply, page.heading, `<p>${page.text}</p>`)
      : reply.callNotFound();
  });

  return listenOnLoopback(server, port);
}
