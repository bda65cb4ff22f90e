import { migrateDatabase } from '../../server/src/database/migrate';
import { startAiStandIn } from './aiStandIn';
import { createTemporaryDatabase } from './databases';
import { createServerEnvironment, type ServerEnvironment } from './environment';
import { type Inbox, startInbox } from './inbox';
import { startWikiStandIn } from './wikiStandIn';

export interface TemporaryServices {
  /** The variables of a server that uses these services. */
  environment: ServerEnvironment;
  inbox: Inbox;
  close: () => Promise<void>;
}

/** A migrated temporary database and the stand-ins on free ports, for a test or benchmark. */
export async function startTemporaryServices(): Promise<TemporaryServices> {
  const database = await createTemporaryDatabase();
  await migrateDatabase(database.url);
  const [inbox, ai, wiki] = await Promise.all([startInbox(), startAiStandIn(), startWikiStandIn()]);
  return {
    environment: createServerEnvironment({
      databaseUrl: database.url,
      publicUrl: 'https://api.arzi.test',
      smtpUrl: inbox.smtpUrl,
      aiUrl: ai.url,
      wikiUrl: wiki.url,
    }),
    inbox,
    async close() {
      await Promise.all([inbox.close(), ai.close(), wiki.close(), database.dropDatabase()]);
    },
  };
}
