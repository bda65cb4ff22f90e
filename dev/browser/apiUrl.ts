/**
 * `npm run dev` sets the variable. The `apiUrl` entry of localStorage overrides it, so that one web
 * export works with a server on any port. With neither, the app runs without a server.
 */
export function getBrowserApiUrl(): string | undefined {
  return localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
}
