import { WEB_URL } from './addresses';

/**
 * Records every HTTP request and WebSocket of the page's browser context as `{ method, url, headers,
 * body }`. Routing is used because the `request` event omits the files of a multipart body.
 */
export async function recordTraffic(page) {
  const requests = [];
  page.on('websocket', (socket) => requests.push({ method: 'WEBSOCKET', url: socket.url() }));
  await page.context().route('**', (route, request) => {
    requests.push({
      method: request.method(),
      url: request.url(),
      headers: request.headers(),
      body: request.postDataBuffer(),
    });
    return route.continue();
  });
  return requests;
}

/** `METHOD url` of each request, except the downloads of the app's own files. */
export function listRemoteRequests(requests) {
  return requests
    .filter(({ method, url }) => !(method === 'GET' && url.startsWith(`${WEB_URL}/`)))
    .map(({ method, url }) => `${method} ${url}`);
}
