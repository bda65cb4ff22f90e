// An ES module, like the production entry, so that both load the same builds of their dependencies.
import closeWithGrace from 'close-with-grace';

import { buildServer } from '../server/src/buildServer';
import { parseConfig } from '../server/src/config';
import { loadContent } from '../server/src/content/loadContent';
import { createDependencies } from '../server/src/dependencies';
import { ERROR_TRIGGER, startAiStandIn } from './backend/aiStandIn';
import { describeDatabaseError, prepareDatabase } from './backend/databases';
import { createServerEnvironment } from './backend/environment';
import { startInbox } from './backend/inbox';
import { startWikiStandIn } from './backend/wikiStandIn';
import * as devConfig from './config';

const SHUTDOWN_TIMEOUT_MS = 2_000;

async function startBackend(): Promise<void> {
  const [inbox, ai, wiki] = await Promise.all([
    startInbox({
      httpPort: devConfig.INBOX_PORT,
      smtpPort: devConfig.SMTP_PORT,
      onMessage: ({ to, subject, code }) => console.log(`Mail to ${to}: ${subject} ${code ?? ''}`),
    }),
    startAiStandIn(devConfig.AI_PORT),
    startWikiStandIn(devConfig.WIKI_PORT),
    prepareDatabase(devConfig.DATABASE_URL).catch((error: unknown) => {
      console.warn(
        `${describeDatabaseError(error)} Until a restart, only features without an account work.`,
      );
    }),
  ]);

  const config = parseConfig({
    LOG_LEVEL: 'warn',
    ...process.env,
    ...createServerEnvironment({
      databaseUrl: devConfig.DATABASE_URL,
      publicUrl: devConfig.API_URL,
      smtpUrl: inbox.smtpUrl,
      aiUrl: ai.url,
      wikiUrl: wiki.url,
    }),
  });
  const server = await buildServer(createDependencies(config, loadContent()));
  const url = await server.listen({ host: devConfig.API_HOST, port: devConfig.API_PORT });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([server, inbox, ai, wiki].map((service) => service.close()));
  });
  console.log(`API: ${url}`);
  console.log(`Inbox with sign-in codes: ${inbox.url}`);
  console.log(
    `AI answers are canned. Text that contains ${ERROR_TRIGGER} makes the provider fail.`,
  );
}

startBackend().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
