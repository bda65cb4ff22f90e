/** The first of ten consecutive loopback ports that the browser tests may use. */
export const WEB_PORT = Number(process.env.E2E_PORT ?? 4310);
/** The development server puts its stand-ins on the four ports after this one. */
export const API_PORT = WEB_PORT + 1;

export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const INBOX_URL = `http://127.0.0.1:${API_PORT + 1}`;
