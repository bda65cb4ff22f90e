import closeWithGrace from 'close-with-grace';

import { AI_TIMEOUT_MS } from '@arzi/core/api/ai';

import { buildServer } from './buildServer';
import { ConfigError, parseConfig } from './config';
import { loadContent } from './content/loadContent';
import { migrateDatabase } from './database/migrate';
import { createDependencies } from './dependencies';

const SHUTDOWN_TIMEOUT_MS = AI_TIMEOUT_MS + 5_000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  await migrateDatabase(config.DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`DATABASE_URL: migration failed: ${error.message || error.code}`);
  });
  const server = await buildServer(createDependencies(config, loadContent()));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    server.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await server.close();
  });
  await server.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
    throw new ConfigError(`HOST and PORT: ${error.message}`);
  });
}

try {
  await startServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
