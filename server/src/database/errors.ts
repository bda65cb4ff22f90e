import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/**
 * SQLSTATE prefixes: connection exception, read-only standby, invalid authorisation, unknown
 * database, undefined table (not migrated), insufficient resources, operator intervention.
 */
const UNAVAILABLE_STATE_PATTERN = /^(08|25006|28|3D|42P01|53|57)/;
const FOREIGN_KEY_VIOLATION = '23503';

function getSqlState({ cause }: DrizzleQueryError): string | undefined {
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** A query error without an SQLSTATE is a network failure or a timeout. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const sqlState = getSqlState(error);
  return sqlState === undefined || UNAVAILABLE_STATE_PATTERN.test(sqlState);
}

/** Every foreign key refers to `users`, so a violation means a deletion during the request. */
export function isDeletedUserReference(error: unknown): boolean {
  return error instanceof DrizzleQueryError && getSqlState(error) === FOREIGN_KEY_VIOLATION;
}
