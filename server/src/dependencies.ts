import { AI_TIMEOUT_MS } from '@arzi/core/api/ai';
import { LIVE_SEARCH_TIMEOUT_MS } from '@arzi/core/api/search';

import type { Config } from './config';
import type { Content } from './content/content';
import { createDatabase, type Database } from './database/connection';
import { createMailer, type Mailer } from './mail/mailer';

/** Detection takes up to twice this, which must stay below the upload queue's timeout. */
const UPLOAD_STALL_TIMEOUT_MS = 15_000;

export interface Dependencies {
  config: Config;
  content: Content;
  /** The server closes it when it is closed itself. */
  database: Database;
  mailer: Mailer;
  getCurrentTime: () => Date;
  aiTimeoutMs: number;
  wikiTimeoutMs: number;
  uploadStallTimeoutMs: number;
  /** Standard output when absent. */
  logStream?: { write: (line: string) => void };
}

/** Opens no connection: the database and the mail server are reached on first use. */
export function createDependencies(config: Config, content: Content): Dependencies {
  return {
    config,
    content,
    database: createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    getCurrentTime: () => new Date(),
    aiTimeoutMs: AI_TIMEOUT_MS,
    wikiTimeoutMs: LIVE_SEARCH_TIMEOUT_MS,
    uploadStallTimeoutMs: UPLOAD_STALL_TIMEOUT_MS,
  };
}
