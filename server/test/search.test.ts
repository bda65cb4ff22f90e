import { expect, it } from 'vitest';

import { MAX_FEED_BYTES } from '../src/search/wikiClient';
import { setUpBackend } from './support/backend';
import { readFixture } from './support/files';
import { startUpstream } from './support/network';
import { expectError } from './support/responses';

const backend = setUpBackend();
const feed = readFixture('wiki/hits.xml');

async function runSearch(query, respond, overrides) {
  const wiki = await startUpstream(respond);
  const api = await backend.createApi({ WIKI_BASE_URL: `${wiki.url}/wiki/` }, overrides);
  const response = await api.get(`/search?q=${encodeURIComponent(query)}`);
  const urls = wiki.requests.map(({ url }) => url);
  return { response, urls, queries: urls.map(({ searchParams }) => searchParams.get('q')) };
}

it('returns id, title, summary and url without sign-in', async () => {
  const api = await backend.createApi();
  const [result] = (await api.get(`/search?q=${encodeURIComponent('प्रथम अपील')}`)).json();
  expect(Object.keys(result)).toEqual(['id', 'title', 'summary', 'url']);
  expect(await (await fetch(result.url)).text()).toContain(result.title);
  expect(api.dependencies.wikiTimeoutMs).toBe(8_000);
});

it('limits searches per IP address without calling the wiki', async () => {
  const wiki = await startUpstream((reply) => reply.end(feed));
  const { server } = await backend.createApi({
    WIKI_BASE_URL: wiki.url,
    SEARCH_IP_MINUTE_LIMIT: '1',
  });
  const responses = await Promise.all(
    ['192.0.2.1', '192.0.2.2', '192.0.2.1'].map((remoteAddress) =>
      server.inject({ url: '/search?q=appeal', remoteAddress }),
    ),
  );
  expectError(responses[2], 429, 'rateLimited');
  expect(responses[2].headers['retry-after']).toMatch(/^\d+$/);
  expect(wiki.requests).toHaveLength(2);
});

it('sends the words of a query without operators', async () => {
  const { urls, queries } = await runSearch('-first OR "appeal" @hi &mode=list', (reply) =>
    reply.end(feed),
  );
  expect(queries).toEqual(['first appeal hi mode list']);
  expect(urls[0].pathname).toBe('/wiki/feed.php');
});

it('retries once with the last word as a prefix', async () => {
  const { response, queries } = await runSearch('first appea', (reply) =>
    reply.end(readFixture('wiki/no-hits.xml')),
  );
  expect([response.json(), queries]).toEqual([[], ['first appea', 'first appea*']]);
});

it.each([
  [' a ', 400, 0],
  ['**', 200, 0],
  ['क'.repeat(200), 200, 1],
  ['क'.repeat(201), 400, 0],
])('validates query %#', async (query, statusCode, requestCount) => {
  const { response, queries } = await runSearch(query, (reply) => reply.end(feed));
  expect([response.statusCode, queries.length]).toEqual([statusCode, requestCount]);
});

it.each([
  ['a disabled feed', (reply) => reply.writeHead(404).end('<error>RSS feed is disabled.</error>')],
  ['a 401', (reply) => reply.writeHead(401).end()],
  ['a redirect', (reply) => reply.writeHead(302, { location: '/login' }).end()],
  ['an empty body', (reply) => reply.end()],
  ['an HTML page', (reply) => reply.end('<html><body>Maintenance</body></html>')],
  ['a truncated feed', (reply) => reply.end(feed.subarray(0, 1_000))],
  ['an oversized feed', (reply) => reply.end(feed.toString().padEnd(MAX_FEED_BYTES + 1))],
  ['a dropped connection', (reply) => reply.destroy()],
])('answers %s with 502', async (_, respond) => {
  const { response, queries } = await runSearch('appeal', respond);
  expectError(response, 502, 'upstreamFailed');
  expect(queries).toHaveLength(1);
});

it.each([
  ['headers', () => {}],
  ['end of the body', (reply) => reply.write('<rss>')],
])('answers 504 when the wiki hangs before the %s', async (_, respond) => {
  const { response } = await runSearch('appeal', respond, { wikiTimeoutMs: 200 });
  expectError(response, 504, 'upstreamTimeout');
});

it('answers 503 without WIKI_BASE_URL', async () => {
  const api = await backend.createApi({ WIKI_BASE_URL: '' });
  expectError(await api.get('/search?q=appeal'), 503, 'notConfigured');
});
