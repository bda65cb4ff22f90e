import { eq } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { users } from '../database/schema';

export async function hasAccount(database: Database, userId: string): Promise<boolean> {
  return (await database.$count(users, eq(users.id, userId))) > 0;
}

/** Cascades to sessions, progress and certificates. */
export async function deleteAccount(database: Database, email: string): Promise<void> {
  await database.delete(users).where(eq(users.email, email));
}
