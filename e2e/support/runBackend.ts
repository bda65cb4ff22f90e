// Runs the development server on a temporary database, and drops the database when the server exits.
import { fork } from 'node:child_process';
import { once } from 'node:events';

import { createTemporaryDatabase } from '../../dev/backend/databases';

async function runBackend() {
  const database = await createTemporaryDatabase();
  const server = fork('dev/server.mts', { env: { ...process.env, DATABASE_URL: database.url } });
  // Playwright signals the whole process group. This process must outlive the server.
  process.on('SIGTERM', () => {});
  [process.exitCode] = await once(server, 'exit');
  await database.dropDatabase();
}

runBackend().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
