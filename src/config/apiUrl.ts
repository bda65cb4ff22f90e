const LOOPBACK_HOSTNAME = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1\])$/;

/**
 * Validates `EXPO_PUBLIC_API_URL` at build time. Any build but a release may omit it, and then runs
 * without the features that need the server.
 */
export function validateApiUrl(apiUrl: string | undefined, isRelease: boolean): void {
  if (!apiUrl && !isRelease) return;
  const url = apiUrl && !/\s/.test(apiUrl) && URL.canParse(apiUrl) ? new URL(apiUrl) : undefined;
  if (isRelease && (url?.protocol !== 'https:' || LOOPBACK_HOSTNAME.test(url.hostname))) {
    throw new Error('A release build requires EXPO_PUBLIC_API_URL, a non-loopback https:// URL');
  }
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new Error('EXPO_PUBLIC_API_URL must be an http:// or https:// URL');
  }
}
