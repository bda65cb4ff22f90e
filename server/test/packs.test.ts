import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { setUpBackend } from './support/backend';
import { expectError } from './support/responses';

const backend = setUpBackend();

it("serves a compressed pack with the manifest's size and checksum", async () => {
  const api = await backend.createApi();
  const [{ id, sizeBytes, sha256 }] = (await api.get('/packs')).json();
  const response = await api.get(`/packs/${id}`, { 'accept-encoding': 'gzip' });
  const bytes = gunzipSync(response.rawPayload);
  expect(response.rawPayload.length).toBeLessThan(sizeBytes);
  expect([bytes.length, createHash('sha256').update(bytes).digest('hex')]).toEqual([
    sizeBytes,
    sha256,
  ]);
});

it.each(['/packs', '/packs/decisions', '/packs/decisions/articles/decision-1'])(
  'lets a cache revalidate %s',
  async (url) => {
    const api = await backend.createApi();
    const { headers } = await api.get(url, { 'accept-encoding': 'gzip' });
    expect(headers['cache-control']).toBe('public, no-cache');
    const response = await api.get(url, {
      'accept-encoding': 'gzip',
      'if-none-match': headers.etag,
    });
    expect([response.statusCode, response.body]).toEqual([304, '']);
  },
);

it('serves one article in the requested language', async () => {
  const api = await backend.createApi();
  const response = await api.get('/packs/decisions/articles/decision-2', {
    'accept-language': 'hi',
  });
  expect(response.json()).toMatchObject({ id: 'decision-2', title: 'निर्णय 2' });
  expect(response.headers.vary).toMatch(/accept-language/i);
});

it.each(['/packs/missing', '/packs/decisions/articles/missing'])(
  'answers %s with 404',
  async (url) => {
    expectError(await (await backend.createApi()).get(url), 404, 'notFound');
  },
);
