const POLL_INTERVAL_MS = 500;

/**
 * For a computer without a network, where the browser reports offline although the development
 * server is reachable. Requests to the page's origin fail only when offline mode is emulated.
 */
export function watchLoopbackConnection(listener: (isOnline: boolean) => void): void {
  function probeOrigin(): void {
    fetch('/', { method: 'HEAD', cache: 'no-store' }).then(
      () => listener(true),
      () => listener(false),
    );
  }
  probeOrigin();
  setInterval(probeOrigin, POLL_INTERVAL_MS);
}
