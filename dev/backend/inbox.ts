import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import Fastify from 'fastify';
import { escape as escapeHtml } from 'html-escaper';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../config';
import { listenOnLoopback, sendStandInPage, type StandIn } from './standIn';

interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

export interface Inbox extends StandIn {
  smtpUrl: string;
  /** Newest first. `GET /messages?to=` answers with the same list. */
  listMessages: (to?: string) => InboxMessage[];
}

interface InboxOptions {
  httpPort?: number;
  smtpPort?: number;
  onMessage?: (message: InboxMessage) => void;
}

function renderMessage({ to, subject, text, code }: InboxMessage): string {
  return `<hr><h2>${escapeHtml(subject)}</h2><p>To: ${escapeHtml(to)}</p>
<code>${code ?? ''}</code><pre>${escapeHtml(text)}</pre>`;
}

/** An SMTP server that keeps every message in memory, and a web page that lists them. */
export async function startInbox(options: InboxOptions = {}): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const listMessages = (to?: string): InboxMessage[] =>
    messages.filter((message) => !to || message.to === to);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const message = { to, subject, text, code: /^\d{6}$/m.exec(text)?.[0] ?? null };
        messages.unshift(message);
        options.onMessage?.(message);
        done();
      }, done);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Inbox: ${error.message}`));
  const listener = smtpServer.listen(options.smtpPort ?? 0, LOOPBACK_HOST);
  await once(listener, 'listening');

  const httpServer = Fastify({ forceCloseConnections: true });
  httpServer.get('/', (_request, reply) => {
    const listHtml = messages.map(renderMessage).join('') || '<p>No mail yet.</p>';
    return sendStandInPage(reply.header('Refresh', '5'), 'Development inbox', listHtml);
  });
  httpServer.get<{ Querystring: { to?: string } }>('/messages', ({ query }) =>
    listMessages(query.to),
  );
  const page = await listenOnLoopback(httpServer, options.httpPort ?? 0);

  return {
    url: page.url,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    listMessages,
    async close() {
      await page.close();
      await new Promise<void>((resolve) => smtpServer.close(() => resolve()));
    },
  };
}
