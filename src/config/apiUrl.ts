const LOOPBACK_HOSTNAME = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1\])$/;

/**
 * Validates `EXPO_PUBLIC_API_URL` at build time. A development build may omit it, and then runs
 * without the features that need the server.
 */
export function parseApiUrl(setting: string | undefined, isRelease: boolean): string | undefined {
  const apiUrl = setting?.trim() ?? '';
  if (!apiUrl && !isRelease) return undefined;
  const url = URL.canParse(apiUrl) ? new URL(apiUrl) : undefined;
  if (isRelease && (url?.protocol !== 'https:' || LOOPBACK_HOSTNAME.test(url.hostname))) {
    throw new Error('A release build requires EXPO_PUBLIC_API_URL, a non-loopback https:// URL');
  }
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new Error('EXPO_PUBLIC_API_URL must be an http:// or https:// URL');
  }
  return url.href;
}
