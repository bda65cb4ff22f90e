export const LOOPBACK_HOST = '127.0.0.1';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/arzi';

/** The API's bind address. The stand-ins stay on loopback, since the inbox shows sign-in codes. */
export const API_HOST = process.env.HOST || LOOPBACK_HOST;

export const API_PORT = Number(process.env.PORT || 3000);

/** The stand-ins follow the API, so PORT alone moves a whole backend. With 0, all take free ports. */
function resolvePort(override: string | undefined, offset: number): number {
  return Number(override || (API_PORT && API_PORT + offset));
}

export const INBOX_PORT = resolvePort(process.env.INBOX_PORT, 1);
export const SMTP_PORT = resolvePort(process.env.SMTP_PORT, 2);
export const AI_PORT = resolvePort(process.env.AI_PORT, 3);
export const WIKI_PORT = resolvePort(process.env.WIKI_PORT, 4);

export const API_URL = process.env.PUBLIC_URL || `http://${LOOPBACK_HOST}:${API_PORT}`;
