import { expect, it } from 'vitest';

import { listOperations, setUpBackend } from './support/backend';
import { expectError } from './support/responses';

const backend = setUpBackend();

it('describes bodies and responses from the shared schemas', async () => {
  const { paths } = (await (await backend.createApi()).get('/openapi.json')).json();
  const getProperties = ({ content }, type = 'application/json') => content[type].schema.properties;
  expect(getProperties(paths['/ai/draft'].post.requestBody).text.maxLength).toBe(8_000);
  expect(getProperties(paths['/ai/photo'].post.requestBody, 'multipart/form-data')).toHaveProperty(
    'file',
  );
  const { responses } = paths['/auth/verify'].post;
  expect(Object.keys(getProperties(responses[200]))).toEqual(['token', 'userId']);
  expect(getProperties(responses.default).code.enum).toContain('invalidCode');
});

it('requires a token on every route except the public ones', async () => {
  const api = await backend.createApi();
  const operations = await listOperations(api);
  expect(operations.filter(({ security }) => !security).map(({ path }) => path)).toEqual([
    '/health',
    '/info',
    '/auth/request-code',
    '/auth/verify',
    '/accounts/{userId}',
    '/certificates/{verifyCode}',
    '/search',
    '/packs',
    '/packs/{packId}',
    '/packs/{packId}/articles/{articleId}',
  ]);
  for (const { method, path } of operations.filter(({ security }) => security)) {
    for (const headers of [{}, { authorization: 'Bearer unknown' }]) {
      expectError(await api.server.inject({ method, url: path, headers }), 401, 'unauthenticated');
    }
  }
});

it.each([
  ['https://app.test', 'https://app.test'],
  ['', undefined],
])('allows browser origins by CORS_ORIGINS %j', async (CORS_ORIGINS, allowedOrigin) => {
  const api = await backend.createApi({ CORS_ORIGINS });
  const headers = { origin: 'https://app.test', 'access-control-request-method': 'PUT' };
  for (const method of ['OPTIONS', 'PUT']) {
    const response = await api.server.inject({ method, url: '/progress/basics', headers });
    expect(response.headers['access-control-allow-origin']).toBe(allowedOrigin);
  }
});
