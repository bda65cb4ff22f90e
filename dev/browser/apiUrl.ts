import { API_URL } from '../config';

/**
 * `npm run dev` sets the variable. The `apiUrl` entry of localStorage overrides it, so that one web
 * export works with a server on any port.
 */
export function getBrowserApiUrl(): string {
  return localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? API_URL;
}
